package chat

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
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
	return s.postMessage(ctx, message{
		ChatID:     card.ChatID,
		SenderID:   card.SenderID,
		Kind:       card.Kind,
		SubjectID:  &card.SubjectID,
		SearchText: usertext.FoldText(card.SearchText),
	}, card.Payload)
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
