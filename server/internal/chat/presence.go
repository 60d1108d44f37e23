package chat

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/problem"
)

// PublishTyping tells the other members that userID is typing in chatID.
func (s *Service) PublishTyping(ctx context.Context, chatID, userID uuid.UUID) error {
	chat, err := s.store.getChat(ctx, chatID, userID)
	if err != nil {
		return err
	}
	if err := s.requireWritable(ctx, chat); err != nil {
		return err
	}
	s.hub.PublishToUsers(ctx, chat.listOtherMemberIDs(), eventTyping, chatapi.TypingEvent{ChatID: chatID, UserID: userID})
	return nil
}

// PublishPresence tells the chat partners of userID whether the user is online. Writing to a user
// does not make the writer a partner: the user must reply or accept.
func (s *Service) PublishPresence(ctx context.Context, userID uuid.UUID) error {
	viewerIDs, err := s.store.listPresenceViewerIDs(ctx, userID)
	if err != nil {
		return err
	}
	s.publishPresenceTo(ctx, viewerIDs, userID)
	return nil
}

func (s *Service) publishPresenceTo(ctx context.Context, viewerIDs []uuid.UUID, userID uuid.UUID) {
	s.hub.PublishToUsers(ctx, viewerIDs, eventPresence, chatapi.PresenceEvent{UserID: userID, IsOnline: s.hub.IsOnline(userID)})
}

// GetPeerPresence returns the presence of the other user of a direct chat, as viewerID may see it.
func (s *Service) GetPeerPresence(ctx context.Context, chatID, viewerID uuid.UUID) (chatapi.PresenceEvent, error) {
	chat, err := s.store.getChat(ctx, chatID, viewerID)
	if err != nil {
		return chatapi.PresenceEvent{}, err
	}
	if !chat.isDirect() {
		return chatapi.PresenceEvent{}, problem.ErrInvalidRequest.WithDetail("chatId=%s is not a direct chat", chatID)
	}
	return s.getSharedPresence(ctx, chatID, chat.getPeerID())
}

// getSharedPresence reports userID as offline unless the peer in chatID is the user's partner.
func (s *Service) getSharedPresence(ctx context.Context, chatID, userID uuid.UUID) (chatapi.PresenceEvent, error) {
	isShared, err := s.store.isPresenceShared(ctx, chatID, userID)
	return chatapi.PresenceEvent{UserID: userID, IsOnline: isShared && s.hub.IsOnline(userID)}, err
}
