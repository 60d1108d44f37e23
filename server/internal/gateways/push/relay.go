// Package push delivers notifications to the operator's relay, which holds the APNs and FCM keys.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"tidewire/server/internal/notifications"
)

const (
	sendTimeout            = 5 * time.Second
	maxIdleConnectionCount = 16
)

// Config locates the relay. An empty URL turns push notifications off.
type Config struct {
	URL   string `env:"PUSH_RELAY_URL"`
	Token string `env:"PUSH_RELAY_TOKEN"`
}

// RelaySender posts each message to the relay as JSON.
type RelaySender struct {
	config Config
	client *http.Client
}

// NewRelaySender validates config without connecting.
func NewRelaySender(config Config) (*RelaySender, error) {
	endpoint, err := url.Parse(config.URL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, errors.New("PUSH_RELAY_URL must be an http or https URL")
	}
	if config.Token == "" {
		return nil, errors.New("PUSH_RELAY_TOKEN is required with PUSH_RELAY_URL")
	}
	transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount, IdleConnTimeout: time.Minute}
	return &RelaySender{config: config, client: &http.Client{Timeout: sendTimeout, Transport: transport}}, nil
}

// SendPush implements notifications.PushSender. Status 410 means that the device token has expired.
func (s *RelaySender) SendPush(ctx context.Context, message notifications.PushMessage) error {
	body, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode push message: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.URL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build push request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+s.config.Token)
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("call push relay: %w", err)
	}
	defer response.Body.Close()
	switch {
	case response.StatusCode == http.StatusGone:
		return notifications.ErrPushTokenExpired
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("push relay returned status=%d, expected 2xx", response.StatusCode)
	default:
		return nil
	}
}
