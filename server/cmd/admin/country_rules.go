package main

import (
	"github.com/spf13/cobra"

	"tidewire/server/internal/api/fundingapi"
)

func init() {
	registerGroup("country-rules", "Import and list the rules for top-up and cash-out", func(c *client) []*cobra.Command {
		return []*cobra.Command{newImportCommand(c, "country-rules"), newListCountryRulesCommand(c)}
	})
}

func newListCountryRulesCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[fundingapi.CountryRule]{
		Short:   "List the countries that offer top-up or cash-out",
		Path:    "/staff/country-rules",
		Headers: []string{"country", "time zone", "top-up", "cash-out", "daily limit", "fee"},
		FormatRow: func(rule fundingapi.CountryRule) []any {
			return []any{rule.Country, rule.TimeZone, rule.TopUpChannels, rule.CashOutChannels, rule.DailyLimit, rule.FeePercent + "%"}
		},
	})
}
