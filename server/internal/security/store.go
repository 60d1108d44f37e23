package security

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
)

type store struct {
	db *database.DB
}

func (s store) upsertVerification(ctx context.Context, verification pinResetVerification) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&verification).Error
	return database.WrapError(err, "upsert reset verification session_id=%s", verification.SessionID)
}

func (s store) deleteVerification(ctx context.Context, sessionID uuid.UUID, now time.Time) (auth.Contact, error) {
	var contact auth.Contact
	err := s.db.SQL(ctx).QueryRowContext(ctx, `
		DELETE FROM pin_reset_verifications WHERE session_id = $1 AND expires_at > $2
		RETURNING channel, destination`, sessionID, now).Scan(&contact.Channel, &contact.Destination)
	if database.IsNotFound(err) {
		return auth.Contact{}, ErrResetCodeRequired
	}
	return contact, database.WrapError(err, "delete reset verification session_id=%s", sessionID)
}

func (s store) insertReset(ctx context.Context, reset pinReset) error {
	return database.WrapError(s.db.Conn(ctx).Create(&reset).Error, "insert PIN reset id=%s", reset.ID)
}

func (s store) getReset(ctx context.Context, reference auth.ReadableCode) (pinReset, error) {
	var reset pinReset
	err := s.db.Conn(ctx).Where("reference = ?", reference).Take(&reset).Error
	if database.IsNotFound(err) {
		return pinReset{}, problem.ErrNotFound.WithDetail("no pending PIN reset has reference=%s", reference)
	}
	return reset, database.WrapError(err, "select PIN reset")
}

// findPendingReset returns the approved reset of userID, or else the latest request, or else nil.
func (s store) findPendingReset(ctx context.Context, userID uuid.UUID) (*securityapi.PendingPinReset, error) {
	var reset securityapi.PendingPinReset
	err := s.db.Conn(ctx).Model(&pinReset{}).Where("user_id = ?", userID).
		Order("effective_at NULLS LAST, id DESC").Take(&reset).Error
	if database.IsNotFound(err) {
		return nil, nil
	}
	return &reset, database.WrapError(err, "select PIN reset user_id=%s", userID)
}

func (s store) listResets(ctx context.Context, page pagination.Request[pagination.TimeKey]) ([]pinReset, error) {
	query := s.db.Conn(ctx).Order("created_at, id").Limit(page.GetFetchLimit())
	if page.After != nil {
		query = query.Where("(created_at, id) > (?, ?)", page.After.Time, page.After.ID)
	}
	var resets []pinReset
	err := query.Find(&resets).Error
	return resets, database.WrapError(err, "select PIN resets")
}

func (s store) listDueReferences(ctx context.Context, now time.Time) ([]auth.ReadableCode, error) {
	var references []auth.ReadableCode
	err := s.db.Conn(ctx).Model(&pinReset{}).Where("effective_at <= ?", now).Pluck("reference", &references).Error
	return references, database.WrapError(err, "select due PIN resets")
}

func (s store) approveReset(ctx context.Context, reset pinReset) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		WITH deleted AS (DELETE FROM pin_resets WHERE user_id = $1 AND id <> $2)
		UPDATE pin_resets SET effective_at = $3 WHERE id = $2`, reset.UserID, reset.ID, reset.EffectiveAt)
	return database.WrapError(err, "approve PIN reset id=%s", reset.ID)
}

func (s store) deleteReset(ctx context.Context, resetID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM pin_resets WHERE id = ?", resetID).Error
	return database.WrapError(err, "delete PIN reset id=%s", resetID)
}

func (s store) deleteUserResets(ctx context.Context, userID uuid.UUID) (deletedCount int64, err error) {
	result := s.db.Conn(ctx).Exec("DELETE FROM pin_resets WHERE user_id = ?", userID)
	return result.RowsAffected, database.WrapError(result.Error, "delete PIN resets user_id=%s", userID)
}

func (s store) deleteUnapprovedResets(ctx context.Context, createdBefore time.Time) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM pin_resets WHERE effective_at IS NULL AND created_at <= ?", createdBefore).Error
	return database.WrapError(err, "delete unapproved PIN resets")
}

func (s store) insertContactAlert(ctx context.Context, alert contactAlert) error {
	return database.WrapError(s.db.Conn(ctx).Create(&alert).Error, "insert contact alert id=%s", alert.ID)
}

func (s store) listContactAlertsBefore(ctx context.Context, createdBefore time.Time) ([]contactAlert, error) {
	var alerts []contactAlert
	err := s.db.Conn(ctx).Where("created_at <= ?", createdBefore).Order("id").Limit(alertRetryBatchSize).Find(&alerts).Error
	return alerts, database.WrapError(err, "select contact alerts")
}

func (s store) deleteContactAlert(ctx context.Context, alertID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM contact_alerts WHERE id = ?", alertID).Error
	return database.WrapError(err, "delete contact alert id=%s", alertID)
}

func (s store) deleteContactAlertsBefore(ctx context.Context, createdBefore time.Time) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM contact_alerts WHERE created_at <= ?", createdBefore).Error
	return database.WrapError(err, "delete expired contact alerts")
}
