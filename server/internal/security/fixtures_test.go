package security_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
	"tidewire/server/internal/users"
)

const (
	newPIN      = "802461"
	ownerEmail  = "maya@example.com"
	unusedPhone = "+447400123456"
)

var newPINBody = securityapi.NewPin{NewPin: newPIN}

// account is a user with a phone, an e-mail address and 100.00 EUR, on one signed-in device.
type account struct {
	*apptest.User
	server *apptest.Server
}

func newAccount(t *testing.T, options ...apptest.Option) account {
	t.Helper()
	server := apptest.NewServer(t, options...)
	user := server.CreateUser("Maya", money.New(money.EUR, 10000))
	_, err := server.App.Users.UpdateUser(t.Context(), user.ID, func(user *users.User) { user.Email = new(ownerEmail) })
	require.NoError(t, err)
	return account{User: user, server: server}
}

// startSignIn returns a new device that has entered the code sent to the account's original phone.
func (a account) startSignIn() apptest.Client {
	request := authapi.SignInCodeRequest{Channel: "phone", Destination: *a.Phone, Language: "en"}
	challenge := apptest.DecodeBody[authapi.CodeChallenge](a.server.Post("/auth/code", request))
	verification := authapi.CodeVerification{ChallengeID: challenge.ChallengeID, Code: a.server.GetLatestCode(), DeviceName: "Pixel 9"}
	return a.server.WithToken(apptest.DecodeBody[authapi.PendingSession](a.server.Post("/auth/verify", verification)).Token)
}

func (a account) withPIN(pin string) apptest.Client {
	return a.WithHeader("X-Payment-Pin", pin)
}

func (a account) readCode(challengeResponse *apptest.Response) securityapi.CodeConfirmation {
	challenge := apptest.DecodeBody[authapi.CodeChallenge](challengeResponse)
	return securityapi.CodeConfirmation{ChallengeID: challenge.ChallengeID, Code: a.server.GetLatestCode()}
}

func (a account) verifyResetCode() {
	confirmation := a.readCode(a.Post("/pin-reset/code", securityapi.PinResetCodeRequest{Channel: "phone"}))
	a.Post("/pin-reset/verification", confirmation).RequireStatus(http.StatusNoContent)
}

func (a account) changePhone(phone string) *apptest.Response {
	change := securityapi.ContactChange{Channel: "phone", Destination: phone}
	return a.Put("/me/contact", a.readCode(a.withPIN(apptest.PIN).Post("/me/contact/code", change)))
}

func (a account) changePIN() {
	a.withPIN(apptest.PIN).Put("/me/pin", newPINBody).RequireStatus(http.StatusNoContent)
}

func (a account) createRecoveryCode() string {
	return apptest.DecodeBody[securityapi.RecoveryCode](a.withPIN(apptest.PIN).Post("/me/recovery-code", nil)).Code
}

// requestReset asks for a staff reset from a new device and returns the reference.
func (a account) requestReset() string {
	return apptest.DecodeBody[securityapi.PinResetReceipt](a.startSignIn().Post("/pin-reset/requests", newPINBody)).Reference
}

func (a account) approveReset(reference string) *apptest.Response {
	return a.server.CreateStaff().Put("/staff/pin-resets/"+reference+"/approval", nil)
}

func (a account) getStatus() securityapi.SecurityStatus {
	return apptest.DecodeBody[securityapi.SecurityStatus](a.Get("/me/security"))
}

func (a account) getLatestText(destination string) (text string) {
	for _, message := range a.server.Inbox.ListMessages() {
		if message.Destination == destination {
			text = message.Text
		}
	}
	return text
}

// waitForBlockedQuery returns once a request waits for a database lock.
func (a account) waitForBlockedQuery(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool {
		var blockedCount int64
		err := a.server.App.DB.Conn(t.Context()).Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount > 0
	}, 10*time.Second, 10*time.Millisecond)
}

func verifyPIN(client apptest.Client, pin string) *apptest.Response {
	return client.Post("/auth/pin/verify", authapi.PinVerification{Pin: pin})
}

func resetWithRecoveryCode(client apptest.Client, recoveryCode string) *apptest.Response {
	return client.Post("/pin-reset/recovery-code", securityapi.RecoveryCodeReset{RecoveryCode: recoveryCode, NewPin: newPIN})
}

func waitForNotification(socket *apptest.Socket) notificationsapi.UserNotification {
	return apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
}
