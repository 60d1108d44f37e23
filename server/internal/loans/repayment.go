package loans

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
)

// RepayLoan pays the oldest instalments first, and the amount bears no interest from today. Today's
// payoff amount closes the loan.
func (s *Service) RepayLoan(ctx context.Context, userID, loanID uuid.UUID, repayment loansapi.LoanRepayment) (ledger.Transaction, error) {
	return s.payments.Execute(ctx, userID, func(ctx context.Context) (ledger.Transaction, error) {
		loan, err := s.lockLoan(ctx, userID, loanID)
		if err != nil {
			return ledger.Transaction{}, err
		}
		if err := s.applyRepayment(&loan, repayment); err != nil {
			return ledger.Transaction{}, err
		}
		transaction, err := s.payments.PayOrder(ctx, payments.Order{
			PayerID:   userID,
			Type:      walletapi.TransactionTypeLoanRepayment,
			Payee:     loan.getAccount(),
			Amount:    money.New(loan.Currency, repayment.AmountMinor),
			QuoteID:   repayment.QuoteID,
			SubjectID: &loan.ID,
		})
		if err != nil {
			return ledger.Transaction{}, err
		}
		if err := s.postEarnedInterest(ctx, loan); err != nil {
			return ledger.Transaction{}, err
		}
		return transaction, s.saveLoan(ctx, loan)
	})
}

func (s *Service) applyRepayment(loan *Loan, repayment loansapi.LoanRepayment) error {
	if loan.Status != loansapi.LoanStatusActive {
		return ErrNotRepayable.WithDetail("loan has status=%s, expected active", loan.Status)
	}
	now := s.clock.Now()
	payoffMinor := loan.getPayoffSchedule(now).sumRemainingMinor()
	isPayoff, expectsPayoff := repayment.AmountMinor == payoffMinor, repayment.IsPayoff != nil && *repayment.IsPayoff
	if repayment.AmountMinor > payoffMinor || (expectsPayoff && !isPayoff) {
		return ErrPayoffMismatch.WithParameter("payoff", money.New(loan.Currency, payoffMinor))
	}
	loan.RepaidMinorByDay[loan.getAmortization().getDayIndex(loan.getLocalDate(now))] += repayment.AmountMinor
	if isPayoff {
		loan.setSchedule(loan.getPayoffSchedule(now))
	} else {
		loan.setSchedule(loan.getAmortization().buildSchedule())
	}
	return nil
}

// postEarnedInterest moves a repaid loan's interest to the fee account, which leaves its account at zero.
func (s *Service) postEarnedInterest(ctx context.Context, loan Loan) error {
	interest := money.New(loan.Currency, loan.Schedule.sumInterestMinor())
	if loan.Status != loansapi.LoanStatusRepaid || interest.AmountMinor == 0 {
		return nil
	}
	_, err := s.ledger.Post(ctx, ledger.Posting{
		Movements: []ledger.Movement{{From: loan.getAccount(), To: ledger.Account{Kind: ledger.KindFees}, Amount: interest}},
	})
	return err
}
