package files

import (
	"errors"
	"os"

	"tidewire/server/internal/api/filesapi"
)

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
