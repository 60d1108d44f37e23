CREATE TABLE phone_links (
    user_id      uuid PRIMARY KEY REFERENCES users,
    phone_number text        NOT NULL UNIQUE,
    verified_at  timestamptz NOT NULL
);

CREATE TABLE call_rates (
    -- The C collation lets a B-tree serve prefix matches.
    prefix           text COLLATE "C" PRIMARY KEY,
    destination      text             NOT NULL,
    per_minute_minor bigint           NOT NULL CHECK (per_minute_minor > 0),
    currency         text             NOT NULL,
    -- The folded destination.
    search_text      text COLLATE "C" NOT NULL
);
CREATE INDEX call_rates_destination_idx ON call_rates (search_text, per_minute_minor, prefix);

CREATE TABLE calls (
    id                  uuid PRIMARY KEY,
    kind                text        NOT NULL CHECK (kind IN ('app', 'pstn')),
    status              text        NOT NULL,
    caller_id           uuid        NOT NULL REFERENCES users,
    caller_session_id   uuid        NOT NULL,

    -- An app call. callee_session_id is the device that answered.
    chat_id             uuid,
    callee_id           uuid REFERENCES users,
    callee_session_id   uuid,

    -- A call to a phone number, at the rate that applied when it was dialled.
    phone_number        text        NOT NULL,
    destination         text        NOT NULL,
    currency            text        NOT NULL,
    per_minute_minor    bigint      NOT NULL,
    billed_minute_count bigint      NOT NULL,
    is_credit_exhausted boolean     NOT NULL,

    started_at          timestamptz NOT NULL,
    answered_at         timestamptz,
    ended_at            timestamptz,

    -- Liveness. The callee's side of a call to a phone number is the instance that bridges it.
    probed_at           timestamptz NOT NULL,
    caller_heartbeat_at timestamptz NOT NULL,
    callee_heartbeat_at timestamptz NOT NULL
);
CREATE INDEX calls_caller_idx ON calls (caller_id, started_at, id);
CREATE INDEX calls_callee_idx ON calls (callee_id, started_at, id) WHERE callee_id IS NOT NULL;
CREATE INDEX calls_dialled_idx ON calls (caller_id, started_at) WHERE kind = 'pstn';
CREATE INDEX calls_active_caller_idx ON calls (caller_id) WHERE ended_at IS NULL;
CREATE INDEX calls_active_callee_idx ON calls (callee_id) WHERE ended_at IS NULL;
