package transfers

import (
	"context"

	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of transfers.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	transfersapi.RegisterHandlers(router, transfersapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) CreateTransfer(ctx context.Context, request transfersapi.CreateTransferRequestObject) (transfersapi.CreateTransferResponseObject, error) {
	transfer := Transfer{
		SenderID:    requestctx.GetUserID(ctx),
		RecipientID: request.Body.RecipientID,
		Amount:      money.New(request.Body.Currency, request.Body.AmountMinor),
		QuoteID:     request.Body.QuoteID,
	}
	if request.Body.Note != nil {
		transfer.Note = *request.Body.Note
	}
	transaction, err := h.service.CreateTransfer(ctx, transfer)
	if err != nil {
		return nil, err
	}
	return transfersapi.CreateTransfer201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) CreateExchange(ctx context.Context, request transfersapi.CreateExchangeRequestObject) (transfersapi.CreateExchangeResponseObject, error) {
	transaction, err := h.service.CreateExchange(ctx, requestctx.GetUserID(ctx), request.Body.QuoteID)
	if err != nil {
		return nil, err
	}
	return transfersapi.CreateExchange201JSONResponse(transaction.ToAPI()), nil
}

func (h handler) ListRecentRecipients(ctx context.Context, _ transfersapi.ListRecentRecipientsRequestObject) (transfersapi.ListRecentRecipientsResponseObject, error) {
	recipients, err := h.service.ListRecentRecipients(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return transfersapi.ListRecentRecipients200JSONResponse{Items: recipients}, nil
}
