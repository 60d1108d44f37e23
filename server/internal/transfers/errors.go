package transfers

import (
	"net/http"

	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/platform/problem"
)

// ErrSelfTransfer rejects a transfer to the sender's own wallet.
var ErrSelfTransfer = problem.New(http.StatusUnprocessableEntity, transfersapi.TransfersErrorCodeSelfTransfer, "recipientId is the sender")
