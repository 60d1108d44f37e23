package users

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// GetUserWithLocalTime returns the user with userID, and the current time in that user's time zone.
func (s *Service) GetUserWithLocalTime(ctx context.Context, userID uuid.UUID) (User, time.Time, error) {
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return User{}, time.Time{}, err
	}
	return user, s.clock.Now().In(user.GetLocation()), nil
}
