package app_test

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
)

func scrapeMetrics(server *apptest.Server) string {
	recorder := httptest.NewRecorder()
	server.App.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func waitForMetric(t *testing.T, server *apptest.Server, expectedLine string) {
	t.Helper()
	require.Eventually(t, func() bool { return strings.Contains(scrapeMetrics(server), expectedLine+"\n") }, 10*time.Second, 5*time.Millisecond)
}

func waitForActiveCount(t *testing.T, server *apptest.Server, limiterName string, expectedCount int) {
	t.Helper()
	waitForMetric(t, server, fmt.Sprintf("tidewire_concurrent_operations{limiter=%q} %d", limiterName, expectedCount))
}

// runWithChatsLocked blocks every query of chats until run returns.
func runWithChatsLocked(t *testing.T, server *apptest.Server, run func()) {
	t.Helper()
	require.NoError(t, server.App.DB.RunTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, server.App.DB.Conn(ctx).Exec("LOCK TABLE chats").Error)
		run()
		return nil
	}))
}

// startRequest sends text on a new connection, and leaves it open.
func startRequest(t *testing.T, server *apptest.Server, text string) {
	t.Helper()
	connection, err := net.Dial("tcp", server.Listen())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	_, err = connection.Write([]byte(text))
	require.NoError(t, err)
}

func runAtRequestLimit(t *testing.T, run func(user *apptest.User)) (*apptest.Server, *apptest.User) {
	t.Helper()
	server := apptest.NewServer(t, apptest.WithEnvironment("HTTP_MAX_CONCURRENT_REQUESTS", "1"))
	maya := server.CreateUser("Maya")
	runWithChatsLocked(t, server, func() {
		startRequest(t, server, "GET /chats HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer "+maya.Token+"\r\n\r\n")
		waitForActiveCount(t, server, "requests", 1)
		run(maya)
	})
	return server, maya
}

func TestOverload_RejectsRequestUntilAnotherEnds(t *testing.T) {
	t.Parallel()
	var response *apptest.Response

	server, maya := runAtRequestLimit(t, func(user *apptest.User) { response = user.Get("/me") })

	response.RequireProblem("service_unavailable")
	require.Equal(t, "1", response.Header.Get("Retry-After"))
	require.Contains(t, scrapeMetrics(server), `tidewire_overload_rejections_total{limiter="requests"} 1`)
	waitForActiveCount(t, server, "requests", 0)
	maya.Get("/me").RequireStatus(http.StatusOK)
}

func TestOverload_AnswersHealthChecks(t *testing.T) {
	t.Parallel()
	runAtRequestLimit(t, func(user *apptest.User) {
		user.Get("/health/live").RequireStatus(http.StatusNoContent)
		user.Get("/health/ready").RequireStatus(http.StatusNoContent)
	})
}

func TestOverload_LimitsIncompleteBodiesSeparately(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t,
		apptest.WithEnvironment("HTTP_MAX_CONCURRENT_REQUESTS", "1"), apptest.WithEnvironment("HTTP_MAX_CONCURRENT_UPLOADS", "1"))

	startRequest(t, server, "POST /auth/code HTTP/1.1\r\nHost: test\r\nTransfer-Encoding: chunked\r\n\r\n")
	waitForActiveCount(t, server, "uploads", 1)

	server.Post("/auth/code", make([]byte, 9000)).RequireProblem("service_unavailable")
	server.Get("/config").RequireStatus(http.StatusOK)
}

func TestOverload_RejectsConnectionAboveLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("HTTP_MAX_CONNECTIONS", "1"))
	startRequest(t, server, "GET /config HTTP/1.1\r\nHost: test\r\n\r\n")

	connection, err := net.Dial("tcp", server.Listen())

	require.NoError(t, err)
	defer connection.Close()
	var status int
	_, err = fmt.Fscanf(connection, "HTTP/1.1 %d", &status)
	require.NoError(t, err)
	require.Equal(t, http.StatusServiceUnavailable, status)
}

func TestOverload_RejectsSocketEventUntilAnotherEnds(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("REALTIME_MAX_CONCURRENT_EVENTS", "1"))
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	chat := apptest.DecodeBody[chatapi.Chat](maya.Post("/direct-chats", chatapi.DirectChatRequest{UserID: leo.ID}))
	mayaSocket, leoSocket := maya.ConnectSocket(), leo.ConnectSocket()
	event := chatapi.MessageSendEvent{ID: uuid.New(), ChatID: chat.ID, Body: "Hello"}

	runWithChatsLocked(t, server, func() {
		leoSocket.Emit("typing", chatapi.ChatEvent{ChatID: chat.ID})
		waitForActiveCount(t, server, "socket_events", 1)
		mayaSocket.EmitWithAck("message:send", event).RequireProblem("service_unavailable")
	})

	waitForActiveCount(t, server, "socket_events", 0)
	mayaSocket.EmitWithAck("message:send", event).RequireStatus(http.StatusOK)
}
