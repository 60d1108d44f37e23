CREATE TABLE one_time_codes (
    id            uuid PRIMARY KEY,
    channel       text        NOT NULL,
    destination   text        NOT NULL,
    purpose       text        NOT NULL,
    -- The nil UUID for a sign-in code.
    user_id       uuid        NOT NULL,
    code_hash     bytea       NOT NULL,
    attempt_count integer     NOT NULL,
    is_used       boolean     NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                  uuid PRIMARY KEY,
    -- NULL until the verified contact has an account.
    user_id             uuid REFERENCES users,
    status              text        NOT NULL CHECK (status IN ('pending', 'active')),
    contact_channel     text        NOT NULL,
    contact_destination text        NOT NULL,
    device_name         text        NOT NULL,
    device_public_key   bytea,
    created_at          timestamptz NOT NULL,
    last_active_at      timestamptz NOT NULL,
    expires_at          timestamptz NOT NULL,
    CHECK (status = 'pending' OR user_id IS NOT NULL)
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE pin_credentials (
    user_id  uuid PRIMARY KEY REFERENCES users,
    pin_hash text NOT NULL
);

CREATE TABLE pin_counters (
    -- An active session's ID, or the user's ID for the counter that pending sessions share.
    id            uuid PRIMARY KEY,
    failure_count integer     NOT NULL,
    locked_until  timestamptz NOT NULL
);
