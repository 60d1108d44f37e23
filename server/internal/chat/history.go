package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
)

const (
	messagePageSize = 50
	// maxSyncRevisionCount is the most changes that a sync returns. Beyond it, it returns a snapshot.
	maxSyncRevisionCount = 500
)

// SyncChat returns the messages that are new or changed since afterRevision, or a snapshot.
func (s *Service) SyncChat(ctx context.Context, chatID, userID uuid.UUID, afterRevision *int64) (chatapi.ChatSync, error) {
	chat, err := s.store.getChat(ctx, chatID, userID)
	if err != nil {
		return chatapi.ChatSync{}, err
	}
	isSnapshot := afterRevision == nil || *afterRevision > chat.Revision || chat.Revision-*afterRevision > maxSyncRevisionCount
	var messages []message
	if isSnapshot {
		messages, err = s.store.listMessagesBefore(ctx, chat, chat.LastSequence+1, messagePageSize)
	} else {
		messages, err = s.store.listChangedMessages(ctx, chatID, *afterRevision)
	}
	if err != nil {
		return chatapi.ChatSync{}, err
	}
	// A message after LastSequence is newer than the membership check, and belongs to the next sync.
	messages = slices.DeleteFunc(messages, func(stored message) bool {
		return stored.Sequence < chat.FirstSequence || stored.Sequence > chat.LastSequence
	})
	items, err := s.buildMessageViews(ctx, messages)
	return chatapi.ChatSync{Items: items, Revision: chat.Revision, FirstSequence: chat.FirstSequence, IsSnapshot: isSnapshot}, err
}

// ListMessages returns the page that precedes beforeSequence, oldest first.
func (s *Service) ListMessages(ctx context.Context, chatID, userID uuid.UUID, beforeSequence int64) ([]chatapi.ChatMessage, error) {
	chat, err := s.store.getChat(ctx, chatID, userID)
	if err != nil {
		return nil, err
	}
	messages, err := s.store.listMessagesBefore(ctx, chat, min(beforeSequence, chat.LastSequence+1), messagePageSize)
	if err != nil {
		return nil, err
	}
	return s.buildMessageViews(ctx, messages)
}
