package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/platform/requestctx"
)

const (
	codeTTL             = 10 * time.Minute
	maxCodeAttemptCount = 5
	resendAfterSeconds  = 30
)

// CodePurpose names the operation that a code confirms. Each domain declares its own.
type CodePurpose string

// PurposeSignIn is the purpose of the codes that start a session.
const PurposeSignIn CodePurpose = "sign_in"

// CodeScope must be equal when a code is sent and verified. UserID is zero for sign-in.
type CodeScope struct {
	Purpose CodePurpose
	UserID  uuid.UUID
}

type oneTimeCode struct {
	ID           uuid.UUID
	Contact      Contact   `gorm:"embedded"`
	Scope        CodeScope `gorm:"embedded"`
	CodeHash     []byte
	AttemptCount int
	IsUsed       bool
	ExpiresAt    time.Time
}

// SendCode delivers a new code to contact, within the limits per client address and destination.
// Earlier codes stay valid, so that a third party's request cannot invalidate the owner's code.
func (s *Service) SendCode(
	ctx context.Context, scope CodeScope, contact Contact, language commonapi.Language,
) (authapi.CodeChallenge, error) {
	if err := s.requireGateway(contact.Channel); err != nil {
		return authapi.CodeChallenge{}, err
	}
	if err := s.countCodeRequest(ctx, contact); err != nil {
		return authapi.CodeChallenge{}, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return authapi.CodeChallenge{}, fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	challengeID := database.NewID()
	err = s.store.insertCode(ctx, oneTimeCode{
		ID:        challengeID,
		Contact:   contact,
		Scope:     scope,
		CodeHash:  s.hashCode(challengeID, code),
		ExpiresAt: s.clock.Now().Add(codeTTL),
	})
	if err != nil {
		return authapi.CodeChallenge{}, err
	}
	if err := s.SendMessage(ctx, contact, buildCodeMessage(scope.Purpose, language, code)); err != nil {
		return authapi.CodeChallenge{}, fmt.Errorf("%w: %w", ErrCodeDeliveryFailed, err)
	}
	return authapi.CodeChallenge{ChallengeID: challengeID, ResendAfterSeconds: resendAfterSeconds}, nil
}

// VerifyCode consumes the code and returns the contact that it was sent to. ctx must have no
// transaction, because a rollback would undo the count of a wrong attempt.
func (s *Service) VerifyCode(ctx context.Context, scope CodeScope, challengeID uuid.UUID, code string) (Contact, error) {
	if err := database.RequireNoTransaction(ctx); err != nil {
		return Contact{}, fmt.Errorf("verify code: %w", err)
	}
	stored, err := s.store.recordCodeAttempt(ctx, scope, challengeID, s.hashCode(challengeID, code), s.clock.Now())
	if err != nil {
		return Contact{}, err
	}
	if !stored.IsUsed {
		return Contact{}, ErrCodeIncorrect.WithParameter(remainingAttemptsParameter, maxCodeAttemptCount-stored.AttemptCount)
	}
	return stored.Contact, nil
}

func (s *Service) hashCode(challengeID uuid.UUID, code string) []byte {
	return computeHMAC(s.codeKey, challengeID.String()+code)
}

func (s *Service) countCodeRequest(ctx context.Context, contact Contact) error {
	ipRule := ratelimit.Rule{Name: "code_per_ip", Limit: s.config.CodesPerIPPerHour, Window: time.Hour}
	if err := s.limiter.CountRequest(ctx, ipRule, getClientNetwork(ctx)); err != nil {
		return err
	}
	destinationRule := ratelimit.Rule{Name: "code_per_destination", Limit: s.config.CodesPerDestinationPerHour, Window: time.Hour}
	return s.limiter.CountRequest(ctx, destinationRule, contact.Destination)
}

// getClientNetwork groups IPv6 addresses by /64, because one client controls a whole such prefix.
func getClientNetwork(ctx context.Context) string {
	clientIP := requestctx.GetMetadata(ctx).ClientIP
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}
