package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/robfig/cron/v3"
)

// alignedSchedule fires at multiples of its interval. cron counts "@every" from the start of the
// process, which differs between instances.
type alignedSchedule time.Duration

func (s alignedSchedule) Next(now time.Time) time.Time {
	return now.Truncate(time.Duration(s)).Add(time.Duration(s))
}

func parseSchedule(expression string) (cron.Schedule, error) {
	schedule, err := cron.ParseStandard(expression)
	if interval, ok := schedule.(cron.ConstantDelaySchedule); ok {
		return alignedSchedule(interval.Delay), nil
	}
	return schedule, err
}

// The condition is <> rather than <, so that one instance whose clock is ahead cannot suspend a job.
const claimRunSQL = `
INSERT INTO job_schedules AS stored (name, next_run_at) VALUES ($1, $2)
ON CONFLICT (name) DO UPDATE SET next_run_at = $2 WHERE stored.next_run_at <> $2`

// claimRun reports true to the first instance that calls it between two scheduled times of job.
func (s *Scheduler) claimRun(ctx context.Context, job *registeredJob, now time.Time) (bool, error) {
	result, err := s.db.SQL(ctx).ExecContext(ctx, claimRunSQL, job.Name, job.schedule.Next(now))
	if err != nil {
		return false, fmt.Errorf("claim run of job name=%s: %w", job.Name, err)
	}
	rowCount, err := result.RowsAffected()
	return rowCount > 0, err
}
