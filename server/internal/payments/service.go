// Package payments executes every outgoing payment exactly once.
package payments

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/paymentsapi"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/platform/requestctx"
)

// cancellationRule has a short window, because the app allows no payment until its key is resolved.
var cancellationRule = ratelimit.Rule{Name: "payment_cancellation", Limit: 10, Window: time.Minute}

// Operation applies a domain's rules and writes, and returns the payer's transaction. It may run
// and be rolled back, so every effect outside the database belongs in database.AfterCommit.
type Operation func(ctx context.Context) (ledger.Transaction, error)

// Resolution is the final outcome of an idempotency key.
type Resolution struct {
	Outcome     paymentsapi.PaymentResolutionOutcome
	Transaction *ledger.Transaction
	Problem     *problem.Error
}

// Service executes and resolves payments.
type Service struct {
	db      *database.DB
	store   store
	clock   clock.Clock
	limiter *ratelimit.Limiter
	ledger  *ledger.Service
	fx      *fx.Service
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, limiter *ratelimit.Limiter, ledger *ledger.Service, fx *fx.Service) *Service {
	return &Service{db: db, store: store{db}, clock: clock, limiter: limiter, ledger: ledger, fx: fx}
}

// WithNewKey prepares ctx for one call of Execute that does not come from an HTTP request.
func WithNewKey(ctx context.Context) context.Context {
	return requestctx.WithIdempotency(ctx, requestctx.Idempotency{Key: database.NewID()})
}

// Execute commits operation at most once per idempotency key in ctx, and returns the key's first
// outcome on every repeat. A problem below status 500 rolls operation back and becomes the outcome.
// Any other error stores nothing, so the key can be sent again or resolved.
//
// The key is inserted last, together with its outcome, which saves a round trip per payment. If it
// already exists, the database transaction rolls back.
func (s *Service) Execute(ctx context.Context, payerID uuid.UUID, operation Operation) (ledger.Transaction, error) {
	if err := database.RequireNoTransaction(ctx); err != nil {
		return ledger.Transaction{}, fmt.Errorf("execute payment: %w", err)
	}
	idempotency, ok := requestctx.GetIdempotency(ctx)
	if !ok {
		return ledger.Transaction{}, errors.New("execute payment: operation must declare Idempotency-Key and the payment security schemes")
	}
	attempt := paymentAttempt{
		UserID:         payerID,
		IdempotencyKey: idempotency.Key,
		RequestHash:    idempotency.RequestHash,
		CreatedAt:      s.clock.Now(),
	}

	transaction, err := s.commitOperation(ctx, attempt, operation)
	if rejection, ok := errors.AsType[*problem.Error](err); ok && rejection.Status < http.StatusInternalServerError {
		attempt.Problem = rejection
		if err = s.commitRejection(ctx, attempt, err); err == nil {
			return ledger.Transaction{}, rejection
		}
	}
	if errors.Is(err, errKeyExists) {
		return s.replayOutcome(ctx, attempt)
	}
	return transaction, err
}

// ResolvePayment returns the outcome of key. A key without one is cancelled, so that a request that
// is delayed or still running can no longer commit. Only cancellation is rate-limited.
func (s *Service) ResolvePayment(ctx context.Context, userID, key uuid.UUID) (Resolution, error) {
	attempt, err := s.store.getAttempt(ctx, userID, key)
	if errors.Is(err, errKeyNotFound) {
		attempt, err = s.cancelKey(ctx, userID, key)
	}
	if err != nil || attempt.TransactionID == nil {
		return Resolution{Outcome: attempt.Outcome, Problem: attempt.Problem}, err
	}
	transaction, err := s.ledger.GetTransaction(ctx, userID, *attempt.TransactionID)
	return Resolution{Outcome: attempt.Outcome, Transaction: &transaction}, err
}

// cancelKey returns the stored attempt, which is the payment's own if that commits first.
func (s *Service) cancelKey(ctx context.Context, userID, key uuid.UUID) (paymentAttempt, error) {
	if err := s.limiter.CountRequest(ctx, cancellationRule, userID.String()); err != nil {
		return paymentAttempt{}, err
	}
	err := s.store.insertAttempt(ctx, paymentAttempt{
		UserID:         userID,
		IdempotencyKey: key,
		Outcome:        paymentsapi.PaymentResolutionOutcomeCancelled,
		CreatedAt:      s.clock.Now(),
	})
	if err != nil && !errors.Is(err, errKeyExists) {
		return paymentAttempt{}, err
	}
	return s.store.getAttempt(ctx, userID, key)
}

func (s *Service) commitOperation(ctx context.Context, attempt paymentAttempt, operation Operation) (ledger.Transaction, error) {
	var transaction ledger.Transaction
	err := s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if transaction, err = operation(ctx); err != nil {
			return err
		}
		if transaction.UserID != attempt.UserID {
			return fmt.Errorf("operation returned a transaction of user_id=%s, expected payer_id=%s", transaction.UserID, attempt.UserID)
		}
		attempt.Outcome = paymentsapi.PaymentResolutionOutcomeAccepted
		attempt.TransactionID = &transaction.ID
		return s.store.insertAttempt(ctx, attempt)
	})
	if err != nil {
		return ledger.Transaction{}, err
	}
	return transaction, nil
}

func (s *Service) commitRejection(ctx context.Context, attempt paymentAttempt, cause error) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if rejectedOrder, ok := errors.AsType[*orderError](cause); ok {
			transaction := rejectedOrder.transaction
			transaction.Status = ledger.StatusFailed
			transaction.FailureCode = attempt.Problem.Code
			if _, err := s.ledger.CreateTransaction(ctx, transaction); err != nil {
				return err
			}
		}
		attempt.Outcome = paymentsapi.PaymentResolutionOutcomeRejected
		return s.store.insertAttempt(ctx, attempt)
	})
}

func (s *Service) replayOutcome(ctx context.Context, repeated paymentAttempt) (ledger.Transaction, error) {
	first, err := s.store.getAttempt(ctx, repeated.UserID, repeated.IdempotencyKey)
	switch {
	case err != nil:
		return ledger.Transaction{}, err
	case first.Outcome == paymentsapi.PaymentResolutionOutcomeCancelled:
		return ledger.Transaction{}, ErrPaymentCancelled
	case !bytes.Equal(first.RequestHash, repeated.RequestHash):
		return ledger.Transaction{}, ErrIdempotencyKeyReused
	case first.Outcome == paymentsapi.PaymentResolutionOutcomeRejected:
		return ledger.Transaction{}, first.Problem
	default:
		return s.ledger.GetTransaction(ctx, first.UserID, *first.TransactionID)
	}
}
