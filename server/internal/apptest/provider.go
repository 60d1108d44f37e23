package apptest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/app"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/logging"
)

// ProviderServer is a Server whose production client talks to the fake provider. It has the sample
// country rules: Germany charges 0.5% and allows 2,000.00 EUR a day.
type ProviderServer struct {
	*Server
	Provider *fakeprovider.Provider

	settings *Settings
}

// NewProviderServer starts both sides. The test fails unless every webhook is acknowledged.
func NewProviderServer(t testing.TB, clientOptions ...func(config *provider.Config)) *ProviderServer {
	t.Helper()
	return NewProviderServerWithEnvironment(t, nil, clientOptions...)
}

// NewProviderServerWithEnvironment is NewProviderServer with additional configuration variables.
func NewProviderServerWithEnvironment(t testing.TB, environment map[string]string, clientOptions ...func(config *provider.Config)) *ProviderServer {
	t.Helper()
	server := &ProviderServer{}
	server.Server = NewServer(t, func(settings *Settings) {
		maps.Copy(settings.Environment, environment)
		fake, err := fakeprovider.Start(settings.Clock)
		require.NoError(t, err)
		t.Cleanup(fake.Close)
		config := fake.GetClientConfig()
		for _, applyOption := range clientOptions {
			applyOption(&config)
		}
		settings.Gateways.Provider, err = provider.NewClient(config)
		require.NoError(t, err)
		server.Provider, server.settings = fake, settings
	})
	server.connectWebhooks()
	require.NoError(t, fixtures.ImportCountryRules(t.Context(), server.App))
	return server
}

func (s *ProviderServer) connectWebhooks() {
	client, t := s.Client, s.t
	s.Provider.Connect("http://127.0.0.1/card-form", func(signature string, body []byte) {
		response := client.WithHeader(provider.HeaderSignature, signature).Post("/provider/webhooks", body)
		assert.Equal(t, http.StatusNoContent, response.Status, "webhook response: %s", response.Body)
	})
}

// RestartApp replaces the app with a new instance that shares only its database and gateways.
func (s *ProviderServer) RestartApp() {
	s.t.Helper()
	require.NoError(s.t, s.App.Shutdown(s.t.Context()))
	application, err := app.New(s.App.Config, s.settings.Gateways, s.App.DB, s.Clock,
		logging.NewLogger(s.settings.LogHandler), newResponseValidator(s.t))
	require.NoError(s.t, err)
	s.App = application
}

// LinkCard links one of fakeprovider's test cards, valid through January 2029, and returns its ID.
func (s *ProviderServer) LinkCard(user *User, cardNumber string) uuid.UUID {
	s.t.Helper()
	method, err := fixtures.LinkCard(s.t.Context(), s.App, s.Provider, user.ID, cardNumber, StartTime.AddDate(2, 0, 0))
	require.NoError(s.t, err)
	return method.ID
}

// AccountTotals maps each kind of ledger account to its balance in minor units.
type AccountTotals map[ledger.AccountKind]int64

// SumAccounts returns the total of every kind of account that is not zero in currency.
func (s *ProviderServer) SumAccounts(currency money.Currency) AccountTotals {
	s.t.Helper()
	var rows []struct {
		AccountKind ledger.AccountKind
		TotalMinor  int64
	}
	require.NoError(s.t, s.App.DB.Conn(s.t.Context()).Raw(`
		SELECT account_kind, sum(amount_minor)::bigint AS total_minor FROM entries
		WHERE currency = ? GROUP BY account_kind HAVING sum(amount_minor) <> 0`, currency).Find(&rows).Error)
	totals := AccountTotals{}
	for _, row := range rows {
		totals[row.AccountKind] = row.TotalMinor
	}
	return totals
}
