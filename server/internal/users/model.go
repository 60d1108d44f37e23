// Package users owns profiles and user lookup.
package users

import (
	"time"
	_ "time/tzdata" // Time zone validation must not depend on the host's zoneinfo files.

	"github.com/google/uuid"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

// Summary is what one user may see of another.
type Summary = commonapi.UserSummary

// User is an account holder.
type User struct {
	ID              uuid.UUID
	DisplayName     string
	Handle          string
	Phone           *string
	Email           *string
	AvatarFileID    *uuid.UUID
	HomeCountry     string
	TimeZone        string
	Language        commonapi.Language
	DisplayCurrency money.Currency
	SearchText      string
	CreatedAt       time.Time
}

// ToAPI returns the profile, which only the user may see.
func (u User) ToAPI() usersapi.Profile {
	return usersapi.Profile{
		ID:              u.ID,
		DisplayName:     u.DisplayName,
		Handle:          u.Handle,
		Phone:           u.Phone,
		Email:           u.Email,
		AvatarFileID:    u.AvatarFileID,
		HomeCountry:     u.HomeCountry,
		TimeZone:        u.TimeZone,
		Language:        u.Language,
		DisplayCurrency: u.DisplayCurrency,
		CreatedAt:       u.CreatedAt,
	}
}

// ToSummary returns what other users and staff may see.
func (u User) ToSummary() Summary {
	return Summary{ID: u.ID, DisplayName: u.DisplayName, Handle: u.Handle, HomeCountry: u.HomeCountry, AvatarFileID: u.AvatarFileID}
}

// GetLocation returns the user's time zone, or UTC if the time zone database no longer has it.
func (u User) GetLocation() *time.Location {
	location, err := civil.LoadLocation(u.TimeZone)
	if err != nil {
		return time.UTC
	}
	return location
}

// normalizeProfile applies the rules that the contract cannot express and derives SearchText.
func (u *User) normalizeProfile() error {
	displayName, err := usertext.CleanName("displayName", u.DisplayName)
	if err != nil {
		return err
	}
	if !usertext.IsCountryCode(u.HomeCountry) {
		return problem.ErrInvalidRequest.WithDetail("homeCountry=%q is not an ISO 3166-1 country", u.HomeCountry)
	}
	if _, err := civil.LoadLocation(u.TimeZone); err != nil {
		return problem.ErrInvalidRequest.WithDetail("timeZone=%q is not an IANA time zone", u.TimeZone)
	}
	u.DisplayName = displayName
	u.SearchText = usertext.FoldText(displayName + " @" + u.Handle)
	return nil
}
