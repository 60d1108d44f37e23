// Package staff authenticates operations staff and records what they change.
package staff

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"regexp"
	"time"

	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

// secretPrefix lets secret scanners recognize a token.
const secretPrefix = "twstaff_"

var tokenNamePattern = regexp.MustCompile(`^[a-z][a-z0-9._-]{1,39}$`)

// Token is the credential of one person or system.
type Token struct {
	Name       string `gorm:"primaryKey"`
	SecretHash []byte
	CreatedBy  *string
	CreatedAt  time.Time
	RevokedAt  *time.Time
}

// TableName names the table for GORM.
func (Token) TableName() string {
	return "staff_tokens"
}

// ToAPI returns the token without its hash.
func (t Token) ToAPI() staffapi.StaffToken {
	return staffapi.StaffToken{Name: t.Name, CreatedBy: t.CreatedBy, CreatedAt: t.CreatedAt, RevokedAt: t.RevokedAt}
}

// Service owns staff tokens and the audit log.
type Service struct {
	store store
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{store: store{db}, clock: clock}
}

// GenerateSecret returns a secret with at least 128 random bits, so a fast hash is enough to store it.
func GenerateSecret() string {
	return secretPrefix + rand.Text()
}

// CreateToken stores the hash of secret. The staff token in ctx, if any, is recorded as the creator.
func (s *Service) CreateToken(ctx context.Context, name, secret string) error {
	if !tokenNamePattern.MatchString(name) {
		return problem.ErrInvalidRequest.WithDetail("token name=%q must match %s", name, tokenNamePattern)
	}
	token := Token{Name: name, SecretHash: hashSecret(secret), CreatedAt: s.clock.Now()}
	if current := findRequest(ctx); current != nil {
		token.CreatedBy = &current.token.Name
	}
	return s.store.insertToken(ctx, token)
}

// RevokeToken ends the token's access at once. A repeat keeps the first revocation time.
func (s *Service) RevokeToken(ctx context.Context, name string) (Token, error) {
	return s.store.revokeToken(ctx, name, s.clock.Now())
}

// ListTokens returns every token, oldest first.
func (s *Service) ListTokens(ctx context.Context) ([]Token, error) {
	return s.store.listTokens(ctx)
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
