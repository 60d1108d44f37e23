package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/files"
)

const (
	fileKindMessage    = "message"
	fileKindGroupPhoto = "group_photo"
)

// RegisterFileAuthorizers limits downloads to the members who may read the file's message or group.
func RegisterFileAuthorizers(fileService *files.Service, service *Service) {
	fileService.SetAuthorizer(fileKindMessage, service.store.canReadMessage)
	fileService.SetAuthorizer(fileKindGroupPhoto, service.isMember)
}

func (s *Service) isMember(ctx context.Context, userID, chatID uuid.UUID) (bool, error) {
	_, err := s.store.getChat(ctx, chatID, userID)
	if errors.Is(err, errChatNotFound) {
		return false, nil
	}
	return err == nil, err
}

func (s *Service) detachFiles(ctx context.Context, fileIDs []uuid.UUID) error {
	for _, fileID := range fileIDs {
		if err := s.files.DetachFile(ctx, fileID); err != nil {
			return err
		}
	}
	return nil
}
