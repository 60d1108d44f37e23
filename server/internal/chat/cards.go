package chat

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/usertext"
)

// Card is a message whose content belongs to another domain.
type Card struct {
	ChatID   uuid.UUID
	SenderID uuid.UUID
	Kind     chatapi.MessageKind
	// SubjectID is the request, transfer or call that the card shows.
	SubjectID uuid.UUID
	// Payload reaches every member as JSON.
	Payload any
	// SearchText is what a message search matches, such as a note.
	SearchText string
}

// PostCard appends card in one statement, without a push notification. It locks the chat until the
// transaction ends, so call it after taking other locks. A problem leaves the transaction usable.
func (s *Service) PostCard(ctx context.Context, card Card) error {
	return s.postMessage(ctx, card.toDraft(), card.Payload)
}

// PostDirectCard is PostCard for the sender's direct chat with the existing user peerID. The same
// statement creates that chat if it is missing, so card.ChatID is ignored.
func (s *Service) PostDirectCard(ctx context.Context, peerID uuid.UUID, card Card) error {
	if peerID == card.SenderID {
		return ErrSelfChat
	}
	draft := card.toDraft()
	draft.ID, draft.ChatID, draft.SentAt = database.NewID(), database.NewID(), s.clock.Now()
	if err := draft.encodePayload(card.Payload); err != nil {
		return err
	}
	appended, err := s.store.appendDirectMessage(ctx, draft, peerID)
	if database.IsNotFound(err) {
		// Only a block rejects the card, and it may have ended since.
		return cmp.Or(s.RequireNotBlocked(ctx, card.SenderID, peerID), error(ErrRecipientUnavailable))
	}
	if err != nil {
		return err
	}
	_, err = s.publishMessage(ctx, appended, uuid.Nil)
	return err
}

func (c Card) toDraft() message {
	return message{
		ChatID:     c.ChatID,
		SenderID:   c.SenderID,
		Kind:       c.Kind,
		SubjectID:  &c.SubjectID,
		SearchText: usertext.FoldText(c.SearchText),
	}
}

// UpdateCard replaces the payload of the cards of subjectID, if there are any. Clients choose the
// IDs of requests and calls, so subjectID is unique only within kind.
func (s *Service) UpdateCard(ctx context.Context, kind chatapi.MessageKind, subjectID uuid.UUID, payload any) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		cards, err := s.store.listCards(ctx, kind, subjectID)
		if err != nil {
			return err
		}
		for _, card := range cards {
			if err := card.encodePayload(payload); err != nil {
				return err
			}
			if _, err := s.reviseMessage(ctx, card); err != nil {
				return err
			}
		}
		return nil
	})
}
