package assistant

import (
	"context"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of assistant.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	assistantapi.RegisterHandlers(router, assistantapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListAssistantMessages(ctx context.Context, request assistantapi.ListAssistantMessagesRequestObject) (assistantapi.ListAssistantMessagesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[int64](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListMessages(ctx, requestctx.GetUserID(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return assistantapi.ListAssistantMessages200JSONResponse(page), nil
}

func (h handler) SaveAssistantMessage(ctx context.Context, request assistantapi.SaveAssistantMessageRequestObject) (assistantapi.SaveAssistantMessageResponseObject, error) {
	if err := h.service.SaveMessage(ctx, requestctx.GetUserID(ctx), request.MessageID, *request.Body); err != nil {
		return nil, err
	}
	return assistantapi.SaveAssistantMessage204Response{}, nil
}

func (h handler) MarkAssistantMessagesRead(ctx context.Context, request assistantapi.MarkAssistantMessagesReadRequestObject) (assistantapi.MarkAssistantMessagesReadResponseObject, error) {
	if err := h.service.MarkMessagesRead(ctx, requestctx.GetUserID(ctx), request.Body.Sequence); err != nil {
		return nil, err
	}
	return assistantapi.MarkAssistantMessagesRead204Response{}, nil
}

func (h handler) ListAlerts(ctx context.Context, _ assistantapi.ListAlertsRequestObject) (assistantapi.ListAlertsResponseObject, error) {
	alerts, err := h.service.ListAlerts(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return assistantapi.ListAlerts200JSONResponse{Items: alerts}, nil
}

func (h handler) GetSpendingSummary(ctx context.Context, request assistantapi.GetSpendingSummaryRequestObject) (assistantapi.GetSpendingSummaryResponseObject, error) {
	spending, err := h.service.GetSpendingSummary(ctx, requestctx.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return assistantapi.GetSpendingSummary200JSONResponse(spending), nil
}
