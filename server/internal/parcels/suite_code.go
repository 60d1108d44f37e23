package parcels

import (
	"math/rand/v2"
	"regexp"
	"strings"
)

const (
	suiteCodePrefix        = "TW-"
	minSuiteCodeDigitCount = 6
	maxSuiteCodeDigitCount = 12
)

var suiteLabelPattern = regexp.MustCompile(`^(?:SUITE|STE|UNIT|APT)?(?:TW)?`)

// generateSuiteCode ends in a Luhn check digit, so one mistyped digit never gives another user's code.
func generateSuiteCode(digitCount int) string {
	digits := make([]byte, digitCount)
	sum := 0
	for index := range digitCount - 1 {
		digit := rand.IntN(10)
		if index == 0 {
			// Address forms drop leading zeros.
			digit = 1 + rand.IntN(9)
		}
		digits[index] = byte('0' + digit)
		if (digitCount-index)%2 == 0 {
			digit = 2*digit/10 + 2*digit%10
		}
		sum += digit
	}
	digits[digitCount-1] = byte('0' + (10-sum%10)%10)
	return suiteCodePrefix + string(digits)
}

// normalizeSuiteCode accepts the code as labels print it, such as "Ste # tw 482133".
func normalizeSuiteCode(text string) string {
	compact := nonAlphanumericPattern.ReplaceAllString(strings.ToUpper(text), "")
	return suiteCodePrefix + suiteLabelPattern.ReplaceAllString(compact, "")
}
