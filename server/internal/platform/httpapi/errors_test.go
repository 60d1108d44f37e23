package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
)

const incompleteHeader = "POST /auth/code HTTP/1.1\r\nHost: localhost\r\n"

func TestServer_AnswersReadTimeoutWith408(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.App.HTTP.Server().ReadTimeout = 200 * time.Millisecond

	for name, request := range map[string]string{
		"header":        incompleteHeader,
		"buffered body": incompleteHeader + "Content-Length: 20\r\n\r\n{",
		"streamed body": incompleteHeader + "Content-Length: 20000\r\n\r\n" + strings.Repeat(" ", 9000),
		"chunked body":  incompleteHeader + "Transfer-Encoding: chunked\r\n\r\n",
	} {
		require.Equal(t, http.StatusRequestTimeout, sendRawRequest(t, server.Listen(), request), name)
	}
}

func TestServer_AnswersUnsupportedTransferEncodingWith400(t *testing.T) {
	t.Parallel()
	request := incompleteHeader + "Transfer-Encoding: gzip\r\n\r\n"

	require.Equal(t, http.StatusBadRequest, sendRawRequest(t, apptest.NewServer(t).Listen(), request))
}
