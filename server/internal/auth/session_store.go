package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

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

func (s store) filterRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	rows, err := s.db.SQL(ctx).QueryContext(ctx, `
		SELECT candidate.id FROM unnest($1::uuid[]) AS candidate (id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = candidate.id AND expires_at > $2)`, sessionIDs, now)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var revokedIDs []uuid.UUID
	for rows.Next() {
		var sessionID uuid.UUID
		if err := rows.Scan(&sessionID); err != nil {
			return nil, err
		}
		revokedIDs = append(revokedIDs, sessionID)
	}
	return revokedIDs, rows.Err()
}
