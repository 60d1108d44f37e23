// Package telephony bridges an app's WebRTC audio to a SIP trunk. Both legs use PCMU, so nothing
// is transcoded.
package telephony

import (
	"errors"
	"log/slog"
	"net/netip"
	"time"
)

// Config locates the trunk and this instance. An empty SIP.TrunkAddress turns phone calls off.
type Config struct {
	Network NetworkConfig
	Bridge  BridgeConfig
	SIP     SIPConfig
}

// NetworkConfig holds the addresses of this instance.
type NetworkConfig struct {
	BindIP netip.Addr `env:"TELEPHONY_BIND_IP"`
	// PublicIP is announced instead of BindIP behind a one-to-one NAT.
	PublicIP netip.Addr `env:"TELEPHONY_PUBLIC_IP"`
}

// BridgeConfig holds the settings of the app's leg.
type BridgeConfig struct {
	Port         uint16        `env:"WEBRTC_PORT" envDefault:"7882"`
	MediaTimeout time.Duration `env:"WEBRTC_MEDIA_TIMEOUT" envDefault:"30s"`
}

// SIPConfig holds the settings of the trunk's leg.
type SIPConfig struct {
	// TrunkAddress is a host with an optional port.
	TrunkAddress string `env:"SIP_TRUNK_ADDRESS"`
	Transport    string `env:"SIP_TRANSPORT" envDefault:"udp"`
	Username     string `env:"SIP_USERNAME"`
	Password     string `env:"SIP_PASSWORD"`
	Port         uint16 `env:"SIP_PORT" envDefault:"5060"`
	// MediaTimeout exceeds the app's, because a trunk may send nothing during silence.
	MediaTimeout time.Duration `env:"SIP_MEDIA_TIMEOUT" envDefault:"2m"`
}

// NewGateway validates config and opens the SIP and WebRTC ports.
func NewGateway(config Config, logger *slog.Logger) (*Bridge, error) {
	if err := config.validateSettings(); err != nil {
		return nil, err
	}
	trunk, err := newSIPTrunk(config.Network, config.SIP, logger)
	if err != nil {
		return nil, err
	}
	bridge, err := NewBridge(config.Network, config.Bridge, trunk)
	if err != nil {
		return nil, errors.Join(err, trunk.Close())
	}
	return bridge, nil
}

func (c Config) validateSettings() error {
	switch {
	case !c.Network.BindIP.IsValid() || c.Network.BindIP.IsUnspecified():
		return errors.New("TELEPHONY_BIND_IP must be the address of one interface when SIP_TRUNK_ADDRESS is set")
	case c.SIP.Username == "" || c.SIP.Password == "":
		return errors.New("SIP_USERNAME and SIP_PASSWORD are required with SIP_TRUNK_ADDRESS")
	case c.SIP.Transport != "udp" && c.SIP.Transport != "tcp":
		return errors.New("SIP_TRANSPORT must be udp or tcp")
	case c.SIP.MediaTimeout <= 0 || c.Bridge.MediaTimeout <= 0:
		return errors.New("SIP_MEDIA_TIMEOUT and WEBRTC_MEDIA_TIMEOUT must be positive")
	default:
		return nil
	}
}
