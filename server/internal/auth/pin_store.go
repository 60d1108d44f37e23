package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
)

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
