package ledger

import (
	"crypto/rand"
	"regexp"
	"strings"
)

// referenceAlphabet is Crockford's base 32, which omits letters that resemble digits.
const referenceAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

var referenceQueryPattern = regexp.MustCompile(`^(?:TW[- ]?)?([0-9A-Z]{4})[- ]?([0-9A-Z]{0,4})$`)

// generateReference returns a label such as TW-7K2M-94QD. Its 40 random bits distinguish one user's
// transactions, but it is not unique across all users.
func generateReference() string {
	characters := make([]byte, 8)
	rand.Read(characters)
	for index, value := range characters {
		characters[index] = referenceAlphabet[int(value)%len(referenceAlphabet)]
	}
	return "TW-" + string(characters[:4]) + "-" + string(characters[4:])
}

// parseReferencePrefix recognizes the start of a reference, with or without "TW" and hyphens.
func parseReferencePrefix(query string) (prefix string, ok bool) {
	groups := referenceQueryPattern.FindStringSubmatch(strings.ToUpper(query))
	if groups == nil {
		return "", false
	}
	return "TW-" + groups[1] + "-" + groups[2], true
}
