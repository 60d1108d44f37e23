package callbilling

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/auth"
)

const purposePhoneLink auth.CodePurpose = "phone_link"

// PhoneLink is the verified number that a user's calls show as caller ID.
type PhoneLink struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	PhoneNumber string
	VerifiedAt  time.Time
}

// ToAPI returns the response body.
func (l PhoneLink) ToAPI() callbillingapi.PhoneLink {
	return callbillingapi.PhoneLink{PhoneNumber: l.PhoneNumber, VerifiedAt: l.VerifiedAt}
}

// RequestPhoneLink sends a code to phoneNumber. An existing link stays until the code is verified.
func (s *Service) RequestPhoneLink(ctx context.Context, userID uuid.UUID, phoneNumber string) (authapi.CodeChallenge, error) {
	contact, err := auth.ParseContact(authapi.ContactChannelPhone, phoneNumber)
	if err != nil {
		return authapi.CodeChallenge{}, err
	}
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return authapi.CodeChallenge{}, err
	}
	return s.auth.SendCode(ctx, auth.CodeScope{Purpose: purposePhoneLink, UserID: userID}, contact, user.Language)
}

// VerifyPhoneLink links the number that received code. Carriers reassign numbers, so the number's
// previous holder loses the link.
func (s *Service) VerifyPhoneLink(ctx context.Context, userID, challengeID uuid.UUID, code string) (PhoneLink, error) {
	contact, err := s.auth.VerifyCode(ctx, auth.CodeScope{Purpose: purposePhoneLink, UserID: userID}, challengeID, code)
	if err != nil {
		return PhoneLink{}, err
	}
	link := PhoneLink{UserID: userID, PhoneNumber: contact.Destination, VerifiedAt: s.clock.Now()}
	return link, s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "phone_link:"+link.PhoneNumber); err != nil {
			return err
		}
		return s.store.replacePhoneLink(ctx, link)
	})
}

// UnlinkPhone removes the link of userID, if there is one.
func (s *Service) UnlinkPhone(ctx context.Context, userID uuid.UUID) error {
	return s.store.deletePhoneLink(ctx, userID)
}
