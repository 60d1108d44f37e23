package callbilling

import (
	"strings"

	"tidewire/server/internal/imports"
)

const (
	maxPrefixLength      = 15
	maxDestinationLength = 80
)

// NewRateImport returns the import of call rates.
func NewRateImport(service *Service) imports.Definition[Rate] {
	return imports.Definition[Rate]{
		Name:        "call-rates",
		Description: "Replaces all call rates. A number that matches no prefix cannot be called.",
		Columns: []imports.Column{
			{Name: "prefix", Description: "start of an international number, such as 63917"},
			{Name: "destination", Description: "name that users see and search for"},
			{Name: "per_minute", Description: "price of a started minute, at least one minor unit"},
			{Name: "currency", Description: "ISO 4217 code, the same in every row"},
		},
		ParseRow: parseRateRow,
		Apply:    service.ReplaceRates,
	}
}

func parseRateRow(row *imports.Row) Rate {
	rate := Rate{
		Prefix:      row.GetDigits("prefix", maxPrefixLength),
		Destination: row.GetText("destination", maxDestinationLength),
		Currency:    row.GetCurrency("currency"),
	}
	rate.PerMinuteMinor = row.GetAmountMinor("per_minute", rate.Currency)
	if strings.HasPrefix(rate.Prefix, "0") {
		row.Reject("prefix", "%q must start with a country calling code, not with 0", rate.Prefix)
	}
	row.RequireUnique("prefix", rate.Prefix)
	if rate.PerMinuteMinor == 0 && rate.Currency.IsSupported() {
		row.Reject("per_minute", "must be greater than 0")
	}
	return rate
}
