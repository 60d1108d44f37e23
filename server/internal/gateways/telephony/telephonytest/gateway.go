package telephonytest

import (
	"fmt"
	"net/netip"
	"time"

	"tidewire/server/internal/gateways/telephony"
)

// The trunk account of NewConfig.
const (
	SIPUsername = "tidewire"
	SIPPassword = "trunk-password"
)

// NewConfig returns the settings of a gateway on loopback, whose trunk listens on trunkPort.
func NewConfig(trunkPort int) telephony.Config {
	return telephony.Config{
		Network: telephony.NetworkConfig{BindIP: netip.MustParseAddr("127.0.0.1")},
		Bridge:  telephony.BridgeConfig{MediaTimeout: time.Minute},
		SIP: telephony.SIPConfig{
			TrunkAddress: fmt.Sprintf("127.0.0.1:%d", trunkPort),
			Transport:    "udp",
			Username:     SIPUsername,
			Password:     SIPPassword,
			MediaTimeout: time.Minute,
		},
	}
}
