package merchants

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of merchants.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	merchantsapi.RegisterHandlers(router, merchantsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) LookUpMerchant(ctx context.Context, request merchantsapi.LookUpMerchantRequestObject) (merchantsapi.LookUpMerchantResponseObject, error) {
	checkout, err := h.service.LookUpMerchant(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return merchantsapi.LookUpMerchant200JSONResponse(checkout), nil
}

func (h handler) CreatePurchase(ctx context.Context, request merchantsapi.CreatePurchaseRequestObject) (merchantsapi.CreatePurchaseResponseObject, error) {
	transaction, err := h.service.CreatePurchase(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return merchantsapi.CreatePurchase201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) ListMerchantAccounts(ctx context.Context, request merchantsapi.ListMerchantAccountsRequestObject) (merchantsapi.ListMerchantAccountsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[uuid.UUID](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListMerchantAccounts(ctx, request.Params.Search, pageRequest)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(page.Items, MerchantAccount.ToAPI)
	return merchantsapi.ListMerchantAccounts200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h handler) CreateMerchant(ctx context.Context, request merchantsapi.CreateMerchantRequestObject) (merchantsapi.CreateMerchantResponseObject, error) {
	merchant, err := h.service.CreateMerchant(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return merchantsapi.CreateMerchant201JSONResponse(merchant.ToAPI()), nil
}

func (h handler) UpdateMerchant(ctx context.Context, request merchantsapi.UpdateMerchantRequestObject) (merchantsapi.UpdateMerchantResponseObject, error) {
	merchant, err := h.service.SetSuspended(ctx, request.MerchantCode, request.Body.IsSuspended)
	if err != nil {
		return nil, err
	}
	return merchantsapi.UpdateMerchant200JSONResponse(merchant.ToAPI()), nil
}

func (h handler) CreateMerchantQRCode(ctx context.Context, request merchantsapi.CreateMerchantQRCodeRequestObject) (merchantsapi.CreateMerchantQRCodeResponseObject, error) {
	payload, err := h.service.CreateQRPayload(ctx, request.MerchantCode, *request.Body)
	if err != nil {
		return nil, err
	}
	return merchantsapi.CreateMerchantQRCode201JSONResponse{Payload: payload}, nil
}

func (h handler) SettleMerchant(ctx context.Context, request merchantsapi.SettleMerchantRequestObject) (merchantsapi.SettleMerchantResponseObject, error) {
	settlement, err := h.service.SettleMerchant(ctx, request.MerchantCode, request.Body.Reference)
	if err != nil {
		return nil, err
	}
	return merchantsapi.SettleMerchant200JSONResponse(settlement), nil
}
