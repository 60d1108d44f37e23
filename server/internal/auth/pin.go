package auth

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

const (
	failuresPerLockout     = 5
	initialLockoutDuration = 15 * time.Minute
	// maxLockoutDoublingCount prevents an overflow of time.Duration.
	maxLockoutDoublingCount = 16
)

var pinPattern = regexp.MustCompile(`^\d{6}$`)

// pinCounter counts wrong PINs since the last correct one.
type pinCounter struct {
	ID           uuid.UUID
	FailureCount int
	LockedUntil  time.Time
}

// recordFailure counts one wrong PIN and returns the problem to report for it.
func (c *pinCounter) recordFailure(now time.Time) error {
	c.FailureCount++
	if remainder := c.FailureCount % failuresPerLockout; remainder > 0 {
		return ErrPINIncorrect.WithParameter(remainingAttemptsParameter, failuresPerLockout-remainder)
	}
	duration := initialLockoutDuration << min(c.FailureCount/failuresPerLockout-1, maxLockoutDoublingCount)
	c.LockedUntil = now.Add(duration)
	return ErrPINLocked.WithRetryAfter(duration)
}

// HashNewPIN rejects a weak PIN and hashes any other. It is slow: call it before the transaction
// that calls SetPINHash.
func (s *Service) HashNewPIN(ctx context.Context, pin string) (PINHash, error) {
	if !pinPattern.MatchString(pin) {
		return "", problem.ErrInvalidRequest.WithDetail("pin must have 6 digits")
	}
	if isWeakPIN(pin) {
		return "", ErrPINTooWeak
	}
	release, err := s.pinHasher.acquireSlot(ctx)
	if err != nil {
		return "", err
	}
	defer release()
	return s.pinHasher.createHash(pin)
}

// SetPINHash sets or replaces the PIN of userID.
func (s *Service) SetPINHash(ctx context.Context, userID uuid.UUID, hash PINHash) error {
	return s.store.upsertPINHash(ctx, userID, hash)
}

// ClearPINLockouts deletes the failure counters of the active and pending sessions of userID.
func (s *Service) ClearPINLockouts(ctx context.Context, userID uuid.UUID) error {
	return s.store.deleteUserPINCounters(ctx, userID)
}

// VerifyPIN returns ErrPINIncorrect or ErrPINLocked unless pin belongs to the session's user. ctx
// must have no transaction, because a rollback would undo the count of a wrong attempt.
func (s *Service) VerifyPIN(ctx context.Context, session Session, pin string) error {
	if err := database.RequireNoTransaction(ctx); err != nil {
		return fmt.Errorf("verify PIN: %w", err)
	}
	if session.UserID == nil {
		return problem.ErrForbidden.WithDetail("session has no account")
	}
	release, err := s.pinHasher.acquireSlot(ctx)
	if err != nil {
		return err
	}
	defer release()

	// A wrong PIN is not the transaction's error, because its count must commit.
	var rejection error
	err = s.db.RunTransaction(ctx, func(ctx context.Context) error {
		// The lock is held while hashing, so parallel guesses are counted one after another.
		counter, err := s.store.lockPINCounter(ctx, getPINCounterID(session))
		if err != nil {
			return err
		}
		now := s.clock.Now()
		if now.Before(counter.LockedUntil) {
			return ErrPINLocked.WithRetryAfter(counter.LockedUntil.Sub(now))
		}
		isMatch, err := s.matchPIN(ctx, *session.UserID, pin)
		if err != nil {
			return err
		}
		if isMatch {
			return s.store.deletePINCounter(ctx, counter.ID)
		}
		rejection = counter.recordFailure(now)
		return s.store.upsertPINCounter(ctx, counter)
	})
	if err != nil {
		return err
	}
	return rejection
}

func (s *Service) matchPIN(ctx context.Context, userID uuid.UUID, pin string) (bool, error) {
	hash, err := s.store.getPINHash(ctx, userID)
	if err != nil {
		return false, err
	}
	return s.pinHasher.compareHash(pin, hash)
}

// getPINCounterID gives each active session its own counter and all pending sessions of a user a
// shared one, so that guesses from a new device cannot lock the owner's devices.
func getPINCounterID(session Session) uuid.UUID {
	if session.Status == SessionActive {
		return session.ID
	}
	return *session.UserID
}

func isWeakPIN(pin string) bool {
	return strings.Count(pin, pin[:1]) == len(pin) || strings.Contains("0123456789", pin) || strings.Contains("9876543210", pin)
}
