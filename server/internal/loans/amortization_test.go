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

func newAmortization(principalMinor int64, aprPercent string, termMonths int) amortization {
	return amortization{principalMinor, decimal.RequireFromString(aprPercent), termMonths, testDisbursalDate, map[int]int64{}}
}

func requireAmounts(t *testing.T, expectedAmountsMinor, expectedInterestMinor []int64, schedule Schedule) {
	t.Helper()
	var actualAmountsMinor, actualInterestMinor []int64
	for _, instalment := range schedule.toAPI(testDisbursalDate) {
		actualAmountsMinor = append(actualAmountsMinor, instalment.AmountMinor)
		actualInterestMinor = append(actualInterestMinor, instalment.InterestMinor)
	}
	require.Equal(t, expectedAmountsMinor, actualAmountsMinor)
	require.Equal(t, expectedInterestMinor, actualInterestMinor)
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
			schedule := newAmortization(test.principalMinor, test.aprPercent, len(test.expectedAmountsMinor)).buildSchedule()

			requireAmounts(t, test.expectedAmountsMinor, test.expectedInterestMinor, schedule)
		})
	}
}

func TestBuildSchedule_UsesLastDayOfShorterMonths(t *testing.T) {
	t.Parallel()
	schedule := newAmortization(100_00, "0", 3).buildSchedule()

	var actual []string
	for _, instalment := range schedule {
		actual = append(actual, instalment.DueDate.Format(time.DateOnly))
	}

	require.Equal(t, []string{"2027-02-28", "2027-03-31", "2027-04-30"}, actual)
}

// The loan is 1,000.00 at 1% a month, and its first month has 28 days.
func TestBuildSchedule_ChargesInterestOnDailyDebt(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		repaidMinorByDay      map[int]int64
		expectedAmountsMinor  []int64
		expectedInterestMinor []int64
	}{
		// 1% of 600.00, of 606.00 and of 332.02.
		"on the day of disbursal": {map[int]int64{0: 400_00}, []int64{340_02, 340_02, 335_34}, []int64{6_00, 6_06, 3_32}},
		// 1% of the average of 1,000.00 and 800.00, of 668.98 and of 335.65.
		"halfway through a month": {map[int]int64{14: 200_00}, []int64{340_02, 340_02, 339_01}, []int64{9_00, 6_69, 3_36}},
		"all but one cent":        {map[int]int64{0: 999_99}, []int64{340_02, 340_02, 319_96}, []int64{0, 0, 0}},
		"on the due date":         {map[int]int64{28: 340_02}, []int64{340_02, 340_02, 340_03}, []int64{10_00, 6_70, 3_37}},
		"late":                    {map[int]int64{45: 340_02}, []int64{340_02, 340_02, 340_03}, []int64{10_00, 6_70, 3_37}},
	} {
		t.Run(name, func(t *testing.T) {
			loan := newAmortization(1000_00, "12", 3)
			loan.repaidMinorByDay = test.repaidMinorByDay

			requireAmounts(t, test.expectedAmountsMinor, test.expectedInterestMinor, loan.buildSchedule())
		})
	}
}

func TestCheckTerm_RejectsPrincipalTooSmallForTerm(t *testing.T) {
	t.Parallel()
	for _, principalMinor := range []int64{5, 7} {
		require.ErrorIs(t, newAmortization(principalMinor, "0", 12).checkTerm(), ErrTermTooLong)
	}
}

// drawPartlyRepaidLoan returns a loan, a date from its last repayment on, and the amount repaid.
func drawPartlyRepaidLoan(t *rapid.T) (loan amortization, today time.Time, repaidMinor int64) {
	aprPercent := decimal.New(rapid.Int64Range(0, 100_00).Draw(t, "aprBasisPoints"), -2)
	loan = newAmortization(rapid.Int64Range(1000_00, 1e13).Draw(t, "principalMinor"), aprPercent.String(), rapid.IntRange(1, maxTermMonths).Draw(t, "termMonths"))
	today = testDisbursalDate
	for range rapid.IntRange(0, 8).Draw(t, "paymentCount") {
		repaidMinor += drawPartialRepayment(t, loan, today)
		today = today.AddDate(0, 0, rapid.IntRange(0, 400).Draw(t, "dayCount"))
	}
	return loan, today, repaidMinor
}

func drawPartialRepayment(t *rapid.T, loan amortization, today time.Time) int64 {
	amountMinor := rapid.Int64Range(0, loan.buildScheduleUntil(today).sumRemainingMinor()-1).Draw(t, "amountMinor")
	loan.repaidMinorByDay[loan.getDayIndex(today)] += amountMinor
	return amountMinor
}

func TestPayoff_CoversExactlyPrincipalAndInterest(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		loan, today, repaidMinor := drawPartlyRepaidLoan(t)
		payoffMinor := loan.buildScheduleUntil(today).sumRemainingMinor()

		loan.repaidMinorByDay[loan.getDayIndex(today)] += payoffMinor

		closed := loan.buildScheduleUntil(today)
		require.Empty(t, closed.listUnpaid())
		require.Equal(t, loan.principalMinor+closed.sumInterestMinor(), repaidMinor+payoffMinor)
	})
}

func TestPartialRepayment_NeverRaisesInterest(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		loan, today, _ := drawPartlyRepaidLoan(t)
		previousInterestMinor := loan.buildSchedule().sumInterestMinor()

		drawPartialRepayment(t, loan, today)

		require.LessOrEqual(t, loan.buildSchedule().sumInterestMinor(), previousInterestMinor)
	})
}

func TestPartialRepayment_LeavesScheduleAtLeastAsHighAsPayoff(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		loan, today, _ := drawPartlyRepaidLoan(t)

		payoffMinor := loan.buildScheduleUntil(today).sumRemainingMinor()

		require.Positive(t, payoffMinor)
		require.GreaterOrEqual(t, loan.buildSchedule().sumRemainingMinor(), payoffMinor)
	})
}
