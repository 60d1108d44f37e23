package externalpayments

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

type store struct {
	db *database.DB
}

func (s store) insertPayment(ctx context.Context, payment Payment) error {
	return database.WrapError(s.db.Conn(ctx).Create(&payment).Error, "insert external payment id=%s", payment.ID)
}

func (s store) getPayment(ctx context.Context, userID, paymentID uuid.UUID) (Payment, error) {
	return takePayment(s.db.Conn(ctx).Where("user_id = ?", userID), paymentID)
}

func (s store) getOwnerID(ctx context.Context, paymentID uuid.UUID) (uuid.UUID, error) {
	payment, err := takePayment(s.db.Conn(ctx).Select("user_id"), paymentID)
	return payment.UserID, err
}

func (s store) lockPayment(ctx context.Context, paymentID uuid.UUID) (Payment, error) {
	return takePayment(s.db.Conn(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), paymentID)
}

func takePayment(query *gorm.DB, paymentID uuid.UUID) (Payment, error) {
	var payment Payment
	err := query.Where("id = ?", paymentID).Take(&payment).Error
	if database.IsNotFound(err) {
		return Payment{}, problem.ErrNotFound.WithDetail("external payment id=%s does not exist", paymentID)
	}
	return payment, database.WrapError(err, "select external payment id=%s", paymentID)
}

func (s store) updatePayment(ctx context.Context, payment Payment) error {
	err := s.db.Conn(ctx).Select("status", "instructions", "settlement_posting_id", "debt_minor").Updates(&payment).Error
	return database.WrapError(err, "update external payment id=%s", payment.ID)
}

func (s store) sumLimitUsage(
	ctx context.Context, userID uuid.UUID, paymentType walletapi.TransactionType, startTime time.Time,
) (usages []money.Money, err error) {
	err = s.db.Conn(ctx).Raw(`
		SELECT limit_currency AS currency, sum(limit_usage_minor)::bigint AS amount_minor FROM external_payments
		WHERE user_id = ? AND type = ? AND created_at >= ? AND status IN ('pending', 'succeeded', 'charged_back')
		GROUP BY limit_currency`,
		userID, paymentType, startTime).Scan(&usages).Error
	return usages, database.WrapError(err, "sum limit usage user_id=%s", userID)
}

func (s store) listLatestBeneficiaryPayments(ctx context.Context, userID uuid.UUID) ([]Payment, error) {
	var latestPayments []Payment
	err := s.db.Conn(ctx).Raw(`
		SELECT DISTINCT ON (country, request->>'channel') * FROM external_payments
		WHERE user_id = ? AND type = 'cashout' AND status IN ('pending', 'succeeded') AND request->>'beneficiaryName' IS NOT NULL
		ORDER BY country, request->>'channel', created_at DESC, id DESC`, userID).Find(&latestPayments).Error
	return latestPayments, database.WrapError(err, "select latest beneficiary payments user_id=%s", userID)
}

// markPayoutsForCancellationSQL also sets their next lookup time, once.
const markPayoutsForCancellationSQL = `
UPDATE external_payments SET is_cancellation_requested = true, next_lookup_at = ?
WHERE status = 'pending' AND type <> 'topup' AND NOT is_cancellation_requested`

func (s store) markFrozenPayoutsForCancellation(ctx context.Context, lookupTime time.Time) error {
	err := s.db.Conn(ctx).Exec(markPayoutsForCancellationSQL+" AND user_id IN (SELECT user_id FROM account_freezes)", lookupTime).Error
	return database.WrapError(err, "mark payouts of frozen users for cancellation")
}

func (s store) markUserPayoutsForCancellation(ctx context.Context, userID uuid.UUID, lookupTime time.Time) error {
	err := s.db.Conn(ctx).Exec(markPayoutsForCancellationSQL+" AND user_id = ?", lookupTime, userID).Error
	return database.WrapError(err, "mark payouts for cancellation user_id=%s", userID)
}

func (s store) listDuePayments(ctx context.Context, now time.Time, limit int) ([]Payment, error) {
	var duePayments []Payment
	err := s.db.Conn(ctx).Where("status = 'pending' AND next_lookup_at <= ?", now).
		Order("next_lookup_at").Limit(limit).Find(&duePayments).Error
	return duePayments, database.WrapError(err, "select due external payments")
}

func (s store) setNextLookupTime(ctx context.Context, paymentID uuid.UUID, lookupTime time.Time) error {
	err := s.db.Conn(ctx).Exec(
		"UPDATE external_payments SET next_lookup_at = ? WHERE id = ? AND status = 'pending'", lookupTime, paymentID).Error
	return database.WrapError(err, "update next lookup payment_id=%s", paymentID)
}

func (s store) erasePersonalData(ctx context.Context, userID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec(`
		UPDATE external_payments
		SET request = request - '{methodToken,beneficiaryName,accountNumber,bankCode,billerFields}'::text[]
		WHERE user_id = ? AND status <> 'pending'`, userID).Error
	return database.WrapError(err, "erase external payments user_id=%s", userID)
}
