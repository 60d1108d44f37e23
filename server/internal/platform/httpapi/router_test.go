package httpapi_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/httpapi"
)

const exampleContract = `
openapi: 3.0.3
info: { title: Example, version: 1.0.0 }
security: [{ session: [] }]
paths:
  /private:
    get: { responses: { '204': { description: Done } } }
  /uploads:
    post:
      security: []
      requestBody: { content: { application/octet-stream: {} } }
      responses: { '200': { description: Done } }
`

func newRouter(t *testing.T) (*fiber.App, *httpapi.Router) {
	t.Helper()
	contract, err := openapi3.NewLoader().LoadFromData([]byte(exampleContract))
	require.NoError(t, err)
	server := httpapi.NewServer(httpapi.Config{}, slog.New(slog.DiscardHandler))
	return server, httpapi.NewRouter(server, contract)
}

func countBodyBytes(c fiber.Ctx) error {
	byteCount, err := io.Copy(io.Discard, c.Request().BodyStream())
	if err != nil {
		return err
	}
	return c.JSON(byteCount)
}

func postUpload(t *testing.T, server *fiber.App, byteCount int) string {
	t.Helper()
	request := httptest.NewRequest(http.MethodPost, "/uploads", bytes.NewReader(make([]byte, byteCount)))
	response, err := server.Test(request, fiber.TestConfig{Timeout: 0})
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func TestRouter_PanicsOnRouteOutsideContract(t *testing.T) {
	t.Parallel()
	_, router := newRouter(t)

	require.PanicsWithValue(t, "route GET /unknown is not in the OpenAPI contract", func() { router.Get("/unknown", countBodyBytes) })
}

func TestRouter_PanicsOnSchemeWithoutAuthenticator(t *testing.T) {
	t.Parallel()
	_, router := newRouter(t)

	require.Panics(t, func() { router.Get("/private", countBodyBytes) })
}

func TestRouter_StreamsBodyThatIsNotJSON(t *testing.T) {
	t.Parallel()
	server, router := newRouter(t)
	router.Post("/uploads", countBodyBytes)

	require.Equal(t, "3000000", postUpload(t, server, 3_000_000))
}

func TestServer_HidesPanicFromClient(t *testing.T) {
	t.Parallel()
	server, router := newRouter(t)
	router.Post("/uploads", func(fiber.Ctx) error { panic("injected panic") })

	require.JSONEq(t, `{"title":"Internal Server Error","status":500,"code":"internal_error","detail":"internal error"}`,
		postUpload(t, server, 1))
}
