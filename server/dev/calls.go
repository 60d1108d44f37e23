package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/pion/turn/v5"

	"tidewire/server/dev/fakes"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony"
	"tidewire/server/internal/money"
)

// devPhoneGateway is the production bridge on a fake trunk, with a TURN server in place of coturn.
type devPhoneGateway struct {
	*telephony.Bridge
	turnServer *turn.Server
	// seedGateway replaces the bridge for the sample calls, which have no audio.
	seedGateway *fakes.PhoneGateway
}

// startPhoneGateway binds to DEV_MEDIA_IP and points config at its TURN server. Calls are relay-only,
// so a client uses no ICE candidate outside that address.
func startPhoneGateway(config *calls.Config) (*devPhoneGateway, error) {
	mediaIP, err := netip.ParseAddr(cmp.Or(os.Getenv("DEV_MEDIA_IP"), "127.0.0.1"))
	if err != nil {
		return nil, fmt.Errorf("parse DEV_MEDIA_IP: %w", err)
	}
	turnServer, err := startTURNServer(mediaIP, &config.TURN)
	if err != nil {
		return nil, err
	}
	bridge, err := telephony.NewBridge(telephony.NetworkConfig{BindIP: mediaIP},
		telephony.BridgeConfig{MediaTimeout: 30 * time.Second},
		fakes.Trunk{RingDuration: 2 * time.Second, CutOffDelay: 10 * time.Second})
	if err != nil {
		return nil, errors.Join(err, turnServer.Close())
	}
	return &devPhoneGateway{Bridge: bridge, turnServer: turnServer}, nil
}

func (g *devPhoneGateway) CreateSession() (calls.PhoneSession, error) {
	if g.seedGateway != nil {
		return g.seedGateway.CreateSession()
	}
	return g.Bridge.CreateSession()
}

func (g *devPhoneGateway) Close() error {
	return errors.Join(g.Bridge.Close(), g.turnServer.Close())
}

func startTURNServer(mediaIP netip.Addr, config *calls.TURNConfig) (*turn.Server, error) {
	connection, err := net.ListenPacket("udp", netip.AddrPortFrom(mediaIP, 0).String())
	if err != nil {
		return nil, fmt.Errorf("listen on DEV_MEDIA_IP: %w", err)
	}
	config.URLs, config.Secret, config.IsRelayOnly = []string{"turn:" + connection.LocalAddr().String()}, uuid.NewString(), true
	return turn.NewServer(turn.ServerConfig{
		Realm:       "tidewire",
		AuthHandler: turn.LongTermTURNRESTAuthHandler(config.Secret, nil),
		PacketConnConfigs: []turn.PacketConnConfig{{
			PacketConn:            connection,
			RelayAddressGenerator: &turn.RelayAddressGeneratorStatic{RelayAddress: mediaIP.AsSlice(), Address: mediaIP.String()},
			PermissionHandler:     func(_ net.Addr, peerIP net.IP) bool { return peerIP.Equal(mediaIP.AsSlice()) },
		}},
	})
}

type callAccountRequest struct {
	Handle      string `json:"handle"`
	IsLinked    bool   `json:"isLinked"`
	CreditMinor int64  `json:"creditMinor"`
}

// prepareCallAccount loads the sample rates, and can link the user's own number and add credit.
func (s *devServer) prepareCallAccount(ctx context.Context, request callAccountRequest) (emptyResponse, error) {
	user, err := s.app.Users.GetUserByHandle(ctx, request.Handle)
	if err == nil {
		err = s.importSampleCallRates(ctx)
	}
	if err == nil && request.IsLinked && user.Phone != nil {
		err = fixtures.LinkPhone(ctx, s.app, s.inbox, user.ID, *user.Phone)
	}
	if err == nil && request.CreditMinor > 0 {
		err = fixtures.DepositCallCredit(ctx, s.app, user.ID, money.New(money.EUR, request.CreditMinor))
	}
	return emptyResponse{}, err
}
