// Package realtime serves the WebSocket-only subset of Socket.IO v5. Domains register handlers for
// client events, and publish server events to users on any instance.
package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"tidewire/server/api"
	"tidewire/server/internal/platform/eventbus"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/loadshed"
)

const (
	maxFrameBytes = 64 << 10
	// operationTimeout is below the app's 15 s timeout, so that the app receives the failure.
	operationTimeout = 14 * time.Second
)

// Config holds this package's settings. The event and queue limits apply to each socket.
type Config struct {
	MaxSocketCount   int           `env:"REALTIME_MAX_SOCKETS" envDefault:"50000"`
	EventsPerSecond  int           `env:"REALTIME_EVENTS_PER_SECOND" envDefault:"50"`
	EventBurst       int           `env:"REALTIME_EVENT_BURST" envDefault:"200"`
	MaxQueuedBytes   int           `env:"REALTIME_MAX_QUEUED_BYTES" envDefault:"1048576"`
	ConnectTimeout   time.Duration `env:"REALTIME_CONNECT_TIMEOUT" envDefault:"10s"`
	PingInterval     time.Duration `env:"REALTIME_PING_INTERVAL" envDefault:"25s"`
	PingTimeout      time.Duration `env:"REALTIME_PING_TIMEOUT" envDefault:"20s"`
	PresenceInterval time.Duration `env:"REALTIME_PRESENCE_INTERVAL" envDefault:"15s"`

	// MaxConcurrentEventCount applies to all sockets of the instance together.
	MaxConcurrentEventCount int           `env:"REALTIME_MAX_CONCURRENT_EVENTS" envDefault:"512"`
	SessionCheckInterval    time.Duration `env:"REALTIME_SESSION_CHECK_INTERVAL" envDefault:"5s"`
}

// Client identifies one authenticated socket.
type Client struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	SocketID  uuid.UUID
}

// SessionVerifier returns the user and session that token names, or problem.ErrUnauthenticated.
type SessionVerifier func(ctx context.Context, token string) (Client, error)

// PresenceHook runs on at least one instance after userID has come online or gone offline. Calls
// can overlap, so it reads the current state with IsOnline.
type PresenceHook func(ctx context.Context, userID uuid.UUID) error

// Hub owns the sockets of one instance.
type Hub struct {
	// ConcurrencyLimiter bounds the running event handlers.
	ConcurrencyLimiter *loadshed.Limiter

	config        Config
	contract      *openapi3.T
	bus           *eventbus.Bus
	verifySession SessionVerifier
	logger        *slog.Logger
	registry      *registry
	presence      *presence
	crashDetector *crashDetector

	eventHandlers map[string]eventHandler
	// The heartbeat goroutine reads presenceHooks while wiring may still add to it.
	presenceHookMutex sync.RWMutex
	presenceHooks     []PresenceHook

	stopHeartbeat  chan struct{}
	heartbeatGroup sync.WaitGroup
}

// NewHub validates config and returns a Hub, which must be closed.
func NewHub(config Config, bus *eventbus.Bus, verifySession SessionVerifier, logger *slog.Logger) (*Hub, error) {
	if min(config.MaxSocketCount, config.EventsPerSecond, config.EventBurst, config.MaxQueuedBytes, config.MaxConcurrentEventCount) <= 0 ||
		min(config.ConnectTimeout, config.PingInterval, config.PingTimeout, config.PresenceInterval, config.SessionCheckInterval) <= 0 {
		return nil, errors.New("every REALTIME_ setting must be positive")
	}
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	h := &Hub{
		ConcurrencyLimiter: loadshed.NewLimiter(config.MaxConcurrentEventCount),

		config:        config,
		contract:      contract,
		bus:           bus,
		verifySession: verifySession,
		logger:        logger,
		registry:      newRegistry(),
		presence:      newPresence(bus),
		crashDetector: newCrashDetector(bus),
		eventHandlers: map[string]eventHandler{},
		stopHeartbeat: make(chan struct{}),
	}
	bus.Subscribe(subjectDelivery, h.handleDelivery)
	bus.Subscribe(subjectRevocation, h.handleRevocation)
	// Clients reconnect, which checks their sessions again and makes them read what they missed.
	bus.Subscribe(eventbus.SubjectMessagesLost, func([]byte) { h.registry.abortSockets() })
	h.heartbeatGroup.Go(h.runHeartbeat)
	return h, nil
}

