package funding

import (
	"context"

	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
)

const hasChannelCondition = "top_up_channels || cash_out_channels <> '[]'"

type store struct {
	db *database.DB
}

func (s store) upsertCountryRules(ctx context.Context, rules []CountryRule) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rules).Error
	return database.WrapError(err, "upsert country rules rule_count=%d", len(rules))
}

func (s store) listCountryRules(ctx context.Context) ([]CountryRule, error) {
	var rules []CountryRule
	err := s.db.Conn(ctx).Where(hasChannelCondition).Order("country").Find(&rules).Error
	return rules, database.WrapError(err, "select country rules")
}

func (s store) getCountryRule(ctx context.Context, country string) (CountryRule, error) {
	var rule CountryRule
	err := s.db.Conn(ctx).Where(hasChannelCondition).Where("country = ?", country).Take(&rule).Error
	if database.IsNotFound(err) {
		return CountryRule{}, ErrCountryNotSupported.WithDetail("country=%s has no rule", country)
	}
	return rule, database.WrapError(err, "select country rule country=%s", country)
}
