package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/database/databasetest"
	"tidewire/server/internal/platform/jobs"
)

func newScheduler(db *database.DB, run func(context.Context) error) *jobs.Scheduler {
	scheduler := jobs.NewScheduler(db, slog.New(slog.DiscardHandler))
	scheduler.AddJobs(jobs.Job{Name: "example", Schedule: "@daily", Run: run})
	return scheduler
}

func TestRunJob_ConvertsPanicToErrorAndReleasesLock(t *testing.T) {
	t.Parallel()
	scheduler := newScheduler(databasetest.Open(t), func(context.Context) error { panic("injected panic") })

	require.ErrorContains(t, scheduler.RunJob(t.Context(), "example"), "injected panic")
	require.ErrorContains(t, scheduler.RunJob(t.Context(), "example"), "injected panic")
}

func TestRunJob_SkipsJobThatAnotherInstanceIsRunning(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	second := newScheduler(db, func(context.Context) error { return errors.New("job ran on two instances") })
	first := newScheduler(db, func(ctx context.Context) error { return second.RunJob(ctx, "example") })

	require.NoError(t, first.RunJob(t.Context(), "example"))
}
