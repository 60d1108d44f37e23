// Package logging adds the request ID to structured log records.
package logging

import (
	"context"
	"log/slog"

	"tidewire/server/internal/platform/requestctx"
)

// NewLogger returns a logger whose Context methods add the request_id attribute.
func NewLogger(handler slog.Handler) *slog.Logger {
	return slog.New(requestIDHandler{handler})
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID := requestctx.GetMetadata(ctx).RequestID; requestID != "" {
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

func (h requestIDHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return requestIDHandler{h.Handler.WithAttrs(attributes)}
}

func (h requestIDHandler) WithGroup(name string) slog.Handler {
	return requestIDHandler{h.Handler.WithGroup(name)}
}
