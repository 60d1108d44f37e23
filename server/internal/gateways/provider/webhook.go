package provider

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"

	"tidewire/server/internal/platform/problem"
)

// HeaderSignature carries the result of SignWebhook.
const HeaderSignature = "X-Provider-Signature"

// SignWebhook returns the HMAC-SHA256 of body in hex.
func SignWebhook(secret string, body []byte) string {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write(body)
	return hex.EncodeToString(mac.Sum(nil))
}

// ParseWebhook verifies signature and decodes body. It needs no timestamp, because statuses only
// advance: a replayed event has no effect.
func (c *Client) ParseWebhook(signature string, body []byte) (Event, error) {
	if !hmac.Equal([]byte(signature), []byte(SignWebhook(c.config.WebhookSecret, body))) {
		return Event{}, problem.ErrUnauthenticated.WithDetail("%s is missing or invalid", HeaderSignature)
	}
	var event Event
	if err := json.Unmarshal(body, &event); err != nil {
		return Event{}, problem.ErrInvalidRequest.WithDetail("decode event: %v", err)
	}
	return event, nil
}
