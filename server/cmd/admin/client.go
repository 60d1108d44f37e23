package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"tidewire/server/internal/api/importsapi"
)

// requestTimeout exceeds the server's longest timeout, which is that of an import.
const requestTimeout = 6 * time.Minute

// httpClient follows no redirect, which would turn a change into a GET that succeeds without effect.
var httpClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

type client struct {
	serverURL       string
	shouldPrintJSON bool
	getVariable     func(name string) string
	output          io.Writer
}

// problemError is a problem response.
type problemError struct {
	Code       string `json:"code"`
	Detail     string `json:"detail"`
	Parameters struct {
		Errors []importsapi.ImportCellError `json:"errors"`
	} `json:"parameters"`
}

func (e problemError) Error() string {
	lines := []string{e.Code + ": " + e.Detail}
	for _, cellError := range e.Parameters.Errors {
		lines = append(lines, fmt.Sprintf("  row %d, column %s: %s", cellError.Row, cellError.Column, cellError.Message))
	}
	return strings.Join(lines, "\n")
}

// callAPI is sendRequest for a JSON response. An empty response leaves the result zero.
func callAPI[Result any](ctx context.Context, c *client, method, path string, body any) (Result, error) {
	var result Result
	content, err := c.sendRequest(ctx, method, path, body)
	if err != nil || len(content) == 0 {
		return result, err
	}
	if err := json.Unmarshal(content, &result); err != nil {
		return result, fmt.Errorf("decode response of %s %s: %w", method, path, err)
	}
	return result, nil
}

// sendRequest sends body as JSON. A []byte is sent unchanged, and nil sends no body.
func (c *client) sendRequest(ctx context.Context, method, path string, body any) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request, err := c.buildRequest(ctx, method, path, body)
	if err != nil {
		return nil, err
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("no response from the server at --server or %s: %w", serverURLVariable, err)
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, fmt.Errorf("read response of %s %s: %w", method, path, err)
	}
	if response.StatusCode < http.StatusMultipleChoices {
		return content, nil
	}
	if location, err := response.Location(); err == nil {
		return nil, fmt.Errorf("server redirects to %s: correct --server or %s", location.Redacted(), serverURLVariable)
	}
	var problem problemError
	if json.Unmarshal(content, &problem) != nil || problem.Code == "" {
		return nil, fmt.Errorf("%s %s returned status=%d", method, request.URL.Redacted(), response.StatusCode)
	}
	return nil, problem
}

func (c *client) buildRequest(ctx context.Context, method, path string, body any) (*http.Request, error) {
	token := strings.TrimSpace(c.getVariable(tokenVariable))
	if token == "" {
		return nil, fmt.Errorf(`%s is not set: see "admin tokens --help"`, tokenVariable)
	}
	if !strings.HasPrefix(c.serverURL, "https://") && !strings.HasPrefix(c.serverURL, "http://") {
		return nil, fmt.Errorf("--server or %s must start with https:// or http://", serverURLVariable)
	}
	contentType := "application/octet-stream"
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return nil, fmt.Errorf("encode request of %s %s: %w", method, path, err)
		}
		contentType = "application/json"
	}
	request, err := http.NewRequestWithContext(ctx, method, strings.TrimSuffix(c.serverURL, "/")+path, bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("build request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", contentType)
	return request, nil
}
