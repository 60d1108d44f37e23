package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// EraseUserData deletes the text and file messages of a closing account for everyone, leaves its
// groups, and replaces its blocks with one for each direct chat, so that nobody can write to it.
func (s *Service) EraseUserData(ctx context.Context, userID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.store.deleteBlocksOfUser(ctx, userID); err != nil {
			return err
		}
		chatIDs, err := s.store.lockCurrentAndFormerChats(ctx, userID)
		if err != nil {
			return err
		}
		for _, chatID := range chatIDs {
			if err := s.eraseMessages(ctx, chatID, userID); err != nil {
				return err
			}
			if err := s.endMembership(ctx, chatID, userID); err != nil {
				return err
			}
		}
		return s.store.deleteFormerMemberships(ctx, userID)
	})
}

func (s *Service) eraseMessages(ctx context.Context, chatID, senderID uuid.UUID) error {
	fileIDs, memberIDs, err := s.store.eraseMessages(ctx, chatID, senderID, s.clock.Now())
	if err != nil {
		return err
	}
	s.publishChatUpdate(ctx, chatID, memberIDs...)
	return s.detachFiles(ctx, fileIDs)
}

func (s *Service) endMembership(ctx context.Context, chatID, userID uuid.UUID) error {
	chat, err := s.store.getChat(ctx, chatID, userID)
	switch {
	case errors.Is(err, errChatNotFound):
		return nil
	case err != nil:
		return err
	case chat.isDirect():
		return s.store.insertBlock(ctx, userID, chat.getPeerID(), s.clock.Now())
	default:
		return s.LeaveGroup(ctx, chatID, userID)
	}
}
