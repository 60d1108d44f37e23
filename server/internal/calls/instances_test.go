package calls_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakes"
	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony/telephonytest"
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

// startCallAndSwitchInstance answers a phone call on one instance and reconnects its caller to another.
func startCallAndSwitchInstance(t *testing.T) (device, uuid.UUID, *fakes.PhoneSession) {
	t.Helper()
	first, second := newCallServerPair(t)
	caller := first.createPhoneCaller(1_00)
	call, phoneSession := first.startAnsweredPhoneCall(caller)
	caller.socket.Close()
	return second.connectDevice(caller.User), call.ID, phoneSession
}

func TestPhoneCall_HangsUpFromAnotherInstance(t *testing.T) {
	t.Parallel()
	maya, callID, phoneSession := startCallAndSwitchInstance(t)

	ended := maya.endCall(callID)

	require.Equal(t, outcome{calls.StatusCompleted, 0, 10}, getOutcome(ended))
	telephonytest.ReceiveValue(t, phoneSession.HungUp)
}

func TestPhoneCall_AnswersOfferFromAnotherInstance(t *testing.T) {
	t.Parallel()
	maya, callID, _ := startCallAndSwitchInstance(t)

	maya.sendSignal(callID, "ICE restart")

	require.Equal(t, "answer to ICE restart", maya.waitForSDP())
}

func TestPhoneCall_RelaysDigitFromAnotherInstance(t *testing.T) {
	t.Parallel()
	maya, callID, phoneSession := startCallAndSwitchInstance(t)

	maya.socket.Emit("call:dtmf", callsapi.CallDigit{CallID: callID, Digit: "#"})

	require.Equal(t, '#', telephonytest.ReceiveValue(t, phoneSession.Digits))
}

func TestPhoneCall_HangsUpAtNextHeartbeatIfCommandIsLost(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(1_00)
	_, phoneSession := server.startAnsweredPhoneCall(maya)
	server.ExecuteSQL("UPDATE calls SET status = 'completed', ended_at = answered_at")

	server.Clock.Advance(5 * time.Minute)

	telephonytest.ReceiveValue(t, phoneSession.HungUp)
	require.EqualValues(t, 90, server.getCreditMinor(maya))
}

func TestShutdown_EndsBridgedCalls(t *testing.T) {
	t.Parallel()
	first, second := newCallServerPair(t)
	maya := second.createPhoneCaller(1_00)
	_, phoneSession := second.startAnsweredPhoneCall(maya)
	second.Clock.Advance(20 * time.Second)

	require.NoError(t, second.App.Calls.Close(t.Context()))

	telephonytest.ReceiveValue(t, phoneSession.HungUp)
	require.Equal(t, []outcome{{calls.StatusConnectionLost, 20, 10}}, maya.listOutcomes())
	require.EqualValues(t, 90, first.getCreditMinor(maya))
}
