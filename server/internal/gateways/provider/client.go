package provider

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
)

const (
	maxResponseBytes       = 1 << 20
	minWebhookSecretLength = 32
	maxIdleConnectionCount = 64
	// maxTimeout leaves time to answer within the deadline of the user's request.
	maxTimeout = 10 * time.Second
)

// ErrNotFound means that the provider has no object with the requested ID.
var ErrNotFound = errors.New("provider returned status=404")

// Config locates the provider. An empty URL turns linked methods, top-up, cash-out and bills off.
type Config struct {
	URL           string        `env:"PROVIDER_URL"`
	APIKey        string        `env:"PROVIDER_API_KEY"`
	WebhookSecret string        `env:"PROVIDER_WEBHOOK_SECRET"`
	Timeout       time.Duration `env:"PROVIDER_TIMEOUT" envDefault:"5s"`
}

// Client calls one provider. After any error but ErrNotFound, the outcome of a call is unknown.
type Client struct {
	config     Config
	baseURL    *url.URL
	httpClient *http.Client
}

// NewClient validates config without connecting.
func NewClient(config Config) (*Client, error) {
	baseURL, err := url.Parse(config.URL)
	switch {
	case err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https"):
		return nil, errors.New("PROVIDER_URL must be an http or https URL")
	case config.APIKey == "":
		return nil, errors.New("PROVIDER_API_KEY is required with PROVIDER_URL")
	case len(config.WebhookSecret) < minWebhookSecretLength:
		return nil, fmt.Errorf("PROVIDER_WEBHOOK_SECRET must have at least %d characters", minWebhookSecretLength)
	case config.Timeout <= 0 || config.Timeout > maxTimeout:
		return nil, fmt.Errorf("PROVIDER_TIMEOUT=%s must be positive and at most %s", config.Timeout, maxTimeout)
	}
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	httpClient := &http.Client{
		Transport:     transport,
		Timeout:       config.Timeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Client{config: config, baseURL: baseURL, httpClient: httpClient}, nil
}

// PutMethodSetup creates the setup with setupID, unless it exists.
func (c *Client) PutMethodSetup(ctx context.Context, setupID uuid.UUID, request MethodSetupRequest) (setup MethodSetup, err error) {
	err = c.sendRequest(ctx, http.MethodPut, "/v1/method-setups/"+setupID.String(), request, &setup)
	return setup, err
}

// GetMethodSetup returns the current state, or ErrNotFound.
func (c *Client) GetMethodSetup(ctx context.Context, setupID uuid.UUID) (setup MethodSetup, err error) {
	err = c.sendRequest(ctx, http.MethodGet, "/v1/method-setups/"+setupID.String(), nil, &setup)
	return setup, err
}

// DeleteMethodSetup ends a pending setup, or revokes the token of a confirmed one.
func (c *Client) DeleteMethodSetup(ctx context.Context, setupID uuid.UUID) error {
	return c.sendRequest(ctx, http.MethodDelete, "/v1/method-setups/"+setupID.String(), nil, nil)
}

// PutPayment creates the payment with paymentID, unless it exists.
func (c *Client) PutPayment(ctx context.Context, paymentID uuid.UUID, request PaymentRequest) (payment Payment, err error) {
	err = c.sendRequest(ctx, http.MethodPut, "/v1/payments/"+paymentID.String(), request, &payment)
	return payment, err
}

// GetPayment returns the current state, or ErrNotFound if the provider never received the payment.
func (c *Client) GetPayment(ctx context.Context, paymentID uuid.UUID) (payment Payment, err error) {
	err = c.sendRequest(ctx, http.MethodGet, "/v1/payments/"+paymentID.String(), nil, &payment)
	return payment, err
}

// CancelPayment cancels the payment if that is still possible, and returns its state either way. The
// provider stores an unknown paymentID as cancelled.
func (c *Client) CancelPayment(ctx context.Context, paymentID uuid.UUID, request PaymentRequest) (payment Payment, err error) {
	err = c.sendRequest(ctx, http.MethodPost, "/v1/payments/"+paymentID.String()+"/cancel", request, &payment)
	return payment, err
}

func (c *Client) sendRequest(ctx context.Context, method, path string, body, result any) error {
	var encodedBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encodedBody).Encode(body); err != nil {
			return fmt.Errorf("encode provider request path=%s: %w", path, err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL.JoinPath(path).String(), &encodedBody)
	if err != nil {
		return fmt.Errorf("build provider request path=%s: %w", path, err)
	}
	request.Header.Set("Authorization", "Bearer "+c.config.APIKey)
	request.Header.Set("Content-Type", "application/json")

	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("call provider: %w", err)
	}
	defer response.Body.Close()
	switch {
	case response.StatusCode == http.StatusNotFound:
		return ErrNotFound
	case response.StatusCode == http.StatusNoContent && result == nil:
		return nil
	case response.StatusCode != http.StatusOK:
		return fmt.Errorf("provider returned status=%d for method=%s path=%s", response.StatusCode, method, path)
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(result); err != nil {
		return fmt.Errorf("decode provider response path=%s: %w", path, err)
	}
	return nil
}
