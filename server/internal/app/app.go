// Package app wires the domains into one server. Every entry point and test uses New.
package app

import (
	"log/slog"

	"github.com/gofiber/fiber/v3"

	"tidewire/server/api"
	"tidewire/server/internal/api/systemapi"
	"tidewire/server/internal/assistant"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/bills"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/externalpayments"
	"tidewire/server/internal/files"
	"tidewire/server/internal/funding"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/linkedmethods"
	"tidewire/server/internal/loans"
	"tidewire/server/internal/merchants"
	"tidewire/server/internal/moneyrequests"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/parcels"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/eventbus"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/metrics"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/reminders"
	"tidewire/server/internal/reversals"
	"tidewire/server/internal/staff"
	"tidewire/server/internal/system"
	"tidewire/server/internal/transfers"
	"tidewire/server/internal/users"
	"tidewire/server/internal/wallet"
	"tidewire/server/internal/widgets"
)

// App is one server instance.
type App struct {
	Config  Config
	DB      *database.DB
	HTTP    *fiber.App
	Jobs    *jobs.Scheduler
	Limiter *ratelimit.Limiter
	Metrics *metrics.Registry

	Staff   *staff.Service
	Imports *imports.Service

	Users *users.Service
	Auth  *auth.Service
	Files *files.Service

	Ledger    *ledger.Service
	FX        *fx.Service
	Payments  *payments.Service
	Wallet    *wallet.Service
	Transfers *transfers.Service
	Reversals *reversals.Service
	Merchants *merchants.Service
	Loans     *loans.Service

	ExternalPayments *externalpayments.Service
	Methods          *linkedmethods.Service
	Funding          *funding.Service
	Bills            *bills.Service

	EventBus      *eventbus.Bus
	Realtime      *realtime.Hub
	Notifications *notifications.Service
	MoneyRequests *moneyrequests.Service
	Parcels       *parcels.Service
	Chat          *chat.Service
	CallBilling   *callbilling.Service
	Calls         *calls.Service

	Widgets   *widgets.Service
	Reminders *reminders.Service
	Assistant *assistant.Service

	gateways      Gateways
	clock         clock.Clock
	logger        *slog.Logger
	router        *httpapi.Router
	features      systemapi.FeatureAvailability
	shutdownHooks []ShutdownHook
}

// New builds the services and routes on a migrated database. middleware runs before every route.
func New(
	config Config, gateways Gateways, db *database.DB, clock clock.Clock, logger *slog.Logger, middleware ...fiber.Handler,
) (*App, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	server := httpapi.NewServer(config.HTTP, logger)
	for _, handler := range middleware {
		server.Use(handler)
	}
	a := &App{
		Config:   config,
		DB:       db,
		HTTP:     server,
		Jobs:     jobs.NewScheduler(db, logger),
		Limiter:  ratelimit.NewLimiter(db, clock),
		gateways: gateways,
		clock:    clock,
		logger:   logger,
		router:   httpapi.NewRouter(server, contract),
	}
	a.Jobs.AddJobs(a.Limiter.ListJobs()...)

	// Each area is wired in wire_<area>.go and may use the areas above it.
	for _, wireArea := range []func() error{
		a.wireMiddleware,
		a.wireStaff,
		a.wireIdentity,
		a.wireFiles,
		a.wireMoney,
		a.wireRealtime,
		a.wireMetrics,
		a.wireReversals,
		a.wireMerchants,
		a.wireParcels,
		a.wireChat,
		a.wireMoneyRequests,
		a.wireFunding,
		a.wireLoans,
		a.wireCalls,
		a.wireAssistant,
		a.wireAccount,
	} {
		if err := wireArea(); err != nil {
			return nil, err
		}
	}
	system.RegisterRoutes(a.router, db, a.features)
	return a, nil
}
