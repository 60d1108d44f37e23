package migrations_test

import (
	"io/fs"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/migrations"
)

// Tests migrate an empty database, so only this one detects a file that a released database would reject.
func TestFiles_HaveNoInsertionAmongThoseOfFirstRelease(t *testing.T) {
	t.Parallel()
	fileNames, err := fs.Glob(migrations.Files, "*.sql")

	require.NoError(t, err)
	require.Equal(t, 24, slices.Index(fileNames, "1100_job_schedules.sql"), "a new migration must have the highest number")
}
