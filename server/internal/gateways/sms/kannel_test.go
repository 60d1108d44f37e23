package sms_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/gateways/sms"
)

func startKannelStub(t *testing.T, status int) (*sms.KannelSender, *httptest.Server, chan url.Values) {
	t.Helper()
	queries := make(chan url.Values, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		queries <- request.URL.Query()
		writer.WriteHeader(status)
	}))
	t.Cleanup(server.Close)
	sender, err := sms.NewKannelSender(sms.Config{URL: server.URL + "/cgi-bin/sendsms", Username: "app", Password: "secret", From: "Tidewire"})
	require.NoError(t, err)
	return sender, server, queries
}

func TestSendSMS_SubmitsParameters(t *testing.T) {
	t.Parallel()
	sender, _, queries := startKannelStub(t, http.StatusAccepted)

	require.NoError(t, sender.SendSMS(t.Context(), "+491713920012", "Code & text"))

	require.Equal(t, url.Values{
		"username": {"app"}, "password": {"secret"}, "from": {"Tidewire"},
		"to": {"+491713920012"}, "text": {"Code & text"}, "charset": {"UTF-8"},
	}, <-queries)
}

func TestSendSMS_RequestsUCS2ForNonASCIIText(t *testing.T) {
	t.Parallel()
	sender, _, queries := startKannelStub(t, http.StatusAccepted)

	require.NoError(t, sender.SendSMS(t.Context(), "+491713920012", "Bestätigung"))

	require.Equal(t, "2", (<-queries).Get("coding"))
}

func TestSendSMS_ReportsRejection(t *testing.T) {
	t.Parallel()
	sender, _, _ := startKannelStub(t, http.StatusForbidden)

	require.ErrorContains(t, sender.SendSMS(t.Context(), "+491713920012", "Code"), "status=403")
}

func TestSendSMS_OmitsCredentialsFromConnectionError(t *testing.T) {
	t.Parallel()
	sender, server, _ := startKannelStub(t, http.StatusAccepted)
	server.Close()

	err := sender.SendSMS(t.Context(), "+491713920012", "Code")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "secret")
}
