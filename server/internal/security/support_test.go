package security_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
)

func TestGetSupport_ReturnsContactWithoutSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("SUPPORT_CONTACT", "support@example.com"))

	support := apptest.DecodeBody[securityapi.Support](server.Get("/support"))

	require.Equal(t, new("support@example.com"), support.Contact)
}
