package externalpayments

import (
	"context"
	"time"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/platform/pagination"
)

const defaultStaleAge = 15 * time.Minute

// StalePayment is a pending payment as staff see it.
type StalePayment = externalpaymentsapi.StalePayment

// ListStalePayments returns the payments that have been pending for minAge, oldest first. One that
// waits for a pickup, a deposit or a transfer counts from the expiry of its instructions.
func (s *Service) ListStalePayments(
	ctx context.Context, minAge time.Duration, page pagination.Request[pagination.TimeKey],
) (pagination.Page[StalePayment], error) {
	stalePayments, err := s.store.listStalePayments(ctx, s.clock.Now().Add(-minAge), page)
	if err != nil {
		return pagination.Page[StalePayment]{}, err
	}
	return pagination.BuildPage(page, stalePayments, func(payment StalePayment) pagination.TimeKey {
		return pagination.TimeKey{Time: payment.CreatedAt, ID: payment.ID}
	})
}
