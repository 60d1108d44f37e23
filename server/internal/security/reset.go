package security

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/users"
)

const (
	purposePINReset auth.CodePurpose = "pin_reset"
	verificationTTL                  = 15 * time.Minute
)

// resetAttemptRule counts per session, so that another device cannot use up the owner's attempts.
var resetAttemptRule = ratelimit.Rule{Name: "pin_reset_attempt", Limit: 10, Window: time.Hour}

// SendResetCode sends a one-time code to the user's contact of channel.
func (s *Service) SendResetCode(ctx context.Context, userID uuid.UUID, channel authapi.ContactChannel) (authapi.CodeChallenge, error) {
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return authapi.CodeChallenge{}, err
	}
	for _, contact := range auth.ListContacts(user) {
		if contact.Channel == channel {
			return s.auth.SendCode(ctx, auth.CodeScope{Purpose: purposePINReset, UserID: userID}, contact, user.Language)
		}
	}
	return authapi.CodeChallenge{}, auth.ErrDestinationInvalid.WithDetail("account has no contact of channel=%s", channel)
}

// VerifyResetCode records the first factor of a reset for an active session.
func (s *Service) VerifyResetCode(ctx context.Context, session auth.Session, confirmation securityapi.CodeConfirmation) error {
	scope := auth.CodeScope{Purpose: purposePINReset, UserID: *session.UserID}
	contact, err := s.auth.VerifyCode(ctx, scope, confirmation.ChallengeID, confirmation.Code)
	if err != nil {
		return err
	}
	return s.store.upsertVerification(ctx,
		pinResetVerification{SessionID: session.ID, Contact: contact, ExpiresAt: s.clock.Now().Add(verificationTTL)})
}

// ResetPINWithDeviceKey resets the PIN. The caller has verified the signature of the device key.
func (s *Service) ResetPINWithDeviceKey(ctx context.Context, session auth.Session, newPIN string) (users.User, error) {
	return s.runResetAttempt(ctx, session, newPIN, s.completeReset)
}

// ResetPINWithRecoveryCode consumes the recovery code and resets the PIN.
func (s *Service) ResetPINWithRecoveryCode(ctx context.Context, session auth.Session, reset securityapi.RecoveryCodeReset) (users.User, error) {
	return s.runResetAttempt(ctx, session, reset.NewPin, func(ctx context.Context, attempt resetAttempt) error {
		isConsumed, err := s.auth.ConsumeRecoveryCode(ctx, attempt.user.ID, auth.ParseReadableCode(reset.RecoveryCode))
		if err != nil {
			return err
		}
		if !isConsumed {
			return ErrRecoveryCodeIncorrect
		}
		return s.completeReset(ctx, attempt)
	})
}

// resetAttempt is a reset whose first factor, the one-time code, is verified.
type resetAttempt struct {
	session         auth.Session
	user            users.User
	verifiedContact auth.Contact
	pinHash         auth.PINHash
}

// runResetAttempt consumes the session's code verification and calls apply in the same transaction,
// so a rejected second factor does not cost the user a new code.
func (s *Service) runResetAttempt(
	ctx context.Context, session auth.Session, newPIN string, apply func(context.Context, resetAttempt) error,
) (users.User, error) {
	if session.UserID == nil {
		return users.User{}, problem.ErrForbidden.WithDetail("session has no account")
	}
	if err := s.limiter.CountRequest(ctx, resetAttemptRule, session.ID.String()); err != nil {
		return users.User{}, err
	}
	hash, err := s.auth.HashNewPIN(ctx, newPIN)
	if err != nil {
		return users.User{}, err
	}
	attempt := resetAttempt{session: session, pinHash: hash}
	err = s.runAsSession(ctx, session, func(ctx context.Context, user users.User) (err error) {
		attempt.user = user
		if attempt.verifiedContact, err = s.consumeVerification(ctx, session); err != nil {
			return err
		}
		if !slices.Contains(auth.ListContacts(user), attempt.verifiedContact) {
			return ErrResetCodeRequired
		}
		return apply(ctx, attempt)
	})
	return attempt.user, err
}

// consumeVerification returns the contact whose code the session entered. For a pending session,
// that is the sign-in code.
func (s *Service) consumeVerification(ctx context.Context, session auth.Session) (auth.Contact, error) {
	if session.Status == auth.SessionPending {
		return session.Contact, nil
	}
	return s.store.deleteVerification(ctx, session.ID, s.clock.Now())
}

func (s *Service) completeReset(ctx context.Context, attempt resetAttempt) error {
	if err := s.auth.ActivateSession(ctx, attempt.session.ID, attempt.user.ID); err != nil {
		return err
	}
	if err := s.auth.RevokeDeviceKey(ctx, attempt.session.ID); err != nil {
		return err
	}
	return s.replacePIN(ctx, attempt.user, attempt.pinHash, alert{kind: alertPINReset, origin: attempt.session})
}
