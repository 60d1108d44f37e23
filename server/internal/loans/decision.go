package loans

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/platform/usertext"
)

// LoanFilter selects loans for staff. A nil field matches all.
type LoanFilter struct {
	Status *loansapi.LoanStatus
	Handle *string
}

// ApproveLoan pays an application out on the terms that the user accepted.
func (s *Service) ApproveLoan(ctx context.Context, loanID uuid.UUID) (Loan, error) {
	return s.decideAsStaff(ctx, loanID, func(ctx context.Context, loan *Loan) error {
		openLoans, err := s.store.listOpenLoans(ctx, loan.UserID)
		if err != nil {
			return err
		}
		if err := s.checkEligibility(ctx, loan.UserID, openLoans); err != nil {
			return err
		}
		return s.disburseLoan(ctx, loan)
	})
}

// RejectLoan ends an application with a reason that the user reads.
func (s *Service) RejectLoan(ctx context.Context, loanID uuid.UUID, reason string) (Loan, error) {
	reason, err := usertext.CleanName("reason", reason)
	if err != nil {
		return Loan{}, err
	}
	return s.decideAsStaff(ctx, loanID, func(_ context.Context, loan *Loan) error {
		loan.Status, loan.RejectionReason = loansapi.LoanStatusRejected, &reason
		return nil
	})
}

// WithdrawLoan ends an application of userID.
func (s *Service) WithdrawLoan(ctx context.Context, userID, loanID uuid.UUID) (Loan, error) {
	return s.decideApplication(ctx, userID, loanID, func(_ context.Context, loan *Loan) error {
		loan.Status = loansapi.LoanStatusWithdrawn
		return nil
	})
}

type decision func(ctx context.Context, loan *Loan) error

func (s *Service) decideAsStaff(ctx context.Context, loanID uuid.UUID, applyDecision decision) (Loan, error) {
	userID, err := s.store.getBorrowerID(ctx, loanID)
	if err != nil {
		return Loan{}, err
	}
	return s.decideApplication(ctx, userID, loanID, func(ctx context.Context, loan *Loan) error {
		if err := applyDecision(ctx, loan); err != nil {
			return err
		}
		return s.notifyBorrower(ctx, *loan, loan.Status)
	})
}

func (s *Service) decideApplication(ctx context.Context, userID, loanID uuid.UUID, applyDecision decision) (loan Loan, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if loan, err = s.lockLoan(ctx, userID, loanID); err != nil {
			return err
		}
		if loan.Status != loansapi.LoanStatusApplied {
			return ErrAlreadyDecided.WithDetail("loan has status=%s, expected applied", loan.Status)
		}
		if err := applyDecision(ctx, &loan); err != nil {
			return err
		}
		return s.saveLoan(ctx, loan)
	})
	return loan, err
}

// ListLoans returns one page of every user's loans, oldest first.
func (s *Service) ListLoans(
	ctx context.Context, filter LoanFilter, page pagination.Request[pagination.TimeKey],
) (result pagination.Page[loansapi.StaffLoan], err error) {
	loans, err := s.store.listLoans(ctx, filter, page, s.clock.Now())
	if err != nil {
		return result, err
	}
	summaries, err := s.users.GetSummaries(ctx, sliceutil.Map(loans, func(loan Loan) uuid.UUID { return loan.UserID }))
	if err != nil {
		return result, err
	}
	items := sliceutil.Map(loans, func(loan Loan) loansapi.StaffLoan {
		return loansapi.StaffLoan{User: summaries[loan.UserID], Loan: loan.ToAPI(s.clock.Now())}
	})
	return pagination.BuildPage(page, items, func(item loansapi.StaffLoan) pagination.TimeKey {
		return pagination.TimeKey{Time: item.Loan.CreatedAt, ID: item.Loan.ID}
	})
}
