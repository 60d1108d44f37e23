package files

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"tidewire/server/internal/api/filesapi"
)

const (
	directoryMode = 0o700
	contentMode   = 0o600
)

// contentDirectory is the root of the stored content. Paths derive from file IDs, never from names.
type contentDirectory string

// getShardPath uses the last byte of fileID, because a UUIDv7 starts with its timestamp.
func (d contentDirectory) getShardPath(fileID uuid.UUID) string {
	return filepath.Join(string(d), fmt.Sprintf("%02x", fileID[len(fileID)-1]))
}

func (d contentDirectory) getPath(fileID uuid.UUID, variant filesapi.FileVariant) string {
	return filepath.Join(d.getShardPath(fileID), fileID.String()+"."+string(variant))
}

func (d contentDirectory) createShard(fileID uuid.UUID) error {
	return os.MkdirAll(d.getShardPath(fileID), directoryMode)
}

func (d contentDirectory) openContent(fileID uuid.UUID, variant filesapi.FileVariant) (*os.File, error) {
	return os.Open(d.getPath(fileID, variant))
}

func (d contentDirectory) removeContent(fileID uuid.UUID) error {
	for _, variant := range []filesapi.FileVariant{filesapi.FileVariantOriginal, filesapi.FileVariantThumbnail} {
		if err := os.Remove(d.getPath(fileID, variant)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// syncContent flushes the content of file and its directory entries to disk, so that an
// acknowledged upload survives a power failure like its database row.
func (d contentDirectory) syncContent(file File) error {
	paths := []string{d.getPath(file.ID, filesapi.FileVariantOriginal)}
	if file.IsPhoto() {
		paths = append(paths, d.getPath(file.ID, filesapi.FileVariantThumbnail))
	}
	for _, path := range append(paths, d.getShardPath(file.ID), string(d)) {
		handle, err := os.Open(path)
		if err != nil {
			return err
		}
		if err := errors.Join(handle.Sync(), handle.Close()); err != nil {
			return err
		}
	}
	return nil
}

func writeContent(outputPath string, content io.Reader) error {
	output, err := os.OpenFile(filepath.Clean(outputPath), os.O_WRONLY|os.O_CREATE|os.O_EXCL, contentMode)
	if err != nil {
		return err
	}
	_, err = io.Copy(output, content)
	return errors.Join(err, output.Close())
}

func getSizeBytes(content *os.File) (int64, error) {
	info, err := content.Stat()
	if err != nil {
		return 0, err
	}
	return info.Size(), nil
}
