package databasetest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/database"
)

// resetAfterStatement executes statement on a test's database, and then resets that database.
func resetAfterStatement(t *testing.T, statement string) (db *database.DB, isReset bool) {
	t.Helper()
	config := Create(t)
	db = openPool(t, config)
	require.NoError(t, db.Conn(t.Context()).Exec(statement).Error)
	require.NoError(t, db.Close())
	isReset, err := resetDatabase(t.Context(), config.URL)
	require.NoError(t, err)
	return openPool(t, config), isReset
}

func TestResetDatabase_DeletesRows(t *testing.T) {
	t.Parallel()
	db, _ := resetAfterStatement(t, "INSERT INTO job_schedules VALUES ('example', now())")

	var rowCount int64
	require.NoError(t, db.Conn(t.Context()).Table("job_schedules").Count(&rowCount).Error)
	require.Zero(t, rowCount)
}

func TestResetDatabase_KeepsLedgerAppendOnly(t *testing.T) {
	t.Parallel()
	db, _ := resetAfterStatement(t, "SELECT")

	require.ErrorContains(t, db.Conn(t.Context()).Exec("DELETE FROM entries").Error, "append-only")
}

func TestResetDatabase_RejectsChangedSchema(t *testing.T) {
	t.Parallel()
	_, isReset := resetAfterStatement(t, "ALTER TABLE job_schedules ADD CHECK (false)")

	require.False(t, isReset)
}
