package loans

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/database"
)

// Loan is an application and, once it is paid out, the debt.
type Loan struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// Status is never overdue: getStatus derives that from OverdueAt.
	Status          loansapi.LoanStatus
	Currency        money.Currency
	PrincipalMinor  int64
	APRPercent      decimal.Decimal
	TermMonths      int
	RejectionReason *string
	IdempotencyKey  uuid.UUID
	CreatedAt       time.Time

	// The remaining fields are set from the disbursal.
	TimeZone               string
	DisbursalDate          *time.Time
	DisbursalTransactionID *uuid.UUID
	// RepaidMinorByDay is keyed by the number of days since DisbursalDate.
	RepaidMinorByDay map[int]int64 `gorm:"serializer:json"`
	// OverdueAt is when the oldest unpaid instalment becomes late.
	OverdueAt *time.Time
	Schedule  Schedule `gorm:"-"`
	location  *time.Location
}

// getLocalDate returns the date of now in the loan's time zone.
func (l *Loan) getLocalDate(now time.Time) time.Time {
	return civil.GetDate(now.In(l.location))
}

// getAccount returns the account whose balance is the repayments less the principal.
func (l *Loan) getAccount() ledger.Account {
	return ledger.Account{Kind: ledger.KindLoanBook, OwnerID: l.ID}
}

func (l *Loan) hasTerms(terms loansapi.LoanTerms) bool {
	return terms.Currency == l.Currency && terms.PrincipalMinor == l.PrincipalMinor &&
		terms.TermMonths == l.TermMonths && hasRate(terms, l.APRPercent)
}

func hasRate(terms loansapi.LoanTerms, expectedAPRPercent decimal.Decimal) bool {
	aprPercent, err := decimal.NewFromString(terms.AprPercent)
	return err == nil && aprPercent.Equal(expectedAPRPercent)
}

func (l *Loan) getStatus(now time.Time) loansapi.LoanStatus {
	if l.OverdueAt != nil && !now.Before(*l.OverdueAt) {
		return loansapi.LoanStatusOverdue
	}
	return l.Status
}

func (l *Loan) getAmortization() amortization {
	return amortization{l.PrincipalMinor, l.APRPercent, l.TermMonths, *l.DisbursalDate, l.RepaidMinorByDay}
}

// getPayoffSchedule returns the schedule of a repayment in full at now.
func (l *Loan) getPayoffSchedule(now time.Time) Schedule {
	if l.Status != loansapi.LoanStatusActive {
		return nil
	}
	return l.getAmortization().buildScheduleUntil(l.getLocalDate(now))
}

// getOutstandingMinor returns the unpaid principal. Interest paid before it has accrued reduces it.
func (l *Loan) getOutstandingMinor(now time.Time) int64 {
	return min(l.Schedule.sumUnpaidPrincipalMinor(), l.getPayoffSchedule(now).sumRemainingMinor())
}

// setSchedule keeps the ID of each existing instalment, and derives Status and OverdueAt.
func (l *Loan) setSchedule(schedule Schedule) {
	for index := range schedule {
		schedule[index].LoanID = l.ID
		if index < len(l.Schedule) {
			schedule[index].ID = l.Schedule[index].ID
		} else {
			schedule[index].ID = database.NewID()
		}
	}
	l.Schedule, l.Status, l.OverdueAt = schedule, loansapi.LoanStatusRepaid, nil
	if unpaid := schedule.listUnpaid(); len(unpaid) > 0 {
		l.Status, l.OverdueAt = loansapi.LoanStatusActive, new(civil.GetStartOfDay(unpaid[0].DueDate.AddDate(0, 0, 1), l.location))
	}
}

// ToAPI returns the loan as it stands at now.
func (l *Loan) ToAPI(now time.Time) loansapi.Loan {
	today := l.getLocalDate(now)
	result := loansapi.Loan{
		ID:                     l.ID,
		Status:                 l.getStatus(now),
		Currency:               l.Currency,
		PrincipalMinor:         l.PrincipalMinor,
		AprPercent:             l.APRPercent.String(),
		TermMonths:             l.TermMonths,
		InterestMinor:          l.Schedule.sumInterestMinor(),
		OutstandingMinor:       l.getOutstandingMinor(now),
		PayoffMinor:            l.getPayoffSchedule(now).sumRemainingMinor(),
		Instalments:            l.Schedule.toAPI(today),
		RejectionReason:        l.RejectionReason,
		DisbursalTransactionID: l.DisbursalTransactionID,
		CreatedAt:              l.CreatedAt,
	}
	if unpaid := l.Schedule.listUnpaid(); len(unpaid) > 0 {
		result.NextInstalment = new(unpaid[0].toAPI(today))
	}
	return result
}
