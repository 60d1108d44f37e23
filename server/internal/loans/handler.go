package loans

import (
	"context"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of loans.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	loansapi.RegisterHandlers(router, loansapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) convertLoan(loan Loan) loansapi.Loan {
	return loan.ToAPI(h.service.clock.Now())
}

func (h handler) GetLoanOverview(ctx context.Context, _ loansapi.GetLoanOverviewRequestObject) (loansapi.GetLoanOverviewResponseObject, error) {
	overview, err := h.service.GetOverview(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return loansapi.GetLoanOverview200JSONResponse(overview), nil
}

func (h handler) PreviewLoan(ctx context.Context, request loansapi.PreviewLoanRequestObject) (loansapi.PreviewLoanResponseObject, error) {
	preview, err := h.service.PreviewLoan(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return loansapi.PreviewLoan200JSONResponse(preview), nil
}

func (h handler) CreateLoan(ctx context.Context, request loansapi.CreateLoanRequestObject) (loansapi.CreateLoanResponseObject, error) {
	loan, err := h.service.CreateLoan(ctx, requestctx.GetUserID(ctx), request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return loansapi.CreateLoan201JSONResponse(h.convertLoan(loan)), nil
}

func (h handler) GetLoan(ctx context.Context, request loansapi.GetLoanRequestObject) (loansapi.GetLoanResponseObject, error) {
	loan, err := h.service.GetLoan(ctx, requestctx.GetUserID(ctx), request.LoanID)
	if err != nil {
		return nil, err
	}
	return loansapi.GetLoan200JSONResponse(h.convertLoan(loan)), nil
}

func (h handler) WithdrawLoan(ctx context.Context, request loansapi.WithdrawLoanRequestObject) (loansapi.WithdrawLoanResponseObject, error) {
	loan, err := h.service.WithdrawLoan(ctx, requestctx.GetUserID(ctx), request.LoanID)
	if err != nil {
		return nil, err
	}
	return loansapi.WithdrawLoan200JSONResponse(h.convertLoan(loan)), nil
}

func (h handler) RepayLoan(ctx context.Context, request loansapi.RepayLoanRequestObject) (loansapi.RepayLoanResponseObject, error) {
	transaction, err := h.service.RepayLoan(ctx, requestctx.GetUserID(ctx), request.LoanID, *request.Body)
	if err != nil {
		return nil, err
	}
	return loansapi.RepayLoan201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) ListConfiguredLoanOffers(ctx context.Context, _ loansapi.ListConfiguredLoanOffersRequestObject) (loansapi.ListConfiguredLoanOffersResponseObject, error) {
	offers, err := h.service.ListOffers(ctx)
	if err != nil {
		return nil, err
	}
	return loansapi.ListConfiguredLoanOffers200JSONResponse{Items: sliceutil.Map(offers, Offer.toStaffAPI)}, nil
}

func (h handler) ListStaffLoans(ctx context.Context, request loansapi.ListStaffLoansRequestObject) (loansapi.ListStaffLoansResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListLoans(ctx, LoanFilter{Status: request.Params.Status, Handle: request.Params.Handle}, pageRequest)
	if err != nil {
		return nil, err
	}
	return loansapi.ListStaffLoans200JSONResponse{Items: page.Items, NextCursor: page.NextCursor}, nil
}

func (h handler) ApproveLoan(ctx context.Context, request loansapi.ApproveLoanRequestObject) (loansapi.ApproveLoanResponseObject, error) {
	loan, err := h.service.ApproveLoan(ctx, request.LoanID)
	if err != nil {
		return nil, err
	}
	return loansapi.ApproveLoan200JSONResponse(h.convertLoan(loan)), nil
}

func (h handler) RejectLoan(ctx context.Context, request loansapi.RejectLoanRequestObject) (loansapi.RejectLoanResponseObject, error) {
	loan, err := h.service.RejectLoan(ctx, request.LoanID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return loansapi.RejectLoan200JSONResponse(h.convertLoan(loan)), nil
}
