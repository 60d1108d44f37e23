package calls_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/calls"
)

// runProbes advances the clock by roundCount probe intervals, in which only responders answer.
func (s callServer) runProbes(roundCount int, responders ...device) {
	for range roundCount {
		s.advanceAndExpire(15 * time.Second)
		for _, responder := range responders {
			responder.syncCalls(new(apptest.WaitForEvent[callsapi.CallReference](responder.socket, "call:probe").CallID))
		}
	}
}

func TestExpireCalls_MarksUnansweredCallAsMissed(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	server.startRingingCall(maya, leo)

	server.advanceAndExpire(44 * time.Second)
	leo.socket.RequireNoEvent("call:end")
	server.advanceAndExpire(time.Second)

	require.Equal(t, outcome{Status: calls.StatusMissed}, maya.waitForOutcome())
	require.Equal(t, outcome{Status: calls.StatusMissed}, leo.waitForOutcome())
}

func TestExpireCalls_EndsCallAtLastHeartbeatOfUnresponsiveDevice(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	server.startConnectedCall(maya, leo)
	server.runProbes(8, maya, leo)

	server.runProbes(3, maya)
	server.runProbes(1)

	require.Equal(t, outcome{calls.StatusConnectionLost, 120, 0}, maya.waitForOutcome())
}

func TestExpireCalls_KeepsAppCallAfterServerDowntime(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	callID := server.startConnectedCall(maya, leo)

	server.Clock.Advance(10 * time.Minute)
	server.runProbes(2, maya, leo)

	require.Equal(t, calls.StatusConnected, maya.syncCalls(&callID).Call.Status)
}

func TestSync_ReturnsInvitationToDeviceThatConnectsLater(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	leo := server.createDevice("Leo")
	callID := server.startRingingCall(server.createDevice("Maya"), leo)

	result := server.connectDevice(leo.CreateSession()).syncCalls(nil)

	require.Equal(t, callID, result.IncomingCall.ID)
}

func TestSync_EndsCallThatRestartedDeviceNoLongerHas(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	server.startConnectedCall(maya, leo)

	leo.syncCalls(nil)

	require.Equal(t, calls.StatusCompleted, maya.waitForOutcome().Status)
}

func TestSync_KeepsCallOfAnotherDevice(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	server.startConnectedCall(maya, leo)

	server.connectDevice(leo.CreateSession()).syncCalls(nil)

	maya.socket.RequireNoEvent("call:end")
}

func TestSync_OmitsUnknownAndForeignCalls(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	callID := server.startConnectedCall(server.createDevice("Maya"), server.createDevice("Leo"))
	omar := server.createDevice("Omar")

	require.Zero(t, omar.syncCalls(&callID))
	require.Zero(t, omar.syncCalls(new(uuid.New())))
}
