package parcels

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/database"
)

// findRow returns nil if query matches no row.
func findRow[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	result := query.Limit(1).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}

func (s store) findWarehouse(ctx context.Context) (*parcelsapi.Warehouse, error) {
	warehouse, err := findRow[parcelsapi.Warehouse](s.db.Conn(ctx))
	return warehouse, database.WrapError(err, "select warehouse")
}

func (s store) upsertWarehouse(ctx context.Context, warehouse parcelsapi.Warehouse) error {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "is_singleton"}}, UpdateAll: true}
	return database.WrapError(s.db.Conn(ctx).Clauses(onConflict).Create(&warehouse).Error, "upsert warehouse")
}

func (s store) listTariffs(ctx context.Context) ([]Tariff, error) {
	tariffs := []Tariff{}
	err := s.db.Conn(ctx).Order("country").Find(&tariffs).Error
	return tariffs, database.WrapError(err, "select parcel tariffs")
}

func (s store) findTariff(ctx context.Context, country string) (*Tariff, error) {
	tariff, err := findRow[Tariff](s.db.Conn(ctx).Where("country = ?", country))
	return tariff, database.WrapError(err, "select parcel tariff country=%s", country)
}

// getHomeTariffs returns the current tariff of each of userIDs whose home country has one.
func (s store) getHomeTariffs(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]Tariff, error) {
	tariffsByUserID := map[uuid.UUID]Tariff{}
	if len(userIDs) == 0 {
		return tariffsByUserID, nil
	}
	var rows []struct {
		UserID uuid.UUID
		Tariff Tariff `gorm:"embedded"`
	}
	err := s.db.Conn(ctx).Raw(`
		SELECT user_id, parcel_tariffs.* FROM shipping_addresses
		JOIN parcel_tariffs ON country = home_address ->> 'country' WHERE user_id IN ?`, userIDs).Scan(&rows).Error
	for _, row := range rows {
		tariffsByUserID[row.UserID] = row.Tariff
	}
	return tariffsByUserID, database.WrapError(err, "select home tariffs user_count=%d", len(userIDs))
}

func (s store) replaceTariffs(ctx context.Context, tariffs []Tariff) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM parcel_tariffs").Error
	if err == nil && len(tariffs) > 0 {
		err = s.db.Conn(ctx).Create(&tariffs).Error
	}
	return database.WrapError(err, "replace parcel tariffs tariff_count=%d", len(tariffs))
}

func (s store) findAddress(ctx context.Context, userID uuid.UUID) (*shippingAddress, error) {
	address, err := findRow[shippingAddress](s.db.Conn(ctx).Where("user_id = ?", userID))
	return address, database.WrapError(err, "select shipping address user_id=%s", userID)
}

func (s store) getAddressBySuite(ctx context.Context, suiteCode string) (*shippingAddress, error) {
	address, err := findRow[shippingAddress](s.db.Conn(ctx).Where("suite_code = ?", suiteCode))
	if err == nil && address == nil {
		return nil, ErrSuiteNotFound.WithDetail("suite code %s is not assigned", suiteCode)
	}
	return address, database.WrapError(err, "select shipping address suite_code=%s", suiteCode)
}

func (s store) insertAddressIfAbsent(ctx context.Context, address shippingAddress) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&address).Error
	return database.WrapError(err, "insert shipping address user_id=%s", address.UserID)
}

func (s store) updateAddress(ctx context.Context, address *shippingAddress) error {
	return database.WrapError(s.db.Conn(ctx).Save(address).Error, "update shipping address user_id=%s", address.UserID)
}

func (s store) deleteUserRows(ctx context.Context, userID uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		WITH deleted_parcels AS (DELETE FROM parcels WHERE user_id = $1)
		DELETE FROM shipping_addresses WHERE user_id = $1`, userID)
	return database.WrapError(err, "delete parcels and shipping address user_id=%s", userID)
}
