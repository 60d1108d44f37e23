package security

import (
	"context"

	"tidewire/server/internal/auth"
	"tidewire/server/internal/users"
)

// ChangePIN replaces the PIN. The caller has verified the current one.
func (s *Service) ChangePIN(ctx context.Context, session auth.Session, newPIN string) error {
	hash, err := s.auth.HashNewPIN(ctx, newPIN)
	if err != nil {
		return err
	}
	return s.runAsSession(ctx, session, func(ctx context.Context, user users.User) error {
		return s.replacePIN(ctx, user, hash, alert{kind: alertPINChanged, origin: session})
	})
}

// CreateRecoveryCode replaces the recovery code. The caller has verified the PIN.
func (s *Service) CreateRecoveryCode(ctx context.Context, session auth.Session) (code auth.ReadableCode, err error) {
	err = s.runAsSession(ctx, session, func(ctx context.Context, user users.User) (err error) {
		if code, err = s.auth.CreateRecoveryCode(ctx, user.ID); err != nil {
			return err
		}
		return s.sendAlert(ctx, user, alert{kind: alertRecoveryCodeCreated, origin: session})
	})
	return code, err
}

// replacePIN revokes every session except the origin of changeAlert, because a device unlocks with
// its own hash of the PIN and would keep accepting the previous one.
func (s *Service) replacePIN(ctx context.Context, user users.User, hash auth.PINHash, changeAlert alert) error {
	if err := s.auth.SetPINHash(ctx, user.ID, hash); err != nil {
		return err
	}
	if err := s.auth.ClearPINLockouts(ctx, user.ID); err != nil {
		return err
	}
	if _, err := s.store.deleteUserResets(ctx, user.ID); err != nil {
		return err
	}
	if err := s.auth.RevokeOtherSessions(ctx, user.ID, changeAlert.origin.ID); err != nil {
		return err
	}
	return s.sendAlert(ctx, user, changeAlert)
}
