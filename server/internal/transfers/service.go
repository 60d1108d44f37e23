// Package transfers moves money between users and between one user's currencies.
package transfers

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/platform/usertext"
	"tidewire/server/internal/users"
)

const maxRecentRecipientCount = 20

// Transfer is a payment to another user.
type Transfer struct {
	SenderID    uuid.UUID
	RecipientID uuid.UUID
	// Amount is what the recipient receives.
	Amount    money.Money
	QuoteID   *uuid.UUID
	Note      string
	SubjectID *uuid.UUID
}

// Hook runs in the database transaction of CreateTransfer, after the posting. Its error rolls both back.
type Hook func(ctx context.Context, transfer Transfer, debit ledger.Transaction) error

// Service creates transfers and exchanges.
type Service struct {
	users    *users.Service
	ledger   *ledger.Service
	fx       *fx.Service
	payments *payments.Service
	hooks    []Hook
}

// NewService returns a Service.
func NewService(users *users.Service, ledger *ledger.Service, fx *fx.Service, payments *payments.Service) *Service {
	return &Service{users: users, ledger: ledger, fx: fx, payments: payments}
}

// AddHook registers hook. Call it during wiring only.
func (s *Service) AddHook(hook Hook) {
	s.hooks = append(s.hooks, hook)
}

// CreateTransfer executes transfer once per idempotency key and returns the sender's transaction.
func (s *Service) CreateTransfer(ctx context.Context, transfer Transfer) (ledger.Transaction, error) {
	return s.payments.Execute(ctx, transfer.SenderID, func(ctx context.Context) (ledger.Transaction, error) {
		debit, err := s.PostTransfer(ctx, transfer)
		if err != nil {
			return ledger.Transaction{}, err
		}
		for _, runHook := range s.hooks {
			if err := runHook(ctx, transfer, debit); err != nil {
				return ledger.Transaction{}, err
			}
		}
		return debit, nil
	})
}

// PostTransfer applies transfer as part of the caller's payments.Operation.
func (s *Service) PostTransfer(ctx context.Context, transfer Transfer) (ledger.Transaction, error) {
	note, err := usertext.CleanText("note", transfer.Note)
	if err != nil {
		return ledger.Transaction{}, err
	}
	recipient, err := s.users.GetSummary(ctx, transfer.RecipientID)
	if err != nil {
		return ledger.Transaction{}, err
	}
	order := payments.Order{
		PayerID:      transfer.SenderID,
		Type:         walletapi.TransactionTypeTransferOut,
		Payee:        ledger.NewWalletAccount(recipient.ID),
		PayeeType:    walletapi.TransactionTypeTransferIn,
		Amount:       transfer.Amount,
		QuoteID:      transfer.QuoteID,
		Counterparty: &recipient,
		Note:         note,
		SubjectID:    transfer.SubjectID,
	}
	if recipient.ID == transfer.SenderID {
		return ledger.Transaction{}, payments.RejectOrder(order, ErrSelfTransfer)
	}
	return s.payments.PayOrder(ctx, order)
}

// CreateExchange converts between two balances of userID and returns the debit transaction.
func (s *Service) CreateExchange(ctx context.Context, userID, quoteID uuid.UUID) (ledger.Transaction, error) {
	return s.payments.Execute(ctx, userID, func(ctx context.Context) (ledger.Transaction, error) {
		quote, err := s.fx.GetQuote(ctx, userID, quoteID)
		if err != nil {
			return ledger.Transaction{}, err
		}
		return s.payments.PayOrder(ctx, payments.Order{
			PayerID:   userID,
			Type:      walletapi.TransactionTypeExchange,
			Payee:     ledger.NewWalletAccount(userID),
			PayeeType: walletapi.TransactionTypeExchange,
			Amount:    quote.Target,
			QuoteID:   &quoteID,
		})
	})
}

// ListRecentRecipients returns the users that userID last sent money to, most recent first.
func (s *Service) ListRecentRecipients(ctx context.Context, userID uuid.UUID) ([]transfersapi.RecentRecipient, error) {
	recipients, err := s.ledger.ListRecentRecipients(ctx, userID, maxRecentRecipientCount)
	if err != nil {
		return nil, err
	}
	userIDs := sliceutil.Map(recipients, func(recipient ledger.RecentRecipient) uuid.UUID { return recipient.UserID })
	summaries, err := s.users.GetSummaries(ctx, userIDs)
	if err != nil {
		return nil, err
	}
	return sliceutil.Map(recipients, func(recipient ledger.RecentRecipient) transfersapi.RecentRecipient {
		return transfersapi.RecentRecipient{User: summaries[recipient.UserID], Currency: recipient.Currency}
	}), nil
}
