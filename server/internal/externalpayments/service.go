// Package externalpayments settles top-ups, cash-outs and bills with the payment provider. A payment
// commits as pending first, and ends only when the provider reports its outcome.
package externalpayments

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

// Dependencies are the collaborators of Service. Provider is nil if it is not configured.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Provider      *provider.Client
	Users         *users.Service
	Ledger        *ledger.Service
	Payments      *payments.Service
	Notifications *notifications.Service
	Hub           *realtime.Hub
}

// CompletionHook runs in the database transaction that completes payment.
type CompletionHook func(ctx context.Context, payment Payment) error

// Service creates and resolves external payments.
type Service struct {
	db              *database.DB
	clock           clock.Clock
	logger          *slog.Logger
	provider        *provider.Client
	users           *users.Service
	ledger          *ledger.Service
	payments        *payments.Service
	notifications   *notifications.Service
	hub             *realtime.Hub
	store           store
	completionHooks []CompletionHook
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		logger:        dependencies.Logger,
		provider:      dependencies.Provider,
		users:         dependencies.Users,
		ledger:        dependencies.Ledger,
		payments:      dependencies.Payments,
		notifications: dependencies.Notifications,
		hub:           dependencies.Hub,
		store:         store{dependencies.DB},
	}
}

// AddCompletionHook registers hook. Call it during wiring only.
func (s *Service) AddCompletionHook(hook CompletionHook) {
	s.completionHooks = append(s.completionHooks, hook)
}

// Order describes an external payment. It is a collection if its type is `topup`, and else a payout.
type Order struct {
	// Order needs no Payee, IsPending or SubjectID.
	payments.Order
	// Request needs no Direction, Amount or Language.
	Request    provider.PaymentRequest
	LimitUsage money.Money
	BillerID   *uuid.UUID
}

// ExecutePayment commits the order that buildOrder returns, once per idempotency key, and then
// submits it. buildOrder runs as part of a payments.Operation. The returned transaction is still
// pending unless the provider reported the outcome at once.
func (s *Service) ExecutePayment(
	ctx context.Context, userID uuid.UUID, buildOrder func(ctx context.Context) (Order, error),
) (ledger.Transaction, error) {
	if s.provider == nil {
		return ledger.Transaction{}, problem.ErrFeatureUnavailable
	}
	var payment Payment
	transaction, err := s.payments.Execute(ctx, userID, func(ctx context.Context) (transaction ledger.Transaction, err error) {
		order, err := buildOrder(ctx)
		if err != nil {
			return ledger.Transaction{}, err
		}
		payment, transaction, err = s.createPayment(ctx, order)
		return transaction, err
	})
	// For a repeated key, payment was rolled back and transaction is the first outcome.
	if err != nil || transaction.ID != payment.TransactionID {
		return transaction, err
	}

	state, err := s.provider.PutPayment(ctx, payment.ID, payment.Request)
	if err == nil {
		_, _, err = s.applyState(ctx, state)
	}
	if err != nil {
		s.logger.WarnContext(ctx, "payment stays pending until its status lookup", "payment_id", payment.ID, "error", err)
		return transaction, nil
	}
	return s.ledger.GetTransaction(ctx, userID, transaction.ID)
}

func (s *Service) createPayment(ctx context.Context, order Order) (payment Payment, transaction ledger.Transaction, err error) {
	user, err := s.users.GetUser(ctx, order.PayerID)
	if err != nil {
		return payment, transaction, err
	}
	order.SubjectID = new(database.NewID())
	request := order.Request
	request.Language = string(user.Language)
	if order.Type == walletapi.TransactionTypeTopup {
		request.Direction = provider.DirectionCollection
		request.Amount = money.New(order.Amount.Currency, order.Amount.AmountMinor+order.FeeMinor)
		transaction, err = s.createPendingCredit(ctx, order.Order, request.Amount)
	} else {
		request.Direction, request.Amount = provider.DirectionPayout, order.Amount
		order.Payee, order.IsPending = clearingAccount, true
		transaction, err = s.payments.PayOrder(ctx, order.Order)
	}
	if err != nil {
		return payment, transaction, err
	}
	payment = Payment{
		ID:              *order.SubjectID,
		UserID:          order.PayerID,
		TransactionID:   transaction.ID,
		Type:            order.Type,
		Status:          provider.StatusPending,
		Country:         request.Country,
		Request:         request,
		FeeMinor:        order.FeeMinor,
		LimitUsageMinor: order.LimitUsage.AmountMinor,
		LimitCurrency:   order.LimitUsage.Currency,
		BillerID:        order.BillerID,
		NextLookupAt:    transaction.CreatedAt.Add(minLookupInterval),
		CreatedAt:       transaction.CreatedAt,
	}
	return payment, transaction, s.store.insertPayment(ctx, payment)
}

