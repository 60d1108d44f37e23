package moneyrequests

import (
	"context"

	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of moneyrequests.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	moneyrequestsapi.RegisterHandlers(router, moneyrequestsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListOpenMoneyRequests(ctx context.Context, request moneyrequestsapi.ListOpenMoneyRequestsRequestObject) (moneyrequestsapi.ListOpenMoneyRequestsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListOpenRequests(ctx, requestctx.GetUserID(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return moneyrequestsapi.ListOpenMoneyRequests200JSONResponse{Items: page.Items, NextCursor: page.NextCursor}, nil
}

func (h handler) CreateMoneyRequest(ctx context.Context, request moneyrequestsapi.CreateMoneyRequestRequestObject) (moneyrequestsapi.CreateMoneyRequestResponseObject, error) {
	created, err := h.service.CreateRequest(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return moneyrequestsapi.CreateMoneyRequest201JSONResponse(created), nil
}

func (h handler) GetMoneyRequest(ctx context.Context, request moneyrequestsapi.GetMoneyRequestRequestObject) (moneyrequestsapi.GetMoneyRequestResponseObject, error) {
	found, err := h.service.GetRequest(ctx, requestctx.GetUserID(ctx), request.RequestID)
	if err != nil {
		return nil, err
	}
	return moneyrequestsapi.GetMoneyRequest200JSONResponse(found), nil
}

func (h handler) PayMoneyRequest(ctx context.Context, request moneyrequestsapi.PayMoneyRequestRequestObject) (moneyrequestsapi.PayMoneyRequestResponseObject, error) {
	transaction, err := h.service.PayRequest(ctx, requestctx.GetUserID(ctx), request.RequestID, request.Body.QuoteID)
	if err != nil {
		return nil, err
	}
	return moneyrequestsapi.PayMoneyRequest201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) DeclineMoneyRequest(ctx context.Context, request moneyrequestsapi.DeclineMoneyRequestRequestObject) (moneyrequestsapi.DeclineMoneyRequestResponseObject, error) {
	if err := h.service.DeclineRequest(ctx, requestctx.GetUserID(ctx), request.RequestID); err != nil {
		return nil, err
	}
	return moneyrequestsapi.DeclineMoneyRequest204Response{}, nil
}

func (h handler) CancelMoneyRequest(ctx context.Context, request moneyrequestsapi.CancelMoneyRequestRequestObject) (moneyrequestsapi.CancelMoneyRequestResponseObject, error) {
	if err := h.service.CancelRequest(ctx, requestctx.GetUserID(ctx), request.RequestID); err != nil {
		return nil, err
	}
	return moneyrequestsapi.CancelMoneyRequest204Response{}, nil
}
