package ledger

import (
	"errors"
	"net/http"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrInsufficientFunds = problem.New(http.StatusUnprocessableEntity, walletapi.WalletErrorCodeInsufficientFunds, "debit exceeds the balance")
	ErrAccountFrozen     = problem.New(http.StatusForbidden, walletapi.WalletErrorCodeAccountFrozen, "debited account is frozen")
	ErrAmountTooLarge    = problem.New(http.StatusUnprocessableEntity, walletapi.WalletErrorCodeAmountTooLarge, "amount or resulting balance exceeds the maximum")
)

// The errors of Reverse, which the calling domain converts to its own problems.
var (
	ErrAlreadyReversed   = errors.New("posting is already reversed")
	ErrPostingIsReversal = errors.New("posting is a reversal")
)

// ErrBalanceNotZero is the error of CloseBalances for a user who still holds money.
var ErrBalanceNotZero = errors.New("balance is not zero")
