package wallet_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

// createHistory returns a user whose transactions have the amounts 3, 2, 1, 500, 100, newest first.
func createHistory(t *testing.T) (maya, zoe *apptest.User) {
	t.Helper()
	server := apptest.NewServer(t)
	maya = server.CreateUser("Maya", money.New(money.EUR, 100), money.New(money.JPY, 500))
	zoe = server.CreateUser("Zoë Müller")
	leo := server.CreateUser("Leo")
	for _, request := range []transfersapi.TransferRequest{
		{RecipientID: zoe.ID, Currency: money.EUR, AmountMinor: 1},
		{RecipientID: leo.ID, Currency: money.JPY, AmountMinor: 2, Note: new("Café au lait")},
		{RecipientID: leo.ID, Currency: money.EUR, AmountMinor: 3, Note: new("50% of rent")},
	} {
		server.Clock.Advance(time.Minute)
		maya.Pay("/transfers", request).RequireStatus(http.StatusCreated)
	}
	return maya, zoe
}

func listAmounts(user *apptest.User, query string) (amountsMinor []int64, nextCursor *string) {
	page := apptest.DecodeBody[walletapi.TransactionPage](user.Get("/transactions?" + query))
	for _, transaction := range page.Items {
		amountsMinor = append(amountsMinor, transaction.AmountMinor)
	}
	return amountsMinor, page.NextCursor
}

func TestListTransactions_AppliesFiltersAndSearch(t *testing.T) {
	t.Parallel()
	maya, zoe := createHistory(t)
	reference := maya.ListTransactions()[1].Reference

	for query, expected := range map[string][]int64{
		"":                                     {3, 2, 1, 500, 100},
		"search=":                              {3, 2, 1, 500, 100},
		"currency=JPY":                         {2, 500},
		"type=topup":                           {500, 100},
		"currency=EUR&type=transfer_out":       {3, 1},
		"search=ZOE+mull":                      {1},
		"search=%40" + zoe.Handle:              {1},
		"search=cafe":                          {2},
		"search=%25":                           {3},
		"search=leo&currency=EUR":              {3},
		"search=" + strings.ToLower(reference): {2},
		"search=" + reference[3:7]:             {2},
		"search=no+match+here":                 nil,
	} {
		actual, _ := listAmounts(maya, query)
		require.Equal(t, expected, actual, "query=%s", query)
	}
}

func TestListTransactions_SearchesOnlyOwnTransactions(t *testing.T) {
	t.Parallel()
	maya, zoe := createHistory(t)

	for _, search := range []string{"rent", "leo", maya.ListTransactions()[0].Reference} {
		actual, _ := listAmounts(zoe, "search="+search)
		require.Empty(t, actual, "search=%s", search)
	}
}

func TestListTransactions_KeepsPagesStableAfterInsert(t *testing.T) {
	t.Parallel()
	maya, _ := createHistory(t)
	firstPage, cursor := listAmounts(maya, "limit=4")
	maya.DepositMoney(money.New(money.EUR, 9))

	secondPage, lastCursor := listAmounts(maya, "limit=4&cursor="+*cursor)

	require.Equal(t, []int64{3, 2, 1, 500}, firstPage)
	require.Equal(t, []int64{100}, secondPage)
	require.Nil(t, lastCursor)
}

func TestGetTransaction_HidesTransactionOfAnotherUser(t *testing.T) {
	t.Parallel()
	maya, zoe := createHistory(t)
	path := "/transactions/" + maya.ListTransactions()[0].ID.String()

	maya.Get(path).RequireStatus(http.StatusOK)
	zoe.Get(path).RequireProblem("not_found")
}
