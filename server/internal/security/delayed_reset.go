package security

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/users"
)

const (
	referenceLength    = 8
	unapprovedResetTTL = 7 * 24 * time.Hour
)

// RequestReset stores a new PIN that staff must approve. Only the requester learns its reference, and
// no request replaces another, so staff can tell the owner's request from a third party's.
func (s *Service) RequestReset(ctx context.Context, session auth.Session, newPIN string) (securityapi.PinResetReceipt, error) {
	reference := auth.GenerateReadableCode(referenceLength)
	_, err := s.runResetAttempt(ctx, session, newPIN, func(ctx context.Context, attempt resetAttempt) error {
		err := s.store.insertReset(ctx, pinReset{
			ID:              database.NewID(),
			UserID:          attempt.user.ID,
			Reference:       reference,
			PINHash:         attempt.pinHash,
			VerifiedContact: attempt.verifiedContact.Destination,
			DeviceName:      session.DeviceName,
			CreatedAt:       s.clock.Now(),
		})
		if err != nil {
			return err
		}
		return s.sendAlert(ctx, attempt.user, alert{kind: alertResetRequested, origin: session})
	})
	return securityapi.PinResetReceipt{Reference: reference.FormatGroups(), DelaySeconds: int(s.config.PINResetDelay.Seconds())}, err
}

// CancelResets deletes the requested and approved resets of the session's user.
func (s *Service) CancelResets(ctx context.Context, session auth.Session) error {
	return s.runAsSession(ctx, session, func(ctx context.Context, user users.User) error {
		deletedCount, err := s.store.deleteUserResets(ctx, user.ID)
		if err != nil || deletedCount == 0 {
			return err
		}
		return s.sendAlert(ctx, user, alert{kind: alertResetCancelled, origin: session})
	})
}

// ListResets returns one page of all users' pending resets, oldest first.
func (s *Service) ListResets(ctx context.Context, request pagination.Request[pagination.TimeKey]) (result securityapi.StaffPinResetPage, err error) {
	resets, err := s.store.listResets(ctx, request)
	if err != nil {
		return result, err
	}
	page, err := pagination.BuildPage(request, resets, func(reset pinReset) pagination.TimeKey {
		return pagination.TimeKey{Time: reset.CreatedAt, ID: reset.ID}
	})
	if err != nil {
		return result, err
	}
	userIDs := sliceutil.Map(page.Items, func(reset pinReset) uuid.UUID { return reset.UserID })
	summaries, err := s.users.GetSummaries(ctx, userIDs)
	if err != nil {
		return result, err
	}
	items := sliceutil.Map(page.Items, func(reset pinReset) securityapi.StaffPinReset { return reset.toStaffAPI(summaries[reset.UserID]) })
	return securityapi.StaffPinResetPage{Items: items, NextCursor: page.NextCursor}, nil
}

// ApproveReset starts the delay and deletes the user's other resets. A repeat changes nothing.
func (s *Service) ApproveReset(ctx context.Context, reference auth.ReadableCode) (approved securityapi.StaffPinReset, err error) {
	err = s.runWithReset(ctx, reference, func(ctx context.Context, user users.User, reset pinReset) error {
		if reset.EffectiveAt != nil {
			approved = reset.toStaffAPI(user.ToSummary())
			return nil
		}
		reset.EffectiveAt = new(s.clock.Now().Add(s.config.PINResetDelay))
		approved = reset.toStaffAPI(user.ToSummary())
		if err := s.store.approveReset(ctx, reset); err != nil {
			return err
		}
		return s.sendAlert(ctx, user, alert{kind: alertResetApproved, effectiveAt: *reset.EffectiveAt})
	})
	return approved, err
}

// RejectReset deletes a requested or approved reset.
func (s *Service) RejectReset(ctx context.Context, reference auth.ReadableCode) error {
	return s.runWithReset(ctx, reference, func(ctx context.Context, user users.User, reset pinReset) error {
		if err := s.store.deleteReset(ctx, reset.ID); err != nil {
			return err
		}
		return s.sendAlert(ctx, user, alert{kind: alertResetRejected})
	})
}

func (s *Service) applyDueResets(ctx context.Context) error {
	references, err := s.store.listDueReferences(ctx, s.clock.Now())
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, references, func(ctx context.Context, reference auth.ReadableCode) error {
		// A reset that is not found was cancelled after the query above.
		if err := s.runWithReset(ctx, reference, s.applyReset); !errors.Is(err, problem.ErrNotFound) {
			return err
		}
		return nil
	})
}

// applyReset also deletes the recovery code, which the user has lost if there is one.
func (s *Service) applyReset(ctx context.Context, user users.User, reset pinReset) error {
	if err := s.auth.DeleteRecoveryCode(ctx, user.ID); err != nil {
		return err
	}
	return s.replacePIN(ctx, user, reset.PINHash, alert{kind: alertResetApplied})
}

func (s *Service) deleteUnapprovedResets(ctx context.Context) error {
	return s.store.deleteUnapprovedResets(ctx, s.clock.Now().Add(-unapprovedResetTTL))
}

// runWithReset calls run with the state that the reset has once its user is locked.
func (s *Service) runWithReset(ctx context.Context, reference auth.ReadableCode, run func(context.Context, users.User, pinReset) error) error {
	unlocked, err := s.store.getReset(ctx, reference)
	if err != nil {
		return err
	}
	return s.runWithUserLock(ctx, unlocked.UserID, func(ctx context.Context, user users.User) error {
		reset, err := s.store.getReset(ctx, reference)
		if err != nil {
			return err
		}
		return run(ctx, user, reset)
	})
}
