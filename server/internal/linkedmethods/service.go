// Package linkedmethods owns the cards and external wallets that users link through the provider.
// It stores the provider's token and never receives a card number.
package linkedmethods

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

const maxMethodCount = 10

// Dependencies are the collaborators of Service. Provider is nil if it is not configured.
type Dependencies struct {
	DB       *database.DB
	Clock    clock.Clock
	Limiter  *ratelimit.Limiter
	Provider *provider.Client
	Users    *users.Service
	Hub      *realtime.Hub
}

// Service links, lists and removes methods.
type Service struct {
	db       *database.DB
	clock    clock.Clock
	limiter  *ratelimit.Limiter
	provider *provider.Client
	users    *users.Service
	hub      *realtime.Hub
	store    store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:       dependencies.DB,
		clock:    dependencies.Clock,
		limiter:  dependencies.Limiter,
		provider: dependencies.Provider,
		users:    dependencies.Users,
		hub:      dependencies.Hub,
		store:    store{dependencies.DB},
	}
}

// ListMethods returns the confirmed cards and all wallets of userID, oldest first.
func (s *Service) ListMethods(ctx context.Context, userID uuid.UUID) ([]Method, error) {
	methods, err := s.store.listVisibleMethods(ctx, userID)
	deriveState(methods, s.clock.Now())
	return methods, err
}

// ListExpiringCards returns the active cards of userID that expire before endTime.
func (s *Service) ListExpiringCards(ctx context.Context, userID uuid.UUID, endTime time.Time) ([]Method, error) {
	methods, err := s.ListMethods(ctx, userID)
	return slices.DeleteFunc(methods, func(method Method) bool {
		return method.Status != statusActive || method.ExpiresAt == nil || !method.ExpiresAt.Before(endTime)
	}), err
}

// GetActiveMethod returns a method of userID that can pay, or ErrMethodNotActive.
func (s *Service) GetActiveMethod(ctx context.Context, userID, methodID uuid.UUID) (Method, error) {
	method, err := s.getMethod(ctx, userID, methodID)
	if err == nil && method.Status != statusActive {
		return Method{}, ErrMethodNotActive.WithDetail("method id=%s has status=%s", methodID, method.Status)
	}
	return method, err
}

// SetDefaultMethod makes an active method the default.
func (s *Service) SetDefaultMethod(ctx context.Context, userID, methodID uuid.UUID) error {
	return s.modifyMethods(ctx, userID, func(ctx context.Context) error {
		if _, err := s.GetActiveMethod(ctx, userID, methodID); err != nil {
			return err
		}
		return s.store.setPreferredMethod(ctx, userID, methodID)
	})
}

// RemoveMethod hides a method at once. A job then revokes its token and deletes it.
func (s *Service) RemoveMethod(ctx context.Context, userID, methodID uuid.UUID) error {
	return s.modifyMethods(ctx, userID, func(ctx context.Context) error {
		return s.store.markMethodRemoved(ctx, userID, methodID)
	})
}

// EraseUserData removes every method of userID.
func (s *Service) EraseUserData(ctx context.Context, userID uuid.UUID) error {
	return s.modifyMethods(ctx, userID, func(ctx context.Context) error {
		return s.store.markAllMethodsRemoved(ctx, userID)
	})
}

// getMethod returns a method of userID in any status.
func (s *Service) getMethod(ctx context.Context, userID, methodID uuid.UUID) (Method, error) {
	methods, err := s.ListMethods(ctx, userID)
	if err != nil {
		return Method{}, err
	}
	if index := slices.IndexFunc(methods, func(method Method) bool { return method.ID == methodID }); index >= 0 {
		return methods[index], nil
	}
	method, err := s.store.getMethod(ctx, methodID)
	if err == nil && method.UserID != userID {
		return Method{}, newNotFoundError(methodID)
	}
	return method, err
}

// modifyMethods serializes changes to the methods of userID and updates that user's open apps.
func (s *Service) modifyMethods(ctx context.Context, userID uuid.UUID, modify func(ctx context.Context) error) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "linked_methods:"+userID.String()); err != nil {
			return err
		}
		s.hub.InvalidateQueries(ctx, userID, "linkedMethods")
		return modify(ctx)
	})
}
