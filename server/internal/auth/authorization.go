package auth

import (
	"context"
	"crypto/ed25519"
	"encoding/hex"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/requestctx"
)

type sessionKey struct{}

// GetSession returns the request's session. It panics on a route without a session scheme.
func GetSession(ctx context.Context) Session {
	session, ok := ctx.Value(sessionKey{}).(Session)
	if !ok {
		panic("ctx has no session: the operation must require the session or pendingSession security scheme")
	}
	return session
}

// AuthenticateSession implements the `session` security scheme.
func (s *Service) AuthenticateSession(c fiber.Ctx) (context.Context, error) {
	session, err := s.VerifyToken(c.Context(), httpapi.GetBearerToken(c))
	if err != nil {
		return nil, err
	}
	return requestctx.WithUserID(context.WithValue(c.Context(), sessionKey{}, session), *session.UserID), nil
}

// AuthenticatePendingSession implements the `pendingSession` security scheme. It sets no user ID.
func (s *Service) AuthenticatePendingSession(c fiber.Ctx) (context.Context, error) {
	session, err := s.getSessionByToken(c.Context(), httpapi.GetBearerToken(c))
	if err != nil {
		return nil, err
	}
	return context.WithValue(c.Context(), sessionKey{}, session), nil
}

// AuthorizePayment implements the `paymentPin` and `paymentSignature` security schemes.
func (s *Service) AuthorizePayment(ctx context.Context, proof httpapi.PaymentProof) error {
	session := GetSession(ctx)
	if proof.SignatureHex == "" {
		return s.VerifyPIN(ctx, session, proof.PIN)
	}
	signature, err := hex.DecodeString(proof.SignatureHex)
	if err != nil || len(session.DevicePublicKey) != ed25519.PublicKeySize ||
		!ed25519.Verify(session.DevicePublicKey, proof.Message, signature) {
		return ErrSignatureInvalid
	}
	return nil
}

// EnrollDeviceKey verifies the PIN and stores the key that may sign this session's payments.
func (s *Service) EnrollDeviceKey(ctx context.Context, session Session, enrollment authapi.DeviceKeyEnrollment) error {
	publicKey, err := hex.DecodeString(enrollment.PublicKey)
	if err != nil || len(publicKey) != ed25519.PublicKeySize {
		return problem.ErrInvalidRequest.WithDetail("publicKey must be %d bytes in hex", ed25519.PublicKeySize)
	}
	if err := s.VerifyPIN(ctx, session, enrollment.Pin); err != nil {
		return err
	}
	return s.store.updateSession(ctx, session.ID, map[string]any{"device_public_key": publicKey})
}

// RevokeDeviceKey makes the session's payments require the PIN.
func (s *Service) RevokeDeviceKey(ctx context.Context, sessionID uuid.UUID) error {
	return s.store.updateSession(ctx, sessionID, map[string]any{"device_public_key": nil})
}
