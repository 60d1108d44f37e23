package auth

import (
	"context"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/httpapi"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of auth.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	authapi.RegisterHandlers(router, authapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) RequestSignInCode(ctx context.Context, request authapi.RequestSignInCodeRequestObject) (authapi.RequestSignInCodeResponseObject, error) {
	contact, err := ParseContact(request.Body.Channel, request.Body.Destination)
	if err != nil {
		return nil, err
	}
	challenge, err := h.service.SendCode(ctx, CodeScope{Purpose: PurposeSignIn}, contact, request.Body.Language)
	if err != nil {
		return nil, err
	}
	return authapi.RequestSignInCode202JSONResponse(challenge), nil
}

func (h handler) VerifySignInCode(ctx context.Context, request authapi.VerifySignInCodeRequestObject) (authapi.VerifySignInCodeResponseObject, error) {
	session, err := h.service.VerifySignInCode(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return authapi.VerifySignInCode200JSONResponse(session), nil
}

func (h handler) GetHandleAvailability(ctx context.Context, request authapi.GetHandleAvailabilityRequestObject) (authapi.GetHandleAvailabilityResponseObject, error) {
	isAvailable, err := h.service.users.IsHandleAvailable(ctx, GetSession(ctx).ID, request.Handle)
	if err != nil {
		return nil, err
	}
	return authapi.GetHandleAvailability200JSONResponse{IsAvailable: isAvailable}, nil
}

func (h handler) RegisterAccount(ctx context.Context, request authapi.RegisterAccountRequestObject) (authapi.RegisterAccountResponseObject, error) {
	user, err := h.service.RegisterAccount(ctx, GetSession(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return authapi.RegisterAccount201JSONResponse(user.ToAPI()), nil
}

func (h handler) VerifySessionPin(ctx context.Context, request authapi.VerifySessionPinRequestObject) (authapi.VerifySessionPinResponseObject, error) {
	user, err := h.service.CompleteSignIn(ctx, GetSession(ctx), request.Body.Pin)
	if err != nil {
		return nil, err
	}
	return authapi.VerifySessionPin200JSONResponse(user.ToAPI()), nil
}

func (h handler) EnrollDeviceKey(ctx context.Context, request authapi.EnrollDeviceKeyRequestObject) (authapi.EnrollDeviceKeyResponseObject, error) {
	if err := h.service.EnrollDeviceKey(ctx, GetSession(ctx), *request.Body); err != nil {
		return nil, err
	}
	return authapi.EnrollDeviceKey204Response{}, nil
}

func (h handler) RevokeDeviceKey(ctx context.Context, _ authapi.RevokeDeviceKeyRequestObject) (authapi.RevokeDeviceKeyResponseObject, error) {
	if err := h.service.RevokeDeviceKey(ctx, GetSession(ctx).ID); err != nil {
		return nil, err
	}
	return authapi.RevokeDeviceKey204Response{}, nil
}

func (h handler) RevokeCurrentSession(ctx context.Context, _ authapi.RevokeCurrentSessionRequestObject) (authapi.RevokeCurrentSessionResponseObject, error) {
	if err := h.service.RevokeSession(ctx, GetSession(ctx).ID); err != nil {
		return nil, err
	}
	return authapi.RevokeCurrentSession204Response{}, nil
}
