package assistant_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/bills"
	"tidewire/server/internal/money"
)

func getBillerID(user *apptest.User) uuid.UUID {
	return apptest.DecodeBody[billsapi.BillerPage](user.Get("/billers")).Items[0].ID
}

// payBill deposits 40.00 EUR and pays it to the only biller, which it saves.
func payBill(server *apptest.ProviderServer, user *apptest.User) {
	user.DepositMoney(money.New(money.EUR, 40_00))
	apptest.DecodeBody[walletapi.Transaction](user.Pay("/bill-payments", billsapi.BillPaymentRequest{
		BillerID: getBillerID(user), Currency: money.EUR, AmountMinor: 40_00,
		FieldValues: map[string]string{"account": "1234"}, Nickname: new("Home"),
	}))
	server.Clock.Advance(time.Minute)
	server.Provider.ProcessDueEvents()
}

// createUserWithPaidBill returns a user without money who paid a saved biller on 2027-01-08, and has a
// bill of that biller that is first due on date.
func createUserWithPaidBill(t *testing.T, server *apptest.ProviderServer, recurrence remindersapi.Recurrence, date string) *apptest.User {
	t.Helper()
	require.NoError(t, server.App.Bills.SetBillers(t.Context(), []bills.Biller{{
		Code: "power", Name: "Power", Category: "electricity", Country: "DE", Currency: money.EUR,
		MinMinor: 1, MaxMinor: 100_00, Fields: []billsapi.BillerField{{Key: "account", Format: "digits", MaxLength: 4}}, IsActive: true,
	}}))
	maya := server.CreateUser("Maya")
	payBill(server, maya)
	savedBillers, err := server.App.Bills.ListSavedBillers(t.Context(), maya.ID)
	require.NoError(t, err)
	input := apptest.NewFactInput("bill_due", "Power", date)
	input.Recurrence, input.SavedBillerID = recurrence, &savedBillers[0].ID
	maya.CreateFact(input)
	return maya
}

func listEventDates(user *apptest.User) (dates []string) {
	for _, reminder := range user.ListReminders() {
		dates = append(dates, reminder.Event.Date.String())
	}
	return dates
}

func TestPayBill_ReplacesSentReminderWithNextOccurrence(t *testing.T) {
	t.Parallel()
	server := apptest.NewProviderServer(t)
	maya := createUserWithPaidBill(t, server, "monthly", "2027-01-20")
	server.Clock.Advance(10 * day)
	server.RunJob("recompute_reminders")

	payBill(server, maya)

	require.Equal(t, []string{"2027-02-20"}, listEventDates(maya))
}

func TestPayBill_KeepsNextWeeklyReminderAfterLatePayment(t *testing.T) {
	t.Parallel()

	maya := createUserWithPaidBill(t, apptest.NewProviderServer(t), "weekly", "2027-01-07")

	require.Equal(t, []string{"2027-01-14"}, listEventDates(maya))
}

func TestListFacts_SkipsPaidOccurrenceInNextDate(t *testing.T) {
	t.Parallel()

	maya := createUserWithPaidBill(t, apptest.NewProviderServer(t), "monthly", "2027-01-15")

	require.Equal(t, "2027-02-15", apptest.DecodeBody[remindersapi.FactList](maya.Get("/facts")).Items[0].NextDate.String())
}

func TestListReminders_NamesBillerOfSavedBiller(t *testing.T) {
	t.Parallel()

	maya := createUserWithPaidBill(t, apptest.NewProviderServer(t), "none", "2027-01-16")

	require.Equal(t, new(getBillerID(maya)), maya.ListReminders()[0].Event.BillerID)
}
