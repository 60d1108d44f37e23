package users

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/ratelimit"
)

// Config holds this package's settings.
type Config struct {
	LookupsPerHour int `env:"USER_LOOKUPS_PER_HOUR" envDefault:"120"`
}

// Service reads and writes users.
type Service struct {
	db         *database.DB
	store      store
	clock      clock.Clock
	limiter    *ratelimit.Limiter
	lookupRule ratelimit.Rule
}

// NewService returns a Service.
func NewService(config Config, db *database.DB, clock clock.Clock, limiter *ratelimit.Limiter) *Service {
	return &Service{
		db:         db,
		store:      store{db},
		clock:      clock,
		limiter:    limiter,
		lookupRule: ratelimit.Rule{Name: "user_lookup", Limit: config.LookupsPerHour, Window: time.Hour},
	}
}

// CreateUser stores user with a new ID and the display currency of the home country.
func (s *Service) CreateUser(ctx context.Context, user User) (User, error) {
	isReserved, err := s.isHandleReserved(ctx, user.Handle)
	if err != nil {
		return User{}, err
	}
	if isReserved {
		return User{}, ErrHandleTaken
	}
	if err := user.normalizeProfile(); err != nil {
		return User{}, err
	}
	user.ID = database.NewID()
	user.DisplayCurrency = money.GetCountryCurrency(user.HomeCountry)
	user.CreatedAt = s.clock.Now()
	return user, s.store.insertUser(ctx, user)
}

// UpdateUser locks the user, applies modify, then validates and stores the result.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, modify func(user *User)) (User, error) {
	var user User
	err := s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if user, err = s.store.lockUser(ctx, userID); err != nil {
			return err
		}
		modify(&user)
		if err := user.normalizeProfile(); err != nil {
			return err
		}
		return s.store.updateUser(ctx, user)
	})
	return user, err
}

// GetUser returns the user with userID, or ErrUserNotFound.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return s.store.getUser(ctx, "id", userID)
}

// GetUserWithLocalTime returns the user with userID, and the current time in that user's time zone.
func (s *Service) GetUserWithLocalTime(ctx context.Context, userID uuid.UUID) (User, time.Time, error) {
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return User{}, time.Time{}, err
	}
	return user, s.clock.Now().In(user.GetLocation()), nil
}

// GetUserByHandle returns the user with handle, or ErrUserNotFound.
func (s *Service) GetUserByHandle(ctx context.Context, handle string) (User, error) {
	return s.store.getUser(ctx, "handle", handle)
}

// GetUserByPhone returns the user with the E.164 number phone, or ErrUserNotFound.
func (s *Service) GetUserByPhone(ctx context.Context, phone string) (User, error) {
	return s.store.getUser(ctx, "phone", phone)
}

// GetUserByEmail returns the user with the lower-case address email, or ErrUserNotFound.
func (s *Service) GetUserByEmail(ctx context.Context, email string) (User, error) {
	return s.store.getUser(ctx, "email", email)
}

// GetSummary returns the summary of userID, or ErrUserNotFound.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID) (Summary, error) {
	return s.store.getSummary(ctx, userID)
}

// GetSummaries returns the summaries of the existing userIDs by ID, in one query.
func (s *Service) GetSummaries(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]Summary, error) {
	summaries, err := s.store.listSummaries(ctx, userIDs)
	if err != nil {
		return nil, err
	}
	summariesByID := make(map[uuid.UUID]Summary, len(summaries))
	for _, summary := range summaries {
		summariesByID[summary.ID] = summary
	}
	return summariesByID, nil
}

// LookUpUser finds a user by exact handle or phone. Misses count towards the caller's rate limit.
func (s *Service) LookUpUser(ctx context.Context, callerID uuid.UUID, lookup usersapi.UserLookup) (Summary, error) {
	err := s.limiter.CountRequest(ctx, s.lookupRule, callerID.String())
	if err != nil {
		return Summary{}, err
	}
	var user User
	switch {
	case lookup.Handle != nil:
		user, err = s.GetUserByHandle(ctx, *lookup.Handle)
	case lookup.Phone != nil:
		user, err = s.GetUserByPhone(ctx, *lookup.Phone)
	default:
		err = problem.ErrInvalidRequest.WithDetail("handle or phone is required")
	}
	if err != nil {
		return Summary{}, err
	}
	return s.GetSummary(ctx, user.ID)
}

// IsHandleAvailable reports whether a new account can take handle. It is rate-limited per
// sessionID, because the answer reveals which handles exist.
func (s *Service) IsHandleAvailable(ctx context.Context, sessionID uuid.UUID, handle string) (bool, error) {
	if err := s.limiter.CountRequest(ctx, s.lookupRule, sessionID.String()); err != nil {
		return false, err
	}
	_, err := s.GetUserByHandle(ctx, handle)
	if errors.Is(err, ErrUserNotFound) {
		isReserved, err := s.isHandleReserved(ctx, handle)
		return !isReserved, err
	}
	return false, err
}
