package staff

import (
	"net/http"

	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/platform/problem"
)

// ErrTokenNameTaken also covers the name of a revoked token.
var ErrTokenNameTaken = problem.New(http.StatusConflict, staffapi.TokenStaffCodeTokenNameTaken, "token name is taken")
