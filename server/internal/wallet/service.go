// Package wallet shows a user's balances and history.
package wallet

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/users"
)

// Service combines balances with the user's display currency and the rates.
type Service struct {
	users  *users.Service
	ledger *ledger.Service
	fx     *fx.Service
}

// NewService returns a Service.
func NewService(users *users.Service, ledger *ledger.Service, fx *fx.Service) *Service {
	return &Service{users: users, ledger: ledger, fx: fx}
}

// GetWallet returns the balances of userID. It omits the total if any balance cannot be valued.
func (s *Service) GetWallet(ctx context.Context, userID uuid.UUID) (walletapi.Wallet, error) {
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return walletapi.Wallet{}, err
	}
	amounts, err := s.ledger.ListBalances(ctx, ledger.NewWalletAccount(userID))
	if err != nil {
		return walletapi.Wallet{}, err
	}
	rates, err := s.fx.GetRateTable(ctx)
	if err != nil {
		return walletapi.Wallet{}, err
	}

	var totalMinor int64
	wallet := walletapi.Wallet{DisplayCurrency: user.DisplayCurrency, TotalMinor: &totalMinor, Balances: []walletapi.Balance{}}
	for _, amount := range amounts {
		balance := walletapi.Balance{Currency: amount.Currency, AmountMinor: amount.AmountMinor}
		if valueMinor, ok := rates.EstimateValueMinor(amount, user.DisplayCurrency); ok {
			balance.DisplayAmountMinor = &valueMinor
			totalMinor += valueMinor
		} else {
			wallet.TotalMinor = nil
		}
		wallet.Balances = append(wallet.Balances, balance)
	}
	return wallet, nil
}

// OpenBalance opens currency at zero, unless it is open, and returns the wallet.
func (s *Service) OpenBalance(ctx context.Context, userID uuid.UUID, currency money.Currency) (walletapi.Wallet, error) {
	if err := s.ledger.OpenBalance(ctx, ledger.NewWalletAccount(userID), currency); err != nil {
		return walletapi.Wallet{}, err
	}
	return s.GetWallet(ctx, userID)
}
