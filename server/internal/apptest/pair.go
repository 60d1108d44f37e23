package apptest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/app"
	"tidewire/server/internal/platform/logging"
)

// NewServerPair starts two instances that share a database, a clock, the fake gateways and the
// NATS server at natsURL. A user of first reaches second with second.WithToken(user.Token).
func NewServerPair(t testing.TB, natsURL string, options ...Option) (first, second *Server) {
	t.Helper()
	var settings *Settings
	first = NewServer(t, append(options, WithEnvironment("NATS_URL", natsURL), func(applied *Settings) { settings = applied })...)
	application, err := app.New(first.App.Config, settings.Gateways, first.App.DB, first.Clock,
		logging.NewLogger(settings.LogHandler), newResponseValidator(t))
	require.NoError(t, err)

	second = &Server{App: application, Clock: first.Clock, Inbox: first.Inbox, t: t}
	second.Client = Client{server: second}
	t.Cleanup(second.stopApp)
	return first, second
}
