package security

import (
	"net/http"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrContactTaken          = problem.New(http.StatusConflict, securityapi.SecurityErrorCodeContactTaken, "contact belongs to another account")
	ErrContactUnchanged      = problem.New(http.StatusUnprocessableEntity, securityapi.SecurityErrorCodeContactUnchanged, "contact already belongs to this account")
	ErrFrozenByStaff         = problem.New(http.StatusForbidden, securityapi.SecurityErrorCodeFrozenByStaff, "only staff can remove a staff freeze")
	ErrRecoveryCodeIncorrect = problem.New(http.StatusForbidden, securityapi.SecurityErrorCodeRecoveryCodeIncorrect, "recoveryCode does not match an unused code")
	ErrResetCodeRequired     = problem.New(http.StatusForbidden, securityapi.SecurityErrorCodeResetCodeRequired, "session has no current one-time code verification")
)
