package auth

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

func (s store) upsertRecoveryCode(ctx context.Context, userID uuid.UUID, codeHash []byte) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		INSERT INTO recovery_codes (user_id, code_hash) VALUES ($1, $2)
		ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash`, userID, codeHash)
	return database.WrapError(err, "upsert recovery code user_id=%s", userID)
}

func (s store) deleteMatchingRecoveryCode(ctx context.Context, userID uuid.UUID, codeHash []byte) (bool, error) {
	result := s.db.Conn(ctx).Exec("DELETE FROM recovery_codes WHERE user_id = ? AND code_hash = ?", userID, codeHash)
	return result.RowsAffected > 0, database.WrapError(result.Error, "consume recovery code user_id=%s", userID)
}

func (s store) deleteRecoveryCode(ctx context.Context, userID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM recovery_codes WHERE user_id = ?", userID).Error
	return database.WrapError(err, "delete recovery code user_id=%s", userID)
}

func (s store) hasRecoveryCode(ctx context.Context, userID uuid.UUID) (bool, error) {
	var exists bool
	err := s.db.SQL(ctx).QueryRowContext(ctx, "SELECT EXISTS (SELECT FROM recovery_codes WHERE user_id = $1)", userID).Scan(&exists)
	return exists, database.WrapError(err, "select recovery code user_id=%s", userID)
}
