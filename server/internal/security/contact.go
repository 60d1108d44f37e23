package security

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/users"
)

const purposeContactChange auth.CodePurpose = "contact_change"

// SendContactCode sends a code to the new contact. The caller has verified the PIN. Whether another
// account has the contact is revealed only to the holder of that code.
func (s *Service) SendContactCode(ctx context.Context, userID uuid.UUID, change securityapi.ContactChange) (authapi.CodeChallenge, error) {
	contact, err := auth.ParseContact(change.Channel, change.Destination)
	if err != nil {
		return authapi.CodeChallenge{}, err
	}
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return authapi.CodeChallenge{}, err
	}
	if slices.Contains(auth.ListContacts(user), contact) {
		return authapi.CodeChallenge{}, ErrContactUnchanged
	}
	return s.auth.SendCode(ctx, auth.CodeScope{Purpose: purposeContactChange, UserID: userID}, contact, user.Language)
}

// ConfirmContactChange stores the contact that received the code. It ends every sign-in and PIN
// reset in progress, because the holder of the replaced contact may have started them.
func (s *Service) ConfirmContactChange(ctx context.Context, session auth.Session, confirmation securityapi.CodeConfirmation) (users.User, error) {
	userID := *session.UserID
	scope := auth.CodeScope{Purpose: purposeContactChange, UserID: userID}
	contact, err := s.auth.VerifyCode(ctx, scope, confirmation.ChallengeID, confirmation.Code)
	if err != nil {
		return users.User{}, err
	}
	var updated users.User
	err = s.runAsSession(ctx, session, func(ctx context.Context, previous users.User) (err error) {
		updated, err = s.users.UpdateUser(ctx, userID, contact.AssignToUser)
		if errors.Is(err, users.ErrAccountExists) {
			return ErrContactTaken
		}
		if err != nil {
			return err
		}
		if err := s.auth.RevokePendingSessions(ctx, userID); err != nil {
			return err
		}
		if err := s.auth.ClearPINLockouts(ctx, userID); err != nil {
			return err
		}
		if _, err := s.store.deleteUserResets(ctx, userID); err != nil {
			return err
		}
		return s.sendAlert(ctx, previous, alert{kind: alertContactChanged, origin: session})
	})
	return updated, err
}
