package loans

import (
	"math"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"tidewire/server/internal/platform/civil"
)

// monthlyRateDivisor converts a yearly percentage to a monthly fraction.
var monthlyRateDivisor = decimal.NewFromInt(12 * 100)

// amortization holds everything that determines a loan's schedule.
type amortization struct {
	principalMinor int64
	aprPercent     decimal.Decimal
	termMonths     int
	disbursalDate  time.Time
	// repaidMinorByDay is keyed by getDayIndex.
	repaidMinorByDay map[int]int64
}

// getDayIndex counts the days from the disbursal to date.
func (a amortization) getDayIndex(date time.Time) int {
	return int(date.Sub(a.disbursalDate) / (24 * time.Hour))
}

// checkTerm returns ErrTermTooLong if rounding leaves a month of a new loan without principal.
func (a amortization) checkTerm() error {
	schedule := a.buildSchedule()
	if len(schedule) < a.termMonths || slices.ContainsFunc(schedule, func(instalment Instalment) bool { return instalment.PrincipalMinor <= 0 }) {
		return ErrTermTooLong
	}
	return nil
}

// buildSchedule returns the instalments if each remaining one is paid on its due date.
func (a amortization) buildSchedule() Schedule {
	return a.buildScheduleUntil(civil.AddMonths(a.disbursalDate, a.termMonths))
}

// buildScheduleUntil returns equal monthly instalments with the interest of the days before
// accrualEndDate. The last absorbs the rounding and the interest that early repayments save, and the
// schedule ends early if they save more than an instalment.
func (a amortization) buildScheduleUntil(accrualEndDate time.Time) (schedule Schedule) {
	annuityMinor := calculateAnnuityMinor(a.principalMinor, a.aprPercent, a.termMonths)
	balanceMinor, unallocatedMinor := a.principalMinor, a.sumRepaidMinor(math.MaxInt)
	for monthIndex := 0; balanceMinor > 0; monthIndex++ {
		instalment := Instalment{
			DueDate:       civil.AddMonths(a.disbursalDate, monthIndex+1),
			InterestMinor: a.calculateInterestMinor(monthIndex, balanceMinor, schedule.sumInterestMinor(), accrualEndDate),
		}
		instalment.PrincipalMinor = min(annuityMinor-instalment.InterestMinor, balanceMinor)
		if monthIndex == a.termMonths-1 {
			instalment.PrincipalMinor = balanceMinor
		}
		instalment.PaidMinor = min(instalment.getRemainingMinor(), unallocatedMinor)
		schedule = append(schedule, instalment)
		balanceMinor -= instalment.PrincipalMinor
		unallocatedMinor -= instalment.PaidMinor
	}
	return schedule
}

// calculateInterestMinor applies the monthly rate to the month's average daily debt. A day's debt
// counts up to scheduledBalanceMinor, so a late instalment adds no interest.
func (a amortization) calculateInterestMinor(monthIndex int, scheduledBalanceMinor, earlierInterestMinor int64, accrualEndDate time.Time) int64 {
	startIndex := a.getDayIndex(civil.AddMonths(a.disbursalDate, monthIndex))
	endIndex := a.getDayIndex(civil.AddMonths(a.disbursalDate, monthIndex+1))
	debtMinor := a.principalMinor + earlierInterestMinor - a.sumRepaidMinor(startIndex)
	var debtSumMinor int64
	for dayIndex := startIndex; dayIndex < min(endIndex, a.getDayIndex(accrualEndDate)); dayIndex++ {
		debtMinor -= a.repaidMinorByDay[dayIndex]
		debtSumMinor += min(max(debtMinor, 0), scheduledBalanceMinor)
	}
	return scaleMinor(debtSumMinor, a.aprPercent, monthlyRateDivisor.Mul(decimal.NewFromInt(int64(endIndex-startIndex))))
}

// sumRepaidMinor adds up the repayments of the days before endIndex.
func (a amortization) sumRepaidMinor(endIndex int) (sumMinor int64) {
	for dayIndex, repaidMinor := range a.repaidMinorByDay {
		if dayIndex < endIndex {
			sumMinor += repaidMinor
		}
	}
	return sumMinor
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
