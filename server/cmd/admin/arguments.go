package main

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/spf13/cobra"

	"tidewire/server/internal/money"
)

var amountPattern = regexp.MustCompile(`^\d{1,14}(\.\d{1,3})?$`)

func addRequiredFlag(command *cobra.Command, name, usage string) *string {
	value := command.Flags().String(name, "", usage+" (required)")
	cobra.CheckErr(command.MarkFlagRequired(name))
	return value
}

func normalizeHandle(text string) string {
	return strings.ToLower(strings.TrimPrefix(text, "@"))
}

// parseMoney reads major units with a decimal point and no digit groups, such as 1250.50.
func parseMoney(amountText, currencyText string) (money.Money, error) {
	currency := money.Currency(strings.ToUpper(currencyText))
	if !currency.IsSupported() {
		return money.Money{}, fmt.Errorf("currency %q is not one of %v", currencyText, money.ListCurrencies())
	}
	// The decimals are counted in the text, so that 1.000 EUR is not read as one euro.
	_, decimals, _ := strings.Cut(amountText, ".")
	if !amountPattern.MatchString(amountText) || len(decimals) > int(currency.GetExponent()) {
		return money.Money{}, fmt.Errorf("amount %q must be digits, with at most %d decimals after a point", amountText, currency.GetExponent())
	}
	amount, err := money.ConvertDecimal(currency, decimal.RequireFromString(amountText))
	if err != nil {
		return money.Money{}, fmt.Errorf("amount %q %w", amountText, err)
	}
	return amount, nil
}
