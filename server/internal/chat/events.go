package chat

import (
	"context"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/realtime"
)

const (
	eventMessageSend   = "message:send"
	eventMessageNew    = "message:new"
	eventMessageUpdate = "message:update"
	eventMessageStatus = "message:status"
	eventChatUpdate    = "chat:update"
	eventTyping        = "typing"
	eventPresence      = "presence"
	eventPresenceGet   = "presence:get"
)

// RegisterEvents adds the client events of chat.yaml.
func RegisterEvents(hub *realtime.Hub, service *Service) {
	realtime.HandleEvent(hub, eventMessageSend, service.SendMessage)
	realtime.HandleEvent(hub, eventTyping, func(ctx context.Context, client realtime.Client, event chatapi.ChatEvent) (struct{}, error) {
		return struct{}{}, service.PublishTyping(ctx, event.ChatID, client.UserID)
	})
	realtime.HandleEvent(hub, eventPresenceGet, func(ctx context.Context, client realtime.Client, event chatapi.ChatEvent) (chatapi.PresenceEvent, error) {
		return service.GetPeerPresence(ctx, event.ChatID, client.UserID)
	})
	hub.AddPresenceHook(service.PublishPresence)
}
