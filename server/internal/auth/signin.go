package auth

import (
	"context"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/usertext"
	"tidewire/server/internal/users"
)

// SignInSubscriber is called in the transaction that activates a new device of an existing account.
type SignInSubscriber func(ctx context.Context, user users.User, session Session) error

// AddSignInSubscriber registers subscriber. Call it during wiring only.
func (s *Service) AddSignInSubscriber(subscriber SignInSubscriber) {
	s.signInSubscribers = append(s.signInSubscribers, subscriber)
}

// VerifySignInCode exchanges a code for a pending session.
func (s *Service) VerifySignInCode(ctx context.Context, verification authapi.CodeVerification) (authapi.PendingSession, error) {
	deviceName, err := usertext.CleanName("deviceName", verification.DeviceName)
	if err != nil {
		return authapi.PendingSession{}, err
	}
	contact, err := s.VerifyCode(ctx, CodeScope{Purpose: PurposeSignIn}, verification.ChallengeID, verification.Code)
	if err != nil {
		return authapi.PendingSession{}, err
	}
	session, token, err := s.CreatePendingSession(ctx, contact, deviceName)
	if err != nil {
		return authapi.PendingSession{}, err
	}
	if session.UserID == nil {
		return authapi.PendingSession{Token: token, NextStep: authapi.PendingSessionNextStepRegister}, nil
	}
	return authapi.PendingSession{Token: token, NextStep: authapi.PendingSessionNextStepVerifyPin}, nil
}

// RegisterAccount creates the user for the session's contact and activates the session.
func (s *Service) RegisterAccount(ctx context.Context, session Session, registration authapi.Registration) (users.User, error) {
	if session.UserID != nil {
		return users.User{}, users.ErrAccountExists
	}
	pinHash, err := s.HashNewPIN(ctx, registration.Pin)
	if err != nil {
		return users.User{}, err
	}
	user := users.User{
		DisplayName: registration.DisplayName,
		Handle:      registration.Handle,
		HomeCountry: registration.HomeCountry,
		TimeZone:    registration.TimeZone,
		Language:    registration.Language,
	}
	session.Contact.AssignToUser(&user)
	err = s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if user, err = s.users.CreateUser(ctx, user); err != nil {
			return err
		}
		if err := s.SetPINHash(ctx, user.ID, pinHash); err != nil {
			return err
		}
		return s.ActivateSession(ctx, session.ID, user.ID)
	})
	return user, err
}

// CompleteSignIn verifies the PIN, activates the session if it is pending, and returns its user.
func (s *Service) CompleteSignIn(ctx context.Context, session Session, pin string) (users.User, error) {
	if err := s.VerifyPIN(ctx, session, pin); err != nil {
		return users.User{}, err
	}
	user, err := s.users.GetUser(ctx, *session.UserID)
	if err != nil || session.Status == SessionActive {
		return user, err
	}
	return user, s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.ActivateSession(ctx, session.ID, user.ID); err != nil {
			return err
		}
		for _, subscriber := range s.signInSubscribers {
			if err := subscriber(ctx, user, session); err != nil {
				return err
			}
		}
		return nil
	})
}
