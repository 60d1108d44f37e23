package security

import (
	"context"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/requestctx"
)

func (h handler) RequestPinResetCode(ctx context.Context, request securityapi.RequestPinResetCodeRequestObject) (securityapi.RequestPinResetCodeResponseObject, error) {
	challenge, err := h.service.SendResetCode(ctx, requestctx.GetUserID(ctx), request.Body.Channel)
	if err != nil {
		return nil, err
	}
	return securityapi.RequestPinResetCode202JSONResponse(challenge), nil
}

func (h handler) VerifyPinResetCode(ctx context.Context, request securityapi.VerifyPinResetCodeRequestObject) (securityapi.VerifyPinResetCodeResponseObject, error) {
	if err := h.service.VerifyResetCode(ctx, auth.GetSession(ctx), *request.Body); err != nil {
		return nil, err
	}
	return securityapi.VerifyPinResetCode204Response{}, nil
}

func (h handler) ResetPinWithDeviceKey(ctx context.Context, request securityapi.ResetPinWithDeviceKeyRequestObject) (securityapi.ResetPinWithDeviceKeyResponseObject, error) {
	user, err := h.service.ResetPINWithDeviceKey(ctx, auth.GetSession(ctx), request.Body.NewPin)
	if err != nil {
		return nil, err
	}
	return securityapi.ResetPinWithDeviceKey200JSONResponse(user.ToAPI()), nil
}

func (h handler) ResetPinWithRecoveryCode(ctx context.Context, request securityapi.ResetPinWithRecoveryCodeRequestObject) (securityapi.ResetPinWithRecoveryCodeResponseObject, error) {
	user, err := h.service.ResetPINWithRecoveryCode(ctx, auth.GetSession(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return securityapi.ResetPinWithRecoveryCode200JSONResponse(user.ToAPI()), nil
}

func (h handler) RequestPinReset(ctx context.Context, request securityapi.RequestPinResetRequestObject) (securityapi.RequestPinResetResponseObject, error) {
	receipt, err := h.service.RequestReset(ctx, auth.GetSession(ctx), request.Body.NewPin)
	if err != nil {
		return nil, err
	}
	return securityapi.RequestPinReset201JSONResponse(receipt), nil
}

func (h handler) CancelPinResets(ctx context.Context, _ securityapi.CancelPinResetsRequestObject) (securityapi.CancelPinResetsResponseObject, error) {
	if err := h.service.CancelResets(ctx, auth.GetSession(ctx)); err != nil {
		return nil, err
	}
	return securityapi.CancelPinResets204Response{}, nil
}
