// Package httpapi configures Fiber and guards each route as the OpenAPI contract specifies.
package httpapi

import (
	"fmt"
	"log/slog"
	"net"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

const (
	maxBodyBytes = 1 << 20
	readTimeout  = 30 * time.Second
	writeTimeout = 30 * time.Second
	idleTimeout  = 2 * time.Minute
)

// Config holds the listener's settings.
type Config struct {
	Address string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	// TrustedProxies lists the proxies whose ProxyHeader names the client.
	TrustedProxies []ProxyAddress `env:"HTTP_TRUSTED_PROXIES"`
	ProxyHeader    string         `env:"HTTP_PROXY_HEADER" envDefault:"X-Real-IP"`
}

// ProxyAddress is an IP address or a CIDR range.
type ProxyAddress string

// UnmarshalText rejects a value that Fiber would ignore.
func (a *ProxyAddress) UnmarshalText(text []byte) error {
	address := strings.TrimSpace(string(text))
	if _, _, err := net.ParseCIDR(address); err != nil && net.ParseIP(address) == nil {
		return fmt.Errorf("%q is not an IP address or CIDR range", address)
	}
	*a = ProxyAddress(address)
	return nil
}

// NewServer returns a Fiber app with request IDs, access logs, panic recovery and problem responses.
func NewServer(config Config, logger *slog.Logger) *fiber.App {
	proxies := sliceutil.Map(config.TrustedProxies, func(address ProxyAddress) string { return string(address) })
	server := fiber.New(fiber.Config{
		Immutable:          true,
		CaseSensitive:      true,
		StreamRequestBody:  true,
		BodyLimit:          maxBodyBytes,
		ReadTimeout:        readTimeout,
		WriteTimeout:       writeTimeout,
		IdleTimeout:        idleTimeout,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: proxies},
		ProxyHeader:        config.ProxyHeader,
		EnableIPValidation: true,
		ErrorHandler:       newErrorHandler(logger),
	})
	server.Use(newAccessLogger(logger), recoverPanic)
	return server
}

// newAccessLogger logs the route's pattern instead of the URL, which can hold personal data.
func newAccessLogger(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		metadata := requestctx.Metadata{RequestID: uuid.NewString(), ClientIP: c.IP()}
		c.SetContext(requestctx.WithMetadata(c.Context(), metadata))
		c.Set(fiber.HeaderXRequestID, metadata.RequestID)
		c.Set(fiber.HeaderCacheControl, "no-store")
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")

		err := c.Next()
		if err != nil {
			err = c.App().ErrorHandler(c, err)
		}
		logger.LogAttrs(c.Context(), slog.LevelInfo, "request",
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", c.Response().StatusCode()),
			slog.Int64("duration_us", GetRequestDuration(c).Microseconds()))
		return err
	}
}

// GetRequestDuration returns the time since the request was read, or 0 if reading it failed.
func GetRequestDuration(c fiber.Ctx) time.Duration {
	if startTime := c.RequestCtx().Time(); !startTime.IsZero() {
		return time.Since(startTime)
	}
	return 0
}

func recoverPanic(c fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("handler panicked: %v\n%s", value, debug.Stack())
		}
	}()
	return c.Next()
}
