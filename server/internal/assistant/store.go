package assistant

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
)

type store struct {
	db *database.DB
}

func (s store) insertMessages(ctx context.Context, messages []assistantMessage) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&messages).Error
	return database.WrapError(err, "insert assistant messages row_count=%d", len(messages))
}

func (s store) listMessages(ctx context.Context, userID uuid.UUID, page pagination.Request[int64]) ([]assistantMessage, error) {
	query := s.db.Conn(ctx).Where("user_id = ?", userID)
	if page.After != nil {
		query = query.Where("sequence < ?", *page.After)
	}
	var messages []assistantMessage
	err := query.Order("sequence DESC").Limit(page.GetFetchLimit()).Find(&messages).Error
	return messages, database.WrapError(err, "select assistant messages user_id=%s", userID)
}

func (s store) countUnreadMessages(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int64
	err := s.db.Conn(ctx).Model(&assistantMessage{}).Where("user_id = ? AND NOT is_read", userID).Count(&unreadCount).Error
	return int(unreadCount), database.WrapError(err, "count unread assistant messages user_id=%s", userID)
}

func (s store) markMessagesRead(ctx context.Context, userID uuid.UUID, sequence int64) error {
	err := s.db.Conn(ctx).Exec("UPDATE assistant_messages SET is_read = true WHERE user_id = ? AND sequence <= ? AND NOT is_read", userID, sequence).Error
	return database.WrapError(err, "mark assistant messages read user_id=%s", userID)
}
