package imports

import (
	"errors"
	"fmt"
	"strings"

	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"

	"tidewire/server/internal/money"
)

// GetDecimal returns a number of either sign.
func (r *Row) GetDecimal(column string) decimal.Decimal {
	return getValue(r, column, r.parser.parseCell)
}

// GetInteger returns a whole number from minimum to maximum.
func (r *Row) GetInteger(column string, minimum, maximum int) int {
	return getValue(r, column, func(source cell) (int, error) {
		value, err := r.parser.parseCell(source)
		if err == nil && (!value.IsInteger() || !isInRange(value, minimum, maximum)) {
			err = fmt.Errorf("must be an integer from %d to %d", minimum, maximum)
		}
		return int(value.IntPart()), err
	})
}

// GetPercent returns a percentage from 0 to 100. Both "1.5" and "1.5%" are 1.5.
func (r *Row) GetPercent(column string) decimal.Decimal {
	return getValue(r, column, func(source cell) (decimal.Decimal, error) {
		source.text = strings.TrimSpace(strings.TrimSuffix(source.text, "%"))
		value, err := r.parser.parseCell(source)
		if err == nil && !isInRange(value, 0, 100) {
			err = errors.New("must be a percentage from 0 to 100")
		}
		return value, err
	})
}

// GetAmountMinor converts an amount in major units, zero or more, to minor units of currency.
func (r *Row) GetAmountMinor(column string, currency money.Currency) int64 {
	return getValue(r, column, func(source cell) (money.Money, error) {
		source.text = trimCurrencyLabel(source.text, currency)
		value, err := r.parser.parseCell(source)
		// An empty currency comes from a cell that has its own error.
		if err != nil || currency == "" {
			return money.Money{}, err
		}
		return money.ConvertDecimal(currency, value)
	}).AmountMinor
}

// trimCurrencyLabel removes the code or symbol that a spreadsheet's currency format adds.
func trimCurrencyLabel(text string, code money.Currency) string {
	symbol, _ := currency.GetSymbol(string(code), currency.NewLocale("en"))
	for _, label := range []string{string(code), symbol} {
		text = strings.TrimSuffix(strings.TrimPrefix(text, label), label)
	}
	return strings.TrimSpace(text)
}

func isInRange(value decimal.Decimal, minimum, maximum int) bool {
	return !value.LessThan(decimal.NewFromInt(int64(minimum))) && !value.GreaterThan(decimal.NewFromInt(int64(maximum)))
}
