package payments_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
)

var merchantAccount = ledger.Account{Kind: ledger.KindMerchant, OwnerID: uuid.New()}

func newPurchaseOrder(payer *apptest.User, amount money.Money) payments.Order {
	return payments.Order{PayerID: payer.ID, Type: walletapi.TransactionTypePurchase, Payee: merchantAccount, Amount: amount, Title: "Corner Bakery"}
}

func executeOrder(ctx context.Context, server *apptest.Server, order payments.Order) error {
	_, err := server.App.Payments.Execute(payments.WithNewKey(ctx), order.PayerID, func(ctx context.Context) (ledger.Transaction, error) {
		return server.App.Payments.PayOrder(ctx, order)
	})
	return err
}

func TestPayOrder_CreditsOneSystemAccountConcurrently(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	orders := make([]payments.Order, 20)
	for index := range orders {
		orders[index] = newPurchaseOrder(server.CreateUser("Customer", money.New(money.EUR, 5_00)), money.New(money.EUR, 5_00))
	}

	errs := apptest.RunConcurrently(len(orders), func(index int) error { return executeOrder(t.Context(), server, orders[index]) })

	require.NoError(t, errors.Join(errs...))
	require.EqualValues(t, 100_00, server.GetBalanceMinor(merchantAccount, money.EUR))
}

func TestPayOrder_ChargesFeeOnTop(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 100_00))
	order := newPurchaseOrder(maya, money.New(money.EUR, 10_00))
	order.FeeMinor = 50

	require.NoError(t, executeOrder(t.Context(), server, order))

	require.EqualValues(t, 10_50, maya.ListTransactions()[0].TotalMinor)
	require.EqualValues(t, 89_50, maya.GetBalanceMinor(money.EUR))
	require.EqualValues(t, 10_00, server.GetBalanceMinor(merchantAccount, money.EUR))
}

func TestPayOrder_ConvertsAmountAndFeeByOneQuote(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 100_00))
	order := newPurchaseOrder(maya, money.New(money.JPY, 1500))
	order.FeeMinor = 100
	order.QuoteID = new(maya.CreateQuote(money.EUR, money.New(money.JPY, 1600)).ID)

	require.NoError(t, executeOrder(t.Context(), server, order))

	require.EqualValues(t, 89_96, maya.GetBalanceMinor(money.EUR))
	require.EqualValues(t, 1500, server.GetBalanceMinor(merchantAccount, money.JPY))
	require.EqualValues(t, 100, server.GetBalanceMinor(ledger.Account{Kind: ledger.KindFees}, money.JPY))
}

func TestPayOrder_DebitsPendingOrder(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 100_00))
	order := newPurchaseOrder(maya, money.New(money.EUR, 10_00))
	order.IsPending = true

	require.NoError(t, executeOrder(t.Context(), server, order))

	require.Equal(t, ledger.StatusPending, maya.ListTransactions()[0].Status)
	require.EqualValues(t, 90_00, maya.GetBalanceMinor(money.EUR))
}
