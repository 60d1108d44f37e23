package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/users"
)

const (
	pendingSessionTTL     = time.Hour
	maxListedSessionCount = 100
	// activityUpdateInterval keeps most requests from writing to the session row.
	activityUpdateInterval = 5 * time.Minute
)

// SessionStatus tells whether a session may access its user's data.
type SessionStatus string

// A session is pending from the verified code until registration or the PIN.
const (
	SessionPending SessionStatus = "pending"
	SessionActive  SessionStatus = "active"
)

// Session is one device's sign-in. A revoked session has no row.
type Session struct {
	ID uuid.UUID
	// UserID is nil until Contact has an account.
	UserID          *uuid.UUID
	Status          SessionStatus
	Contact         Contact `gorm:"embedded;embeddedPrefix:contact_"`
	DeviceName      string
	DevicePublicKey []byte
	CreatedAt       time.Time
	LastActiveAt    time.Time
	ExpiresAt       time.Time
}

// CreatePendingSession starts a session for a contact that the caller has verified.
func (s *Service) CreatePendingSession(ctx context.Context, contact Contact, deviceName string) (session Session, token string, err error) {
	now := s.clock.Now()
	session = Session{
		ID:           database.NewID(),
		Status:       SessionPending,
		Contact:      contact,
		DeviceName:   deviceName,
		CreatedAt:    now,
		LastActiveAt: now,
		ExpiresAt:    now.Add(pendingSessionTTL),
	}
	user, err := s.getUserByContact(ctx, contact)
	if err == nil {
		session.UserID = &user.ID
	} else if !errors.Is(err, users.ErrUserNotFound) {
		return Session{}, "", err
	}

	// The token has no expiry claim: the session row decides.
	claims := jwt.RegisteredClaims{ID: session.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
	if err != nil {
		return Session{}, "", fmt.Errorf("sign token session_id=%s: %w", session.ID, err)
	}
	return session, token, s.store.insertSession(ctx, session)
}

// ActivateSession gives a session access to the data of userID. The caller has verified a second
// factor, or has just created the user.
func (s *Service) ActivateSession(ctx context.Context, sessionID, userID uuid.UUID) error {
	return s.store.updateSession(ctx, sessionID, map[string]any{
		"user_id":    userID,
		"status":     SessionActive,
		"expires_at": s.clock.Now().Add(s.config.SessionIdleTimeout),
	})
}

// VerifyToken returns the active session that token names, or problem.ErrUnauthenticated.
func (s *Service) VerifyToken(ctx context.Context, token string) (Session, error) {
	session, err := s.getSessionByToken(ctx, token)
	if err != nil {
		return Session{}, err
	}
	if session.Status != SessionActive {
		return Session{}, problem.ErrUnauthenticated.WithDetail("session is pending")
	}
	if now := s.clock.Now(); now.Sub(session.LastActiveAt) >= activityUpdateInterval {
		err = s.store.updateSession(ctx, session.ID, map[string]any{
			"last_active_at": now,
			"expires_at":     now.Add(s.config.SessionIdleTimeout),
		})
	}
	return session, err
}

// ListActiveSessions returns current, then its user's other active sessions by last activity.
func (s *Service) ListActiveSessions(ctx context.Context, current Session) ([]Session, error) {
	return s.store.listActiveSessions(ctx, current, s.clock.Now())
}

// RequireSession returns problem.ErrUnauthenticated if sessionID was revoked or has expired. Call it
// after waiting for a lock whose holder may revoke sessions.
func (s *Service) RequireSession(ctx context.Context, sessionID uuid.UUID) error {
	_, err := s.store.getSession(ctx, sessionID, s.clock.Now())
	return err
}

func (s *Service) getSessionByToken(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.tokenKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Session{}, problem.ErrUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, problem.ErrUnauthenticated
	}
	return s.store.getSession(ctx, sessionID, s.clock.Now())
}

func (s *Service) getUserByContact(ctx context.Context, contact Contact) (users.User, error) {
	if contact.Channel == authapi.ContactChannelPhone {
		return s.users.GetUserByPhone(ctx, contact.Destination)
	}
	return s.users.GetUserByEmail(ctx, contact.Destination)
}
