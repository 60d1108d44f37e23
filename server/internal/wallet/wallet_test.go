package wallet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func TestOpenBalance_StartsAtZeroWithoutTransactions(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	wallet := apptest.DecodeBody[walletapi.Wallet](maya.Put("/wallet/balances/EUR", nil))

	require.Equal(t, []walletapi.Balance{{Currency: money.EUR, AmountMinor: 0, DisplayAmountMinor: new(int64(0))}}, wallet.Balances)
	require.Empty(t, maya.ListTransactions())
}

func TestOpenBalance_KeepsExistingBalance(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya", money.New(money.EUR, 5_00))

	maya.Put("/wallet/balances/EUR", nil).RequireStatus(http.StatusOK)

	require.EqualValues(t, 5_00, maya.GetBalanceMinor(money.EUR))
}

func TestGetWallet_TotalsInDisplayCurrency(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya", money.New(money.EUR, 5_00), money.New(money.JPY, 1600), money.New(money.USD, 1204_00))

	require.EqualValues(t, 1127_75, *apptest.DecodeBody[walletapi.Wallet](maya.Get("/wallet")).TotalMinor)
}

func TestGetWallet_OmitsTotalWithoutRate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 5_00), money.New(money.JPY, 1600))
	require.NoError(t, server.App.DB.Conn(t.Context()).Exec("DELETE FROM exchange_rates").Error)

	require.Nil(t, apptest.DecodeBody[walletapi.Wallet](maya.Get("/wallet")).TotalMinor)
}
