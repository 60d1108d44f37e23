package notifications

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/money"
)

// Kind is the category by which a user turns notifications off. KindSecurity is always on.
type Kind = notificationsapi.NotificationKind

// Short names for the contract's kinds.
const (
	KindMessages  = notificationsapi.NotificationKindMessages
	KindPayments  = notificationsapi.NotificationKindPayments
	KindRequests  = notificationsapi.NotificationKindRequests
	KindCalls     = notificationsapi.NotificationKindCalls
	KindReminders = notificationsapi.NotificationKindReminders
	KindParcels   = notificationsapi.NotificationKindParcels
	KindSecurity  = notificationsapi.NotificationKindSecurity
)

// Notification is one alert to any number of users.
type Notification struct {
	UserIDs []uuid.UUID
	Kind    Kind
	// Route is the app's path that a tap opens, such as /chats/<id>.
	Route string
	// IsPushOnly omits the banner, for an event that the open app already shows.
	IsPushOnly bool
	// ExcludedSessionID, if set, names a device that receives neither the banner nor the push.
	ExcludedSessionID uuid.UUID

	// The remaining fields are optional. They appear in the app's banner, and never in a push.
	SenderID *uuid.UUID
	// Title replaces the sender's name.
	Title  string
	Text   string
	Amount *money.Money
}

// LocalizedText holds the title or text of a Notification in each supported language.
type LocalizedText map[commonapi.Language]string

// PushMessage is what the push gateway learns of a notification, for one device.
type PushMessage struct {
	Token    string                             `json:"token"`
	Platform notificationsapi.PushTokenPlatform `json:"platform"`
	// Alert is a fixed sentence for the kind, in the user's language.
	Alert string   `json:"alert"`
	Data  PushData `json:"data"`
}

// PushData reaches the app when a push notification arrives or is tapped.
type PushData struct {
	ID    uuid.UUID `json:"id"`
	Kind  Kind      `json:"kind"`
	Route string    `json:"route"`
}

// ErrPushTokenExpired is returned by a PushSender for a token that no device holds any more.
var ErrPushTokenExpired = errors.New("push token has expired")

// PushSender delivers a message to one device.
type PushSender interface {
	SendPush(ctx context.Context, message PushMessage) error
}

var pushAlerts = map[commonapi.Language]map[Kind]string{
	commonapi.LanguageEn: {
		KindMessages:  "You have a new message.",
		KindPayments:  "There’s an update on a payment.",
		KindRequests:  "There’s an update on a money request.",
		KindCalls:     "You have a call.",
		KindReminders: "You have a reminder.",
		KindParcels:   "There’s an update on your parcel.",
		KindSecurity:  "Please check the recent activity on your account.",
	},
	commonapi.LanguageDe: {
		KindMessages:  "Du hast eine neue Nachricht.",
		KindPayments:  "Es gibt Neues zu einer Zahlung.",
		KindRequests:  "Es gibt Neues zu einer Geldanfrage.",
		KindCalls:     "Du hast einen Anruf.",
		KindReminders: "Du hast eine Erinnerung.",
		KindParcels:   "Es gibt Neues zu deinem Paket.",
		KindSecurity:  "Bitte prüfe die letzten Aktivitäten in deinem Konto.",
	},
}
