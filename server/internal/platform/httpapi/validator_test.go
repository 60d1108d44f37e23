package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func sendRawRequest(t *testing.T, address, request string) (status int) {
	t.Helper()
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()
	_, err = io.WriteString(connection, request)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestValidation_RejectsOversizedBodyBeforeItArrives(t *testing.T) {
	t.Parallel()
	request := "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Length: 500000000\r\n\r\n" + strings.Repeat(" ", 8192)

	require.Equal(t, http.StatusRequestEntityTooLarge, sendRawRequest(t, apptest.NewServer(t).Listen(), request))
}

func TestValidation_RejectsOversizedChunkedBody(t *testing.T) {
	t.Parallel()
	request := "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nTransfer-Encoding: chunked\r\n\r\n200000\r\n" + strings.Repeat(" ", 1<<20+1)

	require.Equal(t, http.StatusRequestEntityTooLarge, sendRawRequest(t, apptest.NewServer(t).Listen(), request))
}

func TestValidation_RejectsMalformedBodies(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for _, body := range []string{``, `null`, `[]`, `{`, `{"language":"fr"}`, `{"displayName":7}`} {
		maya.Patch("/me", []byte(body)).RequireProblem("invalid_request")
	}
}

func TestValidation_NamesFieldWithoutItsValue(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	actual := maya.Post("/auth/pin/verify", []byte(`{"pin":"2468100"}`)).RequireProblem("invalid_request")

	require.Equal(t, `body.pin: string doesn't match the regular expression "^\d{6}$"`, actual.Detail)
}

func TestValidation_RejectsMalformedParameters(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for _, suffix := range []string{"/1", "?limit=0", "?limit=", "?limit=5&limit=-1", "?currency=XXX", "?cursor=abc", "?search=%00", "?search=%ff"} {
		maya.Get("/transactions" + suffix).RequireProblem("invalid_request")
	}
}

func TestValidation_IgnoresPropertyInAnotherCase(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	profile := apptest.DecodeBody[usersapi.Profile](maya.Patch("/me", []byte(`{"DISPLAYCURRENCY":"XXX"}`)))

	require.Equal(t, money.EUR, profile.DisplayCurrency)
}

func TestValidation_RejectsPropertyInAnotherCaseThatReplacesMalformedValue(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	body := fmt.Appendf(nil, `{"recipientId":%q,"currency":"EUR","amountMinor":1.0,"AMOUNTMINOR":-5}`, leo.ID)

	maya.Pay("/transfers", body).RequireProblem("invalid_request")
}
