package externalpayments

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/errgroup"

	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/platform/jobs"
)

const (
	minLookupInterval = 30 * time.Second
	maxLookupInterval = time.Hour
	lookupBatchSize   = 100
	lookupConcurrency = 4
)

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "resolve_pending_payments", Schedule: "@every 15s", Run: s.resolveDuePayments}}
}

// resolveDuePayments logs a failed lookup and continues, so that one payment cannot block the rest.
func (s *Service) resolveDuePayments(ctx context.Context) error {
	startTime := s.clock.Now()
	for {
		if err := s.store.markFrozenPayoutsForCancellation(ctx, startTime); err != nil {
			return err
		}
		duePayments, err := s.store.listDuePayments(ctx, startTime, lookupBatchSize)
		if err != nil || len(duePayments) == 0 {
			return err
		}
		var group errgroup.Group
		group.SetLimit(lookupConcurrency)
		for _, payment := range duePayments {
			group.Go(func() error {
				if err := s.resolvePayment(ctx, payment); err != nil {
					s.logger.WarnContext(ctx, "status lookup failed", "payment_id", payment.ID, "error", err)
				}
				return s.store.setNextLookupTime(ctx, payment.ID, calculateNextLookupTime(payment, startTime))
			})
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
}

func (s *Service) resolvePayment(ctx context.Context, payment Payment) error {
	state, err := s.requestProviderState(ctx, payment)
	if err != nil {
		return err
	}
	return s.applyDeferredState(ctx, state)
}

// requestProviderState resubmits a payment that the provider never received, under the same ID,
// unless it is to be cancelled.
func (s *Service) requestProviderState(ctx context.Context, payment Payment) (provider.Payment, error) {
	if payment.IsCancellationRequested {
		return s.provider.CancelPayment(ctx, payment.ID, payment.Request)
	}
	state, err := s.provider.GetPayment(ctx, payment.ID)
	if !errors.Is(err, provider.ErrNotFound) {
		return state, err
	}
	// The freeze can be newer than the batch. The next batch then marks this payout.
	if !payment.isCollection() {
		if err := s.checkNotFrozen(ctx, payment.UserID); err != nil {
			return state, err
		}
	}
	return s.provider.PutPayment(ctx, payment.ID, payment.Request)
}

// calculateNextLookupTime backs off exponentially: the interval is half of the payment's age.
func calculateNextLookupTime(payment Payment, now time.Time) time.Time {
	return now.Add(min(max(now.Sub(payment.CreatedAt)/2, minLookupInterval), maxLookupInterval))
}
