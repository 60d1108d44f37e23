package reminders

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tidewire/server/internal/api/remindersapi"
)

// source is a fact or an unpaid instalment. event is its first occurrence.
type source struct {
	key        string
	event      Event
	recurrence remindersapi.Recurrence
	// unpaidFromDate excludes earlier occurrences, which are paid.
	unpaidFromDate time.Time
}

func newFactSource(fact personalFact, location *time.Location) source {
	return source{key: "fact:" + fact.ID.String(), recurrence: fact.Recurrence, unpaidFromDate: fact.getUnpaidFromDate(location), event: Event{
		Kind:          remindersapi.ReminderKind(fact.Kind),
		Title:         fact.Title,
		Date:          types.Date{Time: fact.Date},
		Time:          fact.Time,
		Amount:        fact.Amount,
		FactID:        &fact.ID,
		BillerID:      fact.BillerID,
		SavedBillerID: fact.SavedBillerID,
	}}
}

func (s *Service) listSources(ctx context.Context, userID uuid.UUID, location *time.Location) ([]source, error) {
	facts, err := s.store.listFacts(ctx, userID)
	if err != nil {
		return nil, err
	}
	instalments, err := s.loans.ListUnpaidInstalments(ctx, userID)
	if err != nil {
		return nil, err
	}

	var sources []source
	for _, fact := range facts {
		sources = append(sources, newFactSource(fact, location))
	}
	for _, instalment := range instalments {
		sources = append(sources, source{key: "instalment:" + instalment.ID.String(), recurrence: remindersapi.RecurrenceNone, event: Event{
			Kind:   remindersapi.ReminderKindInstalment,
			Date:   types.Date{Time: instalment.DueDate},
			Amount: &instalment.Remaining,
			LoanID: &instalment.LoanID,
		}})
	}
	return sources, nil
}
