package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/sliceutil"
)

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
	keys := sliceutil.Map(chats, func(chat memberChat) []any { return []any{chat.ID, chat.LastSequence} })
	return findMessages(s.db.Conn(ctx).Where("(chat_id, sequence) IN ?", keys))
}
