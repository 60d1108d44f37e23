package notifications_test

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakes"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/push"
	"tidewire/server/internal/money"
	"tidewire/server/internal/notifications"
)

const waitTimeout = 20 * time.Second

func withPushSender(sender notifications.PushSender) apptest.Option {
	return func(settings *apptest.Settings) { settings.Gateways.Push = sender }
}

func withRelay(t *testing.T, handleRequest http.HandlerFunc) apptest.Option {
	t.Helper()
	relay := httptest.NewServer(handleRequest)
	t.Cleanup(relay.Close)
	sender, err := push.NewRelaySender(push.Config{URL: relay.URL, Token: "relay-token"})
	require.NoError(t, err)
	return withPushSender(sender)
}

func registerToken(user *apptest.User, token string) {
	user.Put("/notifications/push-token", notificationsapi.PushToken{Platform: "ios", Token: token}).RequireStatus(http.StatusNoContent)
}

func setPreference(user *apptest.User, kind string, isEnabled bool) *apptest.Response {
	return user.Put("/notifications/preferences/"+kind, notificationsapi.NotificationPreferenceUpdate{IsEnabled: isEnabled})
}

func notifyUser(server *apptest.Server, user *apptest.User, kind notifications.Kind) {
	server.App.Notifications.Notify(context.Background(),
		notifications.Notification{UserIDs: []uuid.UUID{user.ID}, Kind: kind, Route: "/wallet"})
}

func waitForNotification(socket *apptest.Socket) notificationsapi.UserNotification {
	return apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
}

func waitForPush(t *testing.T, relay *fakes.PushRelay, token string) []notifications.PushMessage {
	t.Helper()
	require.Eventually(t, func() bool { return len(relay.ListMessages(token)) > 0 }, waitTimeout, time.Millisecond)
	return relay.ListMessages(token)
}

func listTokens(t *testing.T, server *apptest.Server, user *apptest.User) []string {
	t.Helper()
	var tokens []string
	assert.NoError(t, server.App.DB.Conn(t.Context()).Table("push_tokens").Where("user_id = ?", user.ID).Pluck("token", &tokens).Error)
	return tokens
}

// notifyOfPayment returns the banner of a payment from Maya to user.
func notifyOfPayment(server *apptest.Server, user *apptest.User) notificationsapi.UserNotification {
	socket := user.ConnectSocket()
	server.App.Notifications.Notify(context.Background(), notifications.Notification{
		UserIDs: []uuid.UUID{user.ID}, Kind: notifications.KindPayments, Route: "/wallet",
		SenderID: &server.CreateUser("Maya").ID, Text: "Rent", Amount: new(money.New("EUR", 15_00)),
	})
	return waitForNotification(socket)
}

func TestNotify_SendsContentToSocket(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	banner := notifyOfPayment(server, server.CreateUser("Rosa"))

	require.Equal(t, []any{"Maya", "Rent", int64(15_00)}, []any{banner.Sender.DisplayName, banner.Text, banner.Amount.AmountMinor})
}

func TestNotify_SendsOnlyFixedSentenceToRelay(t *testing.T) {
	t.Parallel()
	bodies := make(chan []byte, 1)
	server := apptest.NewServer(t, withRelay(t, func(_ http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		bodies <- body
	}))
	rosa := server.CreateUser("Rosa")
	rosa.Patch("/me", map[string]string{"language": "de"}).RequireStatus(http.StatusOK)
	registerToken(rosa, "phone")

	banner := notifyOfPayment(server, rosa)

	expected, err := json.Marshal(map[string]any{
		"token": "phone", "platform": "ios", "alert": "Es gibt Neues zu einer Zahlung.",
		"data": map[string]any{"id": banner.ID, "kind": "payments", "route": "/wallet"},
	})
	require.NoError(t, err)
	require.JSONEq(t, string(expected), string(<-bodies))
}

