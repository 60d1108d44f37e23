package reminders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/apptest"
)

const day = 24 * time.Hour

// listSchedule formats each reminder as its event date, reminder time in UTC and status.
func listSchedule(user *apptest.User) (lines []string) {
	for _, reminder := range user.ListReminders() {
		lines = append(lines, reminder.Event.Date.String()+reminder.RemindAt.Format(" 2006-01-02T15:04Z ")+string(reminder.Status))
	}
	return lines
}

func TestSaveFact_SchedulesReminder(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for _, testCase := range []struct {
		name           string
		kind           remindersapi.FactKind
		recurrence     remindersapi.Recurrence
		date, expected string
	}{
		{"document 30 days before", "document_expiry", "none", "2027-02-17", "2027-02-17 2027-01-18T08:00Z scheduled"},
		{"leap-day birthday in a common year", "birthday", "yearly", "1992-02-29", "2027-02-28 2027-02-27T08:00Z scheduled"},
		{"bill before daylight saving time", "bill_due", "none", "2027-03-30", "2027-03-30 2027-03-27T08:00Z scheduled"},
		{"bill in daylight saving time", "bill_due", "none", "2027-03-31", "2027-03-31 2027-03-28T07:00Z scheduled"},
		{"birthday that has passed this year", "birthday", "yearly", "1990-01-07", "2028-01-07 2028-01-06T08:00Z scheduled"},
		{"weekly date on the day", "custom", "weekly", "2027-01-04", "2027-01-11 2027-01-11T08:00Z scheduled"},
		{"reminder time that has passed", "document_expiry", "none", "2027-01-20", "2027-01-20 2026-12-21T08:00Z sent"},
	} {
		user := server.CreateUser("Maya")
		input := apptest.NewFactInput(testCase.kind, "Title", testCase.date)
		input.Recurrence = testCase.recurrence

		user.CreateFact(input)

		require.Equal(t, []string{testCase.expected}, listSchedule(user), testCase.name)
	}
}

func TestRecompute_MovesLeapDayBirthdayToLeapYear(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	input := apptest.NewFactInput("birthday", "Leo", "1992-02-29")
	input.Recurrence = "yearly"
	maya.CreateFact(input)

	server.Clock.Advance(365 * day)
	server.RunJob("recompute_reminders")

	require.Equal(t, []string{"2028-02-29 2028-02-28T08:00Z scheduled"}, listSchedule(maya))
}

func TestRecompute_ReturnsToDay31AfterFebruary(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	input := apptest.NewFactInput("bill_due", "Rent", "2027-01-31")
	input.Recurrence = "monthly"
	maya.CreateFact(input)

	for range 82 {
		server.Clock.Advance(day)
		server.RunJob("recompute_reminders")
	}

	var actual []string
	for _, message := range maya.GetAssistantMessages().Items {
		actual = append(actual, message.DueReminder.Event.Date.String())
	}
	require.Equal(t, []string{"2027-03-31", "2027-02-28", "2027-01-31"}, actual)
}

func TestSaveFact_SchedulesNothingForPastDate(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	maya.CreateFact(apptest.NewFactInput("document_expiry", "Visa", "2027-01-07"))

	require.Empty(t, maya.ListReminders())
}

func TestSaveFact_ReplacesReminderOfChangedDate(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	path := maya.CreateFact(apptest.NewFactInput("bill_due", "Rent", "2027-02-10"))

	maya.Put(path, apptest.NewFactInput("bill_due", "Rent", "2027-02-20")).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"2027-02-20 2027-02-17T08:00Z scheduled"}, listSchedule(maya))
}

func TestSaveFact_ReschedulesSentReminderForNewTime(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	input := apptest.NewFactInput("custom", "Call Mum", "2027-01-08")
	path := maya.CreateFact(input)

	input.Time = new("18:30")
	maya.Put(path, input).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"2027-01-08 2027-01-08T17:30Z scheduled"}, listSchedule(maya))
}

func TestRecompute_FollowsTimeZone(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	maya.CreateFact(apptest.NewFactInput("bill_due", "Rent", "2027-02-10"))

	maya.Patch("/me", map[string]string{"timeZone": "Asia/Manila"}).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"2027-02-10 2027-02-07T01:00Z scheduled"}, listSchedule(maya))
}

func TestRecompute_RemindsOfInstalmentWithoutTheApp(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	loanID := maya.TakeInterestFreeLoan(300_00)

	server.Clock.Advance(28 * day)
	server.RunJob("recompute_reminders")

	messages := maya.GetAssistantMessages().Items
	require.Len(t, messages, 1)
	require.Equal(t, &loanID, messages[0].DueReminder.Event.LoanID)
}

func TestRepayLoan_RemovesReminderOfPaidInstalment(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	loanID := maya.TakeInterestFreeLoan(300_00)

	maya.Pay("/loans/"+loanID.String()+"/repayments", loansapi.LoanRepayment{AmountMinor: 100_00})

	require.Equal(t, []string{"2027-03-08 2027-03-05T08:00Z scheduled", "2027-04-08 2027-04-05T07:00Z scheduled"}, listSchedule(maya))
}
