package calls

import (
	"context"
	"errors"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/platform/problem"
)

// postCallLog adds an ended app call to the chat of its parties.
func (s *Service) postCallLog(ctx context.Context, ended call) error {
	err := s.chat.PostCard(ctx, chat.Card{
		ChatID:    *ended.ChatID,
		SenderID:  ended.CallerID,
		Kind:      chatapi.MessageKindCallLog,
		SubjectID: ended.ID,
		Payload:   callsapi.CallLog{Status: ended.Status, DurationSeconds: ended.getDurationSeconds(*ended.EndedAt)},
	})
	// A block or an account closure during the call omits the message, and the call still ends.
	if chat.IsBlockError(err) || errors.Is(err, problem.ErrNotFound) {
		return nil
	}
	if err != nil || (!ended.isAnswered() && ended.Status != StatusDeclined) {
		return err
	}
	return s.markCallLogRead(ctx, ended)
}

// markCallLogRead clears the unread count of a call that the callee saw. Earlier messages stay unread.
func (s *Service) markCallLogRead(ctx context.Context, ended call) error {
	view, err := s.chat.GetChat(ctx, *ended.ChatID, *ended.CalleeID)
	if err != nil || view.UnreadCount != 1 {
		return err
	}
	return s.chat.MarkRead(ctx, *ended.ChatID, *ended.CalleeID, view.LastMessage.Sequence)
}
