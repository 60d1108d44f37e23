package security_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
)

func (a account) applyResetsAfter(duration time.Duration) {
	a.server.Clock.Advance(duration)
	a.server.RunJob("apply_pin_resets")
}

func TestDelayedReset_HasNoEffectWithoutApproval(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.requestReset()

	maya.applyResetsAfter(48 * time.Hour)

	verifyPIN(maya.Client, apptest.PIN).RequireStatus(http.StatusOK)
}

func TestDelayedReset_TakesEffect24HoursAfterApproval(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	reference := maya.requestReset()
	maya.server.Clock.Advance(time.Hour)
	maya.approveReset(reference).RequireStatus(http.StatusOK)

	maya.applyResetsAfter(24*time.Hour - time.Second)
	verifyPIN(maya.Client, apptest.PIN).RequireStatus(http.StatusOK)

	maya.applyResetsAfter(time.Second)
	maya.Get("/me").RequireProblem("unauthenticated")
	verifyPIN(maya.startSignIn(), newPIN).RequireStatus(http.StatusOK)
}

func TestDelayedReset_NotifiesEveryDeviceAndContact(t *testing.T) {
	t.Parallel()
	const expectedText = "Your Tidewire PIN will be reset on 9 Jan at 13:00 CET. Not you? Cancel it in the app."
	maya := newAccount(t)
	sockets := []*apptest.Socket{maya.ConnectSocket(), maya.CreateSession().ConnectSocket()}

	maya.approveReset(maya.requestReset()).RequireStatus(http.StatusOK)

	require.Equal(t, expectedText, maya.getLatestText(*maya.Phone))
	require.Equal(t, expectedText, maya.getLatestText(ownerEmail))
	for _, socket := range sockets {
		titles := []string{waitForNotification(socket).Title, waitForNotification(socket).Title}
		require.ElementsMatch(t, []string{"PIN reset requested", "PIN reset approved"}, titles)
	}
}

func TestDelayedReset_IsCancelledBySignedInDevice(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.approveReset(maya.requestReset()).RequireStatus(http.StatusOK)

	maya.Delete("/pin-reset/requests").RequireStatus(http.StatusNoContent)

	maya.applyResetsAfter(48 * time.Hour)
	verifyPIN(maya.Client, apptest.PIN).RequireStatus(http.StatusOK)
}

func TestDelayedReset_IsCancelledByPINChange(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.requestReset()

	maya.changePIN()

	require.Nil(t, maya.getStatus().PinReset)
}

func TestDelayedReset_DeletesRecoveryCode(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	lostCode := maya.createRecoveryCode()
	maya.approveReset(maya.requestReset()).RequireStatus(http.StatusOK)

	maya.applyResetsAfter(24 * time.Hour)

	resetWithRecoveryCode(maya.startSignIn(), lostCode).RequireProblem("recovery_code_incorrect")
}

func TestDelayedReset_ExpiresAfterSevenDaysWithoutApproval(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	reference := maya.requestReset()

	maya.server.Clock.Advance(7 * 24 * time.Hour)
	maya.server.RunJob("delete_unapproved_pin_resets")

	maya.approveReset(reference).RequireProblem("not_found")
}

func TestApproveReset_DiscardsOtherRequests(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	ownerReference := maya.requestReset()
	maya.requestReset()

	maya.approveReset(ownerReference).RequireStatus(http.StatusOK)

	page := apptest.DecodeBody[securityapi.StaffPinResetPage](maya.server.CreateStaff().Get("/staff/pin-resets"))
	require.Len(t, page.Items, 1)
	require.Equal(t, ownerReference, page.Items[0].Reference)
}

func TestApproveReset_DoesNotRestartDelayOnRepeat(t *testing.T) {
	t.Parallel()
	maya := newAccount(t, apptest.WithEnvironment("PIN_RESET_DELAY", "48h"))
	reference := maya.requestReset()
	maya.approveReset(reference).RequireStatus(http.StatusOK)
	maya.server.Clock.Advance(time.Hour)

	maya.approveReset(reference).RequireStatus(http.StatusOK)

	require.WithinDuration(t, apptest.StartTime.Add(48*time.Hour), *maya.getStatus().PinReset.EffectiveAt, 0)
}

func TestRejectReset_DeletesRequest(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.server.CreateStaff().Delete("/staff/pin-resets/" + maya.requestReset()).RequireStatus(http.StatusNoContent)

	require.Nil(t, maya.getStatus().PinReset)
}
