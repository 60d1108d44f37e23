package money_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/api"
	"tidewire/server/internal/money"
)

func TestString_UsesISO4217Exponent(t *testing.T) {
	t.Parallel()
	require.Equal(t, "12340 JPY", money.New(money.JPY, 12340).String())
	require.Equal(t, "123.40 EUR", money.New(money.EUR, 12340).String())
	require.Equal(t, "12.340 KWD", money.New(money.KWD, 12340).String())
}

func TestGetExponent_IsTwoExceptForJPYAndKWD(t *testing.T) {
	t.Parallel()
	for _, currency := range money.ListCurrencies() {
		if currency != money.JPY && currency != money.KWD {
			require.EqualValues(t, 2, currency.GetExponent(), currency)
		}
	}
}

func TestGetCountryCurrency_FallsBackToUSD(t *testing.T) {
	t.Parallel()
	require.Equal(t, money.PHP, money.GetCountryCurrency("PH"))
	require.Equal(t, money.USD, money.GetCountryCurrency("BR"))
}

func TestListCurrencies_MatchesContract(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)

	require.Equal(t, fmt.Sprint(contract.Components.Schemas["CurrencyCode"].Value.Enum), fmt.Sprint(money.ListCurrencies()))
}
