package security

import (
	"strings"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/users"
)

// alertKind holds the texts of an alert. {device} is a name that the client chose, so it never
// appears in a text for contacts.
type alertKind struct {
	route            string
	notifiesContacts bool
	english, german  auth.Message
}

var (
	alertNewSignIn = alertKind{
		route:   "/settings/devices",
		english: auth.Message{Subject: "New sign-in", Text: "Is {device} yours? If not, sign it out and change your PIN."},
		german:  auth.Message{Subject: "Neue Anmeldung", Text: "Gehört {device} dir? Wenn nicht, melde es ab und ändere deine PIN."},
	}
	alertContactChanged = alertKind{
		route: "/settings/profile", notifiesContacts: true,
		english: auth.Message{Subject: "Contact details changed", Text: "The phone number or e-mail address of your Tidewire account was changed. Not you? Contact Tidewire support now."},
		german:  auth.Message{Subject: "Kontaktdaten geändert", Text: "Die Telefonnummer oder E-Mail-Adresse deines Tidewire-Kontos wurde geändert. Warst du das nicht? Wende dich sofort an den Tidewire-Support."},
	}
	alertPINChanged = alertKind{
		route: "/settings", notifiesContacts: true,
		english: auth.Message{Subject: "PIN changed", Text: "Your Tidewire PIN was changed. Not you? Contact Tidewire support now."},
		german:  auth.Message{Subject: "PIN geändert", Text: "Deine Tidewire-PIN wurde geändert. Warst du das nicht? Wende dich sofort an den Tidewire-Support."},
	}
	alertPINReset = alertKind{
		route: "/settings", notifiesContacts: true,
		english: auth.Message{Subject: "PIN reset", Text: "Your Tidewire PIN was reset. Not you? Contact Tidewire support now."},
		german:  auth.Message{Subject: "PIN zurückgesetzt", Text: "Deine Tidewire-PIN wurde zurückgesetzt. Warst du das nicht? Wende dich sofort an den Tidewire-Support."},
	}
	alertRecoveryCodeCreated = alertKind{
		route:   "/settings/recovery-code",
		english: auth.Message{Subject: "New recovery code", Text: "Any earlier code no longer works. Device: {device}"},
		german:  auth.Message{Subject: "Neuer Notfallcode", Text: "Ein früherer Code gilt nicht mehr. Gerät: {device}"},
	}
	alertResetRequested = alertKind{
		route: "/settings/pin-reset", notifiesContacts: true,
		english: auth.Message{Subject: "PIN reset requested", Text: "We were asked to reset your Tidewire PIN. Not you? Cancel it in the app."},
		german:  auth.Message{Subject: "Neue PIN beantragt", Text: "Für dein Tidewire-Konto wurde eine neue PIN beantragt. Warst du das nicht? Storniere den Antrag in der App."},
	}
	alertResetApproved = alertKind{
		route: "/settings/pin-reset", notifiesContacts: true,
		english: auth.Message{Subject: "PIN reset approved", Text: "Your Tidewire PIN will be reset on {time}. Not you? Cancel it in the app."},
		german:  auth.Message{Subject: "Neue PIN genehmigt", Text: "Deine Tidewire-PIN wird am {time} zurückgesetzt. Warst du das nicht? Storniere den Antrag in der App."},
	}
	alertResetCancelled = alertKind{
		route:   "/settings/devices",
		english: auth.Message{Subject: "PIN reset cancelled", Text: "Your PIN stays the same. Device: {device}"},
		german:  auth.Message{Subject: "PIN-Antrag storniert", Text: "Deine PIN bleibt gleich. Gerät: {device}"},
	}
	alertResetRejected = alertKind{
		route: "/settings", notifiesContacts: true,
		english: auth.Message{Subject: "PIN reset declined", Text: "We declined a request to reset your Tidewire PIN. Your PIN stays the same."},
		german:  auth.Message{Subject: "Neue PIN abgelehnt", Text: "Wir haben einen Antrag auf eine neue Tidewire-PIN abgelehnt. Deine PIN bleibt gleich."},
	}
	alertResetApplied = alertKind{
		route: "/settings", notifiesContacts: true,
		english: auth.Message{Subject: "PIN reset", Text: "Your Tidewire PIN was reset. Sign in with your new PIN."},
		german:  auth.Message{Subject: "PIN zurückgesetzt", Text: "Deine Tidewire-PIN wurde zurückgesetzt. Melde dich mit deiner neuen PIN an."},
	}
	alertFrozenByUser = alertKind{
		route:   "/settings/freeze",
		english: auth.Message{Subject: "Account frozen", Text: "Outgoing payments are stopped. Device: {device}"},
		german:  auth.Message{Subject: "Konto gesperrt", Text: "Ausgehende Zahlungen sind gestoppt. Gerät: {device}"},
	}
	alertUnfrozenByUser = alertKind{
		route:   "/settings/freeze",
		english: auth.Message{Subject: "Freeze removed", Text: "Your freeze was removed. Device: {device}"},
		german:  auth.Message{Subject: "Sperre aufgehoben", Text: "Deine Sperre wurde aufgehoben. Gerät: {device}"},
	}
	alertFrozenByStaff = alertKind{
		route:   "/settings/freeze",
		english: auth.Message{Subject: "Account frozen", Text: "We’ve stopped your outgoing payments. Contact support."},
		german:  auth.Message{Subject: "Konto gesperrt", Text: "Wir haben deine Zahlungen gestoppt. Wende dich an den Support."},
	}
	alertUnfrozenByStaff = alertKind{
		route:   "/settings/freeze",
		english: auth.Message{Subject: "Freeze removed", Text: "Tidewire has removed its freeze from your account."},
		german:  auth.Message{Subject: "Sperre aufgehoben", Text: "Tidewire hat die Sperre deines Kontos aufgehoben."},
	}
)

func (a alert) buildMessage(user users.User) auth.Message {
	message, timeLayout := a.kind.english, "2 Jan at 15:04 MST"
	if user.Language == commonapi.LanguageDe {
		message, timeLayout = a.kind.german, "2.1. um 15:04 MST"
	}
	effectiveAt := a.effectiveAt.In(user.GetLocation()).Format(timeLayout)
	message.Text = strings.NewReplacer("{device}", a.origin.DeviceName, "{time}", effectiveAt).Replace(message.Text)
	return message
}
