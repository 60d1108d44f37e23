package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/database/databasetest"
)

var errInjected = errors.New("injected failure")

func openWithTable(t *testing.T) *database.DB {
	t.Helper()
	db := databasetest.Open(t)
	require.NoError(t, db.Conn(t.Context()).Exec("CREATE TABLE numbers (value integer PRIMARY KEY)").Error)
	return db
}

func insertNumber(ctx context.Context, db *database.DB, value int) error {
	return db.Conn(ctx).Exec("INSERT INTO numbers VALUES (?)", value).Error
}

func listNumbers(ctx context.Context, t *testing.T, db *database.DB) []int {
	t.Helper()
	var values []int
	require.NoError(t, db.Conn(ctx).Table("numbers").Order("value").Pluck("value", &values).Error)
	return values
}

func TestRunTransaction_RollsBackJoinedCall(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)

	err := db.RunTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, db.RunTransaction(ctx, func(ctx context.Context) error { return insertNumber(ctx, db, 1) }))
		database.AfterCommit(ctx, func(context.Context) { t.Error("callback ran after a rollback") })
		return errInjected
	})

	require.ErrorIs(t, err, errInjected)
	require.Empty(t, listNumbers(t.Context(), t, db))
}

func TestAfterCommit_RunsOutsideTheTransaction(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)
	var actual []int

	err := db.RunTransaction(t.Context(), func(ctx context.Context) error {
		database.AfterCommit(ctx, func(ctx context.Context) { actual = listNumbers(ctx, t, db) })
		return insertNumber(ctx, db, 1)
	})

	require.NoError(t, err)
	require.Equal(t, []int{1}, actual)
}

func TestRunSavepoint_KeepsOuterTransactionUsable(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)

	err := db.RunTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, insertNumber(ctx, db, 1))
		err := db.RunSavepoint(ctx, func(ctx context.Context) error {
			database.AfterCommit(ctx, func(context.Context) { t.Error("callback ran after a rollback") })
			return insertNumber(ctx, db, 1)
		})
		require.True(t, database.IsUniqueViolation(err, "numbers_pkey"))
		return insertNumber(ctx, db, 2)
	})

	require.NoError(t, err)
	require.Equal(t, []int{1, 2}, listNumbers(t.Context(), t, db))
}

func TestAcquireLock_RequiresTransaction(t *testing.T) {
	t.Parallel()
	require.ErrorContains(t, databasetest.Open(t).AcquireLock(t.Context(), "key"), "must carry a database transaction")
}

func TestParseURL_OmitsPasswordFromError(t *testing.T) {
	t.Parallel()
	_, err := database.ParseURL("postgres://tidewire:a/b%secret@127.0.0.1/tidewire")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "secret")
}
