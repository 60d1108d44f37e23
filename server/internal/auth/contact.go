package auth

import (
	"context"
	"fmt"
	"net/mail"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/users"
)

// Contact is a phone number in E.164 or a lower-case e-mail address.
type Contact struct {
	Channel     authapi.ContactChannel
	Destination string
}

// AssignToUser replaces the user's contact of the same channel.
func (c Contact) AssignToUser(user *users.User) {
	if c.Channel == authapi.ContactChannelPhone {
		user.Phone = &c.Destination
	} else {
		user.Email = &c.Destination
	}
}

// ListContacts returns the phone number and the e-mail address that user has.
func ListContacts(user users.User) []Contact {
	var contacts []Contact
	if user.Phone != nil {
		contacts = append(contacts, Contact{Channel: authapi.ContactChannelPhone, Destination: *user.Phone})
	}
	if user.Email != nil {
		contacts = append(contacts, Contact{Channel: authapi.ContactChannelEmail, Destination: *user.Email})
	}
	return contacts
}

// Message is a text for a contact. An SMS omits Subject.
type Message struct {
	Subject string
	Text    string
}

// ParseContact normalizes destination, or returns ErrDestinationInvalid.
func ParseContact(channel authapi.ContactChannel, destination string) (Contact, error) {
	destination = strings.ToLower(strings.TrimSpace(destination))
	if channel == authapi.ContactChannelPhone {
		number, err := phonenumbers.Parse(destination, phonenumbers.UNKNOWN_REGION)
		if err != nil || !phonenumbers.IsValidNumber(number) {
			return Contact{}, ErrDestinationInvalid
		}
		return Contact{Channel: channel, Destination: phonenumbers.Format(number, phonenumbers.E164)}, nil
	}
	address, err := mail.ParseAddress(destination)
	_, domain, _ := strings.Cut(destination, "@")
	if err != nil || address.Address != destination || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return Contact{}, ErrDestinationInvalid
	}
	return Contact{Channel: channel, Destination: destination}, nil
}

// SendMessage delivers message through the gateway of the contact's channel. It returns
// problem.ErrFeatureUnavailable if that gateway is not configured.
func (s *Service) SendMessage(ctx context.Context, contact Contact, message Message) error {
	if err := database.RequireNoTransaction(ctx); err != nil {
		return fmt.Errorf("send message: %w", err)
	}
	if err := s.requireGateway(contact.Channel); err != nil {
		return err
	}
	if contact.Channel == authapi.ContactChannelPhone {
		return s.sms.SendSMS(ctx, contact.Destination, message.Text)
	}
	return s.email.SendEmail(ctx, contact.Destination, message.Subject, message.Text)
}

func (s *Service) requireGateway(channel authapi.ContactChannel) error {
	if (channel == authapi.ContactChannelPhone && s.sms != nil) || (channel == authapi.ContactChannelEmail && s.email != nil) {
		return nil
	}
	return problem.ErrFeatureUnavailable.WithDetail("no gateway is configured for channel=%s", channel)
}
