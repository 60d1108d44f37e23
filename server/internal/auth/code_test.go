package auth_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/auth"
)

const unregisteredPhone = "+491713920099"

func requestCode(client apptest.Client, destination string) *apptest.Response {
	request := authapi.SignInCodeRequest{Channel: "phone", Destination: destination, Language: "en"}
	if strings.Contains(destination, "@") {
		request.Channel = "email"
	}
	return client.Post("/auth/code", request)
}

func receiveCode(server *apptest.Server, destination string) authapi.CodeVerification {
	challenge := apptest.DecodeBody[authapi.CodeChallenge](requestCode(server.Client, destination))
	return authapi.CodeVerification{ChallengeID: challenge.ChallengeID, Code: server.GetLatestCode(), DeviceName: "Phone"}
}

func replaceWithIncorrectCode(verification authapi.CodeVerification) authapi.CodeVerification {
	if verification.Code == "000000" {
		verification.Code = "000001"
	} else {
		verification.Code = "000000"
	}
	return verification
}

func TestRequestCode_RejectsInvalidDestination(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for _, destination := range []string{"", "01713920099", "+49123", "maya@", "maya@example", "Maya <maya@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		requestCode(server.Client, destination).RequireProblem("destination_invalid")
	}
}

func TestParseContact_NormalizesPhoneSpelling(t *testing.T) {
	t.Parallel()
	contact, err := auth.ParseContact("phone", "+44 (0)20 7946 0123")

	require.NoError(t, err)
	require.Equal(t, "+442079460123", contact.Destination)
}

func TestRequestCode_WritesInRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	server.Post("/auth/code", authapi.SignInCodeRequest{Channel: "phone", Destination: unregisteredPhone, Language: "de"})

	require.Contains(t, server.Inbox.ListMessages()[0].Text, "ist dein Tidewire-Anmeldecode")
}

func TestRequestCode_LimitsDestinationPerHour(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for range 5 {
		requestCode(server.Client, "maya@example.com").RequireStatus(http.StatusAccepted)
	}
	server.Clock.Advance(20 * time.Minute)

	rejection := requestCode(server.Client, "MAYA@example.com").RequireProblem("rate_limited")

	require.EqualValues(t, 2400, rejection.Parameters["retryAfterSeconds"])
}

func TestRequestCode_ResetsDestinationLimitAfterOneHour(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("CODES_PER_DESTINATION_PER_HOUR", "1"))
	requestCode(server.Client, "maya@example.com").RequireStatus(http.StatusAccepted)

	server.Clock.Advance(time.Hour)

	requestCode(server.Client, "maya@example.com").RequireStatus(http.StatusAccepted)
}

func TestRequestCode_LimitsAddressDespiteUntrustedProxyHeader(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("CODES_PER_IP_PER_HOUR", "1"))
	requestCode(server.Client, "maya@example.com").RequireStatus(http.StatusAccepted)

	requestCode(server.WithHeader("X-Real-IP", "127.0.0.2"), "leo@example.com").RequireProblem("rate_limited")
}

func TestRequestCode_SeparatesClientsBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t,
		apptest.WithEnvironment("CODES_PER_IP_PER_HOUR", "1"), apptest.WithEnvironment("HTTP_TRUSTED_PROXIES", "0.0.0.0"))
	requestCode(server.WithHeader("X-Real-IP", "127.0.0.2"), "maya@example.com").RequireStatus(http.StatusAccepted)

	requestCode(server.WithHeader("X-Real-IP", "127.0.0.3"), "leo@example.com").RequireStatus(http.StatusAccepted)
}

func TestRequestCode_ReportsGatewayFailure(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Inbox.SetSendError(errors.New("injected failure"))

	requestCode(server.Client, unregisteredPhone).RequireProblem("code_delivery_failed")
}

func TestRequestCode_ReportsMissingGateway(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, func(settings *apptest.Settings) { settings.Gateways.SMS = nil })

	requestCode(server.Client, unregisteredPhone).RequireProblem("feature_unavailable")
}

func TestVerifyCode_AcceptsCodeOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	verification := receiveCode(server, unregisteredPhone)

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return server.Post("/auth/verify", verification) })

	require.Equal(t, map[string]int{"ok": 1, "code_expired": 3}, apptest.CountOutcomes(responses))
}

func TestVerifyCode_ExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	verification := receiveCode(server, unregisteredPhone)
	server.Clock.Advance(10 * time.Minute)

	server.Post("/auth/verify", verification).RequireProblem("code_expired")
}

func TestVerifyCode_ReportsRemainingAttempts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	rejection := server.Post("/auth/verify", replaceWithIncorrectCode(receiveCode(server, unregisteredPhone))).RequireProblem("code_incorrect")

	require.EqualValues(t, 4, rejection.Parameters["remainingAttemptCount"])
}

func TestVerifyCode_AllowsFiveParallelAttempts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	verification := receiveCode(server, unregisteredPhone)

	responses := apptest.RunConcurrently(12, func(int) *apptest.Response {
		return server.Post("/auth/verify", replaceWithIncorrectCode(verification))
	})

	require.Equal(t, map[string]int{"code_incorrect": 5, "code_expired": 7}, apptest.CountOutcomes(responses))
	server.Post("/auth/verify", verification).RequireProblem("code_expired")
}

func TestVerifyCode_RejectsCodeOfAnotherPurpose(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	verification := receiveCode(server, unregisteredPhone)

	_, err := server.App.Auth.VerifyCode(t.Context(), auth.CodeScope{Purpose: "link_phone"}, verification.ChallengeID, verification.Code)

	require.ErrorIs(t, err, auth.ErrCodeExpired)
}
