// Package requestctx carries the values that middleware establishes for one request.
package requestctx

import (
	"context"

	"github.com/google/uuid"
)

type (
	metadataKey    struct{}
	userIDKey      struct{}
	idempotencyKey struct{}
)

// Metadata identifies a request and its origin.
type Metadata struct {
	RequestID string
	ClientIP  string
}

// Idempotency identifies one attempt of an operation and the request that it was made with.
type Idempotency struct {
	Key         uuid.UUID
	RequestHash []byte
}

// WithMetadata returns a context that carries metadata.
func WithMetadata(ctx context.Context, metadata Metadata) context.Context {
	return context.WithValue(ctx, metadataKey{}, metadata)
}

// GetMetadata returns the zero value outside a request.
func GetMetadata(ctx context.Context) Metadata {
	metadata, _ := ctx.Value(metadataKey{}).(Metadata)
	return metadata
}

// WithUserID returns a context that is authenticated as userID.
func WithUserID(ctx context.Context, userID uuid.UUID) context.Context {
	return context.WithValue(ctx, userIDKey{}, userID)
}

// GetUserID returns the authenticated user. It panics on a route without the `session` scheme.
func GetUserID(ctx context.Context) uuid.UUID {
	userID, ok := ctx.Value(userIDKey{}).(uuid.UUID)
	if !ok {
		panic("ctx has no user ID: the operation must require the session security scheme")
	}
	return userID
}

// WithIdempotency returns a context that carries idempotency.
func WithIdempotency(ctx context.Context, idempotency Idempotency) context.Context {
	return context.WithValue(ctx, idempotencyKey{}, idempotency)
}

// GetIdempotency reports false if the request has no Idempotency-Key.
func GetIdempotency(ctx context.Context) (Idempotency, bool) {
	idempotency, ok := ctx.Value(idempotencyKey{}).(Idempotency)
	return idempotency, ok
}
