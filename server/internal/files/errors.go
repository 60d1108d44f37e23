package files

import (
	"net/http"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrFileTooLarge  = problem.New(http.StatusRequestEntityTooLarge, filesapi.FilesErrorCodeFileTooLarge, "file exceeds 52428800 bytes")
	ErrFileEmpty     = problem.New(http.StatusUnprocessableEntity, filesapi.FilesErrorCodeFileEmpty, "file has 0 bytes")
	ErrFileNotFound  = problem.New(http.StatusNotFound, filesapi.FilesErrorCodeFileNotFound, "file does not exist")
	ErrFileNotPhoto  = problem.New(http.StatusUnprocessableEntity, filesapi.FilesErrorCodeFileNotPhoto, "file is not a decodable photo")
	ErrQuotaExceeded = problem.New(http.StatusUnprocessableEntity, filesapi.FilesErrorCodeFileQuotaExceeded, "uploads of the last 24 hours exceed the quota")

	errRangeNotSatisfiable = problem.New(http.StatusRequestedRangeNotSatisfiable, commonapi.CommonErrorCodeInvalidRequest, "Range is outside the content")
)
