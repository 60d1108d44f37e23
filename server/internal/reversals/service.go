// Package reversals lets staff find and reverse payments, and verify the ledger.
package reversals

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/users"
)

// Reverser calls ledger.Reverse for a completed transaction and updates its domain's rows, in that
// domain's lock order. It runs in the reversal's database transaction, under the user's owner lock.
type Reverser func(ctx context.Context, transaction ledger.Transaction) error

// Service reverses payments.
type Service struct {
	db              *database.DB
	ledger          *ledger.Service
	users           *users.Service
	notifications   *notifications.Service
	reversersByType map[walletapi.TransactionType]Reverser
}

// NewService returns a Service that refuses every type.
func NewService(db *database.DB, ledger *ledger.Service, users *users.Service, notifications *notifications.Service) *Service {
	return &Service{
		db:              db,
		ledger:          ledger,
		users:           users,
		notifications:   notifications,
		reversersByType: map[walletapi.TransactionType]Reverser{},
	}
}

// AllowType makes transactionType reversible by reverse. Call it during wiring only.
func (s *Service) AllowType(transactionType walletapi.TransactionType, reverse Reverser) {
	s.reversersByType[transactionType] = reverse
}

// ReversePosting is the Reverser of a type that has no state outside the ledger.
func (s *Service) ReversePosting(ctx context.Context, transaction ledger.Transaction) error {
	return s.ledger.Reverse(ctx, *transaction.PostingID)
}

// ReverseTransaction undoes a completed transaction with its fees and returns it.
func (s *Service) ReverseTransaction(ctx context.Context, transactionID uuid.UUID) (ledger.Transaction, error) {
	transaction, err := s.ledger.FindTransaction(ctx, transactionID)
	if err != nil {
		return ledger.Transaction{}, err
	}
	err = s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if err := s.ledger.LockOwner(ctx, transaction.UserID); err != nil {
			return err
		}
		// The status may have changed before the lock was granted.
		if transaction, err = s.ledger.FindTransaction(ctx, transactionID); err != nil {
			return err
		}
		if err := s.applyReversal(ctx, transaction); err != nil {
			return err
		}
		return s.notifyParties(ctx, transaction)
	})
	switch {
	case errors.Is(err, ledger.ErrAlreadyReversed):
		return ledger.Transaction{}, ErrAlreadyReversed
	case errors.Is(err, ledger.ErrInsufficientFunds):
		return ledger.Transaction{}, ErrNotReversible.WithDetail("credited balance no longer holds the amount")
	case err != nil:
		return ledger.Transaction{}, err
	}
	transaction.Status = ledger.StatusReversed
	return transaction, nil
}

func (s *Service) applyReversal(ctx context.Context, transaction ledger.Transaction) error {
	reverse, isAllowed := s.reversersByType[transaction.Type]
	switch {
	case transaction.Status == ledger.StatusReversed:
		return ErrAlreadyReversed
	case transaction.Status != ledger.StatusCompleted:
		return ErrNotReversible.WithDetail("transaction has status=%s, expected completed", transaction.Status)
	case transaction.Type == walletapi.TransactionTypeTransferIn:
		return ErrNotReversible.WithDetail("reverse the transfer_out transaction with reference=%s instead", transaction.Reference)
	case !isAllowed:
		return ErrNotReversible.WithDetail("transactions of type=%s cannot be reversed", transaction.Type)
	default:
		return reverse(ctx, transaction)
	}
}

// FindTransactions returns the transactions with reference, or one page of those of handle.
func (s *Service) FindTransactions(
	ctx context.Context, reference, handle *string, page pagination.Request[pagination.TimeKey],
) (result pagination.Page[ledger.Transaction], err error) {
	if (reference == nil) == (handle == nil) {
		return result, problem.ErrInvalidRequest.WithDetail("exactly one of reference and handle is required")
	}
	if reference != nil {
		result.Items, err = s.ledger.FindTransactionsByReference(ctx, *reference)
		return result, err
	}
	user, err := s.users.GetUserByHandle(ctx, *handle)
	if err != nil {
		return result, err
	}
	return s.ledger.ListTransactions(ctx, ledger.TransactionFilter{UserID: user.ID}, page)
}
