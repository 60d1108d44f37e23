package calls_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony/telephonytest"
	"tidewire/server/internal/ledger"
)

func TestPhoneCall_AcceptanceCheck8_CutsAtCreditExhaustion(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(20)
	_, phoneSession := server.startAnsweredPhoneCall(maya)

	server.Clock.Advance(130 * time.Second)

	require.Equal(t, outcome{calls.StatusCreditExhausted, 120, 20}, maya.waitForOutcome())
	require.Zero(t, server.getCreditMinor(maya))
	telephonytest.ReceiveValue(t, phoneSession.HungUp)
}

func TestPhoneCall_IgnoresRepeatedEnd(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(20)
	call, phoneSession := server.startAnsweredPhoneCall(maya)
	server.Clock.Advance(120 * time.Second)
	maya.waitForOutcome()
	expected := outcome{calls.StatusCreditExhausted, 120, 20}

	phoneSession.EndCall(calls.StatusCompleted)
	require.Equal(t, expected, getOutcome(maya.endCall(call.ID)))
	require.Equal(t, expected, getOutcome(maya.endCall(call.ID)))

	require.Equal(t, []outcome{expected}, maya.listOutcomes())
	require.Zero(t, server.getCreditMinor(maya))
	maya.socket.RequireNoEvent("call:end")
}

func TestPhoneCall_StartsBillingAtAnswer(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(1_00)
	_, phoneSession := server.startPhoneCall(maya)
	server.Clock.Advance(40 * time.Second)
	phoneSession.ReportProgress(calls.StatusConnected)
	maya.waitForCall("call:accept")

	server.Clock.Advance(59 * time.Second)
	phoneSession.EndCall(calls.StatusCompleted)

	require.Equal(t, outcome{calls.StatusCompleted, 59, 10}, maya.waitForOutcome())
	require.EqualValues(t, 90, server.getCreditMinor(maya))
}

func TestPhoneCall_DebitsEachMinuteAsItStartsAtDialledRate(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(1_00)
	call, _ := server.startAnsweredPhoneCall(maya)
	server.setMinutePrice(50)

	server.Clock.Advance(61 * time.Second)

	require.EqualValues(t, 20, maya.waitForCall("call:update").CostMinor)
	require.EqualValues(t, 80, server.getCreditMinor(maya))
	require.Equal(t, outcome{calls.StatusCompleted, 61, 20}, getOutcome(maya.endCall(call.ID)))
}

func TestPhoneCall_IsFreeUnlessAnswered(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(20)

	for _, status := range []calls.Status{calls.StatusBusy, calls.StatusDeclined, calls.StatusMissed, calls.StatusFailed} {
		_, phoneSession := server.startPhoneCall(maya)
		phoneSession.EndCall(status)
		require.Equal(t, outcome{Status: status}, maya.waitForOutcome())
	}

	require.EqualValues(t, 20, server.getCreditMinor(maya))
}

func TestPhoneCall_WarnsDuringLastAffordableMinute(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(29)
	answered, _ := server.startAnsweredPhoneCall(maya)

	server.Clock.Advance(time.Minute)

	require.Nil(t, answered.MaxDurationSeconds)
	require.Equal(t, new(int64(120)), maya.waitForCall("call:update").MaxDurationSeconds)
}

func TestPhoneCall_ContinuesAfterPurchaseDuringWarning(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(10)
	server.startAnsweredPhoneCall(maya)

	server.addCredit(maya, 1_00)
	server.Clock.Advance(61 * time.Second)

	updated := maya.waitForCall("call:update")
	require.Equal(t, outcome{calls.StatusConnected, 61, 20}, getOutcome(updated))
	require.Nil(t, updated.MaxDurationSeconds)
}

func TestPhoneCall_ParallelCallsShareCreditWithoutOverdraft(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	phone := server.createPhoneCaller(35)
	server.startAnsweredPhoneCall(phone)
	server.startAnsweredPhoneCall(server.connectDevice(phone.CreateSession()))

	server.Clock.Advance(10 * time.Minute)

	expected := []outcome{{calls.StatusCreditExhausted, 60, 10}, {calls.StatusCreditExhausted, 120, 20}}
	require.ElementsMatch(t, expected, []outcome{phone.waitForOutcome(), phone.waitForOutcome()})
	require.EqualValues(t, 5, server.getCreditMinor(phone))
}

func TestPhoneCall_EndsAtAnswerIfParallelCallSpentCredit(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	phone := server.createPhoneCaller(10)
	_, phoneSession := server.startPhoneCall(phone)
	server.startAnsweredPhoneCall(server.connectDevice(phone.CreateSession()))

	phoneSession.ReportProgress(calls.StatusConnected)

	require.Equal(t, outcome{Status: calls.StatusCreditExhausted}, phone.waitForOutcome())
	telephonytest.ReceiveValue(t, phoneSession.HungUp)
}

func TestPhoneCall_EndsAtNextMinuteAfterFreeze(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(1_00)
	server.startAnsweredPhoneCall(maya)

	require.NoError(t, server.App.Ledger.FreezeUser(t.Context(), maya.ID, ledger.FreezeSourceUser))
	server.Clock.Advance(90 * time.Second)

	require.Equal(t, outcome{calls.StatusFailed, 60, 10}, maya.waitForOutcome())
}

func TestExpireCalls_EndsCallOfCrashedInstanceWithoutFurtherDebit(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(1_00)
	call, _ := server.startAnsweredPhoneCall(maya)
	maya.endCall(call.ID)
	maya.waitForOutcome()
	// A new ID detaches the row from any supervisor: the state that a crash after 15 s leaves.
	require.NoError(t, server.App.DB.Conn(t.Context()).Exec(`
		UPDATE calls SET id = gen_random_uuid(), status = 'connected', ended_at = NULL,
			callee_heartbeat_at = answered_at + interval '15 seconds'`).Error)

	server.advanceAndExpire(time.Hour)

	require.Equal(t, outcome{calls.StatusConnectionLost, 15, 10}, maya.waitForOutcome())
	require.EqualValues(t, 90, server.getCreditMinor(maya))
}
