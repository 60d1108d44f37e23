CREATE TABLE linked_methods (
    id             uuid PRIMARY KEY,
    user_id        uuid        NOT NULL REFERENCES users,
    kind           text        NOT NULL,
    status         text        NOT NULL,
    provider_token text        NOT NULL,
    fingerprint    text        NOT NULL,
    label          text        NOT NULL,
    last4          text        NOT NULL,
    failure_reason text        NOT NULL,
    expires_at     timestamptz,
    is_preferred   boolean     NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX linked_methods_user_idx ON linked_methods (user_id);
CREATE INDEX linked_methods_unresolved_idx ON linked_methods (created_at) WHERE status <> 'active';

CREATE TABLE country_rules (
    country           text PRIMARY KEY,
    currency          text    NOT NULL,
    time_zone         text    NOT NULL,
    top_up_channels   jsonb   NOT NULL,
    cash_out_channels jsonb   NOT NULL,
    daily_limit_minor bigint  NOT NULL CHECK (daily_limit_minor > 0),
    fee_percent       numeric NOT NULL CHECK (fee_percent BETWEEN 0 AND 100)
);
