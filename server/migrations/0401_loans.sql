CREATE TABLE loan_offers (
    currency            text PRIMARY KEY,
    min_minor           bigint  NOT NULL CHECK (min_minor > 0),
    limit_minor         bigint  NOT NULL CHECK (limit_minor >= min_minor),
    auto_approval_minor bigint  NOT NULL,
    apr_percent         numeric NOT NULL,
    min_term_months     integer NOT NULL,
    max_term_months     integer NOT NULL
);

-- The status `overdue` is not stored: an active loan is overdue from overdue_at.
CREATE TABLE loans (
    id                       uuid PRIMARY KEY,
    user_id                  uuid        NOT NULL REFERENCES users,
    status                   text        NOT NULL CHECK (status IN ('applied', 'active', 'repaid', 'rejected', 'withdrawn')),
    currency                 text        NOT NULL,
    principal_minor          bigint      NOT NULL CHECK (principal_minor > 0),
    apr_percent              numeric     NOT NULL,
    term_months              integer     NOT NULL,
    rejection_reason         text,
    idempotency_key          uuid        NOT NULL,
    time_zone                text        NOT NULL,
    disbursal_date           date,
    disbursal_transaction_id uuid,
    -- The sum of each day's repayments, keyed by the number of days since disbursal_date.
    repaid_minor_by_day      jsonb,
    overdue_at               timestamptz,
    overdue_notified_at      timestamptz,
    created_at               timestamptz NOT NULL,
    UNIQUE (user_id, idempotency_key),
    CHECK ((status = 'active') = (overdue_at IS NOT NULL))
);
CREATE INDEX loans_user_idx ON loans (user_id, created_at, id);
CREATE INDEX loans_open_idx ON loans (user_id) WHERE status IN ('applied', 'active');
CREATE INDEX loans_status_idx ON loans (status, created_at, id);
CREATE INDEX loans_overdue_idx ON loans (overdue_at) WHERE overdue_at IS NOT NULL;

CREATE TABLE instalments (
    id              uuid PRIMARY KEY,
    loan_id         uuid   NOT NULL REFERENCES loans,
    due_date        date   NOT NULL,
    principal_minor bigint NOT NULL CHECK (principal_minor > 0),
    interest_minor  bigint NOT NULL CHECK (interest_minor >= 0),
    paid_minor      bigint NOT NULL CHECK (paid_minor BETWEEN 0 AND principal_minor + interest_minor),
    UNIQUE (loan_id, due_date)
);
