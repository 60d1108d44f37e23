CREATE TABLE balances (
    user_id      uuid        NOT NULL REFERENCES users,
    account_kind text        NOT NULL,
    currency     text        NOT NULL,
    amount_minor bigint      NOT NULL,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, account_kind, currency),
    CONSTRAINT balances_minimum CHECK (amount_minor >= 0),
    -- Keeps a balance exact as a JavaScript number.
    CONSTRAINT balances_maximum CHECK (amount_minor <= 1000000000000000)
) WITH (fillfactor = 80);

CREATE TABLE account_freezes (
    user_id    uuid        NOT NULL REFERENCES users,
    source     text        NOT NULL CHECK (source IN ('user', 'staff')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, source)
);

-- One statement writes a posting with its entries and transactions. Foreign keys would add a row
-- lock per inserted row to every payment, so ledger.Verify checks these references instead.
CREATE TABLE postings (
    id                  uuid PRIMARY KEY,
    reversed_posting_id uuid,
    created_at          timestamptz NOT NULL
);
CREATE UNIQUE INDEX postings_reversed_posting_key ON postings (reversed_posting_id)
    WHERE reversed_posting_id IS NOT NULL;

CREATE TABLE entries (
    posting_id   uuid        NOT NULL,
    entry_index  integer     NOT NULL,
    account_kind text        NOT NULL,
    -- The nil UUID for a system account without an owner.
    owner_id     uuid        NOT NULL,
    currency     text        NOT NULL,
    amount_minor bigint      NOT NULL CHECK (amount_minor <> 0),
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (posting_id, entry_index)
);
CREATE INDEX entries_account_idx ON entries (owner_id, account_kind, currency, created_at);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END
$$;
CREATE TRIGGER postings_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON postings
    EXECUTE FUNCTION reject_modification();
CREATE TRIGGER entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON entries
    EXECUTE FUNCTION reject_modification();

CREATE TABLE transactions (
    id              uuid PRIMARY KEY,
    user_id         uuid             NOT NULL,
    posting_id      uuid,
    type            text             NOT NULL,
    status          text             NOT NULL,
    direction       text             NOT NULL,
    currency        text             NOT NULL,
    amount_minor    bigint           NOT NULL,
    fee_minor       bigint           NOT NULL,
    conversion      jsonb,
    counterparty_id uuid,
    title           text             NOT NULL,
    note            text             NOT NULL,
    subject_id      uuid,
    -- The C collation lets a B-tree serve prefix matches.
    reference       text COLLATE "C" NOT NULL,
    failure_code    text             NOT NULL,
    failure_reason  text             NOT NULL,
    -- The folded title and note.
    search_text     text             NOT NULL,
    created_at      timestamptz      NOT NULL,
    CONSTRAINT transactions_posting_required CHECK (status <> 'completed' OR posting_id IS NOT NULL)
);
CREATE INDEX transactions_history_idx ON transactions (user_id, created_at, id);
CREATE INDEX transactions_currency_idx ON transactions (user_id, currency, created_at, id);
CREATE INDEX transactions_type_idx ON transactions (user_id, type, created_at, id, currency);
CREATE INDEX transactions_counterparty_idx ON transactions (user_id, counterparty_id, created_at, id)
    WHERE counterparty_id IS NOT NULL;
CREATE INDEX transactions_reference_idx ON transactions (reference);
CREATE INDEX transactions_posting_idx ON transactions (posting_id);
CREATE INDEX transactions_search_idx ON transactions USING gin (user_id, search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 256) WHERE search_text <> '';
