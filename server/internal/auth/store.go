package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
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

func (s store) insertSession(ctx context.Context, session Session) error {
	return database.WrapError(s.db.Conn(ctx).Create(&session).Error, "insert session id=%s", session.ID)
}

// getSession runs on every request, and is the only query that authorizes a signed payment.
func (s store) getSession(ctx context.Context, sessionID uuid.UUID, now time.Time) (Session, error) {
	session := Session{ID: sessionID}
	err := s.db.SQL(ctx).QueryRowContext(ctx, `
		SELECT user_id, status, contact_channel, contact_destination, device_name, device_public_key,
			created_at, last_active_at, expires_at
		FROM sessions WHERE id = $1 AND expires_at > $2`, sessionID, now,
	).Scan(&session.UserID, &session.Status, &session.Contact.Channel, &session.Contact.Destination, &session.DeviceName,
		&session.DevicePublicKey, &session.CreatedAt, &session.LastActiveAt, &session.ExpiresAt)
	if database.IsNotFound(err) {
		return Session{}, problem.ErrUnauthenticated
	}
	return session, database.WrapError(err, "select session id=%s", sessionID)
}

func (s store) updateSession(ctx context.Context, sessionID uuid.UUID, columns map[string]any) error {
	result := s.db.Conn(ctx).Model(&Session{}).Where("id = ?", sessionID).Updates(columns)
	if result.Error == nil && result.RowsAffected == 0 {
		return problem.ErrUnauthenticated
	}
	return database.WrapError(result.Error, "update session id=%s", sessionID)
}

func (s store) deleteSession(ctx context.Context, sessionID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM sessions WHERE id = ?", sessionID).Error
	return database.WrapError(err, "delete session id=%s", sessionID)
}

func (s store) listActiveSessions(ctx context.Context, current Session, now time.Time) ([]Session, error) {
	var sessions []Session
	err := s.db.Conn(ctx).Raw(`
		SELECT * FROM sessions WHERE user_id = ? AND status = 'active' AND expires_at > ?
		ORDER BY id = ? DESC, last_active_at DESC, id DESC LIMIT ?`,
		current.UserID, now, current.ID, maxListedSessionCount).Find(&sessions).Error
	return sessions, database.WrapError(err, "select sessions user_id=%s", current.UserID)
}

func (s store) deleteUserSession(ctx context.Context, userID, sessionID uuid.UUID) ([]uuid.UUID, error) {
	return s.deleteSessions(ctx, userID, "id = ?", sessionID)
}

func (s store) deleteOtherSessions(ctx context.Context, userID, retainedSessionID uuid.UUID) ([]uuid.UUID, error) {
	return s.deleteSessions(ctx, userID, "id <> ?", retainedSessionID)
}

func (s store) deletePendingSessions(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	return s.deleteSessions(ctx, userID, "status = ?", SessionPending)
}

func (s store) deleteSessions(ctx context.Context, userID uuid.UUID, condition string, value any) ([]uuid.UUID, error) {
	var sessionIDs []uuid.UUID
	err := s.db.Conn(ctx).Raw("DELETE FROM sessions WHERE user_id = ? AND "+condition+" RETURNING id", userID, value).
		Scan(&sessionIDs).Error
	return sessionIDs, database.WrapError(err, "delete sessions user_id=%s", userID)
}

func (s store) upsertPINHash(ctx context.Context, userID uuid.UUID, hash PINHash) error {
	err := s.db.Conn(ctx).Exec(`
		INSERT INTO pin_credentials (user_id, pin_hash) VALUES (?, ?)
		ON CONFLICT (user_id) DO UPDATE SET pin_hash = excluded.pin_hash`, userID, hash).Error
	return database.WrapError(err, "upsert PIN hash user_id=%s", userID)
}

func (s store) getPINHash(ctx context.Context, userID uuid.UUID) (PINHash, error) {
	var hash PINHash
	err := s.db.SQL(ctx).QueryRowContext(ctx, "SELECT pin_hash FROM pin_credentials WHERE user_id = $1", userID).Scan(&hash)
	return hash, database.WrapError(err, "select PIN hash user_id=%s", userID)
}

// lockPINCounter uses an advisory lock, because a counter without failures has no row.
func (s store) lockPINCounter(ctx context.Context, counterID uuid.UUID) (pinCounter, error) {
	if err := s.db.AcquireLock(ctx, "pin:"+counterID.String()); err != nil {
		return pinCounter{}, err
	}
	var counter pinCounter
	err := s.db.Conn(ctx).Where("id = ?", counterID).Take(&counter).Error
	if database.IsNotFound(err) {
		return pinCounter{ID: counterID}, nil
	}
	return counter, database.WrapError(err, "select PIN counter id=%s", counterID)
}

func (s store) upsertPINCounter(ctx context.Context, counter pinCounter) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&counter).Error
	return database.WrapError(err, "upsert PIN counter id=%s", counter.ID)
}

func (s store) deletePINCounter(ctx context.Context, counterID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM pin_counters WHERE id = ?", counterID).Error
	return database.WrapError(err, "delete PIN counter id=%s", counterID)
}

func (s store) deleteUserPINCounters(ctx context.Context, userID uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx,
		"DELETE FROM pin_counters WHERE id IN (SELECT id FROM sessions WHERE user_id = $1 UNION ALL SELECT $1)", userID)
	return database.WrapError(err, "delete PIN counters user_id=%s", userID)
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
