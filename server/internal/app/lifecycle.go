package app

import (
	"context"
	"errors"
	"net"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
)

// shutdownTimeout exceeds the request timeout, so that running requests can finish.
const shutdownTimeout = 20 * time.Second

// ShutdownHook releases what outlives a request, such as sockets and background goroutines.
type ShutdownHook func(ctx context.Context) error

// AddShutdownHook registers hook. Hooks run in reverse order, after the last HTTP request.
func (a *App) AddShutdownHook(hook ShutdownHook) {
	a.shutdownHooks = append(a.shutdownHooks, hook)
}

// Serve handles requests, serves metrics and runs scheduled jobs until ctx is cancelled, then shuts down.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer listener.Close()
	stopMetrics, err := a.Metrics.StartServer(a.Config.Metrics, a.logger)
	if err != nil {
		return err
	}
	stopJobs := a.Jobs.Start(ctx)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- a.HTTP.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	a.logger.InfoContext(ctx, "server started", "address", listener.Addr().String(), "features", a.features)

	select {
	case err = <-serveErrors:
	case <-ctx.Done():
	}
	stopJobs()
	return errors.Join(err, a.Shutdown(context.WithoutCancel(ctx)), stopMetrics())
}

// Shutdown stops accepting connections, waits for running requests and runs the shutdown hooks.
func (a *App) Shutdown(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	err := a.HTTP.ShutdownWithContext(ctx)
	for _, hook := range slices.Backward(a.shutdownHooks) {
		err = errors.Join(err, hook(ctx))
	}
	a.shutdownHooks = nil
	return err
}
