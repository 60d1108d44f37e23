package main

import (
	"github.com/spf13/cobra"

	"tidewire/server/internal/api/fxapi"
)

func init() {
	registerGroup("rates", "Import and list exchange rates", func(c *client) []*cobra.Command {
		return []*cobra.Command{newImportCommand(c, "rates"), newListRatesCommand(c)}
	})
}

func newListRatesCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[fxapi.StoredRate]{
		Short:   "List the rates. Conversion is refused for an outdated one",
		Path:    "/staff/rates",
		Headers: []string{"currency", "units per EUR", "updated", "outdated"},
		FormatRow: func(rate fxapi.StoredRate) []any {
			return []any{rate.Currency, rate.UnitsPerEur, rate.UpdatedAt, rate.IsOutdated}
		},
	})
}
