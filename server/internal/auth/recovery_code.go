package auth

import (
	"context"

	"github.com/google/uuid"
)

// recoveryCodeLength gives 80 bits, so the code needs no slow hash.
const recoveryCodeLength = 16

// CreateRecoveryCode replaces the recovery code of userID. Only its keyed hash is stored.
func (s *Service) CreateRecoveryCode(ctx context.Context, userID uuid.UUID) (ReadableCode, error) {
	code := GenerateReadableCode(recoveryCodeLength)
	return code, s.store.upsertRecoveryCode(ctx, userID, s.hashRecoveryCode(userID, code))
}

// ConsumeRecoveryCode deletes the recovery code of userID if it equals code, and reports whether it did.
func (s *Service) ConsumeRecoveryCode(ctx context.Context, userID uuid.UUID, code ReadableCode) (bool, error) {
	return s.store.deleteMatchingRecoveryCode(ctx, userID, s.hashRecoveryCode(userID, code))
}

// DeleteRecoveryCode leaves userID without a recovery code.
func (s *Service) DeleteRecoveryCode(ctx context.Context, userID uuid.UUID) error {
	return s.store.deleteRecoveryCode(ctx, userID)
}

// HasRecoveryCode reports whether userID has an unused recovery code.
func (s *Service) HasRecoveryCode(ctx context.Context, userID uuid.UUID) (bool, error) {
	return s.store.hasRecoveryCode(ctx, userID)
}

func (s *Service) hashRecoveryCode(userID uuid.UUID, code ReadableCode) []byte {
	return computeHMAC([]byte(s.config.PINPepper), "recovery code"+userID.String()+string(code))
}
