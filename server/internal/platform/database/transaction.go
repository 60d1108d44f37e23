package database

import (
	"context"
	"errors"

	"gorm.io/gorm"
)

type transactionKey struct{}

type transaction struct {
	handle          *gorm.DB
	commitCallbacks []func(context.Context)
}

func getTransaction(ctx context.Context) *transaction {
	current, _ := ctx.Value(transactionKey{}).(*transaction)
	return current
}

// HasTransaction reports whether ctx carries a transaction.
func HasTransaction(ctx context.Context) bool {
	return getTransaction(ctx) != nil
}

// RunTransaction calls run in a transaction that commits if run returns nil. If ctx already has a
// transaction, run joins it, and the outermost call commits or rolls back.
func (db *DB) RunTransaction(ctx context.Context, run func(ctx context.Context) error) error {
	if HasTransaction(ctx) {
		return run(ctx)
	}
	return db.RunSavepoint(ctx, run)
}

// RunSavepoint is RunTransaction for a caller that continues after run fails: only run's writes
// and AfterCommit callbacks are discarded, and the transaction in ctx stays usable.
func (db *DB) RunSavepoint(ctx context.Context, run func(ctx context.Context) error) error {
	current := &transaction{}
	err := db.Conn(ctx).Transaction(func(handle *gorm.DB) error {
		current.handle = handle
		return run(context.WithValue(ctx, transactionKey{}, current))
	})
	if err != nil {
		return err
	}
	for _, callback := range current.commitCallbacks {
		AfterCommit(ctx, callback)
	}
	return nil
}

// AfterCommit calls callback once the transaction in ctx has committed, or immediately if there is
// none. The callback's context has no transaction.
func AfterCommit(ctx context.Context, callback func(ctx context.Context)) {
	if current := getTransaction(ctx); current != nil {
		current.commitCallbacks = append(current.commitCallbacks, callback)
		return
	}
	callback(ctx)
}

// RequireTransaction guards code whose locks or writes must be part of the caller's transaction.
func RequireTransaction(ctx context.Context) error {
	if !HasTransaction(ctx) {
		return errors.New("ctx must carry a database transaction")
	}
	return nil
}

// RequireNoTransaction guards gateway calls, and writes that the caller must not roll back.
func RequireNoTransaction(ctx context.Context) error {
	if HasTransaction(ctx) {
		return errors.New("ctx must not carry a database transaction")
	}
	return nil
}
