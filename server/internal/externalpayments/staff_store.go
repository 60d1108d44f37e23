package externalpayments

import (
	"context"
	"time"

	"gorm.io/gorm"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
)

const staffColumns = `payment.id, payment.type, payment.debt_minor, payment.created_at, transactions.reference, users.handle,
	request->>'channel' AS channel, request#>>'{amount,currency}' AS currency,
	(request#>>'{amount,amountMinor}')::bigint AS amount_minor`

func (s store) selectStaffPage(ctx context.Context, page pagination.Request[pagination.TimeKey]) *gorm.DB {
	query := s.db.Conn(ctx).Table("external_payments AS payment").Select(staffColumns).
		Joins("JOIN transactions ON transactions.id = payment.transaction_id JOIN users ON users.id = payment.user_id")
	if page.After != nil {
		query = query.Where("(payment.created_at, payment.id) > (?, ?)", page.After.Time, page.After.ID)
	}
	return query.Order("payment.created_at, payment.id").Limit(page.GetFetchLimit())
}

func (s store) listStalePayments(ctx context.Context, endTime time.Time, page pagination.Request[pagination.TimeKey]) ([]StalePayment, error) {
	var stalePayments []StalePayment
	err := s.selectStaffPage(ctx, page).
		Where("payment.status = 'pending' AND coalesce((instructions->>'expiresAt')::timestamptz, payment.created_at) <= ?", endTime).
		Find(&stalePayments).Error
	return stalePayments, database.WrapError(err, "select stale payments")
}

func (s store) listChargebacks(ctx context.Context, page pagination.Request[pagination.TimeKey]) ([]Chargeback, error) {
	var chargebacks []Chargeback
	err := s.selectStaffPage(ctx, page).Where("payment.status = 'charged_back'").
		Where(`(debt_minor > 0
			OR closed_at IS NULL AND EXISTS (SELECT FROM account_freezes WHERE user_id = users.id AND source = 'staff'))`).
		Find(&chargebacks).Error
	return chargebacks, database.WrapError(err, "select chargebacks")
}
