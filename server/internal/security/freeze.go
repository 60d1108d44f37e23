package security

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/auth"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/users"
)

// FreezeOwnAccount stops the outgoing payments of the session's user.
func (s *Service) FreezeOwnAccount(ctx context.Context, session auth.Session) error {
	return s.addFreeze(ctx, *session.UserID, ledger.FreezeSourceUser, alert{kind: alertFrozenByUser, origin: session})
}

// UnfreezeOwnAccount removes the user's freeze. The caller has verified the PIN. It returns
// ErrFrozenByStaff if the staff freeze is the only one.
func (s *Service) UnfreezeOwnAccount(ctx context.Context, session auth.Session) error {
	sources, err := s.ledger.ListFreezeSources(ctx, *session.UserID)
	if err != nil {
		return err
	}
	if slices.Equal(sources, []ledger.FreezeSource{ledger.FreezeSourceStaff}) {
		return ErrFrozenByStaff
	}
	return s.removeFreeze(ctx, *session.UserID, ledger.FreezeSourceUser, alert{kind: alertUnfrozenByUser, origin: session})
}

// FreezeAccount adds the staff freeze, which the user cannot remove.
func (s *Service) FreezeAccount(ctx context.Context, handle string) error {
	user, err := s.users.GetUserByHandle(ctx, handle)
	if err != nil {
		return err
	}
	return s.addFreeze(ctx, user.ID, ledger.FreezeSourceStaff, alert{kind: alertFrozenByStaff})
}

// UnfreezeAccount removes the staff freeze.
func (s *Service) UnfreezeAccount(ctx context.Context, handle string) error {
	user, err := s.users.GetUserByHandle(ctx, handle)
	if err != nil {
		return err
	}
	return s.removeFreeze(ctx, user.ID, ledger.FreezeSourceStaff, alert{kind: alertUnfrozenByStaff})
}

func (s *Service) addFreeze(ctx context.Context, userID uuid.UUID, source ledger.FreezeSource, changeAlert alert) error {
	return s.runWithUserLock(ctx, userID, func(ctx context.Context, user users.User) error {
		sources, err := s.ledger.ListFreezeSources(ctx, userID)
		if err != nil || slices.Contains(sources, source) {
			return err
		}
		if err := s.ledger.FreezeUser(ctx, userID, source); err != nil {
			return err
		}
		return s.sendAlert(ctx, user, changeAlert)
	})
}

func (s *Service) removeFreeze(ctx context.Context, userID uuid.UUID, source ledger.FreezeSource, changeAlert alert) error {
	return s.runWithUserLock(ctx, userID, func(ctx context.Context, user users.User) error {
		sources, err := s.ledger.ListFreezeSources(ctx, userID)
		if err != nil || !slices.Contains(sources, source) {
			return err
		}
		if err := s.ledger.UnfreezeUser(ctx, userID, source); err != nil {
			return err
		}
		return s.sendAlert(ctx, user, changeAlert)
	})
}
