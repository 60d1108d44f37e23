package reminders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/apptest"
)

// createSentReminder returns the path of a reminder that was due when its fact was saved.
func createSentReminder(user *apptest.User) string {
	user.CreateFact(apptest.NewFactInput("custom", "Call Mum", "2027-01-08"))
	return "/reminders/" + user.ListReminders()[0].ID.String()
}

func TestRecompute_SendsOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	maya.CreateFact(apptest.NewFactInput("bill_due", "Rent", "2027-01-12"))
	server.Clock.Advance(day)

	responses := apptest.RunConcurrently(8, func(int) *apptest.Response { return maya.Get("/reminders") })

	require.Equal(t, map[string]int{"ok": 8}, apptest.CountOutcomes(responses))
	require.Len(t, maya.GetAssistantMessages().Items, 1)
}

func TestRecompute_SendsWhatFellDueDuringDowntime(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	maya.CreateFact(apptest.NewFactInput("custom", "Dentist", "2027-01-09"))

	server.Clock.Advance(3 * day)
	server.RunJob("recompute_reminders")

	require.Equal(t, 1, maya.GetAssistantMessages().UnreadCount)
}

func TestDismissReminder_SurvivesEditAndRecompute(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	factPath := maya.CreateFact(apptest.NewFactInput("bill_due", "Rent", "2027-01-12"))
	maya.Post("/reminders/"+maya.ListReminders()[0].ID.String()+"/dismiss", nil).RequireStatus(http.StatusNoContent)

	maya.Put(factPath, apptest.NewFactInput("bill_due", "Flat", "2027-01-12")).RequireStatus(http.StatusOK)
	server.Clock.Advance(2 * day)
	server.RunJob("recompute_reminders")

	require.Equal(t, []string{"2027-01-12 2027-01-09T08:00Z dismissed"}, listSchedule(maya))
	require.Empty(t, maya.GetAssistantMessages().Items)
}

func TestSnoozeReminder_SendsAgainAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	maya.Post(createSentReminder(maya)+"/snooze", remindersapi.SnoozeRequest{Duration: "hour"}).RequireStatus(http.StatusNoContent)

	server.Clock.Advance(time.Hour)
	server.RunJob("recompute_reminders")

	require.Len(t, maya.GetAssistantMessages().Items, 2)
}

func TestSnoozeReminder_OutlastsTheEventDate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	maya.Post(createSentReminder(maya)+"/snooze", remindersapi.SnoozeRequest{Duration: "tomorrow"}).RequireStatus(http.StatusNoContent)

	server.Clock.Advance(13 * time.Hour)

	require.Equal(t, []string{"2027-01-08 2027-01-09T08:00Z scheduled"}, listSchedule(maya))
}

func TestSnoozeReminder_RejectsDismissedReminder(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	path := createSentReminder(maya)
	maya.Post(path+"/dismiss", nil).RequireStatus(http.StatusNoContent)

	maya.Post(path+"/snooze", remindersapi.SnoozeRequest{Duration: "hour"}).RequireProblem("reminder_dismissed")
}

func TestDismissReminder_HidesAnotherUsersReminder(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	path := createSentReminder(server.CreateUser("Maya"))

	server.CreateUser("Leo").Post(path+"/dismiss", nil).RequireProblem("not_found")
}

func TestRecompute_NotifiesOnlyOfRemindersThatNoDeviceScheduled(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	maya.CreateFact(apptest.NewFactInput("custom", "Scheduled locally", "2027-01-09"))
	maya.CreateFact(apptest.NewFactInput("custom", "Scheduled for another time", "2027-01-10"))
	reminders := maya.ListReminders()
	maya.Put("/reminders/device-schedule", remindersapi.DeviceSchedule{Items: []remindersapi.DeviceScheduleEntry{
		{ID: reminders[0].ID, RemindAt: reminders[0].RemindAt},
		{ID: reminders[1].ID, RemindAt: reminders[0].RemindAt},
	}}).RequireStatus(http.StatusNoContent)
	socket := maya.ConnectSocket()

	for range 2 {
		server.Clock.Advance(day)
		server.RunJob("recompute_reminders")
	}

	require.Equal(t, "Scheduled for another time", apptest.WaitForEvent[map[string]any](socket, "notification:new")["text"])
}
