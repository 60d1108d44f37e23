package loans

import (
	"net/http"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrOfferChanged   = problem.New(http.StatusConflict, loansapi.LoansErrorCodeLoanOfferChanged, "no offer has this currency, rate and term")
	ErrBelowMinimum   = problem.New(http.StatusUnprocessableEntity, loansapi.LoansErrorCodeLoanBelowMinimum, "principal is below the offer's minimum")
	ErrLimitExceeded  = problem.New(http.StatusUnprocessableEntity, loansapi.LoansErrorCodeLoanLimitExceeded, "principal exceeds the available limit")
	ErrTermTooLong    = problem.New(http.StatusUnprocessableEntity, loansapi.LoansErrorCodeLoanTermTooLong, "principal is too small for the term")
	ErrCountExceeded  = problem.New(http.StatusUnprocessableEntity, loansapi.LoansErrorCodeLoanCountExceeded, "user has too many open loans")
	ErrOverdue        = problem.New(http.StatusConflict, loansapi.LoansErrorCodeLoanOverdue, "user has an overdue loan")
	ErrAlreadyDecided = problem.New(http.StatusConflict, loansapi.LoansErrorCodeLoanAlreadyDecided, "application is already decided")
	ErrNotRepayable   = problem.New(http.StatusConflict, loansapi.LoansErrorCodeLoanNotRepayable, "loan is not active")
	ErrPayoffMismatch = problem.New(http.StatusConflict, loansapi.LoansErrorCodeLoanPayoffMismatch, "amount differs from today's payoff amount")
)
