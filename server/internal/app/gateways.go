package app

import (
	"tidewire/server/internal/auth"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/notifications"
)

// Gateways connect to external systems. A nil gateway turns its feature off.
type Gateways struct {
	Email auth.EmailSender
	SMS   auth.SMSSender
	Phone calls.PhoneGateway
	Push  notifications.PushSender

	Provider *provider.Client
}
