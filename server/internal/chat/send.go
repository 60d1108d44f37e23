package chat

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/files"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
	"tidewire/server/internal/realtime"
)

const maxNotificationTextLength = 200

// SendMessage stores a text or file message once per request.ID and delivers it. The sending
// session gets it as the result instead of an event.
func (s *Service) SendMessage(ctx context.Context, sender realtime.Client, request chatapi.MessageSendEvent) (chatapi.ChatMessage, error) {
	draft := message{ID: request.ID, ChatID: request.ChatID, SenderID: sender.UserID, ReplyToSequence: request.ReplyToSequence}
	var appended appendedMessage
	var err error
	switch {
	case request.FileID == nil:
		appended, err = s.appendText(ctx, draft, request.Body)
	case request.Body == "":
		appended, err = s.appendFile(ctx, draft, *request.FileID)
	default:
		return chatapi.ChatMessage{}, problem.ErrInvalidRequest.WithDetail("body and fileId are mutually exclusive")
	}
	if err != nil {
		return s.resolveFailedSend(ctx, draft, err)
	}
	sent, err := s.publishMessage(ctx, appended, sender.SessionID)
	if err != nil {
		return chatapi.ChatMessage{}, err
	}
	s.notifyMembers(ctx, appended, sent)
	return sent, nil
}

// resolveFailedSend returns the stored message if draft repeats one, and sendErr otherwise. A repeat
// can fail for any reason, such as a block that came after the first attempt.
func (s *Service) resolveFailedSend(ctx context.Context, draft message, sendErr error) (chatapi.ChatMessage, error) {
	stored, err := s.store.getMessage(ctx, draft.ID)
	switch {
	case errors.Is(err, errMessageNotFound):
		return chatapi.ChatMessage{}, sendErr
	case err != nil:
		return chatapi.ChatMessage{}, err
	case stored.SenderID != draft.SenderID || stored.ChatID != draft.ChatID:
		return chatapi.ChatMessage{}, problem.ErrInvalidRequest.WithDetail("id=%s belongs to another message", draft.ID)
	default:
		return s.loadMessageView(ctx, stored)
	}
}

func (m *message) setBody(text string) error {
	body, err := usertext.CleanText("body", text)
	switch {
	case err != nil:
		return err
	case body == "":
		return problem.ErrInvalidRequest.WithDetail("body must not be blank")
	case utf8.RuneCountInString(body) > maxBodyLength:
		return ErrMessageTooLong
	}
	m.Body, m.SearchText = body, usertext.FoldText(body)
	return nil
}

func (s *Service) appendText(ctx context.Context, draft message, text string) (appendedMessage, error) {
	draft.Kind = chatapi.MessageKindText
	if err := draft.setBody(text); err != nil {
		return appendedMessage{}, err
	}
	if !database.HasTransaction(ctx) {
		draft.SentAt = s.clock.Now()
		if appended, isStored := s.textBatcher.tryAppend(ctx, draft); isStored {
			return appended, nil
		}
	}
	return s.appendMessage(ctx, draft)
}

func (s *Service) appendFile(ctx context.Context, draft message, fileID uuid.UUID) (appended appendedMessage, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) error {
		file, err := s.files.AttachFile(ctx, draft.SenderID, fileID, files.Subject{Kind: fileKindMessage, ID: draft.ID})
		if err != nil {
			return err
		}
		draft.Kind, draft.SearchText = chatapi.MessageKindFile, usertext.FoldText(file.Name)
		if err := draft.encodePayload(file.ToAPI()); err != nil {
			return err
		}
		appended, err = s.appendMessage(ctx, draft)
		return err
	})
	return appended, err
}

func (s *Service) appendMessage(ctx context.Context, draft message) (appendedMessage, error) {
	draft.SentAt = s.clock.Now()
	appended, err := s.store.appendMessage(ctx, draft)
	if database.IsNotFound(err) {
		return appendedMessage{}, s.explainRejection(ctx, draft)
	}
	return appended, err
}

// explainRejection finds the condition of isAllowedSQL that draft failed.
func (s *Service) explainRejection(ctx context.Context, draft message) error {
	chat, err := s.store.getChat(ctx, draft.ChatID, draft.SenderID)
	if err != nil {
		return err
	}
	if err := s.requireWritable(ctx, chat); err != nil {
		return err
	}
	if sequence := draft.ReplyToSequence; sequence != nil && (*sequence < 1 || *sequence > chat.LastSequence) {
		return problem.ErrInvalidRequest.WithDetail("replyToSequence=%d does not exist", *sequence)
	}
	return problem.ErrServiceUnavailable.WithDetail("membership or block of chat_id=%s changed during the send", draft.ChatID)
}

// postMessage stores and delivers a message that the server composed.
func (s *Service) postMessage(ctx context.Context, draft message, payload any) error {
	draft.ID = database.NewID()
	if err := draft.encodePayload(payload); err != nil {
		return err
	}
	appended, err := s.appendMessage(ctx, draft)
	if err != nil {
		return err
	}
	_, err = s.publishMessage(ctx, appended, uuid.Nil)
	return err
}

func (s *Service) publishMessage(ctx context.Context, appended appendedMessage, excludedSessionID uuid.UUID) (chatapi.ChatMessage, error) {
	result, err := s.buildMessageView(ctx, appended.message, appended.sender)
	if err != nil {
		return chatapi.ChatMessage{}, err
	}
	s.hub.PublishToOtherSessions(ctx, appended.memberIDs, excludedSessionID, eventMessageNew, result)
	if appended.isAcceptance {
		s.publishPresenceTo(ctx, excludeIDs(appended.memberIDs, appended.SenderID), appended.SenderID)
	}
	return result, nil
}

func (s *Service) notifyMembers(ctx context.Context, appended appendedMessage, sent chatapi.ChatMessage) {
	text := sent.Body
	if sent.File != nil {
		text = sent.File.Name
	}
	if appended.groupTitle != "" {
		text = sent.Sender.DisplayName + ": " + text
	}
	s.notifications.Notify(ctx, notifications.Notification{
		UserIDs:  excludeIDs(appended.memberIDs, append(appended.mutedMemberIDs, appended.SenderID)...),
		Kind:     notifications.KindMessages,
		Route:    "/chats/" + appended.ChatID.String(),
		SenderID: &appended.SenderID,
		Title:    appended.groupTitle,
		Text:     fmt.Sprintf("%.*s", maxNotificationTextLength, text),
	})
}
