package callbilling_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const purchasePath = "/call-credit/purchases"

func buyCredit(user *apptest.User, amount money.Money) *apptest.Response {
	return user.Pay(purchasePath, callbillingapi.CallCreditPurchase{Currency: amount.Currency, AmountMinor: amount.AmountMinor})
}

func TestBuyCallCredit_DebitsWalletOncePerKey(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya", money.New(money.EUR, 20_00))
	key, purchase := uuid.New(), callbillingapi.CallCreditPurchase{Currency: money.EUR, AmountMinor: 5_00}

	maya.PayWithKey(key, purchasePath, purchase).RequireStatus(http.StatusCreated)
	maya.PayWithKey(key, purchasePath, purchase).RequireStatus(http.StatusCreated)

	require.Equal(t, money.New(money.EUR, 5_00), getAccount(maya).Credit)
	require.EqualValues(t, 15_00, maya.GetBalanceMinor(money.EUR))
}

func TestBuyCallCredit_ConvertsFromAnotherBalance(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya", money.New(money.JPY, 2000))
	quote := maya.CreateQuote(money.JPY, money.New(money.EUR, 10_00))

	maya.Pay(purchasePath, callbillingapi.CallCreditPurchase{Currency: money.EUR, AmountMinor: 10_00, QuoteID: &quote.ID}).
		RequireStatus(http.StatusCreated)

	require.Equal(t, money.New(money.EUR, 10_00), getAccount(maya).Credit)
	require.EqualValues(t, 393, maya.GetBalanceMinor(money.JPY), "1,600 JPY and a fee of 7")
}

func TestBuyCallCredit_RejectsInsufficientFunds(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya", money.New(money.EUR, 4_99))

	buyCredit(maya, money.New(money.EUR, 5_00)).RequireProblem("insufficient_funds")

	require.Zero(t, getAccount(maya).Credit.AmountMinor)
}

func TestBuyCallCredit_RejectsCurrencyOtherThanRateTables(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya", money.New(money.USD, 20_00))

	buyCredit(maya, money.New(money.USD, 5_00)).RequireProblem("call_currency_mismatch")
}

func TestReturnCredit_RefundsRemainingCreditOnce(t *testing.T) {
	t.Parallel()
	server := newServerWithRates(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 20_00))
	buyCredit(maya, money.New(money.EUR, 8_40)).RequireStatus(http.StatusCreated)

	errs := apptest.RunConcurrently(3, func(int) error { return server.App.CallBilling.ReturnCredit(t.Context(), maya.ID) })

	require.Equal(t, []error{nil, nil, nil}, errs)
	require.Zero(t, getAccount(maya).Credit.AmountMinor)
	require.EqualValues(t, 20_00, maya.GetBalanceMinor(money.EUR))
	require.Equal(t, walletapi.TransactionTypeRefund, maya.ListTransactions()[0].Type)
}
