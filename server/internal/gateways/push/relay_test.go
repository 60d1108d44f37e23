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

func TestSendPush_ReportsStatusOfFailedRequest(t *testing.T) {
	t.Parallel()
	relay := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusBadGateway)
	}))
	defer relay.Close()
	sender, err := push.NewRelaySender(push.Config{URL: relay.URL, Token: "token"})
	require.NoError(t, err)

	require.ErrorContains(t, sender.SendPush(t.Context(), notifications.PushMessage{}), "status=502")
}
