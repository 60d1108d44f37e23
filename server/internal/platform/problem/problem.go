// Package problem defines the errors that clients receive as RFC 9457 problem details.
package problem

import (
	"fmt"
	"maps"
	"net/http"
	"time"

	"tidewire/server/internal/api/commonapi"
)

// RetryAfterParameter names the parameter that WithRetryAfter sets.
const RetryAfterParameter = "retryAfterSeconds"

// The problems that any domain may return.
var (
	ErrInvalidRequest     = New(http.StatusBadRequest, commonapi.CommonErrorCodeInvalidRequest, "request is invalid")
	ErrUnauthenticated    = New(http.StatusUnauthorized, commonapi.CommonErrorCodeUnauthenticated, "token is missing or invalid")
	ErrForbidden          = New(http.StatusForbidden, commonapi.CommonErrorCodeForbidden, "operation is not permitted")
	ErrNotFound           = New(http.StatusNotFound, commonapi.CommonErrorCodeNotFound, "resource does not exist")
	ErrRequestTimeout     = New(http.StatusRequestTimeout, commonapi.CommonErrorCodeRequestTimeout, "request did not arrive within the read timeout")
	ErrRequestTooLarge    = New(http.StatusRequestEntityTooLarge, commonapi.CommonErrorCodeRequestTooLarge, "body exceeds the size limit")
	ErrRateLimited        = New(http.StatusTooManyRequests, commonapi.CommonErrorCodeRateLimited, "rate limit exceeded")
	ErrInternal           = New(http.StatusInternalServerError, commonapi.CommonErrorCodeInternalError, "internal error")
	ErrFeatureUnavailable = New(http.StatusServiceUnavailable, commonapi.CommonErrorCodeFeatureUnavailable, "gateway is not configured")
	ErrServiceUnavailable = New(http.StatusServiceUnavailable, commonapi.CommonErrorCodeServiceUnavailable, "service is temporarily unavailable")
)

// Code is a value of a generated <Domain>ErrorCode enum.
type Code interface {
	~string
	Valid() bool
}

// Error is an error with a stable code. It is immutable: the With methods return copies.
type Error struct {
	Status     int            `json:"status"`
	Code       string         `json:"code"`
	Detail     string         `json:"detail"`
	Parameters map[string]any `json:"parameters,omitempty"`
}

// New declares a problem. Status 401 is reserved for `unauthenticated`, on which the app signs out.
func New[C Code](status int, code C, detail string) *Error {
	if status == http.StatusUnauthorized && string(code) != string(commonapi.CommonErrorCodeUnauthenticated) {
		panic(fmt.Sprintf("problem code=%s must not have status 401", code))
	}
	return &Error{Status: status, Code: string(code), Detail: detail}
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// Is makes errors.Is compare problems by code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithDetail replaces the message for developers.
func (e *Error) WithDetail(format string, arguments ...any) *Error {
	result := *e
	result.Detail = fmt.Sprintf(format, arguments...)
	return &result
}

// WithParameter adds a value for the user's message. Pass an amount as a money.Money.
func (e *Error) WithParameter(name string, value any) *Error {
	result := *e
	result.Parameters = make(map[string]any, len(e.Parameters)+1)
	maps.Copy(result.Parameters, e.Parameters)
	result.Parameters[name] = value
	return &result
}

// WithRetryAfter adds delay as retryAfterSeconds, rounded up.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return e.WithParameter(RetryAfterParameter, int64((delay+time.Second-1)/time.Second))
}

// ToAPI returns the response body.
func (e *Error) ToAPI() commonapi.Problem {
	return commonapi.Problem{
		Title:      http.StatusText(e.Status),
		Status:     e.Status,
		Code:       e.Code,
		Detail:     e.Detail,
		Parameters: e.Parameters,
	}
}
