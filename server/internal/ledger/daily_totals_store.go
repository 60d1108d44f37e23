package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

const usersToTotalSQL = `
SELECT id FROM users LEFT JOIN daily_total_ranges totalled ON totalled.user_id = id
WHERE totalled.time_zone <> users.time_zone OR (
    closed_at IS NULL AND (SELECT max(updated_at) FROM balances WHERE user_id = users.id) >= coalesce(end_at, ?)
    AND EXISTS (SELECT FROM transactions WHERE user_id = users.id OFFSET ?))`

func (s store) listUsersToTotal(ctx context.Context, activeSince time.Time, minTransactionCount int) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := s.db.Conn(ctx).Raw(usersToTotalSQL, activeSince, minTransactionCount-1).Scan(&userIDs).Error
	return userIDs, database.WrapError(err, "select users without current daily totals")
}

func (s store) deleteTotalsOfOtherZone(ctx context.Context, userID uuid.UUID, location *time.Location) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM daily_total_ranges WHERE user_id = ? AND time_zone <> ?", userID, location.String()).Error
	return database.WrapError(err, "delete daily totals user_id=%s", userID)
}

const untotalledStartSQL = `
SELECT coalesce((SELECT end_at FROM daily_total_ranges WHERE user_id = $1), least(
    (SELECT min(created_at) FROM transactions WHERE user_id = $1),
    (SELECT min(created_at) FROM entries WHERE owner_id = $1 AND account_kind = 'wallet')))`

// findUntotalledStart returns nil for an empty history.
func (s store) findUntotalledStart(ctx context.Context, userID uuid.UUID) (start *time.Time, err error) {
	err = s.db.SQL(ctx).QueryRowContext(ctx, untotalledStartSQL, userID).Scan(&start)
	return start, database.WrapError(err, "select end of daily totals user_id=%s", userID)
}

const insertDailyTotalsSQL = `
WITH written_range AS (
    INSERT INTO daily_total_ranges (user_id, time_zone, end_at) VALUES ($1, $2, $5)
    ON CONFLICT (user_id) DO UPDATE SET end_at = $5
), written_wallet_totals AS (
    INSERT INTO daily_wallet_totals (user_id, currency, day_start, credit_minor, debit_minor, posting_count)
    SELECT $1, currency, ($3::timestamptz[])[width_bucket(created_at, $3)], sum(credit_minor), sum(debit_minor), count(*)
    FROM list_wallet_changes($1, '') WHERE created_at >= $4 AND created_at < $5 GROUP BY 2, 3 ORDER BY 2, 3
)
INSERT INTO daily_debit_totals (user_id, day_start, currency, type, amount_minor, payment_count)
SELECT $1, $3[width_bucket(created_at, $3)], currency, type, sum(amount_minor + fee_minor), count(*)
FROM transactions WHERE user_id = $1 AND direction = 'debit' AND created_at >= $4 AND created_at < $5
GROUP BY 2, 3, 4 ORDER BY 2`

// insertDailyTotals takes the days from the caller, because PostgreSQL's time zone data can differ from Go's.
func (s store) insertDailyTotals(ctx context.Context, userID uuid.UUID, dayStarts []time.Time, end time.Time) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, insertDailyTotalsSQL, userID, end.Location().String(), dayStarts, dayStarts[0], end)
	return database.WrapError(err, "insert daily totals user_id=%s day_count=%d", userID, len(dayStarts))
}
