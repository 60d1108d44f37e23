package notifications

import (
	"context"

	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of notifications.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	notificationsapi.RegisterHandlers(router, notificationsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetNotificationPreferences(ctx context.Context, _ notificationsapi.GetNotificationPreferencesRequestObject) (notificationsapi.GetNotificationPreferencesResponseObject, error) {
	preferences, err := h.service.GetPreferences(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return notificationsapi.GetNotificationPreferences200JSONResponse(preferences), nil
}

func (h handler) SetNotificationPreference(ctx context.Context, request notificationsapi.SetNotificationPreferenceRequestObject) (notificationsapi.SetNotificationPreferenceResponseObject, error) {
	if err := h.service.SetPreference(ctx, requestctx.GetUserID(ctx), request.Kind, request.Body.IsEnabled); err != nil {
		return nil, err
	}
	return notificationsapi.SetNotificationPreference204Response{}, nil
}

func (h handler) RegisterPushToken(ctx context.Context, request notificationsapi.RegisterPushTokenRequestObject) (notificationsapi.RegisterPushTokenResponseObject, error) {
	if err := h.service.RegisterPushToken(ctx, requestctx.GetUserID(ctx), auth.GetSession(ctx).ID, *request.Body); err != nil {
		return nil, err
	}
	return notificationsapi.RegisterPushToken204Response{}, nil
}
