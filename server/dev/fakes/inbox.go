package fakes

import (
	"context"
	"sync"
	"time"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/clock"
)

const maxInboxMessageCount = 200

// InboxMessage is an SMS or e-mail that was not delivered to a real recipient.
type InboxMessage struct {
	ID          int                    `json:"id"`
	Channel     authapi.ContactChannel `json:"channel"`
	Destination string                 `json:"destination"`
	Text        string                 `json:"text"`
	SentAt      time.Time              `json:"sentAt"`
}

// Inbox is the fake SMS and e-mail gateway. It keeps the latest messages in memory.
type Inbox struct {
	clock clock.Clock

	mutex    sync.Mutex
	messages []InboxMessage
	lastID   int
	sendErr  error
}

// NewInbox returns an empty Inbox.
func NewInbox(clock clock.Clock) *Inbox {
	return &Inbox{clock: clock}
}

// SendSMS implements auth.SMSSender.
func (i *Inbox) SendSMS(_ context.Context, phone, text string) error {
	return i.addMessage(authapi.ContactChannelPhone, phone, text)
}

// SendEmail implements auth.EmailSender.
func (i *Inbox) SendEmail(_ context.Context, address, _, text string) error {
	return i.addMessage(authapi.ContactChannelEmail, address, text)
}

// SetSendError makes every send fail with err, or succeed again if err is nil.
func (i *Inbox) SetSendError(err error) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.sendErr = err
}

// ListMessages returns the retained messages, oldest first.
func (i *Inbox) ListMessages() []InboxMessage {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return append([]InboxMessage{}, i.messages...)
}

func (i *Inbox) addMessage(channel authapi.ContactChannel, destination, text string) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.sendErr != nil {
		return i.sendErr
	}
	i.lastID++
	i.messages = append(i.messages,
		InboxMessage{ID: i.lastID, Channel: channel, Destination: destination, Text: text, SentAt: i.clock.Now()})
	if len(i.messages) > maxInboxMessageCount {
		i.messages = i.messages[1:]
	}
	return nil
}
