package auth

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	// crockfordAlphabet omits I, L, O and U, which are misread in handwriting.
	crockfordAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	codeGroupLength   = 4
)

var ambiguousLetterReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")

// ReadableCode is a random Crockford Base32 string that a person writes down or reads out.
type ReadableCode string

// GenerateReadableCode returns a code with 5 bits of entropy per character.
func GenerateReadableCode(length int) ReadableCode {
	characters := make([]byte, length)
	_, _ = rand.Read(characters) // It never returns an error.
	for index, value := range characters {
		characters[index] = crockfordAlphabet[int(value)%len(crockfordAlphabet)]
	}
	return ReadableCode(characters)
}

// ParseReadableCode ignores case and separators, and reads O as 0, and I and L as 1.
func ParseReadableCode(text string) ReadableCode {
	groups := strings.FieldsFunc(strings.ToUpper(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return ReadableCode(ambiguousLetterReplacer.Replace(strings.Join(groups, "")))
}

// FormatGroups returns the code in hyphenated groups of four.
func (c ReadableCode) FormatGroups() string {
	var groups []string
	for start := 0; start < len(c); start += codeGroupLength {
		groups = append(groups, string(c[start:min(start+codeGroupLength, len(c))]))
	}
	return strings.Join(groups, "-")
}
