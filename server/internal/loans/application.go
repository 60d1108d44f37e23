package loans

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/database"
)

const maxOpenLoanCount = 10

// PreviewLoan applies every rule of CreateLoan, and returns the schedule of a disbursal today.
func (s *Service) PreviewLoan(ctx context.Context, userID uuid.UUID, terms loansapi.LoanTerms) (loansapi.LoanPreview, error) {
	loan, isApproved, err := s.buildApplication(ctx, userID, terms)
	if err != nil {
		return loansapi.LoanPreview{}, err
	}
	if err := s.scheduleLoan(ctx, &loan); err != nil {
		return loansapi.LoanPreview{}, err
	}
	return loansapi.LoanPreview{
		Instalments:             loan.Schedule.toAPI(*loan.DisbursalDate),
		InterestMinor:           loan.Schedule.sumInterestMinor(),
		IsApprovedAutomatically: isApproved,
	}, nil
}

// CreateLoan stores an application, and pays it out if it needs no staff decision. A repeat with
// the same idempotencyKey returns the same loan.
func (s *Service) CreateLoan(ctx context.Context, userID, idempotencyKey uuid.UUID, terms loansapi.LoanTerms) (loan Loan, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.ledger.LockOwner(ctx, userID); err != nil {
			return err
		}
		existingLoans, err := s.store.listLoansByKey(ctx, userID, idempotencyKey)
		if err != nil {
			return err
		}
		if len(existingLoans) > 0 {
			loan = existingLoans[0]
			if !loan.hasTerms(terms) {
				return payments.ErrIdempotencyKeyReused
			}
			return nil
		}

		var isApproved bool
		if loan, isApproved, err = s.buildApplication(ctx, userID, terms); err != nil {
			return err
		}
		loan.IdempotencyKey = idempotencyKey
		if isApproved {
			if err := s.disburseLoan(ctx, &loan); err != nil {
				return err
			}
		}
		return s.saveLoan(ctx, loan)
	})
	return loan, err
}

// buildApplication checks terms against the offer and the user's other loans.
func (s *Service) buildApplication(ctx context.Context, userID uuid.UUID, terms loansapi.LoanTerms) (loan Loan, isApproved bool, err error) {
	offers, err := s.store.listOffers(ctx)
	if err != nil {
		return Loan{}, false, err
	}
	offerIndex := slices.IndexFunc(offers, func(offer Offer) bool { return offer.matchesTerms(terms) })
	if offerIndex < 0 {
		return Loan{}, false, ErrOfferChanged
	}
	offer := offers[offerIndex]
	availableMinor, err := s.getBorrowableMinor(ctx, userID, offer)
	switch {
	case err != nil:
		return Loan{}, false, err
	case terms.PrincipalMinor < offer.MinMinor:
		return Loan{}, false, ErrBelowMinimum.WithParameter("minimum", money.New(offer.Currency, offer.MinMinor))
	case terms.PrincipalMinor > availableMinor:
		return Loan{}, false, ErrLimitExceeded.WithParameter("available", money.New(offer.Currency, availableMinor))
	}
	loan = Loan{
		ID:             database.NewID(),
		UserID:         userID,
		Status:         loansapi.LoanStatusApplied,
		Currency:       offer.Currency,
		PrincipalMinor: terms.PrincipalMinor,
		APRPercent:     offer.APRPercent,
		TermMonths:     terms.TermMonths,
		CreatedAt:      s.clock.Now(),
		location:       time.UTC,
	}
	// The amounts do not depend on the date, so a schedule that is valid now is valid at approval.
	err = amortization{principalMinor: loan.PrincipalMinor, aprPercent: loan.APRPercent, termMonths: loan.TermMonths, disbursalDate: loan.getLocalDate(loan.CreatedAt)}.checkTerm()
	totalDebtMinor := offer.LimitMinor - availableMinor + loan.PrincipalMinor
	return loan, totalDebtMinor < offer.AutoApprovalMinor, err
}

// getBorrowableMinor returns the unused part of the limit, or why userID cannot borrow at all.
func (s *Service) getBorrowableMinor(ctx context.Context, userID uuid.UUID, offer Offer) (int64, error) {
	openLoans, err := s.store.listOpenLoans(ctx, userID)
	if err != nil {
		return 0, err
	}
	if err := s.checkEligibility(ctx, userID, openLoans); err != nil {
		return 0, err
	}
	if len(openLoans) >= maxOpenLoanCount {
		return 0, ErrCountExceeded.WithParameter("maxCount", maxOpenLoanCount)
	}
	rates, err := s.fx.GetRateTable(ctx)
	if err != nil {
		return 0, err
	}
	return offer.getAvailableMinor(openLoans, rates, s.clock.Now()), nil
}

// checkEligibility holds the rules that apply both to an application and to its approval.
func (s *Service) checkEligibility(ctx context.Context, userID uuid.UUID, openLoans []Loan) error {
	for _, loan := range openLoans {
		if loan.getStatus(s.clock.Now()) == loansapi.LoanStatusOverdue {
			return ErrOverdue.WithDetail("user has the overdue loan id=%s", loan.ID)
		}
	}
	freezeSources, err := s.ledger.ListFreezeSources(ctx, userID)
	if len(freezeSources) > 0 {
		return ledger.ErrAccountFrozen.WithDetail("account is frozen by %v", freezeSources)
	}
	return err
}

// scheduleLoan fixes the loan's time zone and builds its schedule from today.
func (s *Service) scheduleLoan(ctx context.Context, loan *Loan) error {
	user, err := s.users.GetUser(ctx, loan.UserID)
	if err != nil {
		return err
	}
	loan.location = user.GetLocation()
	loan.TimeZone = loan.location.String()
	loan.DisbursalDate = new(loan.getLocalDate(s.clock.Now()))
	loan.RepaidMinorByDay = map[int]int64{}
	loan.setSchedule(loan.getAmortization().buildSchedule())
	return nil
}

func (s *Service) disburseLoan(ctx context.Context, loan *Loan) error {
	if err := s.scheduleLoan(ctx, loan); err != nil {
		return err
	}
	result, err := s.ledger.Post(ctx, ledger.Posting{
		Movements: []ledger.Movement{{
			From:   loan.getAccount(),
			To:     ledger.NewWalletAccount(loan.UserID),
			Amount: money.New(loan.Currency, loan.PrincipalMinor),
		}},
		Transactions: []ledger.Transaction{{
			UserID:      loan.UserID,
			Type:        walletapi.TransactionTypeLoanDisbursal,
			Status:      ledger.StatusCompleted,
			Direction:   ledger.DirectionCredit,
			Currency:    loan.Currency,
			AmountMinor: loan.PrincipalMinor,
			SubjectID:   &loan.ID,
		}},
	})
	if err != nil {
		return err
	}
	loan.DisbursalTransactionID = &result.Transactions[0].ID
	return nil
}
