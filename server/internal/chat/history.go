package chat

import (
	"context"
	"math"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/usertext"
)

const (
	messagePageSize = 50
	// maxSyncRevisionCount is the most changes that a sync returns. Beyond it, it returns a snapshot.
	maxSyncRevisionCount = 500
	// unindexedSearchWindowSize bounds, per chat, a search that cannot use the trigram index.
	unindexedSearchWindowSize = 2000
)

var trigramPattern = regexp.MustCompile(`[\pL\pN]{3}`)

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
	items, err := s.presentMessages(ctx, messages)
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
	return s.presentMessages(ctx, messages)
}

// SearchMessages returns the latest messages that userID may read and that contain term.
func (s *Service) SearchMessages(ctx context.Context, userID uuid.UUID, term string) ([]chatapi.MessageSearchResult, error) {
	foldedTerm := usertext.FoldText(term)
	if foldedTerm == "" {
		return []chatapi.MessageSearchResult{}, nil
	}
	windowSize := int64(unindexedSearchWindowSize)
	if trigramPattern.MatchString(foldedTerm) {
		windowSize = math.MaxInt64
	}
	messages, err := s.store.searchMessages(ctx, userID, usertext.BuildSearchPattern(term), windowSize, messagePageSize)
	if err != nil {
		return nil, err
	}
	return s.presentSearchResults(ctx, userID, messages)
}

func (s *Service) presentSearchResults(ctx context.Context, userID uuid.UUID, messages []message) ([]chatapi.MessageSearchResult, error) {
	items, err := s.presentMessages(ctx, messages)
	if err != nil {
		return nil, err
	}
	chatIDs := make([]uuid.UUID, len(items))
	for index, item := range items {
		chatIDs[index] = item.ChatID
	}
	chats, err := s.store.listChatsByID(ctx, userID, removeDuplicateIDs(chatIDs))
	if err != nil {
		return nil, err
	}
	peers, err := s.getPeers(ctx, chats)
	if err != nil {
		return nil, err
	}
	results := make([]chatapi.MessageSearchResult, 0, len(items))
	for _, item := range items {
		index := slices.IndexFunc(chats, func(chat memberChat) bool { return chat.ID == item.ChatID })
		if index < 0 {
			continue // The user was removed from the chat during the search.
		}
		chat := chats[index].toAPI(peers)
		results = append(results, chatapi.MessageSearchResult{
			Message: item, ChatKind: chat.Kind, ChatTitle: chat.Title, ChatPhotoFileID: chat.PhotoFileID,
		})
	}
	return results, nil
}
