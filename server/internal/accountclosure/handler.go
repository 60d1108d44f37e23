package accountclosure

import (
	"context"

	"tidewire/server/internal/api/accountclosureapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of accountclosure.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	accountclosureapi.RegisterHandlers(router, accountclosureapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListClosureBlockers(ctx context.Context, _ accountclosureapi.ListClosureBlockersRequestObject) (accountclosureapi.ListClosureBlockersResponseObject, error) {
	blockers, err := h.service.ListBlockers(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return accountclosureapi.ListClosureBlockers200JSONResponse{Items: blockers}, nil
}

func (h handler) CloseAccount(ctx context.Context, _ accountclosureapi.CloseAccountRequestObject) (accountclosureapi.CloseAccountResponseObject, error) {
	if err := h.service.CloseAccount(ctx, requestctx.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return accountclosureapi.CloseAccount204Response{}, nil
}

func (h handler) RefundCallCredit(ctx context.Context, _ accountclosureapi.RefundCallCreditRequestObject) (accountclosureapi.RefundCallCreditResponseObject, error) {
	if err := h.service.callBilling.ReturnCredit(ctx, requestctx.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return accountclosureapi.RefundCallCredit204Response{}, nil
}
