package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/database/databasetest"
	"tidewire/server/internal/platform/database/maintenance"
)

func openOrCreateDatabase(ctx context.Context, config database.Config) (*database.DB, error) {
	db, err := database.Open(ctx, config)
	if err == nil {
		return db, nil
	}
	if !database.IsMissingDatabase(err) {
		return nil, fmt.Errorf("%w\nStart PostgreSQL, or set DATABASE_URL to a running server", err)
	}
	err = runMaintenance(ctx, config, func(ctx context.Context, connection *pgx.Conn, name string) error {
		return maintenance.CreateDatabase(ctx, connection, name, "template0")
	})
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, config)
}

// createTemporaryDatabase copies the tests' template, which is faster than running the migrations.
// It fails if config's database exists.
func createTemporaryDatabase(ctx context.Context, config database.Config) error {
	target, err := database.ParseURL(config.URL)
	if err != nil {
		return err
	}
	return databasetest.CopyTemplate(ctx, target.Database)
}

// runMaintenance calls run with a maintenance connection and the name of config's database.
func runMaintenance(ctx context.Context, config database.Config, run func(context.Context, *pgx.Conn, string) error) error {
	target, err := database.ParseURL(config.URL)
	if err != nil {
		return err
	}
	connection, err := maintenance.Connect(ctx, config.URL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return run(ctx, connection, target.Database)
}
