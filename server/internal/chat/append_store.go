package chat

import (
	"context"
	"database/sql"
	"slices"
	"time"

	"github.com/google/uuid"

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

// Each statement below authorizes, numbers and stores messages in one round trip. The chat's row
// lock orders concurrent sends, and a failed insert takes the sequence back with it.
const (
	selectDraftSQL = `
WITH draft AS NOT MATERIALIZED (
    SELECT $1::uuid AS chat_id, $2::uuid AS sender_id, $3::uuid AS message_id, $4::text AS message_kind, $5::text AS body,
        $6::text AS search_text, $7::jsonb AS payload, $8::uuid AS subject_id, $9::bigint AS reply_to_sequence,
        $10::timestamptz AS sent_at
)`

	isAllowedSQL = `sender_id = ANY (member_ids) AND (kind = 'group' OR ` + isUnblockedSQL + `)
      AND (reply_to_sequence IS NULL OR reply_to_sequence BETWEEN 1 AND last_sequence)`

	advanceChatSQL = `
    UPDATE chats
    SET last_sequence = last_sequence + 1, revision = revision + 1, last_message_at = greatest(last_message_at, sent_at)
    FROM draft WHERE id = chat_id AND ` + isAllowedSQL

	returnChatSQL = ` RETURNING id, kind, title, member_ids, last_sequence, revision, last_message_at`

	// storeDraftsSQL reads `chat`, in which each advanced chat is joined with its draft.
	storeDraftsSQL = `, message AS (
    INSERT INTO messages (
        chat_id, sequence, revision, sender_id, id, kind, body, search_text, payload, subject_id, reply_to_sequence, sent_at)
    SELECT id, last_sequence, revision, sender_id, message_id, message_kind, body, search_text, payload, subject_id,
        reply_to_sequence, last_message_at
    FROM chat
), acceptance AS (
    UPDATE chat_members SET is_accepted = true FROM chat
    WHERE chat_members.chat_id = id AND user_id = sender_id AND NOT is_accepted AND kind = 'direct'
    RETURNING id
)
SELECT message_id, chat.id, last_sequence, revision, last_message_at, title, member_ids,
    ARRAY(SELECT user_id FROM chat_members WHERE chat_id = chat.id AND is_muted), chat.id = ANY (ARRAY(TABLE acceptance)),
    display_name, handle, home_country, avatar_file_id
FROM chat JOIN users ON users.id = sender_id`
)

const appendMessageSQL = selectDraftSQL + `, chat AS (` + advanceChatSQL + returnChatSQL + `, draft.*)` + storeDraftsSQL

// appendMessage returns a not-found error if the statement's conditions reject the message.
func (s store) appendMessage(ctx context.Context, draft message) (appendedMessage, error) {
	return s.appendDraft(ctx, appendMessageSQL, draft)
}

const appendDirectMessageSQL = selectDraftSQL + `, upserted AS (
    INSERT INTO chats (id, kind, title, direct_key, member_ids, last_sequence, revision, last_message_at, created_by, created_at)
    SELECT chat_id, 'direct', '', $12, member_ids, 1, 1, sent_at, sender_id, sent_at
    FROM draft, LATERAL (SELECT ARRAY[sender_id, $11] AS member_ids) AS pair WHERE ` + isUnblockedSQL + `
    ON CONFLICT (direct_key) DO UPDATE SET last_sequence = chats.last_sequence + 1, revision = chats.revision + 1,
        last_message_at = greatest(chats.last_message_at, excluded.last_message_at)` + returnChatSQL + `
), member AS (
    INSERT INTO chat_members (chat_id, user_id, role, first_sequence, is_accepted)
    SELECT id, member_id, 'member', 1, member_id = $2 FROM upserted, unnest(member_ids) AS member_id WHERE id = $1
), chat AS (SELECT * FROM upserted, draft)` + storeDraftsSQL

// appendDirectMessage is appendMessage for the sender's chat with peerID. If there is none, it
// creates one with the ID draft.ChatID.
func (s store) appendDirectMessage(ctx context.Context, draft message, peerID uuid.UUID) (appendedMessage, error) {
	appended, err := s.appendDraft(ctx, appendDirectMessageSQL, draft, peerID, buildDirectKey(draft.SenderID, peerID))
	appended.isAcceptance = appended.isAcceptance || appended.ChatID == draft.ChatID
	return appended, err
}

// appendTextsSQL skips a chat that another transaction has locked, so the other drafts never wait
// for it and two batches cannot deadlock. The subqueries hide the arrays' lengths from the planner,
// which would otherwise plan every execution again.
const appendTextsSQL = `
WITH draft AS (
    SELECT *, 'text' AS message_kind, NULL::jsonb AS payload, NULL::uuid AS subject_id
    FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[]), (SELECT $3::uuid[]), (SELECT $4::text[]), (SELECT $5::text[]),
        (SELECT $6::bigint[]), (SELECT $7::timestamptz[])
    ) AS input (chat_id, sender_id, message_id, body, search_text, reply_to_sequence, sent_at)
), chat AS (` + advanceChatSQL + `
      AND id = ANY (ARRAY(
        SELECT locked.id FROM draft, LATERAL (SELECT id FROM chats WHERE id = chat_id FOR NO KEY UPDATE SKIP LOCKED) AS locked))` +
	returnChatSQL + `, draft.*)` + storeDraftsSQL

// appendTexts stores text messages of different chats. Its result lacks the rejected and skipped ones.
func (s store) appendTexts(ctx context.Context, drafts []message) (map[uuid.UUID]appendedMessage, error) {
	var (
		chatIDs, senderIDs, messageIDs []uuid.UUID
		bodies, searchTexts            []string
		replyToSequences               []*int64
		sendTimes                      []time.Time
	)
	for _, draft := range drafts {
		chatIDs, senderIDs, messageIDs = append(chatIDs, draft.ChatID), append(senderIDs, draft.SenderID), append(messageIDs, draft.ID)
		bodies, searchTexts = append(bodies, draft.Body), append(searchTexts, draft.SearchText)
		replyToSequences, sendTimes = append(replyToSequences, draft.ReplyToSequence), append(sendTimes, draft.SentAt)
	}
	return s.queryAppended(ctx, drafts, appendTextsSQL, chatIDs, senderIDs, messageIDs, bodies, searchTexts, replyToSequences, sendTimes)
}

// appendDraft executes a statement that starts with selectDraftSQL.
func (s store) appendDraft(ctx context.Context, statement string, draft message, furtherArguments ...any) (appendedMessage, error) {
	arguments := append([]any{
		draft.ChatID, draft.SenderID, draft.ID, string(draft.Kind), draft.Body, draft.SearchText,
		draft.Payload, draft.SubjectID, draft.ReplyToSequence, draft.SentAt,
	}, furtherArguments...)
	appendedByID, err := s.queryAppended(ctx, []message{draft}, statement, arguments...)
	if err == nil && len(appendedByID) == 0 {
		return appendedMessage{}, sql.ErrNoRows
	}
	return appendedByID[draft.ID], err
}

// queryAppended returns the stored drafts by message ID, which must be unique among drafts.
func (s store) queryAppended(ctx context.Context, drafts []message, statement string, arguments ...any) (map[uuid.UUID]appendedMessage, error) {
	rows, err := s.db.SQL(ctx).QueryContext(ctx, statement, arguments...)
	if err != nil {
		return nil, database.WrapError(err, "append messages draft_count=%d", len(drafts))
	}
	defer rows.Close()
	appendedByID := make(map[uuid.UUID]appendedMessage, len(drafts))
	for rows.Next() {
		var row appendedMessage
		err := rows.Scan(&row.ID, &row.ChatID, &row.Sequence, &row.Revision, &row.SentAt, &row.groupTitle,
			&row.memberIDs, &row.mutedMemberIDs, &row.isAcceptance,
			&row.sender.DisplayName, &row.sender.Handle, &row.sender.HomeCountry, &row.sender.AvatarFileID)
		if err != nil {
			return nil, database.WrapError(err, "scan appended message")
		}
		stored := drafts[slices.IndexFunc(drafts, func(draft message) bool { return draft.ID == row.ID })]
		stored.ChatID, stored.Sequence, stored.Revision, stored.SentAt = row.ChatID, row.Sequence, row.Revision, row.SentAt
		row.message, row.sender.ID = stored, stored.SenderID
		appendedByID[row.ID] = row
	}
	// Outside a transaction, the commit follows the last row and can still fail.
	if err := rows.Err(); err != nil {
		return nil, database.WrapError(err, "append messages draft_count=%d", len(drafts))
	}
	return appendedByID, nil
}
