package merchants

import (
	"math/rand/v2"
	"strconv"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/luhn"
)

const minCodeNumber = 1_000_000

// Merchant is a shop that accepts payments in one currency.
type Merchant struct {
	ID           uuid.UUID
	Code         string
	Name         string
	City         string
	Country      string
	Currency     money.Currency
	CategoryCode string
	IsSuspended  bool
	SearchText   string
	CreatedAt    time.Time
}

// GetAccount returns the account that holds the unsettled balance.
func (m Merchant) GetAccount() ledger.Account {
	return ledger.Account{Kind: ledger.KindMerchant, OwnerID: m.ID}
}

// ToAPI returns what a payer may see.
func (m Merchant) ToAPI() merchantsapi.Merchant {
	return merchantsapi.Merchant{Code: m.Code, Name: m.Name, City: m.City, Country: m.Country, Currency: m.Currency}
}

// MerchantAccount is a merchant with its unsettled balance.
type MerchantAccount struct {
	Merchant
	UnsettledMinor int64
}

// ToAPI returns what staff may see.
func (a MerchantAccount) ToAPI() merchantsapi.MerchantAccount {
	return merchantsapi.MerchantAccount{Merchant: a.Merchant.ToAPI(), IsSuspended: a.IsSuspended, UnsettledMinor: a.UnsettledMinor}
}

// merchantCharge is the state of a dynamic QR code.
type merchantCharge struct {
	ID          uuid.UUID
	MerchantID  uuid.UUID
	AmountMinor int64
	Note        string
	IsPaid      bool
	ExpiresAt   time.Time
}

type merchantSettlement struct {
	MerchantID  uuid.UUID
	Reference   string
	AmountMinor int64
	PostingID   uuid.UUID
	CreatedAt   time.Time
}

// generateCode returns a code that differs from every other in at least two digits, so one wrong
// digit never names another merchant.
func generateCode() string {
	return luhn.AppendCheckDigit(strconv.Itoa(minCodeNumber + rand.IntN(9*minCodeNumber)))
}
