package security_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
)

const deviceKeyResetPath = "/pin-reset/device-key"

func TestChangePIN_ReplacesPIN(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.changePIN()

	verifyPIN(maya.Client, apptest.PIN).RequireProblem("pin_incorrect")
	verifyPIN(maya.Client, newPIN).RequireStatus(http.StatusOK)
}

func TestChangePIN_RequiresCurrentPIN(t *testing.T) {
	t.Parallel()
	newAccount(t).withPIN(apptest.IncorrectPIN).Put("/me/pin", newPINBody).RequireProblem("pin_incorrect")
}

func TestChangePIN_RevokesOtherSessions(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	tablet := maya.CreateSession()

	maya.changePIN()

	tablet.Get("/me").RequireProblem("unauthenticated")
}

func TestRecoveryCodeReset_ActivatesNewDevice(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	newPhone := maya.startSignIn()

	resetWithRecoveryCode(newPhone, maya.createRecoveryCode()).RequireStatus(http.StatusOK)

	newPhone.Get("/wallet").RequireStatus(http.StatusOK)
	verifyPIN(newPhone, newPIN).RequireStatus(http.StatusOK)
}

func TestRecoveryCodeReset_RevokesOtherDevices(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	newPhone := maya.startSignIn()

	resetWithRecoveryCode(newPhone, maya.createRecoveryCode()).RequireStatus(http.StatusOK)

	maya.Get("/wallet").RequireProblem("unauthenticated")
}

func TestRecoveryCodeReset_RejectsOneTimeCodeAlone(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.createRecoveryCode()
	newPhone := maya.startSignIn()

	for _, recoveryCode := range []string{"", "0000-0000-0000-0000"} {
		resetWithRecoveryCode(newPhone, recoveryCode).RequireProblem("recovery_code_incorrect")
	}

	newPhone.Get("/wallet").RequireProblem("unauthenticated")
	verifyPIN(maya.Client, apptest.PIN).RequireStatus(http.StatusOK)
}

func TestRecoveryCodeReset_RequiresOneTimeCode(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	resetWithRecoveryCode(maya.Client, maya.createRecoveryCode()).RequireProblem("reset_code_required")

	require.True(t, maya.getStatus().HasRecoveryCode)
}

func TestRecoveryCodeReset_IgnoresCaseAndSeparators(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	typed := strings.NewReplacer("-", " ", "0", "o", "1", "l").Replace(strings.ToLower(maya.createRecoveryCode()))

	resetWithRecoveryCode(maya.startSignIn(), typed).RequireStatus(http.StatusOK)
}

func TestRecoveryCodeReset_KeepsVerificationAfterTypo(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	recoveryCode := maya.createRecoveryCode()
	maya.verifyResetCode()
	resetWithRecoveryCode(maya.Client, recoveryCode+"X").RequireProblem("recovery_code_incorrect")

	resetWithRecoveryCode(maya.Client, recoveryCode).RequireStatus(http.StatusOK)
}

func TestRecoveryCodeReset_KeepsRecoveryCodeAfterWeakPIN(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	reset := securityapi.RecoveryCodeReset{RecoveryCode: maya.createRecoveryCode(), NewPin: "123456"}

	maya.startSignIn().Post("/pin-reset/recovery-code", reset).RequireProblem("pin_too_weak")

	require.True(t, maya.getStatus().HasRecoveryCode)
}

func TestRecoveryCodeReset_LimitsAttemptsPerSession(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	recoveryCode := maya.createRecoveryCode()
	firstDevice := maya.startSignIn()
	for range 10 {
		resetWithRecoveryCode(firstDevice, "incorrect").RequireProblem("recovery_code_incorrect")
	}

	resetWithRecoveryCode(firstDevice, recoveryCode).RequireProblem("rate_limited")
	resetWithRecoveryCode(maya.startSignIn(), recoveryCode).RequireStatus(http.StatusOK)
}

