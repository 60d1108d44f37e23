package users

import (
	"net/http"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrUserNotFound  = problem.New(http.StatusNotFound, usersapi.UsersErrorCodeUserNotFound, "user does not exist")
	ErrAccountClosed = problem.New(http.StatusConflict, usersapi.UsersErrorCodeAccountClosed, "account is closed")
	ErrHandleTaken   = problem.New(http.StatusConflict, authapi.AuthErrorCodeHandleTaken, "handle is not available")
	ErrAccountExists = problem.New(http.StatusConflict, authapi.AuthErrorCodeAccountExists, "contact already has an account")
)
