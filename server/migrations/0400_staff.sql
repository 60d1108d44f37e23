-- A revoked token keeps its row, so that a name in the audit log always means one token.
CREATE TABLE staff_tokens (
    name        text PRIMARY KEY,
    secret_hash bytea       NOT NULL UNIQUE,
    created_by  text REFERENCES staff_tokens,
    created_at  timestamptz NOT NULL,
    revoked_at  timestamptz
);

CREATE TABLE audit_entries (
    id         uuid PRIMARY KEY,
    token_name text        NOT NULL REFERENCES staff_tokens,
    method     text        NOT NULL,
    url        text        NOT NULL,
    request_id text        NOT NULL,
    client_ip  text        NOT NULL,
    details    text        NOT NULL,
    status     integer,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_entries_by_time ON audit_entries (created_at, id);
CREATE INDEX audit_entries_by_token ON audit_entries (token_name, created_at, id);
