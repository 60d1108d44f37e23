package main

import (
	"github.com/spf13/cobra"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/money"
)

func init() {
	registerGroup("stale-payments", "List payments that the provider has not resolved", func(c *client) []*cobra.Command {
		return []*cobra.Command{newListStalePaymentsCommand(c)}
	})
}

func newListStalePaymentsCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[externalpaymentsapi.StalePayment]{
		Short:   "List top-ups, cash-outs and bills that are still pending, oldest first",
		Path:    "/staff/stale-payments",
		Filters: []filter{{Name: "minutes", Default: "15", Usage: "minimum age; a payment with a code counts from the code's expiry"}},
		Headers: []string{"reference", "user", "type", "channel", "amount", "created", "ID at the provider"},
		FormatRow: func(payment externalpaymentsapi.StalePayment) []any {
			amount := money.New(payment.Currency, payment.AmountMinor)
			return []any{payment.Reference, payment.Handle, payment.Type, payment.Channel, amount, payment.CreatedAt, payment.ID}
		},
	})
}
