// Package reminders keeps a user's personal facts, and derives reminders from them and from loans.
package reminders

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/bills"
	"tidewire/server/internal/loans"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

// DueHandler receives reminders of one user that fell due, in the transaction that marks them sent.
type DueHandler func(ctx context.Context, userID uuid.UUID, reminders []Reminder) error

// Dependencies are the arguments of NewService.
type Dependencies struct {
	DB    *database.DB
	Clock clock.Clock
	Users *users.Service
	Bills *bills.Service
	Loans *loans.Service
	Hub   *realtime.Hub
}

// Service reads and writes facts and reminders.
type Service struct {
	db        *database.DB
	clock     clock.Clock
	users     *users.Service
	bills     *bills.Service
	loans     *loans.Service
	hub       *realtime.Hub
	store     store
	handleDue DueHandler
}

// NewService returns a Service. Call SetDueHandler before using it.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:    dependencies.DB,
		clock: dependencies.Clock,
		users: dependencies.Users,
		bills: dependencies.Bills,
		loans: dependencies.Loans,
		hub:   dependencies.Hub,
		store: store{dependencies.DB},
	}
}

// SetDueHandler sets the receiver of due reminders. Call it during wiring only.
func (s *Service) SetDueHandler(handleDue DueHandler) {
	s.handleDue = handleDue
}

// RecomputeReminders aligns the reminders of userID with the facts, loans and time zone, sends those
// that are due, and returns all of them by event date.
func (s *Service) RecomputeReminders(ctx context.Context, userID uuid.UUID) ([]Reminder, error) {
	return s.applyChange(ctx, userID, func(context.Context, time.Time) error { return nil })
}

// SnoozeReminder schedules a reminder again, in one hour or at 09:00 tomorrow.
func (s *Service) SnoozeReminder(ctx context.Context, userID, reminderID uuid.UUID, duration remindersapi.SnoozeDuration) error {
	return s.updateReminder(ctx, userID, reminderID, func(reminder *Reminder, now time.Time) error {
		if reminder.Status == StatusDismissed {
			return ErrReminderDismissed
		}
		remindAt := now.Add(time.Hour).Truncate(time.Second)
		if duration == remindersapi.SnoozeDurationTomorrow {
			remindAt = civil.GetInstant(civil.GetDate(now).AddDate(0, 0, 1), reminderHour, 0, now.Location())
		}
		reminder.setRemindAt(remindAt)
		reminder.Status, reminder.IsSnoozed = StatusScheduled, true
		return nil
	})
}

// DismissReminder ends a reminder. Later occurrences of its fact get their own.
func (s *Service) DismissReminder(ctx context.Context, userID, reminderID uuid.UUID) error {
	return s.updateReminder(ctx, userID, reminderID, func(reminder *Reminder, _ time.Time) error {
		reminder.Status = StatusDismissed
		return nil
	})
}

// ConfirmDeviceSchedule records local notifications. It ignores an entry with an outdated time.
func (s *Service) ConfirmDeviceSchedule(ctx context.Context, userID uuid.UUID, entries []remindersapi.DeviceScheduleEntry) error {
	_, err := s.applyChange(ctx, userID, func(ctx context.Context, _ time.Time) error {
		return s.store.markScheduledOnDevice(ctx, userID, entries)
	})
	return err
}

// EraseUserData deletes the facts and reminders of userID in the transaction in ctx. Its lock keeps a
// concurrent recomputation from storing them again.
func (s *Service) EraseUserData(ctx context.Context, userID uuid.UUID) error {
	if err := s.lockReminders(ctx, userID); err != nil {
		return err
	}
	return s.store.deleteUserRows(ctx, userID)
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "recompute_reminders", Schedule: "* * * * *", Run: s.recomputeDueUsers}}
}

func (s *Service) recomputeDueUsers(ctx context.Context) error {
	userIDs, err := s.store.listDueUserIDs(ctx, s.clock.Now())
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, userIDs, func(ctx context.Context, userID uuid.UUID) error {
		// A user who is not found has closed the account since the query above.
		if _, err := s.RecomputeReminders(ctx, userID); err != nil && !errors.Is(err, users.ErrUserNotFound) {
			return fmt.Errorf("recompute reminders user_id=%s: %w", userID, err)
		}
		return nil
	})
}

