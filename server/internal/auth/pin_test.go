package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/apptest"
)

func verifyPIN(client apptest.Client, pin string) *apptest.Response {
	return client.Post("/auth/pin/verify", authapi.PinVerification{Pin: pin})
}

func lockPIN(client apptest.Client) commonapi.Problem {
	for range 4 {
		verifyPIN(client, apptest.IncorrectPIN).RequireProblem("pin_incorrect")
	}
	return verifyPIN(client, apptest.IncorrectPIN).RequireProblem("pin_locked")
}

func TestVerifyPIN_RejectsCorrectPINForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	lockPIN(maya.Client)

	server.Clock.Advance(15*time.Minute - time.Second)
	verifyPIN(maya.Client, apptest.PIN).RequireProblem("pin_locked")

	server.Clock.Advance(time.Second)
	verifyPIN(maya.Client, apptest.PIN).RequireStatus(http.StatusOK)
}

func TestVerifyPIN_DoublesEachLockout(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")

	for _, expectedSeconds := range []int{900, 1800, 3600} {
		require.EqualValues(t, expectedSeconds, lockPIN(maya.Client).Parameters["retryAfterSeconds"])
		server.Clock.Advance(time.Hour)
		server.RunJob("delete_expired_credentials")
	}
}

func TestVerifyPIN_ResetsCounterOnSuccess(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	verifyPIN(maya.Client, apptest.IncorrectPIN)
	verifyPIN(maya.Client, apptest.PIN)

	rejection := verifyPIN(maya.Client, apptest.IncorrectPIN).RequireProblem("pin_incorrect")

	require.EqualValues(t, 4, rejection.Parameters["remainingAttemptCount"])
}

func TestVerifyPIN_CountsParallelAttempts(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	responses := apptest.RunConcurrently(12, func(int) *apptest.Response { return verifyPIN(maya.Client, apptest.IncorrectPIN) })

	require.Equal(t, map[string]int{"pin_incorrect": 4, "pin_locked": 8}, apptest.CountOutcomes(responses))
}

func TestVerifyPIN_SharesCounterAmongNewDevicesOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	firstNewDevice, _ := startSignIn(server, *maya.Phone)
	secondNewDevice, _ := startSignIn(server, *maya.Phone)

	lockPIN(firstNewDevice)

	verifyPIN(secondNewDevice, apptest.PIN).RequireProblem("pin_locked")
	verifyPIN(maya.Client, apptest.PIN).RequireStatus(http.StatusOK)
}

func TestVerifyPIN_RejectsSessionWithoutAccount(t *testing.T) {
	t.Parallel()
	client, _ := startSignIn(apptest.NewServer(t), unregisteredPhone)

	verifyPIN(client, apptest.PIN).RequireProblem("forbidden")
}
