package calls

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/realtime"
)

const (
	appRingTimeout = 45 * time.Second
	// The server asks for heartbeats, because Android pauses the timers of an app in the background.
	probeInterval          = 15 * time.Second
	deviceHeartbeatTimeout = 45 * time.Second
	// supervisorHeartbeatTimeout is how long a phone call outlives the instance that bridged it.
	supervisorHeartbeatTimeout = 30 * time.Second
)

// ListJobs returns the scheduled jobs of this package.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "expire_calls", Schedule: "@every 5s", Run: s.expireCalls}}
}

// EndSessionCalls ends the calls of a revoked session, so that a lost device spends no more credit.
func (s *Service) EndSessionCalls(ctx context.Context, sessionID uuid.UUID) {
	callIDs, err := s.store.listActiveCallIDsOfSession(ctx, sessionID)
	for _, callID := range callIDs {
		err = errors.Join(err, s.terminateCall(ctx, callID, StatusCompleted))
	}
	if err != nil {
		s.logger.ErrorContext(ctx, "calls of a revoked session not ended", "session_id", sessionID, "error", err)
	}
}

// syncDevice records a heartbeat for the device's current call, and returns what the device may
// have missed while it was disconnected.
func (s *Service) syncDevice(ctx context.Context, client realtime.Client, request callsapi.CallSyncRequest) (result callsapi.CallSyncResult, err error) {
	activeCalls, err := s.endOrphanedCalls(ctx, client, request.CallID)
	if err != nil {
		return result, err
	}
	isIncoming := func(active call) bool { return active.isCallee(client.UserID) && !active.isAnswered() }
	if index := slices.IndexFunc(activeCalls, isIncoming); index >= 0 {
		view, err := s.buildView(ctx, client.UserID, activeCalls[index])
		if err != nil {
			return result, err
		}
		result.IncomingCall = &view
	}
	if request.CallID == nil {
		return result, nil
	}

	current, err := s.recordHeartbeat(ctx, client, *request.CallID)
	if errors.Is(err, errCallNotFound) {
		return result, nil
	} else if err != nil {
		return result, err
	}
	if !current.isEnded() && current.hasSession(client.SessionID) {
		result.IceConfiguration = new(s.turn.issueConfiguration(client.UserID, s.clock.Now()))
	}
	view, err := s.buildView(ctx, client.UserID, current)
	result.Call = &view
	return result, err
}

func (s *Service) recordHeartbeat(ctx context.Context, client realtime.Client, callID uuid.UUID) (call, error) {
	return s.modifyOwnCall(ctx, client.UserID, callID, func(current *call) {
		if client.SessionID == current.CallerSessionID {
			current.CallerHeartbeatAt = s.clock.Now()
		} else if current.hasSession(client.SessionID) {
			current.CalleeHeartbeatAt = s.clock.Now()
		}
	})
}

// endOrphanedCalls ends the calls of the client's device other than currentCallID, which a crash
// or a lost hang-up leaves behind. It returns the user's remaining active calls.
func (s *Service) endOrphanedCalls(ctx context.Context, client realtime.Client, currentCallID *uuid.UUID) ([]call, error) {
	activeCalls, err := s.store.listActiveCallsOfUser(ctx, client.UserID)
	if err != nil {
		return nil, err
	}
	var remainingCalls []call
	for _, active := range activeCalls {
		if !active.hasSession(client.SessionID) || (currentCallID != nil && active.ID == *currentCallID) {
			remainingCalls = append(remainingCalls, active)
		} else if err := s.terminateCall(ctx, active.ID, StatusCompleted); err != nil {
			return nil, err
		}
	}
	return remainingCalls, nil
}

func (s *Service) expireCalls(ctx context.Context) error {
	callIDs, err := s.store.listDueCallIDs(ctx, s.clock.Now())
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, slices.DeleteFunc(callIDs, s.supervisors.hasCall), func(ctx context.Context, callID uuid.UUID) error {
		_, err := s.modifyCall(ctx, callID, s.checkLiveness)
		return err
	})
}

func (s *Service) checkLiveness(ctx context.Context, current *call) error {
	now := s.clock.Now()
	switch {
	case current.isPhoneCall():
		if now.Sub(current.CalleeHeartbeatAt) >= supervisorHeartbeatTimeout {
			current.markEnded(StatusConnectionLost, current.CalleeHeartbeatAt)
		}
	case !current.isAnswered():
		current.markEnded(StatusMissed, now)
	default:
		s.probeDevices(ctx, current, now)
	}
	return nil
}

// probeDevices measures heartbeat age at the previous probe, so server downtime does not end a call.
func (s *Service) probeDevices(ctx context.Context, current *call, now time.Time) {
	oldestHeartbeatAt := slices.MinFunc([]time.Time{current.CallerHeartbeatAt, current.CalleeHeartbeatAt}, time.Time.Compare)
	if current.ProbedAt.Sub(oldestHeartbeatAt) >= deviceHeartbeatTimeout {
		current.markEnded(StatusConnectionLost, oldestHeartbeatAt)
		return
	}
	current.ProbedAt = now
	for _, sessionID := range []uuid.UUID{current.CallerSessionID, *current.CalleeSessionID} {
		s.hub.PublishToSession(ctx, sessionID, eventProbe, callsapi.CallReference{CallID: current.ID})
	}
}
