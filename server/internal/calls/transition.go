package calls

import (
	"context"

	"github.com/google/uuid"
)

// The socket events of calls.yaml.
const (
	eventInvite = "call:invite"
	eventRing   = "call:ring"
	eventAccept = "call:accept"
	eventUpdate = "call:update"
	eventSignal = "call:signal"
	eventDTMF   = "call:dtmf"
	eventEnd    = "call:end"
	eventSync   = "call:sync"
	eventProbe  = "call:probe"
)

// modifyCall is the only writer of an existing call. It locks the row, applies modify, stores the
// result and publishes it. An ended call never changes, so a repeated end has no effect.
func (s *Service) modifyCall(ctx context.Context, callID uuid.UUID, modify func(ctx context.Context, current *call) error) (call, error) {
	var current call
	err := s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if current, err = s.store.lockCall(ctx, callID); err != nil || current.isEnded() {
			return err
		}
		previous := current
		if err := modify(ctx, &current); err != nil || current == previous {
			return err
		}
		if err := s.store.updateCall(ctx, current); err != nil {
			return err
		}
		return s.publishChange(ctx, previous, current)
	})
	return current, err
}

func (s *Service) terminateCall(ctx context.Context, callID uuid.UUID, status Status) error {
	_, err := s.modifyCall(ctx, callID, func(_ context.Context, current *call) error {
		current.markEnded(status, s.clock.Now())
		return nil
	})
	return err
}

func (s *Service) publishChange(ctx context.Context, previous, current call) error {
	switch {
	case current.isEnded():
		return s.publishEnd(ctx, current)
	case current.isAnswered() && !previous.isAnswered():
		return s.publishCall(ctx, eventAccept, current, current.listPartyIDs()...)
	case current.Status != previous.Status,
		current.BilledMinuteCount != previous.BilledMinuteCount,
		current.IsCreditExhausted != previous.IsCreditExhausted:
		return s.publishCall(ctx, eventUpdate, current, current.CallerID)
	default:
		return nil
	}
}

func (s *Service) publishEnd(ctx context.Context, ended call) error {
	if err := s.publishCall(ctx, eventEnd, ended, ended.listPartyIDs()...); err != nil {
		return err
	}
	if ended.isPhoneCall() {
		return s.publishCommand(ctx, command{CallID: ended.ID, IsEnded: true})
	}
	return s.postCallLog(ctx, ended)
}

// publishCall sends each of viewerIDs their own view, on all of their devices.
func (s *Service) publishCall(ctx context.Context, eventName string, current call, viewerIDs ...uuid.UUID) error {
	summaries, err := s.getPartySummaries(ctx, current)
	if err != nil {
		return err
	}
	for _, viewerID := range viewerIDs {
		s.hub.PublishToUsers(ctx, []uuid.UUID{viewerID}, eventName, current.toAPI(viewerID, summaries, s.clock.Now()))
	}
	return nil
}
