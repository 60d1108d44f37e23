package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func startSignIn(server *apptest.Server, destination string) (client apptest.Client, nextStep string) {
	session := apptest.DecodeBody[authapi.PendingSession](server.Post("/auth/verify", receiveCode(server, destination)))
	return server.WithToken(session.Token), string(session.NextStep)
}

func newRegistration(handle, pin string) authapi.Registration {
	return authapi.Registration{DisplayName: "Rosa Santos", Handle: handle, HomeCountry: "PH", TimeZone: "Asia/Manila", Language: "en", Pin: pin}
}

func TestRegister_CreatesEmptyWalletInHomeCurrency(t *testing.T) {
	t.Parallel()
	client, nextStep := startSignIn(apptest.NewServer(t), unregisteredPhone)
	require.Equal(t, "register", nextStep)

	client.Post("/auth/register", newRegistration("rosa", apptest.PIN)).RequireStatus(http.StatusCreated)

	wallet := apptest.DecodeBody[walletapi.Wallet](client.Get("/wallet"))
	require.Equal(t, money.PHP, wallet.DisplayCurrency)
	require.Empty(t, wallet.Balances)
}

func TestRegister_StoresEmailInLowerCase(t *testing.T) {
	t.Parallel()
	client, _ := startSignIn(apptest.NewServer(t), " Rosa@Example.com ")

	profile := apptest.DecodeBody[usersapi.Profile](client.Post("/auth/register", newRegistration("rosa", apptest.PIN)))

	require.Equal(t, new("rosa@example.com"), profile.Email)
}

func TestRegister_RejectsWeakPIN(t *testing.T) {
	t.Parallel()
	client, _ := startSignIn(apptest.NewServer(t), unregisteredPhone)

	for _, pin := range []string{"000000", "777777", "012345", "456789", "654321"} {
		client.Post("/auth/register", newRegistration("rosa", pin)).RequireProblem("pin_too_weak")
	}
}

func TestRegister_RejectsTakenOrReservedHandle(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client, _ := startSignIn(server, unregisteredPhone)

	for _, handle := range []string{server.CreateUser("Maya").Handle, "support"} {
		client.Post("/auth/register", newRegistration(handle, apptest.PIN)).RequireProblem("handle_taken")
	}
}

func TestGetHandleAvailability_ReportsTakenAndReservedHandles(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client, _ := startSignIn(server, unregisteredPhone)

	for handle, expected := range map[string]bool{server.CreateUser("Maya").Handle: false, "support": false, "rosa": true} {
		require.Equal(t, expected, apptest.DecodeBody[authapi.HandleAvailability](client.Get("/auth/handles/"+handle)).IsAvailable, handle)
	}
}

func TestRegister_RejectsContactThatAnotherDeviceRegistered(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	first, _ := startSignIn(server, unregisteredPhone)
	second, _ := startSignIn(server, unregisteredPhone)
	first.Post("/auth/register", newRegistration("rosa", apptest.PIN)).RequireStatus(http.StatusCreated)

	second.Post("/auth/register", newRegistration("rosa2", apptest.PIN)).RequireProblem("account_exists")

	second.Get("/me").RequireProblem("unauthenticated")
}

func TestSignIn_RequiresPINOnNewDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client, nextStep := startSignIn(server, *server.CreateUser("Maya").Phone)
	require.Equal(t, "verify_pin", nextStep)
	client.Get("/wallet").RequireProblem("unauthenticated")

	verifyPIN(client, apptest.PIN).RequireStatus(http.StatusOK)

	client.Get("/wallet").RequireStatus(http.StatusOK)
}

func TestPendingSession_ExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client, _ := startSignIn(server, *server.CreateUser("Maya").Phone)
	server.Clock.Advance(time.Hour)

	verifyPIN(client, apptest.PIN).RequireProblem("unauthenticated")
}

func TestSession_ExpiresOnlyWhenIdle(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("SESSION_IDLE_TIMEOUT", "10h"))
	activeDevice := server.CreateUser("Maya")
	idleDevice := activeDevice.CreateSession()
	server.Clock.Advance(9 * time.Hour)
	activeDevice.Get("/me").RequireStatus(http.StatusOK)

	server.Clock.Advance(9 * time.Hour)

	activeDevice.Get("/me").RequireStatus(http.StatusOK)
	idleDevice.Get("/me").RequireProblem("unauthenticated")
}

func TestSignOut_RevokesOnlyCurrentSession(t *testing.T) {
	t.Parallel()
	phone := apptest.NewServer(t).CreateUser("Maya")
	tablet := phone.CreateSession()

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireProblem("unauthenticated")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestVerifyToken_RejectsTokenSignedWithAnotherKey(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	session, err := server.App.Auth.VerifyToken(t.Context(), server.CreateUser("Maya").Token)
	require.NoError(t, err)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: session.ID.String()}).SignedString([]byte("another key"))
	require.NoError(t, err)

	server.WithToken(token).Get("/me").RequireProblem("unauthenticated")
}
