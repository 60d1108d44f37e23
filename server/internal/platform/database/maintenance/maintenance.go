// Package maintenance creates and drops databases for the dev server, the benchmarks and the tests.
package maintenance

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"

	"tidewire/server/internal/platform/database"
)

// databaseName names the database that exists on every PostgreSQL server.
const databaseName = "postgres"

// GetServerURL returns DATABASE_URL, or the URL of the local server.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"+databaseName)
}

// Connect opens the maintenance database on the server of databaseURL.
func Connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	config, err := database.ParseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	config.Database = databaseName
	connection, err := pgx.ConnectConfig(ctx, config)
	return connection, database.WrapError(err, "connect to PostgreSQL at DATABASE_URL")
}

// CreateDatabase copies templateName. options are further clauses of CREATE DATABASE.
func CreateDatabase(ctx context.Context, connection *pgx.Conn, name, templateName string, options ...string) error {
	_, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+
		" TEMPLATE "+pgx.Identifier{templateName}.Sanitize()+" ENCODING 'UTF8' "+strings.Join(options, " "))
	return database.WrapError(err, "create database name=%s at DATABASE_URL", name)
}

// DropDatabase terminates the connections to name and drops it, if it exists.
func DropDatabase(ctx context.Context, connection *pgx.Conn, name string) error {
	statement := "DROP DATABASE IF EXISTS " + pgx.Identifier{name}.Sanitize()
	_, err := connection.Exec(ctx, statement+" WITH (FORCE)")
	// FORCE fails if the role may not terminate an autovacuum worker. A plain DROP stops that worker.
	if database.IsPermissionDenied(err) {
		_, err = connection.Exec(ctx, statement)
	}
	return database.WrapError(err, "drop database name=%s at DATABASE_URL", name)
}

// ReplaceDatabaseName returns the URL of another database on the server of databaseURL.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		return "", database.ErrMalformedURL
	}
	if parsed.Query().Has("dbname") {
		return "", errors.New("DATABASE_URL must name the database in its path, not in the dbname parameter")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}
