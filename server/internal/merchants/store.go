package merchants

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/usertext"
)

type store struct {
	db *database.DB
}

// insertMerchant reports false if the code is taken.
func (s store) insertMerchant(ctx context.Context, merchant Merchant) (bool, error) {
	result := s.db.Conn(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&merchant)
	return result.RowsAffected > 0, database.WrapError(result.Error, "insert merchant id=%s", merchant.ID)
}

func (s store) getMerchant(ctx context.Context, code string) (Merchant, error) {
	var merchant Merchant
	err := s.db.Conn(ctx).Where("code = ?", code).Take(&merchant).Error
	if database.IsNotFound(err) {
		return Merchant{}, ErrMerchantNotFound.WithDetail("merchant code=%s does not exist", code)
	}
	return merchant, database.WrapError(err, "select merchant code=%s", code)
}

func (s store) updateSuspension(ctx context.Context, code string, isSuspended bool) error {
	err := s.db.Conn(ctx).Exec("UPDATE merchants SET is_suspended = ? WHERE code = ?", isSuspended, code).Error
	return database.WrapError(err, "update merchant code=%s", code)
}

// listMerchants leaves the balances at zero.
func (s store) listMerchants(ctx context.Context, search *string, page pagination.Request[uuid.UUID]) ([]MerchantAccount, error) {
	query := s.db.Conn(ctx).Table("merchants").Order("id").Limit(page.GetFetchLimit())
	if search != nil {
		query = query.Where("(code = ? OR search_text LIKE ?)", *search, usertext.BuildSearchPattern(*search))
	}
	if page.After != nil {
		query = query.Where("id > ?", *page.After)
	}
	var accounts []MerchantAccount
	err := query.Find(&accounts).Error
	return accounts, database.WrapError(err, "select merchants")
}

func (s store) insertCharge(ctx context.Context, charge merchantCharge) error {
	return database.WrapError(s.db.Conn(ctx).Create(&charge).Error, "insert charge id=%s", charge.ID)
}

func (s store) getCharge(ctx context.Context, merchantID, chargeID uuid.UUID) (merchantCharge, error) {
	var charge merchantCharge
	err := s.db.Conn(ctx).Where("id = ? AND merchant_id = ?", chargeID, merchantID).Take(&charge).Error
	if database.IsNotFound(err) {
		return merchantCharge{}, ErrQRCodeMalformed.WithDetail("merchant has no charge id=%s", chargeID)
	}
	return charge, database.WrapError(err, "select charge id=%s", chargeID)
}

func (s store) markChargePaid(ctx context.Context, chargeID uuid.UUID) error {
	result := s.db.Conn(ctx).Exec("UPDATE merchant_charges SET is_paid = true WHERE id = ? AND NOT is_paid", chargeID)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrQRCodeAlreadyPaid
	}
	return database.WrapError(result.Error, "mark charge paid id=%s", chargeID)
}

func (s store) requireUnusedReference(ctx context.Context, merchant Merchant, reference string) error {
	var earlier merchantSettlement
	result := s.db.Conn(ctx).Where("merchant_id = ? AND reference = ?", merchant.ID, reference).Find(&earlier)
	if result.RowsAffected > 0 {
		return ErrAlreadySettled.WithDetail("reference=%q settled %s at %s",
			reference, money.New(merchant.Currency, earlier.AmountMinor), earlier.CreatedAt.Format(time.RFC3339))
	}
	return database.WrapError(result.Error, "select settlement merchant_id=%s", merchant.ID)
}

func (s store) insertSettlement(ctx context.Context, settlement merchantSettlement) error {
	return database.WrapError(s.db.Conn(ctx).Create(&settlement).Error, "insert settlement merchant_id=%s", settlement.MerchantID)
}
