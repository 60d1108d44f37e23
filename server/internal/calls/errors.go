package calls

import (
	"net/http"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/platform/problem"
)

var (
	errCallNotRinging = problem.New(http.StatusConflict, callsapi.CallsErrorCodeCallNotRinging, "call has ended or another device has answered it")
	errCallNotFound   = problem.ErrNotFound.WithDetail("callId is not a call of this user or device")
	errCallIDUsed     = problem.ErrInvalidRequest.WithDetail("callId is already in use")
)
