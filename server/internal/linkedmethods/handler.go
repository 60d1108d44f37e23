package linkedmethods

import (
	"context"

	"tidewire/server/internal/api/linkedmethodsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of linkedmethods.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	linkedmethodsapi.RegisterHandlers(router, linkedmethodsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListLinkedMethods(ctx context.Context, _ linkedmethodsapi.ListLinkedMethodsRequestObject) (linkedmethodsapi.ListLinkedMethodsResponseObject, error) {
	methods, err := h.service.ListMethods(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return linkedmethodsapi.ListLinkedMethods200JSONResponse{Items: sliceutil.Map(methods, Method.ToAPI)}, nil
}

func (h handler) CreateCardSetup(ctx context.Context, _ linkedmethodsapi.CreateCardSetupRequestObject) (linkedmethodsapi.CreateCardSetupResponseObject, error) {
	setup, err := h.service.CreateCardSetup(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return linkedmethodsapi.CreateCardSetup201JSONResponse(setup), nil
}

func (h handler) LinkExternalWallet(ctx context.Context, request linkedmethodsapi.LinkExternalWalletRequestObject) (linkedmethodsapi.LinkExternalWalletResponseObject, error) {
	method, err := h.service.LinkWallet(ctx, requestctx.GetUserID(ctx), request.Body.WalletID)
	if err != nil {
		return nil, err
	}
	return linkedmethodsapi.LinkExternalWallet201JSONResponse(method.ToAPI()), nil
}

func (h handler) RefreshLinkedMethod(ctx context.Context, request linkedmethodsapi.RefreshLinkedMethodRequestObject) (linkedmethodsapi.RefreshLinkedMethodResponseObject, error) {
	method, err := h.service.RefreshMethod(ctx, requestctx.GetUserID(ctx), request.MethodID)
	if err != nil {
		return nil, err
	}
	return linkedmethodsapi.RefreshLinkedMethod200JSONResponse(method.ToAPI()), nil
}

func (h handler) SetDefaultLinkedMethod(ctx context.Context, request linkedmethodsapi.SetDefaultLinkedMethodRequestObject) (linkedmethodsapi.SetDefaultLinkedMethodResponseObject, error) {
	if err := h.service.SetDefaultMethod(ctx, requestctx.GetUserID(ctx), request.MethodID); err != nil {
		return nil, err
	}
	return linkedmethodsapi.SetDefaultLinkedMethod204Response{}, nil
}

func (h handler) RemoveLinkedMethod(ctx context.Context, request linkedmethodsapi.RemoveLinkedMethodRequestObject) (linkedmethodsapi.RemoveLinkedMethodResponseObject, error) {
	if err := h.service.RemoveMethod(ctx, requestctx.GetUserID(ctx), request.MethodID); err != nil {
		return nil, err
	}
	return linkedmethodsapi.RemoveLinkedMethod204Response{}, nil
}
