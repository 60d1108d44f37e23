CREATE TABLE users (
    id               uuid PRIMARY KEY,
    display_name     text        NOT NULL,
    handle           text        NOT NULL,
    phone            text CONSTRAINT users_phone_key UNIQUE,
    email            text CONSTRAINT users_email_key UNIQUE,
    avatar_file_id   uuid,
    home_country     text        NOT NULL,
    time_zone        text        NOT NULL,
    language         text        NOT NULL,
    display_currency text        NOT NULL,
    -- The folded display name and handle.
    search_text      text        NOT NULL,
    created_at       timestamptz NOT NULL,
    -- A closed user keeps an anonymous row, which the ledger and other users' history refer to.
    closed_at        timestamptz,
    CONSTRAINT users_contact_required CHECK (num_nonnulls(phone, email, closed_at) > 0)
);
CREATE UNIQUE INDEX users_handle_key ON users (handle) WHERE closed_at IS NULL;
