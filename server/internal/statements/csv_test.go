package statements

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/api"
	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/walletapi"
)

func TestEscapeText_KeepsCellsAsText(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"=1+1":              "'=1+1",
		"+49 171":           "'+49 171",
		"-2+3":              "'-2+3",
		"@SUM(A1)":          "'@SUM(A1)",
		" =A1":              "' =A1",
		"＝A1":               "'＝A1",
		"rent;=A1":          "rent;'=A1",
		"rent\n=A1":         "rent\n'=A1",
		"0012":              "'0012",
		"1/2":               "'1/2",
		"1e5":               "'1e5",
		"TRUE":              "'TRUE",
		"Thanks, @leo":      "Thanks, @leo",
		"2 tickets, 50%":    "2 tickets, 50%",
		`Счёт "май" - 2027`: `Счёт "май" - 2027`,
		"":                  "",
	} {
		require.Equal(t, expected, escapeText(input))
	}
}

func TestCSVLocales_CoverEveryLanguageAndType(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)

	for _, language := range contract.Components.Schemas["Language"].Value.Enum {
		labels := csvLocales[commonapi.Language(language.(string))].typeLabels
		for _, transactionType := range contract.Components.Schemas["TransactionType"].Value.Enum {
			require.NotEmpty(t, labels[walletapi.TransactionType(transactionType.(string))], "language=%s type=%s", language, transactionType)
		}
	}
}
