package apptest

import (
	"crypto/ed25519"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/httpapi"
)

// The PIN of every user from CreateUser, and a valid PIN that differs from it.
const (
	PIN          = "246810"
	IncorrectPIN = "135791"
)

// User is a registered user on one device. Its embedded Client sends that session's token.
type User struct {
	Client
	usersapi.Profile
	Token string
}

// CreateUser registers a user in Germany and deposits balances.
func (s *Server) CreateUser(displayName string, balances ...money.Money) *User {
	s.t.Helper()
	registered, err := fixtures.RegisterUniqueUser(s.t.Context(), s.App, authapi.Registration{DisplayName: displayName, Pin: PIN})
	require.NoError(s.t, err)
	user := s.newUser(registered)
	for _, balance := range balances {
		user.DepositMoney(balance)
	}
	return user
}

func (s *Server) newUser(user fixtures.SignedInUser) *User {
	return &User{Client: s.WithToken(user.Token), Profile: user.Profile, Token: user.Token}
}

// CreateSession returns the same user on another device.
func (u *User) CreateSession() *User {
	u.server.t.Helper()
	user, err := fixtures.CreateSession(u.server.t.Context(), u.server.App, u.Handle)
	require.NoError(u.server.t, err)
	return u.server.newUser(user)
}

// DepositMoney credits the wallet, which adds one `topup` transaction.
func (u *User) DepositMoney(amount money.Money) {
	u.server.t.Helper()
	require.NoError(u.server.t, fixtures.DepositMoney(u.server.t.Context(), u.server.App, u.ID, amount))
}

// GetBalanceMinor returns the wallet's balance in currency, or 0 if it is not open.
func (u *User) GetBalanceMinor(currency money.Currency) int64 {
	return u.server.GetBalanceMinor(ledger.NewWalletAccount(u.ID), currency)
}

// ListTransactions returns the latest 100 transactions, newest first.
func (u *User) ListTransactions() []walletapi.Transaction {
	u.server.t.Helper()
	return DecodeBody[walletapi.TransactionPage](u.Get("/transactions?limit=100")).Items
}

// CreateQuote returns a quote that yields target from sourceCurrency.
func (u *User) CreateQuote(sourceCurrency money.Currency, target money.Money) fxapi.Quote {
	u.server.t.Helper()
	return DecodeBody[fxapi.Quote](u.Post("/quotes", fxapi.QuoteRequest{
		SourceCurrency: sourceCurrency,
		TargetCurrency: target.Currency,
		FixedSide:      fxapi.FixedSideTarget,
		AmountMinor:    target.AmountMinor,
	}))
}

// SendMoney posts a same-currency transfer.
func (u *User) SendMoney(recipient *User, amount money.Money) *Response {
	return u.Pay("/transfers", NewTransferRequest(recipient, amount))
}

// NewTransferRequest returns the body of a transfer without a quote or note.
func NewTransferRequest(recipient *User, amount money.Money) transfersapi.TransferRequest {
	return transfersapi.TransferRequest{RecipientID: recipient.ID, Currency: amount.Currency, AmountMinor: amount.AmountMinor}
}

// Pay posts a payment with the PIN and a new idempotency key.
func (u *User) Pay(path string, body any) *Response {
	return u.PayWithKey(uuid.New(), path, body)
}

// PayWithKey posts a payment with the PIN and idempotencyKey.
func (u *User) PayWithKey(idempotencyKey uuid.UUID, path string, body any) *Response {
	return u.WithHeader(httpapi.HeaderIdempotencyKey, idempotencyKey.String()).
		WithHeader(httpapi.HeaderPaymentPIN, PIN).Post(path, body)
}

// EnrollDeviceKey enrolls a new key for this session and returns its private half.
func (u *User) EnrollDeviceKey() ed25519.PrivateKey {
	u.server.t.Helper()
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(u.server.t, err)
	enrollment := authapi.DeviceKeyEnrollment{Pin: PIN, PublicKey: hex.EncodeToString(publicKey)}
	u.Put("/auth/device-key", enrollment).RequireStatus(http.StatusNoContent)
	return privateKey
}

// SignPayment returns a client with a new idempotency key and the signature for Post(path, body).
func (u *User) SignPayment(deviceKey ed25519.PrivateKey, path string, body any) Client {
	idempotencyKey := uuid.NewString()
	message := fmt.Appendf(nil, "POST\n%s\n%s\n%x", path, idempotencyKey, sha256.Sum256(u.encodeBody(body)))
	return u.WithHeader(httpapi.HeaderIdempotencyKey, idempotencyKey).
		WithHeader(httpapi.HeaderPaymentSignature, hex.EncodeToString(ed25519.Sign(deviceKey, message)))
}
