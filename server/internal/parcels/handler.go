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
	return parcelsapi.GetShippingAddress200JSONResponse(address), err
}

func (h handler) AuthorizeForwarding(ctx context.Context, request parcelsapi.AuthorizeForwardingRequestObject) (parcelsapi.AuthorizeForwardingResponseObject, error) {
	userID := requestctx.GetUserID(ctx)
	if err := h.service.AuthorizeForwarding(ctx, userID, *request.Body); err != nil {
		return nil, err
	}
	address, err := h.service.GetShippingAddress(ctx, userID)
	return parcelsapi.AuthorizeForwarding200JSONResponse(address), err
}

func (h handler) ListParcelTariffs(ctx context.Context, _ parcelsapi.ListParcelTariffsRequestObject) (parcelsapi.ListParcelTariffsResponseObject, error) {
	tariffs, err := h.service.ListTariffs(ctx)
	return parcelsapi.ListParcelTariffs200JSONResponse{Items: tariffs}, err
}

func (h handler) ListParcels(ctx context.Context, request parcelsapi.ListParcelsRequestObject) (parcelsapi.ListParcelsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[SortKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListParcels(ctx, requestctx.GetUserID(ctx), request.Params.Status, pageRequest)
	return parcelsapi.ListParcels200JSONResponse(page), err
}

func (h handler) AddParcel(ctx context.Context, request parcelsapi.AddParcelRequestObject) (parcelsapi.AddParcelResponseObject, error) {
	parcel, err := h.service.AddParcel(ctx, requestctx.GetUserID(ctx), *request.Body)
	return parcelsapi.AddParcel201JSONResponse(parcel), err
}

func (h handler) GetParcel(ctx context.Context, request parcelsapi.GetParcelRequestObject) (parcelsapi.GetParcelResponseObject, error) {
	parcel, err := h.service.GetParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID)
	return parcelsapi.GetParcel200JSONResponse(parcel), err
}

func (h handler) UpdateParcel(ctx context.Context, request parcelsapi.UpdateParcelRequestObject) (parcelsapi.UpdateParcelResponseObject, error) {
	parcel, err := h.service.UpdateParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID, *request.Body)
	return parcelsapi.UpdateParcel200JSONResponse(parcel), err
}

func (h handler) RemoveParcel(ctx context.Context, request parcelsapi.RemoveParcelRequestObject) (parcelsapi.RemoveParcelResponseObject, error) {
	return parcelsapi.RemoveParcel204Response{}, h.service.RemoveParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID)
}

func (h handler) AcceptParcel(ctx context.Context, request parcelsapi.AcceptParcelRequestObject) (parcelsapi.AcceptParcelResponseObject, error) {
	parcel, err := h.service.AcceptParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID)
	return parcelsapi.AcceptParcel200JSONResponse(parcel), err
}

func (h handler) DeclineParcel(ctx context.Context, request parcelsapi.DeclineParcelRequestObject) (parcelsapi.DeclineParcelResponseObject, error) {
	return parcelsapi.DeclineParcel204Response{}, h.service.DeclineParcel(ctx, requestctx.GetUserID(ctx), request.ParcelID)
}
