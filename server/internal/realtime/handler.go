package realtime

import (
	"sync"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/problem"
)

const writeBufferBytes = 4 << 10

// RegisterRoutes adds the operation of realtime.yaml. Any origin may connect, because the token
// travels in a packet and never in a cookie.
func RegisterRoutes(router *httpapi.Router, hub *Hub) {
	upgrade := websocket.New(hub.serveConnection, websocket.Config{WriteBufferSize: writeBufferBytes, WriteBufferPool: &sync.Pool{}})
	router.Get("/socket.io", func(c fiber.Ctx) error {
		if hub.CountSockets() >= hub.config.MaxSocketCount {
			return problem.ErrServiceUnavailable.WithDetail("instance has reached REALTIME_MAX_SOCKETS")
		}
		return upgrade(c)
	})
}
