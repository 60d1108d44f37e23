package auth

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

// RevocationSubscriber is called after the revocation of sessionID has committed.
type RevocationSubscriber func(ctx context.Context, sessionID uuid.UUID)

// AddRevocationSubscriber registers subscriber. Call it during wiring only.
func (s *Service) AddRevocationSubscriber(subscriber RevocationSubscriber) {
	s.revocationSubscribers = append(s.revocationSubscribers, subscriber)
}

// RevokeSession ends the session's access at once.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.store.deleteSession(ctx, sessionID); err != nil {
		return err
	}
	s.publishRevocations(ctx, sessionID)
	return nil
}

// RevokeUserSession is RevokeSession for a session of userID. Another user's is problem.ErrNotFound.
func (s *Service) RevokeUserSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	sessionIDs, err := s.store.deleteUserSession(ctx, userID, sessionID)
	if err == nil && len(sessionIDs) == 0 {
		return problem.ErrNotFound.WithDetail("session id=%s does not exist", sessionID)
	}
	s.publishRevocations(ctx, sessionIDs...)
	return err
}

// RevokeOtherSessions revokes the active and pending sessions of userID except retainedSessionID.
func (s *Service) RevokeOtherSessions(ctx context.Context, userID, retainedSessionID uuid.UUID) error {
	sessionIDs, err := s.store.deleteOtherSessions(ctx, userID, retainedSessionID)
	s.publishRevocations(ctx, sessionIDs...)
	return err
}

// RevokeAllSessions revokes the active and pending sessions of userID.
func (s *Service) RevokeAllSessions(ctx context.Context, userID uuid.UUID) error {
	return s.RevokeOtherSessions(ctx, userID, uuid.Nil)
}

// RevokePendingSessions revokes the sessions of userID that have verified a code but not the PIN.
func (s *Service) RevokePendingSessions(ctx context.Context, userID uuid.UUID) error {
	sessionIDs, err := s.store.deletePendingSessions(ctx, userID)
	s.publishRevocations(ctx, sessionIDs...)
	return err
}

// FilterRevokedSessions returns those of sessionIDs that were revoked or have expired.
func (s *Service) FilterRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	revokedIDs, err := s.store.filterRevokedSessions(ctx, sessionIDs, s.clock.Now())
	return revokedIDs, database.WrapError(err, "select revoked sessions session_count=%d", len(sessionIDs))
}

func (s *Service) publishRevocations(ctx context.Context, sessionIDs ...uuid.UUID) {
	for _, sessionID := range sessionIDs {
		for _, subscriber := range s.revocationSubscribers {
			database.AfterCommit(ctx, func(ctx context.Context) { subscriber(ctx, sessionID) })
		}
	}
}
