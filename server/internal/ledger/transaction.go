package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/usertext"
)

// StatusUpdate ends a pending transaction.
type StatusUpdate struct {
	// Status is StatusCompleted or StatusFailed.
	Status walletapi.TransactionStatus
	// PostingID links a transaction that was created without a posting.
	PostingID     *uuid.UUID
	FailureCode   string
	FailureReason string
}

// TransactionFilter selects transactions of one user. A nil or empty field matches all.
type TransactionFilter struct {
	UserID   uuid.UUID
	Currency *money.Currency
	Type     *walletapi.TransactionType
	// Search matches part of the counterparty, title or note, or the start of the reference.
	Search string
}

// RecentRecipient is a user who received a transfer, with the currency of the latest one.
type RecentRecipient struct {
	UserID   uuid.UUID
	Currency money.Currency
}

// CreateTransaction stores a transaction that moves no money: a failed payment, or a pending credit.
func (s *Service) CreateTransaction(ctx context.Context, transaction Transaction) (Transaction, error) {
	if err := transaction.prepareInsert(generateReference(), s.clock.Now()); err != nil {
		return Transaction{}, err
	}
	if err := s.store.insertTransaction(ctx, transaction); err != nil {
		return Transaction{}, err
	}
	s.notifySubscribers(ctx, []Transaction{transaction})
	return transaction, nil
}

// UpdateTransactionStatus applies update if the transaction is pending, and reports whether it was.
// It moves no money: call Post or Reverse in the same database transaction.
func (s *Service) UpdateTransactionStatus(ctx context.Context, transactionID uuid.UUID, update StatusUpdate) (bool, error) {
	if update.Status != StatusCompleted && update.Status != StatusFailed {
		return false, fmt.Errorf("status=%q must be completed or failed", update.Status)
	}
	transactions, err := s.store.updatePendingTransaction(ctx, transactionID, update)
	if err != nil {
		return false, err
	}
	s.notifySubscribers(ctx, transactions)
	return len(transactions) > 0, nil
}

// GetTransaction returns a transaction of userID. Another user's is problem.ErrNotFound.
func (s *Service) GetTransaction(ctx context.Context, userID, transactionID uuid.UUID) (Transaction, error) {
	transaction, err := s.store.getTransaction(ctx, userID, transactionID)
	if err != nil {
		return Transaction{}, err
	}
	transactions := []Transaction{transaction}
	err = s.loadCounterparties(ctx, transactions)
	return transactions[0], err
}

// ListTransactions returns one page of history, newest first.
func (s *Service) ListTransactions(
	ctx context.Context, filter TransactionFilter, page pagination.Request[pagination.TimeKey],
) (result pagination.Page[Transaction], err error) {
	if filter.Search, err = usertext.CleanText("search", filter.Search); err != nil {
		return result, err
	}
	transactions, err := s.store.listTransactions(ctx, filter, page)
	if err != nil {
		return result, err
	}
	if err := s.loadCounterparties(ctx, transactions); err != nil {
		return result, err
	}
	return pagination.BuildPage(page, transactions, func(transaction Transaction) pagination.TimeKey {
		return pagination.TimeKey{Time: transaction.CreatedAt, ID: transaction.ID}
	})
}

// ListRecentRecipients returns up to limit distinct recipients of userID, most recent first.
func (s *Service) ListRecentRecipients(ctx context.Context, userID uuid.UUID, limit int) ([]RecentRecipient, error) {
	return s.store.listRecentRecipients(ctx, userID, limit)
}

func (s *Service) loadCounterparties(ctx context.Context, transactions []Transaction) error {
	var userIDs []uuid.UUID
	for _, transaction := range transactions {
		if transaction.CounterpartyID != nil {
			userIDs = append(userIDs, *transaction.CounterpartyID)
		}
	}
	summaries, err := s.users.GetSummaries(ctx, userIDs)
	if err != nil {
		return err
	}
	for index, transaction := range transactions {
		if transaction.CounterpartyID != nil {
			transactions[index].Counterparty = new(summaries[*transaction.CounterpartyID])
		}
	}
	return nil
}
