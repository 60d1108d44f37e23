package reversals

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/notifications"
)

var reversalTitle = notifications.LocalizedText{"en": "Payment reversed", "de": "Zahlung storniert"}

// notifyParties tells the payer, and the recipient of a transfer, that reversed was undone.
func (s *Service) notifyParties(ctx context.Context, reversed ledger.Transaction) error {
	candidates, err := s.ledger.FindTransactionsByReference(ctx, reversed.Reference)
	if err != nil {
		return err
	}
	for _, transaction := range candidates {
		isSamePosting := transaction.PostingID != nil && *transaction.PostingID == *reversed.PostingID
		if isSamePosting && transaction.UserID != reversed.UserID {
			if err := s.notifyParty(ctx, transaction); err != nil {
				return err
			}
		}
	}
	return s.notifyParty(ctx, reversed)
}

func (s *Service) notifyParty(ctx context.Context, transaction ledger.Transaction) error {
	user, err := s.users.GetUser(ctx, transaction.UserID)
	if err != nil {
		return err
	}
	s.notifications.Notify(ctx, notifications.Notification{
		UserIDs: []uuid.UUID{user.ID},
		Kind:    notifications.KindPayments,
		Route:   "/transactions/" + transaction.ID.String(),
		Title:   reversalTitle[user.Language],
		Amount:  new(money.New(transaction.Currency, transaction.GetTotalMinor())),
	})
	return nil
}
