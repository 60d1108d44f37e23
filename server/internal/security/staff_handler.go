package security

import (
	"context"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/pagination"
)

func (h handler) ListPinResets(ctx context.Context, request securityapi.ListPinResetsRequestObject) (securityapi.ListPinResetsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListResets(ctx, pageRequest)
	if err != nil {
		return nil, err
	}
	return securityapi.ListPinResets200JSONResponse(page), nil
}

func (h handler) ApprovePinReset(ctx context.Context, request securityapi.ApprovePinResetRequestObject) (securityapi.ApprovePinResetResponseObject, error) {
	reset, err := h.service.ApproveReset(ctx, auth.ParseReadableCode(request.Reference))
	if err != nil {
		return nil, err
	}
	return securityapi.ApprovePinReset200JSONResponse(reset), nil
}

func (h handler) RejectPinReset(ctx context.Context, request securityapi.RejectPinResetRequestObject) (securityapi.RejectPinResetResponseObject, error) {
	if err := h.service.RejectReset(ctx, auth.ParseReadableCode(request.Reference)); err != nil {
		return nil, err
	}
	return securityapi.RejectPinReset204Response{}, nil
}

func (h handler) FreezeAccount(ctx context.Context, request securityapi.FreezeAccountRequestObject) (securityapi.FreezeAccountResponseObject, error) {
	if err := h.service.FreezeAccount(ctx, request.Handle); err != nil {
		return nil, err
	}
	return securityapi.FreezeAccount204Response{}, nil
}

func (h handler) UnfreezeAccount(ctx context.Context, request securityapi.UnfreezeAccountRequestObject) (securityapi.UnfreezeAccountResponseObject, error) {
	if err := h.service.UnfreezeAccount(ctx, request.Handle); err != nil {
		return nil, err
	}
	return securityapi.UnfreezeAccount204Response{}, nil
}

func (h handler) RevokeAccountSessions(ctx context.Context, request securityapi.RevokeAccountSessionsRequestObject) (securityapi.RevokeAccountSessionsResponseObject, error) {
	if err := h.service.RevokeAccountSessions(ctx, request.Handle); err != nil {
		return nil, err
	}
	return securityapi.RevokeAccountSessions204Response{}, nil
}
