package calls

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
)

const newestFirst = "started_at DESC, id DESC"

type store struct {
	db *database.DB
}

func (s store) insertCall(ctx context.Context, created call) error {
	err := s.db.Conn(ctx).Create(&created).Error
	if database.IsUniqueViolation(err, "calls_pkey") {
		return errCallIDUsed
	}
	return database.WrapError(err, "insert call id=%s", created.ID)
}

func (s store) updateCall(ctx context.Context, updated call) error {
	return database.WrapError(s.db.Conn(ctx).Where("id = ?", updated.ID).Select("*").Updates(&updated).Error, "update call id=%s", updated.ID)
}

func (s store) getCall(ctx context.Context, callID uuid.UUID) (call, error) {
	return takeCall(s.db.Conn(ctx), callID)
}

func (s store) lockCall(ctx context.Context, callID uuid.UUID) (call, error) {
	return takeCall(s.db.Conn(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), callID)
}

func takeCall(query *gorm.DB, callID uuid.UUID) (call, error) {
	var row call
	err := query.Where("id = ?", callID).Take(&row).Error
	if database.IsNotFound(err) {
		return row, errCallNotFound
	}
	return row, database.WrapError(err, "select call id=%s", callID)
}

func (s store) selectActiveCalls(ctx context.Context) *gorm.DB {
	return s.db.Conn(ctx).Model(&call{}).Where("ended_at IS NULL")
}

func (s store) listActiveCallsOfUser(ctx context.Context, userID uuid.UUID) (rows []call, err error) {
	err = s.selectActiveCalls(ctx).Where("caller_id = ? OR callee_id = ?", userID, userID).Find(&rows).Error
	return rows, database.WrapError(err, "select active calls user_id=%s", userID)
}

func (s store) listActiveCallIDsOfSession(ctx context.Context, sessionID uuid.UUID) (callIDs []uuid.UUID, err error) {
	err = s.selectActiveCalls(ctx).Where("? IN (caller_session_id, callee_session_id)", sessionID).Pluck("id", &callIDs).Error
	return callIDs, database.WrapError(err, "select active calls session_id=%s", sessionID)
}

// listDueCallIDs returns the active calls that checkLiveness has to end or probe.
func (s store) listDueCallIDs(ctx context.Context, now time.Time) (callIDs []uuid.UUID, err error) {
	err = s.selectActiveCalls(ctx).Where(`
		CASE WHEN kind = 'pstn' THEN callee_heartbeat_at <= ?
		     WHEN answered_at IS NULL THEN started_at <= ?
		     ELSE probed_at <= ? END`,
		now.Add(-supervisorHeartbeatTimeout), now.Add(-appRingTimeout), now.Add(-probeInterval),
	).Pluck("id", &callIDs).Error
	return callIDs, database.WrapError(err, "select due calls")
}

// listEndedCalls merges one page of each direction, so that both are read from an index in order.
func (s store) listEndedCalls(ctx context.Context, userID uuid.UUID, request pagination.Request[pagination.TimeKey]) (rows []call, err error) {
	selectPage := func(partyCondition string) *gorm.DB {
		query := s.db.Conn(ctx).Table("calls").Where(partyCondition, userID).Where("ended_at IS NOT NULL")
		if request.After != nil {
			query = query.Where("(started_at, id) < (?, ?)", request.After.Time, request.After.ID)
		}
		return query.Order(newestFirst).Limit(request.GetFetchLimit())
	}
	err = s.db.Conn(ctx).Table("((?) UNION ALL (?)) AS calls", selectPage("caller_id = ?"), selectPage("callee_id = ?")).
		Order(newestFirst).Limit(request.GetFetchLimit()).Find(&rows).Error
	return rows, database.WrapError(err, "select calls user_id=%s", userID)
}
