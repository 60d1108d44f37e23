package ledger

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
)

// Posting is one atomic change of the ledger.
type Posting struct {
	Movements []Movement
	// Transactions are the rows that users see. They share one reference. It may be empty.
	Transactions []Transaction
	// IgnoresFreeze permits a debit that the user did not initiate, such as a chargeback.
	IgnoresFreeze bool
}

// PostResult holds the stored transactions in the order of Posting.Transactions.
type PostResult struct {
	PostingID    uuid.UUID
	Transactions []Transaction
}

// Post applies posting in one statement and opens each credited balance that is missing. It returns
// ErrInsufficientFunds, ErrAccountFrozen or ErrAmountTooLarge without a change.
//
// An error aborts the transaction in ctx. To continue after one, call Post in DB.RunSavepoint.
func (s *Service) Post(ctx context.Context, posting Posting) (PostResult, error) {
	entries, err := buildEntries(posting.Movements)
	if err != nil {
		return PostResult{}, err
	}
	record := postingRecord{
		id:            database.NewID(),
		createdAt:     s.clock.Now(),
		entries:       entries,
		ignoresFreeze: posting.IgnoresFreeze,
	}
	reference := generateReference()
	for _, transaction := range posting.Transactions {
		transaction.PostingID = &record.id
		if err := transaction.prepareInsert(reference, record.createdAt); err != nil {
			return PostResult{}, err
		}
		record.transactions = append(record.transactions, transaction)
	}
	if err := s.store.insertPosting(ctx, record); err != nil {
		return PostResult{}, err
	}
	s.notifySubscribers(ctx, record.transactions)
	return PostResult{PostingID: record.id, Transactions: record.transactions}, nil
}

// Reverse posts the opposite entries of postingID, fees included, and marks its pending and
// completed transactions as reversed. It ignores freezes. It returns ErrAlreadyReversed on a repeat,
// and ErrInsufficientFunds if a credited user has spent the money.
func (s *Service) Reverse(ctx context.Context, postingID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "posting:"+postingID.String()); err != nil {
			return err
		}
		if err := s.store.checkReversible(ctx, postingID); err != nil {
			return err
		}
		entries, err := s.store.listEntries(ctx, postingID)
		if err != nil {
			return err
		}
		for index, original := range entries {
			account := Account{Kind: original.AccountKind, OwnerID: original.OwnerID}
			entries[index] = newEntry(index, account, money.New(original.Currency, -original.AmountMinor))
		}
		transactions, err := s.store.markTransactionsReversed(ctx, postingID)
		if err != nil {
			return err
		}
		s.notifySubscribers(ctx, transactions)
		return s.store.insertPosting(ctx, postingRecord{
			id:                database.NewID(),
			reversedPostingID: &postingID,
			createdAt:         s.clock.Now(),
			entries:           entries,
			ignoresFreeze:     true,
		})
	})
}

func buildEntries(movements []Movement) ([]entry, error) {
	if len(movements) == 0 {
		return nil, errors.New("posting has no movements")
	}
	entries := make([]entry, 0, 2*len(movements))
	for index, movement := range movements {
		amount := movement.Amount
		if amount.AmountMinor > money.MaxAmountMinor {
			return nil, ErrAmountTooLarge
		}
		if amount.AmountMinor <= 0 || !amount.Currency.IsSupported() {
			return nil, fmt.Errorf("movement index=%d has invalid amount=%s", index, amount)
		}
		if movement.From == movement.To || movement.From.Kind == "" || movement.To.Kind == "" {
			return nil, fmt.Errorf("movement index=%d requires two different accounts", index)
		}
		entries = append(entries, newEntry(2*index, movement.From, amount.Negate()), newEntry(2*index+1, movement.To, amount))
	}
	return entries, nil
}
