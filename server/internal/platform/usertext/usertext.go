// Package usertext validates text that users type and folds it for search.
package usertext

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"tidewire/server/internal/platform/problem"
)

var (
	// These letters have no Unicode decomposition into a base letter and a mark.
	baseLetterReplacer = strings.NewReplacer("ł", "l", "ø", "o", "đ", "d", "ı", "i", "æ", "ae", "œ", "oe")
	likeEscapeReplacer = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// CleanText trims value and rejects control characters other than line breaks and tabs. It removes
// bidirectional overrides, which could reorder an amount that is displayed next to the text.
func CleanText(fieldName, value string) (string, error) {
	if !utf8.ValidString(value) || strings.ContainsFunc(value, isForbiddenControl) {
		return "", problem.ErrInvalidRequest.WithDetail("%s contains a control character or invalid UTF-8", fieldName)
	}
	return strings.TrimSpace(removeRunes(value, isDirectionOverride)), nil
}

// CleanName is CleanText for a required single line with at least one visible character.
func CleanName(fieldName, value string) (string, error) {
	name, err := CleanText(fieldName, value)
	if err != nil {
		return "", err
	}
	if strings.ContainsFunc(name, unicode.IsControl) || !strings.ContainsFunc(name, isVisible) {
		return "", problem.ErrInvalidRequest.WithDetail("%s must be one line that is not blank", fieldName)
	}
	return name, nil
}

// FoldText removes differences of case, accents and spacing. Store its result in a search column.
func FoldText(value string) string {
	decomposed := cases.Fold().String(norm.NFKD.String(value))
	unaccented := removeRunes(decomposed, func(character rune) bool { return unicode.Is(unicode.Mn, character) })
	return strings.Join(strings.Fields(baseLetterReplacer.Replace(unaccented)), " ")
}

// BuildSearchPattern returns the LIKE pattern that finds query in a column of folded text.
func BuildSearchPattern(query string) string {
	return "%" + likeEscapeReplacer.Replace(FoldText(query)) + "%"
}

func removeRunes(value string, shouldRemove func(rune) bool) string {
	return strings.Map(func(character rune) rune {
		if shouldRemove(character) {
			return -1
		}
		return character
	}, value)
}

func isForbiddenControl(character rune) bool {
	return unicode.IsControl(character) && !strings.ContainsRune("\n\r\t", character)
}

func isDirectionOverride(character rune) bool {
	return (character >= 0x202A && character <= 0x202E) || (character >= 0x2066 && character <= 0x2069)
}

func isVisible(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Number, unicode.Punct, unicode.Symbol)
}
