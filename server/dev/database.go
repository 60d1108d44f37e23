package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tidewire/server/internal/platform/database"
)

func openOrCreateDatabase(ctx context.Context, config database.Config) (*database.DB, error) {
	db, err := database.Open(ctx, config)
	if err == nil {
		return db, nil
	}
	if !database.IsMissingDatabase(err) {
		return nil, fmt.Errorf("%w\nStart PostgreSQL, or set DATABASE_URL to a running server", err)
	}
	if err := executeMaintenance(ctx, config, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return nil, err
	}
	return database.Open(ctx, config)
}

func dropDatabase(ctx context.Context, config database.Config) error {
	return executeMaintenance(ctx, config, "DROP DATABASE %s WITH (FORCE)")
}

// executeMaintenance runs statementFormat, with the name of config's database, on the same
// server's maintenance database.
func executeMaintenance(ctx context.Context, config database.Config, statementFormat string) error {
	connectionConfig, err := pgx.ParseConfig(config.URL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{connectionConfig.Database}.Sanitize())
	connectionConfig.Database = database.MaintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect to the maintenance database of DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return database.WrapError(err, "execute %s for DATABASE_URL", statement)
}
