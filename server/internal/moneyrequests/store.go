package moneyrequests

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/sliceutil"
)

type store struct {
	db *database.DB
}

// insertRequest reports false if request.ID exists.
func (s store) insertRequest(ctx context.Context, request moneyRequest) (bool, error) {
	result := s.db.Conn(ctx).Omit(clause.Associations).Clauses(clause.OnConflict{DoNothing: true}).Create(&request)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, database.WrapError(result.Error, "insert money request id=%s", request.ID)
	}
	return true, database.WrapError(s.db.Conn(ctx).Create(&request.Shares).Error, "insert shares request_id=%s", request.ID)
}

func (s store) selectRequests(ctx context.Context) *gorm.DB {
	return s.db.Conn(ctx).Preload("Shares", func(query *gorm.DB) *gorm.DB { return query.Order("payer_id") })
}

func (s store) getRequest(ctx context.Context, requestID uuid.UUID) (moneyRequest, error) {
	return takeRequest(s.selectRequests(ctx), requestID)
}

// lockRequest reads the shares in a second statement, so they are those that the lock protects.
func (s store) lockRequest(ctx context.Context, requestID uuid.UUID) (moneyRequest, error) {
	return takeRequest(s.selectRequests(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), requestID)
}

func takeRequest(query *gorm.DB, requestID uuid.UUID) (moneyRequest, error) {
	var request moneyRequest
	err := query.Where("id = ?", requestID).Take(&request).Error
	if database.IsNotFound(err) {
		return moneyRequest{}, errNotFound
	}
	return request, database.WrapError(err, "select money request id=%s", requestID)
}

const updateStatusesSQL = `
WITH request AS (UPDATE money_requests SET is_open = $2 WHERE id = $1 AND is_open <> $2)
UPDATE money_request_shares share SET status = changed.status
FROM unnest($3::uuid[], $4::text[]) AS changed (payer_id, status)
WHERE share.request_id = $1 AND share.payer_id = changed.payer_id AND share.status <> changed.status`

func (s store) updateStatuses(ctx context.Context, request moneyRequest) error {
	statuses := sliceutil.Map(request.Shares, func(share moneyRequestShare) string { return string(share.Status) })
	_, err := s.db.SQL(ctx).ExecContext(ctx, updateStatusesSQL,
		request.ID, request.getStatus() == statusOpen, request.listPayerIDs(), statuses)
	return database.WrapError(err, "update statuses request_id=%s", request.ID)
}

// listOpenRequests limits each role's index scan before it merges the two.
func (s store) listOpenRequests(
	ctx context.Context, userID uuid.UUID, now time.Time, page pagination.Request[pagination.TimeKey],
) ([]moneyRequest, error) {
	selectIDs := func(table, idColumn string) *gorm.DB {
		query := s.db.Conn(ctx).Table(table).Select(idColumn).Where("expires_at > ?", now)
		if page.After != nil {
			query = query.Where("(expires_at, "+idColumn+") < (?, ?)", page.After.Time, page.After.ID)
		}
		return query.Order("expires_at DESC, " + idColumn + " DESC").Limit(page.GetFetchLimit())
	}
	var requests []moneyRequest
	err := s.selectRequests(ctx).Where("id IN ((?) UNION ALL (?))",
		selectIDs("money_requests", "id").Where("requester_id = ? AND is_open", userID),
		selectIDs("money_request_shares", "request_id").Where("payer_id = ? AND status = 'open'", userID),
	).Order("expires_at DESC, id DESC").Limit(page.GetFetchLimit()).Find(&requests).Error
	return requests, database.WrapError(err, "select open money requests user_id=%s", userID)
}

func (s store) listUserRequestIDs(ctx context.Context, userID uuid.UUID, isOpenOnly bool) ([]uuid.UUID, error) {
	var requestIDs []uuid.UUID
	err := s.db.Conn(ctx).Raw(`
		SELECT id FROM money_requests WHERE requester_id = ? AND (is_open OR NOT ?)
		UNION SELECT request_id FROM money_request_shares WHERE payer_id = ? AND (status = 'open' OR NOT ?)
		ORDER BY id`, userID, isOpenOnly, userID, isOpenOnly).Scan(&requestIDs).Error
	return requestIDs, database.WrapError(err, "select money request IDs user_id=%s", userID)
}

func (s store) listExpiredRequestIDs(ctx context.Context, now time.Time) ([]uuid.UUID, error) {
	var requestIDs []uuid.UUID
	err := s.db.Conn(ctx).Model(&moneyRequest{}).Where("is_open AND expires_at <= ?", now).
		Order("expires_at").Pluck("id", &requestIDs).Error
	return requestIDs, database.WrapError(err, "select expired money requests")
}
