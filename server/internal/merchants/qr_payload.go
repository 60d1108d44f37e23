package merchants

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/bojanz/currency"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tidewire/server/internal/merchants/emvqr"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

const (
	// networkIdentifier marks Tidewire's account template among those of other networks.
	networkIdentifier = "app.tidewire"

	// The IDs within the account template.
	idNetwork      = "00"
	idMerchantCode = "01"
	idCharge       = "02"

	staticInitiation  = "11"
	dynamicInitiation = "12"

	maxAmountLength = 13
	maxNameLength   = 25
	maxCityLength   = 15
)

var payloadAmountPattern = regexp.MustCompile(`^\d+(\.\d*)?$`)

// qrPayload holds the parts of a scanned code that are used. The merchant's name is not one of them.
type qrPayload struct {
	merchantCode string
	// chargeID is set for a dynamic code.
	chargeID        *uuid.UUID
	numericCurrency string
	amountText      string
}

func encodeQRPayload(merchant Merchant, amountMinor *int64, chargeID *uuid.UUID) (string, error) {
	account := emvqr.Objects{idNetwork: networkIdentifier, idMerchantCode: merchant.Code}
	objects := emvqr.Objects{
		emvqr.IDInitiationMethod: staticInitiation,
		emvqr.IDCategoryCode:     merchant.CategoryCode,
		emvqr.IDCurrency:         getNumericCurrency(merchant.Currency),
		emvqr.IDCountry:          merchant.Country,
		emvqr.IDMerchantName:     cmp.Or(convertToASCII(merchant.Name, maxNameLength), merchant.Code),
		emvqr.IDMerchantCity:     cmp.Or(convertToASCII(merchant.City, maxCityLength), merchant.Country),
	}
	if amountMinor != nil {
		amountText := money.New(merchant.Currency, *amountMinor).ToDecimal().StringFixed(merchant.Currency.GetExponent())
		if len(amountText) > maxAmountLength {
			return "", problem.ErrInvalidRequest.WithDetail("amount=%s exceeds the %d characters of a QR code", amountText, maxAmountLength)
		}
		objects[emvqr.IDAmount] = amountText
	}
	if chargeID != nil {
		objects[emvqr.IDInitiationMethod], account[idCharge] = dynamicInitiation, chargeID.String()
	}
	var err error
	if objects[emvqr.IDFirstAccount], err = emvqr.EncodeTemplate(account); err != nil {
		return "", err
	}
	return emvqr.EncodePayload(objects)
}

func decodeQRPayload(text string) (qrPayload, error) {
	objects, err := emvqr.DecodePayload(strings.TrimSpace(text))
	if err != nil {
		return qrPayload{}, ErrQRCodeMalformed.WithDetail("%v", err)
	}
	account := findAccountTemplate(objects)
	if account == nil {
		return qrPayload{}, ErrQRCodeOtherNetwork
	}
	payload := qrPayload{merchantCode: account[idMerchantCode], numericCurrency: objects[emvqr.IDCurrency], amountText: objects[emvqr.IDAmount]}
	if payload.merchantCode == "" || strings.Trim(payload.merchantCode, "0123456789") != "" {
		return qrPayload{}, ErrQRCodeMalformed.WithDetail("merchant code=%q is not numeric", payload.merchantCode)
	}
	if account[idCharge] != "" || objects[emvqr.IDInitiationMethod] == dynamicInitiation {
		chargeID, err := uuid.Parse(account[idCharge])
		if err != nil {
			return qrPayload{}, ErrQRCodeMalformed.WithDetail("dynamic code has no valid charge ID")
		}
		payload.chargeID = &chargeID
	}
	return payload, nil
}

func findAccountTemplate(objects emvqr.Objects) emvqr.Objects {
	for _, id := range slices.Sorted(maps.Keys(objects)) {
		if id < emvqr.IDFirstAccount || id > emvqr.IDLastAccount {
			continue
		}
		if template, err := emvqr.DecodeTemplate(objects[id]); err == nil && strings.EqualFold(template[idNetwork], networkIdentifier) {
			return template
		}
	}
	return nil
}

// getAmountMinor returns nil if the payer enters the amount.
func (p qrPayload) getAmountMinor(merchantCurrency money.Currency) (*int64, error) {
	if p.numericCurrency != getNumericCurrency(merchantCurrency) {
		return nil, ErrQRCodeMalformed.WithDetail("currency=%q is not the merchant's %s", p.numericCurrency, merchantCurrency)
	}
	if p.amountText == "" {
		return nil, nil
	}
	if len(p.amountText) <= maxAmountLength && payloadAmountPattern.MatchString(p.amountText) {
		amount, err := money.ConvertDecimal(merchantCurrency, decimal.RequireFromString(p.amountText))
		if err == nil && amount.AmountMinor > 0 {
			return &amount.AmountMinor, nil
		}
	}
	return nil, ErrQRCodeMalformed.WithDetail("amount=%q is not a positive amount of %s", p.amountText, merchantCurrency)
}

func getNumericCurrency(code money.Currency) string {
	numericCode, _ := currency.GetNumericCode(string(code))
	return numericCode
}

// convertToASCII fits text to the character set of the mandatory name and city objects.
func convertToASCII(text string, maxLength int) string {
	ascii := strings.TrimSpace(strings.Map(func(character rune) rune {
		if character < ' ' || character > '~' {
			return -1
		}
		return character
	}, strings.ToUpper(usertext.FoldText(text))))
	return strings.TrimSpace(ascii[:min(len(ascii), maxLength)])
}
