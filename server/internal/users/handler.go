package users

import (
	"context"

	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of users.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	usersapi.RegisterHandlers(router, usersapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetProfile(ctx context.Context, _ usersapi.GetProfileRequestObject) (usersapi.GetProfileResponseObject, error) {
	user, err := h.service.GetUser(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return usersapi.GetProfile200JSONResponse(user.ToAPI()), nil
}

func (h handler) UpdateProfile(ctx context.Context, request usersapi.UpdateProfileRequestObject) (usersapi.UpdateProfileResponseObject, error) {
	user, err := h.service.UpdateUser(ctx, requestctx.GetUserID(ctx), func(user *User) {
		assignIfPresent(&user.DisplayName, request.Body.DisplayName)
		assignIfPresent(&user.HomeCountry, request.Body.HomeCountry)
		assignIfPresent(&user.TimeZone, request.Body.TimeZone)
		assignIfPresent(&user.Language, request.Body.Language)
		assignIfPresent(&user.DisplayCurrency, request.Body.DisplayCurrency)
	})
	if err != nil {
		return nil, err
	}
	return usersapi.UpdateProfile200JSONResponse(user.ToAPI()), nil
}

func (h handler) LookUpUser(ctx context.Context, request usersapi.LookUpUserRequestObject) (usersapi.LookUpUserResponseObject, error) {
	summary, err := h.service.LookUpUser(ctx, requestctx.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return usersapi.LookUpUser200JSONResponse(summary), nil
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
