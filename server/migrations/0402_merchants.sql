CREATE TABLE merchants (
    id            uuid PRIMARY KEY,
    code          text        NOT NULL UNIQUE,
    name          text        NOT NULL,
    city          text        NOT NULL,
    country       text        NOT NULL,
    currency      text        NOT NULL,
    category_code text        NOT NULL,
    is_suspended  boolean     NOT NULL,
    -- The folded name and city.
    search_text   text        NOT NULL,
    created_at    timestamptz NOT NULL
);

-- The state of a dynamic QR code.
CREATE TABLE merchant_charges (
    id           uuid PRIMARY KEY,
    merchant_id  uuid        NOT NULL REFERENCES merchants,
    amount_minor bigint      NOT NULL CHECK (amount_minor > 0),
    note         text        NOT NULL,
    is_paid      boolean     NOT NULL,
    expires_at   timestamptz NOT NULL
);

CREATE TABLE merchant_settlements (
    merchant_id  uuid        NOT NULL REFERENCES merchants,
    reference    text        NOT NULL,
    amount_minor bigint      NOT NULL CHECK (amount_minor > 0),
    posting_id   uuid        NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (merchant_id, reference)
);
