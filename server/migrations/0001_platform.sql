CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE rate_limits (
    rule          text        NOT NULL,
    subject       text        NOT NULL,
    request_count bigint      NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (rule, subject)
);
