package database_test

import (
	"io/fs"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tidewire/server/internal/platform/database/databasetest"
	"tidewire/server/migrations"
)

// buildNextRelease returns the real migrations and one more.
func buildNextRelease(t *testing.T, fileName, statements string) fstest.MapFS {
	t.Helper()
	files := fstest.MapFS{fileName: {Data: []byte(statements)}}
	releasedNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	for _, name := range releasedNames {
		content, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		files[name] = &fstest.MapFile{Data: content}
	}
	return files
}

func TestMigrate_AppliesNewFileToExistingRows(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)
	require.NoError(t, insertNumber(t.Context(), db, 1))

	require.NoError(t, db.Migrate(t.Context(), buildNextRelease(t, "9000_next.sql", "UPDATE numbers SET value = value + 1")))

	require.Equal(t, []int{2}, listNumbers(t.Context(), t, db))
}

func TestMigrate_AppliesNewFileOnceWhenInstancesStartConcurrently(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)
	files := buildNextRelease(t, "9000_next.sql", "INSERT INTO numbers SELECT count(*) FROM numbers")

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return db.Migrate(t.Context(), files) })
	}

	require.NoError(t, group.Wait())
	require.Equal(t, []int{0}, listNumbers(t.Context(), t, db))
}

func TestMigrate_RollsBackAllNewFilesIfOneFails(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)
	files := buildNextRelease(t, "9000_next.sql", "INSERT INTO numbers VALUES (1)")
	files["9001_failing.sql"] = &fstest.MapFile{Data: []byte("SELECT 1 / 0")}

	require.ErrorContains(t, db.Migrate(t.Context(), files), "9001_failing.sql")

	require.Empty(t, listNumbers(t.Context(), t, db))
}

func TestMigrate_AcceptsDatabaseOfNewerRelease(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	require.NoError(t, db.Migrate(t.Context(), buildNextRelease(t, "9000_next.sql", "ALTER TABLE users ADD nickname text")))

	require.NoError(t, db.Migrate(t.Context(), migrations.Files))
}

func TestMigrate_RejectsNewFileThatSortsBeforeAppliedFile(t *testing.T) {
	t.Parallel()
	err := databasetest.Open(t).Migrate(t.Context(), buildNextRelease(t, "0007_next.sql", "ALTER TABLE users ADD nickname text"))

	require.ErrorContains(t, err, "migration 0007_next.sql sorts before")
}
