// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/database"
)

// Create returns the configuration of a new database that is dropped when the test ends.
func Create(t testing.TB) database.Config {
	t.Helper()
	server, err := connectOnce()
	require.NoError(t, err)

	slotIndex, err := server.acquireSlot(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.releaseSlot(context.Background(), slotIndex)) })

	name := "tidewire_test_" + strings.ToLower(rand.Text())
	require.NoError(t, server.execute(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+server.templateName))
	t.Cleanup(func() {
		require.NoError(t, server.dropDatabase(context.Background(), name))
	})

	config, err := server.buildConfig(name)
	require.NoError(t, err)
	return config
}

// Open returns a pool on a new database that is dropped when the test ends.
func Open(t testing.TB) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), Create(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}
