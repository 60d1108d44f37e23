package chat

import (
	"context"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of chat.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	chatapi.RegisterHandlers(router, chatapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListChats(ctx context.Context, request chatapi.ListChatsRequestObject) (chatapi.ListChatsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListChats(ctx, requestctx.GetUserID(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return chatapi.ListChats200JSONResponse(page), nil
}

func (h handler) GetOrCreateDirectChat(ctx context.Context, request chatapi.GetOrCreateDirectChatRequestObject) (chatapi.GetOrCreateDirectChatResponseObject, error) {
	chatID, err := h.service.GetOrCreateDirectChat(ctx, requestctx.GetUserID(ctx), request.Body.UserID)
	if err != nil {
		return nil, err
	}
	chat, err := h.service.GetChat(ctx, chatID, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.GetOrCreateDirectChat200JSONResponse(chat), nil
}

func (h handler) CreateGroupChat(ctx context.Context, request chatapi.CreateGroupChatRequestObject) (chatapi.CreateGroupChatResponseObject, error) {
	if err := h.service.CreateGroup(ctx, requestctx.GetUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	chat, err := h.service.GetChat(ctx, request.Body.ID, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.CreateGroupChat201JSONResponse(chat), nil
}

func (h handler) GetChat(ctx context.Context, request chatapi.GetChatRequestObject) (chatapi.GetChatResponseObject, error) {
	chat, err := h.service.GetChat(ctx, request.ChatID, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.GetChat200JSONResponse(chat), nil
}

func (h handler) UpdateGroupChat(ctx context.Context, request chatapi.UpdateGroupChatRequestObject) (chatapi.UpdateGroupChatResponseObject, error) {
	if err := h.service.UpdateGroup(ctx, request.ChatID, requestctx.GetUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	chat, err := h.service.GetChat(ctx, request.ChatID, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.UpdateGroupChat200JSONResponse(chat), nil
}

func (h handler) UpdateChatMembership(ctx context.Context, request chatapi.UpdateChatMembershipRequestObject) (chatapi.UpdateChatMembershipResponseObject, error) {
	if err := h.service.UpdateMembership(ctx, request.ChatID, requestctx.GetUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	chat, err := h.service.GetChat(ctx, request.ChatID, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.UpdateChatMembership200JSONResponse(chat), nil
}

func (h handler) LeaveGroupChat(ctx context.Context, request chatapi.LeaveGroupChatRequestObject) (chatapi.LeaveGroupChatResponseObject, error) {
	if err := h.service.LeaveGroup(ctx, request.ChatID, requestctx.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return chatapi.LeaveGroupChat204Response{}, nil
}

func (h handler) MarkChatRead(ctx context.Context, request chatapi.MarkChatReadRequestObject) (chatapi.MarkChatReadResponseObject, error) {
	if err := h.service.MarkRead(ctx, request.ChatID, requestctx.GetUserID(ctx), request.Body.Sequence); err != nil {
		return nil, err
	}
	return chatapi.MarkChatRead204Response{}, nil
}

func (h handler) ListChatMembers(ctx context.Context, request chatapi.ListChatMembersRequestObject) (chatapi.ListChatMembersResponseObject, error) {
	members, err := h.service.ListMembers(ctx, request.ChatID, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.ListChatMembers200JSONResponse{Items: members}, nil
}

func (h handler) AddChatMembers(ctx context.Context, request chatapi.AddChatMembersRequestObject) (chatapi.AddChatMembersResponseObject, error) {
	if err := h.service.AddMembers(ctx, request.ChatID, requestctx.GetUserID(ctx), request.Body.UserIds); err != nil {
		return nil, err
	}
	members, err := h.service.ListMembers(ctx, request.ChatID, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.AddChatMembers200JSONResponse{Items: members}, nil
}

func (h handler) RemoveChatMember(ctx context.Context, request chatapi.RemoveChatMemberRequestObject) (chatapi.RemoveChatMemberResponseObject, error) {
	if err := h.service.RemoveMember(ctx, request.ChatID, requestctx.GetUserID(ctx), request.UserID); err != nil {
		return nil, err
	}
	return chatapi.RemoveChatMember204Response{}, nil
}

func (h handler) SyncChat(ctx context.Context, request chatapi.SyncChatRequestObject) (chatapi.SyncChatResponseObject, error) {
	changes, err := h.service.SyncChat(ctx, request.ChatID, requestctx.GetUserID(ctx), request.Params.AfterRevision)
	if err != nil {
		return nil, err
	}
	return chatapi.SyncChat200JSONResponse(changes), nil
}

func (h handler) ListChatMessages(ctx context.Context, request chatapi.ListChatMessagesRequestObject) (chatapi.ListChatMessagesResponseObject, error) {
	messages, err := h.service.ListMessages(ctx, request.ChatID, requestctx.GetUserID(ctx), request.Params.BeforeSequence)
	if err != nil {
		return nil, err
	}
	return chatapi.ListChatMessages200JSONResponse{Items: messages}, nil
}

func (h handler) EditChatMessage(ctx context.Context, request chatapi.EditChatMessageRequestObject) (chatapi.EditChatMessageResponseObject, error) {
	reference := MessageReference{ChatID: request.ChatID, MessageID: request.MessageID, UserID: requestctx.GetUserID(ctx)}
	edited, err := h.service.EditMessage(ctx, reference, request.Body.Body)
	if err != nil {
		return nil, err
	}
	return chatapi.EditChatMessage200JSONResponse(edited), nil
}

func (h handler) DeleteChatMessage(ctx context.Context, request chatapi.DeleteChatMessageRequestObject) (chatapi.DeleteChatMessageResponseObject, error) {
	reference := MessageReference{ChatID: request.ChatID, MessageID: request.MessageID, UserID: requestctx.GetUserID(ctx)}
	deleted, err := h.service.DeleteMessage(ctx, reference)
	if err != nil {
		return nil, err
	}
	return chatapi.DeleteChatMessage200JSONResponse(deleted), nil
}

func (h handler) SearchChats(ctx context.Context, request chatapi.SearchChatsRequestObject) (chatapi.SearchChatsResponseObject, error) {
	results, err := h.service.SearchChats(ctx, requestctx.GetUserID(ctx), request.Params.Search)
	if err != nil {
		return nil, err
	}
	return chatapi.SearchChats200JSONResponse(results), nil
}

func (h handler) ListBlockedUsers(ctx context.Context, _ chatapi.ListBlockedUsersRequestObject) (chatapi.ListBlockedUsersResponseObject, error) {
	blockedUsers, err := h.service.ListBlockedUsers(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return chatapi.ListBlockedUsers200JSONResponse{Items: blockedUsers}, nil
}

func (h handler) BlockUser(ctx context.Context, request chatapi.BlockUserRequestObject) (chatapi.BlockUserResponseObject, error) {
	if err := h.service.BlockUser(ctx, requestctx.GetUserID(ctx), request.UserID); err != nil {
		return nil, err
	}
	return chatapi.BlockUser204Response{}, nil
}

func (h handler) UnblockUser(ctx context.Context, request chatapi.UnblockUserRequestObject) (chatapi.UnblockUserResponseObject, error) {
	if err := h.service.UnblockUser(ctx, requestctx.GetUserID(ctx), request.UserID); err != nil {
		return nil, err
	}
	return chatapi.UnblockUser204Response{}, nil
}
