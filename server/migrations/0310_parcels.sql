CREATE TABLE warehouses (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    street       text NOT NULL,
    city         text NOT NULL,
    state        text NOT NULL,
    postal_code  text NOT NULL,
    phone        text NOT NULL
);

CREATE TABLE parcel_tariffs (
    country          text PRIMARY KEY,
    base_fee_minor   bigint NOT NULL CHECK (base_fee_minor >= 0),
    fee_per_kg_minor bigint NOT NULL CHECK (fee_per_kg_minor >= 0),
    CHECK (base_fee_minor + fee_per_kg_minor > 0)
);

CREATE TABLE shipping_addresses (
    user_id           uuid PRIMARY KEY REFERENCES users,
    suite_code        text NOT NULL UNIQUE,
    home_address      jsonb,
    authorized_tariff jsonb,
    authorized_at     timestamptz,
    CHECK (num_nulls(home_address, authorized_tariff, authorized_at) IN (0, 3))
);

CREATE TABLE parcels (
    id                    uuid PRIMARY KEY,
    user_id               uuid    NOT NULL REFERENCES users,
    suite_code            text    NOT NULL,
    tracking_number       text    NOT NULL,
    store                 text    NOT NULL,
    description           text    NOT NULL,
    status                text    NOT NULL,
    hold_reason           text    NOT NULL CHECK (hold_reason = '' OR status = 'received_us'),
    is_dispatch_requested boolean NOT NULL,
    dispatch_note         text    NOT NULL,
    weight_grams          integer CHECK (weight_grams > 0),
    fee_minor             bigint CHECK (fee_minor > 0),
    fee_transaction_id    uuid,
    is_fee_refunded       boolean NOT NULL,
    destination           jsonb,
    events                jsonb   NOT NULL,
    sort_rank             smallint NOT NULL GENERATED ALWAYS AS (
        CASE WHEN hold_reason <> '' THEN 2 WHEN status <> 'delivered' THEN 1 ELSE 0 END) STORED,
    CHECK ((weight_grams IS NULL) = (status = 'expected')),
    CHECK ((fee_transaction_id IS NULL) = (status IN ('expected', 'received_us')))
);

-- Carriers reuse tracking numbers, so a delivered parcel does not reserve its number.
CREATE UNIQUE INDEX parcels_undelivered_tracking_idx ON parcels (user_id, tracking_number) WHERE status <> 'delivered';
CREATE INDEX parcels_user_idx ON parcels (user_id, sort_rank, id);
CREATE INDEX parcels_user_status_idx ON parcels (user_id, status, sort_rank, id);
CREATE INDEX parcels_status_idx ON parcels (status, id);
CREATE INDEX parcels_suite_idx ON parcels (suite_code, id);
CREATE INDEX parcels_tracking_idx ON parcels (tracking_number);
