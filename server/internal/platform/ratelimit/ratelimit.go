// Package ratelimit counts requests in PostgreSQL, so that limits hold across instances.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/problem"
)

// Rule allows Limit requests per subject in a Window that starts with the first request.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	db    *database.DB
	clock clock.Clock
}

// NewLimiter returns a Limiter.
func NewLimiter(db *database.DB, clock clock.Clock) *Limiter {
	return &Limiter{db: db, clock: clock}
}

const countRequestSQL = `
INSERT INTO rate_limits AS current (rule, subject, request_count, expires_at) VALUES ($1, $2, 1, $4)
ON CONFLICT (rule, subject) DO UPDATE SET
    request_count = CASE WHEN current.expires_at <= $3 THEN 1 ELSE current.request_count + 1 END,
    expires_at = CASE WHEN current.expires_at <= $3 THEN $4 ELSE current.expires_at END
RETURNING request_count, expires_at`

// CountRequest counts one request of subject and returns problem.ErrRateLimited above the limit.
// Call it outside a transaction if rejected requests must count too.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	var requestCount int
	var expiresAt time.Time
	err := l.db.SQL(ctx).QueryRowContext(ctx, countRequestSQL, rule.Name, subject, now, now.Add(rule.Window)).
		Scan(&requestCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count request rule=%s: %w", rule.Name, err)
	}
	if requestCount > rule.Limit {
		return problem.ErrRateLimited.WithRetryAfter(expiresAt.Sub(now))
	}
	return nil
}

// ListJobs returns the limiter's scheduled jobs.
func (l *Limiter) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_rate_limits", Schedule: "@hourly", Run: l.deleteExpiredWindows}}
}

func (l *Limiter) deleteExpiredWindows(ctx context.Context) error {
	err := l.db.Conn(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.clock.Now()).Error
	return database.WrapError(err, "delete expired rate limits")
}
