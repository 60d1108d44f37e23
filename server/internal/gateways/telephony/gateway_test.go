package telephony_test

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net/netip"
	"testing"
	"time"

	"github.com/emiago/diago"
	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony"
	"tidewire/server/internal/gateways/telephony/telephonytest"
)

const appSample, trunkSample = 0x11, 0x22

var discardLogger = slog.New(slog.DiscardHandler)

// bridgedCall is a call from app through the gateway, which has arrived at the trunk as dialog.
type bridgedCall struct {
	t       *testing.T
	app     *telephonytest.Peer
	session calls.PhoneSession
	dialog  *diago.DialogServerSession
	// statuses receives the progress, then the final status.
	statuses chan calls.Status
	hangUp   context.CancelFunc
}

func startTrunk(t *testing.T, transport string, port int) <-chan *diago.DialogServerSession {
	userAgent, err := sipgo.NewUA()
	require.NoError(t, err)
	ctx, stop := context.WithCancel(context.Background())
	t.Cleanup(func() { stop(); _ = userAgent.Close() })
	dialogs := make(chan *diago.DialogServerSession, 1)
	trunk := diago.NewDiago(userAgent, diago.WithLogger(discardLogger),
		diago.WithTransport(diago.Transport{Transport: transport, BindHost: "127.0.0.1", BindPort: port}))
	require.NoError(t, trunk.ServeBackground(ctx, func(dialog *diago.DialogServerSession) {
		dialogs <- dialog
		<-ctx.Done()
	}))
	return dialogs
}

func startCall(t *testing.T, changes ...func(config *telephony.Config)) *bridgedCall {
	t.Helper()
	trunkPort := telephonytest.FindFreePort(t)
	config := telephonytest.NewConfig(trunkPort)
	for _, change := range changes {
		change(&config)
	}
	dialogs := startTrunk(t, config.SIP.Transport, trunkPort)
	gateway, err := telephony.NewGateway(config, discardLogger)
	require.NoError(t, err)
	session, err := gateway.CreateSession()
	require.NoError(t, err)

	ctx, hangUp := context.WithCancel(t.Context())
	app := telephonytest.NewPeer(t, appSample, webrtc.Configuration{})
	call := &bridgedCall{t: t, app: app, session: session, statuses: make(chan calls.Status, 8), hangUp: hangUp}
	reportStatus, finished := func(status calls.Status) { call.statuses <- status }, make(chan struct{})
	go func() {
		defer close(finished)
		status, _ := session.RunCall(ctx, calls.DialRequest{PhoneNumber: "+63255500142", CallerNumber: "+491713920012", ReportProgress: reportStatus})
		reportStatus(status)
	}()
	t.Cleanup(func() {
		<-finished
		require.NoError(t, gateway.Close())
	})
	call.negotiateAudio()
	call.dialog = telephonytest.ReceiveValue(t, dialogs)
	return call
}

func (c *bridgedCall) negotiateAudio() {
	answer, err := c.session.AnswerOffer(c.t.Context(), c.app.CreateOffer())
	require.NoError(c.t, err)
	c.app.ApplyAnswer(answer)
}

func (c *bridgedCall) requireStatus(expected calls.Status) {
	c.t.Helper()
	require.Equal(c.t, expected, telephonytest.ReceiveValue(c.t, c.statuses))
}

func (c *bridgedCall) answerAtTrunk() *diago.DialogMedia {
	c.t.Helper()
	dialogMedia, err := c.dialog.Answer(diago.AnswerOptions{})
	require.NoError(c.t, err)
	c.requireStatus(calls.StatusConnected)
	return dialogMedia
}

func playTrunkAudio(t *testing.T, writer io.Writer) {
	go func() {
		for t.Context().Err() == nil {
			if _, err := writer.Write(bytes.Repeat([]byte{trunkSample}, 160)); err != nil {
				return
			}
		}
	}()
}

func TestRunCall_ClassifiesRejections(t *testing.T) {
	t.Parallel()
	for statusCode, expected := range map[int]calls.Status{
		sip.StatusBusyHere: calls.StatusBusy, sip.StatusGlobalDecline: calls.StatusDeclined,
		sip.StatusTemporarilyUnavailable: calls.StatusMissed, sip.StatusNotFound: calls.StatusFailed,
	} {
		t.Run(string(expected), func(t *testing.T) {
			t.Parallel()
			call := startCall(t)

			require.NoError(t, call.dialog.Respond(statusCode, "Rejected", nil))

			call.requireStatus(expected)
		})
	}
}

