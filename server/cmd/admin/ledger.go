package main

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/reversalsapi"
)

func init() {
	registerGroup("ledger", "Check the ledger", func(c *client) []*cobra.Command {
		return []*cobra.Command{newVerifyLedgerCommand(c)}
	})
}

func newVerifyLedgerCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "verify",
		Short: "Check that every posting is balanced and every balance equals its entries",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			violations, err := callAPI[reversalsapi.LedgerViolationList](command.Context(), c, http.MethodGet, "/staff/ledger/violations", nil)
			if err != nil {
				return err
			}
			if len(violations.Items) > 0 {
				return fmt.Errorf("ledger is inconsistent:\n  %s", strings.Join(violations.Items, "\n  "))
			}
			return c.printResult(violations, "The ledger is consistent.")
		},
	}
}
