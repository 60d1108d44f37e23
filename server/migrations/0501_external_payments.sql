CREATE TABLE external_payments (
    id                    uuid PRIMARY KEY,
    user_id               uuid        NOT NULL REFERENCES users,
    transaction_id        uuid        NOT NULL,
    type                  text        NOT NULL,
    status                text        NOT NULL,
    country               text        NOT NULL,
    -- The body that is sent to the provider, kept for resubmission.
    request               jsonb       NOT NULL,
    fee_minor             bigint      NOT NULL,
    -- What the payment counts against the daily limit, in the country's currency.
    limit_currency        text        NOT NULL DEFAULT '',
    limit_usage_minor     bigint      NOT NULL,
    biller_id             uuid,
    instructions          jsonb,
    settlement_posting_id uuid,
    -- The part of a chargeback that the user still owes.
    debt_minor            bigint      NOT NULL DEFAULT 0 CHECK (debt_minor >= 0),
    -- Set on the pending payouts of a frozen user.
    is_cancellation_requested boolean NOT NULL DEFAULT false,
    next_lookup_at        timestamptz NOT NULL,
    created_at            timestamptz NOT NULL
);
CREATE INDEX external_payments_user_idx ON external_payments (user_id, type, created_at);
CREATE INDEX external_payments_pending_idx ON external_payments (next_lookup_at) WHERE status = 'pending';
CREATE INDEX external_payments_chargeback_idx ON external_payments (created_at, id) WHERE status = 'charged_back';
