package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

// FilterRevokedSessions returns those of sessionIDs that were revoked or have expired.
func (s *Service) FilterRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	revokedIDs, err := s.store.filterRevokedSessions(ctx, sessionIDs, s.clock.Now())
	return revokedIDs, database.WrapError(err, "select revoked sessions session_count=%d", len(sessionIDs))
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
