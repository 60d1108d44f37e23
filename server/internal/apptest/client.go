package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"
)

// Client sends in-memory requests with a fixed set of headers. It is safe for concurrent use.
type Client struct {
	server  *Server
	headers map[string]string
}

// WithHeader returns a client that also sends the given header.
func (c Client) WithHeader(name, value string) Client {
	headers := map[string]string{}
	maps.Copy(headers, c.headers)
	headers[name] = value
	return Client{server: c.server, headers: headers}
}

// WithToken returns a client that authenticates with token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader(fiber.HeaderAuthorization, "Bearer "+token)
}

// Get sends a GET request.
func (c Client) Get(path string) *Response {
	return c.SendRequest(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) *Response {
	return c.SendRequest(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) *Response {
	return c.SendRequest(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) *Response {
	return c.SendRequest(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) *Response {
	return c.SendRequest(http.MethodDelete, path, nil)
}

// SendRequest sends body as JSON. A []byte is sent unchanged, and nil sends no body.
func (c Client) SendRequest(method, path string, body any) *Response {
	t := c.server.t
	request := httptest.NewRequest(method, path, bytes.NewReader(c.encodeBody(body)))
	if body != nil {
		request.Header.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	response, err := c.server.App.HTTP.Test(request, fiber.TestConfig{Timeout: 0})
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

func (c Client) encodeBody(body any) []byte {
	if raw, isRaw := body.([]byte); isRaw || body == nil {
		return raw
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return encoded
}
