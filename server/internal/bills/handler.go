package bills

import (
	"context"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of bills.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	billsapi.RegisterHandlers(router, billsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListBillers(ctx context.Context, request billsapi.ListBillersRequestObject) (billsapi.ListBillersResponseObject, error) {
	catalogue, err := h.service.SearchCatalogue(ctx, request.Params)
	return billsapi.ListBillers200JSONResponse(catalogue), err
}

func (h handler) ListBillersForStaff(ctx context.Context, request billsapi.ListBillersForStaffRequestObject) (billsapi.ListBillersForStaffResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[string](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListAllBillers(ctx, request.Params.Country, pageRequest)
	items := make([]billsapi.Biller, len(page.Items))
	for index, biller := range page.Items {
		items[index] = biller.ToAPI()
	}
	return billsapi.ListBillersForStaff200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h handler) GetBiller(ctx context.Context, request billsapi.GetBillerRequestObject) (billsapi.GetBillerResponseObject, error) {
	biller, err := h.service.GetBiller(ctx, request.BillerID)
	return billsapi.GetBiller200JSONResponse(biller.ToAPI()), err
}

func (h handler) PayBill(ctx context.Context, request billsapi.PayBillRequestObject) (billsapi.PayBillResponseObject, error) {
	transaction, err := h.service.PayBill(ctx, requestctx.GetUserID(ctx), *request.Body)
	return billsapi.PayBill201JSONResponse(transaction.ToAPI()), err
}

func (h handler) ListSavedBillers(ctx context.Context, _ billsapi.ListSavedBillersRequestObject) (billsapi.ListSavedBillersResponseObject, error) {
	savedBillers, err := h.service.ListSavedBillers(ctx, requestctx.GetUserID(ctx))
	items := make([]billsapi.SavedBiller, len(savedBillers))
	for index, saved := range savedBillers {
		items[index] = saved.ToAPI()
	}
	return billsapi.ListSavedBillers200JSONResponse{Items: items}, err
}

func (h handler) RenameSavedBiller(ctx context.Context, request billsapi.RenameSavedBillerRequestObject) (billsapi.RenameSavedBillerResponseObject, error) {
	err := h.service.RenameSavedBiller(ctx, requestctx.GetUserID(ctx), request.SavedBillerID, request.Body.Nickname)
	return billsapi.RenameSavedBiller204Response{}, err
}

func (h handler) DeleteSavedBiller(ctx context.Context, request billsapi.DeleteSavedBillerRequestObject) (billsapi.DeleteSavedBillerResponseObject, error) {
	return billsapi.DeleteSavedBiller204Response{}, h.service.DeleteSavedBiller(ctx, requestctx.GetUserID(ctx), request.SavedBillerID)
}
