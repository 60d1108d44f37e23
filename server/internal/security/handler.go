package security

import (
	"context"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of security.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	securityapi.RegisterHandlers(router, securityapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetSupport(context.Context, securityapi.GetSupportRequestObject) (securityapi.GetSupportResponseObject, error) {
	var support securityapi.GetSupport200JSONResponse
	if contact := h.service.config.SupportContact; contact != "" {
		support.Contact = &contact
	}
	return support, nil
}

func (h handler) GetSecurityStatus(ctx context.Context, _ securityapi.GetSecurityStatusRequestObject) (securityapi.GetSecurityStatusResponseObject, error) {
	status, err := h.service.GetStatus(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return securityapi.GetSecurityStatus200JSONResponse(status), nil
}

func (h handler) ListDeviceSessions(ctx context.Context, _ securityapi.ListDeviceSessionsRequestObject) (securityapi.ListDeviceSessionsResponseObject, error) {
	current := auth.GetSession(ctx)
	sessions, err := h.service.auth.ListActiveSessions(ctx, current)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(sessions, func(session auth.Session) securityapi.DeviceSession {
		return securityapi.DeviceSession{
			ID:           session.ID,
			DeviceName:   session.DeviceName,
			IsCurrent:    session.ID == current.ID,
			CreatedAt:    session.CreatedAt,
			LastActiveAt: session.LastActiveAt,
		}
	})
	return securityapi.ListDeviceSessions200JSONResponse{Items: items}, nil
}

func (h handler) RevokeOtherSessions(ctx context.Context, _ securityapi.RevokeOtherSessionsRequestObject) (securityapi.RevokeOtherSessionsResponseObject, error) {
	if err := h.service.auth.RevokeOtherSessions(ctx, requestctx.GetUserID(ctx), auth.GetSession(ctx).ID); err != nil {
		return nil, err
	}
	return securityapi.RevokeOtherSessions204Response{}, nil
}

func (h handler) RevokeDeviceSession(ctx context.Context, request securityapi.RevokeDeviceSessionRequestObject) (securityapi.RevokeDeviceSessionResponseObject, error) {
	if err := h.service.auth.RevokeUserSession(ctx, requestctx.GetUserID(ctx), request.SessionID); err != nil {
		return nil, err
	}
	return securityapi.RevokeDeviceSession204Response{}, nil
}

func (h handler) ChangePin(ctx context.Context, request securityapi.ChangePinRequestObject) (securityapi.ChangePinResponseObject, error) {
	if err := h.service.ChangePIN(ctx, auth.GetSession(ctx), request.Body.NewPin); err != nil {
		return nil, err
	}
	return securityapi.ChangePin204Response{}, nil
}

func (h handler) CreateRecoveryCode(ctx context.Context, _ securityapi.CreateRecoveryCodeRequestObject) (securityapi.CreateRecoveryCodeResponseObject, error) {
	code, err := h.service.CreateRecoveryCode(ctx, auth.GetSession(ctx))
	if err != nil {
		return nil, err
	}
	return securityapi.CreateRecoveryCode201JSONResponse{Code: code.FormatGroups()}, nil
}

func (h handler) RequestContactCode(ctx context.Context, request securityapi.RequestContactCodeRequestObject) (securityapi.RequestContactCodeResponseObject, error) {
	challenge, err := h.service.SendContactCode(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return securityapi.RequestContactCode202JSONResponse(challenge), nil
}

func (h handler) ConfirmContactChange(ctx context.Context, request securityapi.ConfirmContactChangeRequestObject) (securityapi.ConfirmContactChangeResponseObject, error) {
	user, err := h.service.ConfirmContactChange(ctx, auth.GetSession(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return securityapi.ConfirmContactChange200JSONResponse(user.ToAPI()), nil
}

func (h handler) FreezeOwnAccount(ctx context.Context, _ securityapi.FreezeOwnAccountRequestObject) (securityapi.FreezeOwnAccountResponseObject, error) {
	if err := h.service.FreezeOwnAccount(ctx, auth.GetSession(ctx)); err != nil {
		return nil, err
	}
	return securityapi.FreezeOwnAccount204Response{}, nil
}

func (h handler) UnfreezeOwnAccount(ctx context.Context, _ securityapi.UnfreezeOwnAccountRequestObject) (securityapi.UnfreezeOwnAccountResponseObject, error) {
	if err := h.service.UnfreezeOwnAccount(ctx, auth.GetSession(ctx)); err != nil {
		return nil, err
	}
	return securityapi.UnfreezeOwnAccount204Response{}, nil
}
