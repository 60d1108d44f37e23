package reminders

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/platform/usertext"
)

const (
	maxFactCount = 500
	minYear      = 1900
	maxYear      = 2100
)

// ListFacts returns the facts of userID.
func (s *Service) ListFacts(ctx context.Context, userID uuid.UUID) ([]remindersapi.Fact, error) {
	_, now, err := s.users.GetUserWithLocalTime(ctx, userID)
	if err != nil {
		return nil, err
	}
	facts, err := s.store.listFacts(ctx, userID)
	if err != nil {
		return nil, err
	}
	return sliceutil.Map(facts, func(fact personalFact) remindersapi.Fact { return fact.toAPI(now) }), nil
}

// SaveFact creates or replaces a fact and recomputes the reminders.
func (s *Service) SaveFact(ctx context.Context, userID, factID uuid.UUID, input remindersapi.FactInput) (saved remindersapi.Fact, err error) {
	fact, err := newFact(userID, factID, input)
	if err != nil {
		return saved, err
	}
	_, err = s.applyChange(ctx, userID, func(ctx context.Context, now time.Time) error {
		if fact.SavedBillerID != nil {
			savedBiller, err := s.bills.GetSavedBiller(ctx, userID, *fact.SavedBillerID)
			if err != nil {
				return err
			}
			fact.LastPaidAt = savedBiller.LastPaidAt
		}
		otherCount, err := s.store.countOtherFacts(ctx, userID, factID)
		if err != nil {
			return err
		}
		if otherCount >= maxFactCount {
			return ErrFactLimitReached.WithParameter("limit", maxFactCount)
		}
		saved = fact.toAPI(now)
		s.publishChange(ctx, userID)
		return s.store.upsertFact(ctx, fact)
	})
	return saved, err
}

// DeleteFact deletes a fact with its reminders.
func (s *Service) DeleteFact(ctx context.Context, userID, factID uuid.UUID) error {
	_, err := s.applyChange(ctx, userID, func(ctx context.Context, _ time.Time) error {
		s.publishChange(ctx, userID)
		return s.store.deleteFact(ctx, userID, factID)
	})
	return err
}

// newFact applies the rules that the contract cannot express.
func newFact(userID, factID uuid.UUID, input remindersapi.FactInput) (personalFact, error) {
	title, err := usertext.CleanName("title", input.Title)
	switch year := input.Date.Year(); {
	case err != nil:
	case year < minYear || year > maxYear:
		err = problem.ErrInvalidRequest.WithDetail("date year=%d must be between %d and %d", year, minYear, maxYear)
	case input.Time != nil && input.Kind != remindersapi.FactKindCustom:
		err = problem.ErrInvalidRequest.WithDetail("time is not allowed for kind=%s", input.Kind)
	case (input.Amount != nil || input.SavedBillerID != nil) && input.Kind != remindersapi.FactKindBillDue:
		err = problem.ErrInvalidRequest.WithDetail("amount and savedBillerId are not allowed for kind=%s", input.Kind)
	case input.Amount != nil && (input.Amount.AmountMinor < 1 || input.Amount.AmountMinor > money.MaxAmountMinor):
		err = problem.ErrInvalidRequest.WithDetail("amountMinor=%d must be between 1 and %d", input.Amount.AmountMinor, money.MaxAmountMinor)
	}
	return personalFact{
		ID:            factID,
		UserID:        userID,
		Kind:          input.Kind,
		Title:         title,
		Date:          input.Date.Time,
		Recurrence:    input.Recurrence,
		Time:          input.Time,
		Amount:        input.Amount,
		SavedBillerID: input.SavedBillerID,
	}, err
}
