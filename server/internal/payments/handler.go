package payments

import (
	"context"

	"tidewire/server/internal/api/paymentsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of payments.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	paymentsapi.RegisterHandlers(router, paymentsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ResolvePayment(ctx context.Context, request paymentsapi.ResolvePaymentRequestObject) (paymentsapi.ResolvePaymentResponseObject, error) {
	resolution, err := h.service.ResolvePayment(ctx, requestctx.GetUserID(ctx), request.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	response := paymentsapi.ResolvePayment200JSONResponse{Outcome: resolution.Outcome}
	if resolution.Transaction != nil {
		response.Transaction = new(resolution.Transaction.ToAPI())
	}
	if resolution.Problem != nil {
		response.Problem = new(resolution.Problem.ToAPI())
	}
	return response, nil
}
