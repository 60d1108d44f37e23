package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
)

// unreadWindowSize bounds the messages that are read to count the unread ones.
const unreadWindowSize = 100

const memberChatColumns = `chats.id, kind, title, photo_file_id, member_ids, last_sequence, revision,
    last_message_at, user_id, role, first_sequence, read_sequence, is_muted, is_accepted`

const overviewColumns = memberChatColumns + `,
    (SELECT count(*) FROM messages
     WHERE chat_id = chats.id AND sequence > greatest(read_sequence, first_sequence - 1, last_sequence - ?)
       AND sender_id <> viewer.user_id AND messages.kind <> 'system' AND deleted_at IS NULL) AS unread_count,
    (SELECT coalesce(max(read_sequence), 0) FROM chat_members
     WHERE chat_id = chats.id AND user_id <> viewer.user_id) AS peer_read_sequence,
    kind = 'direct' AND EXISTS (
        SELECT FROM blocks WHERE blocker_id = viewer.user_id AND blocked_id = ANY (member_ids)) AS is_peer_blocked`

type store struct {
	db *database.DB
}

func (s store) buildChatQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.Conn(ctx).Table("chats").Select(memberChatColumns).
		Joins("JOIN chat_members viewer ON viewer.chat_id = chats.id").Where("viewer.user_id = ?", userID)
}

func (s store) buildOverviewQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.buildChatQuery(ctx, userID).Select(overviewColumns, unreadWindowSize)
}

func takeChat(query *gorm.DB, chatID uuid.UUID) (memberChat, error) {
	var chat memberChat
	err := query.Where("chats.id = ?", chatID).Take(&chat).Error
	if database.IsNotFound(err) {
		return memberChat{}, errChatNotFound
	}
	return chat, database.WrapError(err, "select chat id=%s", chatID)
}

func (s store) getChat(ctx context.Context, chatID, userID uuid.UUID) (memberChat, error) {
	return takeChat(s.buildChatQuery(ctx, userID), chatID)
}

func (s store) getOverview(ctx context.Context, chatID, userID uuid.UUID) (memberChat, error) {
	return takeChat(s.buildOverviewQuery(ctx, userID), chatID)
}

// lockChat reads in a second statement, which sees what the previous lock holder committed.
func (s store) lockChat(ctx context.Context, chatID, userID uuid.UUID) (memberChat, error) {
	err := s.db.Conn(ctx).Exec("SELECT FROM chats WHERE id = ? AND ? = ANY (member_ids) FOR NO KEY UPDATE", chatID, userID).Error
	if err != nil {
		return memberChat{}, database.WrapError(err, "lock chat id=%s", chatID)
	}
	return s.getChat(ctx, chatID, userID)
}

func (s store) listOverviews(ctx context.Context, userID uuid.UUID, page pagination.Request[pagination.TimeKey]) ([]memberChat, error) {
	query := s.buildOverviewQuery(ctx, userID).Where("last_sequence > 0")
	if page.After != nil {
		query = query.Where("(last_message_at, chats.id) < (?, ?)", page.After.Time, page.After.ID)
	}
	var chats []memberChat
	err := query.Order("last_message_at DESC, chats.id DESC").Limit(page.GetFetchLimit()).Find(&chats).Error
	return chats, database.WrapError(err, "select chats user_id=%s", userID)
}

func (s store) listChatsByID(ctx context.Context, userID uuid.UUID, chatIDs []uuid.UUID) ([]memberChat, error) {
	var chats []memberChat
	err := s.buildChatQuery(ctx, userID).Where("chats.id IN ?", chatIDs).Find(&chats).Error
	return chats, database.WrapError(err, "select chats user_id=%s chat_count=%d", userID, len(chatIDs))
}

func buildDirectKey(userID, peerID uuid.UUID) string {
	first, second := userID.String(), peerID.String()
	return min(first, second) + max(first, second)
}

// findDirectChatID returns uuid.Nil if the two users have no chat.
func (s store) findDirectChatID(ctx context.Context, userID, peerID uuid.UUID) (uuid.UUID, error) {
	var chatID uuid.UUID
	err := s.db.SQL(ctx).QueryRowContext(ctx, "SELECT id FROM chats WHERE direct_key = $1", buildDirectKey(userID, peerID)).Scan(&chatID)
	if database.IsNotFound(err) {
		return uuid.Nil, nil
	}
	return chatID, database.WrapError(err, "select direct chat user_id=%s peer_id=%s", userID, peerID)
}

