package calls_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/calls"
)

func TestAppCall_ConnectsPartiesOnDifferentInstances(t *testing.T) {
	t.Parallel()
	first, second := newCallServerPair(t)
	maya, leo := first.createDevice("Maya"), second.createDevice("Leo")

	first.startRingingCall(maya, leo)
	callID := leo.waitForCall("call:invite").ID
	leo.acceptCall(callID)
	maya.waitForCall("call:accept")
	maya.sendSignal(callID, "offer")
	require.Equal(t, "offer", leo.waitForSDP())
	first.Clock.Advance(12 * time.Second)
	leo.endCall(callID)

	require.Equal(t, outcome{calls.StatusCompleted, 12, 0}, maya.waitForOutcome())
}

func TestPhoneCall_HangsUpFromAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := newCallServerPair(t)
	maya := first.createPhoneCaller(1_00)
	call, network := first.startAnsweredPhoneCall(maya)
	maya.socket.Close()

	ended := second.connectDevice(maya.User).endCall(call.ID)

	require.Equal(t, outcome{calls.StatusCompleted, 0, 10}, getOutcome(ended))
	receiveValue(t, network.HungUp)
}

func TestPhoneCall_TakesOfferAndDigitFromAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := newCallServerPair(t)
	maya := first.createPhoneCaller(1_00)
	call, network := first.startAnsweredPhoneCall(maya)
	maya.socket.Close()
	maya = second.connectDevice(maya.User)

	maya.sendSignal(call.ID, "ICE restart")
	maya.socket.Emit("call:dtmf", callsapi.CallDigit{CallID: call.ID, Digit: "#"})

	require.Equal(t, "answer to ICE restart", maya.waitForSDP())
	require.Equal(t, '#', receiveValue(t, network.Digits))
}

func TestPhoneCall_HangsUpAtNextHeartbeatIfCommandIsLost(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(1_00)
	_, network := server.startAnsweredPhoneCall(maya)
	server.ExecuteSQL("UPDATE calls SET status = 'completed', ended_at = answered_at")

	server.Clock.Advance(5 * time.Minute)

	receiveValue(t, network.HungUp)
	require.EqualValues(t, 90, server.getCreditMinor(maya))
}

func TestShutdown_EndsBridgedCalls(t *testing.T) {
	t.Parallel()
	first, second := newCallServerPair(t)
	maya := second.createPhoneCaller(1_00)
	_, network := second.startAnsweredPhoneCall(maya)
	second.Clock.Advance(20 * time.Second)

	require.NoError(t, second.App.Calls.Close(t.Context()))

	receiveValue(t, network.HungUp)
	require.Equal(t, []outcome{{calls.StatusConnectionLost, 20, 10}}, maya.listOutcomes())
	require.EqualValues(t, 90, first.getCreditMinor(maya))
}
