package parcels

import (
	"math/rand/v2"
	"regexp"
	"strconv"
	"strings"

	"tidewire/server/internal/platform/luhn"
)

const (
	suiteCodePrefix        = "TW-"
	minSuiteCodeDigitCount = 6
	maxSuiteCodeDigitCount = 12
)

var suiteLabelPattern = regexp.MustCompile(`^(?:SUITE|STE|UNIT|APT)?(?:TW)?`)

// generateSuiteCode ends in a check digit, so one mistyped digit never gives another user's code.
func generateSuiteCode(digitCount int) string {
	// Address forms drop leading zeros.
	digits := strconv.Itoa(1 + rand.IntN(9))
	for len(digits) < digitCount-1 {
		digits += strconv.Itoa(rand.IntN(10))
	}
	return suiteCodePrefix + luhn.AppendCheckDigit(digits)
}

// normalizeSuiteCode accepts the code as labels print it, such as "Ste # tw 482133".
func normalizeSuiteCode(text string) string {
	compact := nonAlphanumericPattern.ReplaceAllString(strings.ToUpper(text), "")
	return suiteCodePrefix + suiteLabelPattern.ReplaceAllString(compact, "")
}
