// Package system serves health checks and the public configuration.
package system

import (
	"context"
	"fmt"
	"time"

	"tidewire/server/internal/api/systemapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/problem"
)

const readinessTimeout = 2 * time.Second

type handler struct {
	db       *database.DB
	features systemapi.FeatureAvailability
}

// RegisterRoutes adds the operations of system.yaml.
func RegisterRoutes(router *httpapi.Router, db *database.DB, features systemapi.FeatureAvailability) {
	systemapi.RegisterHandlers(router, systemapi.NewStrictHandler(handler{db, features}, nil))
}

func (handler) GetLiveness(context.Context, systemapi.GetLivenessRequestObject) (systemapi.GetLivenessResponseObject, error) {
	return systemapi.GetLiveness204Response{}, nil
}

func (h handler) GetReadiness(ctx context.Context, _ systemapi.GetReadinessRequestObject) (systemapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.db.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: ping database: %w", problem.ErrServiceUnavailable, err)
	}
	return systemapi.GetReadiness204Response{}, nil
}

func (h handler) GetConfig(context.Context, systemapi.GetConfigRequestObject) (systemapi.GetConfigResponseObject, error) {
	return systemapi.GetConfig200JSONResponse{Features: h.features}, nil
}