const insertDirectChatSQL = `
WITH chat AS (
    INSERT INTO chats (id, kind, title, direct_key, member_ids, created_by, created_at)
    SELECT $1, 'direct', '', $2, ARRAY[$3::uuid, id], $3, $5 FROM users WHERE id = $4 AND closed_at IS NULL
    ON CONFLICT (direct_key) DO NOTHING
    RETURNING id, member_ids
)
INSERT INTO chat_members (chat_id, user_id, role, first_sequence)
SELECT id, unnest(member_ids), 'member', 1 FROM chat`

// insertDirectChat reports false if the chat exists, or peerID is unknown or closed.
func (s store) insertDirectChat(ctx context.Context, chatID, userID, peerID uuid.UUID, now time.Time) (bool, error) {
	result, err := s.db.SQL(ctx).ExecContext(ctx, insertDirectChatSQL, chatID, buildDirectKey(userID, peerID), userID, peerID, now)
	if err != nil {
		return false, database.WrapError(err, "insert direct chat user_id=%s peer_id=%s", userID, peerID)
	}
	rowCount, err := result.RowsAffected()
	return rowCount > 0, err
}

func (s store) updateMembership(ctx context.Context, chatID, userID uuid.UUID, update chatapi.ChatMembershipUpdate) error {
	err := s.db.Conn(ctx).Exec(`
UPDATE chat_members SET is_muted = coalesce(?, is_muted), is_accepted = coalesce(?, is_accepted)
WHERE chat_id = ? AND user_id = ?`, update.IsMuted, update.IsAccepted, chatID, userID).Error
	return database.WrapError(err, "update membership chat_id=%s user_id=%s", chatID, userID)
}

const advanceReadSequenceSQL = `
UPDATE chat_members SET read_sequence = $3, last_read_at = $4
WHERE chat_id = $1 AND user_id = $2 AND read_sequence < $3
RETURNING ARRAY(
    SELECT DISTINCT sender_id FROM messages JOIN chat_members sender USING (chat_id)
    WHERE chat_id = $1 AND sequence > $5 AND sequence <= $3 AND sender.user_id = sender_id AND sender_id <> $2)`

// advanceReadSequence returns the other members who sent the newly read messages.
func (s store) advanceReadSequence(ctx context.Context, chat memberChat, sequence int64, now time.Time) ([]uuid.UUID, error) {
	var senderIDs idList
	err := s.db.SQL(ctx).QueryRowContext(ctx, advanceReadSequenceSQL,
		chat.ID, chat.UserID, sequence, now, max(chat.ReadSequence, sequence-unreadWindowSize)).Scan(&senderIDs)
	if database.IsNotFound(err) {
		return nil, nil
	}
	return senderIDs, database.WrapError(err, "update read sequence chat_id=%s user_id=%s", chat.ID, chat.UserID)
}

// presenceViewersSQL selects the peers of the direct chats that user $1 has written in or accepted.
const presenceViewersSQL = `
SELECT viewer_id FROM chat_members JOIN chats ON id = chat_id, unnest(member_ids) AS viewer_id
WHERE user_id = $1 AND is_accepted AND kind = 'direct' AND viewer_id <> $1 AND ` + isUnblockedSQL

func (s store) listPresenceViewerIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	var viewerIDs idList
	err := s.db.SQL(ctx).QueryRowContext(ctx, "SELECT ARRAY("+presenceViewersSQL+")", userID).Scan(&viewerIDs)
	return viewerIDs, database.WrapError(err, "select presence viewers user_id=%s", userID)
}

func (s store) isPresenceShared(ctx context.Context, chatID, userID uuid.UUID) (bool, error) {
	var isShared bool
	err := s.db.SQL(ctx).QueryRowContext(ctx, "SELECT EXISTS ("+presenceViewersSQL+" AND chat_id = $2)", userID, chatID).Scan(&isShared)
	return isShared, database.WrapError(err, "select presence viewer chat_id=%s user_id=%s", chatID, userID)
}
