package wallet

import (
	"context"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
	ledger  *ledger.Service
}

// RegisterRoutes adds the operations of wallet.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	walletapi.RegisterHandlers(router, walletapi.NewStrictHandler(handler{service, service.ledger}, nil))
}

func (h handler) GetWallet(ctx context.Context, _ walletapi.GetWalletRequestObject) (walletapi.GetWalletResponseObject, error) {
	wallet, err := h.service.GetWallet(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return walletapi.GetWallet200JSONResponse(wallet), nil
}

func (h handler) OpenBalance(ctx context.Context, request walletapi.OpenBalanceRequestObject) (walletapi.OpenBalanceResponseObject, error) {
	wallet, err := h.service.OpenBalance(ctx, requestctx.GetUserID(ctx), request.Currency)
	if err != nil {
		return nil, err
	}
	return walletapi.OpenBalance200JSONResponse(wallet), nil
}

func (h handler) ListTransactions(ctx context.Context, request walletapi.ListTransactionsRequestObject) (walletapi.ListTransactionsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	filter := ledger.TransactionFilter{
		UserID:   requestctx.GetUserID(ctx),
		Currency: request.Params.Currency,
		Type:     request.Params.Type,
	}
	if request.Params.Search != nil {
		filter.Search = *request.Params.Search
	}
	page, err := h.ledger.ListTransactions(ctx, filter, pageRequest)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(page.Items, func(transaction ledger.Transaction) walletapi.Transaction { return transaction.ToAPI() })
	return walletapi.ListTransactions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h handler) GetTransaction(ctx context.Context, request walletapi.GetTransactionRequestObject) (walletapi.GetTransactionResponseObject, error) {
	transaction, err := h.ledger.GetTransaction(ctx, requestctx.GetUserID(ctx), request.TransactionID)
	if err != nil {
		return nil, err
	}
	return walletapi.GetTransaction200JSONResponse(transaction.ToAPI()), nil
}
