package push_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/gateways/push"
	"tidewire/server/internal/notifications"
)

func TestNewRelaySender_NamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for expectedName, config := range map[string]push.Config{
		"PUSH_RELAY_URL must":          {URL: "127.0.0.1", Token: "token"},
		"PUSH_RELAY_TOKEN is required": {URL: "http://127.0.0.1"},
	} {
		_, err := push.NewRelaySender(config)

		require.ErrorContains(t, err, expectedName)
	}
}

func createSender(t *testing.T, handleRequest http.HandlerFunc) *push.RelaySender {
	t.Helper()
	relay := httptest.NewServer(handleRequest)
	t.Cleanup(relay.Close)
	sender, err := push.NewRelaySender(push.Config{URL: relay.URL, Token: "relay-token"})
	require.NoError(t, err)
	return sender
}

func TestSendPush_SendsBearerToken(t *testing.T) {
	t.Parallel()
	headers := make(chan string, 1)
	sender := createSender(t, func(_ http.ResponseWriter, request *http.Request) { headers <- request.Header.Get("Authorization") })

	require.NoError(t, sender.SendPush(t.Context(), notifications.PushMessage{}))

	require.Equal(t, "Bearer relay-token", <-headers)
}

func TestSendPush_ReportsStatusOfFailedRequest(t *testing.T) {
	t.Parallel()
	sender := createSender(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusBadGateway) })

	require.ErrorContains(t, sender.SendPush(t.Context(), notifications.PushMessage{}), "status=502")
}
