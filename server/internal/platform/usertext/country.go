package usertext

import "golang.org/x/text/language"

// IsCountryCode reports whether code is a current ISO 3166-1 alpha-2 code in upper case.
func IsCountryCode(code string) bool {
	region, err := language.ParseRegion(code)
	return err == nil && region.IsCountry() && region.Canonicalize().String() == code
}
