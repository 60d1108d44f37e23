package parcels

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const (
	minTrackingNumberLength = 8
	maxTrackingNumberLength = 40
)

var (
	// Invisible formatting characters, and the symbology identifier that a scanner prepends.
	ignoredPattern = regexp.MustCompile(`\p{Cf}|^\]C1`)
	// What separates the groups of one number. 0x1D is a barcode's field separator.
	groupSeparatorPattern = regexp.MustCompile(`[ \t\x1D.()\p{Pd}]+`)
	trackingLabelPattern  = regexp.MustCompile(`TRACK|SENDUNG`)
	// Short words that would otherwise pass as a carrier's prefix.
	labelWordPattern = regexp.MustCompile(`\b(?:UPS|USPS|DHL|MAIL|CODE|ID|IS|IST|NO|NR|VIA)\b`)

	// The first group of each pattern is a candidate, with its spaces.
	candidatePatterns = []*regexp.Regexp{
		regexp.MustCompile(`\b(1Z(?: ?[0-9A-Z]){16})\b`),          // UPS
		regexp.MustCompile(`\b([A-Z]{2}(?: ?\d){9} ?[A-Z]{2})\b`), // UPU S10
		// Any groups that each contain a digit, after an optional prefix that does not follow a word.
		regexp.MustCompile(`((?:(?:^|[^0-9A-Z ]) *[A-Z]{1,4} )?[A-Z]*\d[0-9A-Z]*(?: [A-Z]*\d[0-9A-Z]*)*)`),
	}
	nonAlphanumericPattern = regexp.MustCompile(`[^0-9A-Z]`)
	digitRunPattern        = regexp.MustCompile(`\d{4}`)

	// A USPS barcode is 420, a ZIP code of 9 or 5 digits, and the tracking number.
	uspsBarcodePatterns = []*regexp.Regexp{
		regexp.MustCompile(`^420\d{9}(9\d{21}(?:\d{4})?)$`),
		regexp.MustCompile(`^420\d{5}(9\d{21}(?:\d{4})?)$`),
	}
	// A FedEx barcode ends with the tracking number.
	fedExBarcodePatterns = []*regexp.Regexp{
		regexp.MustCompile(`^\d{20}00(\d{12})$`),
		regexp.MustCompile(`^96\d{5}(\d{15})$`),
	}
)

// ParseTrackingNumber finds the tracking number in typed, pasted or scanned text. Every spelling
// of one number gives the same result: upper-case letters and digits.
func ParseTrackingNumber(text string) (string, error) {
	text = ignoredPattern.ReplaceAllString(strings.ToUpper(norm.NFKC.String(text)), "")
	text = labelWordPattern.ReplaceAllString(groupSeparatorPattern.ReplaceAllString(text, " "), ":")

	// A number after the label takes precedence over one before it, such as an order number.
	if label := trackingLabelPattern.FindStringIndex(text); label != nil {
		if number := findCandidate(text[label[0]:]); number != "" {
			return removeRoutingData(number), nil
		}
	}
	if number := findCandidate(text); number != "" {
		return removeRoutingData(number), nil
	}
	return "", ErrTrackingNumberInvalid
}

func findCandidate(text string) string {
	for _, pattern := range candidatePatterns {
		for _, match := range pattern.FindAllStringSubmatch(text, -1) {
			number := nonAlphanumericPattern.ReplaceAllString(match[1], "")
			hasValidLength := len(number) >= minTrackingNumberLength && len(number) <= maxTrackingNumberLength
			if hasValidLength && digitRunPattern.MatchString(number) {
				return number
			}
		}
	}
	return ""
}

// removeRoutingData reduces a label's barcode to the number that the store shows its customer.
func removeRoutingData(barcode string) string {
	// 34 digits can match both lengths of ZIP code. The check digit then decides.
	uspsNumbers := findSubmatches(uspsBarcodePatterns, barcode)
	for _, number := range uspsNumbers {
		if len(uspsNumbers) == 1 || hasValidUSPSCheckDigit(number) {
			return number
		}
	}
	if fedExNumbers := findSubmatches(fedExBarcodePatterns, barcode); len(fedExNumbers) > 0 {
		return fedExNumbers[0]
	}
	return barcode
}

func findSubmatches(patterns []*regexp.Regexp, text string) []string {
	var submatches []string
	for _, pattern := range patterns {
		if match := pattern.FindStringSubmatch(text); match != nil {
			submatches = append(submatches, match[1])
		}
	}
	return submatches
}

// hasValidUSPSCheckDigit weights the digits 1 and 3 alternately, from the right.
func hasValidUSPSCheckDigit(number string) bool {
	sum := 0
	for index := range len(number) {
		sum += int(number[len(number)-1-index]-'0') * (1 + 2*(index%2))
	}
	return sum%10 == 0
}
