CREATE TABLE assistant_messages (
    user_id      uuid        NOT NULL REFERENCES users,
    id           uuid        NOT NULL,
    sequence     bigint GENERATED ALWAYS AS IDENTITY,
    question     text,
    answer       jsonb,
    due_reminder jsonb,
    is_read      boolean     NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX assistant_messages_history_idx ON assistant_messages (user_id, sequence);
CREATE INDEX assistant_messages_unread_idx ON assistant_messages (user_id, sequence) WHERE NOT is_read;
