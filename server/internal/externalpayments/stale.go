package externalpayments

import (
	"context"
	"time"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/platform/database"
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
	stalePayments, err := s.store.listStalePayments(ctx, s.dependencies.Clock.Now().Add(-minAge), page)
	if err != nil {
		return pagination.Page[StalePayment]{}, err
	}
	return pagination.BuildPage(page, stalePayments, func(payment StalePayment) pagination.TimeKey {
		return pagination.TimeKey{Time: payment.CreatedAt, ID: payment.ID}
	})
}

func (s store) listStalePayments(ctx context.Context, endTime time.Time, page pagination.Request[pagination.TimeKey]) ([]StalePayment, error) {
	query := s.db.Conn(ctx).Table("external_payments AS payment").
		Select(`payment.id, payment.type, payment.created_at, transactions.reference, users.handle,
			request->>'channel' AS channel, request#>>'{amount,currency}' AS currency,
			(request#>>'{amount,amountMinor}')::bigint AS amount_minor`).
		Joins("JOIN transactions ON transactions.id = payment.transaction_id JOIN users ON users.id = payment.user_id").
		Where("payment.status = 'pending' AND coalesce((instructions->>'expiresAt')::timestamptz, payment.created_at) <= ?", endTime)
	if page.After != nil {
		query = query.Where("(payment.created_at, payment.id) > (?, ?)", page.After.Time, page.After.ID)
	}
	var stalePayments []StalePayment
	err := query.Order("payment.created_at, payment.id").Limit(page.GetFetchLimit()).Find(&stalePayments).Error
	return stalePayments, database.WrapError(err, "select stale payments")
}
