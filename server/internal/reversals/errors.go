package reversals

import (
	"net/http"

	"tidewire/server/internal/api/reversalsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrAlreadyReversed = problem.New(http.StatusConflict, reversalsapi.ReversalStaffCodeAlreadyReversed, "transaction is already reversed")
	ErrNotReversible   = problem.New(http.StatusConflict, reversalsapi.ReversalStaffCodeNotReversible, "transaction cannot be reversed")
)
