// Command server is the production entry point. It is configured by environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tidewire/server/internal/app"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/logging"
	"tidewire/server/migrations"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := env.ToMap(os.Environ())
	config, err := app.LoadConfig(environment)
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	gateways, err := createGateways(environment, logger)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config.Database)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.Migrate(ctx, migrations.Files); err != nil {
		return err
	}

	application, err := app.New(config, gateways, db, clock.System{}, logger)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.HTTP.Address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return application.Serve(ctx, listener)
}
