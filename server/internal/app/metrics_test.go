package app_test

import (
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
)

func TestMetrics_CountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")

	maya.Get("/transactions/" + uuid.NewString())
	maya.Get("/transactions/" + uuid.NewString())

	require.Contains(t, scrapeMetrics(server),
		`tidewire_http_request_duration_seconds_count{method="GET",route="/transactions/:transactionId",status="404"} 2`)
}

func TestMetrics_OmitPathThatMatchesNoRoute(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	server.Get("/maya@example.com")

	require.Contains(t, scrapeMetrics(server), `tidewire_http_request_duration_seconds_count{method="GET",route="/",status="404"} 1`)
}

func TestMetrics_RecordPlausibleDurationForUnreadableRequest(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	startRequest(t, server, "GET /config HTTP/1.1\r\nHost: test\r\nContent-Length: invalid\r\n\r\n")

	waitForMetric(t, server, `tidewire_http_request_duration_seconds_bucket{method="GET",route="/",status="400",le="10"} 1`)
}

func TestMetrics_CountPanicAsInternalError(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.App.HTTP.Get("/panic", func(fiber.Ctx) error { panic("injected panic") })

	server.Get("/panic").RequireProblem("internal_error")

	require.Contains(t, scrapeMetrics(server), `tidewire_http_request_duration_seconds_count{method="GET",route="/panic",status="500"} 1`)
}

func TestMetrics_CountOpenSockets(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	server.CreateUser("Maya").ConnectSocket()

	require.Contains(t, scrapeMetrics(server), "tidewire_sockets 1\n")
}

func TestMetrics_AreNotServedOnAPIPort(t *testing.T) {
	t.Parallel()
	apptest.NewServer(t).Get("/metrics").RequireProblem("not_found")
}
