package fx

import (
	"context"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of fx.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	fxapi.RegisterHandlers(router, fxapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetExchangeRate(ctx context.Context, request fxapi.GetExchangeRateRequestObject) (fxapi.GetExchangeRateResponseObject, error) {
	rate, err := h.service.GetCurrentRate(ctx, request.SourceCurrency, request.TargetCurrency)
	if err != nil {
		return nil, err
	}
	return fxapi.GetExchangeRate200JSONResponse{
		Rate:       rate.Value.String(),
		FeePercent: h.service.config.FeePercent.String(),
		UpdatedAt:  rate.UpdatedAt,
	}, nil
}

func (h handler) CreateQuote(ctx context.Context, request fxapi.CreateQuoteRequestObject) (fxapi.CreateQuoteResponseObject, error) {
	quote, err := h.service.CreateQuote(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return fxapi.CreateQuote201JSONResponse(quote.ToAPI()), nil
}

func (h handler) ListStoredRates(ctx context.Context, _ fxapi.ListStoredRatesRequestObject) (fxapi.ListStoredRatesResponseObject, error) {
	rates, err := h.service.ListRates(ctx)
	if err != nil {
		return nil, err
	}
	items := make([]fxapi.StoredRate, len(rates))
	for index, rate := range rates {
		items[index] = fxapi.StoredRate{
			Currency:    rate.Currency,
			UnitsPerEur: rate.UnitsPerEUR.String(),
			UpdatedAt:   rate.UpdatedAt,
			IsOutdated:  h.service.isOutdated(rate.UpdatedAt),
		}
	}
	return fxapi.ListStoredRates200JSONResponse{Items: items}, nil
}
