package usertext

import (
	"strings"
	"unicode"
)

// NormalizeIdentifier converts an account number or a code to upper case, without spaces and hyphens.
func NormalizeIdentifier(value string) string {
	return strings.ToUpper(removeRunes(value, func(character rune) bool {
		return unicode.IsSpace(character) || character == '-'
	}))
}
