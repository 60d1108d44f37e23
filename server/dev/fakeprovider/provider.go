// Package fakeprovider serves api/provider.yaml from memory on a loopback port, so that the dev
// server and the tests run the production client.
package fakeprovider

import (
	"encoding/json"
	"net/http/httptest"
	"sync"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/platform/clock"
)

const (
	apiKey        = "api-key-of-the-fake-provider"
	webhookSecret = "webhook-secret-of-the-fake-provider"
	clientTimeout = 5 * time.Second
)

// Fault is a failure of the provider's API.
type Fault string

// The faults. Only FaultUnavailable prevents the request from taking effect.
const (
	FaultUnavailable  Fault = "unavailable"
	FaultTimeout      Fault = "timeout"
	FaultLostResponse Fault = "lost_response"
)

// Behavior controls the following requests. With the zero value, cards, wallets and billers succeed
// at once, and bank and cash payments stay pending.
type Behavior struct {
	// Status is the initial status of new payments, and Reason the reason of a declined one.
	Status          provider.Status `json:"status"`
	Reason          string          `json:"reason"`
	Fault           Fault           `json:"fault"`
	ResponseDelayMs int             `json:"responseDelayMs"`
	// WebhookRepeatCount is the number of additional deliveries of each webhook.
	WebhookRepeatCount int  `json:"webhookRepeatCount"`
	DropsWebhooks      bool `json:"dropsWebhooks"`
}

// WebhookSender delivers one signed event.
type WebhookSender func(signature string, body []byte)

// Provider is safe for concurrent use. It sends each webhook before it returns the response.
type Provider struct {
	clock  clock.Clock
	server *httptest.Server

	mutex       sync.Mutex
	behavior    Behavior
	formBaseURL string
	sendWebhook WebhookSender
	setups      map[uuid.UUID]*setupRecord
	payments    map[uuid.UUID]*PaymentRecord
}

// Start returns a running Provider, which must be closed.
func Start(clock clock.Clock) (*Provider, error) {
	p := &Provider{clock: clock, setups: map[uuid.UUID]*setupRecord{}, payments: map[uuid.UUID]*PaymentRecord{}}
	handler, err := p.newAPIHandler()
	if err != nil {
		return nil, err
	}
	p.server = httptest.NewServer(handler)
	return p, nil
}

// Close ends every connection and stops the listener.
func (p *Provider) Close() {
	p.server.CloseClientConnections()
	p.server.Close()
}

// GetClientConfig returns the settings that connect the production client to p.
func (p *Provider) GetClientConfig() provider.Config {
	return provider.Config{URL: p.server.URL, APIKey: apiKey, WebhookSecret: webhookSecret, Timeout: clientTimeout}
}

// Connect sets where ServeCardForm is mounted and how webhooks are delivered.
func (p *Provider) Connect(formBaseURL string, sendWebhook WebhookSender) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.formBaseURL, p.sendWebhook = formBaseURL, sendWebhook
}

// SetBehavior replaces the behavior.
func (p *Provider) SetBehavior(behavior Behavior) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.behavior = behavior
}

func (p *Provider) getBehavior() Behavior {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.behavior
}

// SendEvent signs and delivers event without changing the provider's state.
func (p *Provider) SendEvent(event provider.Event) {
	p.mutex.Lock()
	behavior, sendWebhook := p.behavior, p.sendWebhook
	p.mutex.Unlock()
	if sendWebhook == nil || behavior.DropsWebhooks {
		return
	}
	body, err := json.Marshal(event)
	if err != nil {
		panic(err)
	}
	for range 1 + behavior.WebhookRepeatCount {
		sendWebhook(provider.SignWebhook(webhookSecret, body), body)
	}
}
