package imports

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/usertext"
)

var digitPunctuationReplacer = strings.NewReplacer(" ", "", "\u00a0", "", "-", "", "(", "", ")", "")

// Enum is a generated enumeration with lower_snake_case values.
type Enum interface {
	~string
	Valid() bool
}

// GetText returns up to maxLength characters on one line, with single spaces between words.
func (r *Row) GetText(column string, maxLength int) string {
	return getValue(r, column, func(source cell) (string, error) {
		text, err := usertext.CleanText(column, norm.NFC.String(source.text))
		if err != nil {
			return "", errors.New("contains a control character")
		}
		text = strings.Join(strings.Fields(text), " ")
		if utf8.RuneCountInString(text) > maxLength {
			return "", fmt.Errorf("exceeds %d characters", maxLength)
		}
		return text, nil
	})
}

// GetDigits returns 1 to maxLength digits, without a leading plus, spaces, hyphens and parentheses.
func (r *Row) GetDigits(column string, maxLength int) string {
	return getValue(r, column, func(source cell) (string, error) {
		digits := strings.TrimPrefix(digitPunctuationReplacer.Replace(source.text), "+")
		if digits == "" || len(digits) > maxLength || strings.Trim(digits, "0123456789") != "" {
			return "", fmt.Errorf("must be 1 to %d digits", maxLength)
		}
		return digits, nil
	})
}

// GetCurrency returns a supported currency.
func (r *Row) GetCurrency(column string) money.Currency {
	return getValue(r, column, func(source cell) (money.Currency, error) {
		currency := money.Currency(strings.ToUpper(source.text))
		if !currency.IsSupported() {
			return "", fmt.Errorf("is not one of %v", money.ListCurrencies())
		}
		return currency, nil
	})
}

// GetCountry returns an ISO 3166-1 alpha-2 code.
func (r *Row) GetCountry(column string) string {
	return getValue(r, column, func(source cell) (string, error) {
		code := strings.ToUpper(source.text)
		if !usertext.IsCountryCode(code) {
			return "", errors.New("is not an ISO 3166-1 alpha-2 country code, such as GB")
		}
		return code, nil
	})
}

// GetBoolean returns defaultValue for an empty optional cell.
func (r *Row) GetBoolean(column string, defaultValue bool) bool {
	value := getValue(r, column, func(source cell) (bool, error) {
		switch strings.ToLower(source.text) {
		case "true", "yes", "y", "1", "wahr", "ja":
			return true, nil
		case "false", "no", "n", "0", "falsch", "nein":
			return false, nil
		default:
			return false, errors.New("must be yes or no")
		}
	})
	if !r.HasValue(column) {
		r.parsedValues[r.getColumnIndex(column)] = strconv.FormatBool(defaultValue)
		return defaultValue
	}
	return value
}

// GetEnum returns one value of an enumeration. "Bank account" matches bank_account.
func GetEnum[Value Enum](row *Row, column string) Value {
	return getValue(row, column, func(source cell) (Value, error) {
		return parseEnum[Value](row, column, source.text)
	})
}

// GetEnumList returns the distinct values of a cell that separates them by comma, semicolon or bar.
func GetEnumList[Value Enum](row *Row, column string) []Value {
	return getValue(row, column, func(source cell) ([]Value, error) {
		var values []Value
		for text := range strings.FieldsFuncSeq(source.text, func(character rune) bool { return strings.ContainsRune(",;|\n", character) }) {
			value, err := parseEnum[Value](row, column, text)
			if err != nil {
				return nil, fmt.Errorf("contains %.60q, which %w", strings.TrimSpace(text), err)
			}
			if !slices.Contains(values, value) {
				values = append(values, value)
			}
		}
		return values, nil
	})
}

func parseEnum[Value Enum](row *Row, column, text string) (Value, error) {
	value := Value(strings.Join(strings.Fields(strings.ToLower(strings.ReplaceAll(text, "-", " "))), "_"))
	if !value.Valid() {
		return "", fmt.Errorf("is not a valid value (%s)", row.parser.table.columns[row.getColumnIndex(column)].Description)
	}
	return value, nil
}
