package externalpayments

import (
	"context"
	"fmt"
	"slices"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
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
	err = s.dependencies.DB.RunTransaction(ctx, func(ctx context.Context) error {
		if payment, err = s.store.lockPayment(ctx, state.ID); err != nil {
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
			s.dependencies.Realtime.InvalidateQueries(ctx, payment.UserID, "transactions")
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
		s.dependencies.Logger.ErrorContext(ctx, "provider contradicts the final status of a payment",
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
	result, err := s.dependencies.Ledger.Post(ctx, ledger.Posting{Movements: movements})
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
	transaction, err := s.dependencies.Ledger.GetTransaction(ctx, payment.UserID, payment.TransactionID)
	if err != nil {
		return err
	}
	return s.dependencies.Ledger.Reverse(ctx, *transaction.PostingID)
}

func (s *Service) endPayment(ctx context.Context, payment *Payment, status provider.Status, update ledger.StatusUpdate) error {
	wasPending, err := s.dependencies.Ledger.UpdateTransactionStatus(ctx, payment.TransactionID, update)
	if err == nil && !wasPending {
		return fmt.Errorf("transaction_id=%s is not pending", payment.TransactionID)
	}
	payment.Status, payment.Instructions = status, nil
	return err
}

// postChargeback returns a top-up and its fee to the provider, and freezes the user. The part that
// the wallet no longer holds becomes a receivable.
func (s *Service) postChargeback(ctx context.Context, payment *Payment) error {
	payment.Status = provider.StatusChargedBack
	if err := s.dependencies.Ledger.FreezeUser(ctx, payment.UserID, ledger.FreezeSourceStaff); err != nil {
		return err
	}
	topUp, err := s.dependencies.Ledger.GetTransaction(ctx, payment.UserID, payment.TransactionID)
	if err != nil {
		return err
	}
	wallet, amount := ledger.NewWalletAccount(payment.UserID), payment.getNetAmount()
	balanceMinor, err := s.dependencies.Ledger.LockBalance(ctx, wallet, amount.Currency)
	if err != nil {
		return err
	}
	debit := money.New(amount.Currency, min(balanceMinor, amount.AmountMinor))
	shortfall := money.New(amount.Currency, amount.AmountMinor-debit.AmountMinor)
	posting := ledger.Posting{
		IgnoresFreeze: true,
		Movements: removeZeroMovements(
			ledger.Movement{From: wallet, To: settlementAccount, Amount: debit},
			ledger.Movement{From: ledger.Account{Kind: ledger.KindReceivable, OwnerID: payment.UserID}, To: settlementAccount, Amount: shortfall},
			ledger.Movement{From: feeAccount, To: settlementAccount, Amount: payment.getFee()},
		),
	}
	if debit.AmountMinor > 0 {
		posting.Transactions = []ledger.Transaction{{
			UserID:      payment.UserID,
			Type:        walletapi.TransactionTypeChargeback,
			Status:      ledger.StatusCompleted,
			Direction:   ledger.DirectionDebit,
			Currency:    debit.Currency,
			AmountMinor: debit.AmountMinor,
			Title:       topUp.Title,
			SubjectID:   &payment.ID,
		}}
	}
	s.dependencies.Logger.WarnContext(ctx, "chargeback freezes user", "user_id", payment.UserID, "reference", topUp.Reference)
	_, err = s.dependencies.Ledger.Post(ctx, posting)
	return err
}

// ReversePayoutSettlement returns a completed bill or cash-out to the clearing account. A staff
// reversal calls it before it reverses the posting of transaction, which refunds the user.
func (s *Service) ReversePayoutSettlement(ctx context.Context, transaction ledger.Transaction) error {
	payment, err := s.store.lockPayment(ctx, *transaction.SubjectID)
	if err != nil {
		return err
	}
	if payment.SettlementPostingID == nil {
		return fmt.Errorf("payment_id=%s is not a completed payout", payment.ID)
	}
	return s.dependencies.Ledger.Reverse(ctx, *payment.SettlementPostingID)
}

func removeZeroMovements(movements ...ledger.Movement) []ledger.Movement {
	return slices.DeleteFunc(movements, func(movement ledger.Movement) bool { return movement.Amount.AmountMinor == 0 })
}
