package main

import (
	"log/slog"

	"tidewire/server/internal/app"
	"tidewire/server/internal/gateways/email"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/gateways/push"
	"tidewire/server/internal/gateways/sms"
	"tidewire/server/internal/gateways/telephony"
	"tidewire/server/internal/platform/envconfig"
)

type gatewayConfig struct {
	Email email.Config
	SMS   sms.Config
	Phone telephony.Config
	Push  push.Config

	Provider provider.Config
}

// createGateways leaves a gateway nil if it is not configured, and fails if it is misconfigured.
func createGateways(environment map[string]string, logger *slog.Logger) (gateways app.Gateways, err error) {
	config, err := envconfig.Parse[gatewayConfig](environment)
	if err != nil {
		return gateways, err
	}
	if config.Email.Host != "" {
		if gateways.Email, err = email.NewSMTPSender(config.Email); err != nil {
			return gateways, err
		}
	}
	if config.SMS.URL != "" {
		if gateways.SMS, err = sms.NewKannelSender(config.SMS); err != nil {
			return gateways, err
		}
	}
	if config.Provider.URL != "" {
		if gateways.Provider, err = provider.NewClient(config.Provider); err != nil {
			return gateways, err
		}
	}
	if config.Push.URL != "" {
		if gateways.Push, err = push.NewRelaySender(config.Push); err != nil {
			return gateways, err
		}
	}
	if config.Phone.SIP.TrunkAddress != "" {
		if gateways.Phone, err = telephony.NewGateway(config.Phone, logger); err != nil {
			return gateways, err
		}
	}
	return gateways, nil
}