func TestNotify_SkipsDisabledKind(t *testing.T) {
	t.Parallel()
	var relay fakes.PushRelay
	server := apptest.NewServer(t, withPushSender(&relay))
	maya := server.CreateUser("Maya")
	registerToken(maya, "phone")
	socket := maya.ConnectSocket()
	setPreference(maya, "parcels", false).RequireStatus(http.StatusNoContent)

	notifyUser(server, maya, notifications.KindParcels)
	notifyUser(server, maya, notifications.KindSecurity)

	require.Equal(t, notifications.KindSecurity, waitForNotification(socket).Kind)
	require.Equal(t, notifications.KindSecurity, waitForPush(t, &relay, "phone")[0].Data.Kind)
}

func TestNotify_SkipsExcludedSession(t *testing.T) {
	t.Parallel()
	var relay fakes.PushRelay
	server := apptest.NewServer(t, withPushSender(&relay))
	phone := server.CreateUser("Maya")
	tablet := phone.CreateSession()
	registerToken(phone, "phone")
	registerToken(tablet, "tablet")
	session, err := server.App.Auth.VerifyToken(t.Context(), tablet.Token)
	require.NoError(t, err)
	phoneSocket, tabletSocket := phone.ConnectSocket(), tablet.ConnectSocket()

	server.App.Notifications.Notify(t.Context(), notifications.Notification{
		UserIDs: []uuid.UUID{phone.ID}, Kind: notifications.KindSecurity, Route: "/settings", ExcludedSessionID: session.ID,
	})

	waitForNotification(phoneSocket)
	waitForPush(t, &relay, "phone")
	tabletSocket.RequireNoEvent("notification:new")
	require.Empty(t, relay.ListMessages("tablet"))
}

func TestNotify_ReachesSocketWhileRelayStalls(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, withRelay(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() }))
	maya := server.CreateUser("Maya")
	registerToken(maya, "phone")
	socket := maya.ConnectSocket()

	for range 100 {
		notifyUser(server, maya, notifications.KindMessages)
		require.Equal(t, notifications.KindMessages, waitForNotification(socket).Kind)
	}
}

func TestNotify_DeletesTokenThatRelayReportsGone(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, withRelay(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusGone) }))
	maya := server.CreateUser("Maya")
	registerToken(maya, "phone")

	notifyUser(server, maya, notifications.KindMessages)

	require.Eventually(t, func() bool { return len(listTokens(t, server, maya)) == 0 }, waitTimeout, 10*time.Millisecond)
}

func TestPreferences_KeepLatestChoicePerKind(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	setPreference(maya, "calls", false)
	setPreference(maya, "messages", false)
	setPreference(maya, "messages", true)

	require.Equal(t,
		notificationsapi.NotificationPreferences{Messages: true, Payments: true, Requests: true, Reminders: true, Parcels: true},
		apptest.DecodeBody[notificationsapi.NotificationPreferences](maya.Get("/notifications/preferences")))
}

func TestPreferences_InvalidateQueriesOfOtherDevices(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	socket := maya.CreateSession().ConnectSocket()

	setPreference(maya, "reminders", false).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"notifications"}, apptest.WaitForEvent[map[string][]string](socket, "queries:invalidate")["roots"])
}

func TestPreferences_RejectTurningOffSecurity(t *testing.T) {
	t.Parallel()
	setPreference(apptest.NewServer(t).CreateUser("Maya"), "security", false).RequireProblem("invalid_request")
}

func TestRegisterPushToken_ReplacesTokenOfSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")

	registerToken(maya, "first")
	registerToken(maya, "second")

	require.Equal(t, []string{"second"}, listTokens(t, server, maya))
}

func TestRegisterPushToken_TakesTokenFromPreviousUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, rosa := server.CreateUser("Maya"), server.CreateUser("Rosa")

	registerToken(maya, "phone")
	registerToken(rosa, "phone")

	require.Empty(t, listTokens(t, server, maya))
	require.Equal(t, []string{"phone"}, listTokens(t, server, rosa))
}

func TestSignOut_DeletesPushToken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	registerToken(maya, "phone")

	maya.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	require.Empty(t, listTokens(t, server, maya))
}
