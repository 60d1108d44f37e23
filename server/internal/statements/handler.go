package statements

import (
	"bytes"
	"context"

	"tidewire/server/internal/api/statementsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of statements.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	statementsapi.RegisterHandlers(router, statementsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetStatementSummary(ctx context.Context, request statementsapi.GetStatementSummaryRequestObject) (statementsapi.GetStatementSummaryResponseObject, error) {
	summary, err := h.service.GetSummary(ctx, newRequest(ctx, request.Params))
	if err != nil {
		return nil, err
	}
	return statementsapi.GetStatementSummary200JSONResponse(summary), nil
}

func (h handler) ExportStatement(ctx context.Context, request statementsapi.ExportStatementRequestObject) (statementsapi.ExportStatementResponseObject, error) {
	content, err := h.service.ExportCSV(ctx, newRequest(ctx, statementsapi.GetStatementSummaryParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return statementsapi.ExportStatement200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func (h handler) GetMonthlySpending(ctx context.Context, request statementsapi.GetMonthlySpendingRequestObject) (statementsapi.GetMonthlySpendingResponseObject, error) {
	spending, err := h.service.GetSpending(ctx, requestctx.GetUserID(ctx), request.Params.Currency, request.Params.LastMonth)
	if err != nil {
		return nil, err
	}
	return statementsapi.GetMonthlySpending200JSONResponse(spending), nil
}

func newRequest(ctx context.Context, params statementsapi.GetStatementSummaryParams) Request {
	return Request{UserID: requestctx.GetUserID(ctx), Currency: params.Currency, FirstDate: params.FirstDate.Time, LastDate: params.LastDate.Time}
}
