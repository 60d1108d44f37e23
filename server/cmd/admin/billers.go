package main

import (
	"strings"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/money"
)

func init() {
	registerGroup("billers", "Import and list the biller catalogue", func(c *client) []*cobra.Command {
		return []*cobra.Command{newImportCommand(c, "billers"), newListBillersCommand(c)}
	})
}

func newListBillersCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[billsapi.Biller]{
		Short:   "List active and inactive billers",
		Path:    "/staff/billers",
		Filters: []filter{{Name: "country", Usage: "ISO 3166-1 alpha-2 code, such as PH", NormalizeValue: strings.ToUpper}},
		Headers: []string{"code", "name", "category", "country", "min", "max", "active"},
		FormatRow: func(biller billsapi.Biller) []any {
			minAmount, maxAmount := money.New(biller.Currency, biller.MinMinor), money.New(biller.Currency, biller.MaxMinor)
			return []any{biller.Code, biller.Name, biller.Category, biller.Country, minAmount, maxAmount, biller.IsActive}
		},
	})
}
