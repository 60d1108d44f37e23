package assistant_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func getSpendingMinor(user *apptest.User, query string) int64 {
	return apptest.DecodeBody[assistantapi.SpendingSummary](user.Get("/assistant/spending?" + query)).Total.AmountMinor
}

func TestGetSpendingSummary_AppliesFilters(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 100_00), money.New(money.JPY, 1600))
	maya.SendMoney(server.CreateUser("Léo"), money.New(money.EUR, 30_00))
	server.Clock.Advance(11 * time.Hour) // Midnight in Berlin.
	maya.SendMoney(server.CreateUser("Aiko"), money.New(money.JPY, 1600))

	for query, expectedMinor := range map[string]int64{
		"from=2027-01-01&to=2027-01-31":              40_00,
		"from=2027-01-08&to=2027-01-08":              30_00,
		"from=2027-01-09&to=2027-01-09":              10_00,
		"from=2027-01-01&to=2027-01-31&search=leo":   30_00,
		"from=2027-01-01&to=2027-01-31&currency=JPY": 1600,
		"from=2027-01-01&to=2027-01-31&type=bill":    0,
	} {
		require.Equal(t, expectedMinor, getSpendingMinor(maya, query), query)
	}
}

func TestGetSpendingSummary_ExcludesFailedPayments(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 100_00))
	maya.SendMoney(server.CreateUser("Leo"), money.New(money.EUR, 200_00)).RequireProblem("insufficient_funds")

	require.Zero(t, getSpendingMinor(maya, "from=2027-01-01&to=2027-01-31"))
}

func TestGetSpendingSummary_ExcludesExchanges(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya", money.New(money.EUR, 100_00))
	quote := maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))
	apptest.DecodeBody[walletapi.Transaction](maya.Pay("/exchanges", map[string]any{"quoteId": quote.ID}))

	require.Zero(t, getSpendingMinor(maya, "from=2027-01-01&to=2027-01-31"))
}

func TestGetSpendingSummary_RejectsReversedPeriod(t *testing.T) {
	t.Parallel()

	apptest.NewServer(t).CreateUser("Maya").Get("/assistant/spending?from=2027-01-02&to=2027-01-01").RequireProblem("invalid_request")
}
