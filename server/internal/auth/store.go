package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

type store struct {
	db *database.DB
}

func (s store) insertCode(ctx context.Context, code oneTimeCode) error {
	return database.WrapError(s.db.Conn(ctx).Create(&code).Error, "insert code id=%s", code.ID)
}

// recordCodeAttempt counts and compares in one statement, so parallel guesses cannot exceed the
// limit. IsUsed of the result tells whether codeHash matched.
func (s store) recordCodeAttempt(
	ctx context.Context, scope CodeScope, challengeID uuid.UUID, codeHash []byte, now time.Time,
) (oneTimeCode, error) {
	var code oneTimeCode
	err := s.db.Conn(ctx).Raw(`
		UPDATE one_time_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = ?)
		WHERE id = ? AND purpose = ? AND user_id = ? AND NOT is_used AND attempt_count < ? AND expires_at > ?
		RETURNING *`, codeHash, challengeID, scope.Purpose, scope.UserID, maxCodeAttemptCount, now).Take(&code).Error
	if database.IsNotFound(err) {
		return oneTimeCode{}, ErrCodeExpired
	}
	return code, database.WrapError(err, "record code attempt id=%s", challengeID)
}

func (s store) deleteExpiredRows(ctx context.Context, now time.Time) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		WITH deleted_codes AS (DELETE FROM one_time_codes WHERE expires_at <= $1),
			deleted_sessions AS (DELETE FROM sessions WHERE expires_at <= $1)
		DELETE FROM pin_counters
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = pin_counters.id)
			AND NOT EXISTS (SELECT FROM users WHERE id = pin_counters.id)`, now)
	return database.WrapError(err, "delete expired codes and sessions")
}
