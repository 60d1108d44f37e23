package reminders

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
)

// Short names for the contract's reminder statuses.
const (
	StatusScheduled = remindersapi.ReminderStatusScheduled
	StatusSent      = remindersapi.ReminderStatusSent
	StatusDismissed = remindersapi.ReminderStatusDismissed
)

// Event is one occurrence of a fact, or one loan instalment.
type Event = remindersapi.ReminderEvent

type personalFact struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Kind          remindersapi.FactKind
	Title         string
	Date          time.Time
	Recurrence    remindersapi.Recurrence
	Time          *string
	Amount        *money.Money `gorm:"serializer:json"`
	SavedBillerID *uuid.UUID
	// BillerID and LastPaidAt are read from the saved biller.
	BillerID   *uuid.UUID `gorm:"->"`
	LastPaidAt *time.Time `gorm:"->"`
}

// getUnpaidFromDate returns the first date that the saved biller's last payment does not settle, or the
// zero time without a payment.
func (f personalFact) getUnpaidFromDate(location *time.Location) time.Time {
	if f.LastPaidAt == nil {
		return time.Time{}
	}
	return civil.GetDate(f.LastPaidAt.In(location)).AddDate(0, 0, maxPrepaymentDaysByRecurrence[f.Recurrence]+1)
}

// toAPI takes now in the user's time zone.
func (f personalFact) toAPI(now time.Time) remindersapi.Fact {
	fact := remindersapi.Fact{
		ID:            f.ID,
		Kind:          f.Kind,
		Title:         f.Title,
		Date:          types.Date{Time: f.Date},
		Recurrence:    f.Recurrence,
		Time:          f.Time,
		Amount:        f.Amount,
		SavedBillerID: f.SavedBillerID,
	}
	if nextDate, exists := newFactSource(f, now.Location()).findOccurrence(civil.GetDate(now)); exists {
		fact.NextDate = &types.Date{Time: nextDate}
	}
	return fact
}

// Reminder announces one event.
type Reminder struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	SourceKey string
	Event     Event `gorm:"serializer:json"`
	RemindAt  time.Time
	Status    remindersapi.ReminderStatus
	// IsSnoozed means that the user chose RemindAt, so recomputing keeps it.
	IsSnoozed bool
	// IsScheduledOnDevice means that a device has a local notification for RemindAt.
	IsScheduledOnDevice bool
}

func (r *Reminder) setRemindAt(remindAt time.Time) {
	if !r.RemindAt.Equal(remindAt) {
		r.RemindAt, r.IsScheduledOnDevice = remindAt.UTC(), false
	}
}
