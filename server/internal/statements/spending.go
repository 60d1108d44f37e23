package statements

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/statementsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/problem"
)

const (
	spendingMonthCount = 6
	monthLayout        = "2006-01"
)

// ListNonSpendingTypes returns the types of debit that are not spending: an exchange keeps the money
// in the wallet, and a chargeback undoes a top-up.
func ListNonSpendingTypes() []walletapi.TransactionType {
	return []walletapi.TransactionType{walletapi.TransactionTypeExchange, walletapi.TransactionTypeChargeback}
}

// GetSpending sums the debits in currency by type, for the months that end with lastMonth (YYYY-MM).
func (s *Service) GetSpending(ctx context.Context, userID uuid.UUID, currency money.Currency, lastMonth string) (statementsapi.SpendingHistory, error) {
	lastMonthDate, err := time.Parse(monthLayout, lastMonth)
	if err != nil {
		return statementsapi.SpendingHistory{}, problem.ErrInvalidRequest.WithDetail("lastMonth=%q is not YYYY-MM", lastMonth)
	}
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return statementsapi.SpendingHistory{}, err
	}
	location := user.GetLocation()
	monthStarts := make([]time.Time, spendingMonthCount+1)
	for index := range monthStarts {
		monthStarts[index] = civil.GetStartOfDay(lastMonthDate.AddDate(0, index+1-spendingMonthCount, 0), location)
	}
	totals, err := s.store.listSpendingTotals(ctx, userID, currency, monthStarts)
	if err != nil {
		return statementsapi.SpendingHistory{}, err
	}

	months := make([]statementsapi.MonthlySpending, spendingMonthCount)
	for index := range months {
		months[index] = statementsapi.MonthlySpending{Month: monthStarts[index].Format(monthLayout), Types: []statementsapi.TypeSpending{}}
	}
	for _, total := range totals {
		month := &months[total.MonthIndex]
		month.TotalMinor += total.TotalMinor
		month.Types = append(month.Types, total.TypeSpending)
	}
	return statementsapi.SpendingHistory{Months: months}, nil
}
