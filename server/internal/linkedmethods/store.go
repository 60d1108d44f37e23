package linkedmethods

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

const markRemovedSQL = `
UPDATE linked_methods SET status = 'removed', provider_token = '', fingerprint = '', label = '', last4 = ''
WHERE user_id = ?`

type store struct {
	db *database.DB
}

func (s store) insertMethod(ctx context.Context, method Method) error {
	return database.WrapError(s.db.Conn(ctx).Create(&method).Error, "insert linked method id=%s", method.ID)
}

func (s store) updateMethod(ctx context.Context, method Method) error {
	return database.WrapError(s.db.Conn(ctx).Select("*").Updates(&method).Error, "update linked method id=%s", method.ID)
}

func (s store) getMethod(ctx context.Context, methodID uuid.UUID) (Method, error) {
	var method Method
	err := s.db.Conn(ctx).Where("id = ?", methodID).Take(&method).Error
	if database.IsNotFound(err) {
		return Method{}, newNotFoundError(methodID)
	}
	return method, database.WrapError(err, "select linked method id=%s", methodID)
}

func (s store) listVisibleMethods(ctx context.Context, userID uuid.UUID) ([]Method, error) {
	var methods []Method
	err := s.db.Conn(ctx).Where("user_id = ? AND (status = 'active' OR (kind = 'ewallet' AND status <> 'removed'))", userID).
		Order("created_at, id").Find(&methods).Error
	return methods, database.WrapError(err, "select linked methods user_id=%s", userID)
}

func (s store) listInactiveMethods(ctx context.Context) ([]Method, error) {
	var methods []Method
	err := s.db.Conn(ctx).Where("status <> 'active'").Order("created_at").Find(&methods).Error
	return methods, database.WrapError(err, "select inactive linked methods")
}

func (s store) setPreferredMethod(ctx context.Context, userID, methodID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("UPDATE linked_methods SET is_preferred = (id = ?) WHERE user_id = ?", methodID, userID).Error
	return database.WrapError(err, "set preferred linked method id=%s", methodID)
}

func (s store) markMethodRemoved(ctx context.Context, userID, methodID uuid.UUID) error {
	result := s.db.Conn(ctx).Exec(markRemovedSQL+" AND id = ?", userID, methodID)
	if result.Error == nil && result.RowsAffected == 0 {
		return newNotFoundError(methodID)
	}
	return database.WrapError(result.Error, "remove linked method id=%s", methodID)
}

func (s store) markAllMethodsRemoved(ctx context.Context, userID uuid.UUID) error {
	return database.WrapError(s.db.Conn(ctx).Exec(markRemovedSQL, userID).Error, "remove linked methods user_id=%s", userID)
}

func (s store) deleteMethod(ctx context.Context, methodID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM linked_methods WHERE id = ?", methodID).Error
	return database.WrapError(err, "delete linked method id=%s", methodID)
}
