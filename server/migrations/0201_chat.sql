CREATE TABLE chats (
    id              uuid PRIMARY KEY,
    kind            text        NOT NULL,
    title           text        NOT NULL,
    search_text     text        NOT NULL DEFAULT '',
    photo_file_id   uuid,
    -- The two user IDs of a direct chat, in ascending order.
    direct_key      text UNIQUE,
    -- Repeats chat_members. A statement that waited for this row's lock reads the row's latest
    -- version, but other tables as of its start, so only this copy is current while it sends.
    member_ids      uuid[]      NOT NULL CHECK (cardinality(member_ids) <= 256),
    last_sequence   bigint      NOT NULL DEFAULT 0,
    revision        bigint      NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    created_by      uuid        NOT NULL REFERENCES users,
    created_at      timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE chat_members (
    chat_id        uuid    NOT NULL REFERENCES chats ON DELETE CASCADE,
    user_id        uuid    NOT NULL REFERENCES users,
    role           text    NOT NULL,
    join_order     bigint  GENERATED ALWAYS AS IDENTITY,
    -- The lowest sequence that this member may read.
    first_sequence bigint  NOT NULL,
    read_sequence  bigint  NOT NULL DEFAULT 0,
    last_read_at   timestamptz,
    is_muted       boolean NOT NULL DEFAULT false,
    -- The member has written in the chat or accepted it.
    is_accepted    boolean NOT NULL DEFAULT false,
    PRIMARY KEY (chat_id, user_id)
) WITH (fillfactor = 80);
CREATE INDEX chat_members_user_idx ON chat_members (user_id);
CREATE INDEX chat_members_muted_idx ON chat_members (chat_id) WHERE is_muted;

-- Finds a user's messages in groups that the user has left, without an index on every message.
CREATE TABLE former_chat_members (
    user_id uuid NOT NULL REFERENCES users,
    chat_id uuid NOT NULL,
    PRIMARY KEY (user_id, chat_id)
);

-- No foreign keys: the only insert selects from chats and users, and each key would add a row lock
-- to every send.
CREATE TABLE messages (
    chat_id           uuid        NOT NULL,
    sequence          bigint      NOT NULL,
    revision          bigint      NOT NULL,
    id                uuid        NOT NULL CONSTRAINT messages_id_key UNIQUE,
    sender_id         uuid        NOT NULL,
    kind              text        NOT NULL,
    body              text        NOT NULL,
    search_text       text        NOT NULL,
    -- A file's metadata, a group event, or a card's content.
    payload           jsonb,
    -- The request, transfer or call that a card shows.
    subject_id        uuid,
    reply_to_sequence bigint,
    sent_at           timestamptz NOT NULL,
    edited_at         timestamptz,
    deleted_at        timestamptz,
    PRIMARY KEY (chat_id, sequence)
);
CREATE INDEX messages_revision_idx ON messages (chat_id, revision);
CREATE INDEX messages_subject_idx ON messages (subject_id) WHERE subject_id IS NOT NULL;
CREATE INDEX messages_search_idx ON messages USING gin (chat_id, search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 256) WHERE search_text <> '';

CREATE TABLE blocks (
    blocker_id uuid        NOT NULL REFERENCES users,
    blocked_id uuid        NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id);
