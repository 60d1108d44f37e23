package files_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
)

func TestDownloadFile_ServesRanges(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	path := getOriginalPath(uploadFile(maya, "digits.txt", []byte("0123456789")).ID)

	for header, expected := range map[string]struct {
		status             int
		contentRange, body string
	}{
		"bytes=2-4":     {206, "bytes 2-4/10", "234"},
		"bytes=7-":      {206, "bytes 7-9/10", "789"},
		"bytes=-2":      {206, "bytes 8-9/10", "89"},
		"bytes=-99":     {206, "bytes 0-9/10", "0123456789"},
		"bytes=8-99":    {206, "bytes 8-9/10", "89"},
		"bytes=0-1,4-5": {200, "", "0123456789"},
		"pages=1-2":     {200, "", "0123456789"},
	} {
		actual := maya.WithHeader("Range", header).Get(path)

		require.Equal(t, expected.status, actual.Status, header)
		require.Equal(t, expected.contentRange, actual.Header.Get("Content-Range"), header)
		require.Equal(t, expected.body, string(actual.Body), header)
	}
}

func TestDownloadFile_RejectsRangePastEnd(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	file := uploadFile(maya, "digits.txt", []byte("0123456789"))

	response := maya.WithHeader("Range", "bytes=10-").Get(getOriginalPath(file.ID))

	response.RequireStatus(http.StatusRequestedRangeNotSatisfiable)
	require.Equal(t, "bytes */10", response.Header.Get("Content-Range"))
}

func TestDownloadFile_ServesMarkupAsInertAttachment(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for name, content := range map[string]string{
		"page.html": "<!DOCTYPE html><script></script>",
		"logo.svg":  `<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>`,
		"photo.png": "<html><script></script></html>",
	} {
		header := maya.Get(getOriginalPath(uploadFile(maya, name, []byte(content)).ID)).Header

		require.Equal(t, "application/octet-stream", header.Get("Content-Type"))
		require.Equal(t, "attachment; filename="+name, header.Get("Content-Disposition"))
		require.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		require.Equal(t, "default-src 'none'; sandbox", header.Get("Content-Security-Policy"))
	}
}

func TestDownloadFile_OutlastsWriteTimeout(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.App.HTTP.Server().WriteTimeout = 300 * time.Millisecond
	maya := server.CreateUser("Maya")
	file, err := server.App.Files.CreateFile(t.Context(), maya.ID, "video.bin", newZeroReader(40<<20))
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+server.Listen()+getOriginalPath(file.ID), nil)
	require.NoError(t, err)
	request.Close = true
	request.Header.Set("Authorization", "Bearer "+maya.Token)

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	// The content exceeds the socket buffers, so the server is still writing when the timeout passes.
	time.Sleep(600 * time.Millisecond)
	receivedBytes, err := io.Copy(io.Discard, response.Body)

	require.NoError(t, err)
	require.EqualValues(t, 40<<20, receivedBytes)
}
