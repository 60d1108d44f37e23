package loans

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/platform/civil"
)

const day = 24 * time.Hour

// monthlyRateDivisor converts a yearly percentage to a monthly fraction.
var monthlyRateDivisor = decimal.NewFromInt(12 * 100)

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

// buildSchedule returns equal monthly instalments, of which the last absorbs the rounding. It returns
// ErrTermTooLong if rounding leaves an instalment without principal.
func buildSchedule(principalMinor int64, aprPercent decimal.Decimal, termMonths int, disbursalDate time.Time) (Schedule, error) {
	annuityMinor := calculateAnnuityMinor(principalMinor, aprPercent, termMonths)
	schedule := make(Schedule, termMonths)
	balanceMinor := principalMinor
	for index := range schedule {
		instalment := &schedule[index]
		instalment.DueDate = civil.AddMonths(disbursalDate, index+1)
		instalment.InterestMinor = scaleMinor(balanceMinor, aprPercent, monthlyRateDivisor)
		instalment.PrincipalMinor = annuityMinor - instalment.InterestMinor
		if index == termMonths-1 {
			instalment.PrincipalMinor = balanceMinor
		}
		if instalment.PrincipalMinor <= 0 {
			return nil, ErrTermTooLong
		}
		balanceMinor -= instalment.PrincipalMinor
	}
	return schedule, nil
}

// calculateAnnuityMinor evaluates P·r·(1+r)ⁿ / ((1+r)ⁿ−1) with a single division, so it is exact.
func calculateAnnuityMinor(principalMinor int64, aprPercent decimal.Decimal, termMonths int) int64 {
	term := decimal.NewFromInt(int64(termMonths))
	if aprPercent.IsZero() {
		return scaleMinor(principalMinor, decimal.NewFromInt(1), term)
	}
	growthNumerator, growthDenominator := monthlyRateDivisor.Add(aprPercent).Pow(term), monthlyRateDivisor.Pow(term)
	return scaleMinor(principalMinor, aprPercent.Mul(growthNumerator), monthlyRateDivisor.Mul(growthNumerator.Sub(growthDenominator)))
}

// scaleMinor multiplies amountMinor by a fraction and rounds half up.
func scaleMinor(amountMinor int64, numerator, denominator decimal.Decimal) int64 {
	return decimal.NewFromInt(amountMinor).Mul(numerator).DivRound(denominator, 0).IntPart()
}

// waiveFutureInterest returns a copy that keeps only the interest accrued by today. An instalment's
// interest accrues evenly over the days of its month.
func (s Schedule) waiveFutureInterest(disbursalDate, today time.Time) Schedule {
	result := make(Schedule, len(s))
	periodStart := disbursalDate
	for index, instalment := range s {
		periodDayCount := int64(instalment.DueDate.Sub(periodStart) / day)
		elapsedDayCount := min(max(int64(today.Sub(periodStart)/day), 0), periodDayCount)
		instalment.InterestMinor = scaleMinor(instalment.InterestMinor, decimal.NewFromInt(elapsedDayCount), decimal.NewFromInt(periodDayCount))
		result[index] = instalment
		periodStart = instalment.DueDate
	}
	return result
}

// applyPayment distributes all earlier payments and amountMinor, oldest instalment first.
func (s Schedule) applyPayment(amountMinor int64) {
	for _, instalment := range s {
		amountMinor += instalment.PaidMinor
	}
	for index, instalment := range s {
		s[index].PaidMinor = min(amountMinor, instalment.PrincipalMinor+instalment.InterestMinor)
		amountMinor -= s[index].PaidMinor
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
	items := make([]loansapi.Instalment, len(s))
	for index, instalment := range s {
		items[index] = instalment.toAPI(today)
	}
	return items
}
