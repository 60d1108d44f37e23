-- Rows never expire: a repeated request returns the first result at any later time.
CREATE TABLE payment_attempts (
    user_id         uuid        NOT NULL,
    idempotency_key uuid        NOT NULL,
    outcome         text        NOT NULL,
    request_hash    bytea,
    transaction_id  uuid,
    problem         jsonb,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, idempotency_key)
);
