package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

const lockCurrentAndFormerChatsSQL = `
SELECT ARRAY(
    SELECT id FROM chats WHERE id IN (
        SELECT chat_id FROM chat_members WHERE user_id = $1
        UNION SELECT chat_id FROM former_chat_members WHERE user_id = $1)
    ORDER BY id FOR NO KEY UPDATE)`

func (s store) lockCurrentAndFormerChats(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	var chatIDs idList
	err := s.db.SQL(ctx).QueryRowContext(ctx, lockCurrentAndFormerChatsSQL, userID).Scan(&chatIDs)
	return chatIDs, database.WrapError(err, "lock chats user_id=%s", userID)
}

// eraseMessagesSQL gives each erased message its own revision, so that a sync carries all of them.
const eraseMessagesSQL = `
WITH own AS (
    SELECT sequence, payload, row_number() OVER (ORDER BY sequence DESC) - 1 AS revision_offset FROM messages
    WHERE chat_id = $1 AND sender_id = $2 AND kind IN ('text', 'file') AND deleted_at IS NULL
), chat AS (
    UPDATE chats SET revision = revision + (SELECT count(*) FROM own) WHERE id = $1 RETURNING revision, member_ids
), erased AS (
    UPDATE messages
    SET revision = chat.revision - revision_offset, body = '', search_text = '', payload = NULL, edited_at = NULL, deleted_at = $3
    FROM own, chat WHERE chat_id = $1 AND messages.sequence = own.sequence
)
SELECT ARRAY(SELECT (payload ->> 'id')::uuid FROM own WHERE payload IS NOT NULL), member_ids FROM chat`

func (s store) eraseMessages(ctx context.Context, chatID, senderID uuid.UUID, now time.Time) (fileIDs, memberIDs idList, err error) {
	err = s.db.SQL(ctx).QueryRowContext(ctx, eraseMessagesSQL, chatID, senderID, now).Scan(&fileIDs, &memberIDs)
	return fileIDs, memberIDs, database.WrapError(err, "erase messages chat_id=%s sender_id=%s", chatID, senderID)
}

func (s store) deleteFormerMemberships(ctx context.Context, userID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM former_chat_members WHERE user_id = ?", userID).Error
	return database.WrapError(err, "delete former memberships user_id=%s", userID)
}

func (s store) deleteBlocksOfUser(ctx context.Context, userID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM blocks WHERE blocker_id = ? OR blocked_id = ?", userID, userID).Error
	return database.WrapError(err, "delete blocks user_id=%s", userID)
}
