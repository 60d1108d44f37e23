package fx

import (
	"time"

	"github.com/shopspring/decimal"

	"tidewire/server/internal/money"
)

const (
	rateSignificantDigits = 6
	// quotientScale leaves enough digits of a quotient before it is cut to rateSignificantDigits.
	quotientScale = 40
)

// ExchangeRate is the stored price of one euro, the base currency.
type ExchangeRate struct {
	Currency    money.Currency  `gorm:"primaryKey"`
	UnitsPerEUR decimal.Decimal `gorm:"column:units_per_eur"`
	UpdatedAt   time.Time       `gorm:"autoUpdateTime:false"`
}

// RateTable holds the stored rates and the base currency's rate of 1.
type RateTable map[money.Currency]ExchangeRate

// CrossRate is the price of one major unit of Source in Target, exactly as users see it.
type CrossRate struct {
	Source money.Currency
	Target money.Currency
	Value  decimal.Decimal
	// UpdatedAt is the time of the older of the two stored rates.
	UpdatedAt time.Time
}

// GetCrossRate rounds down, so the product of the rates along any cycle of currencies is at most 1.
// It returns ErrRateUnavailable for a missing rate and does not check the age.
func (t RateTable) GetCrossRate(source, target money.Currency) (CrossRate, error) {
	sourceRate, hasSource := t[source]
	targetRate, hasTarget := t[target]
	if !hasSource || !hasTarget {
		return CrossRate{}, ErrRateUnavailable.WithDetail("no rate for source=%s target=%s", source, target)
	}
	quotient, _ := targetRate.UnitsPerEUR.QuoRem(sourceRate.UnitsPerEUR, quotientScale)
	rate := CrossRate{Source: source, Target: target, Value: truncateRate(quotient), UpdatedAt: sourceRate.UpdatedAt}
	if targetRate.UpdatedAt.Before(rate.UpdatedAt) {
		rate.UpdatedAt = targetRate.UpdatedAt
	}
	return rate, nil
}

// EstimateValueMinor converts amount for display, without a fee and with rates of any age. It
// reports false if a required rate is missing.
func (t RateTable) EstimateValueMinor(amount money.Money, target money.Currency) (int64, bool) {
	if amount.Currency == target || amount.AmountMinor == 0 {
		return amount.AmountMinor, true
	}
	rate, err := t.GetCrossRate(amount.Currency, target)
	if err != nil {
		return 0, false
	}
	valueMinor := rate.calculateTargetMinor(decimal.NewFromInt(amount.AmountMinor)).BigInt()
	return valueMinor.Int64(), valueMinor.IsInt64()
}

func truncateRate(rate decimal.Decimal) decimal.Decimal {
	digitCount := int32(len(rate.Coefficient().String()))
	return rate.RoundDown(rateSignificantDigits - digitCount - rate.Exponent())
}

func (r CrossRate) getMinorUnitRate() decimal.Decimal {
	return r.Value.Shift(r.Target.GetExponent() - r.Source.GetExponent())
}

// calculateTargetMinor rounds the credit down.
func (r CrossRate) calculateTargetMinor(sourceMinor decimal.Decimal) decimal.Decimal {
	return sourceMinor.Mul(r.getMinorUnitRate()).Floor()
}

// calculateSourceMinor rounds the debit up.
func (r CrossRate) calculateSourceMinor(targetMinor decimal.Decimal) decimal.Decimal {
	quotient, remainder := targetMinor.QuoRem(r.getMinorUnitRate(), 0)
	if remainder.IsZero() {
		return quotient
	}
	return quotient.Add(decimal.NewFromInt(1))
}
