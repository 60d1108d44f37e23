package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/users"
)

// ListMembers returns the members of chatID, longest-standing first.
func (s *Service) ListMembers(ctx context.Context, chatID, userID uuid.UUID) ([]chatapi.ChatMember, error) {
	if _, err := s.store.getChat(ctx, chatID, userID); err != nil {
		return nil, err
	}
	members, err := s.store.listMembers(ctx, chatID)
	if err != nil {
		return nil, err
	}
	memberIDs := sliceutil.Map(members, func(member member) uuid.UUID { return member.UserID })
	summaries, err := s.users.GetSummaries(ctx, memberIDs)
	if err != nil {
		return nil, err
	}
	unknownIDs, err := s.store.listUnknownMemberIDs(ctx, chatID, userID)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(members, func(member member) chatapi.ChatMember {
		return chatapi.ChatMember{User: summaries[member.UserID], Role: member.Role, IsUnknown: slices.Contains(unknownIDs, member.UserID)}
	})
	return items, nil
}

// AddMembers adds userIDs to a group. Their history starts with the system message of this change.
func (s *Service) AddMembers(ctx context.Context, chatID, actorID uuid.UUID, userIDs []uuid.UUID) error {
	return s.modifyGroup(ctx, chatID, actorID, func(ctx context.Context, group memberChat) error {
		addedIDs, err := s.insertMembers(ctx, group, userIDs)
		if err != nil || len(addedIDs) == 0 {
			return err
		}
		return s.postGroupEvent(ctx, chatID, actorID, groupEvent{Type: chatapi.GroupEventTypeMembersAdded, TargetIDs: addedIDs})
	})
}

// insertMembers returns those of userIDs that were not members yet.
func (s *Service) insertMembers(ctx context.Context, group memberChat, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	addedIDs := excludeIDs(removeDuplicateIDs(userIDs), group.MemberIDs...)
	if len(group.MemberIDs)+len(addedIDs) > maxMemberCount {
		return nil, ErrGroupFull
	}
	summaries, err := s.users.GetSummaries(ctx, addedIDs)
	if err != nil {
		return nil, err
	}
	if len(summaries) < len(addedIDs) {
		return nil, users.ErrUserNotFound
	}
	if err := s.RequireNotBlocked(ctx, group.UserID, addedIDs...); err != nil {
		return nil, err
	}
	return addedIDs, s.store.insertMembers(ctx, group.ID, addedIDs)
}

// RemoveMember lets the owner remove another member.
func (s *Service) RemoveMember(ctx context.Context, chatID, ownerID, memberID uuid.UUID) error {
	return s.modifyGroup(ctx, chatID, ownerID, func(ctx context.Context, group memberChat) error {
		if group.Role != chatapi.ChatRoleOwner {
			return ErrGroupOwnerRequired
		}
		if !slices.Contains(group.listOtherMemberIDs(), memberID) {
			return problem.ErrNotFound.WithDetail("userId=%s is not another member of the group", memberID)
		}
		if err := s.store.deleteMember(ctx, chatID, memberID); err != nil {
			return err
		}
		return s.postGroupEvent(ctx, chatID, ownerID, groupEvent{Type: chatapi.GroupEventTypeMemberRemoved, TargetIDs: []uuid.UUID{memberID}})
	})
}

// LeaveGroup removes userID. An owner passes ownership on, and the last member deletes the group.
func (s *Service) LeaveGroup(ctx context.Context, chatID, userID uuid.UUID) error {
	return s.modifyGroup(ctx, chatID, userID, func(ctx context.Context, group memberChat) error {
		if len(group.MemberIDs) == 1 {
			return s.deleteGroup(ctx, chatID)
		}
		if err := s.postGroupEvent(ctx, chatID, userID, groupEvent{Type: chatapi.GroupEventTypeMemberLeft}); err != nil {
			return err
		}
		if err := s.store.deleteMember(ctx, chatID, userID); err != nil || group.Role != chatapi.ChatRoleOwner {
			return err
		}
		return s.assignNextOwner(ctx, chatID)
	})
}

func (s *Service) assignNextOwner(ctx context.Context, chatID uuid.UUID) error {
	members, err := s.store.listMembers(ctx, chatID)
	if err != nil {
		return err
	}
	ownerID := members[0].UserID
	if err := s.store.setOwner(ctx, chatID, ownerID); err != nil {
		return err
	}
	return s.postGroupEvent(ctx, chatID, ownerID, groupEvent{Type: chatapi.GroupEventTypeOwnerChanged})
}

func (s *Service) deleteGroup(ctx context.Context, chatID uuid.UUID) error {
	fileIDs, err := s.store.deleteGroup(ctx, chatID)
	if err != nil {
		return err
	}
	return s.detachFiles(ctx, fileIDs)
}
