CREATE TABLE users (
    id               uuid PRIMARY KEY,
    display_name     text        NOT NULL,
    handle           text        NOT NULL CONSTRAINT users_handle_key UNIQUE,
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
    CONSTRAINT users_contact_required CHECK (phone IS NOT NULL OR email IS NOT NULL)
);
