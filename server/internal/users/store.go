package users

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
)

const summaryColumns = "id, display_name, handle, home_country, avatar_file_id"

type store struct {
	db *database.DB
}

func (s store) insertUser(ctx context.Context, user User) error {
	return convertWriteError(s.db.Conn(ctx).Create(&user).Error, user.ID)
}

func (s store) updateUser(ctx context.Context, user User) error {
	return convertWriteError(s.db.Conn(ctx).Select("*").Where("id = ?", user.ID).Updates(&user).Error, user.ID)
}

func convertWriteError(err error, userID uuid.UUID) error {
	switch {
	case database.IsUniqueViolation(err, "users_handle_key"):
		return ErrHandleTaken
	case database.IsUniqueViolation(err, "users_phone_key"), database.IsUniqueViolation(err, "users_email_key"):
		return ErrAccountExists
	default:
		return database.WrapError(err, "write user id=%s", userID)
	}
}

func (s store) getUser(ctx context.Context, column string, value any) (User, error) {
	return takeUser(s.db.Conn(ctx).Where(clause.Eq{Column: column, Value: value}))
}

func (s store) lockUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return takeUser(s.db.Conn(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", userID))
}

func takeUser(query *gorm.DB) (User, error) {
	var user User
	err := query.Where("closed_at IS NULL").Take(&user).Error
	if database.IsNotFound(err) {
		return User{}, ErrUserNotFound
	}
	return user, database.WrapError(err, "select user")
}

func (s store) getSummary(ctx context.Context, userID uuid.UUID) (Summary, error) {
	var summary Summary
	err := s.db.SQL(ctx).QueryRowContext(ctx, "SELECT "+summaryColumns+" FROM users WHERE id = $1", userID).
		Scan(&summary.ID, &summary.DisplayName, &summary.Handle, &summary.HomeCountry, &summary.AvatarFileID)
	if database.IsNotFound(err) {
		return Summary{}, ErrUserNotFound
	}
	return summary, database.WrapError(err, "select summary user_id=%s", userID)
}

func (s store) listSummaries(ctx context.Context, userIDs []uuid.UUID) ([]Summary, error) {
	if len(userIDs) == 0 {
		return nil, nil
	}
	var summaries []Summary
	err := s.db.Conn(ctx).Table("users").Select(summaryColumns).Where("id IN ?", userIDs).Find(&summaries).Error
	return summaries, database.WrapError(err, "select summaries user_count=%d", len(userIDs))
}

// anonymizeUser writes ZZ, which ISO 3166-1 assigns to no country.
func (s store) anonymizeUser(ctx context.Context, userID uuid.UUID, handleHash []byte, now time.Time) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		WITH retired AS (INSERT INTO retired_handles (handle_hash) VALUES ($2) ON CONFLICT DO NOTHING)
		UPDATE users SET closed_at = $3, display_name = $4, search_text = lower($4), handle = $5, phone = NULL, email = NULL,
			avatar_file_id = NULL, home_country = 'ZZ', time_zone = 'UTC', language = 'en', display_currency = 'USD'
		WHERE id = $1`, userID, handleHash, now, closedDisplayName, closedHandle)
	return database.WrapError(err, "anonymize user id=%s", userID)
}

func (s store) isHandleRetired(ctx context.Context, handleHash []byte) (bool, error) {
	var exists bool
	err := s.db.SQL(ctx).QueryRowContext(ctx, "SELECT EXISTS (SELECT FROM retired_handles WHERE handle_hash = $1)", handleHash).Scan(&exists)
	return exists, database.WrapError(err, "select retired handle")
}
