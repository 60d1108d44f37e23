package moneyrequests

import (
	"net/http"

	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/platform/problem"
)

var (
	errPaid     = problem.New(http.StatusConflict, moneyrequestsapi.MoneyRequestsErrorCodeMoneyRequestPaid, "request is already paid")
	errExpired  = problem.New(http.StatusConflict, moneyrequestsapi.MoneyRequestsErrorCodeMoneyRequestExpired, "request has expired")
	errClosed   = problem.New(http.StatusConflict, moneyrequestsapi.MoneyRequestsErrorCodeMoneyRequestClosed, "request is no longer open")
	errNotFound = problem.ErrNotFound.WithDetail("request does not exist or the caller lacks the role for the operation")
)

func requireOpenStatus(current status) error {
	switch current {
	case statusOpen:
		return nil
	case statusPaid:
		return errPaid
	case statusExpired:
		return errExpired
	default:
		return errClosed
	}
}
