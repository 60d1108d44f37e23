package externalpayments

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/pagination"
)

// Chargeback is a charged-back top-up as staff see it.
type Chargeback = externalpaymentsapi.Chargeback

// ListChargebacks returns the chargebacks with a debt or a user frozen by staff, oldest top-up first.
func (s *Service) ListChargebacks(ctx context.Context, page pagination.Request[pagination.TimeKey]) (pagination.Page[Chargeback], error) {
	chargebacks, err := s.store.listChargebacks(ctx, page)
	if err != nil {
		return pagination.Page[Chargeback]{}, err
	}
	return pagination.BuildPage(page, chargebacks, func(chargeback Chargeback) pagination.TimeKey {
		return pagination.TimeKey{Time: chargeback.CreatedAt, ID: chargeback.ID}
	})
}

// CollectDebt debits as much of a chargeback's debt as the user's balance in its currency covers.
func (s *Service) CollectDebt(ctx context.Context, paymentID uuid.UUID) (externalpaymentsapi.DebtReduction, error) {
	return s.reduceDebt(ctx, paymentID, func(ctx context.Context, payment Payment) (money.Money, error) {
		debit, err := s.debitDebt(ctx, payment)
		if err == nil && debit.AmountMinor == 0 {
			return debit, ledger.ErrInsufficientFunds.WithDetail("balance in currency=%s is 0", debit.Currency)
		}
		return debit, err
	})
}

// WriteOffDebt deducts the remaining debt of a chargeback from the fee account.
func (s *Service) WriteOffDebt(ctx context.Context, paymentID uuid.UUID) (externalpaymentsapi.DebtReduction, error) {
	return s.reduceDebt(ctx, paymentID, func(ctx context.Context, payment Payment) (money.Money, error) {
		_, err := s.ledger.Post(ctx, ledger.Posting{
			Movements: []ledger.Movement{{From: feeAccount, To: payment.getReceivableAccount(), Amount: payment.getDebt()}},
		})
		return payment.getDebt(), err
	})
}

// reduceDebt subtracts the amount that postReduction has credited to the receivable account.
func (s *Service) reduceDebt(
	ctx context.Context, paymentID uuid.UUID, postReduction func(context.Context, Payment) (money.Money, error),
) (reduction externalpaymentsapi.DebtReduction, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) error {
		payment, err := s.lockOwnerAndPayment(ctx, paymentID)
		if err != nil {
			return err
		}
		if payment.DebtMinor == 0 {
			return ErrNoDebt
		}
		if reduction.Amount, err = postReduction(ctx, payment); err != nil {
			return err
		}
		payment.DebtMinor -= reduction.Amount.AmountMinor
		reduction.RemainingDebt = payment.getDebt()
		return s.store.updatePayment(ctx, payment)
	})
	return reduction, err
}

// lockOwnerAndPayment is for a change that locks a balance after an ended payment. Account closure
// takes these two locks in the opposite order, under the owner lock.
func (s *Service) lockOwnerAndPayment(ctx context.Context, paymentID uuid.UUID) (Payment, error) {
	userID, err := s.store.getOwnerID(ctx, paymentID)
	if err != nil {
		return Payment{}, err
	}
	if err := s.ledger.LockOwner(ctx, userID); err != nil {
		return Payment{}, err
	}
	return s.store.lockPayment(ctx, paymentID)
}

// postChargeback returns a top-up and its fee to the provider, and freezes the user. The part that
// the wallet no longer holds remains as a debt.
func (s *Service) postChargeback(ctx context.Context, payment *Payment) error {
	payment.Status, payment.DebtMinor = provider.StatusChargedBack, payment.getNetAmount().AmountMinor
	if err := s.ledger.FreezeUser(ctx, payment.UserID, ledger.FreezeSourceStaff); err != nil {
		return err
	}
	s.hub.InvalidateQueries(ctx, payment.UserID, "security")
	s.logger.WarnContext(ctx, "chargeback freezes user", "user_id", payment.UserID, "payment_id", payment.ID)

	_, err := s.ledger.Post(ctx, ledger.Posting{Movements: removeZeroMovements(
		ledger.Movement{From: payment.getReceivableAccount(), To: settlementAccount, Amount: payment.getDebt()},
		ledger.Movement{From: feeAccount, To: settlementAccount, Amount: payment.getFee()},
	)})
	if err != nil {
		return err
	}
	debit, err := s.debitDebt(ctx, *payment)
	payment.DebtMinor -= debit.AmountMinor
	return err
}

// debitDebt moves as much of the debt as the wallet holds to the receivable account, and returns it.
func (s *Service) debitDebt(ctx context.Context, payment Payment) (money.Money, error) {
	wallet, debt := ledger.NewWalletAccount(payment.UserID), payment.getDebt()
	balanceMinor, err := s.ledger.LockBalance(ctx, wallet, debt.Currency)
	debit := money.New(debt.Currency, min(balanceMinor, debt.AmountMinor))
	if err != nil || debit.AmountMinor == 0 {
		return debit, err
	}
	topUp, err := s.ledger.GetTransaction(ctx, payment.UserID, payment.TransactionID)
	if err != nil {
		return debit, err
	}
	_, err = s.ledger.Post(ctx, ledger.Posting{
		IgnoresFreeze: true,
		Movements:     []ledger.Movement{{From: wallet, To: payment.getReceivableAccount(), Amount: debit}},
		Transactions: []ledger.Transaction{{
			UserID:      payment.UserID,
			Type:        walletapi.TransactionTypeChargeback,
			Status:      ledger.StatusCompleted,
			Direction:   ledger.DirectionDebit,
			Currency:    debit.Currency,
			AmountMinor: debit.AmountMinor,
			Title:       topUp.Title,
			SubjectID:   &payment.ID,
		}},
	})
	return debit, err
}
