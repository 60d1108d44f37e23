// Package ledger is the only writer of balances. It stores immutable double-entry postings and
// the transactions that show them to users.
package ledger

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/users"
)

// Subscriber receives transactions that were created or changed status, after the commit. It runs
// on the committing goroutine. Counterparty may be nil even if CounterpartyID is set.
type Subscriber func(ctx context.Context, transactions []Transaction)

// UnfreezeHook runs in the database transaction that removes a freeze of userID.
type UnfreezeHook func(ctx context.Context, userID uuid.UUID) error

// Service reads and writes the ledger.
type Service struct {
	db            *database.DB
	store         store
	clock         clock.Clock
	users         *users.Service
	subscribers   []Subscriber
	unfreezeHooks []UnfreezeHook
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, users *users.Service) *Service {
	return &Service{db: db, store: store{db}, clock: clock, users: users}
}

// AddSubscriber registers subscriber. Call it during wiring only.
func (s *Service) AddSubscriber(subscriber Subscriber) {
	s.subscribers = append(s.subscribers, subscriber)
}

// AddUnfreezeHook registers hook. Call it during wiring only.
func (s *Service) AddUnfreezeHook(hook UnfreezeHook) {
	s.unfreezeHooks = append(s.unfreezeHooks, hook)
}

func (s *Service) notifySubscribers(ctx context.Context, transactions []Transaction) {
	if len(transactions) == 0 {
		return
	}
	for _, subscriber := range s.subscribers {
		database.AfterCommit(ctx, func(ctx context.Context) { subscriber(ctx, transactions) })
	}
}

// LockOwner serializes rules that span several rows of one user or merchant, such as a daily limit,
// until the transaction in ctx ends. Take it before domain rows and before Post.
func (s *Service) LockOwner(ctx context.Context, ownerID uuid.UUID) error {
	return s.db.AcquireLock(ctx, "owner:"+ownerID.String())
}
