// Package statements builds statements and monthly spending totals from the ledger.
package statements

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/statementsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/ratelimit"
	"tidewire/server/internal/users"
)

const maxRowCount = 100_000

var exportRule = ratelimit.Rule{Name: "statement_export", Limit: 30, Window: time.Hour}

// Request selects a statement. Its dates are inclusive calendar days in the user's time zone.
type Request struct {
	UserID    uuid.UUID
	Currency  money.Currency
	FirstDate time.Time
	LastDate  time.Time
}

// period is the half-open interval [start, end) of one wallet balance.
type period struct {
	user       users.User
	currency   money.Currency
	start, end time.Time
}

// Service reads statements and spending.
type Service struct {
	store   store
	limiter *ratelimit.Limiter
	users   *users.Service
}

// NewService returns a Service.
func NewService(db *database.DB, limiter *ratelimit.Limiter, users *users.Service) *Service {
	return &Service{store: store{db}, limiter: limiter, users: users}
}

// GetSummary returns the balances and totals of the statement.
func (s *Service) GetSummary(ctx context.Context, request Request) (statementsapi.StatementSummary, error) {
	period, err := s.resolvePeriod(ctx, request)
	if err != nil {
		return statementsapi.StatementSummary{}, err
	}
	return s.store.getSummary(ctx, period)
}

// ExportCSV returns the statement. Its rows come from ledger entries, not from transactions, so a
// failed payment is absent and a reversal is a row of its own.
func (s *Service) ExportCSV(ctx context.Context, request Request) ([]byte, error) {
	period, err := s.resolvePeriod(ctx, request)
	if err != nil {
		return nil, err
	}
	summary, err := s.store.getSummary(ctx, period)
	if err != nil {
		return nil, err
	}
	if summary.RowCount > maxRowCount {
		return nil, ErrTooLarge.WithDetail("row_count=%d exceeds %d", summary.RowCount, maxRowCount)
	}
	if err := s.limiter.CountRequest(ctx, exportRule, request.UserID.String()); err != nil {
		return nil, err
	}
	writer := newCSVWriter(period, summary.OpeningBalanceMinor)
	if err := s.store.scanRows(ctx, period, writer.writeRow); err != nil {
		return nil, err
	}
	return writer.finishFile()
}

func (s *Service) resolvePeriod(ctx context.Context, request Request) (period, error) {
	if request.LastDate.Before(request.FirstDate) {
		return period{}, ErrPeriodInvalid
	}
	user, err := s.users.GetUser(ctx, request.UserID)
	if err != nil {
		return period{}, err
	}
	location := user.GetLocation()
	return period{
		user:     user,
		currency: request.Currency,
		start:    civil.GetStartOfDay(request.FirstDate, location),
		end:      civil.GetStartOfDay(request.LastDate.AddDate(0, 0, 1), location),
	}, nil
}
