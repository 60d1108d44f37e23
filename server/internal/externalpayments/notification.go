package externalpayments

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/notifications"
)

const immediateOutcomeWindow = 3 * time.Second

var typeTitles = map[walletapi.TransactionType]notifications.LocalizedText{
	walletapi.TransactionTypeTopup:   {"en": "Top-up", "de": "Aufladung"},
	walletapi.TransactionTypeCashout: {"en": "Cash-out", "de": "Auszahlung"},
	walletapi.TransactionTypeBill:    {"en": "Bill payment", "de": "Rechnung"},
}

var statusTexts = map[provider.Status]notifications.LocalizedText{
	provider.StatusSucceeded:   {"en": "Completed", "de": "Abgeschlossen"},
	provider.StatusDeclined:    {"en": "Declined", "de": "Abgelehnt"},
	provider.StatusExpired:     {"en": "The code expired", "de": "Der Code ist abgelaufen"},
	provider.StatusCancelled:   {"en": "Cancelled", "de": "Storniert"},
	provider.StatusChargedBack: {"en": "Your bank took it back. Payments are paused.", "de": "Von deiner Bank zurückgebucht. Zahlungen sind pausiert."},
}

// applyDeferredState applies a state from a webhook or a status lookup, and notifies the user of a
// new status.
func (s *Service) applyDeferredState(ctx context.Context, state provider.Payment) error {
	payment, hasNewStatus, err := s.applyState(ctx, state)
	// A webhook can arrive before the provider's response, whose receipt then shows the outcome.
	isImmediate := s.clock.Now().Sub(payment.CreatedAt) < immediateOutcomeWindow
	if err != nil || !hasNewStatus || isImmediate {
		return err
	}
	language := commonapi.Language(payment.Request.Language)
	s.notifications.Notify(ctx, notifications.Notification{
		UserIDs: []uuid.UUID{payment.UserID},
		Kind:    notifications.KindPayments,
		Route:   "/transactions/" + payment.TransactionID.String(),
		Title:   typeTitles[payment.Type][language],
		Text:    statusTexts[payment.Status][language],
		Amount:  new(payment.getNetAmount()),
	})
	return nil
}
