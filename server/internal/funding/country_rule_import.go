package funding

import (
	"strings"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/platform/civil"
)

const maxFeeDecimalCount = 4

// NewCountryRuleImport returns the import of country rules.
func NewCountryRuleImport(service *Service) imports.Definition[CountryRule] {
	return imports.Definition[CountryRule]{
		Name:        "country-rules",
		Description: "Sets the rule of each listed country. \"none\" in both method columns closes it. Other countries keep their rules.",
		Columns: []imports.Column{
			{Name: "country", Description: "ISO 3166-1 alpha-2 code, such as DE"},
			{Name: "currency", Description: "ISO 4217 code of the country's currency"},
			{Name: "time_zone", Description: "IANA name; the limit resets at midnight there"},
			{Name: "topup_methods", Description: "any of card, ewallet, bank and cash, or none"},
			{Name: "cashout_methods", Description: "any of card, ewallet, bank and cash, or none"},
			{Name: "daily_limit", Description: "amount per user and direction"},
			{Name: "fee_percent", Description: "fee on top of the amount"},
		},
		ParseRow: parseCountryRuleRow,
		Apply:    service.SetCountryRules,
	}
}

func parseCountryRuleRow(row *imports.Row) CountryRule {
	rule := CountryRule{
		Country:         row.GetCountry("country"),
		Currency:        row.GetCurrency("currency"),
		TimeZone:        row.GetText("time_zone", 64),
		TopUpChannels:   parseChannels(row, "topup_methods"),
		CashOutChannels: parseChannels(row, "cashout_methods"),
		FeePercent:      row.GetPercent("fee_percent"),
	}
	row.RequireUnique("country", rule.Country)
	if rule.DailyLimitMinor = row.GetAmountMinor("daily_limit", rule.Currency); rule.DailyLimitMinor == 0 && rule.Currency != "" {
		row.Reject("daily_limit", "must be greater than 0")
	}
	if _, err := civil.LoadLocation(rule.TimeZone); err != nil {
		row.Reject("time_zone", "%q is not an IANA time zone, such as Europe/Berlin", rule.TimeZone)
	}
	if !rule.FeePercent.Shift(maxFeeDecimalCount).IsInteger() {
		row.Reject("fee_percent", "%s has more than %d decimals", rule.FeePercent, maxFeeDecimalCount)
	}
	return rule
}

// parseChannels requires an explicit "none", so that an empty cell cannot close a country.
func parseChannels(row *imports.Row, column string) []fundingapi.FundingChannel {
	channels := []fundingapi.FundingChannel{}
	if strings.EqualFold(row.GetText(column, 100), "none") {
		return channels
	}
	return append(channels, imports.GetEnumList[fundingapi.FundingChannel](row, column)...)
}
