package bills

import (
	"context"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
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
	if err != nil {
		return nil, err
	}
	return billsapi.ListBillers200JSONResponse(catalogue), nil
}

func (h handler) ListBillersForStaff(ctx context.Context, request billsapi.ListBillersForStaffRequestObject) (billsapi.ListBillersForStaffResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[string](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListAllBillers(ctx, request.Params.Country, pageRequest)
	if err != nil {
		return nil, err
	}
	return billsapi.ListBillersForStaff200JSONResponse{Items: sliceutil.Map(page.Items, Biller.ToAPI), NextCursor: page.NextCursor}, nil
}

func (h handler) GetBiller(ctx context.Context, request billsapi.GetBillerRequestObject) (billsapi.GetBillerResponseObject, error) {
	biller, err := h.service.GetBiller(ctx, request.BillerID)
	if err != nil {
		return nil, err
	}
	return billsapi.GetBiller200JSONResponse(biller.ToAPI()), nil
}

func (h handler) PayBill(ctx context.Context, request billsapi.PayBillRequestObject) (billsapi.PayBillResponseObject, error) {
	transaction, err := h.service.PayBill(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return billsapi.PayBill201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) ListSavedBillers(ctx context.Context, _ billsapi.ListSavedBillersRequestObject) (billsapi.ListSavedBillersResponseObject, error) {
	savedBillers, err := h.service.ListSavedBillers(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return billsapi.ListSavedBillers200JSONResponse{Items: sliceutil.Map(savedBillers, SavedBiller.ToAPI)}, nil
}

func (h handler) RenameSavedBiller(ctx context.Context, request billsapi.RenameSavedBillerRequestObject) (billsapi.RenameSavedBillerResponseObject, error) {
	if err := h.service.RenameSavedBiller(ctx, requestctx.GetUserID(ctx), request.SavedBillerID, request.Body.Nickname); err != nil {
		return nil, err
	}
	return billsapi.RenameSavedBiller204Response{}, nil
}

func (h handler) DeleteSavedBiller(ctx context.Context, request billsapi.DeleteSavedBillerRequestObject) (billsapi.DeleteSavedBillerResponseObject, error) {
	if err := h.service.DeleteSavedBiller(ctx, requestctx.GetUserID(ctx), request.SavedBillerID); err != nil {
		return nil, err
	}
	return billsapi.DeleteSavedBiller204Response{}, nil
}
