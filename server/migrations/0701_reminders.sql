CREATE TABLE personal_facts (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    kind            text NOT NULL,
    title           text NOT NULL,
    date            date NOT NULL,
    recurrence      text NOT NULL,
    time            text,
    amount          jsonb,
    saved_biller_id uuid REFERENCES saved_billers ON DELETE SET NULL
);
CREATE INDEX personal_facts_user_idx ON personal_facts (user_id);
CREATE INDEX personal_facts_saved_biller_idx ON personal_facts (saved_biller_id)
    WHERE saved_biller_id IS NOT NULL;

CREATE TABLE reminders (
    id                     uuid PRIMARY KEY,
    user_id                uuid        NOT NULL REFERENCES users,
    -- Identifies the fact or the loan instalment.
    source_key             text        NOT NULL,
    event                  jsonb       NOT NULL,
    remind_at              timestamptz NOT NULL,
    status                 text        NOT NULL,
    is_snoozed             boolean     NOT NULL,
    is_scheduled_on_device boolean     NOT NULL
);
CREATE UNIQUE INDEX reminders_occurrence_key ON reminders (user_id, source_key, (event ->> 'date'));

-- When each user's reminders next need work: a reminder falls due, or the user's day changes.
CREATE TABLE reminder_runs (
    user_id     uuid PRIMARY KEY REFERENCES users,
    next_run_at timestamptz NOT NULL
);
CREATE INDEX reminder_runs_due_idx ON reminder_runs (next_run_at);
