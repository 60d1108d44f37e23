package reminders

import (
	"net/http"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrFactLimitReached  = problem.New(http.StatusUnprocessableEntity, remindersapi.RemindersErrorCodeFactLimitReached, "user has the maximum number of facts")
	ErrReminderDismissed = problem.New(http.StatusConflict, remindersapi.RemindersErrorCodeReminderDismissed, "a dismissed reminder cannot be snoozed")
)
