// Package avatars links uploaded photos to profiles.
package avatars

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/files"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/users"
)

// Service sets and removes profile photos.
type Service struct {
	db    *database.DB
	users *users.Service
	files *files.Service
}

// NewService returns a Service.
func NewService(db *database.DB, users *users.Service, files *files.Service) *Service {
	return &Service{db: db, users: users, files: files}
}

// ReplaceAvatar makes fileID the photo of userID and detaches the previous one. A nil fileID removes it.
func (s *Service) ReplaceAvatar(ctx context.Context, userID uuid.UUID, fileID *uuid.UUID) (updated users.User, err error) {
	err = s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		var previousFileID *uuid.UUID
		updated, err = s.users.UpdateUser(ctx, userID, func(user *users.User) {
			previousFileID, user.AvatarFileID = user.AvatarFileID, fileID
		})
		isUnchanged := previousFileID != nil && fileID != nil && *previousFileID == *fileID
		if err != nil || isUnchanged {
			return err
		}
		if previousFileID != nil {
			if err := s.files.DetachFile(ctx, *previousFileID); err != nil {
				return err
			}
		}
		if fileID != nil {
			_, err = s.files.AttachPhoto(ctx, userID, *fileID, files.Subject{Kind: files.KindAvatar, ID: userID})
		}
		return err
	})
	return updated, err
}
