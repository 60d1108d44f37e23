//go:build interop

package interop_test

import (
	"log/slog"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony"
	"tidewire/server/internal/gateways/telephony/telephonytest"
	"tidewire/server/internal/money"
)

const callerSample, calleeSample = 0x11, 0x22

// sippCall is a call through the whole server to SIPp, which echoes its RTP.
type sippCall struct {
	socket     *apptest.Socket
	app        *telephonytest.Peer
	sippExited <-chan error
	logPath    string
	server     *apptest.Server
}

func dialSIPp(t *testing.T, password string) sippCall {
	t.Helper()
	scenarioPath, err := filepath.Abs("testdata/trunk.xml")
	require.NoError(t, err)
	directory, trunkPort := t.TempDir(), telephonytest.FindFreePort(t)
	call := sippCall{logPath: filepath.Join(directory, "trunk.log")}
	// SIP repeats an INVITE over UDP, so the call need not wait for SIPp to listen.
	call.sippExited = startProcess(t, directory, "sipp", "-sf", scenarioPath, "-m", "1", "-nostdin",
		"-i", "127.0.0.1", "-bind_local", "-p", strconv.Itoa(trunkPort),
		"-ci", "127.0.0.1", "-cp", strconv.Itoa(telephonytest.FindFreePort(t)),
		"-rtp_echo", "-mi", "127.0.0.1", "-mp", strconv.Itoa(telephonytest.FindFreePort(t)),
		"-trace_logs", "-log_file", call.logPath)

	config := telephonytest.NewConfig(trunkPort)
	config.SIP.Password = password
	gateway, err := telephony.NewGateway(config, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	call.server = apptest.NewServer(t, func(settings *apptest.Settings) { settings.Gateways.Phone = gateway })
	call.socket = createPhoneCaller(t, call.server).ConnectSocket()
	call.app = telephonytest.NewPeer(t, callerSample, webrtc.Configuration{})

	invitation := callsapi.CallInvitation{CallID: uuid.New(), PhoneNumber: new("+63255500142")}
	apptest.DecodeBody[callsapi.CallAdmission](call.socket.EmitWithAck("call:invite", invitation))
	call.socket.Emit("call:signal", callsapi.CallSignal{CallID: invitation.CallID, Sdp: call.app.CreateOffer()})
	call.app.ApplyAnswer(apptest.WaitForEvent[callsapi.CallSignal](call.socket, "call:signal").Sdp)
	return call
}

// createPhoneCaller returns a user with credit for two minutes.
func createPhoneCaller(t *testing.T, server *apptest.Server) *apptest.User {
	t.Helper()
	maya := server.CreateUser("Maya")
	rate := callbilling.Rate{Prefix: "63", Destination: "Philippines", PerMinuteMinor: 10, Currency: money.EUR}
	require.NoError(t, server.App.CallBilling.ReplaceRates(t.Context(), []callbilling.Rate{rate}))
	require.NoError(t, fixtures.LinkPhone(t.Context(), server.App, server.Inbox, maya.ID, "+491713920012"))
	require.NoError(t, fixtures.DepositCallCredit(t.Context(), server.App, maya.ID, money.New(money.EUR, 20)))
	return maya
}

func startAnsweredSIPpCall(t *testing.T) sippCall {
	t.Helper()
	call := dialSIPp(t, telephonytest.SIPPassword)
	apptest.WaitForEvent[callsapi.Call](call.socket, "call:accept")
	return call
}

func TestSIPp_EchoesAudio(t *testing.T) {
	startAnsweredSIPpCall(t).app.WaitForAudio(callerSample)
}

func TestSIPp_ReceivesCallerID(t *testing.T) {
	call := startAnsweredSIPpCall(t)

	require.Equal(t, "authenticated to=+63255500142 from=+491713920012 asserted=+491713920012\n", readFile(t, call.logPath))
}

func TestSIPp_ReceivesByeAtCreditExhaustion(t *testing.T) {
	call := startAnsweredSIPpCall(t)

	call.server.Clock.Advance(130 * time.Second)

	require.EqualValues(t, 20, apptest.WaitForEvent[callsapi.Call](call.socket, "call:end").CostMinor)
	require.NoError(t, telephonytest.ReceiveValue(t, call.sippExited), "SIPp exits with status 0 after our BYE")
}

func TestSIPp_RejectsWrongPasswordAtNoCost(t *testing.T) {
	call := dialSIPp(t, "wrong-password")

	ended := apptest.WaitForEvent[callsapi.Call](call.socket, "call:end")

	require.Equal(t, calls.StatusFailed, ended.Status)
	require.Zero(t, ended.CostMinor)
	require.NoError(t, telephonytest.ReceiveValue(t, call.sippExited), "SIPp exits with status 0 after the ACK of its 403")
}
