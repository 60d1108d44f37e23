package money

import (
	"fmt"

	"github.com/shopspring/decimal"
)

// ConvertDecimal converts major units without rounding. It rejects a negative amount and one above
// MaxAmountMinor. The error continues a sentence whose subject is the amount.
func ConvertDecimal(currency Currency, majorUnits decimal.Decimal) (Money, error) {
	minorUnits := majorUnits.Shift(currency.GetExponent())
	if !minorUnits.IsInteger() {
		return Money{}, fmt.Errorf("has more than the %d decimals of %s", currency.GetExponent(), currency)
	}
	if minorUnits.IsNegative() || minorUnits.GreaterThan(decimal.NewFromInt(MaxAmountMinor)) {
		return Money{}, fmt.Errorf("must be from 0 to %s", New(currency, MaxAmountMinor))
	}
	return New(currency, minorUnits.IntPart()), nil
}
