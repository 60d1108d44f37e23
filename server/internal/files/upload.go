package files

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/platform/database"
)

const (
	// unattachedTTL lets a device that goes offline after an upload still send its message.
	unattachedTTL = 7 * 24 * time.Hour
	quotaWindow   = 24 * time.Hour
	// minQuotaBytes is the least that a file counts for, so the quota also bounds the file count.
	minQuotaBytes = 64 << 10
	// processingTimeout bounds each step before and after the transfer, which has no overall deadline.
	processingTimeout = 20 * time.Second
)

// contentReceiver writes an upload to outputPath and returns the name that the uploader gave it.
type contentReceiver func(outputPath string) (name string, err error)

// CreateFile stores content as an unattached upload of uploaderID.
func (s *Service) CreateFile(ctx context.Context, uploaderID uuid.UUID, name string, content io.Reader) (File, error) {
	return s.receiveFile(ctx, uploaderID, MaxFileBytes, func(outputPath string) (string, error) {
		return name, writeContent(outputPath, io.LimitReader(content, MaxFileBytes+1))
	})
}

// receiveFile holds reservedBytes of the quota while receive runs, so parallel uploads cannot exceed it.
func (s *Service) receiveFile(ctx context.Context, uploaderID uuid.UUID, reservedBytes int64, receive contentReceiver) (File, error) {
	now := s.clock.Now()
	file := File{
		ID:         database.NewID(),
		UploaderID: uploaderID,
		SizeBytes:  reservedBytes,
		CreatedAt:  now,
		ExpiresAt:  new(now.Add(unattachedTTL)),
	}
	if err := s.reserveQuota(ctx, file); err != nil {
		return File{}, err
	}
	if err := s.storeContent(ctx, &file, receive); err != nil {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), processingTimeout)
		defer cancel()
		return File{}, errors.Join(err, s.deleteFile(ctx, file.ID))
	}
	return file, nil
}

func (s *Service) reserveQuota(ctx context.Context, file File) error {
	ctx, cancel := context.WithTimeout(ctx, processingTimeout)
	defer cancel()
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "file_quota:"+file.UploaderID.String()); err != nil {
			return err
		}
		usedBytes, err := s.store.sumQuotaBytes(ctx, file.UploaderID, file.CreatedAt.Add(-quotaWindow))
		if err != nil {
			return err
		}
		if usedBytes+max(file.SizeBytes, minQuotaBytes) > s.config.DailyQuotaBytes {
			return ErrQuotaExceeded
		}
		return s.store.insertFile(ctx, file)
	})
}

func (s *Service) storeContent(ctx context.Context, file *File, receive contentReceiver) error {
	if err := s.directory.createShard(file.ID); err != nil {
		return err
	}
	name, err := receive(s.directory.getPath(file.ID, filesapi.FileVariantOriginal))
	if err != nil {
		return err
	}
	if file.Name, err = cleanFileName(name); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, processingTimeout)
	defer cancel()
	if err := s.inspectContent(ctx, file); err != nil {
		return err
	}
	if err := s.directory.syncContent(*file); err != nil {
		return err
	}
	return s.store.updateMetadata(ctx, *file)
}

// inspectContent sets the size, type and dimensions of file, and writes a photo's thumbnail.
func (s *Service) inspectContent(ctx context.Context, file *File) error {
	content, err := s.directory.openContent(file.ID, filesapi.FileVariantOriginal)
	if err != nil {
		return err
	}
	defer content.Close()

	file.SizeBytes, err = getSizeBytes(content)
	switch {
	case err != nil:
		return err
	case file.SizeBytes == 0:
		return ErrFileEmpty
	case file.SizeBytes > MaxFileBytes:
		return ErrFileTooLarge
	}
	detectedType, err := mimetype.DetectReader(content)
	if err != nil {
		return fmt.Errorf("detect content type file_id=%s: %w", file.ID, err)
	}
	file.ContentType, _, _ = strings.Cut(detectedType.String(), ";")

	thumbnail, err := s.thumbnailer.createThumbnail(ctx, content, file.ContentType)
	if errors.Is(err, ErrFileNotPhoto) {
		return nil
	}
	if err != nil {
		return err
	}
	file.ImageWidth, file.ImageHeight = thumbnail.originalSize.X, thumbnail.originalSize.Y
	return writeContent(s.directory.getPath(file.ID, filesapi.FileVariantThumbnail), bytes.NewReader(thumbnail.jpegBytes))
}
