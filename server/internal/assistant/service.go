// Package assistant keeps the assistant's chat, and answers what needs data of several domains.
package assistant

import (
	"tidewire/server/internal/bills"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/linkedmethods"
	"tidewire/server/internal/moneyrequests"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/parcels"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/reminders"
	"tidewire/server/internal/users"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Limiter       *ratelimit.Limiter
	Users         *users.Service
	Ledger        *ledger.Service
	FX            *fx.Service
	Hub           *realtime.Hub
	Notifications *notifications.Service
	Reminders     *reminders.Service
	Bills         *bills.Service
	Methods       *linkedmethods.Service
	Parcels       *parcels.Service
	MoneyRequests *moneyrequests.Service
}

// Service stores messages and evaluates alerts.
type Service struct {
	clock         clock.Clock
	limiter       *ratelimit.Limiter
	users         *users.Service
	ledger        *ledger.Service
	fx            *fx.Service
	hub           *realtime.Hub
	notifications *notifications.Service
	reminders     *reminders.Service
	bills         *bills.Service
	methods       *linkedmethods.Service
	parcels       *parcels.Service
	moneyRequests *moneyrequests.Service
	store         store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		clock:         dependencies.Clock,
		limiter:       dependencies.Limiter,
		users:         dependencies.Users,
		ledger:        dependencies.Ledger,
		fx:            dependencies.FX,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
		reminders:     dependencies.Reminders,
		bills:         dependencies.Bills,
		methods:       dependencies.Methods,
		parcels:       dependencies.Parcels,
		moneyRequests: dependencies.MoneyRequests,
		store:         store{dependencies.DB},
	}
}
