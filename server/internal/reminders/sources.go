package reminders

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tidewire/server/internal/api/remindersapi"
)

func (s *Service) listSources(ctx context.Context, userID uuid.UUID) ([]source, error) {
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
		sources = append(sources, source{key: "fact:" + fact.ID.String(), recurrence: fact.Recurrence, event: Event{
			Kind:          remindersapi.ReminderKind(fact.Kind),
			Title:         fact.Title,
			Date:          types.Date{Time: fact.Date},
			Time:          fact.Time,
			Amount:        fact.Amount,
			FactID:        &fact.ID,
			BillerID:      fact.BillerID,
			SavedBillerID: fact.SavedBillerID,
		}})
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
