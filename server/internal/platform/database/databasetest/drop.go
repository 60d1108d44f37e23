package databasetest

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const insufficientPrivilegeCode = "42501"

func (s *server) dropDatabase(ctx context.Context, name string) error {
	statement := "DROP DATABASE " + pgx.Identifier{name}.Sanitize()
	err := s.execute(ctx, statement+" WITH (FORCE)")
	// FORCE fails if the role may not terminate an autovacuum worker. A plain DROP stops that worker.
	if postgresErr, ok := errors.AsType[*pgconn.PgError](err); ok && postgresErr.Code == insufficientPrivilegeCode {
		return s.execute(ctx, statement)
	}
	return err
}
