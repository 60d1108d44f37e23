// Package telephonytest provides the app's side of a WebRTC call, on loopback only.
package telephonytest

import (
	"bytes"
	"net"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/pion/ice/v4"
	"github.com/pion/webrtc/v4"
	"github.com/pion/webrtc/v4/pkg/media"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/gateways/telephony"
)

// Timeout bounds every wait for audio or signalling.
const Timeout = 20 * time.Second

const (
	frameDuration      = 20 * time.Millisecond
	frameSampleCount   = 160
	expectedFrameCount = 10
)

// Peer continuously sends PCMU frames that repeat one sample value, and counts those it receives.
type Peer struct {
	Connection *webrtc.PeerConnection
	// IsPaused stops the packets without closing the connection, as a lost network does.
	IsPaused atomic.Bool

	t                   testing.TB
	frameCountsBySample [256]atomic.Int64
}

// NewPeer returns a Peer that is closed when the test ends.
func NewPeer(t testing.TB, sample byte, configuration webrtc.Configuration) *Peer {
	t.Helper()
	var settings webrtc.SettingEngine
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeUDP4})
	settings.SetIncludeLoopbackCandidate(true)
	settings.SetIPFilter(net.IP.IsLoopback)
	connection, err := webrtc.NewAPI(webrtc.WithSettingEngine(settings)).NewPeerConnection(configuration)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })

	track, err := webrtc.NewTrackLocalStaticSample(telephony.PCMUCodec, "audio", "app")
	require.NoError(t, err)
	_, err = connection.AddTrack(track)
	require.NoError(t, err)

	peer := &Peer{Connection: connection, t: t}
	connection.OnTrack(peer.countFrames)
	go peer.sendFrames(track, sample)
	return peer
}

// CreateOffer returns an offer with all candidates. Every offer after the first restarts ICE.
func (p *Peer) CreateOffer() string {
	p.t.Helper()
	offer, err := p.Connection.CreateOffer(&webrtc.OfferOptions{ICERestart: p.Connection.LocalDescription() != nil})
	require.NoError(p.t, err)
	return p.gatherDescription(offer)
}

// AnswerOffer returns an answer with all candidates.
func (p *Peer) AnswerOffer(offer string) string {
	p.t.Helper()
	require.NoError(p.t, p.Connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeOffer, SDP: offer}))
	answer, err := p.Connection.CreateAnswer(nil)
	require.NoError(p.t, err)
	return p.gatherDescription(answer)
}

// ApplyAnswer completes the negotiation that CreateOffer started.
func (p *Peer) ApplyAnswer(answer string) {
	p.t.Helper()
	p.requireLoopbackCandidates(answer)
	require.NoError(p.t, p.Connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeAnswer, SDP: answer}))
}

// WaitForAudio waits until further intact frames of sample have arrived.
func (p *Peer) WaitForAudio(sample byte) {
	p.t.Helper()
	frameCount := &p.frameCountsBySample[sample]
	frameCount.Store(0)
	require.Eventually(p.t, func() bool { return frameCount.Load() >= expectedFrameCount }, Timeout, frameDuration,
		"no audio with sample=%#x", sample)
}

func (p *Peer) gatherDescription(description webrtc.SessionDescription) string {
	gathered := webrtc.GatheringCompletePromise(p.Connection)
	require.NoError(p.t, p.Connection.SetLocalDescription(description))
	ReceiveValue(p.t, gathered)
	sdp := p.Connection.LocalDescription().SDP
	p.requireLoopbackCandidates(sdp)
	return sdp
}

func (p *Peer) requireLoopbackCandidates(sdp string) {
	for line := range strings.Lines(sdp) {
		if strings.HasPrefix(line, "a=candidate:") {
			require.Equal(p.t, "127.0.0.1", strings.Fields(line)[4])
		}
	}
}

func (p *Peer) sendFrames(track *webrtc.TrackLocalStaticSample, sample byte) {
	frame := media.Sample{Data: bytes.Repeat([]byte{sample}, frameSampleCount), Duration: frameDuration}
	for range time.Tick(frameDuration) {
		if p.Connection.ConnectionState() == webrtc.PeerConnectionStateClosed {
			return
		}
		if !p.IsPaused.Load() {
			_ = track.WriteSample(frame) // A write fails during an ICE restart.
		}
	}
}

func (p *Peer) countFrames(track *webrtc.TrackRemote, _ *webrtc.RTPReceiver) {
	for {
		packet, _, err := track.ReadRTP()
		if err != nil {
			return
		}
		if payload := packet.Payload; len(payload) > 0 && bytes.Count(payload, payload[:1]) == frameSampleCount {
			p.frameCountsBySample[payload[0]].Add(1)
		}
	}
}

// ReceiveValue fails the test unless channel yields a value or is closed within Timeout.
func ReceiveValue[Value any](t testing.TB, channel <-chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-channel:
	case <-time.After(Timeout):
		require.FailNow(t, "timeout while receiving from a channel")
	}
	return value
}

// FindFreePort returns a loopback port that is unused for both UDP and TCP.
func FindFreePort(t testing.TB) int {
	t.Helper()
	for {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		require.NoError(t, err)
		connection, udpErr := net.ListenPacket("udp", listener.Addr().String())
		require.NoError(t, listener.Close())
		if udpErr == nil {
			require.NoError(t, connection.Close())
			return listener.Addr().(*net.TCPAddr).Port
		}
	}
}
