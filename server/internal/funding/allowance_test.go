package funding_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/money"
)

func getRemainingMinor(user *apptest.User, direction, currency string) int64 {
	response := user.Get("/funding-allowance?country=DE&direction=" + direction + "&currency=" + currency)
	return apptest.DecodeBody[fundingapi.FundingAllowance](response).Remaining.AmountMinor
}

func TestDailyLimit_RejectionNamesRemainingAllowance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.maya.Pay("/top-ups", f.buildCardRequest(1800_00, 9_00)).RequireStatus(http.StatusCreated)

	rejection := f.maya.Pay("/top-ups", f.buildCardRequest(200_01, 1_01)).RequireProblem("daily_limit_exceeded")

	require.Equal(t, map[string]any{"currency": "EUR", "amountMinor": 200_00.0}, rejection.Parameters["remaining"])
}

func TestDailyLimit_HoldsForConcurrentPendingPayments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusPending})

	for _, path := range []string{"/top-ups", "/cash-outs"} {
		responses := apptest.RunConcurrently(10, func(int) *apptest.Response { return f.maya.Pay(path, f.buildCardRequest(500_00, 2_50)) })

		require.Equal(t, map[string]int{"ok": 4, "daily_limit_exceeded": 6}, apptest.CountOutcomes(responses))
	}
}

func TestDailyLimit_IsPerUserAndDirection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.maya.Pay("/top-ups", f.buildCardRequest(200_00, 1_00)).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 1800_00, getRemainingMinor(f.maya, "topup", "EUR"))
	require.EqualValues(t, 2000_00, getRemainingMinor(f.maya, "cashout", "EUR"))
	require.EqualValues(t, 2000_00, getRemainingMinor(f.CreateUser("Leo"), "topup", "EUR"))
}

func TestDailyLimit_IgnoresDeclinedPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusDeclined})

	f.maya.Pay("/top-ups", f.buildCardRequest(200_00, 1_00)).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 2000_00, getRemainingMinor(f.maya, "topup", "EUR"))
}

func TestDailyLimit_ResetsAtMidnightInCountryTimeZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.maya.Pay("/top-ups", f.buildCardRequest(2000_00, 10_00)).RequireStatus(http.StatusCreated)

	f.Clock.SetTime(time.Date(2027, time.January, 8, 22, 59, 59, 0, time.UTC))
	require.Zero(t, getRemainingMinor(f.maya, "topup", "EUR"))
	f.Clock.Advance(time.Second)
	require.EqualValues(t, 2000_00, getRemainingMinor(f.maya, "topup", "EUR"))
}

func TestDailyLimit_CountsOtherCurrencyRoundedUp(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildCardRequest(16_001, 81)
	request.Currency = money.JPY

	f.maya.Pay("/top-ups", request).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 1899_99, getRemainingMinor(f.maya, "topup", "EUR"))
	require.EqualValues(t, 303_998, getRemainingMinor(f.maya, "topup", "JPY"))
}

func TestDailyLimit_CountsPaymentsThroughOtherCountries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.maya.Pay("/top-ups", f.buildCardRequest(1800_00, 9_00)).RequireStatus(http.StatusCreated)

	response := f.maya.Get("/funding-allowance?country=US&direction=topup&currency=USD")

	// EUR 1,800.00 at 1.082 is USD 1,947.60.
	require.EqualValues(t, 2500_00-1947_60, apptest.DecodeBody[fundingapi.FundingAllowance](response).Remaining.AmountMinor)
}
