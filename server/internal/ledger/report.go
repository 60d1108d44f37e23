package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/usertext"
)

// DebitSum is the total of one type of debit in one currency, with fees.
type DebitSum struct {
	Type   walletapi.TransactionType
	Amount money.Money `gorm:"embedded"`
}

// SumDebits totals the pending and completed debits from start up to, but excluding, end.
func (s *Service) SumDebits(ctx context.Context, filter TransactionFilter, start, end time.Time) (sums []DebitSum, err error) {
	if filter.Search, err = usertext.CleanText("search", filter.Search); err != nil {
		return nil, err
	}
	return s.store.sumDebits(ctx, filter, start, end)
}

// GetWalletHistory returns, per currency, the balance just before each of the ascending instants,
// followed by the current balance. instants must not be empty.
func (s *Service) GetWalletHistory(ctx context.Context, userID uuid.UUID, instants []time.Time) (map[money.Currency][]int64, error) {
	return s.store.getWalletHistory(ctx, NewWalletAccount(userID), instants)
}
