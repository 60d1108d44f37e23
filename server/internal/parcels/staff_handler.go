package parcels

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/pagination"
)

func (h handler) GetWarehouse(ctx context.Context, _ parcelsapi.GetWarehouseRequestObject) (parcelsapi.GetWarehouseResponseObject, error) {
	warehouse, err := h.service.GetWarehouse(ctx)
	return parcelsapi.GetWarehouse200JSONResponse(warehouse), err
}

func (h handler) SetWarehouse(ctx context.Context, request parcelsapi.SetWarehouseRequestObject) (parcelsapi.SetWarehouseResponseObject, error) {
	return parcelsapi.SetWarehouse204Response{}, h.service.SetWarehouse(ctx, *request.Body)
}

func (h handler) ListStaffParcelTariffs(ctx context.Context, _ parcelsapi.ListStaffParcelTariffsRequestObject) (parcelsapi.ListStaffParcelTariffsResponseObject, error) {
	tariffs, err := h.service.ListTariffs(ctx)
	return parcelsapi.ListStaffParcelTariffs200JSONResponse{Items: tariffs}, err
}

func (h handler) ListStaffParcels(ctx context.Context, request parcelsapi.ListStaffParcelsRequestObject) (parcelsapi.ListStaffParcelsResponseObject, error) {
	parameters := request.Params
	pageRequest, err := pagination.ParseRequest[uuid.UUID](parameters.Cursor, parameters.Limit)
	if err != nil {
		return nil, err
	}
	filter := StaffFilter{Status: parameters.Status, HoldReason: parameters.Hold, SuiteCode: parameters.Suite, TrackingNumber: parameters.Tracking}
	page, err := h.service.ListAllParcels(ctx, filter, pageRequest)
	return parcelsapi.ListStaffParcels200JSONResponse(page), err
}

func (h handler) ReceiveParcel(ctx context.Context, request parcelsapi.ReceiveParcelRequestObject) (parcelsapi.ReceiveParcelResponseObject, error) {
	parcel, err := h.service.ReceiveParcel(ctx, *request.Body)
	return parcelsapi.ReceiveParcel200JSONResponse(parcel), err
}

func (h handler) UpdateParcelStatus(ctx context.Context, request parcelsapi.UpdateParcelStatusRequestObject) (parcelsapi.UpdateParcelStatusResponseObject, error) {
	parcel, err := h.service.UpdateStatus(ctx, request.ParcelID, *request.Body)
	return parcelsapi.UpdateParcelStatus200JSONResponse(parcel), err
}

func (h handler) ReturnParcel(ctx context.Context, request parcelsapi.ReturnParcelRequestObject) (parcelsapi.ReturnParcelResponseObject, error) {
	return parcelsapi.ReturnParcel204Response{}, h.service.ReturnParcel(ctx, request.ParcelID)
}
