// Package apptest runs the real app for one test, on its own database, with a fixed clock and fake
// gateways. It checks each JSON response against the contract, and the ledger when the test ends.
package apptest

import (
	"context"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tidewire/server/dev/fakes"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/app"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database/databasetest"
	"tidewire/server/internal/platform/logging"
)

// StartTime is the initial time of every test's clock.
var StartTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

// Settings are the arguments of app.New that an Option may change.
type Settings struct {
	Environment map[string]string
	Gateways    app.Gateways
	Clock       *fakes.Clock
	LogHandler  slog.Handler
}

// Option changes Settings before the app is built.
type Option func(settings *Settings)

// WithEnvironment sets one configuration variable.
func WithEnvironment(name, value string) Option {
	return func(settings *Settings) { settings.Environment[name] = value }
}

// Server is a running app. Its embedded Client sends requests without a token.
type Server struct {
	Client
	App   *app.App
	Clock *fakes.Clock
	Inbox *fakes.Inbox

	t          testing.TB
	listener   net.Listener
	serveGroup errgroup.Group
}

// NewServer starts an app with the sample rates: 1 EUR = 1.082 USD = 63.42 PHP = 160 JPY.
// Scheduled jobs do not run by themselves: use RunJob.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	clock := fakes.NewFixedClock(StartTime)
	inbox := fakes.NewInbox(clock)
	settings := Settings{
		Environment: map[string]string{
			"DATABASE_URL":         "unused: the pool comes from databasetest",
			"FILES_DIRECTORY":      t.TempDir(),
			"AUTH_SECRET":          "auth-secret-of-the-test-server-only",
			"PIN_PEPPER":           "pin-pepper-of-the-test-server-only",
			"PIN_HASH_MEMORY_KIB":  "8",
			"PIN_HASH_ITERATIONS":  "1",
			"SESSION_IDLE_TIMEOUT": "87600h",
		},
		Gateways:   app.Gateways{Email: inbox, SMS: inbox},
		Clock:      clock,
		LogHandler: slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}),
	}
	for _, applyOption := range options {
		applyOption(&settings)
	}
	config, err := app.LoadConfig(settings.Environment)
	require.NoError(t, err)
	application, err := app.New(config, settings.Gateways, databasetest.Open(t), settings.Clock,
		logging.NewLogger(settings.LogHandler), newResponseValidator(t))
	require.NoError(t, err)

	server := &Server{App: application, Clock: settings.Clock, Inbox: inbox, t: t}
	server.Client = Client{server: server}
	t.Cleanup(server.stopApp)
	server.RefreshRates()
	return server
}

func (s *Server) stopApp() {
	require.NoError(s.t, s.App.Shutdown(context.Background()))
	if s.listener != nil {
		_ = s.listener.Close() // Shutdown has closed it, unless serving had not started yet.
	}
	require.NoError(s.t, s.serveGroup.Wait())
	require.NoError(s.t, s.App.Ledger.Verify(context.Background()))
}

// Listen serves the app on a loopback port until the test ends, and returns "127.0.0.1:port".
func (s *Server) Listen() string {
	s.t.Helper()
	if s.listener != nil {
		return s.listener.Addr().String()
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.listener = listener
	started := make(chan struct{})
	s.serveGroup.Go(func() error {
		return s.App.HTTP.Listener(listener, fiber.ListenConfig{
			DisableStartupMessage: true,
			BeforeServeFunc:       func(*fiber.App) error { close(started); return nil },
		})
	})
	<-started
	return listener.Addr().String()
}

// RunJob runs the scheduled job with name once.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunJob(s.t.Context(), name))
}

// RefreshRates makes the rates current again after the clock has advanced.
func (s *Server) RefreshRates() {
	s.t.Helper()
	require.NoError(s.t, fixtures.RefreshRates(s.t.Context(), s.App))
}

// SetRate sets the price of one euro in currency.
func (s *Server) SetRate(currency money.Currency, unitsPerEUR string) {
	s.t.Helper()
	rates := map[money.Currency]decimal.Decimal{currency: decimal.RequireFromString(unitsPerEUR)}
	require.NoError(s.t, s.App.FX.SetRates(s.t.Context(), rates))
}

// GetBalanceMinor returns the balance of any ledger account.
func (s *Server) GetBalanceMinor(account ledger.Account, currency money.Currency) int64 {
	s.t.Helper()
	amountMinor, err := s.App.Ledger.GetBalanceMinor(s.t.Context(), account, currency)
	require.NoError(s.t, err)
	return amountMinor
}

// GetLatestCode returns the one-time code of the latest SMS or e-mail.
func (s *Server) GetLatestCode() string {
	s.t.Helper()
	messages := s.Inbox.ListMessages()
	require.NotEmpty(s.t, messages, "inbox has no message")
	text := messages[len(messages)-1].Text
	require.Regexp(s.t, `^\d{6} `, text)
	return text[:6]
}
