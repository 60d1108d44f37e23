// Package jobs runs scheduled work on one instance at a time.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

const jobTimeout = 10 * time.Minute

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
	mutex sync.Mutex
}

// Scheduler holds the jobs of all domains.
type Scheduler struct {
	db     *database.DB
	logger *slog.Logger
	jobs   []*registeredJob
}

// NewScheduler returns a Scheduler without jobs.
func NewScheduler(db *database.DB, logger *slog.Logger) *Scheduler {
	return &Scheduler{db: db, logger: logger}
}

// AddJobs registers jobs before Start. It panics on a duplicate name.
func (s *Scheduler) AddJobs(jobs ...Job) {
	for _, job := range jobs {
		if s.findJob(job.Name) != nil {
			panic(fmt.Sprintf("job name=%s is registered twice", job.Name))
		}
		s.jobs = append(s.jobs, &registeredJob{Job: job})
	}
}

// Start runs the jobs on their schedules. stop cancels running jobs and waits for them.
func (s *Scheduler) Start(ctx context.Context) (stop func(), err error) {
	ctx, cancel := context.WithCancel(ctx)
	runner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range s.jobs {
		_, err := runner.AddFunc(job.Schedule, func() {
			if err := s.RunJob(ctx, job.Name); err != nil && ctx.Err() == nil {
				s.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			cancel()
			return nil, fmt.Errorf("parse schedule=%q of job name=%s: %w", job.Schedule, job.Name, err)
		}
	}
	runner.Start()
	return func() {
		cancel()
		<-runner.Stop().Done()
	}, nil
}

// RunJob runs one job now, unless another instance is running it. A panic becomes an error.
func (s *Scheduler) RunJob(ctx context.Context, name string) (err error) {
	job := s.findJob(name)
	if job == nil {
		return problem.ErrNotFound.WithDetail("job name=%s is not registered", name)
	}
	job.mutex.Lock()
	defer job.mutex.Unlock()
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
