package imports

import (
	"net/http"

	"tidewire/server/internal/api/importsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package. Each rejects a whole file.
var (
	ErrInvalidFile = problem.New(http.StatusUnprocessableEntity, importsapi.ImportStaffCodeInvalidImportFile, "file is invalid")

	errTooManyRows  = ErrInvalidFile.WithDetail("file exceeds %d rows", maxRowCount)
	errFileTooLarge = problem.ErrRequestTooLarge.WithDetail("file exceeds %d bytes", MaxFileBytes)
)
