package files

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
)

type store struct {
	db *database.DB
}

func (s store) insertFile(ctx context.Context, file File) error {
	return database.WrapError(s.db.Conn(ctx).Create(&file).Error, "insert file id=%s", file.ID)
}

func (s store) updateMetadata(ctx context.Context, file File) error {
	err := s.db.Conn(ctx).Where("id = ?", file.ID).
		Select("name", "content_type", "size_bytes", "image_width", "image_height").Updates(&file).Error
	return database.WrapError(err, "update file id=%s", file.ID)
}

func (s store) sumQuotaBytes(ctx context.Context, uploaderID uuid.UUID, since time.Time) (int64, error) {
	var usedBytes int64
	err := s.db.Conn(ctx).Raw(`
		SELECT coalesce(sum(greatest(size_bytes, ?)), 0)::bigint FROM files WHERE uploader_id = ? AND created_at > ?`,
		minQuotaBytes, uploaderID, since).Scan(&usedBytes).Error
	return usedBytes, database.WrapError(err, "sum file sizes uploader_id=%s", uploaderID)
}

func (s store) getFile(ctx context.Context, fileID uuid.UUID, now time.Time) (File, error) {
	var file File
	err := s.db.Conn(ctx).Where("id = ? AND (expires_at IS NULL OR expires_at > ?)", fileID, now).Take(&file).Error
	if database.IsNotFound(err) {
		return File{}, ErrFileNotFound
	}
	return file, database.WrapError(err, "select file id=%s", fileID)
}

func (s store) attachFile(ctx context.Context, uploaderID, fileID uuid.UUID, subject Subject, now time.Time) (File, error) {
	var file File
	result := s.db.Conn(ctx).Raw(`
		UPDATE files SET subject_kind = ?, subject_id = ?, expires_at = NULL
		WHERE id = ? AND uploader_id = ? AND (expires_at > ? OR (subject_kind = ? AND subject_id = ?))
		RETURNING *`,
		subject.Kind, subject.ID, fileID, uploaderID, now, subject.Kind, subject.ID).Scan(&file)
	if result.Error == nil && result.RowsAffected == 0 {
		return File{}, ErrFileNotFound
	}
	return file, database.WrapError(result.Error, "attach file id=%s", fileID)
}

// detachFile backdates the expiry, so that it has passed on an instance with a slower clock too.
func (s store) detachFile(ctx context.Context, fileID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec(
		"UPDATE files SET subject_kind = NULL, subject_id = NULL, expires_at = created_at WHERE id = ?", fileID).Error
	return database.WrapError(err, "detach file id=%s", fileID)
}

func (s store) listExpiredFileIDs(ctx context.Context, now time.Time) ([]uuid.UUID, error) {
	var fileIDs []uuid.UUID
	err := s.db.Conn(ctx).Model(&File{}).Where("expires_at <= ?", now).Order("expires_at").Pluck("id", &fileIDs).Error
	return fileIDs, database.WrapError(err, "select expired files")
}

// lockExpiredFile reports false if the file is no longer expired, or another transaction holds it.
func (s store) lockExpiredFile(ctx context.Context, fileID uuid.UUID, now time.Time) (bool, error) {
	result := s.db.Conn(ctx).Exec("SELECT FROM files WHERE id = ? AND expires_at <= ? FOR UPDATE SKIP LOCKED", fileID, now)
	return result.RowsAffected > 0, database.WrapError(result.Error, "lock expired file id=%s", fileID)
}

func (s store) deleteFile(ctx context.Context, fileID uuid.UUID) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM files WHERE id = ?", fileID).Error
	return database.WrapError(err, "delete file id=%s", fileID)
}
