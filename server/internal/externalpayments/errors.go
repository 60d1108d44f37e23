package externalpayments

import (
	"net/http"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrNotCancellable = problem.New(http.StatusConflict, externalpaymentsapi.ExternalPaymentsErrorCodePaymentNotCancellable, "payment has ended or has no instructions")
	ErrNoDebt         = problem.New(http.StatusConflict, externalpaymentsapi.ExternalPaymentsStaffCodeNoDebt, "payment has no remaining debt")
)
