package app_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/app"
	"tidewire/server/internal/platform/httpapi"
)

func loadConfigWithVariable(name, value string) (app.Config, error) {
	return app.LoadConfig(map[string]string{
		"DATABASE_URL": "postgres:///example", "AUTH_SECRET": "secret", "PIN_PEPPER": "pepper", "FILES_DIRECTORY": "files", name: value,
	})
}

func TestLoadConfig_NamesEveryMissingVariable(t *testing.T) {
	t.Parallel()
	_, err := app.LoadConfig(map[string]string{"LOG_LEVEL": "info"})

	for _, name := range []string{"DATABASE_URL", "AUTH_SECRET", "PIN_PEPPER", "FILES_DIRECTORY"} {
		require.ErrorContains(t, err, name)
	}
}

func TestLoadConfig_NamesVariableWithInvalidValue(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"LOG_LEVEL":                "verbose",
		"HTTP_MAX_CONNECTIONS":     "10k",
		"HTTP_TRUSTED_PROXIES":     "nginx",
		"DATABASE_MAX_CONNECTIONS": "7",
		"SESSION_IDLE_TIMEOUT":     "90d",
		"FX_MAX_RATE_AGE":          "-1h",
		"CODES_PER_IP_PER_HOUR":    "0",
		"FILES_DAILY_QUOTA_BYTES":  "0",
	} {
		_, err := loadConfigWithVariable(name, value)

		require.ErrorContains(t, err, name)
	}
}

func TestLoadConfig_TrimsTrustedProxies(t *testing.T) {
	t.Parallel()
	config, err := loadConfigWithVariable("HTTP_TRUSTED_PROXIES", "127.0.0.1, 127.0.1.0/24")

	require.NoError(t, err)
	require.Equal(t, []httpapi.ProxyAddress{"127.0.0.1", "127.0.1.0/24"}, config.HTTP.TrustedProxies)
}
