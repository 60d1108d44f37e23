package security

import (
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/users"
)

type pinResetVerification struct {
	SessionID uuid.UUID    `gorm:"primaryKey"`
	Contact   auth.Contact `gorm:"embedded"`
	ExpiresAt time.Time
}

// pinReset is a reset that awaits staff approval, or the end of the delay after it.
type pinReset struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	Reference       auth.ReadableCode
	PINHash         auth.PINHash
	VerifiedContact string
	DeviceName      string
	CreatedAt       time.Time
	EffectiveAt     *time.Time
}

func (r pinReset) toStaffAPI(user users.Summary) securityapi.StaffPinReset {
	return securityapi.StaffPinReset{
		Reference:       r.Reference.FormatGroups(),
		User:            user,
		VerifiedContact: r.VerifiedContact,
		DeviceName:      r.DeviceName,
		CreatedAt:       r.CreatedAt,
		EffectiveAt:     r.EffectiveAt,
	}
}

// contactAlert is an SMS or e-mail that its gateway has not accepted yet.
type contactAlert struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Contact   auth.Contact `gorm:"embedded"`
	Message   auth.Message `gorm:"embedded"`
	CreatedAt time.Time
}
