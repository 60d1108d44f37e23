package loans

import (
	"flag"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var testDisbursalDate = time.Date(2027, time.January, 31, 0, 0, 0, 0, time.UTC)

// TestMain makes the property test repeatable. The -rapid.seed flag overrides the seed.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

func TestBuildSchedule_CalculatesAmounts(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		principalMinor        int64
		aprPercent            string
		expectedAmountsMinor  []int64
		expectedInterestMinor []int64
	}{
		"no interest":             {100_00, "0", []int64{33_33, 33_33, 33_34}, []int64{0, 0, 0}},
		"12 percent":              {1000_00, "12", []int64{340_02, 340_02, 340_03}, []int64{10_00, 6_70, 3_37}},
		"last instalment smaller": {200_00, "0", []int64{66_67, 66_67, 66_66}, []int64{0, 0, 0}},
		"half a cent rounds up":   {50_50, "12", []int64{51_01}, []int64{51}},
	} {
		t.Run(name, func(t *testing.T) {
			schedule, err := buildSchedule(test.principalMinor, decimal.RequireFromString(test.aprPercent), len(test.expectedAmountsMinor), testDisbursalDate)

			require.NoError(t, err)
			for index, actual := range schedule.toAPI(testDisbursalDate) {
				require.Equal(t, test.expectedAmountsMinor[index], actual.AmountMinor)
				require.Equal(t, test.expectedInterestMinor[index], actual.InterestMinor)
			}
		})
	}
}

func TestBuildSchedule_UsesLastDayOfShorterMonths(t *testing.T) {
	t.Parallel()
	schedule, err := buildSchedule(100_00, decimal.Zero, 3, testDisbursalDate)
	require.NoError(t, err)

	var actual []string
	for _, instalment := range schedule {
		actual = append(actual, instalment.DueDate.Format(time.DateOnly))
	}

	require.Equal(t, []string{"2027-02-28", "2027-03-31", "2027-04-30"}, actual)
}

func TestBuildSchedule_RejectsPrincipalTooSmallForTerm(t *testing.T) {
	t.Parallel()
	_, err := buildSchedule(7, decimal.Zero, 12, testDisbursalDate)

	require.ErrorIs(t, err, ErrTermTooLong)
}

func TestSchedule_PayoffReturnsPrincipalAndAtMostScheduledInterest(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		principalMinor := rapid.Int64Range(1000_00, 1e13).Draw(t, "principalMinor")
		aprPercent := decimal.New(rapid.Int64Range(0, 100_00).Draw(t, "aprBasisPoints"), -2)
		schedule, err := buildSchedule(principalMinor, aprPercent, rapid.IntRange(1, maxTermMonths).Draw(t, "termMonths"), testDisbursalDate)
		require.NoError(t, err)
		today, paidMinor := testDisbursalDate, int64(0)

		for range rapid.IntRange(0, 8).Draw(t, "paymentCount") {
			payoffMinor := schedule.waiveFutureInterest(testDisbursalDate, today).sumRemainingMinor()
			amountMinor := rapid.Int64Range(0, payoffMinor-1).Draw(t, "amountMinor")
			schedule.applyPayment(amountMinor)
			paidMinor += amountMinor
			today = today.AddDate(0, 0, rapid.IntRange(0, 400).Draw(t, "dayCount"))
		}
		closed := schedule.waiveFutureInterest(testDisbursalDate, today)
		paidMinor += closed.sumRemainingMinor()
		closed.applyPayment(closed.sumRemainingMinor())

		require.Empty(t, closed.listUnpaid())
		require.Equal(t, principalMinor+closed.sumInterestMinor(), paidMinor)
		require.LessOrEqual(t, closed.sumInterestMinor(), schedule.sumInterestMinor())
	})
}
