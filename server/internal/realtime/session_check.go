package realtime

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
)

const sessionCheckBatchSize = 2000

// RevokedSessionFilter returns those of sessionIDs that are no longer valid.
type RevokedSessionFilter func(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error)

// StartSessionChecks periodically closes the sockets whose revocation never arrived: NATS was
// unreachable for either instance, or the revoking one ended between its commit and its publish.
func (h *Hub) StartSessionChecks(filterRevoked RevokedSessionFilter) {
	h.heartbeatGroup.Go(func() {
		ticker := time.NewTicker(h.config.SessionCheckInterval)
		defer ticker.Stop()
		for {
			select {
			case <-h.stopHeartbeat:
				return
			case <-ticker.C:
				// runOperation has logged the error, and the next tick retries.
				_ = h.runOperation("check sessions", func(ctx context.Context) error { return h.closeRevokedSockets(ctx, filterRevoked) })
			}
		}
	})
}

func (h *Hub) closeRevokedSockets(ctx context.Context, filterRevoked RevokedSessionFilter) error {
	for sessionIDs := range slices.Chunk(h.registry.listSessionIDs(), sessionCheckBatchSize) {
		revokedIDs, err := filterRevoked(ctx, sessionIDs)
		if err != nil {
			return err
		}
		for _, sessionID := range revokedIDs {
			h.handleRevocation(sessionID[:])
		}
	}
	return nil
}
