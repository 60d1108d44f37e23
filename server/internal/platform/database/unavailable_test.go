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
