package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/users"
)

const sampleAccountAge = 95 * day

// sampleUser is an element of test-users.json.
type sampleUser struct {
	authapi.Registration
	Phone string `json:"phone"`
	Email string `json:"email"`
}

func (s *devServer) seedUsers(ctx context.Context) error {
	content, err := os.ReadFile(s.options.usersPath)
	if err != nil {
		return fmt.Errorf("read the file of flag -users: %w", err)
	}
	var samples []sampleUser
	if err := json.Unmarshal(content, &samples); err != nil {
		return fmt.Errorf("decode %s: %w", s.options.usersPath, err)
	}
	return s.runInPast(ctx, sampleAccountAge, func(ctx context.Context) error {
		for _, sample := range samples {
			if err := s.registerSampleUser(ctx, sample); err != nil && !errors.Is(err, users.ErrAccountExists) {
				return fmt.Errorf("register handle=%s: %w", sample.Handle, err)
			}
		}
		return nil
	})
}

// registerSampleUser leaves the user signed out, so that the account has no device yet.
func (s *devServer) registerSampleUser(ctx context.Context, sample sampleUser) error {
	registered, err := fixtures.RegisterUser(ctx, s.app, sample.Phone, sample.Registration)
	if err != nil {
		return err
	}
	_, err = s.app.Users.UpdateUser(ctx, registered.Profile.ID, func(user *users.User) { user.Email = &sample.Email })
	if err != nil {
		return err
	}
	session, err := s.app.Auth.VerifyToken(ctx, registered.Token)
	if err != nil {
		return err
	}
	return s.app.Auth.RevokeSession(ctx, session.ID)
}
