// Package chat owns direct chats, groups, their messages, and blocks between users.
package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/files"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

// Config holds this package's settings.
type Config struct {
	GroupsPerHour int `env:"CHAT_GROUPS_PER_HOUR" envDefault:"30"`
}

// Dependencies are the services that chat builds on.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Limiter       *ratelimit.Limiter
	Users         *users.Service
	Files         *files.Service
	Hub           *realtime.Hub
	Notifications *notifications.Service
}

// Service holds the rules of chats. Its methods join the transaction in ctx and publish their
// events after the commit.
type Service struct {
	db            *database.DB
	store         store
	textBatcher   *textBatcher
	clock         clock.Clock
	limiter       *ratelimit.Limiter
	users         *users.Service
	files         *files.Service
	hub           *realtime.Hub
	notifications *notifications.Service
	groupRule     ratelimit.Rule
}

// NewService returns a Service.
func NewService(config Config, dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		store:         store{dependencies.DB},
		textBatcher:   &textBatcher{store: store{dependencies.DB}},
		clock:         dependencies.Clock,
		limiter:       dependencies.Limiter,
		users:         dependencies.Users,
		files:         dependencies.Files,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
		groupRule:     ratelimit.Rule{Name: "group_creation", Limit: config.GroupsPerHour, Window: time.Hour},
	}
}

// GetOrCreateDirectChat returns the ID of the two users' chat. Nobody's list shows it until it has
// a message.
func (s *Service) GetOrCreateDirectChat(ctx context.Context, userID, peerID uuid.UUID) (uuid.UUID, error) {
	if userID == peerID {
		return uuid.Nil, ErrSelfChat
	}
	chatID, err := s.store.findDirectChatID(ctx, userID, peerID)
	if err != nil || chatID != uuid.Nil {
		return chatID, err
	}
	chatID = database.NewID()
	if isInserted, err := s.store.insertDirectChat(ctx, chatID, userID, peerID, s.clock.Now()); err != nil || isInserted {
		return chatID, err
	}
	chatID, err = s.store.findDirectChatID(ctx, userID, peerID)
	if err == nil && chatID == uuid.Nil {
		return uuid.Nil, users.ErrUserNotFound
	}
	return chatID, err
}

// GetMembership returns problem.ErrNotFound unless userID is a member of chatID.
func (s *Service) GetMembership(ctx context.Context, chatID, userID uuid.UUID) (Membership, error) {
	chat, err := s.store.getChat(ctx, chatID, userID)
	return Membership{Kind: chat.Kind, MemberIDs: chat.MemberIDs}, err
}

// GetChat returns the view that userID has of chatID.
func (s *Service) GetChat(ctx context.Context, chatID, userID uuid.UUID) (chatapi.Chat, error) {
	chat, err := s.store.getOverview(ctx, chatID, userID)
	if err != nil {
		return chatapi.Chat{}, err
	}
	items, err := s.buildChatViews(ctx, []memberChat{chat})
	if err != nil {
		return chatapi.Chat{}, err
	}
	return items[0], nil
}

// ListChats returns the chats of userID, most recently active first.
func (s *Service) ListChats(ctx context.Context, userID uuid.UUID, request pagination.Request[pagination.TimeKey]) (chatapi.ChatPage, error) {
	chats, err := s.store.listOverviews(ctx, userID, request)
	if err != nil {
		return chatapi.ChatPage{}, err
	}
	page, err := pagination.BuildPage(request, chats, func(chat memberChat) pagination.TimeKey {
		return pagination.TimeKey{Time: *chat.LastMessageAt, ID: chat.ID}
	})
	if err != nil {
		return chatapi.ChatPage{}, err
	}
	items, err := s.buildChatViews(ctx, page.Items)
	return chatapi.ChatPage{Items: items, NextCursor: page.NextCursor}, err
}

// UpdateMembership changes the settings that userID has for chatID.
func (s *Service) UpdateMembership(ctx context.Context, chatID, userID uuid.UUID, update chatapi.ChatMembershipUpdate) error {
	if _, err := s.store.getChat(ctx, chatID, userID); err != nil {
		return err
	}
	if err := s.store.updateMembership(ctx, chatID, userID, update); err != nil {
		return err
	}
	s.publishChatUpdate(ctx, chatID, userID)
	if update.IsAccepted == nil {
		return nil
	}
	return s.PublishPresence(ctx, userID)
}

// MarkRead records that userID has read chatID up to sequence, and tells the senders.
func (s *Service) MarkRead(ctx context.Context, chatID, userID uuid.UUID, sequence int64) error {
	chat, err := s.store.getChat(ctx, chatID, userID)
	if err != nil {
		return err
	}
	sequence = min(sequence, chat.LastSequence)
	if sequence <= chat.ReadSequence {
		return nil
	}
	senderIDs, err := s.store.advanceReadSequence(ctx, chat, sequence, s.clock.Now())
	if err != nil {
		return err
	}
	s.hub.PublishToUsers(ctx, append(senderIDs, userID), eventMessageStatus,
		chatapi.MessageStatusEvent{ChatID: chatID, UserID: userID, ReadSequence: sequence})
	return nil
}

func (s *Service) publishChatUpdate(ctx context.Context, chatID uuid.UUID, userIDs ...uuid.UUID) {
	s.hub.PublishToUsers(ctx, userIDs, eventChatUpdate, chatapi.ChatEvent{ChatID: chatID})
}
