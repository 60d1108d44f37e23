package telephony

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/pion/webrtc/v4"
	"github.com/pion/webrtc/v4/pkg/media"

	"tidewire/server/internal/calls"
)

const (
	audioQueueLength = 25
	digitQueueLength = 64
)

var errMediaTimeout = errors.New("no audio arrived within the media timeout")

// session is the app's leg of one call.
type session struct {
	bridge     *Bridge
	connection *webrtc.PeerConnection
	track      *webrtc.TrackLocalStaticSample
	audio      chan AudioFrame
	digits     chan rune
	// packetArrived and connectionClosed hold at most one notification.
	packetArrived    chan struct{}
	connectionClosed chan struct{}
}

func newSession(bridge *Bridge, connection *webrtc.PeerConnection, track *webrtc.TrackLocalStaticSample) *session {
	s := &session{
		bridge:           bridge,
		connection:       connection,
		track:            track,
		audio:            make(chan AudioFrame, audioQueueLength),
		digits:           make(chan rune, digitQueueLength),
		packetArrived:    make(chan struct{}, 1),
		connectionClosed: make(chan struct{}, 1),
	}
	connection.OnTrack(s.readAudio)
	connection.OnConnectionStateChange(func(state webrtc.PeerConnectionState) {
		if state == webrtc.PeerConnectionStateClosed {
			sendOrDrop(s.connectionClosed, struct{}{})
		}
	})
	return s
}

func (s *session) AnswerOffer(ctx context.Context, offer string) (string, error) {
	if strings.Count(offer, "\nm=") != 1 || !strings.Contains(offer, "\nm=audio ") {
		return "", errors.New("offer must have one media section, of type audio")
	}
	if err := s.connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeOffer, SDP: offer}); err != nil {
		return "", fmt.Errorf("apply offer: %w", err)
	}
	answer, err := s.connection.CreateAnswer(nil)
	if err != nil {
		return "", fmt.Errorf("create answer: %w", err)
	}
	gathered := webrtc.GatheringCompletePromise(s.connection)
	if err := s.connection.SetLocalDescription(answer); err != nil {
		return "", fmt.Errorf("apply answer: %w", err)
	}
	select {
	case <-gathered:
		return s.connection.LocalDescription().SDP, nil
	case <-ctx.Done():
		return "", fmt.Errorf("gather ICE candidates: %w", ctx.Err())
	}
}

func (s *session) SendDigit(digit rune) {
	sendOrDrop(s.digits, digit)
}

func (s *session) RunCall(ctx context.Context, request calls.DialRequest) (calls.Status, error) {
	defer s.connection.Close()
	ctx, hangUp := context.WithCancelCause(ctx)
	defer hangUp(nil)

	// Dialling waits for the first packet, so that a call without audio is never answered and billed.
	status, err := calls.StatusCompleted, error(nil)
	if s.waitForPacket(ctx, hangUp) {
		go func() {
			for s.waitForPacket(ctx, hangUp) {
			}
		}()
		status, err = s.bridge.trunk.RunCall(ctx, TrunkCall{DialRequest: request, Audio: s.audio, Digits: s.digits, PlayAudio: s.playAudio})
	}
	if errors.Is(context.Cause(ctx), errMediaTimeout) {
		return calls.StatusConnectionLost, err
	}
	return status, err
}

// waitForPacket reports false once the call is hung up. A muted app still sends packets of silence.
func (s *session) waitForPacket(ctx context.Context, hangUp context.CancelCauseFunc) bool {
	select {
	case <-s.packetArrived:
	case <-ctx.Done():
	case <-s.connectionClosed:
		hangUp(nil)
	case <-time.After(s.bridge.mediaTimeout):
		hangUp(errMediaTimeout)
	}
	return ctx.Err() == nil
}

func (s *session) readAudio(track *webrtc.TrackRemote, _ *webrtc.RTPReceiver) {
	for {
		packet, _, err := track.ReadRTP()
		if err != nil {
			return
		}
		sendOrDrop(s.packetArrived, struct{}{})
		sendOrDrop(s.audio, AudioFrame{Timestamp: packet.Timestamp, Payload: packet.Payload})
	}
}

func (s *session) playAudio(payload []byte) {
	// A write fails while the app reconnects. The media timeout ends the call if it does not return.
	_ = s.track.WriteSample(media.Sample{Data: payload, Duration: time.Duration(len(payload)) * time.Second / pcmuClockRate})
}

func sendOrDrop[Value any](queue chan<- Value, value Value) {
	select {
	case queue <- value:
	default:
	}
}
