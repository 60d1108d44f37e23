package security_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
)

func (a account) listSessions() []securityapi.DeviceSession {
	return apptest.DecodeBody[securityapi.DeviceSessionList](a.Get("/me/sessions")).Items
}

func TestListSessions_ShowsActiveSessionsWithLastActivity(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	tablet := maya.CreateSession()
	maya.server.Clock.Advance(time.Hour)
	tablet.Get("/me").RequireStatus(http.StatusOK)
	maya.server.Clock.Advance(time.Hour)
	maya.startSignIn()

	sessions := maya.listSessions()

	require.Len(t, sessions, 2)
	require.True(t, sessions[0].IsCurrent)
	require.WithinDuration(t, apptest.StartTime.Add(time.Hour), sessions[1].LastActiveAt, 0)
}

func TestRevokeSession_EndsRequestsAndSocket(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	lostPhone := maya.CreateSession()
	socket := lostPhone.ConnectSocket()

	maya.Delete("/me/sessions/" + maya.listSessions()[1].ID.String()).RequireStatus(http.StatusNoContent)

	lostPhone.Get("/wallet").RequireProblem("unauthenticated")
	socket.WaitForClose()
}

func TestRevokeOtherSessions_KeepsOnlyCurrentSession(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.CreateSession()
	pendingDevice := maya.startSignIn()
	leo := maya.server.CreateUser("Leo")

	maya.Delete("/me/sessions").RequireStatus(http.StatusNoContent)

	require.Len(t, maya.listSessions(), 1)
	verifyPIN(pendingDevice, apptest.PIN).RequireProblem("unauthenticated")
	leo.Get("/me").RequireStatus(http.StatusOK)
}

func TestStaffSignOut_RevokesEverySession(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.server.CreateStaff().Delete("/staff/accounts/" + maya.Handle + "/sessions").RequireStatus(http.StatusNoContent)

	maya.Get("/me").RequireProblem("unauthenticated")
}

func TestSignIn_NotifiesOtherDevices(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	socket := maya.ConnectSocket()

	verifyPIN(maya.startSignIn(), apptest.PIN).RequireStatus(http.StatusOK)

	actual := waitForNotification(socket)
	require.Equal(t, "/settings/devices", actual.Route)
	require.Contains(t, actual.Text, "Pixel 9")
}
