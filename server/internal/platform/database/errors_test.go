package database_test

import (
	"io"
	"net"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/database"
)

func TestIsUnavailable_RecognizesServerKilledDuringStatement(t *testing.T) {
	t.Parallel()
	for _, err := range []error{io.ErrUnexpectedEOF, pgconn.ErrConnClosed, &net.OpError{Op: "read", Err: syscall.ECONNRESET}} {
		require.True(t, database.IsUnavailable(database.WrapError(err, "select rates")), "error=%v", err)
	}
}

func TestIsUnavailable_RecognizesStatementPreparedBeforeMigration(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)
	var rows []map[string]any
	require.NoError(t, db.Conn(t.Context()).Table("numbers").Find(&rows).Error)
	require.NoError(t, db.Conn(t.Context()).Exec("ALTER TABLE numbers ADD label text").Error)

	err := db.Conn(t.Context()).Table("numbers").Find(&rows).Error

	require.True(t, database.IsUnavailable(err), "error=%v", err)
	require.NoError(t, db.Conn(t.Context()).Table("numbers").Find(&rows).Error)
}
