package main

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/money"
)

// defaultCategoryCode is ISO 18245's miscellaneous retail.
const defaultCategoryCode = "5999"

func init() {
	registerGroup("merchants", "Create shops and their QR codes, and settle their balances", func(c *client) []*cobra.Command {
		return []*cobra.Command{
			newCreateMerchantCommand(c),
			newListMerchantsCommand(c),
			newMerchantQRCodeCommand(c),
			newSettleMerchantCommand(c),
			newMerchantSuspensionCommand(c, true, "suspend CODE", "Stop payments to a merchant", "Suspended %s."),
			newMerchantSuspensionCommand(c, false, "resume CODE", "Accept payments to a suspended merchant again", "Resumed %s."),
		}
	})
}

func buildMerchantPath(code string) string {
	return "/staff/merchants/" + url.PathEscape(code)
}

func newCreateMerchantCommand(c *client) *cobra.Command {
	command := &cobra.Command{
		Use:     "create NAME",
		Short:   "Create a merchant and print its code",
		Example: `  admin merchants create "Café Müller" --city Berlin --country DE --currency EUR`,
		Args:    cobra.ExactArgs(1),
	}
	city := addRequiredFlag(command, "city", "city that payers see")
	country := addRequiredFlag(command, "country", "ISO 3166-1 alpha-2 code")
	currency := addRequiredFlag(command, "currency", "currency of its prices and settlements")
	categoryCode := command.Flags().String("category", defaultCategoryCode, "ISO 18245 merchant category code")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		merchant, err := callAPI[merchantsapi.Merchant](command.Context(), c, http.MethodPost, "/staff/merchants", merchantsapi.MerchantRegistration{
			Name:         arguments[0],
			City:         *city,
			Country:      strings.ToUpper(*country),
			Currency:     money.Currency(strings.ToUpper(*currency)),
			CategoryCode: *categoryCode,
		})
		if err != nil {
			return err
		}
		return c.printResult(merchant, "%s", merchant.Code)
	}
	return command
}

func newListMerchantsCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[merchantsapi.MerchantAccount]{
		Short:   "List merchants with their unsettled balances",
		Path:    "/staff/merchants",
		Filters: []filter{{Name: "search", Usage: "a code, or part of a name or city"}},
		Headers: []string{"code", "name", "city", "country", "suspended", "unsettled"},
		FormatRow: func(account merchantsapi.MerchantAccount) []any {
			merchant := account.Merchant
			unsettled := money.New(merchant.Currency, account.UnsettledMinor)
			return []any{merchant.Code, merchant.Name, merchant.City, merchant.Country, account.IsSuspended, unsettled}
		},
	})
}

func newSettleMerchantCommand(c *client) *cobra.Command {
	command := &cobra.Command{
		Use:   "settle CODE",
		Short: "Record the payout of a merchant's unsettled balance",
		Long: "Record the payout of a merchant's unsettled balance, then send the printed amount by bank transfer.\n" +
			"A reference settles once per merchant, so the command is safe to repeat after a timeout.",
		Example: "  admin merchants settle 48213904 --reference 2027-W02",
		Args:    cobra.ExactArgs(1),
	}
	reference := addRequiredFlag(command, "reference", "reference of the bank transfer")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		settlement, err := callAPI[merchantsapi.MerchantSettlement](command.Context(), c, http.MethodPost,
			buildMerchantPath(arguments[0])+"/settlements", merchantsapi.MerchantSettlementRequest{Reference: *reference})
		if err != nil {
			return err
		}
		return c.printResult(settlement, "Settled. Transfer %s to %s with reference %s.", settlement.Amount, settlement.Merchant.Name, settlement.Reference)
	}
	return command
}

func newMerchantSuspensionCommand(c *client, isSuspended bool, usage, summary, resultFormat string) *cobra.Command {
	return &cobra.Command{
		Use:   usage,
		Short: summary,
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			update := merchantsapi.MerchantUpdate{IsSuspended: isSuspended}
			merchant, err := callAPI[merchantsapi.Merchant](command.Context(), c, http.MethodPatch, buildMerchantPath(arguments[0]), update)
			if err != nil {
				return err
			}
			return c.printResult(merchant, resultFormat, merchant.Name)
		},
	}
}
