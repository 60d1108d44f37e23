package callbilling

import (
	"net/http"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrRateNotFound       = problem.New(http.StatusNotFound, callbillingapi.CallBillingErrorCodeCallRateNotFound, "no rate has a prefix of phoneNumber")
	ErrCreditInsufficient = problem.New(http.StatusUnprocessableEntity, callbillingapi.CallBillingErrorCodeCallCreditInsufficient, "call credit is below the price of one minute")
	ErrCurrencyMismatch   = problem.New(http.StatusConflict, callbillingapi.CallBillingErrorCodeCallCurrencyMismatch, "currency differs from the rate table's")
	ErrPhoneLinkRequired  = problem.New(http.StatusUnprocessableEntity, callbillingapi.CallBillingErrorCodePhoneLinkRequired, "user has no verified phone link")
)
