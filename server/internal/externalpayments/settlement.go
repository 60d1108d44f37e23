package externalpayments

import (
	"context"
	"fmt"
	"slices"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/platform/problem"
)

var failureCodes = map[provider.Status]externalpaymentsapi.ExternalPaymentsErrorCode{
	provider.StatusDeclined:  externalpaymentsapi.ExternalPaymentsErrorCodeProviderDeclined,
	provider.StatusCancelled: externalpaymentsapi.ExternalPaymentsErrorCodeProviderCancelled,
	provider.StatusExpired:   externalpaymentsapi.ExternalPaymentsErrorCodeProviderExpired,
}

func isFailure(status provider.Status) bool {
	return failureCodes[status] != ""
}

// applyState advances a payment to the provider's state. A repeated or outdated state has no effect.
func (s *Service) applyState(ctx context.Context, state provider.Payment) (payment Payment, hasNewStatus bool, err error) {
	lockPayment := s.store.lockPayment
	if state.Status == provider.StatusChargedBack {
		lockPayment = s.lockOwnerAndPayment
	}
	err = s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if payment, err = lockPayment(ctx, state.ID); err != nil {
			return err
		}
		if state.Amount != payment.Request.Amount {
			return problem.ErrInvalidRequest.WithDetail("payment_id=%s has amount=%s, expected %s", state.ID, state.Amount, payment.Request.Amount)
		}
		previousStatus := payment.Status
		if err := s.advancePayment(ctx, &payment, state); err != nil {
			return fmt.Errorf("advance payment_id=%s to status=%s: %w", payment.ID, state.Status, err)
		}
		hasNewStatus = payment.Status != previousStatus
		return s.store.updatePayment(ctx, payment)
	})
	return payment, hasNewStatus, err
}

func (s *Service) advancePayment(ctx context.Context, payment *Payment, state provider.Payment) error {
	isPending := payment.Status == provider.StatusPending
	isChargeback := state.Status == provider.StatusChargedBack && payment.isCollection()
	switch {
	case isPending && state.Status == provider.StatusPending:
		if payment.Instructions == nil && state.Instructions != nil {
			payment.Instructions = state.Instructions
			s.hub.InvalidateQueries(ctx, payment.UserID, "transactions")
		}
	case isPending && state.Status == provider.StatusSucceeded:
		return s.completePayment(ctx, payment)
	case isPending && isFailure(state.Status):
		return s.failPayment(ctx, payment, state)
	case isPending && isChargeback:
		// The chargeback arrived before the success that it implies.
		if err := s.completePayment(ctx, payment); err != nil {
			return err
		}
		return s.postChargeback(ctx, payment)
	case payment.Status == provider.StatusSucceeded && isChargeback:
		return s.postChargeback(ctx, payment)
	case state.Status != provider.StatusPending && isFailure(state.Status) != isFailure(payment.Status):
		s.logger.ErrorContext(ctx, "provider contradicts the final status of a payment",
			"payment_id", payment.ID, "status", payment.Status, "provider_status", state.Status)
	}
	return nil
}

func (s *Service) completePayment(ctx context.Context, payment *Payment) error {
	for _, runHook := range s.completionHooks {
		if err := runHook(ctx, *payment); err != nil {
			return err
		}
	}
	movements := []ledger.Movement{{From: clearingAccount, To: settlementAccount, Amount: payment.getNetAmount()}}
	if payment.isCollection() {
		movements = removeZeroMovements(
			ledger.Movement{From: settlementAccount, To: ledger.NewWalletAccount(payment.UserID), Amount: payment.getNetAmount()},
			ledger.Movement{From: settlementAccount, To: feeAccount, Amount: payment.getFee()},
		)
	}
	result, err := s.ledger.Post(ctx, ledger.Posting{Movements: movements})
	if err != nil {
		return err
	}
	if !payment.isCollection() {
		payment.SettlementPostingID = &result.PostingID
	}
	return s.endPayment(ctx, payment, provider.StatusSucceeded,
		ledger.StatusUpdate{Status: ledger.StatusCompleted, PostingID: &result.PostingID})
}

// failPayment refunds a payout in full: fees included, in the source currency, at the original rate.
func (s *Service) failPayment(ctx context.Context, payment *Payment, state provider.Payment) error {
	update := ledger.StatusUpdate{Status: ledger.StatusFailed, FailureCode: string(failureCodes[state.Status]), FailureReason: state.Reason}
	if err := s.endPayment(ctx, payment, state.Status, update); err != nil || payment.isCollection() {
		return err
	}
	transaction, err := s.ledger.GetTransaction(ctx, payment.UserID, payment.TransactionID)
	if err != nil {
		return err
	}
	return s.ledger.Reverse(ctx, *transaction.PostingID)
}

func (s *Service) endPayment(ctx context.Context, payment *Payment, status provider.Status, update ledger.StatusUpdate) error {
	wasPending, err := s.ledger.UpdateTransactionStatus(ctx, payment.TransactionID, update)
	if err == nil && !wasPending {
		return fmt.Errorf("transaction_id=%s is not pending", payment.TransactionID)
	}
	payment.Status, payment.Instructions = status, nil
	return err
}

// ReversePayout is the reversals.Reverser of a completed bill or cash-out. It returns the money from
// the settlement account to the clearing account, and from there to the user.
func (s *Service) ReversePayout(ctx context.Context, debit ledger.Transaction) error {
	payment, err := s.store.lockPayment(ctx, *debit.SubjectID)
	if err != nil {
		return err
	}
	if payment.SettlementPostingID == nil {
		return fmt.Errorf("payment_id=%s is not a completed payout", payment.ID)
	}
	if err := s.ledger.Reverse(ctx, *payment.SettlementPostingID); err != nil {
		return err
	}
	return s.ledger.Reverse(ctx, *debit.PostingID)
}

func removeZeroMovements(movements ...ledger.Movement) []ledger.Movement {
	return slices.DeleteFunc(movements, func(movement ledger.Movement) bool { return movement.Amount.AmountMinor == 0 })
}
