package funding

import (
	"context"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of funding.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	fundingapi.RegisterHandlers(router, fundingapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListCountryRules(ctx context.Context, _ fundingapi.ListCountryRulesRequestObject) (fundingapi.ListCountryRulesResponseObject, error) {
	rules, err := h.service.ListCountryRules(ctx)
	if err != nil {
		return nil, err
	}
	return fundingapi.ListCountryRules200JSONResponse{Items: sliceutil.Map(rules, CountryRule.ToAPI)}, nil
}

func (h handler) ListCountryRulesForStaff(ctx context.Context, _ fundingapi.ListCountryRulesForStaffRequestObject) (fundingapi.ListCountryRulesForStaffResponseObject, error) {
	rules, err := h.service.ListCountryRules(ctx)
	if err != nil {
		return nil, err
	}
	return fundingapi.ListCountryRulesForStaff200JSONResponse{Items: sliceutil.Map(rules, CountryRule.ToAPI)}, nil
}

func (h handler) ListRecentBeneficiaries(ctx context.Context, _ fundingapi.ListRecentBeneficiariesRequestObject) (fundingapi.ListRecentBeneficiariesResponseObject, error) {
	items, err := h.service.ListRecentBeneficiaries(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return fundingapi.ListRecentBeneficiaries200JSONResponse{Items: items}, nil
}

func (h handler) GetFundingAllowance(ctx context.Context, request fundingapi.GetFundingAllowanceRequestObject) (fundingapi.GetFundingAllowanceResponseObject, error) {
	query := request.Params
	remaining, err := h.service.GetRemainingAllowance(ctx, requestctx.GetUserID(ctx), query.Direction, query.Country, query.Currency)
	if err != nil {
		return nil, err
	}
	return fundingapi.GetFundingAllowance200JSONResponse{Remaining: remaining}, nil
}

func (h handler) CreateTopUp(ctx context.Context, request fundingapi.CreateTopUpRequestObject) (fundingapi.CreateTopUpResponseObject, error) {
	transaction, err := h.service.CreatePayment(ctx, requestctx.GetUserID(ctx), fundingapi.FundingDirectionTopup, *request.Body)
	if err != nil {
		return nil, err
	}
	return fundingapi.CreateTopUp201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) CreateCashOut(ctx context.Context, request fundingapi.CreateCashOutRequestObject) (fundingapi.CreateCashOutResponseObject, error) {
	transaction, err := h.service.CreatePayment(ctx, requestctx.GetUserID(ctx), fundingapi.FundingDirectionCashout, *request.Body)
	if err != nil {
		return nil, err
	}
	return fundingapi.CreateCashOut201JSONResponse(transaction.ToAPI()), nil
}
