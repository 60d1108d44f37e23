package callbilling

import (
	"context"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of callbilling.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	callbillingapi.RegisterHandlers(router, callbillingapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetCallAccount(ctx context.Context, _ callbillingapi.GetCallAccountRequestObject) (callbillingapi.GetCallAccountResponseObject, error) {
	account, err := h.service.GetAccount(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return callbillingapi.GetCallAccount200JSONResponse(account), nil
}

func (h handler) BuyCallCredit(ctx context.Context, request callbillingapi.BuyCallCreditRequestObject) (callbillingapi.BuyCallCreditResponseObject, error) {
	amount := money.New(request.Body.Currency, request.Body.AmountMinor)
	transaction, err := h.service.BuyCredit(ctx, requestctx.GetUserID(ctx), amount, request.Body.QuoteID)
	if err != nil {
		return nil, err
	}
	return callbillingapi.BuyCallCredit201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) RequestPhoneLink(ctx context.Context, request callbillingapi.RequestPhoneLinkRequestObject) (callbillingapi.RequestPhoneLinkResponseObject, error) {
	challenge, err := h.service.RequestPhoneLink(ctx, requestctx.GetUserID(ctx), request.Body.PhoneNumber)
	if err != nil {
		return nil, err
	}
	return callbillingapi.RequestPhoneLink201JSONResponse(challenge), nil
}

func (h handler) VerifyPhoneLink(ctx context.Context, request callbillingapi.VerifyPhoneLinkRequestObject) (callbillingapi.VerifyPhoneLinkResponseObject, error) {
	link, err := h.service.VerifyPhoneLink(ctx, requestctx.GetUserID(ctx), request.Body.ChallengeID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return callbillingapi.VerifyPhoneLink200JSONResponse(link.ToAPI()), nil
}

func (h handler) UnlinkPhone(ctx context.Context, _ callbillingapi.UnlinkPhoneRequestObject) (callbillingapi.UnlinkPhoneResponseObject, error) {
	if err := h.service.UnlinkPhone(ctx, requestctx.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return callbillingapi.UnlinkPhone204Response{}, nil
}

func (h handler) LookUpCallRate(ctx context.Context, request callbillingapi.LookUpCallRateRequestObject) (callbillingapi.LookUpCallRateResponseObject, error) {
	rate, err := h.service.FindRate(ctx, request.Body.PhoneNumber)
	if err != nil {
		return nil, err
	}
	return callbillingapi.LookUpCallRate200JSONResponse(rate.ToAPI()), nil
}

func (h handler) SearchCallRates(ctx context.Context, request callbillingapi.SearchCallRatesRequestObject) (callbillingapi.SearchCallRatesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[RateKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	var query string
	if request.Params.Query != nil {
		query = *request.Params.Query
	}
	page, err := h.service.SearchRates(ctx, query, pageRequest)
	if err != nil {
		return nil, err
	}
	return callbillingapi.SearchCallRates200JSONResponse{Items: sliceutil.Map(page.Items, Rate.ToAPI), NextCursor: page.NextCursor}, nil
}
