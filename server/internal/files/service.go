// Package files stores uploaded photos and documents, and serves them to the users who may read
// the object that they are attached to.
package files

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
)

// Config holds this package's settings.
type Config struct {
	// Directory must be the same volume on every instance.
	Directory         string        `env:"FILES_DIRECTORY,notEmpty"`
	DailyQuotaBytes   int64         `env:"FILES_DAILY_QUOTA_BYTES" envDefault:"2147483648"`
	InactivityTimeout time.Duration `env:"FILES_INACTIVITY_TIMEOUT" envDefault:"60s"`
}

// FileAuthorizer reports whether userID may read the files attached to subjectID.
type FileAuthorizer func(ctx context.Context, userID, subjectID uuid.UUID) (bool, error)

// Service owns the files and their content.
type Service struct {
	config      Config
	db          *database.DB
	store       store
	directory   contentDirectory
	thumbnailer thumbnailer
	clock       clock.Clock
	authorizers map[SubjectKind]FileAuthorizer
}

// NewService creates config.Directory if it is missing and returns a Service.
func NewService(config Config, db *database.DB, clock clock.Clock) (*Service, error) {
	if err := os.MkdirAll(config.Directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create FILES_DIRECTORY: %w", err)
	}
	return &Service{
		config:      config,
		db:          db,
		store:       store{db},
		directory:   contentDirectory(config.Directory),
		thumbnailer: newThumbnailer(),
		clock:       clock,
		authorizers: map[SubjectKind]FileAuthorizer{KindAvatar: authorizeAnyUser},
	}, nil
}

func authorizeAnyUser(context.Context, uuid.UUID, uuid.UUID) (bool, error) {
	return true, nil
}

// SetAuthorizer registers the access rule of kind. Call it before the server starts.
func (s *Service) SetAuthorizer(kind SubjectKind, authorize FileAuthorizer) {
	s.authorizers[kind] = authorize
}

// AttachFile binds an upload of uploaderID to subject, in the transaction in ctx. A file that is
// expired, another user's or attached to another subject is ErrFileNotFound.
func (s *Service) AttachFile(ctx context.Context, uploaderID, fileID uuid.UUID, subject Subject) (File, error) {
	if s.authorizers[subject.Kind] == nil {
		return File{}, fmt.Errorf("subject kind=%s has no authorizer", subject.Kind)
	}
	return s.store.attachFile(ctx, uploaderID, fileID, subject, s.clock.Now())
}

// AttachPhoto is AttachFile that rejects a document with ErrFileNotPhoto.
func (s *Service) AttachPhoto(ctx context.Context, uploaderID, fileID uuid.UUID, subject Subject) (File, error) {
	file, err := s.store.getFile(ctx, fileID, s.clock.Now())
	if err != nil {
		return File{}, err
	}
	if file.UploaderID == uploaderID && !file.IsPhoto() {
		return File{}, ErrFileNotPhoto
	}
	return s.AttachFile(ctx, uploaderID, fileID, subject)
}

// DetachFile makes a file unreadable at once. The next clean-up deletes its content.
func (s *Service) DetachFile(ctx context.Context, fileID uuid.UUID) error {
	return s.store.detachFile(ctx, fileID)
}

// GetReadableFile returns ErrFileNotFound unless userID may read the file. Once a file is attached,
// its subject's authorizer decides for the uploader too.
func (s *Service) GetReadableFile(ctx context.Context, userID, fileID uuid.UUID) (File, error) {
	file, err := s.store.getFile(ctx, fileID, s.clock.Now())
	if err != nil {
		return File{}, err
	}
	isReadable := file.UploaderID == userID
	if file.SubjectKind != nil {
		if isReadable, err = s.authorizers[*file.SubjectKind](ctx, userID, *file.SubjectID); err != nil {
			return File{}, err
		}
	}
	if !isReadable {
		return File{}, ErrFileNotFound
	}
	return file, nil
}

// OpenContent opens one variant of a file that userID may read. The caller closes the content.
func (s *Service) OpenContent(ctx context.Context, userID, fileID uuid.UUID, variant filesapi.FileVariant) (File, *os.File, error) {
	file, err := s.GetReadableFile(ctx, userID, fileID)
	if err != nil {
		return File{}, nil, err
	}
	if variant == filesapi.FileVariantThumbnail && !file.IsPhoto() {
		return File{}, nil, ErrFileNotPhoto
	}
	isAvatar := file.SubjectKind != nil && *file.SubjectKind == KindAvatar
	if variant == filesapi.FileVariantOriginal && isAvatar && file.UploaderID != userID {
		return File{}, nil, ErrFileNotFound
	}
	content, err := s.directory.openContent(fileID, variant)
	return file, content, err
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_files", Schedule: "@every 10m", Run: s.deleteExpiredFiles}}
}

func (s *Service) deleteExpiredFiles(ctx context.Context) error {
	now := s.clock.Now()
	fileIDs, err := s.store.listExpiredFileIDs(ctx, now)
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, fileIDs, func(ctx context.Context, fileID uuid.UUID) error {
		// The row lock keeps a concurrent AttachFile from attaching a file whose content is deleted.
		return s.db.RunTransaction(ctx, func(ctx context.Context) error {
			if isLocked, err := s.store.lockExpiredFile(ctx, fileID, now); err != nil || !isLocked {
				return err
			}
			return s.deleteFile(ctx, fileID)
		})
	})
}

// deleteFile removes the content first, so that a failure leaves the row for the next clean-up.
func (s *Service) deleteFile(ctx context.Context, fileID uuid.UUID) error {
	if err := s.directory.removeContent(fileID); err != nil {
		return err
	}
	return s.store.deleteFile(ctx, fileID)
}
