CREATE TABLE billers (
    id          uuid PRIMARY KEY,
    code        text    NOT NULL UNIQUE,
    name        text    NOT NULL,
    category    text    NOT NULL,
    country     text    NOT NULL,
    currency    text    NOT NULL,
    min_minor   bigint  NOT NULL,
    max_minor   bigint  NOT NULL,
    fields      jsonb   NOT NULL,
    is_active   boolean NOT NULL,
    search_text text    NOT NULL,
    CHECK (min_minor BETWEEN 1 AND max_minor)
);

CREATE TABLE saved_billers (
    id                uuid PRIMARY KEY,
    user_id           uuid  NOT NULL REFERENCES users,
    biller_id         uuid  NOT NULL REFERENCES billers,
    nickname          text  NOT NULL,
    field_values      jsonb NOT NULL,
    last_amount_minor bigint,
    last_paid_at      timestamptz,
    UNIQUE (user_id, biller_id, field_values)
);
