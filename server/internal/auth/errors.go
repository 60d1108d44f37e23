package auth

import (
	"net/http"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/problem"
)

const remainingAttemptsParameter = "remainingAttemptCount"

// The problems of this package.
var (
	ErrDestinationInvalid = problem.New(http.StatusUnprocessableEntity, authapi.AuthErrorCodeDestinationInvalid, "destination is not valid for the channel")
	ErrCodeDeliveryFailed = problem.New(http.StatusBadGateway, authapi.AuthErrorCodeCodeDeliveryFailed, "gateway did not accept the message")
	ErrCodeIncorrect      = problem.New(http.StatusUnprocessableEntity, authapi.AuthErrorCodeCodeIncorrect, "code does not match")
	ErrCodeExpired        = problem.New(http.StatusUnprocessableEntity, authapi.AuthErrorCodeCodeExpired, "challenge is unknown, expired, used or out of attempts")
	ErrPINTooWeak         = problem.New(http.StatusUnprocessableEntity, authapi.AuthErrorCodePinTooWeak, "PIN repeats one digit or is a consecutive sequence")
	ErrPINIncorrect       = problem.New(http.StatusForbidden, authapi.AuthErrorCodePinIncorrect, "PIN does not match")
	ErrPINLocked          = problem.New(http.StatusTooManyRequests, authapi.AuthErrorCodePinLocked, "PIN is locked after repeated failures")
	ErrSignatureInvalid   = problem.New(http.StatusForbidden, authapi.AuthErrorCodeSignatureInvalid, "signature does not match the session's device key")
)
