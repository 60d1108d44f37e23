package loans_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/api/realtimeapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

func TestRepayLoan_PaysOldestInstalmentFirst(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()
	fixture.server.Clock.Advance(31 * day)

	fixture.repayLoan(loan, 400_00).RequireStatus(http.StatusCreated)

	actual := fixture.getLoan(loan).Instalments
	require.Equal(t, []int64{340_02, 59_98, 0}, []int64{actual[0].PaidMinor, actual[1].PaidMinor, actual[2].PaidMinor})
	require.EqualValues(t, 700_00, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestRepayLoan_OnScheduleClosesLoanAndBooksInterest(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()

	for index, dayCount := range []time.Duration{31, 28, 31} {
		fixture.server.Clock.Advance(dayCount * day)
		fixture.repayLoan(loan, loan.Instalments[index].AmountMinor).RequireStatus(http.StatusCreated)
	}

	require.EqualValues(t, "repaid", fixture.getLoan(loan).Status)
	require.EqualValues(t, 20_07, fixture.server.GetBalanceMinor(ledger.Account{Kind: ledger.KindFees}, money.EUR))
	require.Zero(t, fixture.server.GetBalanceMinor(ledger.Account{Kind: ledger.KindLoanBook, OwnerID: loan.ID}, money.EUR))
}

func TestRepayLoan_EarlyPartLowersInterestPaid(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()

	fixture.repayLoan(loan, 400_00).RequireStatus(http.StatusCreated)
	fixture.server.Clock.Advance(59 * day)
	fixture.repayLoan(loan, 280_04).RequireStatus(http.StatusCreated)
	fixture.server.Clock.Advance(31 * day)
	fixture.repayLoan(loan, 335_34).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 15_38, fixture.server.GetBalanceMinor(ledger.Account{Kind: ledger.KindFees}, money.EUR))
	require.Zero(t, fixture.server.GetBalanceMinor(ledger.Account{Kind: ledger.KindLoanBook, OwnerID: loan.ID}, money.EUR))
}

func TestRepayLoan_RemovesInstalmentsThatSavedInterestCovers(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	terms := newTerms(3000_00)
	terms.TermMonths = 24
	loan := apptest.DecodeBody[loansapi.Loan](fixture.maya.Pay("/loans", terms))
	fixture.approveLoan(loan).RequireStatus(http.StatusOK)

	fixture.repayLoan(loan, 2999_99).RequireStatus(http.StatusCreated)

	// Without interest, 3,000.00 is 21 instalments of 141.22 and one of 34.38.
	actual := fixture.getLoan(loan).Instalments
	require.Len(t, actual, 22)
	require.EqualValues(t, 34_38, actual[21].AmountMinor)
}

func TestRepayLoan_InFullWaivesInterestThatHasNotAccrued(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()
	// All of the first month's 10.00, and 14 of 28 days of the second month's 6.70.
	fixture.server.Clock.Advance(45 * day)

	fixture.repayLoan(loan, 1013_35).RequireStatus(http.StatusCreated)

	actual := fixture.getLoan(loan)
	require.EqualValues(t, "repaid", actual.Status)
	require.EqualValues(t, 13_35, actual.InterestMinor)
}

func TestGetLoan_CreditsPrepaidInterestToPayoff(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()

	fixture.repayLoan(loan, 680_04).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 319_96, fixture.getLoan(loan).PayoffMinor)
}

func TestRepayLoan_RejectsMoreThanPayoff(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)

	actual := fixture.repayLoan(fixture.createActiveLoan(), 1000_01).RequireProblem("loan_payoff_mismatch")

	require.Equal(t, map[string]any{"currency": "EUR", "amountMinor": 1000_00.0}, actual.Parameters["payoff"])
}

func TestRepayLoan_RejectsPayoffAmountOfEarlierDay(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()
	fixture.server.Clock.Advance(day)

	fixture.sendRepayment(loan, loansapi.LoanRepayment{AmountMinor: 1000_00, IsPayoff: new(true)}).RequireProblem("loan_payoff_mismatch")
}

