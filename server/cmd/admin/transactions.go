package main

import (
	"net/http"
	"net/url"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/reversalsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
)

func init() {
	registerGroup("transactions", "Find and reverse users' payments", func(c *client) []*cobra.Command {
		return []*cobra.Command{newListTransactionsCommand(c), newReverseTransactionCommand(c)}
	})
}

func newListTransactionsCommand(c *client) *cobra.Command {
	command := newListCommand(c, listing[reversalsapi.StaffTransaction]{
		Short: "Find transactions by the reference on a receipt, or by user",
		Path:  "/staff/transactions",
		Filters: []filter{
			{Name: "reference", Usage: "such as TW-7K2M-94QD"},
			{Name: "handle", Usage: "the user's handle", NormalizeValue: normalizeHandle},
		},
		Headers: []string{"id", "time", "reference", "user", "type", "status", "total", "other party"},
		FormatRow: func(item reversalsapi.StaffTransaction) []any {
			transaction, otherParty := item.Transaction, item.Transaction.Title
			if transaction.Counterparty != nil {
				otherParty = &transaction.Counterparty.Handle
			}
			return []any{
				transaction.ID, transaction.CreatedAt, transaction.Reference, item.User.Handle, transaction.Type,
				transaction.Status, money.New(transaction.Currency, transaction.TotalMinor), otherParty,
			}
		},
	})
	command.MarkFlagsOneRequired("reference", "handle")
	return command
}

func newReverseTransactionCommand(c *client) *cobra.Command {
	command := &cobra.Command{
		Use:   "reverse TRANSACTION_ID",
		Short: "Undo a completed payment with its fees, at most once",
		Args:  cobra.ExactArgs(1),
	}
	reason := addRequiredFlag(command, "reason", "why, for the audit log")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		path := "/staff/transactions/" + url.PathEscape(arguments[0]) + "/reversal"
		transaction, err := callAPI[walletapi.Transaction](command.Context(), c, http.MethodPost, path, reversalsapi.ReversalRequest{Reason: *reason})
		if err != nil {
			return err
		}
		total := money.New(transaction.Currency, transaction.TotalMinor)
		return c.printResult(transaction, "Reversed %s %s of %s.", transaction.Type, transaction.Reference, total)
	}
	return command
}
