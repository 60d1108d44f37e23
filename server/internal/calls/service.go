// Package calls signals calls between users, and runs and bills calls to phone numbers.
package calls

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/eventbus"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

// Config holds this package's settings.
type Config struct {
	CallsPerHour int `env:"CALLS_PER_HOUR" envDefault:"120"`
	TURN         TURNConfig
}

// Dependencies are the collaborators of a Service. A nil Gateway turns calls to phone numbers off.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Logger        *slog.Logger
	Limiter       *ratelimit.Limiter
	Bus           *eventbus.Bus
	Hub           *realtime.Hub
	Notifications *notifications.Service
	Users         *users.Service
	Ledger        *ledger.Service
	Chat          *chat.Service
	Billing       *callbilling.Service
	Gateway       PhoneGateway
}

// Service owns the state of calls.
type Service struct {
	turn           TURNConfig
	invitationRule ratelimit.Rule
	db             *database.DB
	store          store
	clock          clock.Clock
	logger         *slog.Logger
	limiter        *ratelimit.Limiter
	bus            *eventbus.Bus
	hub            *realtime.Hub
	notifications  *notifications.Service
	users          *users.Service
	ledger         *ledger.Service
	chat           *chat.Service
	billing        *callbilling.Service
	gateway        PhoneGateway
	supervisors    *supervisorRegistry
}

// NewService returns a Service that listens for commands from other instances. Call Close on shutdown.
func NewService(config Config, dependencies Dependencies) (*Service, error) {
	if err := config.TURN.validateSettings(); err != nil {
		return nil, err
	}
	service := &Service{
		turn:           config.TURN,
		invitationRule: ratelimit.Rule{Name: "call_invitation", Limit: config.CallsPerHour, Window: time.Hour},
		db:             dependencies.DB,
		store:          store{dependencies.DB},
		clock:          dependencies.Clock,
		logger:         dependencies.Logger,
		limiter:        dependencies.Limiter,
		bus:            dependencies.Bus,
		hub:            dependencies.Hub,
		notifications:  dependencies.Notifications,
		users:          dependencies.Users,
		ledger:         dependencies.Ledger,
		chat:           dependencies.Chat,
		billing:        dependencies.Billing,
		gateway:        dependencies.Gateway,
		supervisors:    newSupervisorRegistry(),
	}
	service.bus.Subscribe(subjectCommand, service.supervisors.deliverCommand)
	return service, nil
}

// Close ends the phone calls that this instance bridges, then closes the gateway. Calls between
// users continue, because their audio does not pass through the server.
func (s *Service) Close(ctx context.Context) error {
	err := s.supervisors.stopAll(ctx)
	if s.gateway != nil {
		err = errors.Join(err, s.gateway.Close())
	}
	return err
}

// ListCalls returns the finished calls of userID, newest first.
func (s *Service) ListCalls(
	ctx context.Context, userID uuid.UUID, request pagination.Request[pagination.TimeKey],
) (pagination.Page[callsapi.Call], error) {
	rows, err := s.store.listEndedCalls(ctx, userID, request)
	if err != nil {
		return pagination.Page[callsapi.Call]{}, err
	}
	summaries, err := s.getPartySummaries(ctx, rows...)
	if err != nil {
		return pagination.Page[callsapi.Call]{}, err
	}
	views := sliceutil.Map(rows, func(row call) callsapi.Call { return row.toAPI(userID, summaries, s.clock.Now()) })
	return pagination.BuildPage(request, views, func(view callsapi.Call) pagination.TimeKey {
		return pagination.TimeKey{Time: view.StartedAt, ID: view.ID}
	})
}

func (s *Service) buildView(ctx context.Context, viewerID uuid.UUID, row call) (callsapi.Call, error) {
	summaries, err := s.getPartySummaries(ctx, row)
	return row.toAPI(viewerID, summaries, s.clock.Now()), err
}

func (s *Service) getPartySummaries(ctx context.Context, rows ...call) (map[uuid.UUID]users.Summary, error) {
	var userIDs []uuid.UUID
	for _, row := range rows {
		if !row.isPhoneCall() {
			userIDs = append(userIDs, row.listPartyIDs()...)
		}
	}
	if len(userIDs) == 0 {
		return nil, nil
	}
	return s.users.GetSummaries(ctx, userIDs)
}
