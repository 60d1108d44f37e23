// Package fx owns exchange rates and quotes.
package fx

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/ratelimit"
)

const (
	quoteTTL       = 5 * time.Minute
	quoteRetention = 48 * time.Hour
)

var (
	maxRateDeviation = decimal.RequireFromString("0.005")
	// quoteRule allows for the app, which requests up to one quote per typed digit.
	quoteRule = ratelimit.Rule{Name: "quote", Limit: 300, Window: 10 * time.Minute}
)

// Config holds this package's settings.
type Config struct {
	FeePercent decimal.Decimal `env:"FX_FEE_PERCENT" envDefault:"0.4"`
	MaxRateAge time.Duration   `env:"FX_MAX_RATE_AGE" envDefault:"24h"`
}

// Service prices conversions.
type Service struct {
	config  Config
	store   store
	clock   clock.Clock
	limiter *ratelimit.Limiter
}

// NewService validates config and returns a Service.
func NewService(config Config, db *database.DB, clock clock.Clock, limiter *ratelimit.Limiter) (*Service, error) {
	if config.FeePercent.IsNegative() || config.FeePercent.GreaterThan(decimal.NewFromInt(100)) {
		return nil, fmt.Errorf("FX_FEE_PERCENT=%s must be between 0 and 100", config.FeePercent)
	}
	return &Service{config: config, store: store{db}, clock: clock, limiter: limiter}, nil
}

// SetRates stores all of the given prices of one euro, or none. Other currencies keep their rates.
func (s *Service) SetRates(ctx context.Context, unitsPerEUR map[money.Currency]decimal.Decimal) error {
	var rates []ExchangeRate
	for _, currency := range slices.Sorted(maps.Keys(unitsPerEUR)) {
		units := unitsPerEUR[currency]
		if currency == money.EUR || !currency.IsSupported() || !units.IsPositive() {
			return problem.ErrInvalidRequest.WithDetail("invalid rate currency=%s units_per_eur=%s", currency, units)
		}
		rates = append(rates, ExchangeRate{Currency: currency, UnitsPerEUR: units, UpdatedAt: s.clock.Now()})
	}
	if len(rates) == 0 {
		return nil
	}
	return s.store.upsertRates(ctx, rates)
}

// ListRates returns the stored rates in currency order.
func (s *Service) ListRates(ctx context.Context) ([]ExchangeRate, error) {
	return s.store.listRates(ctx)
}

// GetRateTable returns the rates of any age, for estimates.
func (s *Service) GetRateTable(ctx context.Context) (RateTable, error) {
	rates, err := s.store.listRates(ctx)
	if err != nil {
		return nil, err
	}
	table := RateTable{money.EUR: {Currency: money.EUR, UnitsPerEUR: decimal.NewFromInt(1), UpdatedAt: s.clock.Now()}}
	for _, rate := range rates {
		table[rate.Currency] = rate
	}
	return table, nil
}

// GetCurrentRate returns ErrRateUnavailable if a rate is missing or older than Config.MaxRateAge.
func (s *Service) GetCurrentRate(ctx context.Context, source, target money.Currency) (CrossRate, error) {
	if source == target {
		return CrossRate{}, problem.ErrInvalidRequest.WithDetail("source and target currency are both %s", source)
	}
	table, err := s.GetRateTable(ctx)
	if err != nil {
		return CrossRate{}, err
	}
	rate, err := table.GetCrossRate(source, target)
	if err != nil {
		return CrossRate{}, err
	}
	if s.isOutdated(rate.UpdatedAt) {
		return CrossRate{}, ErrRateUnavailable.WithDetail("rate updated_at=%s is older than max_age=%s", rate.UpdatedAt, s.config.MaxRateAge)
	}
	return rate, nil
}

func (s *Service) isOutdated(updatedAt time.Time) bool {
	return s.clock.Now().Sub(updatedAt) > s.config.MaxRateAge
}

// CreateQuote prices a conversion for userID at the current rate.
func (s *Service) CreateQuote(ctx context.Context, userID uuid.UUID, request fxapi.QuoteRequest) (Quote, error) {
	rate, err := s.GetCurrentRate(ctx, request.SourceCurrency, request.TargetCurrency)
	if err != nil {
		return Quote{}, err
	}
	quote, err := calculateQuote(rate, request.FixedSide, request.AmountMinor, s.config.FeePercent)
	if err != nil {
		return Quote{}, err
	}
	if err := s.limiter.CountRequest(ctx, quoteRule, userID.String()); err != nil {
		return Quote{}, err
	}
	quote.ID = database.NewID()
	quote.UserID = userID
	quote.ExpiresAt = s.clock.Now().Add(quoteTTL)
	return quote, s.store.insertQuote(ctx, quote)
}

// GetQuote returns a quote of userID in any state. Another user's is problem.ErrNotFound.
func (s *Service) GetQuote(ctx context.Context, userID, quoteID uuid.UUID) (Quote, error) {
	return s.store.getQuote(ctx, userID, quoteID)
}

// ConsumeQuote checks that the quote is still valid and yields target, and marks it as used in the
// transaction in ctx.
func (s *Service) ConsumeQuote(ctx context.Context, userID, quoteID uuid.UUID, target money.Money) (Quote, error) {
	quote, err := s.store.getQuote(ctx, userID, quoteID)
	switch {
	case err != nil:
		return Quote{}, err
	case quote.IsUsed:
		return Quote{}, ErrQuoteUsed
	case quote.Target != target:
		return Quote{}, ErrQuoteMismatch.WithDetail("quote target=%s differs from amount_due=%s", quote.Target, target)
	case !s.clock.Now().Before(quote.ExpiresAt):
		return Quote{}, ErrQuoteExpired
	}
	rate, err := s.GetCurrentRate(ctx, quote.Source.Currency, quote.Target.Currency)
	if err != nil {
		return Quote{}, err
	}
	if rate.Value.Sub(quote.Rate).Abs().GreaterThan(quote.Rate.Mul(maxRateDeviation)) {
		return Quote{}, ErrRateChanged
	}
	return quote, s.store.markQuoteUsed(ctx, quoteID)
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_quotes", Schedule: "@hourly", Run: s.deleteExpiredQuotes}}
}

func (s *Service) deleteExpiredQuotes(ctx context.Context) error {
	return s.store.deleteQuotes(ctx, s.clock.Now().Add(-quoteRetention))
}
