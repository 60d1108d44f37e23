package funding

import (
	"fmt"
	"regexp"
	"strconv"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/platform/usertext"
)

const bicPattern = `^[A-Z]{6}[A-Z0-9]{2}([A-Z0-9]{3})?$`

var ibanLengths = map[string]int{"AE": 23, "CH": 21, "DE": 22, "ES": 24, "FR": 27, "KW": 30, "PL": 28, "TR": 26}

// getBankAccountFormat returns the fields that identify an account in country. The patterns are
// valid in both Go and JavaScript.
func getBankAccountFormat(country string) fundingapi.BankAccountFormat {
	if length, usesIBAN := ibanLengths[country]; usesIBAN {
		return newSingleFieldFormat(fundingapi.BankFieldFormatKindIban, fmt.Sprintf(`^%s\d{2}[A-Z0-9]{%d}$`, country, length-4))
	}
	switch country {
	case "MX":
		return newSingleFieldFormat(fundingapi.BankFieldFormatKindClabe, `^\d{18}$`)
	case "US":
		return newBankCodeFormat(`^\d{4,17}$`, fundingapi.BankFieldFormatKindRoutingNumber, `^\d{9}$`)
	case "GB":
		return newBankCodeFormat(`^\d{8}$`, fundingapi.BankFieldFormatKindSortCode, `^\d{6}$`)
	case "IN":
		return newBankCodeFormat(`^\d{9,18}$`, fundingapi.BankFieldFormatKindIfsc, `^[A-Z]{4}0[A-Z0-9]{6}$`)
	default:
		return newBankCodeFormat(`^[A-Z0-9]{5,34}$`, fundingapi.BankFieldFormatKindBic, bicPattern)
	}
}

func newSingleFieldFormat(kind fundingapi.BankFieldFormatKind, pattern string) fundingapi.BankAccountFormat {
	return fundingapi.BankAccountFormat{AccountNumber: fundingapi.BankFieldFormat{Kind: kind, Pattern: pattern}}
}

func newBankCodeFormat(accountPattern string, codeKind fundingapi.BankFieldFormatKind, codePattern string) fundingapi.BankAccountFormat {
	format := newSingleFieldFormat(fundingapi.BankFieldFormatKindAccountNumber, accountPattern)
	format.BankCode = &fundingapi.BankFieldFormat{Kind: codeKind, Pattern: codePattern}
	return format
}

// parseBankAccount returns the normalized account number and bank code.
func parseBankAccount(country string, beneficiary fundingapi.Beneficiary) (accountNumber, bankCode string, err error) {
	format := getBankAccountFormat(country)
	accountNumber, err = parseBankField(format.AccountNumber, beneficiary.AccountNumber)
	if err == nil && format.BankCode != nil {
		bankCode, err = parseBankField(*format.BankCode, beneficiary.BankCode)
	}
	return accountNumber, bankCode, err
}

func parseBankField(format fundingapi.BankFieldFormat, input string) (string, error) {
	value := usertext.NormalizeIdentifier(input)
	if !regexp.MustCompile(format.Pattern).MatchString(value) || !hasValidChecksum(format.Kind, value) {
		return "", ErrBankAccountInvalid.WithDetail("%s has an invalid format or checksum", format.Kind)
	}
	return value, nil
}

func hasValidChecksum(kind fundingapi.BankFieldFormatKind, value string) bool {
	switch kind {
	case fundingapi.BankFieldFormatKindIban:
		return calculateMod97(value[4:]+value[:4]) == 1
	case fundingapi.BankFieldFormatKindClabe, fundingapi.BankFieldFormatKindRoutingNumber:
		weightedSum := 0
		for index, digit := range value {
			weightedSum += int(digit-'0') * [...]int{3, 7, 1}[index%3]
		}
		return weightedSum%10 == 0
	default:
		return true
	}
}

// calculateMod97 implements ISO 7064, in which the letters A to Z stand for 10 to 35.
func calculateMod97(value string) (remainder int64) {
	for _, character := range value {
		number, _ := strconv.ParseInt(string(character), 36, 64)
		if number >= 10 {
			remainder *= 10
		}
		remainder = (remainder*10 + number) % 97
	}
	return remainder
}
