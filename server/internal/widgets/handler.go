package widgets

import (
	"context"

	"tidewire/server/internal/api/widgetsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of widgets.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	widgetsapi.RegisterHandlers(router, widgetsapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) GetWidgetLayout(ctx context.Context, _ widgetsapi.GetWidgetLayoutRequestObject) (widgetsapi.GetWidgetLayoutResponseObject, error) {
	widgets, err := h.service.ListWidgets(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return widgetsapi.GetWidgetLayout200JSONResponse{Widgets: widgets}, nil
}

func (h handler) SaveWidgetLayout(ctx context.Context, request widgetsapi.SaveWidgetLayoutRequestObject) (widgetsapi.SaveWidgetLayoutResponseObject, error) {
	if err := h.service.SaveWidgets(ctx, requestctx.GetUserID(ctx), request.Body.Widgets); err != nil {
		return nil, err
	}
	return widgetsapi.SaveWidgetLayout200JSONResponse(*request.Body), nil
}

func (h handler) GetBalanceHistory(ctx context.Context, _ widgetsapi.GetBalanceHistoryRequestObject) (widgetsapi.GetBalanceHistoryResponseObject, error) {
	history, err := h.service.GetBalanceHistory(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return widgetsapi.GetBalanceHistory200JSONResponse(history), nil
}
