package assistant

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/platform/usertext"
	"tidewire/server/internal/reminders"
)

var messageRule = ratelimit.Rule{Name: "assistant_message", Limit: 600, Window: time.Hour}

type assistantMessage struct {
	UserID      uuid.UUID
	ID          uuid.UUID
	Sequence    int64 `gorm:"->"`
	Question    *string
	Answer      *assistantapi.AssistantAnswer `gorm:"serializer:json"`
	DueReminder *assistantapi.DueReminder     `gorm:"serializer:json"`
	IsRead      bool
	CreatedAt   time.Time
}

func (m assistantMessage) toAPI() assistantapi.AssistantMessage {
	return assistantapi.AssistantMessage{
		ID:          m.ID,
		Sequence:    m.Sequence,
		Question:    m.Question,
		Answer:      m.Answer,
		DueReminder: m.DueReminder,
		CreatedAt:   m.CreatedAt,
	}
}

// ListMessages returns one page of the chat, newest first.
func (s *Service) ListMessages(ctx context.Context, userID uuid.UUID, request pagination.Request[int64]) (result assistantapi.AssistantMessagePage, err error) {
	messages, err := s.store.listMessages(ctx, userID, request)
	if err != nil {
		return result, err
	}
	page, err := pagination.BuildPage(request, messages, func(message assistantMessage) int64 { return message.Sequence })
	if err != nil {
		return result, err
	}
	result = assistantapi.AssistantMessagePage{Items: sliceutil.Map(page.Items, assistantMessage.toAPI), NextCursor: page.NextCursor}
	result.UnreadCount, err = s.store.countUnreadMessages(ctx, userID)
	return result, err
}

// SaveMessage appends a question with its answer, unless messageID is stored already.
func (s *Service) SaveMessage(ctx context.Context, userID, messageID uuid.UUID, input assistantapi.AssistantMessageInput) error {
	question, err := usertext.CleanText("question", input.Question)
	if err != nil {
		return err
	}
	if err := s.limiter.CountRequest(ctx, messageRule, userID.String()); err != nil {
		return err
	}
	message := assistantMessage{UserID: userID, ID: messageID, Question: &question, Answer: &input.Answer, IsRead: true, CreatedAt: s.clock.Now()}
	return s.appendMessages(ctx, userID, []assistantMessage{message})
}

// MarkMessagesRead marks the messages up to and including sequence as read.
func (s *Service) MarkMessagesRead(ctx context.Context, userID uuid.UUID, sequence int64) error {
	if err := s.store.markMessagesRead(ctx, userID, sequence); err != nil {
		return err
	}
	s.hub.InvalidateQueries(ctx, userID, "assistant")
	return nil
}

// PostDueReminders implements reminders.DueHandler. It notifies the user unless a device announces
// every one of due by a local notification.
func (s *Service) PostDueReminders(ctx context.Context, userID uuid.UUID, due []reminders.Reminder) error {
	messages := make([]assistantMessage, len(due))
	for index, reminder := range due {
		messages[index] = assistantMessage{
			UserID:      userID,
			ID:          database.NewID(),
			DueReminder: &assistantapi.DueReminder{ReminderID: reminder.ID, RemindAt: reminder.RemindAt, Event: reminder.Event},
			CreatedAt:   s.clock.Now(),
		}
	}
	if index := slices.IndexFunc(due, func(reminder reminders.Reminder) bool { return !reminder.IsScheduledOnDevice }); index >= 0 {
		s.notifications.Notify(ctx, notifications.Notification{
			UserIDs: []uuid.UUID{userID},
			Kind:    notifications.KindReminders,
			Route:   "/assistant",
			Text:    due[index].Event.Title,
		})
	}
	return s.appendMessages(ctx, userID, messages)
}

func (s *Service) appendMessages(ctx context.Context, userID uuid.UUID, messages []assistantMessage) error {
	if err := s.store.insertMessages(ctx, messages); err != nil {
		return err
	}
	s.hub.InvalidateQueries(ctx, userID, "assistant")
	return nil
}
