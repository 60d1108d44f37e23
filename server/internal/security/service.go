// Package security owns what protects an account after a forgotten PIN, a lost phone or a stolen
// SIM: PIN changes and resets, contact changes, freezes, and the alerts about them.
package security

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

// Config holds this package's settings.
type Config struct {
	// PINResetDelay is the time between staff approval and the reset, in which a device can cancel it.
	PINResetDelay time.Duration `env:"PIN_RESET_DELAY" envDefault:"24h"`
	// SupportContact is the address or number at which users reach staff.
	SupportContact string `env:"SUPPORT_CONTACT"`
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Limiter       *ratelimit.Limiter
	Users         *users.Service
	Auth          *auth.Service
	Ledger        *ledger.Service
	Hub           *realtime.Hub
	Notifications *notifications.Service
}

// Service changes the credentials, contacts and freezes of accounts.
type Service struct {
	db            *database.DB
	clock         clock.Clock
	logger        *slog.Logger
	limiter       *ratelimit.Limiter
	users         *users.Service
	auth          *auth.Service
	ledger        *ledger.Service
	hub           *realtime.Hub
	notifications *notifications.Service
	config        Config
	store         store
}

// NewService validates config and returns a Service.
func NewService(config Config, dependencies Dependencies) (*Service, error) {
	if config.PINResetDelay <= 0 {
		return nil, fmt.Errorf("PIN_RESET_DELAY=%s must be positive", config.PINResetDelay)
	}
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		logger:        dependencies.Logger,
		limiter:       dependencies.Limiter,
		users:         dependencies.Users,
		auth:          dependencies.Auth,
		ledger:        dependencies.Ledger,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
		config:        config,
		store:         store{dependencies.DB},
	}, nil
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "apply_pin_resets", Schedule: "@every 1m", Run: s.applyDueResets},
		{Name: "delete_unapproved_pin_resets", Schedule: "@hourly", Run: s.deleteUnapprovedResets},
		{Name: "retry_contact_alerts", Schedule: "@every 1m", Run: s.retryContactAlerts},
	}
}

// GetStatus returns the freezes, the recovery code state and the pending PIN reset of userID.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (status securityapi.SecurityStatus, err error) {
	sources, err := s.ledger.ListFreezeSources(ctx, userID)
	if err != nil {
		return status, err
	}
	status.IsFrozenByUser = slices.Contains(sources, ledger.FreezeSourceUser)
	status.IsFrozenByStaff = slices.Contains(sources, ledger.FreezeSourceStaff)
	if status.HasRecoveryCode, err = s.auth.HasRecoveryCode(ctx, userID); err != nil {
		return status, err
	}
	status.PinReset, err = s.store.findPendingReset(ctx, userID)
	return status, err
}

// RevokeAccountSessions signs the user with handle out on every device.
func (s *Service) RevokeAccountSessions(ctx context.Context, handle string) error {
	user, err := s.users.GetUserByHandle(ctx, handle)
	if err != nil {
		return err
	}
	return s.auth.RevokeAllSessions(ctx, user.ID)
}

// runWithUserLock serializes the security changes of one user, with each other and with closure.
func (s *Service) runWithUserLock(ctx context.Context, userID uuid.UUID, run func(context.Context, users.User) error) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.ledger.LockOwner(ctx, userID); err != nil {
			return err
		}
		user, err := s.users.GetUser(ctx, userID)
		if err != nil {
			return err
		}
		return run(ctx, user)
	})
}

// runAsSession is runWithUserLock for a change that session requests. It returns
// problem.ErrUnauthenticated if the session was revoked after the request was authenticated.
func (s *Service) runAsSession(ctx context.Context, session auth.Session, run func(context.Context, users.User) error) error {
	return s.runWithUserLock(ctx, *session.UserID, func(ctx context.Context, user users.User) error {
		if err := s.auth.RequireSession(ctx, session.ID); err != nil {
			return err
		}
		return run(ctx, user)
	})
}
