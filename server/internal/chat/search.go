package chat

import (
	"cmp"
	"context"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/platform/usertext"
)

const maxSearchResultCount = 50

// trigramPattern matches a term that can use the trigram index.
var trigramPattern = regexp.MustCompile(`[\pL\pN]{3}`)

// SearchChats returns the chats whose name contains term, and the readable messages that do.
func (s *Service) SearchChats(ctx context.Context, userID uuid.UUID, term string) (chatapi.ChatSearchResults, error) {
	results := chatapi.ChatSearchResults{Chats: []chatapi.Chat{}, Messages: []chatapi.MessageSearchResult{}}
	if usertext.FoldText(term) == "" {
		return results, nil
	}
	chats, err := s.store.searchOverviews(ctx, userID, usertext.BuildSearchPattern(term), maxSearchResultCount)
	if err != nil {
		return results, err
	}
	if results.Chats, err = s.buildChatViews(ctx, chats); err != nil {
		return results, err
	}
	results.Messages, err = s.searchMessages(ctx, userID, term)
	return results, err
}

func (s *Service) searchMessages(ctx context.Context, userID uuid.UUID, term string) ([]chatapi.MessageSearchResult, error) {
	pattern := usertext.BuildSearchPattern(term)
	messages, err := s.store.searchRecentMessages(ctx, userID, pattern, maxSearchResultCount)
	if err != nil {
		return nil, err
	}
	if trigramPattern.MatchString(usertext.FoldText(term)) {
		olderMessages, err := s.store.searchOlderMessages(ctx, userID, pattern, maxSearchResultCount)
		if err != nil {
			return nil, err
		}
		messages = append(messages, olderMessages...)
	}
	slices.SortFunc(messages, func(first, second message) int {
		return cmp.Or(second.SentAt.Compare(first.SentAt), cmp.Compare(second.Sequence, first.Sequence))
	})
	return s.buildSearchResults(ctx, userID, messages[:min(len(messages), maxSearchResultCount)])
}

func (s *Service) buildSearchResults(ctx context.Context, userID uuid.UUID, messages []message) ([]chatapi.MessageSearchResult, error) {
	items, err := s.buildMessageViews(ctx, messages)
	if err != nil {
		return nil, err
	}
	chatIDs := sliceutil.Map(items, func(item chatapi.ChatMessage) uuid.UUID { return item.ChatID })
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
			Message: item, ChatKind: chat.Kind, ChatTitle: chat.Title, ChatPhotoFileID: chat.PhotoFileID, Peer: chat.Peer,
		})
	}
	return results, nil
}
