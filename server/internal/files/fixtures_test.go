package files_test

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/apptest"
)

const (
	formContentType = "multipart/form-data; boundary=BOUNDARY"
	formSuffix      = "\r\n--BOUNDARY--\r\n"
)

func formatFormPrefix(name string) string {
	return "--BOUNDARY\r\nContent-Disposition: form-data; name=\"name\"\r\n\r\n" + name +
		"\r\n--BOUNDARY\r\nContent-Disposition: form-data; name=\"file\"; filename=\"part.bin\"\r\n\r\n"
}

func postFile(user *apptest.User, name string, content []byte) *apptest.Response {
	body := []byte(formatFormPrefix(name) + string(content) + formSuffix)
	return user.WithHeader("Content-Type", formContentType).Post("/files", body)
}

func uploadFile(user *apptest.User, name string, content []byte) filesapi.StoredFile {
	return apptest.DecodeBody[filesapi.StoredFile](postFile(user, name, content))
}

func getOriginalPath(fileID uuid.UUID) string {
	return "/files/" + fileID.String() + "/original"
}

func getThumbnailPath(fileID uuid.UUID) string {
	return "/files/" + fileID.String() + "/thumbnail"
}

// streamFile uploads content over a loopback socket and returns the status, or 0 if the connection
// failed. A negative sizeBytes sends a chunked body.
func streamFile(t *testing.T, address string, user *apptest.User, content io.Reader, sizeBytes int64) int {
	t.Helper()
	prefix := formatFormPrefix("stream.bin")
	body := io.MultiReader(strings.NewReader(prefix), content, strings.NewReader(formSuffix))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, "http://"+address+"/files", body)
	require.NoError(t, err)
	request.Close = true
	request.Header.Set("Authorization", "Bearer "+user.Token)
	request.Header.Set("Content-Type", formContentType)
	if sizeBytes >= 0 {
		request.ContentLength = sizeBytes + int64(len(prefix)+len(formSuffix))
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}

type readerFunc func(buffer []byte) (int, error)

func (f readerFunc) Read(buffer []byte) (int, error) {
	return f(buffer)
}

func newZeroReader(sizeBytes int64) io.Reader {
	return io.LimitReader(readerFunc(func(buffer []byte) (int, error) {
		clear(buffer)
		return len(buffer), nil
	}), sizeBytes)
}

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

func listContentPaths(t *testing.T, server *apptest.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.App.Config.Files.Directory, "*", "*"))
	require.NoError(t, err)
	return paths
}
