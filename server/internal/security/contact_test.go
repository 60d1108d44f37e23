package security_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/apptest"
)

func TestChangeContact_StoresNumber(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	profile := apptest.DecodeBody[usersapi.Profile](maya.changePhone("+44 7400 123456"))

	require.Equal(t, unusedPhone, *profile.Phone)
}

func TestChangeContact_NotifiesPreviousContacts(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.changePhone("+44 7400 123456").RequireStatus(http.StatusOK)

	require.Contains(t, maya.getLatestText(*maya.Phone), "was changed")
	require.Contains(t, maya.getLatestText(ownerEmail), "was changed")
}

func TestChangeContact_RequiresPIN(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	change := securityapi.ContactChange{Channel: "phone", Destination: unusedPhone}

	maya.withPIN(apptest.IncorrectPIN).Post("/me/contact/code", change).RequireProblem("pin_incorrect")

	require.Empty(t, maya.server.Inbox.ListMessages())
}

func TestChangeContact_RejectsSignInCode(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	request := authapi.SignInCodeRequest{Channel: "phone", Destination: unusedPhone, Language: "en"}

	maya.Put("/me/contact", maya.readCode(maya.server.Post("/auth/code", request))).RequireProblem("code_expired")
}

func TestChangeContact_RejectsContactOfAnotherAccount(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.changePhone(*maya.server.CreateUser("Leo").Phone).RequireProblem("contact_taken")
}

func TestChangeContact_RejectsCurrentContact(t *testing.T) {
	t.Parallel()
	change := securityapi.ContactChange{Channel: "email", Destination: " Maya@Example.com"}

	newAccount(t).withPIN(apptest.PIN).Post("/me/contact/code", change).RequireProblem("contact_unchanged")
}

func TestChangeContact_CancelsPINResets(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	reference := maya.requestReset()

	maya.changePhone(unusedPhone).RequireStatus(http.StatusOK)

	maya.approveReset(reference).RequireProblem("not_found")
}

func TestChangeContact_RevokesPendingSessions(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	pendingDevice := maya.startSignIn()

	maya.changePhone(unusedPhone).RequireStatus(http.StatusOK)

	verifyPIN(pendingDevice, apptest.PIN).RequireProblem("unauthenticated")
}

func TestChangeContact_EndsSignInWithPreviousNumber(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.changePhone(unusedPhone).RequireStatus(http.StatusOK)

	verifyPIN(maya.startSignIn(), apptest.PIN).RequireProblem("forbidden")
}

func TestChangeContact_InvalidatesResetCodeOfPreviousNumber(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.verifyResetCode()

	maya.changePhone(unusedPhone).RequireStatus(http.StatusOK)

	maya.Post("/pin-reset/requests", newPINBody).RequireProblem("reset_code_required")
}
