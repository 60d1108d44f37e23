package funding

import (
	"net/http"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrCountryNotSupported = problem.New(http.StatusUnprocessableEntity, fundingapi.FundingErrorCodeCountryNotSupported, "country has no rule")
	ErrChannelNotOffered   = problem.New(http.StatusUnprocessableEntity, fundingapi.FundingErrorCodeChannelNotOffered, "country does not offer the channel")
	ErrDailyLimitExceeded  = problem.New(http.StatusUnprocessableEntity, fundingapi.FundingErrorCodeDailyLimitExceeded, "amount exceeds the remaining daily limit")
	ErrFeeChanged          = problem.New(http.StatusConflict, fundingapi.FundingErrorCodeFundingFeeChanged, "feeMinor differs from the current fee")
	ErrBankAccountInvalid  = problem.New(http.StatusUnprocessableEntity, fundingapi.FundingErrorCodeBankAccountInvalid, "bank account does not match the country's format")
)
