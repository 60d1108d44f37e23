package fakes

import (
	"context"
	"sync"

	"tidewire/server/internal/notifications"
)

const maxPushMessageCount = 200

// PushRelay is the fake push gateway. It keeps the latest messages in memory.
type PushRelay struct {
	mutex    sync.Mutex
	messages []notifications.PushMessage
}

// SendPush implements notifications.PushSender.
func (r *PushRelay) SendPush(_ context.Context, message notifications.PushMessage) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	if len(r.messages) > maxPushMessageCount {
		r.messages = r.messages[1:]
	}
	return nil
}

// ListMessages returns the retained messages for the device with token, oldest first.
func (r *PushRelay) ListMessages(token string) []notifications.PushMessage {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	messages := []notifications.PushMessage{}
	for _, message := range r.messages {
		if message.Token == token {
			messages = append(messages, message)
		}
	}
	return messages
}