func TestRecoveryCodeReset_EndsPINLockout(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	newPhone := maya.startSignIn()
	for range 5 {
		verifyPIN(newPhone, apptest.IncorrectPIN)
	}

	resetWithRecoveryCode(newPhone, maya.createRecoveryCode()).RequireStatus(http.StatusOK)

	verifyPIN(maya.startSignIn(), newPIN).RequireStatus(http.StatusOK)
}

func TestRecoveryCode_WorksOnce(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	recoveryCode := maya.createRecoveryCode()
	devices := []apptest.Client{maya.startSignIn(), maya.startSignIn(), maya.startSignIn()}

	responses := apptest.RunConcurrently(3, func(index int) *apptest.Response { return resetWithRecoveryCode(devices[index], recoveryCode) })

	require.Equal(t, map[string]int{"ok": 1, "unauthenticated": 2}, apptest.CountOutcomes(responses))
	resetWithRecoveryCode(maya.startSignIn(), recoveryCode).RequireProblem("recovery_code_incorrect")
}

func TestRecoveryCode_ReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	previousCode := maya.createRecoveryCode()

	maya.createRecoveryCode()

	resetWithRecoveryCode(maya.startSignIn(), previousCode).RequireProblem("recovery_code_incorrect")
}

func TestCreateRecoveryCode_RejectsSessionRevokedAfterAuthentication(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	lostPhone := maya.CreateSession()
	session, err := maya.server.App.Auth.VerifyToken(t.Context(), lostPhone.Token)
	require.NoError(t, err)
	responses := make(chan *apptest.Response, 1)

	err = maya.server.App.DB.RunTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, maya.server.App.Ledger.LockOwner(ctx, maya.ID))
		go func() { responses <- lostPhone.WithHeader("X-Payment-Pin", apptest.PIN).Post("/me/recovery-code", nil) }()
		maya.waitForBlockedQuery(t)
		return maya.server.App.Auth.RevokeSession(ctx, session.ID)
	})

	require.NoError(t, err)
	(<-responses).RequireProblem("unauthenticated")
}

func TestRecoveryCode_IsStoredHashed(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	recoveryCode := maya.createRecoveryCode()

	var stored []byte
	err := maya.server.App.DB.SQL(t.Context()).QueryRowContext(t.Context(), "SELECT code_hash FROM recovery_codes").Scan(&stored)

	require.NoError(t, err)
	require.Len(t, stored, 32)
	require.NotContains(t, string(stored), recoveryCode[:4])
}

// resetWithDeviceKey resets the PIN, and returns the client that signs this request.
func (a account) resetWithDeviceKey() apptest.Client {
	signed := a.SignPayment(a.EnrollDeviceKey(), deviceKeyResetPath, newPINBody)
	a.verifyResetCode()
	signed.Post(deviceKeyResetPath, newPINBody).RequireStatus(http.StatusOK)
	return signed
}

func TestDeviceKeyReset_ReplacesPIN(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.resetWithDeviceKey()

	verifyPIN(maya.Client, newPIN).RequireStatus(http.StatusOK)
}

func TestDeviceKeyReset_RevokesOtherSessions(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	tablet := maya.CreateSession()

	maya.resetWithDeviceKey()

	tablet.Get("/me").RequireProblem("unauthenticated")
}

func TestDeviceKeyReset_RevokesDeviceKey(t *testing.T) {
	t.Parallel()
	signed := newAccount(t).resetWithDeviceKey()

	signed.Post(deviceKeyResetPath, newPINBody).RequireProblem("signature_invalid")
}

func TestDeviceKeyReset_RejectsKeyOfAnotherDevice(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	tabletKey := maya.CreateSession().EnrollDeviceKey()
	maya.verifyResetCode()

	maya.SignPayment(tabletKey, deviceKeyResetPath, newPINBody).Post(deviceKeyResetPath, newPINBody).RequireProblem("signature_invalid")
}

func TestDeviceKeyReset_RejectsVerificationAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	signed := maya.SignPayment(maya.EnrollDeviceKey(), deviceKeyResetPath, newPINBody)
	maya.verifyResetCode()

	maya.server.Clock.Advance(15 * time.Minute)

	signed.Post(deviceKeyResetPath, newPINBody).RequireProblem("reset_code_required")
}
