package assistant

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/statements"
)

// GetSpendingSummary sums the payments of userID over whole days in the user's time zone.
func (s *Service) GetSpendingSummary(ctx context.Context, userID uuid.UUID, query assistantapi.GetSpendingSummaryParams) (spending assistantapi.SpendingSummary, err error) {
	if query.To.Before(query.From.Time) {
		return spending, problem.ErrInvalidRequest.WithDetail("to=%s precedes from=%s", query.To, query.From)
	}
	user, now, err := s.users.GetUserWithLocalTime(ctx, userID)
	if err != nil {
		return spending, err
	}
	filter := ledger.TransactionFilter{UserID: userID, Currency: query.Currency, Type: query.Type}
	if query.Search != nil {
		filter.Search = *query.Search
	}
	start := civil.GetStartOfDay(query.From.Time, now.Location())
	end := civil.GetStartOfDay(query.To.AddDate(0, 0, 1), now.Location())
	sums, err := s.ledger.SumDebits(ctx, filter, start, end)
	if err != nil {
		return spending, err
	}
	rates, err := s.fx.GetRateTable(ctx)
	if err != nil {
		return spending, err
	}

	total := money.New(user.DisplayCurrency, 0)
	if query.Currency != nil {
		total.Currency = *query.Currency
	}
	spending = assistantapi.SpendingSummary{Total: &total, Categories: []assistantapi.SpendingCategory{}}
	for _, sum := range sums {
		if slices.Contains(statements.ListNonSpendingTypes(), sum.Type) {
			continue
		}
		spending.Categories = append(spending.Categories, assistantapi.SpendingCategory{Type: sum.Type, Amount: sum.Amount})
		valueMinor, hasRate := rates.EstimateValueMinor(sum.Amount, total.Currency)
		total.AmountMinor += valueMinor
		if !hasRate {
			spending.Total = nil
		}
	}
	return spending, nil
}
