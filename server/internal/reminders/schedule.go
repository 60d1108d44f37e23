package reminders

import (
	"cmp"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/database"
)

const (
	reminderHour = 9
	// retentionDayCount is how long after its event a sent reminder can be snoozed or dismissed.
	retentionDayCount = 7
)

var leadDaysByKind = map[remindersapi.ReminderKind]int{
	remindersapi.ReminderKindBirthday:       1,
	remindersapi.ReminderKindDocumentExpiry: 30,
	remindersapi.ReminderKindBillDue:        3,
	remindersapi.ReminderKindInstalment:     3,
	remindersapi.ReminderKindCustom:         0,
}

// maxPrepaymentDaysByRecurrence is how long before its due date a payment settles a bill. It is at most
// half the interval, so that a late payment does not settle the next occurrence too.
var maxPrepaymentDaysByRecurrence = map[remindersapi.Recurrence]int{
	remindersapi.RecurrenceNone:    7,
	remindersapi.RecurrenceDaily:   0,
	remindersapi.RecurrenceWeekly:  3,
	remindersapi.RecurrenceMonthly: 7,
	remindersapi.RecurrenceYearly:  7,
}

// findOccurrence returns the first unpaid occurrence on or after earliest. Each is counted from the
// first one, so a short month does not shift the later ones.
func (s source) findOccurrence(earliest time.Time) (time.Time, bool) {
	start := s.event.Date.Time
	if earliest.Before(s.unpaidFromDate) {
		earliest = s.unpaidFromDate
	}
	if !start.Before(earliest) {
		return start, true
	}
	switch s.recurrence {
	case remindersapi.RecurrenceDaily:
		return earliest, true
	case remindersapi.RecurrenceWeekly:
		return earliest.AddDate(0, 0, int(start.Weekday()-earliest.Weekday()+7)%7), true
	case remindersapi.RecurrenceMonthly:
		return findMonthlyOccurrence(start, 1, earliest), true
	case remindersapi.RecurrenceYearly:
		return findMonthlyOccurrence(start, 12, earliest), true
	default:
		return time.Time{}, false
	}
}

func findMonthlyOccurrence(start time.Time, intervalMonths int, earliest time.Time) time.Time {
	monthCount := (earliest.Year() - start.Year()) * 12
	for civil.AddMonths(start, monthCount).Before(earliest) {
		monthCount += intervalMonths
	}
	return civil.AddMonths(start, monthCount)
}

func calculateRemindAt(event Event, location *time.Location) time.Time {
	hour, minute := reminderHour, 0
	if event.Time != nil {
		// The contract's pattern has validated the text.
		timeOfDay, _ := time.Parse("15:04", *event.Time)
		hour, minute = timeOfDay.Hour(), timeOfDay.Minute()
	}
	return civil.GetInstant(event.Date.AddDate(0, 0, -leadDaysByKind[event.Kind]), hour, minute, location)
}

// planReminders returns the reminders that must exist at now, which is in the user's time zone, by
// event date. An existing reminder keeps its ID and status while its date and time are unchanged.
func planReminders(userID uuid.UUID, sources []source, existing []Reminder, now time.Time) []Reminder {
	existingByKey := map[string][]Reminder{}
	for _, reminder := range existing {
		existingByKey[reminder.SourceKey] = append(existingByKey[reminder.SourceKey], reminder)
	}
	var planned []Reminder
	for _, source := range sources {
		planned = append(planned, source.planReminders(userID, existingByKey[source.key], now)...)
	}
	slices.SortStableFunc(planned, func(first, second Reminder) int {
		return cmp.Or(first.Event.Date.Compare(second.Event.Date.Time), first.RemindAt.Compare(second.RemindAt))
	})
	return planned
}

func (s source) planReminders(userID uuid.UUID, existing []Reminder, now time.Time) []Reminder {
	today := civil.GetDate(now)
	nextDate, hasNextDate := s.findOccurrence(today)
	planned := slices.DeleteFunc(existing, func(reminder Reminder) bool {
		date := reminder.Event.Date
		isExpired := reminder.Status != StatusScheduled && date.Before(today.AddDate(0, 0, -retentionDayCount)) &&
			reminder.RemindAt.Before(now.AddDate(0, 0, -retentionDayCount))
		return isExpired || !s.hasOccurrence(reminder.Event) || (hasNextDate && date.After(nextDate))
	})

	isNextPlanned := slices.ContainsFunc(planned, func(reminder Reminder) bool { return reminder.Event.Date.Equal(nextDate) })
	if hasNextDate && !isNextPlanned {
		next := Reminder{ID: database.NewID(), UserID: userID, SourceKey: s.key, Status: StatusScheduled}
		next.Event.Date.Time = nextDate
		planned = append(planned, next)
	}
	for index := range planned {
		reminder := &planned[index]
		event := s.event
		event.Date = reminder.Event.Date
		reminder.Event = event
		if reminder.Status == StatusScheduled && !reminder.IsSnoozed {
			reminder.setRemindAt(calculateRemindAt(event, now.Location()))
		}
	}
	return planned
}

func (s source) hasOccurrence(event Event) bool {
	date, exists := s.findOccurrence(event.Date.Time)
	return exists && date.Equal(event.Date.Time) && reflect.DeepEqual(s.event.Time, event.Time)
}
