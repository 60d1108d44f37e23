// Package money defines currencies and amounts in integer minor units.
package money

import (
	"slices"

	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"
)

// MaxAmountMinor is the upper bound of a single amount.
const MaxAmountMinor int64 = 10_000_000_000_000

// Currency is an ISO 4217 code.
type Currency string

// The supported currencies.
const (
	USD Currency = "USD"
	EUR Currency = "EUR"
	GBP Currency = "GBP"
	CHF Currency = "CHF"
	PLN Currency = "PLN"
	TRY Currency = "TRY"
	AED Currency = "AED"
	KWD Currency = "KWD"
	INR Currency = "INR"
	PHP Currency = "PHP"
	JPY Currency = "JPY"
	MXN Currency = "MXN"
)

// ListCurrencies returns the supported currencies.
func ListCurrencies() []Currency {
	return []Currency{USD, EUR, GBP, CHF, PLN, TRY, AED, KWD, INR, PHP, JPY, MXN}
}

// GetCountryCurrency returns the currency of countryCode, or USD if it is not supported.
func GetCountryCurrency(countryCode string) Currency {
	code, _ := currency.ForCountryCode(countryCode)
	if !Currency(code).IsSupported() {
		return USD
	}
	return Currency(code)
}

// IsSupported reports whether balances can be held in c.
func (c Currency) IsSupported() bool {
	return slices.Contains(ListCurrencies(), c)
}

// GetExponent returns the number of decimal digits of the minor unit.
func (c Currency) GetExponent() int32 {
	digitCount, _ := currency.GetDigits(string(c))
	return int32(digitCount)
}

// Money is an amount of one currency.
type Money struct {
	Currency    Currency `json:"currency"`
	AmountMinor int64    `json:"amountMinor"`
}

// New returns amountMinor minor units of the currency.
func New(currency Currency, amountMinor int64) Money {
	return Money{Currency: currency, AmountMinor: amountMinor}
}

// Negate returns m with the opposite sign.
func (m Money) Negate() Money {
	return New(m.Currency, -m.AmountMinor)
}

// ToDecimal returns the amount in major units.
func (m Money) ToDecimal() decimal.Decimal {
	return decimal.New(m.AmountMinor, -m.Currency.GetExponent())
}

// String formats m for logs and error details, such as "12.50 EUR".
func (m Money) String() string {
	return m.ToDecimal().StringFixed(m.Currency.GetExponent()) + " " + string(m.Currency)
}