func (s *Service) lockReminders(ctx context.Context, userID uuid.UUID) error {
	return s.db.AcquireLock(ctx, "reminders:"+userID.String())
}

func (s *Service) updateReminder(ctx context.Context, userID, reminderID uuid.UUID, modify func(*Reminder, time.Time) error) error {
	_, err := s.applyChange(ctx, userID, func(ctx context.Context, now time.Time) error {
		reminder, err := s.store.getReminder(ctx, userID, reminderID)
		if err != nil {
			return err
		}
		if err := modify(&reminder, now); err != nil {
			return err
		}
		s.publishChange(ctx, userID)
		return s.store.upsertReminders(ctx, []Reminder{reminder})
	})
	return err
}

// applyChange calls change with the user's local time and then recomputes, under the user's lock.
func (s *Service) applyChange(ctx context.Context, userID uuid.UUID, change func(context.Context, time.Time) error) ([]Reminder, error) {
	var reminders []Reminder
	err := s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.lockReminders(ctx, userID); err != nil {
			return err
		}
		_, now, err := s.users.GetUserWithLocalTime(ctx, userID)
		if err != nil {
			return err
		}
		if err := change(ctx, now); err != nil {
			return err
		}
		reminders, err = s.recomputeLocked(ctx, userID, now)
		return err
	})
	return reminders, err
}

func (s *Service) recomputeLocked(ctx context.Context, userID uuid.UUID, now time.Time) ([]Reminder, error) {
	sources, err := s.listSources(ctx, userID, now.Location())
	if err != nil {
		return nil, err
	}
	existing, err := s.store.listReminders(ctx, userID)
	if err != nil {
		return nil, err
	}
	planned := planReminders(userID, sources, existing, now)
	due := markDueAsSent(planned, now)
	if err := s.saveDifferences(ctx, userID, existing, planned); err != nil {
		return nil, err
	}
	if len(due) > 0 {
		if err := s.handleDue(ctx, userID, due); err != nil {
			return nil, err
		}
	}
	if len(planned) == 0 {
		return nil, s.store.deleteRun(ctx, userID)
	}
	return planned, s.store.upsertRun(ctx, userID, calculateNextRunAt(planned, now))
}

func (s *Service) saveDifferences(ctx context.Context, userID uuid.UUID, existing, planned []Reminder) error {
	obsoleteByID := make(map[uuid.UUID]Reminder, len(existing))
	for _, reminder := range existing {
		obsoleteByID[reminder.ID] = reminder
	}
	var changed []Reminder
	for _, reminder := range planned {
		if !reflect.DeepEqual(reminder, obsoleteByID[reminder.ID]) {
			changed = append(changed, reminder)
		}
		delete(obsoleteByID, reminder.ID)
	}
	if len(changed)+len(obsoleteByID) == 0 {
		return nil
	}
	s.publishChange(ctx, userID)
	if err := s.store.deleteReminders(ctx, slices.Collect(maps.Keys(obsoleteByID))); err != nil {
		return err
	}
	return s.store.upsertReminders(ctx, changed)
}

func (s *Service) publishChange(ctx context.Context, userID uuid.UUID) {
	s.hub.InvalidateQueries(ctx, userID, "reminders")
}

func markDueAsSent(reminders []Reminder, now time.Time) (due []Reminder) {
	for index := range reminders {
		if reminder := &reminders[index]; reminder.Status == StatusScheduled && !reminder.RemindAt.After(now) {
			reminder.Status = StatusSent
			due = append(due, *reminder)
		}
	}
	return due
}

func calculateNextRunAt(reminders []Reminder, now time.Time) time.Time {
	nextRunAt := civil.GetStartOfDay(civil.GetDate(now).AddDate(0, 0, 1), now.Location())
	for _, reminder := range reminders {
		if reminder.Status == StatusScheduled && reminder.RemindAt.Before(nextRunAt) {
			nextRunAt = reminder.RemindAt
		}
	}
	return nextRunAt
}
