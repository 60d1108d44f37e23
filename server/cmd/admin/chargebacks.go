package main

import (
	"net/http"
	"net/url"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/money"
)

func init() {
	registerGroup("chargebacks", "Review chargebacks, and collect or write off their debts", func(c *client) []*cobra.Command {
		return []*cobra.Command{newListChargebacksCommand(c), newCollectDebtCommand(c), newWriteOffDebtCommand(c)}
	})
}

func buildChargebackPath(paymentID string) string {
	return "/staff/chargebacks/" + url.PathEscape(paymentID)
}

func newListChargebacksCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[externalpaymentsapi.Chargeback]{
		Short:   "List the chargebacks with a debt or a user who is still frozen",
		Path:    "/staff/chargebacks",
		Headers: []string{"id", "reference", "user", "amount", "debt", "topped up"},
		FormatRow: func(chargeback externalpaymentsapi.Chargeback) []any {
			amount, debt := money.New(chargeback.Currency, chargeback.AmountMinor), money.New(chargeback.Currency, chargeback.DebtMinor)
			return []any{chargeback.ID, chargeback.Reference, chargeback.Handle, amount, debt, chargeback.CreatedAt}
		},
	})
}

func newCollectDebtCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "collect ID",
		Short: "Debit as much of the debt as the user's balance in its currency covers",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			reduction, err := callAPI[externalpaymentsapi.DebtReduction](command.Context(), c, http.MethodPost,
				buildChargebackPath(arguments[0])+"/collection", nil)
			if err != nil {
				return err
			}
			return c.printResult(reduction, "Collected %s. Remaining debt: %s.", reduction.Amount, reduction.RemainingDebt)
		},
	}
}

func newWriteOffDebtCommand(c *client) *cobra.Command {
	command := &cobra.Command{Use: "write-off ID", Short: "Post the remaining debt as a loss", Args: cobra.ExactArgs(1)}
	reason := addRequiredFlag(command, "reason", "why, for the audit log")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		reduction, err := callAPI[externalpaymentsapi.DebtReduction](command.Context(), c, http.MethodPost,
			buildChargebackPath(arguments[0])+"/write-off", externalpaymentsapi.DebtWriteOff{Reason: *reason})
		if err != nil {
			return err
		}
		return c.printResult(reduction, "Wrote off %s.", reduction.Amount)
	}
	return command
}
