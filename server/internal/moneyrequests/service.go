// Package moneyrequests lets a user ask one or several chat members for money.
package moneyrequests

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/transfers"
	"tidewire/server/internal/users"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Limiter       *ratelimit.Limiter
	Users         *users.Service
	Ledger        *ledger.Service
	Payments      *payments.Service
	Transfers     *transfers.Service
	Chat          *chat.Service
	Hub           *realtime.Hub
	Notifications *notifications.Service
}

// Service creates and settles money requests, and keeps their chat cards current.
type Service struct {
	db            *database.DB
	store         store
	clock         clock.Clock
	limiter       *ratelimit.Limiter
	users         *users.Service
	ledger        *ledger.Service
	payments      *payments.Service
	transfers     *transfers.Service
	chat          *chat.Service
	hub           *realtime.Hub
	notifications *notifications.Service
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		store:         store{dependencies.DB},
		clock:         dependencies.Clock,
		limiter:       dependencies.Limiter,
		users:         dependencies.Users,
		ledger:        dependencies.Ledger,
		payments:      dependencies.Payments,
		transfers:     dependencies.Transfers,
		chat:          dependencies.Chat,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
	}
}

// GetRequest returns a request of which userID is the requester or a payer.
func (s *Service) GetRequest(ctx context.Context, userID, requestID uuid.UUID) (moneyrequestsapi.MoneyRequest, error) {
	request, err := s.store.getRequest(ctx, requestID)
	if err != nil {
		return moneyrequestsapi.MoneyRequest{}, err
	}
	if !slices.Contains(request.listParticipantIDs(), userID) {
		return moneyrequestsapi.MoneyRequest{}, errNotFound
	}
	request.applyExpiry(s.clock.Now())
	return s.buildView(ctx, request)
}

// ListOpenRequests returns the open requests that userID made or has yet to answer, newest first.
func (s *Service) ListOpenRequests(
	ctx context.Context, userID uuid.UUID, page pagination.Request[pagination.TimeKey],
) (result pagination.Page[moneyrequestsapi.MoneyRequest], err error) {
	requests, err := s.store.listOpenRequests(ctx, userID, s.clock.Now(), page)
	if err != nil {
		return result, err
	}
	var userIDs []uuid.UUID
	for _, request := range requests {
		userIDs = append(userIDs, request.listParticipantIDs()...)
	}
	summaries, err := s.users.GetSummaries(ctx, userIDs)
	if err != nil {
		return result, err
	}
	items := sliceutil.Map(requests, func(request moneyRequest) moneyrequestsapi.MoneyRequest {
		return request.toAPI(summaries)
	})
	return pagination.BuildPage(page, items, func(item moneyrequestsapi.MoneyRequest) pagination.TimeKey {
		return pagination.TimeKey{Time: item.ExpiresAt, ID: item.ID}
	})
}

func (s *Service) buildView(ctx context.Context, request moneyRequest) (moneyrequestsapi.MoneyRequest, error) {
	summaries, err := s.users.GetSummaries(ctx, request.listParticipantIDs())
	return request.toAPI(summaries), err
}

// publishRequest tells the participants, whose wallets list the request, of its new state.
func (s *Service) publishRequest(ctx context.Context, request moneyRequest) (moneyrequestsapi.MoneyRequest, error) {
	result, err := s.buildView(ctx, request)
	if err == nil {
		s.hub.PublishToUsers(ctx, request.listParticipantIDs(), "request:update", result)
	}
	return result, err
}

// updateRequest locks the request, applies modify, then stores and publishes its shares' statuses.
func (s *Service) updateRequest(ctx context.Context, requestID uuid.UUID, modify func(context.Context, *moneyRequest) error) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		request, err := s.store.lockRequest(ctx, requestID)
		if err != nil {
			return err
		}
		request.applyExpiry(s.clock.Now())
		if err := modify(ctx, &request); err != nil {
			return err
		}
		if err := s.store.updateStatuses(ctx, request); err != nil {
			return err
		}
		result, err := s.publishRequest(ctx, request)
		if err != nil {
			return err
		}
		return s.chat.UpdateCard(ctx, chatapi.MessageKindMoneyRequest, request.ID, result)
	})
}

func buildChatRoute(chatID uuid.UUID) string {
	return "/chats/" + chatID.String()
}
