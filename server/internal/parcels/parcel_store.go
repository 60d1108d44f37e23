package parcels

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
)

type store struct {
	db *database.DB
}

func (s store) upsertParcel(ctx context.Context, parcel *Parcel) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(parcel).Error
	return database.WrapError(err, "upsert parcel id=%s", parcel.ID)
}

func (s store) deleteParcel(ctx context.Context, parcelID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM parcels WHERE id = ?", parcelID).Error
	return database.WrapError(err, "delete parcel id=%s", parcelID)
}

// selectVisible selects the parcels that userID sees.
func (s store) selectVisible(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.Conn(ctx).Model(&Parcel{}).Where("user_id = ? AND hold_reason <> ?", userID, holdDeclined)
}

func (s store) getParcel(ctx context.Context, parcelID uuid.UUID) (*Parcel, error) {
	return getParcelByID(s.db.Conn(ctx), parcelID)
}

func (s store) getVisibleParcel(ctx context.Context, userID, parcelID uuid.UUID) (*Parcel, error) {
	return getParcelByID(s.selectVisible(ctx, userID), parcelID)
}

func getParcelByID(query *gorm.DB, parcelID uuid.UUID) (*Parcel, error) {
	parcel, err := findRow[Parcel](query.Where("id = ?", parcelID))
	if err == nil && parcel == nil {
		return nil, problem.ErrNotFound.WithDetail("parcel id=%s does not exist", parcelID)
	}
	return parcel, database.WrapError(err, "select parcel id=%s", parcelID)
}

func (s store) findUndeliveredParcel(ctx context.Context, userID uuid.UUID, trackingNumber string) (*Parcel, error) {
	parcel, err := findRow[Parcel](
		s.db.Conn(ctx).Where("user_id = ? AND tracking_number = ? AND status <> 'delivered'", userID, trackingNumber))
	return parcel, database.WrapError(err, "select parcel by tracking number user_id=%s", userID)
}

func (s store) countVisibleParcels(ctx context.Context, userID uuid.UUID, statuses ...parcelsapi.ParcelStatus) (int64, error) {
	var parcelCount int64
	err := s.selectVisible(ctx, userID).Where("status IN ?", statuses).Count(&parcelCount).Error
	return parcelCount, database.WrapError(err, "count parcels user_id=%s", userID)
}

func (s store) listVisibleParcels(
	ctx context.Context, userID uuid.UUID, status *parcelsapi.ParcelStatus, page pagination.Request[SortKey],
) ([]*Parcel, error) {
	query := s.selectVisible(ctx, userID)
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	if page.After != nil {
		query = query.Where("(sort_rank, id) < (?, ?)", page.After.Rank, page.After.ID)
	}
	var parcels []*Parcel
	err := query.Order("sort_rank DESC, id DESC").Limit(page.GetFetchLimit()).Find(&parcels).Error
	return parcels, database.WrapError(err, "select parcels user_id=%s", userID)
}

func (s store) listHeldParcels(ctx context.Context, userID uuid.UUID) ([]*Parcel, error) {
	var parcels []*Parcel
	err := s.selectVisible(ctx, userID).Where("status = 'received_us' AND hold_reason <> ''").Order("id").Find(&parcels).Error
	return parcels, database.WrapError(err, "select held parcels user_id=%s", userID)
}

func (s store) listHeldOwnerIDs(ctx context.Context, reasons []parcelsapi.ParcelHoldReason) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := s.db.Conn(ctx).Raw("SELECT DISTINCT user_id FROM parcels WHERE status = 'received_us' AND hold_reason IN ?", reasons).
		Scan(&userIDs).Error
	return userIDs, database.WrapError(err, "select owners of held parcels")
}

func (s store) listAllParcels(ctx context.Context, filter StaffFilter, page pagination.Request[uuid.UUID]) ([]*Parcel, error) {
	query := s.db.Conn(ctx)
	if filter.Status != nil {
		query = query.Where("status = ?", *filter.Status)
	}
	if filter.HoldReason != nil {
		query = query.Where("status = 'received_us' AND hold_reason = ?", *filter.HoldReason)
	}
	if filter.SuiteCode != nil {
		query = query.Where("suite_code = ?", *filter.SuiteCode)
	}
	if filter.TrackingNumber != nil {
		query = query.Where("tracking_number = ?", *filter.TrackingNumber)
	}
	if page.After != nil {
		query = query.Where("id < ?", *page.After)
	}
	var parcels []*Parcel
	err := query.Order("id DESC").Limit(page.GetFetchLimit()).Find(&parcels).Error
	return parcels, database.WrapError(err, "select parcels of all users")
}
