package fx

import (
	"net/http"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrRateUnavailable = problem.New(http.StatusUnprocessableEntity, fxapi.FxErrorCodeRateUnavailable, "rate is missing or outdated")
	ErrRateChanged     = problem.New(http.StatusConflict, fxapi.FxErrorCodeRateChanged, "rate moved by more than 0.5% since the quote")
	ErrQuoteExpired    = problem.New(http.StatusConflict, fxapi.FxErrorCodeQuoteExpired, "quote has expired")
	ErrQuoteUsed       = problem.New(http.StatusConflict, fxapi.FxErrorCodeQuoteUsed, "quote was used by another payment")
	ErrQuoteMismatch   = problem.New(http.StatusUnprocessableEntity, fxapi.FxErrorCodeQuoteMismatch, "quote target differs from the amount due")
	ErrAmountTooSmall  = problem.New(http.StatusUnprocessableEntity, fxapi.FxErrorCodeAmountTooSmall, "amount converts to zero")
	ErrAmountTooLarge  = problem.New(http.StatusUnprocessableEntity, walletapi.WalletErrorCodeAmountTooLarge, "converted amount exceeds the maximum")
)
