package payments

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/paymentsapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

var (
	errKeyExists   = errors.New("idempotency key already has an outcome")
	errKeyNotFound = errors.New("idempotency key has no outcome")
)

// paymentAttempt is the immutable outcome of one idempotency key.
type paymentAttempt struct {
	UserID         uuid.UUID
	IdempotencyKey uuid.UUID
	Outcome        paymentsapi.PaymentResolutionOutcome
	RequestHash    []byte
	TransactionID  *uuid.UUID
	Problem        *problem.Error `gorm:"serializer:json"`
	CreatedAt      time.Time
}

type store struct {
	db *database.DB
}

// insertAttempt returns errKeyExists if the key has an outcome. It waits for a concurrent insert.
func (s store) insertAttempt(ctx context.Context, attempt paymentAttempt) error {
	result, err := s.db.SQL(ctx).ExecContext(ctx, `
		INSERT INTO payment_attempts (user_id, idempotency_key, outcome, request_hash, transaction_id, problem, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
		attempt.UserID, attempt.IdempotencyKey, attempt.Outcome, attempt.RequestHash, attempt.TransactionID,
		attempt.Problem, attempt.CreatedAt)
	if err != nil {
		return fmt.Errorf("insert payment attempt key=%s: %w", attempt.IdempotencyKey, err)
	}
	rowCount, err := result.RowsAffected()
	if err == nil && rowCount == 0 {
		return errKeyExists
	}
	return err
}

func (s store) getAttempt(ctx context.Context, userID, key uuid.UUID) (paymentAttempt, error) {
	var attempt paymentAttempt
	err := s.db.Conn(ctx).Where("user_id = ? AND idempotency_key = ?", userID, key).Take(&attempt).Error
	if database.IsNotFound(err) {
		return paymentAttempt{}, errKeyNotFound
	}
	return attempt, database.WrapError(err, "select payment attempt key=%s", key)
}
