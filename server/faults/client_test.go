//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"testing"
	"time"
)

const (
	// requestTimeout is the app's timeout.
	requestTimeout         = 15 * time.Second
	retryDelay             = 50 * time.Millisecond
	maxIdleConnectionCount = 4096
)

// Only these two errors are retried, so any other status, including 500, fails a test.
var (
	errConnectionFailed   = errors.New("connection failed")
	errServiceUnavailable = errors.New("status=503")
)

type apiRequest struct {
	method, path, token string
	headers             map[string]string
	// body is sent as JSON, unless it is nil or a []byte.
	body any
}

// apiClient sends each request to a random instance, like a load balancer without health checks.
type apiClient struct {
	addresses  []string
	httpClient *http.Client
	retryCount atomic.Int64
}

func newAPIClient(t *testing.T) *apiClient {
	httpClient := &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &apiClient{httpClient: httpClient}
}

func (c *apiClient) selectAddress() string {
	return c.addresses[rand.IntN(len(c.addresses))]
}

func (c *apiClient) sendRequest(ctx context.Context, request apiRequest) ([]byte, error) {
	return c.sendRequestTo(ctx, c.selectAddress(), request)
}

func (c *apiClient) sendRequestTo(ctx context.Context, address string, request apiRequest) (responseBody []byte, err error) {
	body, isEncoded := request.body.([]byte)
	if !isEncoded && request.body != nil {
		if body, err = json.Marshal(request.body); err != nil {
			return nil, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, "http://"+address+request.path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+request.token)
	httpRequest.Header.Set("Content-Type", "application/json")
	for name, value := range request.headers {
		httpRequest.Header.Set(name, value)
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, errors.Join(errConnectionFailed, err)
	}
	defer response.Body.Close()
	if responseBody, err = io.ReadAll(response.Body); err != nil {
		return nil, errors.Join(errConnectionFailed, err)
	}
	return responseBody, checkStatus(request.path, response.StatusCode, responseBody)
}

func checkStatus(operation string, status int, body []byte) error {
	switch {
	case status < http.StatusMultipleChoices:
		return nil
	case status == http.StatusServiceUnavailable:
		return errServiceUnavailable
	default:
		return fmt.Errorf("%s returned status=%d: %s", operation, status, body)
	}
}

func isTransient(err error) bool {
	return errors.Is(err, errConnectionFailed) || errors.Is(err, errServiceUnavailable)
}

// retryOperation repeats run after a transient error, until ctx ends.
func (c *apiClient) retryOperation(ctx context.Context, run func() error) error {
	for {
		if err := run(); !isTransient(err) || ctx.Err() != nil {
			return err
		}
		c.retryCount.Add(1)
		time.Sleep(retryDelay)
	}
}

func callOnce[Result any](ctx context.Context, client *apiClient, request apiRequest) (result Result, err error) {
	body, err := client.sendRequest(ctx, request)
	if err == nil {
		err = json.Unmarshal(body, &result)
	}
	return result, err
}

func callWithRetries[Result any](ctx context.Context, client *apiClient, request apiRequest) (result Result, err error) {
	err = client.retryOperation(ctx, func() (err error) {
		result, err = callOnce[Result](ctx, client, request)
		return err
	})
	return result, err
}
