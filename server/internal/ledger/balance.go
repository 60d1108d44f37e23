package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
)

// FreezeSource is the party that froze a user. Each source's freeze is removed separately.
type FreezeSource string

// The freeze sources.
const (
	FreezeSourceUser  FreezeSource = "user"
	FreezeSourceStaff FreezeSource = "staff"
)

// OpenBalance adds a zero balance to a user account. An open balance is left unchanged.
func (s *Service) OpenBalance(ctx context.Context, account Account, currency money.Currency) error {
	if !account.isUserAccount() || !currency.IsSupported() {
		return fmt.Errorf("cannot open balance account_kind=%s currency=%s", account.Kind, currency)
	}
	return s.store.insertBalance(ctx, account, currency, s.clock.Now())
}

// CloseBalances makes Post and Reverse reject every credit to userID with users.ErrAccountClosed.
func (s *Service) CloseBalances(ctx context.Context, userID uuid.UUID) error {
	return s.store.closeBalances(ctx, userID, s.clock.Now())
}

// ListBalances returns the open balances of a user account, oldest first.
func (s *Service) ListBalances(ctx context.Context, account Account) ([]money.Money, error) {
	return s.store.listBalances(ctx, account)
}

// GetBalanceMinor returns the balance of any account, or 0 if it has none in currency. For a system
// account it sums the entries.
func (s *Service) GetBalanceMinor(ctx context.Context, account Account, currency money.Currency) (int64, error) {
	if account.isUserAccount() {
		return s.store.getBalanceMinor(ctx, account, currency)
	}
	return s.store.sumEntries(ctx, account, currency)
}

// LockBalance returns the balance of a user account in minor units and prevents other debits until
// the transaction in ctx ends. Use it when the amount to post depends on the balance.
func (s *Service) LockBalance(ctx context.Context, account Account, currency money.Currency) (int64, error) {
	if err := database.RequireTransaction(ctx); err != nil {
		return 0, fmt.Errorf("lock balance: %w", err)
	}
	return s.store.lockBalance(ctx, account, currency)
}

// FreezeUser makes Post reject every debit from the accounts of userID. Credits still arrive.
func (s *Service) FreezeUser(ctx context.Context, userID uuid.UUID, source FreezeSource) error {
	return s.store.insertFreeze(ctx, userID, source, s.clock.Now())
}

// UnfreezeUser removes the freeze of source. A freeze of the other source stays in effect.
func (s *Service) UnfreezeUser(ctx context.Context, userID uuid.UUID, source FreezeSource) error {
	for _, runHook := range s.unfreezeHooks {
		if err := runHook(ctx, userID); err != nil {
			return err
		}
	}
	return s.store.deleteFreeze(ctx, userID, source)
}

// ListFreezeSources returns the sources that have frozen userID.
func (s *Service) ListFreezeSources(ctx context.Context, userID uuid.UUID) ([]FreezeSource, error) {
	return s.store.listFreezeSources(ctx, userID)
}
