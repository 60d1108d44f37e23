package reminders_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/apptest"
)

var rent = apptest.NewFactInput("bill_due", "Rent", "2027-02-01")

func TestSaveFact_IsIdempotent(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	path := maya.CreateFact(rent)
	expected := maya.ListReminders()

	maya.Put(path, rent).RequireStatus(http.StatusOK)

	require.Len(t, apptest.DecodeBody[remindersapi.FactList](maya.Get("/facts")).Items, 1)
	require.Equal(t, expected, maya.ListReminders())
}

func TestDeleteFact_RemovesItsReminder(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	maya.Delete(maya.CreateFact(rent)).RequireStatus(http.StatusNoContent)

	require.Empty(t, maya.ListReminders())
}

func TestFactRoutes_HideAnotherUsersFact(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	path := maya.CreateFact(rent)

	leo.Put(path, rent).RequireProblem("not_found")
	leo.Delete(path).RequireProblem("not_found")

	require.Len(t, maya.ListReminders(), 1)
}

func TestSaveFact_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	for _, override := range []map[string]any{
		{"title": "  "},
		{"title": strings.Repeat("x", 101)},
		{"date": "2027-02-29"},
		{"date": "9999-01-01"},
		{"time": "09:00"},
		{"kind": "custom", "time": "24:00"},
		{"amount": map[string]any{"currency": "EUR", "amountMinor": -1}},
		{"kind": "birthday", "savedBillerId": uuid.New()},
	} {
		body := map[string]any{"kind": "bill_due", "title": "Rent", "date": "2027-02-01", "recurrence": "none"}
		maps.Copy(body, override)

		maya.Put("/facts/"+uuid.NewString(), body).RequireProblem("invalid_request")
	}
}

func TestSaveFact_RejectsUnknownSavedBiller(t *testing.T) {
	t.Parallel()
	input := rent
	input.SavedBillerID = new(uuid.New())

	apptest.NewServer(t).CreateUser("Maya").Put("/facts/"+uuid.NewString(), input).RequireProblem("not_found")
}

func TestSaveFact_RejectsFactBeyondLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	require.NoError(t, server.App.DB.Conn(t.Context()).Exec(`
		INSERT INTO personal_facts (id, user_id, kind, title, date, recurrence)
		SELECT gen_random_uuid(), ?, 'custom', 'Date', '2027-06-01', 'none' FROM generate_series(1, 499)`, maya.ID).Error)
	maya.CreateFact(rent)

	maya.Put("/facts/"+uuid.NewString(), rent).RequireProblem("fact_limit_reached")
}
