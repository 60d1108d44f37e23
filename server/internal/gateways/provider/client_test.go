package provider_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/gateways/provider"
)

func buildConfig(url string) provider.Config {
	return provider.Config{URL: url, APIKey: "key", WebhookSecret: strings.Repeat("s", 32), Timeout: 5 * time.Second}
}

func TestNewClient_NamesInvalidSetting(t *testing.T) {
	t.Parallel()
	for expectedName, modify := range map[string]func(*provider.Config){
		"PROVIDER_URL must":       func(config *provider.Config) { config.URL = "provider" },
		"PROVIDER_API_KEY":        func(config *provider.Config) { config.APIKey = "" },
		"PROVIDER_WEBHOOK_SECRET": func(config *provider.Config) { config.WebhookSecret = "short" },
		"PROVIDER_TIMEOUT":        func(config *provider.Config) { config.Timeout = 14 * time.Second },
	} {
		config := buildConfig("http://127.0.0.1")
		modify(&config)

		_, err := provider.NewClient(config)

		require.ErrorContains(t, err, expectedName)
	}
}

func TestGetPayment_RejectsResponseThatIsNotJSON(t *testing.T) {
	t.Parallel()
	server := httptest.NewServer(http.HandlerFunc(func(response http.ResponseWriter, _ *http.Request) {
		_, _ = response.Write([]byte("<h1>Maintenance</h1>"))
	}))
	defer server.Close()
	client, err := provider.NewClient(buildConfig(server.URL))
	require.NoError(t, err)

	_, err = client.GetPayment(t.Context(), uuid.New())

	require.ErrorContains(t, err, "decode provider response")
}

// The expected value is test case 2 of RFC 4231.
func TestSignWebhook_IsHMACSHA256InHex(t *testing.T) {
	t.Parallel()

	actual := provider.SignWebhook("Jefe", []byte("what do ya want for nothing?"))

	require.Equal(t, "5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843", actual)
}
