package avatars

import (
	"context"

	"tidewire/server/internal/api/avatarsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of avatars.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	avatarsapi.RegisterHandlers(router, avatarsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) SetAvatar(ctx context.Context, request avatarsapi.SetAvatarRequestObject) (avatarsapi.SetAvatarResponseObject, error) {
	user, err := h.service.ReplaceAvatar(ctx, requestctx.GetUserID(ctx), &request.Body.FileID)
	if err != nil {
		return nil, err
	}
	return avatarsapi.SetAvatar200JSONResponse(user.ToAPI()), nil
}

func (h handler) RemoveAvatar(ctx context.Context, _ avatarsapi.RemoveAvatarRequestObject) (avatarsapi.RemoveAvatarResponseObject, error) {
	user, err := h.service.ReplaceAvatar(ctx, requestctx.GetUserID(ctx), nil)
	if err != nil {
		return nil, err
	}
	return avatarsapi.RemoveAvatar200JSONResponse(user.ToAPI()), nil
}
