package calls

import (
	"context"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/realtime"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of calls.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	callsapi.RegisterHandlers(router, callsapi.NewStrictHandler(handler{service}, nil))
}

// RegisterEvents adds the client events of calls.yaml.
func RegisterEvents(hub *realtime.Hub, service *Service) {
	realtime.HandleEvent(hub, eventInvite, service.StartCall)
	realtime.HandleEvent(hub, eventRing, service.reportRinging)
	realtime.HandleEvent(hub, eventAccept, service.AcceptCall)
	realtime.HandleEvent(hub, eventSignal, service.relaySignal)
	realtime.HandleEvent(hub, eventDTMF, service.relayDigit)
	realtime.HandleEvent(hub, eventEnd, service.EndCall)
	realtime.HandleEvent(hub, eventSync, service.syncDevice)
}

func (h handler) ListCalls(ctx context.Context, request callsapi.ListCallsRequestObject) (callsapi.ListCallsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListCalls(ctx, requestctx.GetUserID(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return callsapi.ListCalls200JSONResponse{Items: page.Items, NextCursor: page.NextCursor}, nil
}