// createPendingCredit posts nothing, so it applies the checks that the ledger applies to a debit.
func (s *Service) createPendingCredit(ctx context.Context, order payments.Order, grossAmount money.Money) (ledger.Transaction, error) {
	if err := s.checkNotFrozen(ctx, order.PayerID); err != nil {
		return ledger.Transaction{}, err
	}
	if grossAmount.AmountMinor > money.MaxAmountMinor {
		return ledger.Transaction{}, ledger.ErrAmountTooLarge
	}
	return s.ledger.CreateTransaction(ctx, ledger.Transaction{
		UserID:      order.PayerID,
		Type:        order.Type,
		Status:      ledger.StatusPending,
		Direction:   ledger.DirectionCredit,
		Currency:    grossAmount.Currency,
		AmountMinor: grossAmount.AmountMinor,
		FeeMinor:    order.FeeMinor,
		Title:       order.Title,
		SubjectID:   order.SubjectID,
	})
}

func (s *Service) checkNotFrozen(ctx context.Context, userID uuid.UUID) error {
	freezeSources, err := s.ledger.ListFreezeSources(ctx, userID)
	if len(freezeSources) > 0 {
		return ledger.ErrAccountFrozen
	}
	return err
}

// GetPayment returns a payment of userID. Another user's is problem.ErrNotFound.
func (s *Service) GetPayment(ctx context.Context, userID, paymentID uuid.UUID) (Payment, error) {
	return s.store.getPayment(ctx, userID, paymentID)
}

// ListLatestBeneficiaryPayments returns, for each country and channel, the latest pending or
// successful payment of userID that names a beneficiary.
func (s *Service) ListLatestBeneficiaryPayments(ctx context.Context, userID uuid.UUID) ([]Payment, error) {
	return s.store.listLatestBeneficiaryPayments(ctx, userID)
}

// SumLimitUsage adds up the pending and successful payments of one type from startTime, per currency.
func (s *Service) SumLimitUsage(
	ctx context.Context, userID uuid.UUID, paymentType walletapi.TransactionType, startTime time.Time,
) ([]money.Money, error) {
	return s.store.sumLimitUsage(ctx, userID, paymentType, startTime)
}

// CancelPayment asks the provider to cancel a pickup, a cash deposit or a bank transfer. It succeeds
// if the payment has ended without moving money, for any reason.
func (s *Service) CancelPayment(ctx context.Context, userID, paymentID uuid.UUID) error {
	payment, err := s.store.getPayment(ctx, userID, paymentID)
	switch {
	case err != nil:
		return err
	case isFailure(payment.Status):
		return nil
	case payment.Instructions == nil:
		return ErrNotCancellable
	case s.provider == nil:
		return problem.ErrFeatureUnavailable
	}
	state, err := s.provider.CancelPayment(ctx, paymentID, payment.Request)
	if err != nil {
		return fmt.Errorf("%w: cancel payment_id=%s: %w", problem.ErrServiceUnavailable, paymentID, err)
	}
	if _, _, err := s.applyState(ctx, state); err != nil {
		return err
	}
	if !isFailure(state.Status) {
		return ErrNotCancellable.WithDetail("provider reports status=%s", state.Status)
	}
	return nil
}

// RequestPayoutCancellation is a ledger.UnfreezeHook. It marks the pending payouts of userID, because
// a freeze can end before the job resolve_pending_payments has read it.
func (s *Service) RequestPayoutCancellation(ctx context.Context, userID uuid.UUID) error {
	return s.store.markUserPayoutsForCancellation(ctx, userID, s.clock.Now())
}

// EraseUserData removes names, account numbers and tokens from the ended payments of userID.
func (s *Service) EraseUserData(ctx context.Context, userID uuid.UUID) error {
	return s.store.erasePersonalData(ctx, userID)
}
