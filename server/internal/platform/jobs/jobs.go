// Package jobs runs scheduled work once per scheduled time, on one instance.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/robfig/cron/v3"
	"golang.org/x/sync/semaphore"

	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

const (
	jobTimeout = 10 * time.Minute
	// A running job holds one connection for its lock and needs others for its work. Jobs that fall
	// due together would deadlock if their locks could take the whole pool.
	poolConnectionsPerJob = 4
)

// Job is periodic work. Run must be idempotent and process everything that is due, including what
// fell due during downtime. Its context has no database transaction.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC or a descriptor such as "@every 1m".
	Schedule string
	Run      func(ctx context.Context) error
}

type registeredJob struct {
	Job
	schedule cron.Schedule
	mutex    sync.Mutex
}

// Scheduler holds the jobs of all domains.
type Scheduler struct {
	// RunCounter counts this instance's scheduled runs by job and outcome.
	RunCounter *prometheus.CounterVec

	db          *database.DB
	logger      *slog.Logger
	jobs        []*registeredJob
	concurrency *semaphore.Weighted
}

// NewScheduler returns a Scheduler without jobs.
func NewScheduler(db *database.DB, logger *slog.Logger) *Scheduler {
	return &Scheduler{
		RunCounter: prometheus.NewCounterVec(
			prometheus.CounterOpts{Name: "tidewire_job_runs_total", Help: "Scheduled job runs."}, []string{"name", "outcome"}),
		db:          db,
		logger:      logger,
		concurrency: semaphore.NewWeighted(int64(max(db.GetPoolStats().MaxOpenConnections/poolConnectionsPerJob, 1))),
	}
}

// AddJobs registers jobs before Start. It panics on a duplicate name or a malformed schedule.
func (s *Scheduler) AddJobs(jobs ...Job) {
	for _, job := range jobs {
		if s.findJob(job.Name) != nil {
			panic(fmt.Sprintf("job name=%s is registered twice", job.Name))
		}
		schedule, err := parseSchedule(job.Schedule)
		if err != nil {
			panic(fmt.Sprintf("parse schedule=%q of job name=%s: %v", job.Schedule, job.Name, err))
		}
		s.jobs = append(s.jobs, &registeredJob{Job: job, schedule: schedule})
	}
}

// Start runs the jobs on their schedules. stop cancels running jobs and waits for them.
func (s *Scheduler) Start(ctx context.Context) (stop func()) {
	ctx, cancel := context.WithCancel(ctx)
	runner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range s.jobs {
		runner.Schedule(job.schedule, cron.FuncJob(func() { s.runScheduledJob(ctx, job, clock.System{}.Now()) }))
	}
	runner.Start()
	return func() {
		cancel()
		<-runner.Stop().Done()
	}
}

func (s *Scheduler) runScheduledJob(ctx context.Context, job *registeredJob, now time.Time) {
	isClaimed, err := s.claimRun(ctx, job, now)
	if isClaimed {
		err = s.RunJob(ctx, job.Name)
	}
	switch {
	case err != nil && ctx.Err() == nil:
		s.RunCounter.WithLabelValues(job.Name, "failure").Inc()
		s.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	case err == nil && isClaimed:
		s.RunCounter.WithLabelValues(job.Name, "success").Inc()
	}
}

// RunJob runs one job now, unless another instance is running it. A panic becomes an error.
func (s *Scheduler) RunJob(ctx context.Context, name string) (err error) {
	job := s.findJob(name)
	if job == nil {
		return problem.ErrNotFound.WithDetail("job name=%s is not registered", name)
	}
	job.mutex.Lock()
	defer job.mutex.Unlock()
	if err := s.concurrency.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for other jobs before job name=%s: %w", name, err)
	}
	defer s.concurrency.Release(1)
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("job name=%s panicked: %v\n%s", name, value, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return s.db.RunIfUnlocked(ctx, "job:"+name, job.Run)
}

// RunAllJobs runs every job once, in registration order.
func (s *Scheduler) RunAllJobs(ctx context.Context) error {
	var err error
	for _, job := range s.jobs {
		err = errors.Join(err, s.RunJob(ctx, job.Name))
	}
	return err
}

func (s *Scheduler) findJob(name string) *registeredJob {
	for _, job := range s.jobs {
		if job.Name == name {
			return job
		}
	}
	return nil
}
