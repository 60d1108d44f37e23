// Package database provides the PostgreSQL pool and transactions that travel in the context.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout        = 10 * time.Second
	connectionIdleTimeout = time.Minute
)

// ErrMalformedURL replaces a URL parser's error, which can repeat the password.
var ErrMalformedURL = errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database, with special characters percent-encoded")

// Config locates the database.
type Config struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"32"`
}

// DB is a connection pool. Each connection caches its prepared statements.
type DB struct {
	root *gorm.DB
	pool *sql.DB
}

// Open connects to the database at config.URL.
func Open(ctx context.Context, config Config) (*DB, error) {
	connectionConfig, err := ParseURL(config.URL)
	if err != nil {
		return nil, err
	}
	// JIT compilation takes longer than any of this server's queries.
	connectionConfig.RuntimeParams["jit"] = "off"
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(config.MaxConnectionCount)
	pool.SetMaxIdleConns(config.MaxConnectionCount)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}

	// GORM's logger is off because Scan logs parameter values even with ParameterizedQueries.
	root, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return &DB{root: root, pool: pool}, nil
}

// ParseURL returns the connection settings of databaseURL.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	if _, err := url.Parse(databaseURL); err != nil {
		return nil, ErrMalformedURL
	}
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnectTimeout = connectTimeout
	return config, nil
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	registerUUIDCodec(connection.TypeMap())
	return nil
}

// Conn returns the transaction in ctx, or the pool if there is none.
func (db *DB) Conn(ctx context.Context) *gorm.DB {
	return db.getAmbientHandle(ctx).WithContext(ctx)
}

// SQL is Conn without GORM's statement builder, for hot paths. Placeholders are $1, $2, and a
// slice binds as one array.
func (db *DB) SQL(ctx context.Context) gorm.ConnPool {
	return db.getAmbientHandle(ctx).Statement.ConnPool
}

func (db *DB) getAmbientHandle(ctx context.Context) *gorm.DB {
	if current := getTransaction(ctx); current != nil {
		return current.handle
	}
	return db.root
}

// Ping checks that the database answers.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.PingContext(ctx)
}

// GetPoolStats returns the size and usage of the connection pool.
func (db *DB) GetPoolStats() sql.DBStats {
	return db.pool.Stats()
}

// Close closes every connection.
func (db *DB) Close() error {
	return db.pool.Close()
}

// NewID returns a UUIDv7. IDs of one process ascend, which keeps index inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
