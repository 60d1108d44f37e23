package assistant

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/bills"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/reminders"
)

const paymentWindowDayCount = 7

// findLowBalances subtracts the coming payments from the balances in date order, and reports each
// payment that is not covered, with the total that is missing by then.
func (s *Service) findLowBalances(ctx context.Context, userID uuid.UUID, now time.Time) ([]assistantapi.Alert, error) {
	userReminders, err := s.reminders.RecomputeReminders(ctx, userID)
	if err != nil || len(userReminders) == 0 {
		return nil, err
	}
	savedBillers, err := s.bills.ListSavedBillers(ctx, userID)
	if err != nil {
		return nil, err
	}
	balances, err := s.ledger.ListBalances(ctx, ledger.NewWalletAccount(userID))
	if err != nil {
		return nil, err
	}
	rates, err := s.fx.GetRateTable(ctx)
	if err != nil {
		return nil, err
	}
	availableMinor := map[money.Currency]int64{}
	for _, balance := range balances {
		availableMinor[balance.Currency] = balance.AmountMinor
	}

	var alerts []assistantapi.Alert
	for _, reminder := range userReminders {
		amount := findAmountDue(reminder, savedBillers, civil.GetDate(now))
		if amount == nil {
			continue
		}
		amount = new(selectDebit(*amount, availableMinor, rates))
		availableMinor[amount.Currency] -= amount.AmountMinor
		if missingMinor := -availableMinor[amount.Currency]; missingMinor > 0 {
			alerts = append(alerts, assistantapi.Alert{
				Kind:      assistantapi.AlertKindLowBalance,
				SubjectID: reminder.ID,
				Title:     reminder.Event.Title,
				Date:      &reminder.Event.Date,
				Amount:    new(money.New(amount.Currency, missingMinor)),
			})
		}
	}
	return alerts, nil
}

// selectDebit converts an amount in a currency that the user does not hold, such as a bill abroad,
// into the first balance that covers it. Any other amount is returned unchanged.
func selectDebit(amount money.Money, availableMinor map[money.Currency]int64, rates fx.RateTable) money.Money {
	if availableMinor[amount.Currency] > 0 {
		return amount
	}
	for _, currency := range money.ListCurrencies() {
		if valueMinor, hasRate := rates.EstimateValueMinor(amount, currency); hasRate && valueMinor < availableMinor[currency] {
			return money.New(currency, valueMinor)
		}
	}
	return amount
}

// findAmountDue returns nil unless the event is a payment that is still to be made within the
// window. A bill without an amount is assumed to cost what its saved biller was last paid.
func findAmountDue(reminder reminders.Reminder, savedBillers []bills.SavedBiller, today time.Time) *money.Money {
	event := reminder.Event
	switch {
	case event.Date.After(today.AddDate(0, 0, paymentWindowDayCount)):
		return nil
	case event.Kind == remindersapi.ReminderKindInstalment:
		return event.Amount
	case reminder.Status == reminders.StatusDismissed || event.Date.Before(today):
		return nil
	case event.Amount != nil || event.SavedBillerID == nil:
		return event.Amount
	}
	for _, saved := range savedBillers {
		if saved.ID == *event.SavedBillerID && saved.LastAmountMinor != nil {
			return new(money.New(saved.Biller.Currency, *saved.LastAmountMinor))
		}
	}
	return nil
}
