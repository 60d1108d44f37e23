package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// PostgreSQL's SQLSTATE values.
const (
	codeFeatureNotSupported      = "0A000"
	codeUniqueViolation          = "23505"
	codeCheckViolation           = "23514"
	codeCharacterNotInRepertoire = "22021"
	codeUntranslatableCharacter  = "22P05"
	codeInvalidCatalogName       = "3D000"
	codeInsufficientPrivilege    = "42501"
	codeUndefinedTable           = "42P01"
	codeAdminShutdown            = "57P01"
	codeCrashShutdown            = "57P02"
)

// WrapError prefixes err with the failed operation. It returns nil if err is nil.
func WrapError(err error, format string, arguments ...any) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", fmt.Sprintf(format, arguments...), err)
}

// IsNotFound reports whether a query for one row returned none.
func IsNotFound(err error) bool {
	return errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows)
}

// IsUniqueViolation reports whether err violates the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	return isViolation(err, codeUniqueViolation, constraintName)
}

// IsCheckViolation reports whether err violates the check constraint constraintName.
func IsCheckViolation(err error, constraintName string) bool {
	return isViolation(err, codeCheckViolation, constraintName)
}

// IsInvalidText reports whether a parameter held a NUL character or invalid UTF-8.
func IsInvalidText(err error) bool {
	return hasCode(err, codeCharacterNotInRepertoire, codeUntranslatableCharacter)
}

// IsMissingDatabase reports whether a connection named a database that does not exist.
func IsMissingDatabase(err error) bool {
	return hasCode(err, codeInvalidCatalogName)
}

// IsMissingTable reports whether a statement named a table that does not exist.
func IsMissingTable(err error) bool {
	return hasCode(err, codeUndefinedTable)
}

// IsPermissionDenied reports whether the role lacks a privilege.
func IsPermissionDenied(err error) bool {
	return hasCode(err, codeInsufficientPrivilege)
}

// IsUnavailable reports whether a retry can succeed: the server is unreachable or shutting down, the
// connection broke during a statement, or a migration has invalidated the prepared statement.
func IsUnavailable(err error) bool {
	var connectErr *pgconn.ConnectError
	var networkErr *net.OpError
	return errors.As(err, &connectErr) || errors.Is(err, driver.ErrBadConn) ||
		errors.As(err, &networkErr) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) ||
		hasCode(err, codeAdminShutdown, codeCrashShutdown) || isStaleStatement(err)
}

// isStaleStatement recognizes a prepared SELECT * whose table has gained a column. pgx prepares it
// again for the next call.
func isStaleStatement(err error) bool {
	serverErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverErr.Code == codeFeatureNotSupported && serverErr.Routine == "RevalidateCachedQuery"
}

func isViolation(err error, code, constraintName string) bool {
	serverErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverErr.Code == code && serverErr.ConstraintName == constraintName
}

func hasCode(err error, codes ...string) bool {
	serverErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, serverErr.Code)
}
