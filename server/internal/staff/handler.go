package staff

import (
	"context"

	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of staff.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	staffapi.RegisterHandlers(router, staffapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListStaffTokens(ctx context.Context, _ staffapi.ListStaffTokensRequestObject) (staffapi.ListStaffTokensResponseObject, error) {
	tokens, err := h.service.ListTokens(ctx)
	if err != nil {
		return nil, err
	}
	return staffapi.ListStaffTokens200JSONResponse{Items: sliceutil.Map(tokens, Token.ToAPI)}, nil
}

func (h handler) CreateStaffToken(ctx context.Context, request staffapi.CreateStaffTokenRequestObject) (staffapi.CreateStaffTokenResponseObject, error) {
	secret := GenerateSecret()
	if err := h.service.CreateToken(ctx, request.Body.Name, secret); err != nil {
		return nil, err
	}
	return staffapi.CreateStaffToken201JSONResponse{Name: request.Body.Name, Secret: secret}, nil
}

func (h handler) RevokeStaffToken(ctx context.Context, request staffapi.RevokeStaffTokenRequestObject) (staffapi.RevokeStaffTokenResponseObject, error) {
	token, err := h.service.RevokeToken(ctx, request.TokenName)
	if err != nil {
		return nil, err
	}
	return staffapi.RevokeStaffToken200JSONResponse(token.ToAPI()), nil
}

func (h handler) ListAuditEntries(ctx context.Context, request staffapi.ListAuditEntriesRequestObject) (staffapi.ListAuditEntriesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.service.ListAuditEntries(ctx, request.Params.Token, pageRequest)
	if err != nil {
		return nil, err
	}
	return staffapi.ListAuditEntries200JSONResponse{Items: page.Items, NextCursor: page.NextCursor}, nil
}
