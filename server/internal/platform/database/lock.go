package database

import (
	"context"
	"errors"
	"fmt"
)

// AcquireLock waits for the advisory lock named key and holds it until the transaction in ctx ends.
func (db *DB) AcquireLock(ctx context.Context, key string) error {
	if err := RequireTransaction(ctx); err != nil {
		return fmt.Errorf("acquire lock key=%s: %w", key, err)
	}
	_, err := db.SQL(ctx).ExecContext(ctx, "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", key)
	return WrapError(err, "acquire lock key=%s", key)
}

// RunIfUnlocked calls run while holding the advisory lock named key, without a transaction. It does
// nothing if another connection holds the lock.
func (db *DB) RunIfUnlocked(ctx context.Context, key string, run func(ctx context.Context) error) (err error) {
	connection, err := db.pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("reserve connection for lock key=%s: %w", key, err)
	}
	defer func() { err = errors.Join(err, connection.Close()) }()

	var isAcquired bool
	err = connection.QueryRowContext(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", key).Scan(&isAcquired)
	if err != nil || !isAcquired {
		return WrapError(err, "acquire lock key=%s", key)
	}
	defer func() {
		_, unlockErr := connection.ExecContext(context.WithoutCancel(ctx),
			"SELECT pg_advisory_unlock(hashtextextended($1, 0))", key)
		err = errors.Join(err, WrapError(unlockErr, "release lock key=%s", key))
	}()
	return run(ctx)
}
