package loans_test

import (
	"net/http"
	"testing"
	"time"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const (
	day         = 24 * time.Hour
	offerHeader = "currency,min_amount,limit,apr_percent,min_term_months,max_term_months,auto_approval_amount\n"
)

// loanFixture offers 3,000 EUR or 3,000 USD at 12%, without automatic approval.
type loanFixture struct {
	server *apptest.Server
	staff  apptest.Staff
	maya   *apptest.User
}

func newLoanFixture(t *testing.T) loanFixture {
	server := apptest.NewServer(t)
	fixture := loanFixture{server, server.CreateStaff(), server.CreateUser("Maya", money.New(money.EUR, 100_00))}
	fixture.importOffers("EUR,50,3000,12,3,24,\nUSD,50,3000,12,3,24,")
	return fixture
}

func newTerms(principalMinor int64) loansapi.LoanTerms {
	return loansapi.LoanTerms{Currency: money.EUR, PrincipalMinor: principalMinor, TermMonths: 3, AprPercent: "12"}
}

func (f loanFixture) importOffers(rows string) {
	f.staff.Import("loan-offers", offerHeader+rows).RequireStatus(http.StatusOK)
}

func (f loanFixture) applyForLoan(principalMinor int64) loansapi.Loan {
	return apptest.DecodeBody[loansapi.Loan](f.maya.Pay("/loans", newTerms(principalMinor)))
}

func (f loanFixture) approveLoan(loan loansapi.Loan) *apptest.Response {
	return f.staff.Post("/staff/loans/"+loan.ID.String()+"/approval", nil)
}

// createActiveLoan pays out 1,000.00 EUR on 8 January, due as 340.02, 340.02 and 340.03 from 8 February.
func (f loanFixture) createActiveLoan() loansapi.Loan {
	return apptest.DecodeBody[loansapi.Loan](f.approveLoan(f.applyForLoan(1000_00)))
}

func (f loanFixture) getLoan(loan loansapi.Loan) loansapi.Loan {
	return apptest.DecodeBody[loansapi.Loan](f.maya.Get("/loans/" + loan.ID.String()))
}

func (f loanFixture) getOverview() loansapi.LoanOverview {
	return apptest.DecodeBody[loansapi.LoanOverview](f.maya.Get("/loans"))
}

func (f loanFixture) sendRepayment(loan loansapi.Loan, repayment loansapi.LoanRepayment) *apptest.Response {
	return f.maya.Pay("/loans/"+loan.ID.String()+"/repayments", repayment)
}

func (f loanFixture) repayLoan(loan loansapi.Loan, amountMinor int64) *apptest.Response {
	return f.sendRepayment(loan, loansapi.LoanRepayment{AmountMinor: amountMinor})
}
