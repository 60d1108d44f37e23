package payments

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/users"
)

// Order describes a payment from a user's wallet to any account.
type Order struct {
	PayerID uuid.UUID
	// Type is the type of the payer's transaction.
	Type  walletapi.TransactionType
	Payee ledger.Account
	// PayeeType, if set, gives the user who owns Payee a credit transaction of this type.
	PayeeType walletapi.TransactionType
	// Amount is what Payee receives.
	Amount money.Money
	// FeeMinor is the domain's own fee on top of Amount, in the same currency.
	FeeMinor int64
	// QuoteID pays from another currency. The quote's target must equal Amount plus FeeMinor.
	QuoteID *uuid.UUID
	// IsPending leaves the transactions pending until an external party confirms the payment.
	IsPending bool

	// Counterparty names the payee if it is another user, and Title does otherwise.
	Counterparty *users.Summary
	Title        string
	Note         string
	SubjectID    *uuid.UUID
}

// PayOrder debits the payer, converts by quote if the order has one, credits the payee and returns
// the payer's transaction. Call it in the Operation of Execute, which records a rejection by the
// ledger as a failed transaction. An invalid quote is not recorded: the app requests a new one.
func (s *Service) PayOrder(ctx context.Context, order Order) (ledger.Transaction, error) {
	if err := database.RequireTransaction(ctx); err != nil {
		return ledger.Transaction{}, fmt.Errorf("pay order: %w", err)
	}
	if order.FeeMinor < 0 {
		return ledger.Transaction{}, fmt.Errorf("pay order: fee_minor=%d is negative", order.FeeMinor)
	}
	var quote *fx.Quote
	if order.QuoteID != nil {
		amountDue := money.New(order.Amount.Currency, order.Amount.AmountMinor+order.FeeMinor)
		consumed, err := s.fx.ConsumeQuote(ctx, order.PayerID, *order.QuoteID, amountDue)
		if err != nil {
			return ledger.Transaction{}, err
		}
		quote = &consumed
	}

	debit := order.buildPayerTransaction(quote)
	posting := ledger.Posting{Movements: order.buildMovements(quote), Transactions: []ledger.Transaction{debit}}
	if order.PayeeType != "" {
		posting.Transactions = append(posting.Transactions, order.buildPayeeTransaction(debit))
	}
	result, err := s.ledger.Post(ctx, posting)
	if err != nil {
		return ledger.Transaction{}, &orderError{cause: err, transaction: debit}
	}
	return result.Transactions[0], nil
}

// buildMovements routes a conversion through the FX account, which receives the source currency and
// pays the amount due.
func (o Order) buildMovements(quote *fx.Quote) []ledger.Movement {
	feeAccount, fxAccount := ledger.Account{Kind: ledger.KindFees}, ledger.Account{Kind: ledger.KindFX}
	source := ledger.NewWalletAccount(o.PayerID)
	var movements []ledger.Movement
	if quote != nil {
		movements = append(movements, ledger.Movement{From: source, To: fxAccount, Amount: quote.Source})
		if quote.FeeMinor > 0 {
			fee := money.New(quote.Source.Currency, quote.FeeMinor)
			movements = append(movements, ledger.Movement{From: source, To: feeAccount, Amount: fee})
		}
		source = fxAccount
	}
	if o.FeeMinor > 0 {
		fee := money.New(o.Amount.Currency, o.FeeMinor)
		movements = append(movements, ledger.Movement{From: source, To: feeAccount, Amount: fee})
	}
	return append(movements, ledger.Movement{From: source, To: o.Payee, Amount: o.Amount})
}

func (o Order) buildPayerTransaction(quote *fx.Quote) ledger.Transaction {
	debit := ledger.Transaction{
		UserID:       o.PayerID,
		Type:         o.Type,
		Status:       ledger.StatusCompleted,
		Direction:    ledger.DirectionDebit,
		Currency:     o.Amount.Currency,
		AmountMinor:  o.Amount.AmountMinor,
		FeeMinor:     o.FeeMinor,
		Counterparty: o.Counterparty,
		Title:        o.Title,
		Note:         o.Note,
		SubjectID:    o.SubjectID,
	}
	if o.IsPending {
		debit.Status = ledger.StatusPending
	}
	if o.Counterparty != nil {
		debit.CounterpartyID = &o.Counterparty.ID
	}
	if quote != nil {
		debit.Currency = quote.Source.Currency
		debit.AmountMinor = quote.Source.AmountMinor
		debit.FeeMinor = quote.FeeMinor
		debit.Conversion = &walletapi.Conversion{Source: quote.Source, Target: quote.Target, Rate: quote.Rate.String()}
	}
	return debit
}

func (o Order) buildPayeeTransaction(debit ledger.Transaction) ledger.Transaction {
	credit := ledger.Transaction{
		UserID:      o.Payee.OwnerID,
		Type:        o.PayeeType,
		Status:      debit.Status,
		Direction:   ledger.DirectionCredit,
		Currency:    o.Amount.Currency,
		AmountMinor: o.Amount.AmountMinor,
		Conversion:  debit.Conversion,
		Note:        o.Note,
		SubjectID:   o.SubjectID,
	}
	if o.Payee.OwnerID != o.PayerID {
		credit.CounterpartyID = &o.PayerID
	}
	return credit
}
