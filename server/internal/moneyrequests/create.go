package moneyrequests

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/platform/usertext"
)

var creationRule = ratelimit.Rule{Name: "money_request", Limit: 60, Window: time.Hour}

// CreateRequest stores draft once per draft.ID, posts its card and notifies the payers.
func (s *Service) CreateRequest(
	ctx context.Context, requesterID uuid.UUID, draft moneyrequestsapi.MoneyRequestDraft,
) (result moneyrequestsapi.MoneyRequest, err error) {
	request, err := buildRequest(requesterID, draft, s.clock.Now())
	if err != nil {
		return result, err
	}
	if err := s.limiter.CountRequest(ctx, creationRule, requesterID.String()); err != nil {
		return result, err
	}
	err = s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if request.ChatID, err = s.resolveChatID(ctx, request, draft.ChatID); err != nil {
			return err
		}
		isInserted, err := s.store.insertRequest(ctx, request)
		if err != nil {
			return err
		}
		if isInserted {
			result, err = s.deliverRequest(ctx, request)
		} else {
			result, err = s.GetRequest(ctx, requesterID, request.ID)
		}
		return err
	})
	return result, err
}

func buildRequest(requesterID uuid.UUID, draft moneyrequestsapi.MoneyRequestDraft, now time.Time) (request moneyRequest, err error) {
	request = moneyRequest{
		ID:          draft.ID,
		RequesterID: requesterID,
		Currency:    draft.Currency,
		TotalMinor:  draft.RequesterShareMinor,
		IsOpen:      true,
		CreatedAt:   now,
		ExpiresAt:   now.Add(requestTTL),
	}
	if draft.ID == uuid.Nil {
		return request, problem.ErrInvalidRequest.WithDetail("id must not be the nil UUID")
	}
	for _, share := range draft.Shares {
		if share.PayerID == requesterID || request.findShare(share.PayerID) != nil {
			return request, problem.ErrInvalidRequest.WithDetail("payerId=%s is the requester or has two shares", share.PayerID)
		}
		request.TotalMinor += share.AmountMinor
		request.Shares = append(request.Shares, moneyRequestShare{
			RequestID: request.ID, PayerID: share.PayerID, AmountMinor: share.AmountMinor, Status: statusOpen, ExpiresAt: request.ExpiresAt,
		})
	}
	if request.TotalMinor > money.MaxAmountMinor {
		return request, ledger.ErrAmountTooLarge
	}
	// The store returns shares in this order, so a card's rows keep their positions.
	slices.SortFunc(request.Shares, func(first, second moneyRequestShare) int {
		return slices.Compare(first.PayerID[:], second.PayerID[:])
	})
	if draft.Note != nil {
		request.Note, err = usertext.CleanText("note", *draft.Note)
	}
	return request, err
}

// resolveChatID returns the chat of the card, after checking that the requester may ask each payer there.
func (s *Service) resolveChatID(ctx context.Context, request moneyRequest, chatID *uuid.UUID) (uuid.UUID, error) {
	payerIDs := request.listPayerIDs()
	if err := s.chat.RequireNotBlocked(ctx, request.RequesterID, payerIDs...); err != nil {
		return uuid.Nil, err
	}
	if chatID == nil {
		if len(payerIDs) != 1 {
			return uuid.Nil, problem.ErrInvalidRequest.WithDetail("chatId is required for %d shares", len(payerIDs))
		}
		return s.chat.GetOrCreateDirectChat(ctx, request.RequesterID, payerIDs[0])
	}
	membership, err := s.chat.GetMembership(ctx, *chatID, request.RequesterID)
	if err != nil {
		return uuid.Nil, err
	}
	for _, payerID := range payerIDs {
		if !slices.Contains(membership.MemberIDs, payerID) {
			return uuid.Nil, chat.ErrRecipientUnavailable.WithDetail("payerId=%s is not a member of the chat", payerID)
		}
	}
	return *chatID, nil
}

func (s *Service) deliverRequest(ctx context.Context, request moneyRequest) (moneyrequestsapi.MoneyRequest, error) {
	result, err := s.publishRequest(ctx, request)
	if err != nil {
		return result, err
	}
	for _, share := range request.Shares {
		s.notifications.Notify(ctx, notifications.Notification{
			UserIDs:  []uuid.UUID{share.PayerID},
			Kind:     notifications.KindRequests,
			Route:    buildChatRoute(request.ChatID),
			SenderID: &request.RequesterID,
			Text:     request.Note,
			Amount:   new(money.New(request.Currency, share.AmountMinor)),
		})
	}
	return result, s.chat.PostCard(ctx, chat.Card{
		ChatID:     request.ChatID,
		SenderID:   request.RequesterID,
		Kind:       chatapi.MessageKindMoneyRequest,
		SubjectID:  request.ID,
		Payload:    result,
		SearchText: request.Note,
	})
}
