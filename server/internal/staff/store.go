package staff

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
)

type store struct {
	db *database.DB
}

func (s store) insertToken(ctx context.Context, token Token) error {
	err := s.db.Conn(ctx).Create(&token).Error
	if database.IsUniqueViolation(err, "staff_tokens_pkey") {
		return ErrTokenNameTaken.WithDetail("token name=%s is taken by an active or revoked token", token.Name)
	}
	return database.WrapError(err, "insert staff token name=%s", token.Name)
}

func (s store) getActiveToken(ctx context.Context, secretHash []byte) (Token, error) {
	var token Token
	err := s.db.Conn(ctx).Where("secret_hash = ? AND revoked_at IS NULL", secretHash).Take(&token).Error
	if database.IsNotFound(err) {
		return Token{}, problem.ErrUnauthenticated.WithDetail("staff token is missing, unknown or revoked")
	}
	return token, database.WrapError(err, "select staff token")
}

func (s store) revokeToken(ctx context.Context, name string, now time.Time) (Token, error) {
	var token Token
	result := s.db.Conn(ctx).
		Raw("UPDATE staff_tokens SET revoked_at = coalesce(revoked_at, ?) WHERE name = ? RETURNING *", now, name).Scan(&token)
	if result.Error == nil && result.RowsAffected == 0 {
		return Token{}, problem.ErrNotFound.WithDetail("token name=%s does not exist", name)
	}
	return token, database.WrapError(result.Error, "revoke staff token name=%s", name)
}

func (s store) listTokens(ctx context.Context) ([]Token, error) {
	var tokens []Token
	err := s.db.Conn(ctx).Order("created_at, name").Find(&tokens).Error
	return tokens, database.WrapError(err, "select staff tokens")
}

func (s store) insertAuditEntry(ctx context.Context, entry *staffapi.AuditEntry) error {
	return database.WrapError(s.db.Conn(ctx).Create(entry).Error, "insert audit entry id=%s", entry.ID)
}

func (s store) completeAuditEntry(ctx context.Context, entryID uuid.UUID, status int, details string) error {
	err := s.db.Conn(ctx).Exec("UPDATE audit_entries SET status = ?, details = ? WHERE id = ?", status, details, entryID).Error
	return database.WrapError(err, "complete audit entry id=%s", entryID)
}

func (s store) listAuditEntries(
	ctx context.Context, tokenName *string, page pagination.Request[pagination.TimeKey],
) ([]staffapi.AuditEntry, error) {
	query := s.db.Conn(ctx).Order("created_at DESC, id DESC").Limit(page.GetFetchLimit())
	if tokenName != nil {
		query = query.Where("token_name = ?", *tokenName)
	}
	if page.After != nil {
		query = query.Where("(created_at, id) < (?, ?)", page.After.Time, page.After.ID)
	}
	var entries []staffapi.AuditEntry
	err := query.Find(&entries).Error
	return entries, database.WrapError(err, "select audit entries")
}
