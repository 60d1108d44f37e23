package main

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/skip2/go-qrcode"
	"github.com/spf13/cobra"

	"tidewire/server/internal/api/merchantsapi"
)

const (
	pixelsPerModule     = 16
	defaultSingleUseTTL = time.Hour
)

type qrCodeFlags struct {
	amountText  string
	isSingleUse bool
	ttl         time.Duration
	note        string
}

func newMerchantQRCodeCommand(c *client) *cobra.Command {
	command := &cobra.Command{
		Use:   "qr CODE",
		Short: "Write a merchant's QR code as a PNG and print its text",
		Example: "  admin merchants qr 48213904 --output counter.png\n" +
			`  admin merchants qr 48213904 --output invoice.png --amount 84.50 --single-use --note "Invoice 1042"`,
		Args: cobra.ExactArgs(1),
	}
	var flags qrCodeFlags
	outputPath := addRequiredFlag(command, "output", "path of the PNG file")
	command.Flags().StringVar(&flags.amountText, "amount", "", "price in the merchant's currency; without it the payer enters one")
	command.Flags().BoolVar(&flags.isSingleUse, "single-use", false, "create a dynamic code, which can be paid once")
	command.Flags().DurationVar(&flags.ttl, "ttl", defaultSingleUseTTL, "validity of a single-use code, at most 720h")
	command.Flags().StringVar(&flags.note, "note", "", "text on the receipt of a single-use code")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		request, err := c.buildQRCodeRequest(command, arguments[0], flags)
		if err != nil {
			return err
		}
		code, err := callAPI[merchantsapi.MerchantQRCode](command.Context(), c, http.MethodPost, buildMerchantPath(arguments[0])+"/qr-codes", request)
		if err != nil {
			return err
		}
		// A negative size is the size of one module.
		if err := qrcode.WriteFile(code.Payload, qrcode.Medium, -pixelsPerModule, *outputPath); err != nil {
			return err
		}
		return c.printResult(code, "%s", code.Payload)
	}
	return command
}

func (c *client) buildQRCodeRequest(command *cobra.Command, code string, flags qrCodeFlags) (request merchantsapi.MerchantQRCodeRequest, err error) {
	if flags.isSingleUse {
		request.SingleUse = &merchantsapi.SingleUseOptions{TTLSeconds: int(flags.ttl.Seconds()), Note: flags.note}
	} else if command.Flags().Changed("ttl") || flags.note != "" {
		return request, errors.New("--ttl and --note require --single-use")
	}
	if flags.amountText == "" {
		return request, nil
	}
	accounts, _, err := fetchItems[merchantsapi.MerchantAccount](command.Context(), c, "/staff/merchants", url.Values{"search": {code}}, 0)
	if err != nil {
		return request, err
	}
	for _, account := range accounts {
		if account.Merchant.Code == code {
			amount, err := parseMoney(flags.amountText, string(account.Merchant.Currency))
			request.AmountMinor = &amount.AmountMinor
			return request, err
		}
	}
	return request, fmt.Errorf("merchant code=%s does not exist", code)
}
