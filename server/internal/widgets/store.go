package widgets

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/widgetsapi"
	"tidewire/server/internal/platform/database"
)

type widgetLayout struct {
	UserID  uuid.UUID           `gorm:"primaryKey"`
	Widgets []widgetsapi.Widget `gorm:"serializer:json"`
}

type store struct {
	db *database.DB
}

func (s store) listWidgets(ctx context.Context, userID uuid.UUID) ([]widgetsapi.Widget, error) {
	var layout widgetLayout
	err := s.db.Conn(ctx).Where("user_id = ?", userID).Take(&layout).Error
	if database.IsNotFound(err) {
		return []widgetsapi.Widget{}, nil
	}
	return layout.Widgets, database.WrapError(err, "select widget layout user_id=%s", userID)
}

func (s store) upsertLayout(ctx context.Context, layout widgetLayout) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&layout).Error
	return database.WrapError(err, "upsert widget layout user_id=%s", layout.UserID)
}
