package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/users"
)

// appendedMessage is a stored message with what its delivery needs.
type appendedMessage struct {
	message
	sender         users.Summary
	groupTitle     string
	memberIDs      idList
	mutedMemberIDs idList
	// isAcceptance is true if the sender accepted a direct chat by writing this message.
	isAcceptance bool
}

// appendMessageSQL authorizes, numbers and stores a message in one round trip. The chat's row lock
// orders concurrent sends, and a failed insert takes the sequence back with it.
const appendMessageSQL = `
WITH chat AS (
    UPDATE chats
    SET last_sequence = last_sequence + 1, revision = revision + 1, last_message_at = greatest(last_message_at, $10)
    WHERE id = $1 AND $2 = ANY (member_ids) AND (kind = 'group' OR ` + isUnblockedSQL + `)
      AND ($9::bigint IS NULL OR $9 BETWEEN 1 AND last_sequence)
    RETURNING id, kind, title, member_ids, last_sequence, revision, last_message_at
), message AS (
    INSERT INTO messages (
        chat_id, sequence, revision, sender_id, id, kind, body, search_text, payload, subject_id, reply_to_sequence, sent_at)
    SELECT id, last_sequence, revision, $2, $3, $4, $5, $6, $7, $8, $9, last_message_at FROM chat
), acceptance AS (
    UPDATE chat_members SET is_accepted = true FROM chat
    WHERE chat_id = $1 AND user_id = $2 AND NOT is_accepted AND chat.kind = 'direct'
    RETURNING chat_id
)
SELECT last_sequence, revision, last_message_at, title, member_ids,
    ARRAY(SELECT user_id FROM chat_members WHERE chat_id = $1 AND is_muted), EXISTS (SELECT FROM acceptance),
    display_name, handle, home_country, avatar_file_id
FROM chat JOIN users ON users.id = $2`

// appendMessage returns a not-found error if the statement's conditions reject the message.
func (s store) appendMessage(ctx context.Context, draft message) (appendedMessage, error) {
	result := appendedMessage{message: draft, sender: users.Summary{ID: draft.SenderID}}
	err := s.db.SQL(ctx).QueryRowContext(ctx, appendMessageSQL,
		draft.ChatID, draft.SenderID, draft.ID, string(draft.Kind), draft.Body, draft.SearchText,
		draft.Payload, draft.SubjectID, draft.ReplyToSequence, draft.SentAt,
	).Scan(
		&result.Sequence, &result.Revision, &result.SentAt, &result.groupTitle,
		&result.memberIDs, &result.mutedMemberIDs, &result.isAcceptance,
		&result.sender.DisplayName, &result.sender.Handle, &result.sender.HomeCountry, &result.sender.AvatarFileID,
	)
	return result, database.WrapError(err, "append message chat_id=%s", draft.ChatID)
}

const reviseMessageSQL = `
WITH chat AS (UPDATE chats SET revision = revision + 1 WHERE id = $1 RETURNING revision)
UPDATE messages SET revision = chat.revision, body = $3, search_text = $4, payload = $5, edited_at = $6, deleted_at = $7
FROM chat WHERE chat_id = $1 AND sequence = $2
RETURNING messages.revision`

// reviseMessage stores the changed content and returns its new revision.
func (s store) reviseMessage(ctx context.Context, changed message) (int64, error) {
	var revision int64
	err := s.db.SQL(ctx).QueryRowContext(ctx, reviseMessageSQL, changed.ChatID, changed.Sequence,
		changed.Body, changed.SearchText, changed.Payload, changed.EditedAt, changed.DeletedAt).Scan(&revision)
	return revision, database.WrapError(err, "update message id=%s", changed.ID)
}

// listReaderIDs returns the current members who had joined when stored was sent.
func (s store) listReaderIDs(ctx context.Context, stored message) ([]uuid.UUID, error) {
	var readerIDs []uuid.UUID
	err := s.db.Conn(ctx).Table("chat_members").Where("chat_id = ? AND first_sequence <= ?", stored.ChatID, stored.Sequence).
		Pluck("user_id", &readerIDs).Error
	return readerIDs, database.WrapError(err, "select readers message_id=%s", stored.ID)
}

func (s store) canReadMessage(ctx context.Context, userID, messageID uuid.UUID) (bool, error) {
	var canRead bool
	err := s.db.SQL(ctx).QueryRowContext(ctx, `
SELECT EXISTS (
    SELECT FROM messages JOIN chat_members USING (chat_id)
    WHERE id = $1 AND user_id = $2 AND sequence >= first_sequence)`, messageID, userID).Scan(&canRead)
	return canRead, database.WrapError(err, "authorize message id=%s", messageID)
}

func (s store) getMessage(ctx context.Context, messageID uuid.UUID) (message, error) {
	var stored message
	err := s.db.Conn(ctx).Where("id = ?", messageID).Take(&stored).Error
	if database.IsNotFound(err) {
		return message{}, errMessageNotFound
	}
	return stored, database.WrapError(err, "select message id=%s", messageID)
}

func findMessages(query *gorm.DB) ([]message, error) {
	var messages []message
	err := query.Find(&messages).Error
	return messages, database.WrapError(err, "select messages")
}

// listMessagesBefore returns the limit messages that precede beforeSequence, oldest first.
func (s store) listMessagesBefore(ctx context.Context, chat memberChat, beforeSequence int64, limit int) ([]message, error) {
	messages, err := findMessages(s.db.Conn(ctx).
		Where("chat_id = ? AND sequence >= ? AND sequence < ?", chat.ID, chat.FirstSequence, beforeSequence).
		Order("sequence DESC").Limit(limit))
	slices.Reverse(messages)
	return messages, err
}

func (s store) listChangedMessages(ctx context.Context, chatID uuid.UUID, afterRevision int64) ([]message, error) {
	return findMessages(s.db.Conn(ctx).Where("chat_id = ? AND revision > ?", chatID, afterRevision).Order("revision"))
}

func (s store) listCards(ctx context.Context, kind chatapi.MessageKind, subjectID uuid.UUID) ([]message, error) {
	return findMessages(s.db.Conn(ctx).Where("subject_id = ? AND kind = ?", subjectID, kind).Order("chat_id, sequence"))
}

func (s store) listLastMessages(ctx context.Context, chats []memberChat) ([]message, error) {
	if len(chats) == 0 {
		return nil, nil
	}
	keys := make([][]any, len(chats))
	for index, chat := range chats {
		keys[index] = []any{chat.ID, chat.LastSequence}
	}
	return findMessages(s.db.Conn(ctx).Where("(chat_id, sequence) IN ?", keys))
}
