package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"

	"github.com/gofiber/fiber/v3"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		response := ConvertToProblem(err)
		if response.Status >= http.StatusInternalServerError {
			logger.ErrorContext(c.Context(), "request failed", "route", c.Route().Path, "error", err)
		}
		return SendProblem(c, response)
	}
}

// SendProblem writes response without logging it.
func SendProblem(c fiber.Ctx, response *problem.Error) error {
	if seconds, ok := response.Parameters[problem.RetryAfterParameter]; ok {
		c.Set(fiber.HeaderRetryAfter, fmt.Sprint(seconds))
	}
	return c.Status(response.Status).JSON(response.ToAPI(), "application/problem+json")
}

// ConvertBodyError returns the problem for a request body whose stream ended early with readErr.
func ConvertBodyError(readErr error) *problem.Error {
	if errors.Is(readErr, os.ErrDeadlineExceeded) {
		return problem.ErrRequestTimeout
	}
	return problem.ErrInvalidRequest.WithDetail("body is incomplete or malformed")
}

// ConvertToProblem returns what a client may learn of err.
func ConvertToProblem(err error) *problem.Error {
	if domainErr, ok := errors.AsType[*problem.Error](err); ok {
		return domainErr
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		return convertFiberError(fiberErr)
	}
	switch {
	case database.IsInvalidText(err):
		return problem.ErrInvalidRequest.WithDetail("text contains a NUL character or invalid UTF-8")
	case database.IsUnavailable(err), errors.Is(err, context.DeadlineExceeded):
		return problem.ErrServiceUnavailable
	default:
		return problem.ErrInternal
	}
}

func convertFiberError(err *fiber.Error) *problem.Error {
	switch {
	case err.Code == http.StatusNotFound, err.Code == http.StatusMethodNotAllowed:
		return problem.ErrNotFound.WithDetail("no route matches the method and path")
	case err.Code == http.StatusRequestTimeout:
		return problem.ErrRequestTimeout
	case err.Code == http.StatusRequestEntityTooLarge:
		return problem.ErrRequestTooLarge
	// Fiber reports an unsupported method or transfer encoding as 501, and a broken connection as 502.
	case err.Code < http.StatusInternalServerError, err.Code == http.StatusNotImplemented, err.Code == http.StatusBadGateway:
		return problem.ErrInvalidRequest.WithDetail("%s", err.Message)
	default:
		return problem.ErrInternal
	}
}