func TestRepayLoan_ConcurrentPayoffsDebitOnce(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.maya.DepositMoney(money.New(money.EUR, 5000_00))
	loan := fixture.createActiveLoan()

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return fixture.repayLoan(loan, 1000_00) })

	require.Equal(t, map[string]int{"ok": 1, "loan_not_repayable": 3}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 5100_00, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestRepayLoan_InsufficientFundsLeaveScheduleUnchanged(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()
	fixture.maya.SendMoney(fixture.server.CreateUser("Leo"), money.New(money.EUR, 1000_00))

	fixture.repayLoan(loan, 340_02).RequireProblem("insufficient_funds")

	require.Equal(t, loan, fixture.getLoan(loan))
}

func TestRepayLoan_ConvertsFromAnotherBalance(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.maya.DepositMoney(money.New(money.JPY, 20_000))
	loan := fixture.createActiveLoan()
	quote := fixture.maya.CreateQuote(money.JPY, money.New(money.EUR, 100_00))

	fixture.sendRepayment(loan, loansapi.LoanRepayment{AmountMinor: 100_00, QuoteID: &quote.ID}).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 3_936, fixture.maya.GetBalanceMinor(money.JPY))
	require.EqualValues(t, 900_00, fixture.getLoan(loan).PayoffMinor)
}

func TestInstalment_IsLateAfterMidnightInTimeZoneOfDisbursal(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.maya.Patch("/me", map[string]string{"timeZone": "Asia/Manila"}).RequireStatus(http.StatusOK)
	loan := fixture.createActiveLoan()
	fixture.maya.Patch("/me", map[string]string{"timeZone": "America/Los_Angeles"}).RequireStatus(http.StatusOK)
	manilaMidnight := time.Date(2027, time.February, 8, 16, 0, 0, 0, time.UTC)

	fixture.server.Clock.Advance(manilaMidnight.Sub(apptest.StartTime) - time.Second)
	before := fixture.getLoan(loan)
	fixture.server.Clock.Advance(time.Second)
	after := fixture.getLoan(loan)

	require.Equal(t, []string{"active", "due"}, []string{string(before.Status), string(before.NextInstalment.Status)})
	require.Equal(t, []string{"overdue", "late"}, []string{string(after.Status), string(after.NextInstalment.Status)})
}

func TestNotifyOverdueLoans_NotifiesOnce(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.createActiveLoan()
	fixture.server.Clock.Advance(40 * day)
	socket := fixture.maya.ConnectSocket()

	fixture.server.RunJob("notify_overdue_loans")
	fixture.server.RunJob("notify_overdue_loans")

	require.Equal(t, []string{"loans"}, apptest.WaitForEvent[realtimeapi.QueryInvalidation](socket, "queries:invalidate").Roots)
	socket.RequireNoEvent("queries:invalidate")
}

func TestListUnpaidInstalments_ReturnsRemainders(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.repayLoan(fixture.createActiveLoan(), 400_00)

	actual, err := fixture.server.App.Loans.ListUnpaidInstalments(t.Context(), fixture.maya.ID)

	require.NoError(t, err)
	require.Len(t, actual, 2)
	require.Equal(t, money.New(money.EUR, 280_04), actual[0].Remaining)
	require.Equal(t, time.Date(2027, time.March, 8, 0, 0, 0, 0, time.UTC), actual[0].DueDate)
}

func TestListUnpaidInstalments_KeepsIDsAcrossRepayment(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()
	before, err := fixture.server.App.Loans.ListUnpaidInstalments(t.Context(), fixture.maya.ID)
	require.NoError(t, err)

	fixture.repayLoan(loan, 400_00).RequireStatus(http.StatusCreated)

	after, err := fixture.server.App.Loans.ListUnpaidInstalments(t.Context(), fixture.maya.ID)
	require.NoError(t, err)
	require.Equal(t, before[2].ID, after[1].ID)
}

func TestChangeHook_FailureRollsRepaymentBack(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()
	fixture.server.App.Loans.AddChangeHook(func(context.Context, uuid.UUID) error { return errors.New("hook failed") })

	fixture.repayLoan(loan, 100_00).RequireProblem("internal_error")

	require.EqualValues(t, 1100_00, fixture.maya.GetBalanceMinor(money.EUR))
}
