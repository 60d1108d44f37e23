package calls

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/realtime"
)

// StartCall creates the call of invitation. A device has one call at a time, so a call that it
// failed to end is ended first.
func (s *Service) StartCall(ctx context.Context, client realtime.Client, invitation callsapi.CallInvitation) (callsapi.CallAdmission, error) {
	isPhoneCall := invitation.PhoneNumber != nil
	if isPhoneCall == (invitation.ChatID != nil) || isPhoneCall == (invitation.CalleeID != nil) {
		return callsapi.CallAdmission{}, problem.ErrInvalidRequest.WithDetail("either phoneNumber, or chatId and calleeId, is required")
	}
	if err := s.limiter.CountRequest(ctx, s.invitationRule, client.UserID.String()); err != nil {
		return callsapi.CallAdmission{}, err
	}
	if _, err := s.endOrphanedCalls(ctx, client, &invitation.CallID); err != nil {
		return callsapi.CallAdmission{}, err
	}

	now := s.clock.Now()
	created := call{
		ID:                invitation.CallID,
		Status:            StatusCalling,
		CallerID:          client.UserID,
		CallerSessionID:   client.SessionID,
		StartedAt:         now,
		ProbedAt:          now,
		CallerHeartbeatAt: now,
		CalleeHeartbeatAt: now,
	}
	var err error
	if isPhoneCall {
		err = s.startPhoneCall(ctx, &created, *invitation.PhoneNumber)
	} else {
		err = s.startAppCall(ctx, &created, *invitation.ChatID, *invitation.CalleeID)
	}
	if err != nil {
		return callsapi.CallAdmission{}, err
	}
	return s.buildAdmission(ctx, client.UserID, created)
}

func (s *Service) buildAdmission(ctx context.Context, userID uuid.UUID, current call) (callsapi.CallAdmission, error) {
	view, err := s.buildView(ctx, userID, current)
	return callsapi.CallAdmission{Call: view, IceConfiguration: s.turn.issueConfiguration(userID, s.clock.Now())}, err
}

func (s *Service) startPhoneCall(ctx context.Context, created *call, phoneNumber string) error {
	if s.gateway == nil {
		return problem.ErrFeatureUnavailable.WithDetail("no phone gateway is configured")
	}
	contact, err := auth.ParseContact(authapi.ContactChannelPhone, phoneNumber)
	if err != nil {
		return err
	}
	authorization, err := s.billing.AuthorizeCall(ctx, created.CallerID, contact.Destination)
	if err != nil {
		return err
	}
	rate := authorization.Rate
	created.Kind, created.PhoneNumber = callsapi.CallKindPstn, contact.Destination
	created.Destination, created.Currency, created.PerMinuteMinor = rate.Destination, rate.Currency, rate.PerMinuteMinor
	if err := s.store.insertCall(ctx, *created); err != nil {
		return err
	}
	return s.startSupervisor(ctx, *created, authorization.CallerNumber)
}

func (s *Service) startAppCall(ctx context.Context, created *call, chatID, calleeID uuid.UUID) error {
	if !s.turn.IsEnabled() {
		return problem.ErrFeatureUnavailable.WithDetail("TURN_URLS is not configured")
	}
	directChatID, err := s.authorizeAppCall(ctx, chatID, created.CallerID, calleeID)
	if err != nil {
		return err
	}
	created.Kind, created.ChatID, created.CalleeID = callsapi.CallKindApp, &directChatID, &calleeID

	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		isCalleeBusy, err := s.lockPartiesAndCheckBusy(ctx, created.CallerID, calleeID)
		if err != nil {
			return err
		}
		if isCalleeBusy {
			created.markEnded(StatusBusy, created.StartedAt)
		}
		if err := s.store.insertCall(ctx, *created); err != nil {
			return err
		}
		if isCalleeBusy {
			return s.publishEnd(ctx, *created)
		}
		s.notifications.Notify(ctx, notifications.Notification{
			UserIDs:    []uuid.UUID{calleeID},
			Kind:       notifications.KindCalls,
			Route:      "/chats/" + directChatID.String(),
			IsPushOnly: true,
		})
		return s.publishCall(ctx, eventInvite, *created, calleeID)
	})
}

// authorizeAppCall returns the direct chat of the two users. A call from a group is logged there
// too, because it does not concern the other members.
func (s *Service) authorizeAppCall(ctx context.Context, chatID, callerID, calleeID uuid.UUID) (directChatID uuid.UUID, err error) {
	membership, err := s.chat.GetMembership(ctx, chatID, callerID)
	if err != nil {
		return uuid.Nil, err
	}
	if calleeID == callerID || !slices.Contains(membership.MemberIDs, calleeID) {
		return uuid.Nil, problem.ErrNotFound.WithDetail("calleeId is not another member of the chat")
	}
	if err := s.chat.RequireNotBlocked(ctx, callerID, calleeID); err != nil {
		return uuid.Nil, err
	}
	return s.chat.GetOrCreateDirectChat(ctx, callerID, calleeID)
}

// lockPartiesAndCheckBusy serializes invitations per user, so that of two users who call each other
// at the same moment, one rings and the other is busy.
func (s *Service) lockPartiesAndCheckBusy(ctx context.Context, callerID, calleeID uuid.UUID) (bool, error) {
	for _, userID := range slices.Sorted(slices.Values([]string{callerID.String(), calleeID.String()})) {
		if err := s.db.AcquireLock(ctx, "call_party:"+userID); err != nil {
			return false, err
		}
	}
	activeCalls, err := s.store.listActiveCallsOfUser(ctx, calleeID)
	return len(activeCalls) > 0, err
}
