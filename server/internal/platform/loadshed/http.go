package loadshed

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"tidewire/server/internal/platform/httpapi"
)

const (
	// prefetchedBodyBytes is how much of a body fasthttp reads before it calls a handler.
	prefetchedBodyBytes  = 8 << 10
	chunkedContentLength = -1
)

// Config holds the HTTP limits of one instance.
type Config struct {
	// MaxConnectionCount includes idle connections, and excludes upgraded sockets.
	MaxConnectionCount int `env:"HTTP_MAX_CONNECTIONS" envDefault:"10000"`
	MaxRequestCount    int `env:"HTTP_MAX_CONCURRENT_REQUESTS" envDefault:"512"`
	MaxUploadCount     int `env:"HTTP_MAX_CONCURRENT_UPLOADS" envDefault:"128"`
}

// HTTPLimiters separates requests whose body is still arriving from the others, so that slow
// senders cannot take the permits of payments and reads.
type HTTPLimiters struct {
	Requests *Limiter
	Uploads  *Limiter
}

// LimitServer applies config to the routes that are added to server afterwards.
func LimitServer(server *fiber.App, config Config) HTTPLimiters {
	limiters := HTTPLimiters{Requests: NewLimiter(config.MaxRequestCount), Uploads: NewLimiter(config.MaxUploadCount)}
	server.Server().Concurrency = config.MaxConnectionCount
	server.Use(limiters.handleRequest)
	return limiters
}

func (l HTTPLimiters) handleRequest(c fiber.Ctx) error {
	limiter := l.Requests
	if length := c.Request().Header.ContentLength(); length > prefetchedBodyBytes || length == chunkedContentLength {
		limiter = l.Uploads
	} else if strings.HasPrefix(c.Path(), "/health/") {
		// A failed health check would move this instance's load to the others.
		return c.Next()
	}
	if !limiter.TryAcquire() {
		// The error handler would add an error record per rejection to the log.
		return httpapi.SendProblem(c, ErrOverloaded)
	}
	defer limiter.Release()
	return c.Next()
}
