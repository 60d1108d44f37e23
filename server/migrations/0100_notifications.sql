CREATE TABLE disabled_notification_kinds (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind    text NOT NULL CHECK (kind <> 'security'),
    PRIMARY KEY (user_id, kind)
);

CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    platform   text NOT NULL,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users
);
CREATE INDEX push_tokens_session_idx ON push_tokens (session_id);
CREATE INDEX push_tokens_user_idx ON push_tokens (user_id);
