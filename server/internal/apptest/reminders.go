package apptest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/money"
)

// NewFactInput returns a fact without recurrence. It panics unless date is YYYY-MM-DD.
func NewFactInput(kind remindersapi.FactKind, title, date string) remindersapi.FactInput {
	parsedDate, err := time.Parse(time.DateOnly, date)
	if err != nil {
		panic(err)
	}
	return remindersapi.FactInput{Kind: kind, Title: title, Date: types.Date{Time: parsedDate}, Recurrence: remindersapi.RecurrenceNone}
}

// CreateFact saves input under a new ID and returns the fact's path.
func (u *User) CreateFact(input remindersapi.FactInput) string {
	u.server.t.Helper()
	path := "/facts/" + uuid.NewString()
	u.Put(path, input).RequireStatus(http.StatusOK)
	return path
}

// ListReminders returns the reminders by event date.
func (u *User) ListReminders() []remindersapi.Reminder {
	u.server.t.Helper()
	return DecodeBody[remindersapi.ReminderList](u.Get("/reminders")).Items
}

// GetAssistantMessages returns the newest page of the assistant's chat.
func (u *User) GetAssistantMessages() assistantapi.AssistantMessagePage {
	u.server.t.Helper()
	return DecodeBody[assistantapi.AssistantMessagePage](u.Get("/assistant/messages"))
}

// TakeInterestFreeLoan borrows principalMinor euro cents over three months and returns the loan's ID.
func (u *User) TakeInterestFreeLoan(principalMinor int64) uuid.UUID {
	u.server.t.Helper()
	const offers = "currency,min_amount,limit,apr_percent,min_term_months,max_term_months,auto_approval_amount\nEUR,50,3000,0,3,24,3000"
	u.server.CreateStaff().Import("loan-offers", offers).RequireStatus(http.StatusOK)
	terms := loansapi.LoanTerms{Currency: money.EUR, PrincipalMinor: principalMinor, TermMonths: 3, AprPercent: "0"}
	return DecodeBody[loansapi.Loan](u.Pay("/loans", terms)).ID
}
