package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/auth"
)

func getSecurityStatus(user *apptest.User) securityapi.SecurityStatus {
	return apptest.DecodeBody[securityapi.SecurityStatus](user.Get("/me/security"))
}

func (f commandFixture) requestPINReset(user *apptest.User) (reference string) {
	_, token, err := f.server.App.Auth.CreatePendingSession(f.t.Context(), auth.Contact{Channel: "phone", Destination: *user.Phone}, "Pixel 9")
	require.NoError(f.t, err)
	response := f.server.WithToken(token).Post("/pin-reset/requests", securityapi.NewPin{NewPin: "802461"})
	return apptest.DecodeBody[securityapi.PinResetReceipt](response).Reference
}

func TestAccountCommands_FreezeAndUnfreeze(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	maya := fixture.server.CreateUser("Maya")

	fixture.requireOutput("accounts", "freeze", "@"+maya.Handle)
	require.True(t, getSecurityStatus(maya).IsFrozenByStaff)

	fixture.requireOutput("accounts", "unfreeze", maya.Handle)
	require.False(t, getSecurityStatus(maya).IsFrozenByStaff)
}

func TestPINResetCommands_ListAndApprove(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	reference := fixture.requestPINReset(fixture.server.CreateUser("Maya"))

	require.Contains(t, fixture.requireOutput("pin-resets", "list"), reference)
	require.Contains(t, fixture.requireOutput("pin-resets", "approve", reference), "2027-01-09T12:00:00Z")
}

func TestPINResetCommands_Reject(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	maya := fixture.server.CreateUser("Maya")

	fixture.requireOutput("pin-resets", "reject", fixture.requestPINReset(maya))

	require.Nil(t, getSecurityStatus(maya).PinReset)
}