// AddPresenceHook registers hook.
func (h *Hub) AddPresenceHook(hook PresenceHook) {
	h.presenceHookMutex.Lock()
	defer h.presenceHookMutex.Unlock()
	h.presenceHooks = append(h.presenceHooks, hook)
}

// IsOnline reports whether a user or a session has a socket on any instance. It reads only memory.
func (h *Hub) IsOnline(userOrSessionID uuid.UUID) bool {
	return h.presence.isOnline(userOrSessionID)
}

// CountSockets returns the number of open sockets on this instance.
func (h *Hub) CountSockets() int {
	return h.registry.countSockets()
}

// Close closes every transport, so that clients reconnect elsewhere, and waits for running handlers.
func (h *Hub) Close() {
	close(h.stopHeartbeat)
	h.heartbeatGroup.Wait()
	h.registry.close()
	h.crashDetector.publishShutdown()
}

func (h *Hub) connectSocket(s *socket) {
	wasOffline := h.presence.addClient(s.client)
	h.registry.joinRooms(s)
	if wasOffline {
		h.runPresenceHooks(s.client.UserID)
	}
}

func (h *Hub) disconnectSocket(s *socket) {
	h.registry.leaveRooms(s)
	if isOffline := h.presence.removeClient(s.client); isOffline {
		h.runPresenceHooks(s.client.UserID)
	}
}

func (h *Hub) runHeartbeat() {
	ticker := time.NewTicker(h.config.PresenceInterval)
	defer ticker.Stop()
	for {
		select {
		case <-h.stopHeartbeat:
			return
		case <-ticker.C:
			h.crashDetector.publishHeartbeat()
			h.abortSocketsAfterCrash()
			h.presence.renewLeases()
			// Hooks query the database, which must not delay the next renewal.
			userIDs := h.presence.expireLeases()
			h.heartbeatGroup.Go(func() { h.runPresenceHooks(userIDs...) })
		}
	}
}

// abortSocketsAfterCrash makes clients reconnect and read what another instance committed but did not
// publish. While the bus is down, a missing heartbeat indicates no crash.
func (h *Hub) abortSocketsAfterCrash() {
	if !h.bus.IsConnected() {
		return
	}
	if instanceCount := h.crashDetector.expireInstances(); instanceCount > 0 {
		h.logger.Warn("closing sockets after missed instance heartbeats", "instance_count", instanceCount)
		h.registry.abortSockets()
	}
}

func (h *Hub) runPresenceHooks(userIDs ...uuid.UUID) {
	h.presenceHookMutex.RLock()
	hooks := h.presenceHooks
	h.presenceHookMutex.RUnlock()
	for _, userID := range userIDs {
		for _, hook := range hooks {
			// runOperation has logged the error, and a hook has no caller to return it to.
			_ = h.runOperation("presence hook", func(ctx context.Context) error { return hook(ctx, userID) })
		}
	}
}

// runOperation calls run with a deadline, converts a panic to an error, and logs server errors.
func (h *Hub) runOperation(name string, run func(ctx context.Context) error) (err error) {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("handler panicked: %v\n%s", value, debug.Stack())
		}
		if err != nil && httpapi.ConvertToProblem(err).Status >= http.StatusInternalServerError {
			h.logger.ErrorContext(ctx, "socket operation failed", "operation", name, "error", err)
		}
	}()
	return run(ctx)
}
