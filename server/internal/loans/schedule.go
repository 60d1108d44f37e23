package loans

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/platform/sliceutil"
)

// Instalment is one monthly payment. Like every date in this package, DueDate is midnight UTC.
type Instalment struct {
	ID             uuid.UUID
	LoanID         uuid.UUID
	DueDate        time.Time
	PrincipalMinor int64
	InterestMinor  int64
	PaidMinor      int64
}

// Schedule holds a loan's instalments, oldest first.
type Schedule []Instalment

func (i Instalment) getRemainingMinor() int64 {
	return i.PrincipalMinor + i.InterestMinor - i.PaidMinor
}

func (i Instalment) getStatus(today time.Time) loansapi.InstalmentStatus {
	switch {
	case i.getRemainingMinor() == 0:
		return loansapi.InstalmentStatusPaid
	case today.After(i.DueDate):
		return loansapi.InstalmentStatusLate
	default:
		return loansapi.InstalmentStatusDue
	}
}

func (i Instalment) toAPI(today time.Time) loansapi.Instalment {
	return loansapi.Instalment{
		DueDate:       types.Date{Time: i.DueDate},
		AmountMinor:   i.PrincipalMinor + i.InterestMinor,
		InterestMinor: i.InterestMinor,
		PaidMinor:     i.PaidMinor,
		Status:        i.getStatus(today),
	}
}

func (s Schedule) sumRemainingMinor() (sumMinor int64) {
	for _, instalment := range s {
		sumMinor += instalment.getRemainingMinor()
	}
	return sumMinor
}

// sumUnpaidPrincipalMinor counts a payment towards an instalment's interest first.
func (s Schedule) sumUnpaidPrincipalMinor() (sumMinor int64) {
	for _, instalment := range s {
		sumMinor += min(instalment.PrincipalMinor, instalment.getRemainingMinor())
	}
	return sumMinor
}

func (s Schedule) sumInterestMinor() (sumMinor int64) {
	for _, instalment := range s {
		sumMinor += instalment.InterestMinor
	}
	return sumMinor
}

// listUnpaid relies on instalments being paid in order.
func (s Schedule) listUnpaid() Schedule {
	for index, instalment := range s {
		if instalment.getRemainingMinor() > 0 {
			return s[index:]
		}
	}
	return nil
}

func (s Schedule) toAPI(today time.Time) []loansapi.Instalment {
	return sliceutil.Map(s, func(instalment Instalment) loansapi.Instalment { return instalment.toAPI(today) })
}
