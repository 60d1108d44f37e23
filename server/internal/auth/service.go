// Package auth owns one-time codes, sessions, PINs and payment authorization.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/users"
)

const minSecretLength = 32

// Config holds this package's settings.
type Config struct {
	// Secret keys session tokens and code hashes. Changing it signs every user out.
	Secret string `env:"AUTH_SECRET,notEmpty"`
	// PINPepper keys PIN hashes, so that a database dump alone does not allow guessing. Changing it
	// invalidates every PIN.
	PINPepper                  string        `env:"PIN_PEPPER,notEmpty"`
	PINHashMemoryKiB           uint32        `env:"PIN_HASH_MEMORY_KIB" envDefault:"19456"`
	PINHashIterationCount      uint32        `env:"PIN_HASH_ITERATIONS" envDefault:"2"`
	PINHashConcurrency         int64         `env:"PIN_HASH_CONCURRENCY" envDefault:"4"`
	CodesPerDestinationPerHour int           `env:"CODES_PER_DESTINATION_PER_HOUR" envDefault:"5"`
	CodesPerIPPerHour          int           `env:"CODES_PER_IP_PER_HOUR" envDefault:"30"`
	SessionIdleTimeout         time.Duration `env:"SESSION_IDLE_TIMEOUT" envDefault:"2160h"`
}

// EmailSender delivers a plain-text e-mail.
type EmailSender interface {
	SendEmail(ctx context.Context, address, subject, text string) error
}

// SMSSender delivers a text message to an E.164 number.
type SMSSender interface {
	SendSMS(ctx context.Context, phone, text string) error
}

// Dependencies are the collaborators of a Service. A nil sender turns its channel off.
type Dependencies struct {
	DB      *database.DB
	Clock   clock.Clock
	Limiter *ratelimit.Limiter
	Users   *users.Service
	Email   EmailSender
	SMS     SMSSender
}

// Service authenticates users and authorizes their payments.
type Service struct {
	config    Config
	db        *database.DB
	store     store
	clock     clock.Clock
	limiter   *ratelimit.Limiter
	users     *users.Service
	email     EmailSender
	sms       SMSSender
	tokenKey  []byte
	codeKey   []byte
	pinHasher *pinHasher

	revocationSubscribers []RevocationSubscriber
	signInSubscribers     []SignInSubscriber
}

// NewService validates config and returns a Service.
func NewService(config Config, dependencies Dependencies) (*Service, error) {
	if len(config.Secret) < minSecretLength || len(config.PINPepper) < minSecretLength {
		return nil, fmt.Errorf("AUTH_SECRET and PIN_PEPPER must each have at least %d characters", minSecretLength)
	}
	if config.PINHashIterationCount < 1 || config.PINHashConcurrency < 1 {
		return nil, errors.New("PIN_HASH_ITERATIONS and PIN_HASH_CONCURRENCY must be at least 1")
	}
	return &Service{
		config:    config,
		db:        dependencies.DB,
		store:     store{dependencies.DB},
		clock:     dependencies.Clock,
		limiter:   dependencies.Limiter,
		users:     dependencies.Users,
		email:     dependencies.Email,
		sms:       dependencies.SMS,
		tokenKey:  computeHMAC([]byte(config.Secret), "session token"),
		codeKey:   computeHMAC([]byte(config.Secret), "one-time code"),
		pinHasher: newPINHasher(config),
	}, nil
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_credentials", Schedule: "@hourly", Run: s.deleteExpiredCredentials}}
}

func (s *Service) deleteExpiredCredentials(ctx context.Context) error {
	return s.store.deleteExpiredRows(ctx, s.clock.Now())
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
