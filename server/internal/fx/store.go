package fx

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

type store struct {
	db *database.DB
}

func (s store) upsertRates(ctx context.Context, rates []ExchangeRate) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rates).Error
	return database.WrapError(err, "upsert rates rate_count=%d", len(rates))
}

func (s store) listRates(ctx context.Context) ([]ExchangeRate, error) {
	var rates []ExchangeRate
	err := s.db.Conn(ctx).Order("currency").Find(&rates).Error
	return rates, database.WrapError(err, "select rates")
}

func (s store) insertQuote(ctx context.Context, quote Quote) error {
	return database.WrapError(s.db.Conn(ctx).Create(&quote).Error, "insert quote id=%s", quote.ID)
}

func (s store) getQuote(ctx context.Context, userID, quoteID uuid.UUID) (Quote, error) {
	var quote Quote
	err := s.db.Conn(ctx).Where("id = ? AND user_id = ?", quoteID, userID).Take(&quote).Error
	if database.IsNotFound(err) {
		return Quote{}, problem.ErrNotFound.WithDetail("quote id=%s does not exist", quoteID)
	}
	return quote, database.WrapError(err, "select quote id=%s", quoteID)
}

func (s store) markQuoteUsed(ctx context.Context, quoteID uuid.UUID) error {
	result := s.db.Conn(ctx).Exec("UPDATE quotes SET is_used = true WHERE id = ? AND NOT is_used", quoteID)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrQuoteUsed
	}
	return database.WrapError(result.Error, "mark quote used id=%s", quoteID)
}

func (s store) deleteQuotes(ctx context.Context, expiredBefore time.Time) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM quotes WHERE expires_at < ?", expiredBefore).Error
	return database.WrapError(err, "delete expired quotes")
}
