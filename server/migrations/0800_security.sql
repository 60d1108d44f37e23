CREATE TABLE recovery_codes (
    user_id   uuid PRIMARY KEY REFERENCES users,
    code_hash bytea NOT NULL
);

-- An active session that has entered a one-time code in order to reset the PIN.
CREATE TABLE pin_reset_verifications (
    session_id  uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    channel     text        NOT NULL,
    destination text        NOT NULL,
    expires_at  timestamptz NOT NULL
);

-- A reset that needs staff approval. A completed, cancelled or rejected one has no row.
CREATE TABLE pin_resets (
    id               uuid PRIMARY KEY,
    user_id          uuid        NOT NULL REFERENCES users,
    reference        text        NOT NULL UNIQUE,
    pin_hash         text        NOT NULL,
    verified_contact text        NOT NULL,
    device_name      text        NOT NULL,
    created_at       timestamptz NOT NULL,
    -- NULL until staff approve.
    effective_at     timestamptz
);
CREATE INDEX pin_resets_user_idx ON pin_resets (user_id);
CREATE INDEX pin_resets_queue_idx ON pin_resets (created_at, id);

-- A security alert by SMS or e-mail that its gateway has not accepted yet.
CREATE TABLE contact_alerts (
    id          uuid PRIMARY KEY,
    user_id     uuid        NOT NULL REFERENCES users,
    channel     text        NOT NULL,
    destination text        NOT NULL,
    subject     text        NOT NULL,
    text        text        NOT NULL,
    created_at  timestamptz NOT NULL
);
