package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/usertext"
)

// insertGroup creates a group without members. It reports false if chatID exists.
func (s store) insertGroup(ctx context.Context, chatID, creatorID uuid.UUID, title string, now time.Time) (bool, error) {
	result := s.db.Conn(ctx).Exec(`
INSERT INTO chats (id, kind, title, search_text, member_ids, created_by, created_at) VALUES (?, 'group', ?, ?, '{}', ?, ?)
ON CONFLICT (id) DO NOTHING`, chatID, title, usertext.FoldText(title), creatorID, now)
	return result.RowsAffected > 0, database.WrapError(result.Error, "insert group id=%s", chatID)
}

func (s store) updateTitle(ctx context.Context, chatID uuid.UUID, title string) error {
	err := s.db.Conn(ctx).Exec("UPDATE chats SET title = ?, search_text = ? WHERE id = ?", title, usertext.FoldText(title), chatID).Error
	return database.WrapError(err, "update title chat_id=%s", chatID)
}

func (s store) updatePhoto(ctx context.Context, chatID uuid.UUID, fileID *uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("UPDATE chats SET photo_file_id = ? WHERE id = ?", fileID, chatID).Error
	return database.WrapError(err, "update photo chat_id=%s", chatID)
}

func (s store) listMembers(ctx context.Context, chatID uuid.UUID) ([]member, error) {
	var members []member
	err := s.db.Conn(ctx).Table("chat_members").Select("user_id, role").Where("chat_id = ?", chatID).
		Order("join_order").Find(&members).Error
	return members, database.WrapError(err, "select members chat_id=%s", chatID)
}

// senderWindowSize bounds the messages that are read to find the viewer's latest one.
const senderWindowSize = 2000

// selectUnknownMembersSQL computes direct_key as buildDirectKey does.
const selectUnknownMembersSQL = `
SELECT ARRAY(
    SELECT user_id FROM chat_members AS member
    WHERE chat_id = $1 AND user_id <> $2
      AND first_sequence > (
        SELECT coalesce(max(sequence), 0) FROM messages
        WHERE chat_id = $1 AND sender_id = $2 AND sequence > (SELECT last_sequence - $3 FROM chats WHERE id = $1))
      AND NOT EXISTS (
        SELECT FROM chats JOIN chat_members AS viewer ON viewer.chat_id = chats.id
        WHERE direct_key = concat(least($2, member.user_id), greatest($2, member.user_id))
          AND viewer.user_id = $2 AND viewer.is_accepted))`

// listUnknownMemberIDs returns the members for which chatapi.ChatMember.IsUnknown is true.
func (s store) listUnknownMemberIDs(ctx context.Context, chatID, viewerID uuid.UUID) ([]uuid.UUID, error) {
	var memberIDs idList
	err := s.db.SQL(ctx).QueryRowContext(ctx, selectUnknownMembersSQL, chatID, viewerID, senderWindowSize).Scan(&memberIDs)
	return memberIDs, database.WrapError(err, "select unknown members chat_id=%s viewer_id=%s", chatID, viewerID)
}

const insertMembersSQL = `
WITH chat AS (UPDATE chats SET member_ids = member_ids || $2::uuid[] WHERE id = $1 RETURNING last_sequence)
INSERT INTO chat_members (chat_id, user_id, role, first_sequence)
SELECT $1, unnest($2::uuid[]), 'member', last_sequence + 1 FROM chat`

func (s store) insertMembers(ctx context.Context, chatID uuid.UUID, userIDs []uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, insertMembersSQL, chatID, userIDs)
	return database.WrapError(err, "insert members chat_id=%s user_count=%d", chatID, len(userIDs))
}

const deleteMemberSQL = `
WITH chat AS (UPDATE chats SET member_ids = array_remove(member_ids, $2) WHERE id = $1),
former AS (INSERT INTO former_chat_members (chat_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING)
DELETE FROM chat_members WHERE chat_id = $1 AND user_id = $2`

func (s store) deleteMember(ctx context.Context, chatID, userID uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, deleteMemberSQL, chatID, userID)
	return database.WrapError(err, "delete member chat_id=%s user_id=%s", chatID, userID)
}

func (s store) setOwner(ctx context.Context, chatID, userID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("UPDATE chat_members SET role = 'owner' WHERE chat_id = ? AND user_id = ?", chatID, userID).Error
	return database.WrapError(err, "set owner chat_id=%s user_id=%s", chatID, userID)
}

const deleteGroupSQL = `
WITH chat AS (DELETE FROM chats WHERE id = $1 RETURNING photo_file_id),
message AS (DELETE FROM messages WHERE chat_id = $1 RETURNING kind, payload)
SELECT ARRAY(
    SELECT photo_file_id FROM chat WHERE photo_file_id IS NOT NULL
    UNION ALL SELECT (payload ->> 'id')::uuid FROM message WHERE kind = 'file' AND payload IS NOT NULL)`

// deleteGroup deletes a group with its messages, and returns the IDs of its files.
func (s store) deleteGroup(ctx context.Context, chatID uuid.UUID) ([]uuid.UUID, error) {
	var fileIDs idList
	err := s.db.SQL(ctx).QueryRowContext(ctx, deleteGroupSQL, chatID).Scan(&fileIDs)
	return fileIDs, database.WrapError(err, "delete group id=%s", chatID)
}
