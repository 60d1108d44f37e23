package callbilling

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
)

// NewCreditAccount returns the account that holds the call credit of userID.
func NewCreditAccount(userID uuid.UUID) ledger.Account {
	return ledger.Account{Kind: ledger.KindCallCredit, OwnerID: userID}
}

// GetCredit returns the credit in the rate table's currency. Before the first import of rates, it
// is zero in the user's display currency.
func (s *Service) GetCredit(ctx context.Context, userID uuid.UUID) (money.Money, error) {
	currency, err := s.store.getRateCurrency(ctx)
	if err != nil {
		return money.Money{}, err
	}
	if currency == "" {
		user, err := s.users.GetUser(ctx, userID)
		return money.New(user.DisplayCurrency, 0), err
	}
	amountMinor, err := s.ledger.GetBalanceMinor(ctx, NewCreditAccount(userID), currency)
	return money.New(currency, amountMinor), err
}

// HasCredit reports whether the credit of userID covers price.
func (s *Service) HasCredit(ctx context.Context, userID uuid.UUID, price money.Money) (bool, error) {
	amountMinor, err := s.ledger.GetBalanceMinor(ctx, NewCreditAccount(userID), price.Currency)
	return amountMinor >= price.AmountMinor, err
}

// BuyCredit moves amount from the wallet to the credit, once per idempotency key.
func (s *Service) BuyCredit(ctx context.Context, userID uuid.UUID, amount money.Money, quoteID *uuid.UUID) (ledger.Transaction, error) {
	return s.payments.Execute(ctx, userID, func(ctx context.Context) (ledger.Transaction, error) {
		currency, err := s.store.getRateCurrency(ctx)
		if err != nil {
			return ledger.Transaction{}, err
		}
		if amount.Currency != currency {
			return ledger.Transaction{}, ErrCurrencyMismatch.WithDetail("currency=%s differs from the rate table's currency=%q", amount.Currency, currency)
		}
		return s.payments.PayOrder(ctx, payments.Order{
			PayerID: userID,
			Type:    walletapi.TransactionTypeCallCredit,
			Payee:   NewCreditAccount(userID),
			Amount:  amount,
			QuoteID: quoteID,
		})
	})
}

// DebitCredit charges price. After ErrCreditInsufficient or ledger.ErrAccountFrozen, the
// transaction in ctx stays usable.
func (s *Service) DebitCredit(ctx context.Context, userID uuid.UUID, price money.Money) error {
	err := s.db.RunSavepoint(ctx, func(ctx context.Context) error {
		_, err := s.ledger.Post(ctx, ledger.Posting{
			Movements: []ledger.Movement{{From: NewCreditAccount(userID), To: ledger.Account{Kind: ledger.KindFees}, Amount: price}},
		})
		return err
	})
	if errors.Is(err, ledger.ErrInsufficientFunds) {
		return ErrCreditInsufficient
	}
	return err
}

// ReturnCredit moves all remaining credit of userID to the wallet as a refund. It joins the
// transaction in ctx.
func (s *Service) ReturnCredit(ctx context.Context, userID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		// Billing takes the same lock, so no minute is debited between the read and the posting.
		if err := s.ledger.LockOwner(ctx, userID); err != nil {
			return err
		}
		balances, err := s.ledger.ListBalances(ctx, NewCreditAccount(userID))
		if err != nil {
			return err
		}
		for _, balance := range balances {
			if balance.AmountMinor == 0 {
				continue
			}
			if _, err := s.ledger.Post(ctx, buildRefundPosting(userID, balance)); err != nil {
				return err
			}
		}
		return nil
	})
}

func buildRefundPosting(userID uuid.UUID, amount money.Money) ledger.Posting {
	return ledger.Posting{
		Movements: []ledger.Movement{{From: NewCreditAccount(userID), To: ledger.NewWalletAccount(userID), Amount: amount}},
		Transactions: []ledger.Transaction{{
			UserID:      userID,
			Type:        walletapi.TransactionTypeRefund,
			Status:      ledger.StatusCompleted,
			Direction:   ledger.DirectionCredit,
			Currency:    amount.Currency,
			AmountMinor: amount.AmountMinor,
		}},
	}
}
