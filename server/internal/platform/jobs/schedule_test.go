package jobs

import (
	"context"
	"log/slog"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/database/databasetest"
)

var scheduledTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

// fireOnNewInstance fires a job with a one-minute interval on an instance whose clock shows now.
func fireOnNewInstance(t *testing.T, db *database.DB, now time.Time, runCount *atomic.Int32) {
	scheduler := NewScheduler(db, slog.New(slog.DiscardHandler))
	scheduler.AddJobs(Job{Name: "example", Schedule: "@every 1m", Run: func(context.Context) error {
		runCount.Add(1)
		return nil
	}})
	scheduler.runScheduledJob(t.Context(), scheduler.jobs[0], now)
}

func TestScheduledJob_RunsOncePerIntervalDespiteClockSkew(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	var runCount atomic.Int32

	for _, offsetSeconds := range []time.Duration{0, 2, 60, 62, 120, 122} {
		fireOnNewInstance(t, db, scheduledTime.Add(offsetSeconds*time.Second), &runCount)
	}

	require.EqualValues(t, 3, runCount.Load())
}

func TestScheduledJob_RunsOnceWhenInstancesFireConcurrently(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	var runCount atomic.Int32

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { fireOnNewInstance(t, db, scheduledTime, &runCount) })
	}
	group.Wait()

	require.EqualValues(t, 1, runCount.Load())
}

func TestScheduledJob_RunsAfterInstanceWithFutureClock(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	fireOnNewInstance(t, db, scheduledTime.AddDate(1, 0, 0), &atomic.Int32{})
	var runCount atomic.Int32

	fireOnNewInstance(t, db, scheduledTime, &runCount)

	require.EqualValues(t, 1, runCount.Load())
}

func TestRunJob_CompletesMoreConcurrentJobsThanPoolHasConnections(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	scheduler := NewScheduler(db, slog.New(slog.DiscardHandler))
	for index := range 10 * db.GetPoolStats().MaxOpenConnections {
		scheduler.AddJobs(Job{Name: strconv.Itoa(index), Schedule: "@hourly", Run: db.Ping})
	}
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Second)
	defer cancel()

	var group errgroup.Group
	for _, job := range scheduler.jobs {
		group.Go(func() error { return scheduler.RunJob(ctx, job.Name) })
	}

	require.NoError(t, group.Wait())
}
