package bills

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

var allowedCharacters = map[billsapi.BillerFieldFormat]string{
	billsapi.BillerFieldFormatDigits: "0123456789",
	billsapi.BillerFieldFormatCode:   "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ",
}

// Biller is a company that takes payments through the provider, which knows it by Code.
type Biller struct {
	ID         uuid.UUID
	Code       string
	Name       string
	Category   billsapi.BillerCategory
	Country    string
	Currency   money.Currency
	MinMinor   int64
	MaxMinor   int64
	Fields     []billsapi.BillerField `gorm:"serializer:json"`
	IsActive   bool
	SearchText string
}

// ToAPI returns the response body.
func (b Biller) ToAPI() billsapi.Biller {
	return billsapi.Biller{
		ID:       b.ID,
		Code:     b.Code,
		Name:     b.Name,
		Category: b.Category,
		Country:  b.Country,
		Currency: b.Currency,
		MinMinor: b.MinMinor,
		MaxMinor: b.MaxMinor,
		Fields:   b.Fields,
		IsActive: b.IsActive,
	}
}

func (b Biller) checkPayable(amount money.Money) error {
	switch {
	case !b.IsActive:
		return ErrBillerInactive
	case amount.Currency != b.Currency:
		return problem.ErrInvalidRequest.WithDetail("currency=%s, expected %s", amount.Currency, b.Currency)
	case amount.AmountMinor < b.MinMinor || amount.AmountMinor > b.MaxMinor:
		return ErrAmountOutOfRange.
			WithParameter("min", money.New(b.Currency, b.MinMinor)).
			WithParameter("max", money.New(b.Currency, b.MaxMinor))
	}
	return nil
}

// parseFieldValues returns the normalized values, without empty optional ones.
func (b Biller) parseFieldValues(inputs map[string]string) (map[string]string, error) {
	for key := range inputs {
		if !slices.ContainsFunc(b.Fields, func(field billsapi.BillerField) bool { return field.Key == key }) {
			return nil, ErrFieldInvalid.WithDetail("biller has no field key=%.40q", key)
		}
	}
	values := map[string]string{}
	for _, field := range b.Fields {
		value, hasValidCharacters := normalizeFieldValue(field.Format, inputs[field.Key])
		if length := utf8.RuneCountInString(value); !hasValidCharacters || length < field.MinLength || length > field.MaxLength {
			return nil, ErrFieldInvalid.WithParameter("key", field.Key).
				WithDetail("field key=%s must have format=%s and %d to %d characters", field.Key, field.Format, field.MinLength, field.MaxLength)
		}
		if value != "" {
			values[field.Key] = value
		}
	}
	return values, nil
}

func normalizeFieldValue(format billsapi.BillerFieldFormat, input string) (value string, hasValidCharacters bool) {
	if format == billsapi.BillerFieldFormatText {
		value, err := usertext.CleanText("fieldValues", input)
		return value, err == nil && !strings.ContainsFunc(value, unicode.IsControl)
	}
	value = usertext.NormalizeIdentifier(input)
	return value, strings.Trim(value, allowedCharacters[format]) == ""
}
