package payments

import (
	"net/http"

	"tidewire/server/internal/api/paymentsapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrIdempotencyKeyReused = problem.New(http.StatusConflict, paymentsapi.PaymentsErrorCodeIdempotencyKeyReused, "idempotency key was used with another request")
	ErrPaymentCancelled     = problem.New(http.StatusConflict, paymentsapi.PaymentsErrorCodePaymentCancelled, "idempotency key was cancelled")
)

// orderError carries the transaction that Execute records as failed if cause is a rejection.
type orderError struct {
	cause       error
	transaction ledger.Transaction
}

func (e *orderError) Error() string {
	return e.cause.Error()
}

func (e *orderError) Unwrap() error {
	return e.cause
}

// RejectOrder returns cause such that Execute also records order as a failed transaction. Use it
// when a domain rule, such as a limit, rejects a payment before PayOrder.
func RejectOrder(order Order, cause error) error {
	return &orderError{cause: cause, transaction: order.buildPayerTransaction(nil)}
}
