package linkedmethods

import (
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/linkedmethodsapi"
	"tidewire/server/internal/gateways/provider"
)

const (
	kindCard       = linkedmethodsapi.LinkedMethodKindCard
	statusPending  = linkedmethodsapi.LinkedMethodStatusPending
	statusActive   = linkedmethodsapi.LinkedMethodStatusActive
	statusDeclined = linkedmethodsapi.LinkedMethodStatusDeclined
	statusExpired  = linkedmethodsapi.LinkedMethodStatusExpired
	statusRemoved  = linkedmethodsapi.LinkedMethodStatusRemoved
)

// Method is a card or an external wallet. ID is also the ID of its setup at the provider.
type Method struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Kind   linkedmethodsapi.LinkedMethodKind
	// Status is never stored as expired: deriveState sets that from ExpiresAt.
	Status        linkedmethodsapi.LinkedMethodStatus
	ProviderToken string
	Fingerprint   string
	// Label is the card's brand or the wallet's ID.
	Label         string
	Last4         string
	FailureReason string
	// ExpiresAt is the last second of the card's expiry month, in UTC.
	ExpiresAt *time.Time
	// IsPreferred marks the method that the user chose as the default.
	IsPreferred bool
	CreatedAt   time.Time
	IsDefault   bool `gorm:"-"`
}

// TableName implements GORM's Tabler.
func (Method) TableName() string {
	return "linked_methods"
}

// FormatName returns the name that users see, such as "Visa ••4242".
func (m Method) FormatName() string {
	if m.Last4 == "" {
		return m.Label
	}
	return m.Label + " ••" + m.Last4
}

// ToAPI returns the response body, which omits the token.
func (m Method) ToAPI() linkedmethodsapi.LinkedMethod {
	method := linkedmethodsapi.LinkedMethod{
		ID:            m.ID,
		Kind:          m.Kind,
		Status:        m.Status,
		Label:         m.FormatName(),
		IsDefault:     m.IsDefault,
		FailureReason: m.FailureReason,
	}
	if m.ExpiresAt != nil {
		method.Expiry = new(m.ExpiresAt.Format("01/06"))
	}
	return method
}

func (m *Method) applyConfirmation(confirmed provider.Method) {
	m.Status = statusActive
	m.ProviderToken, m.Fingerprint, m.Label, m.Last4 = confirmed.Token, confirmed.Fingerprint, confirmed.Label, confirmed.Last4
	if confirmed.ExpiryYear > 0 {
		nextMonth := time.Date(confirmed.ExpiryYear, time.Month(confirmed.ExpiryMonth+1), 1, 0, 0, 0, 0, time.UTC)
		m.ExpiresAt = new(nextMonth.Add(-time.Second))
	}
}

// deriveState marks the expired methods and the default among one user's methods, oldest first. The
// default is the chosen method while it is active, and otherwise the oldest active one.
func deriveState(methods []Method, now time.Time) {
	var defaultMethod *Method
	for index := range methods {
		method := &methods[index]
		if method.ExpiresAt != nil && now.Truncate(time.Second).After(*method.ExpiresAt) {
			method.Status = statusExpired
		}
		if method.Status == statusActive && (defaultMethod == nil || method.IsPreferred) {
			defaultMethod = method
		}
	}
	if defaultMethod != nil {
		defaultMethod.IsDefault = true
	}
}
