package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/jobs"
)

const (
	// minTotalledTransactionCount excludes histories that reports read quickly without daily totals.
	minTotalledTransactionCount = 500
	// maxCommitDelay exceeds the time from a row's created_at to its commit, clock skew included.
	// Verify reports a row that was committed later.
	maxCommitDelay = 6 * time.Hour
	// recentActivityWindow limits the users whose transactions the job counts.
	recentActivityWindow = 7 * 24 * time.Hour
)

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "extend_daily_totals", Schedule: "40 7 * * *", Run: s.extendAllDailyTotals}}
}

// GetDayTimeZone returns the day_time_zone argument of the SQL functions list_wallet_changes and
// list_debits, for a query that compares created_at with boundaries only. It is "", which selects
// single rows, unless each boundary starts a day in the location of the first.
func GetDayTimeZone(boundaries ...time.Time) string {
	location := boundaries[0].Location()
	for _, boundary := range boundaries {
		if !boundary.Equal(getDayStart(boundary.In(location), 0)) {
			return ""
		}
	}
	return location.String()
}

func getDayStart(instant time.Time, dayOffset int) time.Time {
	return civil.GetStartOfDay(civil.GetDate(instant).AddDate(0, 0, dayOffset), instant.Location())
}

func (s *Service) extendAllDailyTotals(ctx context.Context) error {
	userIDs, err := s.store.listUsersToTotal(ctx, s.clock.Now().Add(-recentActivityWindow), minTotalledTransactionCount)
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, userIDs, s.ExtendDailyTotals)
}

// ExtendDailyTotals adds the days that have ended. After a change of time zone, it replaces all days.
func (s *Service) ExtendDailyTotals(ctx context.Context, userID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "daily_totals:"+userID.String()); err != nil {
			return err
		}
		_, now, err := s.users.GetUserWithLocalTime(ctx, userID)
		if err != nil {
			return err
		}
		if err := s.store.deleteTotalsOfOtherZone(ctx, userID, now.Location()); err != nil {
			return err
		}
		start, err := s.store.findUntotalledStart(ctx, userID)
		end := getDayStart(now.Add(-maxCommitDelay), 0)
		if err != nil || start == nil || !start.Before(end) {
			return err
		}
		var dayStarts []time.Time
		for dayStart := getDayStart(start.In(now.Location()), 0); dayStart.Before(end); dayStart = getDayStart(dayStart, 1) {
			dayStarts = append(dayStarts, dayStart)
		}
		return s.store.insertDailyTotals(ctx, userID, dayStarts, end)
	})
}
