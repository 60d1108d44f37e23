package calls_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony/telephonytest"
	"tidewire/server/internal/ledger"
)

func TestDialNumber_PassesLinkedNumberAsCallerID(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)

	_, phoneSession := server.startPhoneCall(server.createPhoneCaller(10))

	require.Equal(t, []string{callerNumber, dialledNumber}, []string{phoneSession.CallerNumber, phoneSession.PhoneNumber})
}

func TestDialNumber_RequiresPhoneLink(t *testing.T) {
	t.Parallel()
	maya := newCallServer(t).createPhoneCaller(1_00)
	maya.Delete("/phone/link").RequireStatus(http.StatusNoContent)

	maya.dialNumber(dialledNumber).RequireProblem("phone_link_required")
}

func TestDialNumber_RequiresCreditForOneMinute(t *testing.T) {
	t.Parallel()

	newCallServer(t).createPhoneCaller(9).dialNumber(dialledNumber).RequireProblem("call_credit_insufficient")
}

func TestDialNumber_RejectsUnroutableNumbers(t *testing.T) {
	t.Parallel()
	maya := newCallServer(t).createPhoneCaller(1_00)

	for phoneNumber, expectedCode := range map[string]string{
		"+442079460123": "call_rate_not_found", "+63911": "destination_invalid", "112": "invalid_request", "+63255500142#": "invalid_request",
	} {
		maya.dialNumber(phoneNumber).RequireProblem(expectedCode)
	}
}

func TestDialNumber_RejectsFrozenAccount(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(1_00)
	require.NoError(t, server.App.Ledger.FreezeUser(t.Context(), maya.ID, ledger.FreezeSourceStaff))

	maya.dialNumber(dialledNumber).RequireProblem("account_frozen")
}

func TestDialNumber_IsUnavailableWithoutGateway(t *testing.T) {
	t.Parallel()
	server := newCallServer(t, func(settings *apptest.Settings) { settings.Gateways.Phone = nil })

	server.createPhoneCaller(1_00).dialNumber(dialledNumber).RequireProblem("feature_unavailable")
}

func TestGetCallAccount_ReturnsRateOfLastDialledNumber(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(10)
	server.startPhoneCall(maya)

	account := apptest.DecodeBody[callbillingapi.CallAccount](maya.Get("/call-account"))

	require.Equal(t, "Philippines", account.RecentRate.Destination)
}

func TestPhoneCall_ReportsRingingToCaller(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(10)
	_, phoneSession := server.startPhoneCall(maya)

	phoneSession.ReportProgress(calls.StatusRinging)

	require.Equal(t, calls.StatusRinging, maya.waitForCall("call:update").Status)
}

func TestPhoneCall_IsMissedAfterRingTimeout(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya := server.createPhoneCaller(10)
	_, phoneSession := server.startPhoneCall(maya)
	phoneSession.ReportProgress(calls.StatusRinging)
	maya.waitForCall("call:update")

	server.Clock.Advance(90 * time.Second)

	require.Equal(t, outcome{Status: calls.StatusMissed}, maya.waitForOutcome())
	telephonytest.ReceiveValue(t, phoneSession.HungUp)
}

func TestPhoneCall_EndsWhenSessionIsRevoked(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	phone := server.createPhoneCaller(1_00)
	tablet := server.connectDevice(phone.CreateSession())
	_, phoneSession := server.startAnsweredPhoneCall(phone)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	require.Equal(t, outcome{calls.StatusCompleted, 0, 10}, tablet.waitForOutcome())
	telephonytest.ReceiveValue(t, phoneSession.HungUp)
}
