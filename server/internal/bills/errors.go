package bills

import (
	"net/http"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrBillerInactive          = problem.New(http.StatusUnprocessableEntity, billsapi.BillsErrorCodeBillerInactive, "biller is inactive")
	ErrFieldInvalid            = problem.New(http.StatusUnprocessableEntity, billsapi.BillsErrorCodeBillFieldInvalid, "fieldValues does not match the biller's fields")
	ErrAmountOutOfRange        = problem.New(http.StatusUnprocessableEntity, billsapi.BillsErrorCodeBillAmountOutOfRange, "amountMinor is outside the biller's range")
	ErrSavedBillerLimitReached = problem.New(http.StatusUnprocessableEntity, billsapi.BillsErrorCodeSavedBillerLimitReached, "saved biller count is at its maximum").WithParameter("maxCount", maxSavedBillerCount)
)
