package telephony

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"os"
	"sync"
	"time"

	"github.com/emiago/diago"
	"github.com/emiago/diago/media"

	"tidewire/server/internal/calls"
)

const (
	// digitGapFrameCount separates two DTMF digits by 100 ms of audio.
	digitGapFrameCount = 5
	// maxReadErrorCount bounds consecutive read errors: malformed packets are skipped, a failed socket ends the reader.
	maxReadErrorCount = 100
	// rtpReadDirection selects the read deadline in StartRTP and StopRTP.
	rtpReadDirection = 1
)

// sipRelay moves the audio of one call between the app's leg and the trunk's RTP session.
type sipRelay struct {
	dialogMedia *diago.DialogMedia
	call        TrunkCall
	readerGroup sync.WaitGroup
	// packetArrived holds at most one notification.
	packetArrived chan struct{}

	// nextTimestamp is the RTP timestamp that the app's next frame has if none is lost.
	nextTimestamp        *uint32
	frameCountSinceDigit int
}

func newSIPRelay(dialogMedia *diago.DialogMedia, call TrunkCall) *sipRelay {
	return &sipRelay{dialogMedia: dialogMedia, call: call, packetArrived: make(chan struct{}, 1)}
}

// startReading forwards the trunk's audio to the app until stopReading, or until dialogMedia is closed.
func (r *sipRelay) startReading() error {
	if err := r.dialogMedia.MediaSession().StartRTP(rtpReadDirection); err != nil {
		return fmt.Errorf("start reading RTP: %w", err)
	}
	r.readerGroup.Go(func() { r.forwardToApp(r.dialogMedia.RTPPacketReader) })
	return nil
}

func (r *sipRelay) stopReading() error {
	if err := r.dialogMedia.MediaSession().StopRTP(rtpReadDirection, 0); err != nil {
		return fmt.Errorf("stop reading RTP: %w", err)
	}
	r.readerGroup.Wait()
	return nil
}

func (r *sipRelay) forwardToApp(reader *media.RTPPacketReader) {
	buffer := make([]byte, media.RTPBufSize)
	for errorCount := 0; errorCount < maxReadErrorCount; {
		byteCount, err := reader.Read(buffer)
		if errors.Is(err, io.EOF) || errors.Is(err, os.ErrDeadlineExceeded) {
			return
		}
		if err != nil {
			errorCount++
			continue
		}
		errorCount = 0
		sendOrDrop(r.packetArrived, struct{}{})
		if byteCount > 0 && reader.PacketHeader.PayloadType == pcmuPayloadType {
			r.call.PlayAudio(buffer[:byteCount])
		}
	}
}

// forwardToTrunk sends the app's audio and digits until the call ends, and returns its status.
func (r *sipRelay) forwardToTrunk(ctx context.Context, dialogEnded <-chan struct{}, mediaTimeout time.Duration) (calls.Status, error) {
	r.discardQueuedAudio()
	timeout := time.NewTimer(mediaTimeout)
	defer timeout.Stop()
	for {
		var digits <-chan rune
		if r.frameCountSinceDigit >= digitGapFrameCount {
			digits = r.call.Digits
		}
		var err error
		select {
		case <-ctx.Done():
			return calls.StatusCompleted, nil
		case <-dialogEnded:
			return calls.StatusCompleted, nil
		case <-timeout.C:
			return calls.StatusConnectionLost, fmt.Errorf("receive from trunk: %w", errMediaTimeout)
		case <-r.packetArrived:
			timeout.Reset(mediaTimeout)
		case frame := <-r.call.Audio:
			err = r.writeFrame(frame)
		case digit := <-digits:
			err = r.writeDigit(digit)
		}
		// The trunk's BYE closes the socket just before dialogEnded is closed.
		if err != nil && !errors.Is(err, net.ErrClosed) {
			return calls.StatusConnectionLost, fmt.Errorf("send RTP to trunk: %w", err)
		}
	}
}

// writeFrame drops a late frame and keeps the gap of a lost one, so the trunk's playout stays in time.
func (r *sipRelay) writeFrame(frame AudioFrame) error {
	writer := r.dialogMedia.RTPPacketWriter
	isFirstFrame := r.nextTimestamp == nil
	if !isFirstFrame {
		gap := int32(frame.Timestamp - *r.nextTimestamp)
		if gap < 0 && gap > -pcmuClockRate {
			return nil
		}
		writer.DelayTimestamp(uint32(max(gap, 0)))
	}
	sampleCount := uint32(len(frame.Payload))
	r.nextTimestamp = new(frame.Timestamp + sampleCount)
	r.frameCountSinceDigit++
	_, err := writer.WriteSamples(frame.Payload, sampleCount, isFirstFrame, pcmuPayloadType)
	return err
}

// writeDigit sends an RFC 4733 event in place of the audio of its duration.
func (r *sipRelay) writeDigit(digit rune) error {
	writer, err := r.dialogMedia.AudioWriterDTMF()
	if err != nil {
		return nil //nolint:nilerr // The trunk did not accept telephone-event; the call continues without DTMF.
	}
	r.frameCountSinceDigit = 0
	defer r.discardQueuedAudio()
	return writer.WriteDTMF(digit)
}

func (r *sipRelay) discardQueuedAudio() {
	for len(r.call.Audio) > 0 {
		<-r.call.Audio
	}
}
