package bills

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/externalpayments"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

func (s store) selectSavedBillers(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.Conn(ctx).InnerJoins("Biller").Where("user_id = ?", userID)
}

func (s store) listSavedBillers(ctx context.Context, userID uuid.UUID) ([]SavedBiller, error) {
	var savedBillers []SavedBiller
	err := s.selectSavedBillers(ctx, userID).Order("lower(nickname), saved_billers.id").Find(&savedBillers).Error
	return savedBillers, database.WrapError(err, "select saved billers user_id=%s", userID)
}

func (s store) getSavedBiller(ctx context.Context, userID, savedBillerID uuid.UUID) (SavedBiller, error) {
	var saved SavedBiller
	result := s.selectSavedBillers(ctx, userID).Where("saved_billers.id = ?", savedBillerID).Find(&saved)
	return saved, requireSavedBillerRow(result, savedBillerID)
}

func (s store) countSavedBillers(ctx context.Context, userID uuid.UUID) (savedCount int64, err error) {
	err = s.db.Conn(ctx).Model(&SavedBiller{}).Where("user_id = ?", userID).Count(&savedCount).Error
	return savedCount, database.WrapError(err, "count saved billers user_id=%s", userID)
}

func (s store) upsertSavedBiller(ctx context.Context, saved SavedBiller) error {
	err := s.db.Conn(ctx).Omit(clause.Associations).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "biller_id"}, {Name: "field_values"}},
		DoUpdates: clause.AssignmentColumns([]string{"nickname"}),
	}).Create(&saved).Error
	return database.WrapError(err, "upsert saved biller user_id=%s", saved.UserID)
}

// updateUnpaidFieldValues has no effect if saved has been paid, or another saved biller has its values.
func (s store) updateUnpaidFieldValues(ctx context.Context, saved SavedBiller) error {
	fieldValues, err := json.Marshal(saved.FieldValues)
	if err != nil {
		return fmt.Errorf("encode field values saved_biller_id=%s: %w", saved.ID, err)
	}
	_, err = s.db.SQL(ctx).ExecContext(ctx, `
		UPDATE saved_billers SET field_values = $4
		WHERE id = $1 AND user_id = $2 AND biller_id = $3 AND last_paid_at IS NULL
			AND NOT EXISTS (SELECT FROM saved_billers WHERE user_id = $2 AND biller_id = $3 AND field_values = $4)`,
		saved.ID, saved.UserID, saved.BillerID, fieldValues)
	return database.WrapError(err, "update field values of saved biller id=%s", saved.ID)
}

// updateLastPayment changes the saved biller of payment, unless it records a later one.
func (s store) updateLastPayment(ctx context.Context, payment externalpayments.Payment, amountMinor *int64, paidAt *time.Time) error {
	fieldValues, err := json.Marshal(payment.Request.BillerFields)
	if err != nil {
		return fmt.Errorf("encode field values payment_id=%s: %w", payment.ID, err)
	}
	_, err = s.db.SQL(ctx).ExecContext(ctx, `
		UPDATE saved_billers SET last_amount_minor = $4, last_paid_at = $5
		WHERE user_id = $1 AND biller_id = $2 AND field_values = $3 AND (last_paid_at IS NULL OR last_paid_at <= $6)`,
		payment.UserID, payment.BillerID, fieldValues, amountMinor, paidAt, payment.CreatedAt)
	return database.WrapError(err, "update last payment of saved biller payment_id=%s", payment.ID)
}

func (s store) renameSavedBiller(ctx context.Context, userID, savedBillerID uuid.UUID, nickname string) error {
	result := s.db.Conn(ctx).Exec("UPDATE saved_billers SET nickname = ? WHERE id = ? AND user_id = ?", nickname, savedBillerID, userID)
	return requireSavedBillerRow(result, savedBillerID)
}

func (s store) deleteSavedBiller(ctx context.Context, userID, savedBillerID uuid.UUID) error {
	result := s.db.Conn(ctx).Exec("DELETE FROM saved_billers WHERE id = ? AND user_id = ?", savedBillerID, userID)
	return requireSavedBillerRow(result, savedBillerID)
}

func requireSavedBillerRow(result *gorm.DB, savedBillerID uuid.UUID) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return problem.ErrNotFound.WithDetail("saved biller id=%s does not exist", savedBillerID)
	}
	return database.WrapError(result.Error, "access saved biller id=%s", savedBillerID)
}
