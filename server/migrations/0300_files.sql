-- A row is inserted before its content arrives, so it reserves quota and no content lacks a row.
CREATE TABLE files (
    id           uuid PRIMARY KEY,
    uploader_id  uuid        NOT NULL REFERENCES users,
    name         text        NOT NULL,
    content_type text        NOT NULL,
    size_bytes   bigint      NOT NULL CHECK (size_bytes >= 0),
    -- Both are 0 unless the file is a photo with a thumbnail.
    image_width  integer     NOT NULL,
    image_height integer     NOT NULL,
    subject_kind text,
    subject_id   uuid,
    created_at   timestamptz NOT NULL,
    -- An attached file does not expire.
    expires_at   timestamptz,
    CHECK ((subject_kind IS NULL) = (subject_id IS NULL)),
    CHECK ((subject_id IS NULL) = (expires_at IS NOT NULL))
);

CREATE INDEX files_uploader_index ON files (uploader_id, created_at);
CREATE INDEX files_expiry_index ON files (expires_at) WHERE expires_at IS NOT NULL;
