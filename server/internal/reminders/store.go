package reminders

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

const insertBatchSize = 1000

type store struct {
	db *database.DB
}

func (s store) listFacts(ctx context.Context, userID uuid.UUID) ([]personalFact, error) {
	var facts []personalFact
	err := s.db.Conn(ctx).Select("personal_facts.*, biller_id, last_paid_at").
		Joins("LEFT JOIN saved_billers ON saved_billers.id = saved_biller_id").
		Where("personal_facts.user_id = ?", userID).Order("title, personal_facts.id").Find(&facts).Error
	return facts, database.WrapError(err, "select facts user_id=%s", userID)
}

func (s store) countOtherFacts(ctx context.Context, userID, factID uuid.UUID) (int64, error) {
	var factCount int64
	err := s.db.Conn(ctx).Model(&personalFact{}).Where("user_id = ? AND id <> ?", userID, factID).Count(&factCount).Error
	return factCount, database.WrapError(err, "count facts user_id=%s", userID)
}

func (s store) upsertFact(ctx context.Context, fact personalFact) error {
	isOwner := clause.Where{Exprs: []clause.Expression{gorm.Expr("personal_facts.user_id = excluded.user_id")}}
	result := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true, Where: isOwner}).Create(&fact)
	return requireFactWritten(result, fact.ID)
}

func (s store) deleteFact(ctx context.Context, userID, factID uuid.UUID) error {
	return requireFactWritten(s.db.Conn(ctx).Where("id = ? AND user_id = ?", factID, userID).Delete(&personalFact{}), factID)
}

func requireFactWritten(result *gorm.DB, factID uuid.UUID) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return problem.ErrNotFound.WithDetail("fact id=%s does not exist", factID)
	}
	return database.WrapError(result.Error, "write fact id=%s", factID)
}

func (s store) listReminders(ctx context.Context, userID uuid.UUID) ([]Reminder, error) {
	var reminders []Reminder
	err := s.db.Conn(ctx).Where("user_id = ?", userID).Find(&reminders).Error
	return reminders, database.WrapError(err, "select reminders user_id=%s", userID)
}

func (s store) getReminder(ctx context.Context, userID, reminderID uuid.UUID) (Reminder, error) {
	var reminder Reminder
	err := s.db.Conn(ctx).Where("id = ? AND user_id = ?", reminderID, userID).Take(&reminder).Error
	if database.IsNotFound(err) {
		return Reminder{}, problem.ErrNotFound.WithDetail("reminder id=%s does not exist", reminderID)
	}
	return reminder, database.WrapError(err, "select reminder id=%s", reminderID)
}

func (s store) upsertReminders(ctx context.Context, reminders []Reminder) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(reminders, insertBatchSize).Error
	return database.WrapError(err, "upsert reminders row_count=%d", len(reminders))
}

func (s store) deleteReminders(ctx context.Context, reminderIDs []uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, "DELETE FROM reminders WHERE id = ANY($1)", reminderIDs)
	return database.WrapError(err, "delete reminders row_count=%d", len(reminderIDs))
}

func (s store) markScheduledOnDevice(ctx context.Context, userID uuid.UUID, entries []remindersapi.DeviceScheduleEntry) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		UPDATE reminders SET is_scheduled_on_device = true
		FROM jsonb_to_recordset($2) AS entry (id uuid, "remindAt" timestamptz)
		WHERE user_id = $1 AND reminders.id = entry.id AND remind_at = entry."remindAt"`, userID, entries)
	return database.WrapError(err, "mark reminders scheduled on device user_id=%s", userID)
}

func (s store) upsertRun(ctx context.Context, userID uuid.UUID, nextRunAt time.Time) error {
	// The condition keeps an unchanged recomputation from writing, and so from waiting for the disk.
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		INSERT INTO reminder_runs (user_id, next_run_at)
		SELECT $1, $2 WHERE NOT EXISTS (SELECT FROM reminder_runs WHERE user_id = $1 AND next_run_at = $2)
		ON CONFLICT (user_id) DO UPDATE SET next_run_at = excluded.next_run_at`, userID, nextRunAt)
	return database.WrapError(err, "upsert reminder run user_id=%s", userID)
}

func (s store) deleteRun(ctx context.Context, userID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM reminder_runs WHERE user_id = ?", userID).Error
	return database.WrapError(err, "delete reminder run user_id=%s", userID)
}

func (s store) listDueUserIDs(ctx context.Context, now time.Time) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := s.db.Conn(ctx).Table("reminder_runs").Where("next_run_at <= ?", now).Order("next_run_at").Pluck("user_id", &userIDs).Error
	return userIDs, database.WrapError(err, "select due reminder runs")
}

func (s store) deleteUserRows(ctx context.Context, userID uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		WITH deleted_runs AS (DELETE FROM reminder_runs WHERE user_id = $1),
		deleted_reminders AS (DELETE FROM reminders WHERE user_id = $1)
		DELETE FROM personal_facts WHERE user_id = $1`, userID)
	return database.WrapError(err, "delete facts and reminders user_id=%s", userID)
}
