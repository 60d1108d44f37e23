package realtime_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/realtimeapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const invalidationEvent = "queries:invalidate"

var parcelInvalidation = realtimeapi.QueryInvalidation{Roots: []string{"parcels"}}

func waitForRoots(socket *apptest.Socket) []string {
	return apptest.WaitForEvent[realtimeapi.QueryInvalidation](socket, invalidationEvent).Roots
}

func getSessionID(t *testing.T, server *apptest.Server, user *apptest.User) uuid.UUID {
	t.Helper()
	session, err := server.App.Auth.VerifyToken(t.Context(), user.Token)
	require.NoError(t, err)
	return session.ID
}

func TestTransfer_InvalidatesWalletOfBothUsersOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, rosa := server.CreateUser("Maya", money.New("EUR", 100_00)), server.CreateUser("Rosa")
	mayaSocket, rosaSocket, otherSocket := maya.ConnectSocket(), rosa.ConnectSocket(), server.CreateUser("Ben").ConnectSocket()

	maya.SendMoney(rosa, money.New("EUR", 30_00)).RequireStatus(http.StatusCreated)

	require.Equal(t, []string{"wallet", "transactions"}, waitForRoots(mayaSocket))
	require.Equal(t, []string{"wallet", "transactions"}, waitForRoots(rosaSocket))
	otherSocket.RequireNoEvent(invalidationEvent)
}

func TestPublishToUsers_SendsNothingAfterRollback(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	socket := maya.ConnectSocket()

	err := server.App.DB.RunTransaction(t.Context(), func(ctx context.Context) error {
		server.App.Realtime.InvalidateQueries(ctx, maya.ID, "parcels")
		return errors.New("roll back")
	})

	require.Error(t, err)
	socket.RequireNoEvent(invalidationEvent)
}

func TestPublishToSession_ReachesOneDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	phone, tablet := maya.ConnectSocket(), maya.CreateSession().ConnectSocket()

	server.App.Realtime.PublishToSession(t.Context(), getSessionID(t, server, maya), invalidationEvent, parcelInvalidation)

	require.Equal(t, []string{"parcels"}, waitForRoots(phone))
	tablet.RequireNoEvent(invalidationEvent)
}

func TestPublishToOtherSessions_SkipsExcludedDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	phone, tablet := maya.ConnectSocket(), maya.CreateSession().ConnectSocket()

	server.App.Realtime.PublishToOtherSessions(t.Context(), []uuid.UUID{maya.ID}, getSessionID(t, server, maya),
		invalidationEvent, parcelInvalidation)

	require.Equal(t, []string{"parcels"}, waitForRoots(tablet))
	phone.RequireNoEvent(invalidationEvent)
}

func TestSignOut_DisconnectsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	phone, tablet := maya.ConnectSocket(), maya.CreateSession().ConnectSocket()

	maya.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	server.App.Realtime.InvalidateQueries(t.Context(), maya.ID, "parcels")

	frames := phone.WaitForClose()
	require.Equal(t, "41", frames[len(frames)-1])
	requireOpenSocket(tablet)
}
