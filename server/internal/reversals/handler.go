package reversals

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/reversalsapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/sliceutil"
)

// verificationTimeout replaces the request timeout, because verification reads every entry.
const verificationTimeout = 5 * time.Minute

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of reversals.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	reversalsapi.RegisterHandlers(router, reversalsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) FindTransactions(ctx context.Context, request reversalsapi.FindTransactionsRequestObject) (reversalsapi.FindTransactionsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.FindTransactions(ctx, request.Params.Reference, request.Params.Handle, pageRequest)
	if err != nil {
		return nil, err
	}
	userIDs := sliceutil.Map(page.Items, func(transaction ledger.Transaction) uuid.UUID { return transaction.UserID })
	summaries, err := h.service.users.GetSummaries(ctx, userIDs)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(page.Items, func(transaction ledger.Transaction) reversalsapi.StaffTransaction {
		return reversalsapi.StaffTransaction{User: summaries[transaction.UserID], Transaction: transaction.ToAPI()}
	})
	return reversalsapi.FindTransactions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h handler) ReverseTransaction(ctx context.Context, request reversalsapi.ReverseTransactionRequestObject) (reversalsapi.ReverseTransactionResponseObject, error) {
	transaction, err := h.service.ReverseTransaction(ctx, request.TransactionID)
	if err != nil {
		return nil, err
	}
	return reversalsapi.ReverseTransaction200JSONResponse(transaction.ToAPI()), nil
}

func (h handler) ListLedgerViolations(ctx context.Context, _ reversalsapi.ListLedgerViolationsRequestObject) (reversalsapi.ListLedgerViolationsResponseObject, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), verificationTimeout)
	defer cancel()
	violations, err := h.service.ledger.ListViolations(ctx)
	if err != nil {
		return nil, err
	}
	return reversalsapi.ListLedgerViolations200JSONResponse{Items: append([]string{}, violations...)}, nil
}
