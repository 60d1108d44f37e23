package ledger_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

var reportPaths = []string{
	"/statement?currency=EUR&firstDate=2027-03-28&lastDate=2027-03-31",
	"/statement?currency=EUR&firstDate=2027-01-01&lastDate=2027-12-31",
	"/spending?currency=EUR&lastMonth=2027-04",
	"/assistant/spending?from=2027-03-27&to=2027-03-28",
	"/widgets/balance-history",
}

type reportFixture struct {
	*apptest.Server
	t         *testing.T
	maya, leo *apptest.User
	transfers []walletapi.Transaction
}

// newReportFixture has Maya pay every 7 hours across a daylight saving change and the end of a month.
func newReportFixture(t *testing.T) *reportFixture {
	t.Helper()
	server := apptest.NewServer(t)
	server.Clock.SetTime(time.Date(2027, time.March, 26, 23, 0, 0, 0, time.UTC))
	f := &reportFixture{Server: server, t: t, maya: server.CreateUser("Maya", money.New(money.EUR, 100_000)), leo: server.CreateUser("Leo")}
	f.maya.SendMoney(f.leo, money.New(money.EUR, 200_000))
	f.sendTransfers(24)
	return f
}

func (f *reportFixture) sendTransfers(transferCount int64) {
	for index := range transferCount {
		f.transfers = append(f.transfers, apptest.DecodeBody[walletapi.Transaction](f.maya.SendMoney(f.leo, money.New(money.EUR, 100+index))))
		f.Clock.Advance(7 * time.Hour)
	}
}

func (f *reportFixture) extendTotals() {
	require.NoError(f.t, f.App.Ledger.ExtendDailyTotals(f.t.Context(), f.maya.ID))
}

func (f *reportFixture) readReports() (bodies []string) {
	for _, path := range reportPaths {
		response := f.maya.Get(path)
		response.RequireStatus(http.StatusOK)
		bodies = append(bodies, string(response.Body))
	}
	return bodies
}

func (f *reportFixture) countTotalledUsers() (userCount int64) {
	require.NoError(f.t, f.App.DB.Conn(f.t.Context()).Table("daily_wallet_totals").Distinct("user_id").Count(&userCount).Error)
	return userCount
}

func (f *reportFixture) requireSameReportsWithoutTotals() {
	f.t.Helper()
	require.EqualValues(f.t, 1, f.countTotalledUsers())
	actual := f.readReports()
	f.ExecuteSQL("DELETE FROM daily_total_ranges")
	require.Equal(f.t, f.readReports(), actual)
}

func TestExtendDailyTotals_KeepsReportsAcrossRepeatedRuns(t *testing.T) {
	t.Parallel()
	fixture := newReportFixture(t)

	fixture.extendTotals()
	fixture.extendTotals()
	fixture.sendTransfers(8)
	fixture.extendTotals()

	fixture.requireSameReportsWithoutTotals()
}

func TestExtendDailyTotals_KeepsReportsAfterReversalOfTotalledPayment(t *testing.T) {
	t.Parallel()
	fixture := newReportFixture(t)
	fixture.extendTotals()
	transfer, err := fixture.App.Ledger.GetTransaction(t.Context(), fixture.maya.ID, fixture.transfers[0].ID)
	require.NoError(t, err)

	require.NoError(t, fixture.App.Ledger.Reverse(t.Context(), *transfer.PostingID))

	fixture.requireSameReportsWithoutTotals()
}

func TestReports_IgnoreTotalsOfAnotherTimeZone(t *testing.T) {
	t.Parallel()
	fixture := newReportFixture(t)
	fixture.extendTotals()

	fixture.maya.Patch("/me", map[string]string{"timeZone": "Asia/Manila"}).RequireStatus(http.StatusOK)

	fixture.requireSameReportsWithoutTotals()
}

func TestDailyTotalsJob_RebuildsAfterTimeZoneChange(t *testing.T) {
	t.Parallel()
	fixture := newReportFixture(t)
	fixture.extendTotals()
	fixture.maya.Patch("/me", map[string]string{"timeZone": "Asia/Manila"}).RequireStatus(http.StatusOK)

	fixture.RunJob("extend_daily_totals")

	var timeZones []string
	require.NoError(t, fixture.App.DB.Conn(t.Context()).Table("daily_total_ranges").Pluck("time_zone", &timeZones).Error)
	require.Equal(t, []string{"Asia/Manila"}, timeZones)
	fixture.requireSameReportsWithoutTotals()
}

func TestDailyTotalsJob_TotalsLongHistoriesOnly(t *testing.T) {
	t.Parallel()
	fixture := newReportFixture(t)
	for range 500 {
		fixture.maya.DepositMoney(money.New(money.EUR, 1))
	}

	fixture.RunJob("extend_daily_totals")

	require.EqualValues(t, 1, fixture.countTotalledUsers())
}

func TestVerify_ReportsPostingDatedWithinTotalledDays(t *testing.T) {
	t.Parallel()
	fixture := newReportFixture(t)
	fixture.extendTotals()
	defer fixture.ExecuteSQL("DELETE FROM daily_total_ranges")

	fixture.Clock.Advance(-72 * time.Hour)
	fixture.maya.DepositMoney(money.New(money.EUR, 1))

	require.ErrorContains(t, fixture.App.Ledger.Verify(t.Context()), "daily totals of user_id="+fixture.maya.ID.String())
}

func TestGetDayTimeZone_RequiresEveryBoundaryToStartADay(t *testing.T) {
	t.Parallel()
	midnight := time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)

	require.Equal(t, "UTC", ledger.GetDayTimeZone(midnight, midnight.Add(24*time.Hour)))
	require.Empty(t, ledger.GetDayTimeZone(midnight, midnight.Add(time.Hour)))
}
