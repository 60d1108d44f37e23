package realtime

import (
	"context"
	"encoding/binary"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/realtimeapi"
	"tidewire/server/internal/platform/database"
)

const (
	subjectDelivery   = "realtime.delivery"
	subjectRevocation = "realtime.revocation"

	// A delivery is the excluded session ID, a 32-bit room count, the room IDs and the frame.
	idByteCount             = len(uuid.UUID{})
	deliveryHeaderByteCount = idByteCount + 4
)

// PublishToUsers sends an event to every device of userIDs, once the transaction in ctx has
// committed. Delivery is at most once: a device that is offline reads the state when it connects.
func (h *Hub) PublishToUsers(ctx context.Context, userIDs []uuid.UUID, eventName string, payload any) {
	h.publishToRooms(ctx, userIDs, uuid.Nil, eventName, payload)
}

// PublishToOtherSessions is PublishToUsers without the device of excludedSessionID.
func (h *Hub) PublishToOtherSessions(ctx context.Context, userIDs []uuid.UUID, excludedSessionID uuid.UUID, eventName string, payload any) {
	h.publishToRooms(ctx, userIDs, excludedSessionID, eventName, payload)
}

// PublishToSession is PublishToUsers for one device.
func (h *Hub) PublishToSession(ctx context.Context, sessionID uuid.UUID, eventName string, payload any) {
	h.publishToRooms(ctx, []uuid.UUID{sessionID}, uuid.Nil, eventName, payload)
}

// InvalidateQueries makes the devices of userID refetch the queries whose keys start with one of roots.
func (h *Hub) InvalidateQueries(ctx context.Context, userID uuid.UUID, roots ...string) {
	h.PublishToUsers(ctx, []uuid.UUID{userID}, "queries:invalidate", realtimeapi.QueryInvalidation{Roots: roots})
}

// DisconnectSession closes the sockets of a revoked session on every instance.
func (h *Hub) DisconnectSession(ctx context.Context, sessionID uuid.UUID) {
	database.AfterCommit(ctx, func(context.Context) { h.bus.Publish(subjectRevocation, sessionID[:]) })
}

func (h *Hub) publishToRooms(ctx context.Context, roomIDs []uuid.UUID, excludedSessionID uuid.UUID, eventName string, payload any) {
	if len(roomIDs) == 0 {
		return
	}
	frame, err := encodeFrame(prefixEvent, []any{eventName, payload})
	if err != nil {
		h.logger.ErrorContext(ctx, "event dropped", "event", eventName, "error", err)
		return
	}
	delivery := make([]byte, 0, deliveryHeaderByteCount+len(roomIDs)*idByteCount+len(frame))
	delivery = append(delivery, excludedSessionID[:]...)
	delivery = binary.BigEndian.AppendUint32(delivery, uint32(len(roomIDs)))
	for _, roomID := range roomIDs {
		delivery = append(delivery, roomID[:]...)
	}
	delivery = append(delivery, frame...)
	database.AfterCommit(ctx, func(context.Context) { h.bus.Publish(subjectDelivery, delivery) })
}

// handleDelivery queues the same frame, without a copy, on each addressed socket of this instance.
func (h *Hub) handleDelivery(delivery []byte) {
	if len(delivery) < deliveryHeaderByteCount {
		return
	}
	excludedSessionID := uuid.UUID(delivery[:idByteCount])
	frameOffset := deliveryHeaderByteCount + int(binary.BigEndian.Uint32(delivery[idByteCount:]))*idByteCount
	if len(delivery) < frameOffset {
		return
	}
	for roomID := range slices.Chunk(delivery[deliveryHeaderByteCount:frameOffset], idByteCount) {
		h.registry.visitRoom(uuid.UUID(roomID), func(s *socket) {
			if s.client.SessionID != excludedSessionID {
				s.sendFrame(delivery[frameOffset:])
			}
		})
	}
}

func (h *Hub) handleRevocation(sessionID []byte) {
	if len(sessionID) != idByteCount {
		return
	}
	h.registry.visitRoom(uuid.UUID(sessionID), func(s *socket) {
		s.sendFrame([]byte(prefixDisconnect))
		s.closeAfterFlush()
	})
}
