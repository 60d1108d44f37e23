package parcels

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/notifications"
)

const listRoute = "/parcels"

var (
	textsByStatus = map[parcelsapi.ParcelStatus]notifications.LocalizedText{
		StatusReceived:  {"en": "Arrived at the US warehouse.", "de": "Im US-Lager angekommen."},
		StatusInTransit: {"en": "On its way to you. The forwarding fee is paid.", "de": "Auf dem Weg zu dir. Die Versandgebühr ist bezahlt."},
		StatusCustoms:   {"en": "Now in customs.", "de": "Jetzt beim Zoll."},
		StatusDelivered: {"en": "Delivered to your address.", "de": "An deine Adresse zugestellt."},
	}
	textsByHoldReason = map[parcelsapi.ParcelHoldReason]notifications.LocalizedText{
		holdAcceptanceRequired:     {"en": "A parcel arrived for you. Is it yours?", "de": "Ein Paket ist für dich angekommen. Ist es deins?"},
		holdAddressMissing:         {"en": "On hold: add your delivery address.", "de": "Angehalten: Gib deine Lieferadresse an."},
		holdDestinationUnsupported: {"en": "On hold: we no longer deliver to your country.", "de": "Angehalten: Wir liefern nicht mehr in dein Land."},
		holdTariffIncreased:        {"en": "On hold: confirm our new prices.", "de": "Angehalten: Bestätige unsere neuen Preise."},
		holdAccountFrozen:          {"en": "On hold while your account is frozen.", "de": "Angehalten, solange dein Konto gesperrt ist."},
		holdInsufficientFunds:      {"en": "On hold: add US dollars to cover the fee.", "de": "Angehalten: Lade US-Dollar für die Gebühr auf."},
	}
	returnedText = notifications.LocalizedText{"en": "Returned to the sender.", "de": "An den Absender zurückgeschickt."}
)

// notifyProgress tells the owner the parcel's hold, or else its status.
func (s *Service) notifyProgress(ctx context.Context, parcel *Parcel) error {
	text, isHeld := textsByHoldReason[parcel.HoldReason]
	if !isHeld {
		text = textsByStatus[parcel.Status]
	}
	return s.notifyOwner(ctx, parcel, text, listRoute+"/"+parcel.ID.String())
}

func (s *Service) notifyOwner(ctx context.Context, parcel *Parcel, text notifications.LocalizedText, route string) error {
	owner, err := s.users.GetUser(ctx, parcel.UserID)
	if err != nil {
		return err
	}
	s.notifications.Notify(ctx, notifications.Notification{
		UserIDs: []uuid.UUID{owner.ID},
		Kind:    notifications.KindParcels,
		Route:   route,
		Title:   cmp.Or(parcel.Description, parcel.Store),
		Text:    text[owner.Language],
	})
	return nil
}
