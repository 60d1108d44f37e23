package system_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/systemapi"
	"tidewire/server/internal/apptest"
)

func TestLiveness_AnswersHEAD(t *testing.T) {
	t.Parallel()
	apptest.NewServer(t).SendRequest(http.MethodHead, "/health/live", nil).RequireStatus(http.StatusNoContent)
}

func TestReadiness_SucceedsWithDatabase(t *testing.T) {
	t.Parallel()
	apptest.NewServer(t).Get("/health/ready").RequireStatus(http.StatusNoContent)
}

func TestGetConfig_ReportsMissingGateway(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, func(settings *apptest.Settings) { settings.Gateways.SMS = nil })

	features := apptest.DecodeBody[systemapi.PublicConfig](server.Get("/config")).Features

	require.True(t, features.Email)
	require.False(t, features.Sms)
}
