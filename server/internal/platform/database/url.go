package database

import (
	"errors"
	"net/url"
)

// MaintenanceDatabaseName names the database that exists on every PostgreSQL server.
const MaintenanceDatabaseName = "postgres"

// ReplaceDatabaseName returns the URL of another database on the server of databaseURL.
func ReplaceDatabaseName(databaseURL, databaseName string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		// The parser's error would repeat the URL with its password.
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	parsed.Path = "/" + databaseName
	query := parsed.Query()
	if query.Has("dbname") {
		return "", errors.New("DATABASE_URL must name the database in its path, not in the dbname parameter")
	}
	return parsed.String(), nil
}
