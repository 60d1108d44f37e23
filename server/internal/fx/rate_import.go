package fx

import (
	"context"

	"github.com/shopspring/decimal"

	"tidewire/server/internal/imports"
	"tidewire/server/internal/money"
)

const maxRateDecimalCount = 18

// These bounds keep every cross rate within the contract's Decimal.
var (
	minUnitsPerEUR = decimal.RequireFromString("0.0001")
	maxUnitsPerEUR = decimal.NewFromInt(1_000_000)
)

// NewRateImport returns the import of exchange rates.
func NewRateImport(service *Service) imports.Definition[ExchangeRate] {
	return imports.Definition[ExchangeRate]{
		Name:        "rates",
		Description: "Sets the rate of each listed currency and dates it to now. Other currencies keep their rates.",
		Columns: []imports.Column{
			{Name: "currency", Description: "ISO 4217 code, such as USD"},
			{Name: "units_per_eur", Description: "price of one euro in the currency"},
		},
		ParseRow: parseRateRow,
		Apply:    service.applyImportedRates,
	}
}

func parseRateRow(row *imports.Row) ExchangeRate {
	rate := ExchangeRate{Currency: row.GetCurrency("currency"), UnitsPerEUR: row.GetDecimal("units_per_eur")}
	row.RequireUnique("currency", rate.Currency)
	switch units := rate.UnitsPerEUR; {
	case units.LessThan(minUnitsPerEUR) || units.GreaterThan(maxUnitsPerEUR):
		row.Reject("units_per_eur", "%s must be from %s to %s", units, minUnitsPerEUR, maxUnitsPerEUR)
	case !units.Shift(maxRateDecimalCount).IsInteger():
		row.Reject("units_per_eur", "%s has more than %d decimals", units, maxRateDecimalCount)
	case rate.Currency == money.EUR && !units.Equal(decimal.NewFromInt(1)):
		row.Reject("units_per_eur", "%s must be 1 for EUR, the base currency", units)
	}
	return rate
}

func (s *Service) applyImportedRates(ctx context.Context, rates []ExchangeRate) error {
	unitsPerEUR := map[money.Currency]decimal.Decimal{}
	for _, rate := range rates {
		unitsPerEUR[rate.Currency] = rate.UnitsPerEUR
	}
	delete(unitsPerEUR, money.EUR)
	return s.SetRates(ctx, unitsPerEUR)
}
