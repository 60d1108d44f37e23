package funding

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/fundingapi"
)

func TestParseBankAccount_NormalizesValidAccount(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ country, accountNumber, bankCode, expected string }{
		{"DE", "de89 3704\u00a00044 0532 0130 00", "ignored", "DE89370400440532013000/"},
		{"FR", "FR14 2004 1010 0505 0001 3M02 606", "", "FR1420041010050500013M02606/"},
		{"KW", "KW81CBKU0000000000001234560101", "", "KW81CBKU0000000000001234560101/"},
		{"MX", "032 180 00011835971 9", "", "032180000118359719/"},
		{"GB", "31926819", "60-16-13", "31926819/601613"},
		{"US", "0012345", "111000025", "0012345/111000025"},
		{"IN", "123456789012", "abcd0001234", "123456789012/ABCD0001234"},
	} {
		accountNumber, bankCode, err := parseBankAccount(testCase.country, fundingapi.Beneficiary{AccountNumber: testCase.accountNumber, BankCode: testCase.bankCode})

		require.NoError(t, err, testCase)
		require.Equal(t, testCase.expected, accountNumber+"/"+bankCode)
	}
}

func TestParseBankAccount_RejectsWrongChecksumCountryOrFormat(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ country, accountNumber, bankCode string }{
		{"DE", "DE89370400440532013001", ""},
		{"ES", "DE89370400440532013000", ""},
		{"MX", "032180000118359718", ""},
		{"US", "0012345", "111000026"},
		{"PH", "1234567890", ""},
	} {
		_, _, err := parseBankAccount(testCase.country, fundingapi.Beneficiary{AccountNumber: testCase.accountNumber, BankCode: testCase.bankCode})

		require.ErrorIs(t, err, ErrBankAccountInvalid, testCase)
	}
}
