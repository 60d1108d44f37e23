package statements

import (
	"net/http"

	"tidewire/server/internal/api/statementsapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrPeriodInvalid = problem.New(http.StatusUnprocessableEntity, statementsapi.StatementsErrorCodeStatementPeriodInvalid, "lastDate is before firstDate")
	ErrTooLarge      = problem.New(http.StatusUnprocessableEntity, statementsapi.StatementsErrorCodeStatementTooLarge, "statement has too many rows")
)
