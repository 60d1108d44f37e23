package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

// isUnblockedSQL is a condition on the row of a direct chat: neither member blocks the other.
const isUnblockedSQL = `NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ANY (member_ids) AND blocked_id = ANY (member_ids))`

func (s store) insertBlock(ctx context.Context, blockerID, blockedID uuid.UUID, now time.Time) error {
	err := s.db.Conn(ctx).Exec("INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		blockerID, blockedID, now).Error
	return database.WrapError(err, "insert block blocker_id=%s", blockerID)
}

func (s store) deleteBlock(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Error
	return database.WrapError(err, "delete block blocker_id=%s", blockerID)
}

func (s store) listBlockedIDs(ctx context.Context, blockerID uuid.UUID) ([]uuid.UUID, error) {
	var blockedIDs []uuid.UUID
	err := s.db.Conn(ctx).Table("blocks").Where("blocker_id = ?", blockerID).Order("created_at DESC, blocked_id").
		Pluck("blocked_id", &blockedIDs).Error
	return blockedIDs, database.WrapError(err, "select blocks blocker_id=%s", blockerID)
}

const listBlockerIDsSQL = `
SELECT ARRAY(
    SELECT blocker_id FROM blocks
    WHERE (blocker_id = $1 AND blocked_id = ANY ($2)) OR (blocker_id = ANY ($2) AND blocked_id = $1)
    UNION ALL SELECT id FROM users WHERE id = ANY ($2) AND closed_at IS NOT NULL)`

// listBlockerIDs returns the blocker of each block between userID and one of otherIDs. A closed
// account blocks everyone.
func (s store) listBlockerIDs(ctx context.Context, userID uuid.UUID, otherIDs []uuid.UUID) ([]uuid.UUID, error) {
	var blockerIDs idList
	err := s.db.SQL(ctx).QueryRowContext(ctx, listBlockerIDsSQL, userID, otherIDs).Scan(&blockerIDs)
	return blockerIDs, database.WrapError(err, "select blocks user_id=%s", userID)
}
