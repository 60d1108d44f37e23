package linkedmethods

import (
	"net/http"

	"github.com/google/uuid"

	"tidewire/server/internal/api/linkedmethodsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrMethodDeclined     = problem.New(http.StatusUnprocessableEntity, linkedmethodsapi.LinkedMethodsErrorCodeMethodDeclined, "provider declined the method")
	ErrMethodNotActive    = problem.New(http.StatusUnprocessableEntity, linkedmethodsapi.LinkedMethodsErrorCodeMethodNotActive, "method is not active")
	ErrMethodLimitReached = problem.New(http.StatusUnprocessableEntity, linkedmethodsapi.LinkedMethodsErrorCodeMethodLimitReached, "method count is at its maximum").WithParameter("maxCount", maxMethodCount)
)

func newNotFoundError(methodID uuid.UUID) error {
	return problem.ErrNotFound.WithDetail("linked method id=%s does not exist", methodID)
}
