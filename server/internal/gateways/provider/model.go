// Package provider is the client of the payment provider's contract, api/provider.yaml.
package provider

import (
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/money"
)

// Status is the state of a payment or a method setup.
type Status string

// The statuses. A method setup has only the first three.
const (
	StatusPending     Status = "pending"
	StatusSucceeded   Status = "succeeded"
	StatusDeclined    Status = "declined"
	StatusCancelled   Status = "cancelled"
	StatusExpired     Status = "expired"
	StatusChargedBack Status = "charged_back"
)

// Direction tells whether money enters or leaves Tidewire.
type Direction string

// The directions.
const (
	DirectionCollection Direction = "collection"
	DirectionPayout     Direction = "payout"
)

// Channel is the external side of a payment.
type Channel string

// The channels.
const (
	ChannelCard    Channel = "card"
	ChannelEwallet Channel = "ewallet"
	ChannelBank    Channel = "bank"
	ChannelCash    Channel = "cash"
	ChannelBiller  Channel = "biller"
)

// MethodSetupRequest starts the linking of a card or wallet.
type MethodSetupRequest struct {
	Kind      Channel `json:"kind"`
	Language  string  `json:"language"`
	ReturnURL string  `json:"returnUrl,omitempty"`
	WalletID  string  `json:"walletId,omitempty"`
}

// MethodSetup is the state of a setup. Method is set once it has succeeded.
type MethodSetup struct {
	ID      uuid.UUID `json:"id"`
	Status  Status    `json:"status"`
	Reason  string    `json:"reason,omitempty"`
	FormURL string    `json:"formUrl,omitempty"`
	Method  *Method   `json:"method,omitempty"`
}

// Method is a tokenized card or wallet.
type Method struct {
	Token       string `json:"token"`
	Fingerprint string `json:"fingerprint"`
	Label       string `json:"label"`
	Last4       string `json:"last4,omitempty"`
	ExpiryYear  int    `json:"expiryYear,omitempty"`
	ExpiryMonth int    `json:"expiryMonth,omitempty"`
}

// PaymentRequest is a collection or a payout. Amount is what the provider moves.
type PaymentRequest struct {
	Direction       Direction         `json:"direction"`
	Channel         Channel           `json:"channel"`
	Country         string            `json:"country"`
	Amount          money.Money       `json:"amount"`
	Language        string            `json:"language"`
	MethodToken     string            `json:"methodToken,omitempty"`
	BeneficiaryName string            `json:"beneficiaryName,omitempty"`
	AccountNumber   string            `json:"accountNumber,omitempty"`
	BankCode        string            `json:"bankCode,omitempty"`
	BillerCode      string            `json:"billerCode,omitempty"`
	BillerFields    map[string]string `json:"billerFields,omitempty"`
}

// Payment is the state of a payment.
type Payment struct {
	ID           uuid.UUID     `json:"id"`
	Status       Status        `json:"status"`
	Amount       money.Money   `json:"amount"`
	Reason       string        `json:"reason,omitempty"`
	Instructions *Instructions `json:"instructions,omitempty"`
}

// Instructions tell a person how to collect cash, pay in cash or make a bank transfer.
type Instructions struct {
	Code          string    `json:"code"`
	ExpiresAt     time.Time `json:"expiresAt"`
	AccountHolder string    `json:"accountHolder,omitempty"`
	AccountNumber string    `json:"accountNumber,omitempty"`
	BankCode      string    `json:"bankCode,omitempty"`
}

// Event is the body of a webhook.
type Event struct {
	Payment     *Payment     `json:"payment,omitempty"`
	MethodSetup *MethodSetup `json:"methodSetup,omitempty"`
}
