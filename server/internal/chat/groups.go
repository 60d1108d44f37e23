package chat

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/files"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

// maxNamedTargetCount is the most users that one system message names.
const maxNamedTargetCount = 3

// CreateGroup creates the group request.ID, owned by ownerID. A repeat changes nothing.
func (s *Service) CreateGroup(ctx context.Context, ownerID uuid.UUID, request chatapi.GroupChatRequest) error {
	title, err := usertext.CleanName("title", request.Title)
	if err != nil {
		return err
	}
	if err := s.limiter.CountRequest(ctx, s.groupRule, ownerID.String()); err != nil {
		return err
	}
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if isInserted, err := s.store.insertGroup(ctx, request.ID, ownerID, title, s.clock.Now()); err != nil || !isInserted {
			return err
		}
		group := memberChat{ID: request.ID, UserID: ownerID}
		if _, err := s.insertMembers(ctx, group, append([]uuid.UUID{ownerID}, request.UserIds...)); err != nil {
			return err
		}
		if err := s.store.setOwner(ctx, group.ID, ownerID); err != nil {
			return err
		}
		if err := s.replacePhoto(ctx, group, request.PhotoFileID); err != nil {
			return err
		}
		return s.postGroupEvent(ctx, group.ID, ownerID, groupEvent{Type: chatapi.GroupEventTypeCreated, Title: title})
	})
}

// UpdateGroup changes the title or photo. A value that is already current posts no system message.
func (s *Service) UpdateGroup(ctx context.Context, chatID, userID uuid.UUID, update chatapi.GroupChatUpdate) error {
	return s.modifyGroup(ctx, chatID, userID, func(ctx context.Context, group memberChat) error {
		if update.Title != nil {
			if err := s.renameGroup(ctx, group, *update.Title); err != nil {
				return err
			}
		}
		switch {
		case update.PhotoFileID != nil && (group.PhotoFileID == nil || *group.PhotoFileID != *update.PhotoFileID):
			return s.changePhoto(ctx, group, update.PhotoFileID, chatapi.GroupEventTypePhotoChanged)
		case update.ShouldRemovePhoto && group.PhotoFileID != nil:
			return s.changePhoto(ctx, group, nil, chatapi.GroupEventTypePhotoRemoved)
		default:
			return nil
		}
	})
}

func (s *Service) renameGroup(ctx context.Context, group memberChat, text string) error {
	title, err := usertext.CleanName("title", text)
	if err != nil || title == group.Title {
		return err
	}
	if err := s.store.updateTitle(ctx, group.ID, title); err != nil {
		return err
	}
	return s.postGroupEvent(ctx, group.ID, group.UserID, groupEvent{Type: chatapi.GroupEventTypeRenamed, Title: title})
}

func (s *Service) changePhoto(ctx context.Context, group memberChat, fileID *uuid.UUID, eventType chatapi.GroupEventType) error {
	if err := s.replacePhoto(ctx, group, fileID); err != nil {
		return err
	}
	return s.postGroupEvent(ctx, group.ID, group.UserID, groupEvent{Type: eventType})
}

func (s *Service) replacePhoto(ctx context.Context, group memberChat, fileID *uuid.UUID) error {
	if fileID != nil {
		if _, err := s.files.AttachPhoto(ctx, group.UserID, *fileID, files.Subject{Kind: fileKindGroupPhoto, ID: group.ID}); err != nil {
			return err
		}
	}
	if group.PhotoFileID != nil {
		if err := s.files.DetachFile(ctx, *group.PhotoFileID); err != nil {
			return err
		}
	}
	return s.store.updatePhoto(ctx, group.ID, fileID)
}

// modifyGroup calls modify with the group locked, then tells everyone who was a member before it.
func (s *Service) modifyGroup(ctx context.Context, chatID, userID uuid.UUID, modify func(ctx context.Context, group memberChat) error) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		group, err := s.store.lockChat(ctx, chatID, userID)
		if err != nil {
			return err
		}
		if group.isDirect() {
			return problem.ErrInvalidRequest.WithDetail("chatId=%s is not a group", chatID)
		}
		if err := modify(ctx, group); err != nil {
			return err
		}
		s.publishChatUpdate(ctx, chatID, group.MemberIDs...)
		return nil
	})
}

func (s *Service) postGroupEvent(ctx context.Context, chatID, actorID uuid.UUID, event groupEvent) error {
	event.TargetCount = len(event.TargetIDs)
	event.TargetIDs = event.TargetIDs[:min(event.TargetCount, maxNamedTargetCount)]
	return s.postMessage(ctx, message{ChatID: chatID, SenderID: actorID, Kind: chatapi.MessageKindSystem}, event)
}
