CREATE TABLE exchange_rates (
    currency      text PRIMARY KEY,
    units_per_eur numeric     NOT NULL CHECK (units_per_eur > 0),
    updated_at    timestamptz NOT NULL
);

CREATE TABLE quotes (
    id                  uuid PRIMARY KEY,
    user_id             uuid        NOT NULL REFERENCES users,
    source_currency     text        NOT NULL,
    source_amount_minor bigint      NOT NULL CHECK (source_amount_minor > 0),
    target_currency     text        NOT NULL,
    target_amount_minor bigint      NOT NULL CHECK (target_amount_minor > 0),
    rate                numeric     NOT NULL,
    fee_minor           bigint      NOT NULL CHECK (fee_minor >= 0),
    is_used             boolean     NOT NULL,
    expires_at          timestamptz NOT NULL
);
