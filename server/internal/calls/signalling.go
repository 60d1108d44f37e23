package calls

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/realtime"
)

// reportRinging tells the caller that one of the callee's devices rings.
func (s *Service) reportRinging(ctx context.Context, client realtime.Client, reference callsapi.CallReference) (struct{}, error) {
	_, err := s.modifyOwnCall(ctx, client.UserID, reference.CallID, func(current *call) {
		if current.isCallee(client.UserID) {
			current.markRinging()
		}
	})
	return struct{}{}, err
}

// AcceptCall answers on the device of client. The first device to answer gets the call.
func (s *Service) AcceptCall(ctx context.Context, client realtime.Client, reference callsapi.CallReference) (callsapi.CallAdmission, error) {
	current, err := s.modifyOwnCall(ctx, client.UserID, reference.CallID, func(current *call) {
		if current.isCallee(client.UserID) && !current.isAnswered() {
			current.CalleeSessionID = &client.SessionID
			current.markAnswered(s.clock.Now())
		}
	})
	if err != nil {
		return callsapi.CallAdmission{}, err
	}
	if current.isEnded() || !current.isCallee(client.UserID) || !current.hasSession(client.SessionID) {
		return callsapi.CallAdmission{}, errCallNotRinging
	}
	return s.buildAdmission(ctx, client.UserID, current)
}

// EndCall hangs up, cancels or declines, and returns the call with its status and cost. It changes
// nothing if the call has ended or runs on another of the user's devices.
func (s *Service) EndCall(ctx context.Context, client realtime.Client, termination callsapi.CallTermination) (callsapi.Call, error) {
	current, err := s.modifyOwnCall(ctx, client.UserID, termination.CallID, func(current *call) {
		switch {
		case current.isCallee(client.UserID) && !current.isAnswered():
			current.markEnded(StatusDeclined, s.clock.Now())
		case current.hasSession(client.SessionID) && termination.IsConnectionLost:
			current.markEnded(StatusConnectionLost, s.clock.Now())
		case current.hasSession(client.SessionID):
			current.markEnded(StatusCompleted, s.clock.Now())
		}
	})
	if err != nil {
		return callsapi.Call{}, err
	}
	return s.buildView(ctx, client.UserID, current)
}

// relaySignal passes a session description to the other device, or to the instance that bridges
// the call. Between users it waits for the answer, because a description holds IP addresses.
func (s *Service) relaySignal(ctx context.Context, client realtime.Client, signal callsapi.CallSignal) (struct{}, error) {
	current, err := s.getActiveCall(ctx, client, signal.CallID)
	switch {
	case err != nil:
		return struct{}{}, err
	case current.isPhoneCall():
		return struct{}{}, s.publishCommand(ctx, command{CallID: current.ID, Offer: &signal})
	case !current.isAnswered():
		return struct{}{}, problem.ErrInvalidRequest.WithDetail("call has status=%s, expected connected", current.Status)
	case client.SessionID == current.CallerSessionID:
		s.hub.PublishToSession(ctx, *current.CalleeSessionID, eventSignal, signal)
	default:
		s.hub.PublishToSession(ctx, current.CallerSessionID, eventSignal, signal)
	}
	return struct{}{}, nil
}

func (s *Service) relayDigit(ctx context.Context, client realtime.Client, request callsapi.CallDigit) (struct{}, error) {
	current, err := s.getActiveCall(ctx, client, request.CallID)
	if err != nil {
		return struct{}{}, err
	}
	if !current.isPhoneCall() {
		return struct{}{}, problem.ErrInvalidRequest.WithDetail("call has kind=%s, expected pstn", current.Kind)
	}
	return struct{}{}, s.publishCommand(ctx, command{CallID: current.ID, Digit: request.Digit})
}

func (s *Service) getActiveCall(ctx context.Context, client realtime.Client, callID uuid.UUID) (call, error) {
	current, err := s.store.getCall(ctx, callID)
	if err == nil && (current.isEnded() || !current.hasSession(client.SessionID)) {
		return call{}, errCallNotFound
	}
	return current, err
}

// modifyOwnCall is modifyCall for a call that userID is a party of.
func (s *Service) modifyOwnCall(ctx context.Context, userID, callID uuid.UUID, modify func(current *call)) (call, error) {
	current, err := s.modifyCall(ctx, callID, func(_ context.Context, current *call) error {
		if current.hasParty(userID) {
			modify(current)
		}
		return nil
	})
	if err == nil && !current.hasParty(userID) {
		return call{}, errCallNotFound
	}
	return current, err
}
