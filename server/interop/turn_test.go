//go:build interop

package interop_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/telephony/telephonytest"
)

const turnSecret = "secret-of-the-test-coturn"

// admitPeers starts coturn and a call, and returns its parties with credentials issued at issuedAt.
func admitPeers(t *testing.T, issuedAt time.Time) (caller, callee *telephonytest.Peer) {
	t.Helper()
	port := telephonytest.FindFreePort(t)
	startProcess(t, t.TempDir(), "turnserver", "-n", "--no-cli", "--no-tls", "--no-dtls", "--no-stun", "--no-rfc5780",
		"--listening-ip=127.0.0.1", "--relay-ip=127.0.0.1", fmt.Sprint("--listening-port=", port),
		"--allow-loopback-peers", "--allowed-peer-ip=127.0.0.1", "--denied-peer-ip=0.0.0.0-255.255.255.255",
		"--use-auth-secret", "--static-auth-secret="+turnSecret, "--realm=tidewire.test",
		"--userdb=turn.sqlite", "--pidfile=turn.pid", "--log-file=stdout")
	waitForTCPPort(t, port)

	server := apptest.NewServer(t,
		apptest.WithEnvironment("TURN_URLS", fmt.Sprint("turn:127.0.0.1:", port)),
		apptest.WithEnvironment("TURN_SECRET", turnSecret),
		apptest.WithEnvironment("TURN_RELAY_ONLY", "true"))
	server.Clock.SetTime(issuedAt)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	chatID, err := server.App.Chat.GetOrCreateDirectChat(t.Context(), maya.ID, leo.ID)
	require.NoError(t, err)

	callID := uuid.New()
	invited := maya.ConnectSocket().EmitWithAck("call:invite", callsapi.CallInvitation{CallID: callID, ChatID: &chatID, CalleeID: &leo.ID})
	accepted := leo.ConnectSocket().EmitWithAck("call:accept", callsapi.CallReference{CallID: callID})
	return newAdmittedPeer(t, callerSample, invited), newAdmittedPeer(t, calleeSample, accepted)
}

func newAdmittedPeer(t *testing.T, sample byte, acknowledgement *apptest.Response) *telephonytest.Peer {
	t.Helper()
	configuration := apptest.DecodeBody[callsapi.CallAdmission](acknowledgement).IceConfiguration
	server := configuration.IceServers[0]
	return telephonytest.NewPeer(t, sample, webrtc.Configuration{
		ICEServers:         []webrtc.ICEServer{{URLs: server.URLs, Username: server.Username, Credential: server.Credential}},
		ICETransportPolicy: webrtc.NewICETransportPolicy(string(configuration.IceTransportPolicy)),
	})
}

func TestCoturn_RelaysAudioWithIssuedCredentials(t *testing.T) {
	caller, callee := admitPeers(t, time.Now())

	offer := caller.CreateOffer()
	answer := callee.AnswerOffer(offer)
	caller.ApplyAnswer(answer)

	require.NotContains(t, offer+answer, "typ host")
	caller.WaitForAudio(calleeSample)
	callee.WaitForAudio(callerSample)
}

func TestCoturn_RejectsExpiredCredentials(t *testing.T) {
	caller, _ := admitPeers(t, time.Now().Add(-61*time.Minute))

	require.NotContains(t, caller.CreateOffer(), "a=candidate")
}
