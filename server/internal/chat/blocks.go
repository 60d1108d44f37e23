package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/users"
)

// RequireNotBlocked returns ErrUserBlocked if actorID has blocked one of otherIDs, and
// ErrRecipientUnavailable if one of them has blocked actorID or is closed.
func (s *Service) RequireNotBlocked(ctx context.Context, actorID uuid.UUID, otherIDs ...uuid.UUID) error {
	blockerIDs, err := s.store.listBlockerIDs(ctx, actorID, otherIDs)
	switch {
	case err != nil || len(blockerIDs) == 0:
		return err
	case slices.Contains(blockerIDs, actorID):
		return ErrUserBlocked
	default:
		return ErrRecipientUnavailable
	}
}

// requireWritable applies blocks to a direct chat. They have no effect inside a shared group.
func (s *Service) requireWritable(ctx context.Context, chat memberChat) error {
	if !chat.isDirect() {
		return nil
	}
	return s.RequireNotBlocked(ctx, chat.UserID, chat.getPeerID())
}

// BlockUser stops messages, requests, calls and group adds between the two users.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return ErrSelfChat
	}
	if _, err := s.users.GetSummary(ctx, blockedID); err != nil {
		return err
	}
	if err := s.store.insertBlock(ctx, blockerID, blockedID, s.clock.Now()); err != nil {
		return err
	}
	return s.publishBlockChange(ctx, blockerID, blockedID)
}

// UnblockUser removes the block, if there is one.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if err := s.store.deleteBlock(ctx, blockerID, blockedID); err != nil {
		return err
	}
	return s.publishBlockChange(ctx, blockerID, blockedID)
}

func (s *Service) publishBlockChange(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	s.hub.InvalidateQueries(ctx, blockerID, "chats")
	chatID, err := s.store.findDirectChatID(ctx, blockerID, blockedID)
	if err != nil || chatID == uuid.Nil {
		return err
	}
	presence, err := s.getSharedPresence(ctx, chatID, blockerID)
	if err != nil {
		return err
	}
	s.hub.PublishToUsers(ctx, []uuid.UUID{blockedID}, eventPresence, presence)
	return nil
}

// ListBlockedUsers returns the users that blockerID has blocked, most recent first.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID) ([]users.Summary, error) {
	blockedIDs, err := s.store.listBlockedIDs(ctx, blockerID)
	if err != nil {
		return nil, err
	}
	summaries, err := s.users.GetSummaries(ctx, blockedIDs)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(blockedIDs, func(blockedID uuid.UUID) users.Summary { return summaries[blockedID] })
	return items, nil
}
