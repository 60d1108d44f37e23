// Package sms delivers text messages through Kannel's sendsms HTTP interface.
package sms

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode"
)

const (
	sendTimeout = 10 * time.Second
	codingUCS2  = "2"
)

// Config locates Kannel. An empty URL turns SMS off.
type Config struct {
	// URL is the full address of the interface, ending in /cgi-bin/sendsms.
	URL      string `env:"KANNEL_URL"`
	Username string `env:"KANNEL_USERNAME"`
	Password string `env:"KANNEL_PASSWORD"`
	From     string `env:"KANNEL_FROM" envDefault:"Tidewire"`
}

// KannelSender submits messages to one Kannel smsbox.
type KannelSender struct {
	config   Config
	endpoint url.URL
	client   *http.Client
}

// NewKannelSender validates config without connecting.
func NewKannelSender(config Config) (*KannelSender, error) {
	endpoint, err := url.Parse(config.URL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, errors.New("KANNEL_URL must be an http or https URL")
	}
	if config.Username == "" || config.Password == "" {
		return nil, errors.New("KANNEL_USERNAME and KANNEL_PASSWORD are required with KANNEL_URL")
	}
	return &KannelSender{config: config, endpoint: *endpoint, client: &http.Client{Timeout: sendTimeout}}, nil
}

// SendSMS returns nil once Kannel has accepted or queued the message.
func (s *KannelSender) SendSMS(ctx context.Context, phone, text string) error {
	endpoint := s.endpoint
	query := endpoint.Query()
	query.Set("username", s.config.Username)
	query.Set("password", s.config.Password)
	query.Set("from", s.config.From)
	query.Set("to", phone)
	query.Set("text", text)
	query.Set("charset", "UTF-8")
	if strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII }) {
		query.Set("coding", codingUCS2)
	}
	endpoint.RawQuery = query.Encode()

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint.String(), http.NoBody)
	if err != nil {
		return fmt.Errorf("build sendsms request: %w", removeURL(err))
	}
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("call sendsms host=%s: %w", endpoint.Host, removeURL(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("sendsms returned status=%d, expected 202", response.StatusCode)
	}
	return nil
}

// removeURL keeps the password and the message text, which are in the query string, out of logs.
func removeURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}
