package files

import (
	"path"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

// MaxFileBytes is the size of the largest accepted file.
const MaxFileBytes = 50 << 20

const (
	// maxNameBytes is the limit of the file systems that recipients save to.
	maxNameBytes      = 255
	maxExtensionBytes = 16
)

var pathSeparatorReplacer = strings.NewReplacer("/", "_", `\`, "_")

// SubjectKind names a type of object that files are attached to.
type SubjectKind string

// KindAvatar is a profile photo, whose Subject.ID is the user's. Every user may read its thumbnail.
// Only the uploader may read the original, which can hold a location in its EXIF data.
const KindAvatar SubjectKind = "avatar"

// Subject is the object that a file is attached to.
type Subject struct {
	Kind SubjectKind
	ID   uuid.UUID
}

// File is the metadata of an upload.
type File struct {
	ID          uuid.UUID
	UploaderID  uuid.UUID
	Name        string
	ContentType string
	SizeBytes   int64
	ImageWidth  int
	ImageHeight int
	SubjectKind *SubjectKind
	SubjectID   *uuid.UUID
	CreatedAt   time.Time
	ExpiresAt   *time.Time
}

// IsPhoto reports whether the file has a thumbnail.
func (f File) IsPhoto() bool {
	return f.ImageWidth > 0
}

// ToAPI returns what a reader of the file may see.
func (f File) ToAPI() filesapi.StoredFile {
	result := filesapi.StoredFile{ID: f.ID, Name: f.Name, ContentType: f.ContentType, SizeBytes: f.SizeBytes}
	if f.IsPhoto() {
		result.Image = &filesapi.ImageSize{Width: f.ImageWidth, Height: f.ImageHeight}
	}
	return result
}

// cleanFileName returns name as one path segment. Truncation keeps the extension.
func cleanFileName(name string) (string, error) {
	name, err := usertext.CleanName("name", pathSeparatorReplacer.Replace(name))
	if err != nil {
		return "", err
	}
	if strings.Trim(name, ".") == "" {
		return "", problem.ErrInvalidRequest.WithDetail("name must not consist of dots only")
	}
	if len(name) <= maxNameBytes {
		return name, nil
	}
	extension := path.Ext(name)
	if len(extension) > maxExtensionBytes {
		extension = ""
	}
	return strings.ToValidUTF8(name[:maxNameBytes-len(extension)], "") + extension, nil
}
