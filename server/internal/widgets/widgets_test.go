package widgets_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/widgetsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

var sampleLayout = widgetsapi.WidgetLayout{Widgets: []widgetsapi.Widget{{Type: "parcels", Color: "red"}, {Type: "balances", Color: "blue"}}}

func getTotalsMinor(user *apptest.User) []int64 {
	return apptest.DecodeBody[widgetsapi.BalanceHistory](user.Get("/widgets/balance-history")).TotalsMinor
}

func TestSaveWidgetLayout_ReplacesLayoutOnEveryDevice(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	maya.Put("/widgets", widgetsapi.WidgetLayout{Widgets: []widgetsapi.Widget{}}).RequireStatus(http.StatusOK)

	maya.Put("/widgets", sampleLayout).RequireStatus(http.StatusOK)

	require.Equal(t, sampleLayout, apptest.DecodeBody[widgetsapi.WidgetLayout](maya.CreateSession().Get("/widgets")))
}

func TestGetWidgetLayout_OmitsAnotherUsersWidgets(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	server.CreateUser("Maya").Put("/widgets", sampleLayout).RequireStatus(http.StatusOK)

	require.Empty(t, apptest.DecodeBody[widgetsapi.WidgetLayout](server.CreateUser("Leo").Get("/widgets")).Widgets)
}

func TestSaveWidgetLayout_RejectsDuplicateType(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	maya.Put("/widgets", widgetsapi.WidgetLayout{Widgets: slices.Repeat(sampleLayout.Widgets, 2)}).RequireProblem("invalid_request")
}

func TestGetBalanceHistory_ClosesEachDayAtLocalMidnight(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 100_00))
	server.Clock.Advance(11 * time.Hour) // Midnight in Berlin.
	maya.SendMoney(server.CreateUser("Leo"), money.New(money.EUR, 30_00))
	server.Clock.Advance(48 * time.Hour)
	maya.DepositMoney(money.New(money.JPY, 1600))

	require.Equal(t, append(make([]int64, 26), 100_00, 70_00, 70_00, 80_00), getTotalsMinor(maya))
}

func TestGetBalanceHistory_IncludesMoneyFromBeforeThePeriod(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 5_00))

	server.Clock.Advance(40 * 24 * time.Hour)

	require.Equal(t, slices.Repeat([]int64{5_00}, 30), getTotalsMinor(maya))
}

func TestGetBalanceHistory_IsEmptyWithoutRate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya", money.New(money.JPY, 1600))
	server.ExecuteSQL("DELETE FROM exchange_rates")

	require.Empty(t, getTotalsMinor(maya))
}
