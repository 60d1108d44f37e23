package chat

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/filesapi"
)

// MessageReference names a message and the member who acts on it.
type MessageReference struct {
	ChatID    uuid.UUID
	MessageID uuid.UUID
	UserID    uuid.UUID
}

// EditMessage replaces the body of the user's own text message.
func (s *Service) EditMessage(ctx context.Context, reference MessageReference, text string) (result chatapi.ChatMessage, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) error {
		chat, stored, err := s.lockOwnMessage(ctx, reference)
		if err != nil {
			return err
		}
		if stored.Kind != chatapi.MessageKindText || stored.DeletedAt != nil {
			return ErrMessageNotEditable
		}
		if err := s.requireWritable(ctx, chat); err != nil {
			return err
		}
		if err := stored.setBody(text); err != nil {
			return err
		}
		stored.EditedAt = new(s.clock.Now())
		result, err = s.reviseMessage(ctx, stored)
		return err
	})
	return result, err
}

// DeleteMessage erases the content of the user's own text or file message for everyone.
func (s *Service) DeleteMessage(ctx context.Context, reference MessageReference) (result chatapi.ChatMessage, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) error {
		_, stored, err := s.lockOwnMessage(ctx, reference)
		switch {
		case err != nil:
			return err
		case stored.DeletedAt != nil:
			result, err = s.loadMessageView(ctx, stored)
		case stored.Kind == chatapi.MessageKindText || stored.Kind == chatapi.MessageKindFile:
			result, err = s.eraseContent(ctx, stored)
		default:
			err = ErrMessageNotEditable
		}
		return err
	})
	return result, err
}

func (s *Service) eraseContent(ctx context.Context, stored message) (chatapi.ChatMessage, error) {
	if stored.Kind == chatapi.MessageKindFile {
		var file filesapi.StoredFile
		if err := stored.decodePayload(&file); err != nil {
			return chatapi.ChatMessage{}, err
		}
		if err := s.files.DetachFile(ctx, file.ID); err != nil {
			return chatapi.ChatMessage{}, err
		}
	}
	stored.Body, stored.SearchText, stored.Payload = "", "", nil
	stored.EditedAt, stored.DeletedAt = nil, new(s.clock.Now())
	return s.reviseMessage(ctx, stored)
}

// lockOwnMessage takes the chat's lock, which every change to its messages holds.
func (s *Service) lockOwnMessage(ctx context.Context, reference MessageReference) (memberChat, message, error) {
	chat, err := s.store.lockChat(ctx, reference.ChatID, reference.UserID)
	if err != nil {
		return memberChat{}, message{}, err
	}
	stored, err := s.store.getMessage(ctx, reference.MessageID)
	switch {
	case err != nil:
		return memberChat{}, message{}, err
	case stored.ChatID != chat.ID || stored.Sequence < chat.FirstSequence:
		return memberChat{}, message{}, errMessageNotFound
	case stored.SenderID != reference.UserID:
		return memberChat{}, message{}, ErrMessageNotEditable
	default:
		return chat, stored, nil
	}
}

// reviseMessage stores and publishes a change. ctx must carry a transaction, so that the chat stays
// locked while the readers are selected.
func (s *Service) reviseMessage(ctx context.Context, changed message) (result chatapi.ChatMessage, err error) {
	if changed.Revision, err = s.store.reviseMessage(ctx, changed); err != nil {
		return chatapi.ChatMessage{}, err
	}
	readerIDs, err := s.store.listReaderIDs(ctx, changed)
	if err != nil {
		return chatapi.ChatMessage{}, err
	}
	if result, err = s.loadMessageView(ctx, changed); err != nil {
		return chatapi.ChatMessage{}, err
	}
	s.hub.PublishToUsers(ctx, readerIDs, eventMessageUpdate, result)
	return result, nil
}
