package calls

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/platform/problem"
)

const (
	// clockPollInterval bounds how late a minute is debited. A poll reads no database.
	clockPollInterval           = 100 * time.Millisecond
	supervisorHeartbeatInterval = 5 * time.Second
	supervisorOperationTimeout  = 5 * time.Second
	phoneRingTimeout            = 90 * time.Second
)

// supervisor runs one phone call on the instance that carries its audio. It is the only code that
// debits the call, so billing stops when the audio does, also in a crash.
type supervisor struct {
	service *Service
	logger  *slog.Logger
	session PhoneSession
	// call is the row as last stored.
	call            call
	nextHeartbeatAt time.Time
	gatewayGroup    sync.WaitGroup
}

func (s *Service) startSupervisor(ctx context.Context, created call, callerNumber string) error {
	started := &supervisor{
		service:         s,
		logger:          s.logger.With("call_id", created.ID),
		call:            created,
		nextHeartbeatAt: created.StartedAt.Add(supervisorHeartbeatInterval),
	}
	isStarted := s.supervisors.startGoroutine(created.ID, func(ctx context.Context, commands <-chan command) {
		defer started.gatewayGroup.Wait()
		started.recordEnd(ctx, started.runCall(ctx, callerNumber, commands))
	})
	if !isStarted {
		return errors.Join(problem.ErrServiceUnavailable, s.terminateCall(ctx, created.ID, StatusFailed))
	}
	return nil
}

// runCall returns the final status. The gateway starts to hang up when it returns.
func (s *supervisor) runCall(ctx context.Context, callerNumber string, commands <-chan command) Status {
	var err error
	if s.session, err = s.service.gateway.CreateSession(); err != nil {
		s.logger.ErrorContext(ctx, "gateway session not created", "error", err)
		return StatusFailed
	}
	callCtx, hangUp := context.WithCancel(context.WithoutCancel(ctx))
	defer hangUp()
	statuses := s.startGateway(callCtx, callerNumber)
	ticker := time.NewTicker(clockPollInterval)
	defer ticker.Stop()

	for !s.call.isEnded() {
		select {
		case <-ctx.Done():
			return StatusConnectionLost
		case status := <-statuses:
			if status != StatusRinging && status != StatusConnected {
				return status
			}
			err = s.storeProgress(callCtx, status)
		case received := <-commands:
			if received.IsEnded {
				return StatusCompleted
			}
			s.applyCommand(callCtx, received)
		case <-ticker.C:
			err = s.pollClock(callCtx)
		}
		if err != nil {
			s.logger.ErrorContext(ctx, "call ended because it cannot be billed", "error", err)
			return StatusFailed
		}
	}
	return s.call.Status
}

// startGateway returns the gateway's progress followed by its final status.
func (s *supervisor) startGateway(ctx context.Context, callerNumber string) <-chan Status {
	statuses := make(chan Status)
	reportStatus := func(status Status) {
		select {
		case statuses <- status:
		case <-ctx.Done():
		}
	}
	request := DialRequest{PhoneNumber: s.call.PhoneNumber, CallerNumber: callerNumber, ReportProgress: reportStatus}
	s.gatewayGroup.Go(func() {
		status, err := s.session.RunCall(ctx, request)
		if err != nil {
			s.logger.WarnContext(ctx, "gateway reported an error", "status", status, "error", err)
		}
		reportStatus(status)
	})
	return statuses
}

// pollClock returns an error only if a minute is due. A missed heartbeat leaves paid time running.
func (s *supervisor) pollClock(ctx context.Context) error {
	now := s.service.clock.Now()
	if s.call.isAnswered() && !now.Before(s.call.getPaidUntil()) {
		return s.storeProgress(ctx, s.call.Status)
	}
	if !now.Before(s.nextHeartbeatAt) {
		if err := s.storeProgress(ctx, s.call.Status); err != nil {
			s.logger.WarnContext(ctx, "call heartbeat not stored", "error", err)
		}
	}
	return nil
}

func (s *supervisor) storeProgress(ctx context.Context, progress Status) error {
	ctx, cancel := context.WithTimeout(ctx, supervisorOperationTimeout)
	defer cancel()
	s.nextHeartbeatAt = s.service.clock.Now().Add(supervisorHeartbeatInterval)
	stored, err := s.service.advancePhoneCall(ctx, s.call, progress)
	if err == nil {
		s.call = stored
	}
	return err
}

func (s *supervisor) applyCommand(ctx context.Context, received command) {
	for _, digit := range received.Digit {
		s.session.SendDigit(digit)
	}
	if received.Offer == nil {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, supervisorOperationTimeout)
	defer cancel()
	answer, err := s.session.AnswerOffer(ctx, received.Offer.Sdp)
	if err != nil {
		s.logger.InfoContext(ctx, "offer not answered", "error", err)
		return
	}
	signal := callsapi.CallSignal{CallID: s.call.ID, NegotiationIndex: received.Offer.NegotiationIndex, Sdp: answer}
	s.service.hub.PublishToSession(ctx, s.call.CallerSessionID, eventSignal, signal)
}

// recordEnd may fail in a database outage. The job expire_calls then ends the row.
func (s *supervisor) recordEnd(ctx context.Context, status Status) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), supervisorOperationTimeout)
	defer cancel()
	if err := s.service.terminateCall(ctx, s.call.ID, status); err != nil {
		s.logger.ErrorContext(ctx, "end of call not stored", "status", status, "error", err)
	}
}
