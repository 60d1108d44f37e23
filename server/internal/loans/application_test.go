package loans_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

func TestPreviewLoan_ReturnsCostWithoutCreatingLoan(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)

	actual := apptest.DecodeBody[loansapi.LoanPreview](fixture.maya.Post("/loan-previews", newTerms(1000_00)))

	require.EqualValues(t, 20_07, actual.InterestMinor)
	require.Equal(t, "2027-02-08", actual.Instalments[0].DueDate.String())
	require.Empty(t, fixture.getOverview().Loans)
}

func TestCreateLoan_NeedsStaffDecisionByDefault(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)

	actual := fixture.applyForLoan(50_00)

	require.EqualValues(t, "applied", actual.Status)
	require.EqualValues(t, 100_00, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestCreateLoan_DisbursesOnlyBelowAutomaticApprovalAmount(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.importOffers("EUR,50,3000,12,3,24,500")
	leo := fixture.server.CreateUser("Leo")

	below := fixture.applyForLoan(499_99)
	atThreshold := apptest.DecodeBody[loansapi.Loan](leo.Pay("/loans", newTerms(500_00)))

	require.EqualValues(t, "active", below.Status)
	require.EqualValues(t, "applied", atThreshold.Status)
	require.EqualValues(t, 599_99, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestCreateLoan_CountsExistingDebtAgainstAutomaticApproval(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.importOffers("EUR,50,3000,12,3,24,500")
	fixture.applyForLoan(300_00)

	require.EqualValues(t, "applied", fixture.applyForLoan(300_00).Status)
}

func TestCreateLoan_RejectsTermsOutsideOffer(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)

	for terms, expectedCode := range map[loansapi.LoanTerms]string{
		newTerms(49_99):   "loan_below_minimum",
		newTerms(3000_01): "loan_limit_exceeded",
		{Currency: money.EUR, PrincipalMinor: 100_00, TermMonths: 25, AprPercent: "12"}:  "loan_offer_changed",
		{Currency: money.EUR, PrincipalMinor: 100_00, TermMonths: 3, AprPercent: "11.9"}: "loan_offer_changed",
		{Currency: money.GBP, PrincipalMinor: 100_00, TermMonths: 3, AprPercent: "12"}:   "loan_offer_changed",
	} {
		fixture.maya.Pay("/loans", terms).RequireProblem(expectedCode)
	}
}

func TestCreateLoan_HoldsLimitUnderConcurrency(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)

	responses := apptest.RunConcurrently(8, func(int) *apptest.Response { return fixture.maya.Pay("/loans", newTerms(1000_00)) })

	require.Equal(t, map[string]int{"ok": 3, "loan_limit_exceeded": 5}, apptest.CountOutcomes(responses))
}

func TestGetOverview_CountsLoansOfAllCurrenciesAgainstEachLimit(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.createActiveLoan()

	offers := fixture.getOverview().Offers

	require.EqualValues(t, 2000_00, offers[0].AvailableMinor)
	require.EqualValues(t, 1918_00, offers[1].AvailableMinor)
}

func TestCreateLoan_RepeatedKeyReturnsSameLoan(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.importOffers("EUR,50,3000,12,3,24,500")
	key := uuid.New()

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return fixture.maya.PayWithKey(key, "/loans", newTerms(100_00)) })

	require.Equal(t, map[string]int{"ok": 4}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 200_00, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestCreateLoan_RejectsRepeatedKeyWithOtherTerms(t *testing.T) {
	t.Parallel()
	fixture, key := newLoanFixture(t), uuid.New()
	fixture.maya.PayWithKey(key, "/loans", newTerms(100_00)).RequireStatus(http.StatusCreated)

	for _, terms := range []loansapi.LoanTerms{
		newTerms(101_00),
		{Currency: money.EUR, PrincipalMinor: 100_00, TermMonths: 6, AprPercent: "12"},
		{Currency: money.EUR, PrincipalMinor: 100_00, TermMonths: 3, AprPercent: "9"},
		{Currency: money.USD, PrincipalMinor: 100_00, TermMonths: 3, AprPercent: "12"},
	} {
		fixture.maya.PayWithKey(key, "/loans", terms).RequireProblem("idempotency_key_reused")
	}
	require.Len(t, fixture.getOverview().Loans, 1)
}

func TestCreateLoan_AcceptsKeyOfRejectedRequest(t *testing.T) {
	t.Parallel()
	fixture, key := newLoanFixture(t), uuid.New()
	fixture.maya.PayWithKey(key, "/loans", newTerms(3000_01)).RequireProblem("loan_limit_exceeded")

	fixture.maya.PayWithKey(key, "/loans", newTerms(100_00)).RequireStatus(http.StatusCreated)
}

func TestCreateLoan_RepeatedKeyReturnsLoanAfterOfferChange(t *testing.T) {
	t.Parallel()
	fixture, key := newLoanFixture(t), uuid.New()
	expected := apptest.DecodeBody[loansapi.Loan](fixture.maya.PayWithKey(key, "/loans", newTerms(100_00)))
	fixture.importOffers("EUR,50,3000,20,3,24,")

	actual := apptest.DecodeBody[loansapi.Loan](fixture.maya.PayWithKey(key, "/loans", newTerms(100_00)))

	require.Equal(t, expected, actual)
}

func TestCreateLoan_RejectsEleventhOpenLoan(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	for range 10 {
		fixture.applyForLoan(50_00)
	}

	fixture.maya.Pay("/loans", newTerms(50_00)).RequireProblem("loan_count_exceeded")
}

func TestCreateLoan_RejectsFrozenAccount(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	require.NoError(t, fixture.server.App.Ledger.FreezeUser(t.Context(), fixture.maya.ID, ledger.FreezeSourceUser))

	fixture.maya.Pay("/loans", newTerms(50_00)).RequireProblem("account_frozen")
}

func TestOverdueLoan_BlocksApplicationUntilPaid(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.createActiveLoan()
	fixture.server.Clock.Advance(32 * day)
	fixture.maya.Pay("/loans", newTerms(50_00)).RequireProblem("loan_overdue")

	fixture.repayLoan(loan, 340_02).RequireStatus(http.StatusCreated)

	fixture.maya.Pay("/loans", newTerms(50_00)).RequireStatus(http.StatusCreated)
}

func TestOverdueLoan_BlocksApproval(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	fixture.createActiveLoan()
	application := fixture.applyForLoan(50_00)
	fixture.server.Clock.Advance(32 * day)

	fixture.approveLoan(application).RequireProblem("loan_overdue")
}

func TestApproveLoan_DisbursesOnce(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.applyForLoan(1000_00)

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return fixture.approveLoan(loan) })

	require.Equal(t, map[string]int{"ok": 1, "loan_already_decided": 3}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 1100_00, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestApproveLoan_KeepsAcceptedRate(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.applyForLoan(1000_00)
	fixture.importOffers("EUR,50,3000,20,3,24,")

	actual := apptest.DecodeBody[loansapi.Loan](fixture.approveLoan(loan))

	require.EqualValues(t, 340_02, actual.NextInstalment.AmountMinor)
}

func TestApproveLoan_StartsScheduleAtDisbursal(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.applyForLoan(1000_00)
	fixture.server.Clock.Advance(23 * day)

	actual := apptest.DecodeBody[loansapi.Loan](fixture.approveLoan(loan))

	require.Equal(t, "2027-02-28", actual.NextInstalment.DueDate.String())
}

func TestRejectLoan_ShowsReason(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.applyForLoan(1000_00)

	fixture.staff.Post("/staff/loans/"+loan.ID.String()+"/rejection", loansapi.LoanRejection{Reason: "Account too new"}).RequireStatus(http.StatusOK)

	overview := fixture.getOverview()
	require.Equal(t, "Account too new", *overview.Loans[0].RejectionReason)
}

func TestRejectLoan_ReleasesLimit(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.applyForLoan(1000_00)

	fixture.staff.Post("/staff/loans/"+loan.ID.String()+"/rejection", loansapi.LoanRejection{Reason: "Account too new"}).RequireStatus(http.StatusOK)

	overview := fixture.getOverview()
	require.EqualValues(t, 3000_00, overview.Offers[0].AvailableMinor)
}

func TestWithdrawLoan_PreventsApproval(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	loan := fixture.applyForLoan(1000_00)

	fixture.maya.Post("/loans/"+loan.ID.String()+"/withdrawal", nil).RequireStatus(http.StatusOK)

	fixture.approveLoan(loan).RequireProblem("loan_already_decided")
}

func TestLoanRoutes_HideAnotherUsersLoan(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	path := "/loans/" + fixture.createActiveLoan().ID.String()
	leo := fixture.server.CreateUser("Leo", money.New(money.EUR, 10_00))

	leo.Get(path).RequireProblem("not_found")
	leo.Post(path+"/withdrawal", nil).RequireProblem("not_found")
	leo.Pay(path+"/repayments", loansapi.LoanRepayment{AmountMinor: 1}).RequireProblem("not_found")
}

func TestListStaffLoans_FiltersByDerivedStatus(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)
	overdue := fixture.createActiveLoan()
	fixture.server.Clock.Advance(20 * day)
	active, applied := fixture.createActiveLoan(), fixture.applyForLoan(50_00)
	fixture.server.Clock.Advance(20 * day)

	for status, expected := range map[string]loansapi.Loan{"overdue": overdue, "active": active, "applied": applied} {
		actual := apptest.DecodeBody[loansapi.StaffLoanPage](fixture.staff.Get("/staff/loans?handle=" + fixture.maya.Handle + "&status=" + status))
		require.Len(t, actual.Items, 1, status)
		require.Equal(t, expected.ID, actual.Items[0].Loan.ID, status)
	}
}

func TestOfferImport_RemovesOmittedOffersAndThoseWithZeroLimit(t *testing.T) {
	t.Parallel()
	fixture := newLoanFixture(t)

	fixture.importOffers("EUR,0,0,12,3,24,")

	require.Empty(t, fixture.getOverview().Offers)
}
