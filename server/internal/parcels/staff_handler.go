package parcels

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/pagination"
)

func (h handler) GetWarehouse(ctx context.Context, _ parcelsapi.GetWarehouseRequestObject) (parcelsapi.GetWarehouseResponseObject, error) {
	warehouse, err := h.service.GetWarehouse(ctx)
	if err != nil {
		return nil, err
	}
	return parcelsapi.GetWarehouse200JSONResponse(warehouse), nil
}

func (h handler) SetWarehouse(ctx context.Context, request parcelsapi.SetWarehouseRequestObject) (parcelsapi.SetWarehouseResponseObject, error) {
	if err := h.service.SetWarehouse(ctx, *request.Body); err != nil {
		return nil, err
	}
	return parcelsapi.SetWarehouse204Response{}, nil
}

func (h handler) ListStaffParcelTariffs(ctx context.Context, _ parcelsapi.ListStaffParcelTariffsRequestObject) (parcelsapi.ListStaffParcelTariffsResponseObject, error) {
	tariffs, err := h.service.ListTariffs(ctx)
	if err != nil {
		return nil, err
	}
	return parcelsapi.ListStaffParcelTariffs200JSONResponse{Items: tariffs}, nil
}

func (h handler) ListStaffParcels(ctx context.Context, request parcelsapi.ListStaffParcelsRequestObject) (parcelsapi.ListStaffParcelsResponseObject, error) {
	parameters := request.Params
	pageRequest, err := pagination.ParseRequest[uuid.UUID](parameters.Cursor, parameters.Limit)
	if err != nil {
		return nil, err
	}
	filter := StaffFilter{Status: parameters.Status, HoldReason: parameters.Hold, SuiteCode: parameters.Suite, TrackingNumber: parameters.Tracking}
	page, err := h.service.ListAllParcels(ctx, filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return parcelsapi.ListStaffParcels200JSONResponse(page), nil
}

func (h handler) ReceiveParcel(ctx context.Context, request parcelsapi.ReceiveParcelRequestObject) (parcelsapi.ReceiveParcelResponseObject, error) {
	parcel, err := h.service.ReceiveParcel(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return parcelsapi.ReceiveParcel200JSONResponse(parcel), nil
}

func (h handler) UpdateParcelStatus(ctx context.Context, request parcelsapi.UpdateParcelStatusRequestObject) (parcelsapi.UpdateParcelStatusResponseObject, error) {
	parcel, err := h.service.UpdateStatus(ctx, request.ParcelID, *request.Body)
	if err != nil {
		return nil, err
	}
	return parcelsapi.UpdateParcelStatus200JSONResponse(parcel), nil
}

func (h handler) ReturnParcel(ctx context.Context, request parcelsapi.ReturnParcelRequestObject) (parcelsapi.ReturnParcelResponseObject, error) {
	if err := h.service.ReturnParcel(ctx, request.ParcelID); err != nil {
		return nil, err
	}
	return parcelsapi.ReturnParcel204Response{}, nil
}
