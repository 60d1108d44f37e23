// Package luhn computes the check digit of ISO/IEC 7812, which detects any single wrong digit.
package luhn

import "strconv"

// AppendCheckDigit returns the decimal digits followed by their check digit.
func AppendCheckDigit(digits string) string {
	sum := 0
	for index := range digits {
		value := int(digits[len(digits)-1-index] - '0')
		if index%2 == 0 {
			value = value*2%10 + value*2/10
		}
		sum += value
	}
	return digits + strconv.Itoa((10-sum%10)%10)
}
