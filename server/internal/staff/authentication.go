package staff

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/platform/httpapi"
)

type requestKey struct{}

type staffRequest struct {
	token Token
	// auditEntry is nil for a read.
	auditEntry *staffapi.AuditEntry
}

// Authenticate implements the `staff` security scheme, and starts the audit entry of a write.
func (s *Service) Authenticate(c fiber.Ctx) (context.Context, error) {
	token, err := s.store.getActiveToken(c.Context(), hashSecret(httpapi.GetBearerToken(c)))
	if err != nil {
		return nil, err
	}
	current := &staffRequest{token: token}
	if !fiber.IsMethodSafe(c.Method()) {
		if current.auditEntry, err = s.startAuditEntry(c, token); err != nil {
			return nil, err
		}
	}
	return context.WithValue(c.Context(), requestKey{}, current), nil
}

func findRequest(ctx context.Context) *staffRequest {
	current, _ := ctx.Value(requestKey{}).(*staffRequest)
	return current
}
