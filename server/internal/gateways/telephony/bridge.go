package telephony

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/netip"
	"time"

	"github.com/pion/ice/v4"
	"github.com/pion/webrtc/v4"

	"tidewire/server/internal/calls"
)

const (
	pcmuPayloadType = 0
	pcmuClockRate   = 8000
)

// PCMUCodec is the only codec of the bridge.
var PCMUCodec = webrtc.RTPCodecCapability{MimeType: webrtc.MimeTypePCMU, ClockRate: pcmuClockRate}

// AudioFrame is the PCMU payload of one RTP packet. One byte is one sample.
type AudioFrame struct {
	Timestamp uint32
	Payload   []byte
}

// TrunkCall is the app's leg of a call, as a Trunk sees it.
type TrunkCall struct {
	calls.DialRequest
	// Audio and Digits come from the app.
	Audio  <-chan AudioFrame
	Digits <-chan rune
	// PlayAudio sends PCMU samples to the app.
	PlayAudio func(payload []byte)
}

// Trunk is the phone network.
type Trunk interface {
	// RunCall dials, relays audio and returns the final status. Cancelling ctx hangs up.
	RunCall(ctx context.Context, call TrunkCall) (calls.Status, error)
	Close() error
}

// Bridge terminates the WebRTC audio of all calls on one UDP port, and connects it to a Trunk.
type Bridge struct {
	api          *webrtc.API
	socket       io.Closer
	trunk        Trunk
	mediaTimeout time.Duration
}

// NewBridge opens the WebRTC port. Closing the Bridge also closes trunk.
func NewBridge(network NetworkConfig, config BridgeConfig, trunk Trunk) (*Bridge, error) {
	var mediaEngine webrtc.MediaEngine
	codec := webrtc.RTPCodecParameters{RTPCodecCapability: PCMUCodec, PayloadType: pcmuPayloadType}
	if err := mediaEngine.RegisterCodec(codec, webrtc.RTPCodecTypeAudio); err != nil {
		return nil, fmt.Errorf("register PCMU: %w", err)
	}
	settings, err := buildICESettings(network)
	if err != nil {
		return nil, err
	}
	connection, err := net.ListenUDP("udp", net.UDPAddrFromAddrPort(netip.AddrPortFrom(network.BindIP, config.Port)))
	if err != nil {
		return nil, fmt.Errorf("listen on TELEPHONY_BIND_IP and WEBRTC_PORT: %w", err)
	}
	socket := webrtc.NewICEUDPMux(nil, connection)
	settings.SetICEUDPMux(socket)

	api := webrtc.NewAPI(webrtc.WithMediaEngine(&mediaEngine), webrtc.WithSettingEngine(settings))
	return &Bridge{api: api, socket: socket, trunk: trunk, mediaTimeout: config.MediaTimeout}, nil
}

// buildICESettings selects ICE lite without mDNS: the bridge only answers connectivity checks, and
// never sends to or resolves an address that an offer names.
func buildICESettings(network NetworkConfig) (settings webrtc.SettingEngine, err error) {
	settings.SetLite(true)
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeUDP4, webrtc.NetworkTypeUDP6})
	settings.SetIncludeLoopbackCandidate(network.BindIP.IsLoopback())
	if !network.PublicIP.IsValid() {
		return settings, nil
	}
	err = settings.SetICEAddressRewriteRules(webrtc.ICEAddressRewriteRule{
		External:        []string{network.PublicIP.String()},
		AsCandidateType: webrtc.ICECandidateTypeHost,
		Mode:            webrtc.ICEAddressRewriteReplace,
	})
	if err != nil {
		return settings, fmt.Errorf("announce TELEPHONY_PUBLIC_IP: %w", err)
	}
	return settings, nil
}

// CreateSession implements calls.PhoneGateway.
func (b *Bridge) CreateSession() (calls.PhoneSession, error) {
	track, err := webrtc.NewTrackLocalStaticSample(PCMUCodec, "audio", "phone")
	if err != nil {
		return nil, fmt.Errorf("create audio track: %w", err)
	}
	connection, err := b.api.NewPeerConnection(webrtc.Configuration{})
	if err != nil {
		return nil, fmt.Errorf("create peer connection: %w", err)
	}
	if _, err := connection.AddTrack(track); err != nil {
		return nil, errors.Join(fmt.Errorf("add audio track: %w", err), connection.Close())
	}
	return newSession(b, connection, track), nil
}

// Close implements calls.PhoneGateway.
func (b *Bridge) Close() error {
	return errors.Join(b.socket.Close(), b.trunk.Close())
}
