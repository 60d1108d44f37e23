package chat

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/users"
)

type summariesByID = map[uuid.UUID]users.Summary

func (m message) decodePayload(target any) error {
	if m.Payload == nil {
		return nil
	}
	if err := json.Unmarshal(m.Payload, target); err != nil {
		return fmt.Errorf("decode payload message_id=%s: %w", m.ID, err)
	}
	return nil
}

func (m *message) encodePayload(payload any) (err error) {
	if m.Payload, err = json.Marshal(payload); err != nil {
		return fmt.Errorf("encode payload message_id=%s: %w", m.ID, err)
	}
	return nil
}

// buildMessageView converts a stored message. Only a group event with targets needs a query.
func (s *Service) buildMessageView(ctx context.Context, stored message, sender users.Summary) (chatapi.ChatMessage, error) {
	result := chatapi.ChatMessage{
		ID:              stored.ID,
		ChatID:          stored.ChatID,
		Sequence:        stored.Sequence,
		Revision:        stored.Revision,
		Kind:            stored.Kind,
		Sender:          sender,
		Body:            stored.Body,
		ReplyToSequence: stored.ReplyToSequence,
		SentAt:          stored.SentAt,
		EditedAt:        stored.EditedAt,
		DeletedAt:       stored.DeletedAt,
	}
	var err error
	switch stored.Kind {
	case chatapi.MessageKindFile:
		err = stored.decodePayload(&result.File)
	case chatapi.MessageKindSystem:
		result.GroupEvent, err = s.buildGroupEventView(ctx, stored)
	default:
		result.Payload = stored.Payload
	}
	return result, err
}

func (s *Service) buildGroupEventView(ctx context.Context, stored message) (*chatapi.GroupEvent, error) {
	var event groupEvent
	if err := stored.decodePayload(&event); err != nil {
		return nil, err
	}
	summaries, err := s.users.GetSummaries(ctx, event.TargetIDs)
	if err != nil {
		return nil, err
	}
	result := &chatapi.GroupEvent{Type: event.Type, Title: event.Title, TargetCount: event.TargetCount}
	for _, targetID := range event.TargetIDs {
		result.Targets = append(result.Targets, summaries[targetID])
	}
	return result, nil
}

func (s *Service) buildMessageViews(ctx context.Context, messages []message) ([]chatapi.ChatMessage, error) {
	senderIDs := sliceutil.Map(messages, func(stored message) uuid.UUID { return stored.SenderID })
	senders, err := s.users.GetSummaries(ctx, removeDuplicateIDs(senderIDs))
	if err != nil {
		return nil, err
	}
	items := make([]chatapi.ChatMessage, len(messages))
	for index, stored := range messages {
		if items[index], err = s.buildMessageView(ctx, stored, senders[stored.SenderID]); err != nil {
			return nil, err
		}
	}
	return items, nil
}

func (s *Service) loadMessageView(ctx context.Context, stored message) (chatapi.ChatMessage, error) {
	items, err := s.buildMessageViews(ctx, []message{stored})
	if err != nil {
		return chatapi.ChatMessage{}, err
	}
	return items[0], nil
}

func (s *Service) getPeers(ctx context.Context, chats []memberChat) (summariesByID, error) {
	var peerIDs []uuid.UUID
	for _, chat := range chats {
		if chat.isDirect() {
			peerIDs = append(peerIDs, chat.getPeerID())
		}
	}
	return s.users.GetSummaries(ctx, peerIDs)
}

// toAPI returns the chat without its last message.
func (c memberChat) toAPI(peers summariesByID) chatapi.Chat {
	result := chatapi.Chat{
		ID:               c.ID,
		Kind:             c.Kind,
		Title:            c.Title,
		PhotoFileID:      c.PhotoFileID,
		Role:             c.Role,
		MemberCount:      len(c.MemberIDs),
		Revision:         c.Revision,
		ReadSequence:     c.ReadSequence,
		PeerReadSequence: c.PeerReadSequence,
		UnreadCount:      c.UnreadCount,
		IsMuted:          c.IsMuted,
		IsPeerBlocked:    c.IsPeerBlocked,
	}
	if c.isDirect() {
		peer := peers[c.getPeerID()]
		result.Peer, result.Title, result.PhotoFileID = &peer, peer.DisplayName, peer.AvatarFileID
		result.IsPeerUnknown = !c.IsAccepted && c.LastSequence > 0
	}
	return result
}

func (s *Service) buildChatViews(ctx context.Context, chats []memberChat) ([]chatapi.Chat, error) {
	peers, err := s.getPeers(ctx, chats)
	if err != nil {
		return nil, err
	}
	storedMessages, err := s.store.listLastMessages(ctx, chats)
	if err != nil {
		return nil, err
	}
	lastMessages, err := s.buildMessageViews(ctx, storedMessages)
	if err != nil {
		return nil, err
	}
	lastMessagesByChatID := make(map[uuid.UUID]*chatapi.ChatMessage, len(lastMessages))
	for _, lastMessage := range lastMessages {
		lastMessagesByChatID[lastMessage.ChatID] = &lastMessage
	}
	items := make([]chatapi.Chat, len(chats))
	for index, chat := range chats {
		items[index] = chat.toAPI(peers)
		items[index].LastMessage = lastMessagesByChatID[chat.ID]
	}
	return items, nil
}
