package security_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
)

func TestGetStatus_IncludesSupportContact(t *testing.T) {
	t.Parallel()
	expected := "support@example.com"
	server := apptest.NewServer(t, apptest.WithEnvironment("SUPPORT_CONTACT", expected))

	status := apptest.DecodeBody[securityapi.SecurityStatus](server.CreateUser("Maya").Get("/me/security"))

	require.Equal(t, &expected, status.SupportContact)
}
