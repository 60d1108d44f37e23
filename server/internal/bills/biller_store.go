package bills

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

const upsertBatchSize = 1000

type store struct {
	db *database.DB
}

func (s store) searchBillers(ctx context.Context, filter billsapi.ListBillersParams) ([]billsapi.BillerSummary, error) {
	query := s.db.Conn(ctx).Table("billers").Select("id, name, category, country").Where("is_active")
	if filter.Country != nil {
		query = query.Where("country = ?", *filter.Country)
	}
	if filter.Category != nil {
		query = query.Where("category = ?", *filter.Category)
	}
	if filter.Search != nil {
		for word := range strings.FieldsSeq(*filter.Search) {
			query = query.Where("search_text LIKE ?", usertext.BuildSearchPattern(word))
		}
	}
	summaries := []billsapi.BillerSummary{}
	err := query.Order("country, search_text, id").Find(&summaries).Error
	return summaries, database.WrapError(err, "search billers")
}

func (s store) listCountries(ctx context.Context) ([]string, error) {
	countries := []string{}
	err := s.db.Conn(ctx).Table("billers").Where("is_active").Distinct().Order("country").Pluck("country", &countries).Error
	return countries, database.WrapError(err, "select biller countries")
}

func (s store) listBillerPage(ctx context.Context, country *string, page pagination.Request[string]) ([]Biller, error) {
	query := s.db.Conn(ctx).Order("code").Limit(page.GetFetchLimit())
	if country != nil {
		query = query.Where("country = ?", *country)
	}
	if page.After != nil {
		query = query.Where("code > ?", *page.After)
	}
	var billers []Biller
	err := query.Find(&billers).Error
	return billers, database.WrapError(err, "select biller page")
}

func (s store) listBillers(ctx context.Context) ([]Biller, error) {
	var billers []Biller
	err := s.db.Conn(ctx).Find(&billers).Error
	return billers, database.WrapError(err, "select billers")
}

func (s store) getBiller(ctx context.Context, billerID uuid.UUID) (Biller, error) {
	var biller Biller
	err := s.db.Conn(ctx).Where("id = ?", billerID).Take(&biller).Error
	if database.IsNotFound(err) {
		return Biller{}, problem.ErrNotFound.WithDetail("biller id=%s does not exist", billerID)
	}
	return biller, database.WrapError(err, "select biller id=%s", billerID)
}

func (s store) upsertBillers(ctx context.Context, billers []Biller) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(&billers, upsertBatchSize).Error
	return database.WrapError(err, "upsert billers biller_count=%d", len(billers))
}
