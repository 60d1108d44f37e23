package app_test

import (
	"bytes"
	"context"
	"encoding/json"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/apptest"
)

func TestJobs_RunOnEmptyDatabase(t *testing.T) {
	t.Parallel()
	require.NoError(t, apptest.NewServer(t).App.Jobs.RunAllJobs(t.Context()))
}

func TestAccessLog_HasRequestIDAndNoCredentials(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	server := apptest.NewServer(t, func(settings *apptest.Settings) { settings.LogHandler = slog.NewJSONHandler(&output, nil) })
	maya := server.CreateUser("Maya")

	response := maya.Post("/auth/pin/verify", authapi.PinVerification{Pin: apptest.PIN})

	var record map[string]any
	require.NoError(t, json.Unmarshal(output.Bytes(), &record))
	delete(record, "time")
	delete(record, "duration_us")
	require.Equal(t, map[string]any{
		"level": "INFO", "msg": "request", "method": "POST", "route": "/auth/pin/verify", "status": 200.0,
		"request_id": response.Header.Get("X-Request-ID"),
	}, record)
}

func TestServe_FinishesRunningRequestOnShutdown(t *testing.T) {
	t.Parallel()
	application := apptest.NewServer(t).App
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	application.HTTP.Get("/shutdown", func(c fiber.Ctx) error {
		shutdownStarted := c.RequestCtx().Done()
		cancel()
		<-shutdownStarted
		return c.SendStatus(http.StatusNoContent)
	})
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- application.Serve(ctx, listener) }()

	response, err := http.Get("http://" + listener.Addr().String() + "/shutdown")

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusNoContent, response.StatusCode)
	require.NoError(t, <-serveErrors)
}
