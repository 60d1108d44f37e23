package staff

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/requestctx"
)

const (
	// RoutePrefix starts the path of every staff operation.
	RoutePrefix = "/staff"

	maxAuditTextBytes      = 8 << 10
	auditCompletionTimeout = 5 * time.Second
)

// SetAuditDetails describes a request whose body is not JSON. It does nothing outside a staff write.
func SetAuditDetails(ctx context.Context, details string) {
	if current := findRequest(ctx); current != nil && current.auditEntry != nil {
		current.auditEntry.Details = details
	}
}

// startAuditEntry commits the entry before the handler runs, so that no write can go unrecorded.
func (s *Service) startAuditEntry(c fiber.Ctx, token Token) (*staffapi.AuditEntry, error) {
	metadata := requestctx.GetMetadata(c.Context())
	entry := &staffapi.AuditEntry{
		ID:        database.NewID(),
		TokenName: token.Name,
		Method:    c.Method(),
		URL:       sanitizeAuditText(c.OriginalURL()),
		RequestID: metadata.RequestID,
		ClientIP:  metadata.ClientIP,
		CreatedAt: s.clock.Now(),
	}
	return entry, s.store.insertAuditEntry(c.Context(), entry)
}

// NewAuditMiddleware adds the body and the response status to the entry that Authenticate started.
func (s *Service) NewAuditMiddleware(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		handlerErr := c.Next()
		current := findRequest(c.Context())
		if current == nil || current.auditEntry == nil {
			return handlerErr
		}
		status := c.Response().StatusCode()
		if handlerErr != nil {
			status = httpapi.ConvertToProblem(handlerErr).Status
		}
		details := current.auditEntry.Details
		if details == "" && c.Is("json") && !c.Request().IsBodyStream() {
			details = string(c.Request().Body())
		}
		ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Context()), auditCompletionTimeout)
		defer cancel()
		// The handler has committed, so a failure here must not turn its response into an error.
		if err := s.store.completeAuditEntry(ctx, current.auditEntry.ID, status, sanitizeAuditText(details)); err != nil {
			logger.ErrorContext(ctx, "audit entry is incomplete", "error", err)
		}
		return handlerErr
	}
}

// ListAuditEntries returns the entries of tokenName, or of every token if it is nil, newest first.
func (s *Service) ListAuditEntries(
	ctx context.Context, tokenName *string, page pagination.Request[pagination.TimeKey],
) (pagination.Page[staffapi.AuditEntry], error) {
	entries, err := s.store.listAuditEntries(ctx, tokenName, page)
	if err != nil {
		return pagination.Page[staffapi.AuditEntry]{}, err
	}
	return pagination.BuildPage(page, entries, func(entry staffapi.AuditEntry) pagination.TimeKey {
		return pagination.TimeKey{Time: entry.CreatedAt, ID: entry.ID}
	})
}

// sanitizeAuditText truncates text and removes what PostgreSQL cannot store.
func sanitizeAuditText(text string) string {
	return strings.ToValidUTF8(strings.ReplaceAll(text[:min(len(text), maxAuditTextBytes)], "\x00", ""), "")
}
