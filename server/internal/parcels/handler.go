package parcels

import (
	"context"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of parcels.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	parcelsapi.RegisterHandlers(router, parcelsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetShippingAddress(ctx context.Context, _ parcelsapi.GetShippingAddressRequestObject) (parcelsapi.GetShippingAddressResponseObject, error) {
	address, err := h.service.GetShippingAddress(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return parcelsapi.GetShippingAddress200JSONResponse(address), nil
}

func (h handler) AuthorizeForwarding(ctx context.Context, request parcelsapi.AuthorizeForwardingRequestObject) (parcelsapi.AuthorizeForwardingResponseObject, error) {
	userID := requestctx.GetUserID(ctx)
	if err := h.service.AuthorizeForwarding(ctx, userID, *request.Body); err != nil {
		return nil, err
	}
	address, err := h.service.GetShippingAddress(ctx, userID)
	if err != nil {
		return nil, err
	}
	return parcelsapi.AuthorizeForwarding200JSONResponse(address), nil
}

func (h handler) ListParcelTariffs(ctx context.Context, _ parcelsapi.ListParcelTariffsRequestObject) (parcelsapi.ListParcelTariffsResponseObject, error) {
	tariffs, err := h.service.ListTariffs(ctx)
	if err != nil {
		return nil, err
	}
	return parcelsapi.ListParcelTariffs200JSONResponse{Items: tariffs}, nil
}

func (h handler) ListParcels(ctx context.Context, request parcelsapi.ListParcelsRequestObject) (parcelsapi.ListParcelsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[SortKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListParcels(ctx, requestctx.GetUserID(ctx), request.Params.Status, pageRequest)
	if err != nil {
		return nil, err
	}
	return parcelsapi.ListParcels200JSONResponse(page), nil
}

func (h handler) AddParcel(ctx context.Context, request parcelsapi.AddParcelRequestObject) (parcelsapi.AddParcelResponseObject, error) {
	parcel, err := h.service.AddParcel(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return parcelsapi.AddParcel201JSONResponse(parcel), nil
}

func (h handler) GetParcel(ctx context.Context, request parcelsapi.GetParcelRequestObject) (parcelsapi.GetParcelResponseObject, error) {
	parcel, err := h.service.GetParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID)
	if err != nil {
		return nil, err
	}
	return parcelsapi.GetParcel200JSONResponse(parcel), nil
}

func (h handler) UpdateParcel(ctx context.Context, request parcelsapi.UpdateParcelRequestObject) (parcelsapi.UpdateParcelResponseObject, error) {
	parcel, err := h.service.UpdateParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID, *request.Body)
	if err != nil {
		return nil, err
	}
	return parcelsapi.UpdateParcel200JSONResponse(parcel), nil
}

func (h handler) RemoveParcel(ctx context.Context, request parcelsapi.RemoveParcelRequestObject) (parcelsapi.RemoveParcelResponseObject, error) {
	if err := h.service.RemoveParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID); err != nil {
		return nil, err
	}
	return parcelsapi.RemoveParcel204Response{}, nil
}

func (h handler) AcceptParcel(ctx context.Context, request parcelsapi.AcceptParcelRequestObject) (parcelsapi.AcceptParcelResponseObject, error) {
	parcel, err := h.service.AcceptParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID)
	if err != nil {
		return nil, err
	}
	return parcelsapi.AcceptParcel200JSONResponse(parcel), nil
}

func (h handler) DeclineParcel(ctx context.Context, request parcelsapi.DeclineParcelRequestObject) (parcelsapi.DeclineParcelResponseObject, error) {
	if err := h.service.DeclineParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID); err != nil {
		return nil, err
	}
	return parcelsapi.DeclineParcel204Response{}, nil
}
