// Package parcels forwards parcels from the US warehouse to users' home addresses.
package parcels

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

// queryRoot is the first element of the app's query keys for this domain.
const queryRoot = "parcels"

// Dependencies are the services that a Service uses.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Users         *users.Service
	Ledger        *ledger.Service
	Hub           *realtime.Hub
	Notifications *notifications.Service
}

// Service owns addresses, tariffs and parcels.
type Service struct {
	db            *database.DB
	store         store
	clock         clock.Clock
	users         *users.Service
	ledger        *ledger.Service
	hub           *realtime.Hub
	notifications *notifications.Service
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		store:         store{dependencies.DB},
		clock:         dependencies.Clock,
		users:         dependencies.Users,
		ledger:        dependencies.Ledger,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
	}
}

// EraseUserData deletes the parcels and addresses of userID.
func (s *Service) EraseUserData(ctx context.Context, userID uuid.UUID) error {
	return s.runLocked(ctx, userID, func(ctx context.Context) error { return s.store.deleteUserRows(ctx, userID) })
}

// runLocked calls run in a transaction under the owner lock. Every write of a user's parcels and
// address takes it, so they need no row locks.
func (s *Service) runLocked(ctx context.Context, userID uuid.UUID, run func(ctx context.Context) error) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.ledger.LockOwner(ctx, userID); err != nil {
			return err
		}
		return run(ctx)
	})
}

// modifyParcel stores and returns the parcel that modify returns under the owner lock of userID.
func (s *Service) modifyParcel(
	ctx context.Context, userID uuid.UUID, modify func(ctx context.Context) (*Parcel, error),
) (result parcelsapi.Parcel, err error) {
	err = s.runLocked(ctx, userID, func(ctx context.Context) error {
		parcel, err := modify(ctx)
		if err != nil {
			return err
		}
		if err := s.saveParcel(ctx, parcel); err != nil {
			return err
		}
		result, err = s.buildView(ctx, parcel)
		return err
	})
	return result, err
}

func (s *Service) saveParcel(ctx context.Context, parcel *Parcel) error {
	s.hub.InvalidateQueries(ctx, parcel.UserID, queryRoot)
	return s.store.upsertParcel(ctx, parcel)
}

func (s *Service) deleteParcel(ctx context.Context, parcel *Parcel) error {
	s.hub.InvalidateQueries(ctx, parcel.UserID, queryRoot)
	return s.store.deleteParcel(ctx, parcel.ID)
}
