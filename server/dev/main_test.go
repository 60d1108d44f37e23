package main

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/app"
	"tidewire/server/internal/platform/database/databasetest"
)

func startDevServer(t *testing.T, shouldSeed bool) *devServer {
	t.Helper()
	config, err := app.LoadConfig(defaultEnvironment)
	require.NoError(t, err)
	config.Auth.PINHashMemoryKiB = 8
	config.Files.Directory = t.TempDir()
	server, err := newDevServer(t.Context(),
		options{shouldSeed: shouldSeed, usersPath: "../../dev/test-users.json"}, config, databasetest.Open(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.app.Shutdown(context.Background())) })
	return server
}

func countPostings(t *testing.T, server *devServer) (postingCount int64) {
	t.Helper()
	require.NoError(t, server.app.DB.Conn(t.Context()).Table("postings").Count(&postingCount).Error)
	return postingCount
}

func TestSeedDatabase_WritesConsistentLedgerOnce(t *testing.T) {
	t.Parallel()
	server := startDevServer(t, true)
	expectedPostingCount := countPostings(t, server)

	require.NoError(t, server.seedDatabase(t.Context()))

	require.Positive(t, expectedPostingCount)
	require.Equal(t, expectedPostingCount, countPostings(t, server))
	require.NoError(t, server.app.Ledger.Verify(t.Context()))
}

func TestControlRoutes_RejectClientOutsideLoopback(t *testing.T) {
	t.Parallel()
	server := startDevServer(t, false)

	// Fiber's in-memory connection has the remote address 0.0.0.0.
	response, err := server.app.HTTP.Test(httptest.NewRequest(http.MethodPost, "/dev/sessions", nil), fiber.TestConfig{Timeout: 0})

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusForbidden, response.StatusCode)
}
