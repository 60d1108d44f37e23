package assistant

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/pagination"
)

const (
	cardExpiryDayCount  = 31
	requestExpiryWindow = 24 * time.Hour
	maxOpenRequestCount = 100
)

// alertRule returns the alerts of one kind. now is in the user's time zone.
type alertRule func(ctx context.Context, userID uuid.UUID, now time.Time) ([]assistantapi.Alert, error)

// ListAlerts evaluates every rule. Alerts are not stored, so each disappears with its cause.
func (s *Service) ListAlerts(ctx context.Context, userID uuid.UUID) ([]assistantapi.Alert, error) {
	_, now, err := s.users.GetUserWithLocalTime(ctx, userID)
	if err != nil {
		return nil, err
	}
	alerts := []assistantapi.Alert{}
	for _, findAlerts := range []alertRule{s.findLowBalances, s.findExpiringRequests, s.findHeldParcels, s.findExpiringCards} {
		ruleAlerts, err := findAlerts(ctx, userID, now)
		if err != nil {
			return nil, err
		}
		alerts = append(alerts, ruleAlerts...)
	}
	return alerts, nil
}

func (s *Service) findHeldParcels(ctx context.Context, userID uuid.UUID, _ time.Time) (alerts []assistantapi.Alert, err error) {
	parcels, err := s.parcels.ListHeldParcels(ctx, userID)
	for _, parcel := range parcels {
		alerts = append(alerts, assistantapi.Alert{
			Kind:      assistantapi.AlertKindParcelHeld,
			SubjectID: parcel.ID,
			Title:     cmp.Or(parcel.Description, parcel.Store, parcel.TrackingNumber),
		})
	}
	return alerts, err
}

func (s *Service) findExpiringCards(ctx context.Context, userID uuid.UUID, now time.Time) (alerts []assistantapi.Alert, err error) {
	cards, err := s.methods.ListExpiringCards(ctx, userID, now.AddDate(0, 0, cardExpiryDayCount))
	for _, card := range cards {
		alerts = append(alerts, assistantapi.Alert{
			Kind:      assistantapi.AlertKindCardExpiring,
			SubjectID: card.ID,
			Title:     card.FormatName(),
			Date:      &types.Date{Time: *card.ExpiresAt},
		})
	}
	return alerts, err
}

// findExpiringRequests reports the open shares that the user owes or is owed.
func (s *Service) findExpiringRequests(ctx context.Context, userID uuid.UUID, now time.Time) (alerts []assistantapi.Alert, err error) {
	page, err := s.moneyRequests.ListOpenRequests(ctx, userID, pagination.Request[pagination.TimeKey]{Limit: maxOpenRequestCount})
	for _, request := range page.Items {
		if request.ExpiresAt.Sub(now) > requestExpiryWindow {
			continue
		}
		for _, share := range request.Shares {
			alert := assistantapi.Alert{SubjectID: request.ChatID, Amount: new(money.New(request.Total.Currency, share.AmountMinor))}
			switch {
			case share.Status != moneyrequestsapi.MoneyRequestStatusOpen:
				continue
			case share.Payer.ID == userID:
				alert.Kind, alert.Title = assistantapi.AlertKindRequestExpiring, request.Requester.DisplayName
			case request.Requester.ID == userID:
				alert.Kind, alert.Title = assistantapi.AlertKindOwnRequestExpiring, share.Payer.DisplayName
			default:
				continue
			}
			alerts = append(alerts, alert)
		}
	}
	return alerts, err
}
