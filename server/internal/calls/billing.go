package calls

import (
	"context"
	"errors"
	"time"

	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/ledger"
)

// advancePhoneCall stores the gateway's progress and a heartbeat, and debits each minute that has
// started. A debit and the call's minute count commit together.
func (s *Service) advancePhoneCall(ctx context.Context, supervised call, progress Status) (stored call, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if err := s.ledger.LockOwner(ctx, supervised.CallerID); err != nil {
			return err
		}
		stored, err = s.modifyCall(ctx, supervised.ID, func(ctx context.Context, current *call) error {
			now := s.clock.Now()
			current.CalleeHeartbeatAt = now
			if !current.isAnswered() {
				applyDialProgress(current, progress, now)
			}
			if current.Status != StatusConnected {
				return nil
			}
			return s.billStartedMinutes(ctx, current, now)
		})
		return err
	})
	return stored, err
}

func applyDialProgress(current *call, progress Status, now time.Time) {
	switch {
	case progress == StatusConnected:
		current.markAnswered(now)
	case now.Sub(current.StartedAt) >= phoneRingTimeout:
		current.markEnded(StatusMissed, now)
	case progress == StatusRinging:
		current.markRinging()
	}
}

// billStartedMinutes ends the call at the start of the first minute that cannot be paid.
func (s *Service) billStartedMinutes(ctx context.Context, current *call, now time.Time) error {
	for !now.Before(current.getPaidUntil()) {
		err := s.billing.DebitCredit(ctx, current.CallerID, current.getMinutePrice())
		switch {
		case errors.Is(err, callbilling.ErrCreditInsufficient):
			current.markEnded(StatusCreditExhausted, now)
			return nil
		case errors.Is(err, ledger.ErrAccountFrozen):
			current.markEnded(StatusFailed, now)
			return nil
		case err != nil:
			return err
		}
		current.BilledMinuteCount++
	}
	hasCredit, err := s.billing.HasCredit(ctx, current.CallerID, current.getMinutePrice())
	current.IsCreditExhausted = !hasCredit
	return err
}
