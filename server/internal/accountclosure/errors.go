package accountclosure

import (
	"net/http"

	"tidewire/server/internal/api/accountclosureapi"
	"tidewire/server/internal/platform/problem"
)

// ErrClosureBlocked reports that ListBlockers is not empty.
var ErrClosureBlocked = problem.New(http.StatusConflict, accountclosureapi.AccountClosureErrorCodeClosureBlocked, "account has blockers, which GET /me/closure lists")
