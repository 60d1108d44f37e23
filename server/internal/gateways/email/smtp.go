// Package email delivers e-mail through the operator's SMTP server.
package email

import (
	"context"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

// Config locates the SMTP server. An empty Host turns e-mail off.
type Config struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
	// Encryption is "starttls", "tls" or "none".
	Encryption string `env:"SMTP_ENCRYPTION" envDefault:"starttls"`
}

// SMTPSender opens one connection per message.
type SMTPSender struct {
	config  Config
	options []mail.Option
}

// NewSMTPSender validates config without connecting.
func NewSMTPSender(config Config) (*SMTPSender, error) {
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM=%q must be an e-mail address: %w", config.From, err)
	}
	options := []mail.Option{mail.WithPort(config.Port), mail.WithTimeout(sendTimeout)}
	switch config.Encryption {
	case "starttls":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case "tls":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_ENCRYPTION=%q must be starttls, tls or none", config.Encryption)
	}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	if _, err := mail.NewClient(config.Host, options...); err != nil {
		return nil, fmt.Errorf("invalid SMTP_HOST=%q or SMTP_PORT=%d: %w", config.Host, config.Port, err)
	}
	return &SMTPSender{config: config, options: options}, nil
}

// SendEmail returns nil once the server has accepted the message.
func (s *SMTPSender) SendEmail(ctx context.Context, address, subject, text string) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.From(s.config.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(address); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, text)

	client, err := mail.NewClient(s.config.Host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send e-mail host=%s: %w", s.config.Host, err)
	}
	return nil
}
