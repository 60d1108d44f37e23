// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/database"
)

// Create returns the configuration of an empty database that no other test uses until this one ends.
func Create(t testing.TB) database.Config {
	t.Helper()
	server, err := connectOnce()
	require.NoError(t, err)

	slotIndex, err := server.acquireSlot(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.releaseSlot(context.Background(), slotIndex)) })

	config, err := server.prepareDatabase(t.Context(), slotIndex)
	require.NoError(t, err)
	return config
}

// Open returns a pool on an empty database that no other test uses until this one ends.
func Open(t testing.TB) *database.DB {
	t.Helper()
	return openPool(t, Create(t))
}

func openPool(t testing.TB, config database.Config) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}