func TestRunCall_CancelsInviteOnHangUpWhileRinging(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	require.NoError(t, call.dialog.Ringing())
	call.requireStatus(calls.StatusRinging)

	call.hangUp()

	telephonytest.ReceiveValue(t, call.dialog.Context().Done())
}

func TestRunCall_CompletesOnByeOfTrunk(t *testing.T) {
	t.Parallel()
	for _, transport := range []string{"udp", "tcp"} {
		call := startCall(t, func(config *telephony.Config) { config.SIP.Transport = transport })
		call.answerAtTrunk()

		require.NoError(t, call.dialog.Hangup(t.Context()))

		call.requireStatus(calls.StatusCompleted)
	}
}

func TestRunCall_PlaysEarlyMediaWithoutReportingAnswer(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	dialogMedia, err := call.dialog.ProgressMedia(diago.ProgressMediaOptions{})
	require.NoError(t, err)
	playTrunkAudio(t, dialogMedia.RTPPacketWriter)

	call.app.WaitForAudio(trunkSample)
	require.Empty(t, call.statuses)
}

func TestSendDigit_DeliversRepeatedDigitsInOrder(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	reader, err := call.answerAtTrunk().AudioReaderDTMF()
	require.NoError(t, err)
	digits := make(chan rune, 8)
	go func() {
		_ = reader.Listen(func(digit rune) error { digits <- digit; return nil }, telephonytest.Timeout)
	}()

	for _, digit := range "11#" {
		call.session.SendDigit(digit)
	}

	for _, expected := range "11#" {
		require.Equal(t, expected, telephonytest.ReceiveValue(t, digits))
	}
}

func TestAnswerOffer_KeepsAudioAfterICERestart(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	playTrunkAudio(t, call.answerAtTrunk().RTPPacketWriter)

	call.negotiateAudio()

	call.app.WaitForAudio(trunkSample)
}

func TestAnswerOffer_RejectsInvalidOfferAndKeepsAudio(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	playTrunkAudio(t, call.answerAtTrunk().RTPPacketWriter)

	for _, offer := range []string{"text", "text\nm=audio ", "v=0\nm=audio 9\nm=video 9"} {
		_, err := call.session.AnswerOffer(t.Context(), offer)
		require.Error(t, err, offer)
	}

	call.app.WaitForAudio(trunkSample)
}

func TestRunCall_KeepsAudioWhenEarlyMediaIsAnswered(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	dialogMedia, err := call.dialog.ProgressMedia(diago.ProgressMediaOptions{})
	require.NoError(t, err)
	playTrunkAudio(t, dialogMedia.RTPPacketWriter)
	call.app.WaitForAudio(trunkSample)

	require.NoError(t, call.dialog.RespondSDP(dialogMedia.MediaSession().LocalSDP(true)))

	call.requireStatus(calls.StatusConnected)
	call.app.WaitForAudio(trunkSample)
	frame := make([]byte, 160)
	_, err = dialogMedia.RTPPacketReader.Read(frame)
	require.NoError(t, err)
	require.Equal(t, bytes.Repeat([]byte{appSample}, 160), frame)
}

func TestRunCall_HangsUpOnMediaTimeoutOfApp(t *testing.T) {
	t.Parallel()
	call := startCall(t, func(config *telephony.Config) { config.Bridge.MediaTimeout = 4 * time.Second })
	call.answerAtTrunk()

	call.app.IsPaused.Store(true)

	call.requireStatus(calls.StatusConnectionLost)
	telephonytest.ReceiveValue(t, call.dialog.Context().Done())
}

func TestRunCall_HangsUpOnMediaTimeoutOfTrunk(t *testing.T) {
	t.Parallel()
	call := startCall(t, func(config *telephony.Config) { config.SIP.MediaTimeout = 500 * time.Millisecond })

	call.answerAtTrunk()

	call.requireStatus(calls.StatusConnectionLost)
}

func TestNewGateway_NamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for expectedName, change := range map[string]func(config *telephony.Config){
		"TELEPHONY_BIND_IP": func(config *telephony.Config) { config.Network.BindIP = netip.Addr{} },
		"SIP_PASSWORD":      func(config *telephony.Config) { config.SIP.Password = "" },
		"SIP_TRANSPORT":     func(config *telephony.Config) { config.SIP.Transport = "sctp" },
	} {
		config := telephonytest.NewConfig(telephonytest.FindFreePort(t))
		change(&config)

		_, err := telephony.NewGateway(config, discardLogger)

		require.ErrorContains(t, err, expectedName)
	}
}
