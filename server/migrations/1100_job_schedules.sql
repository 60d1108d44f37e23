-- The instance that changes a job's next_run_at performs the current run.
CREATE TABLE job_schedules (
    name        text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);
