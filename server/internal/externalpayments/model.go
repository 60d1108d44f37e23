package externalpayments

import (
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

var (
	clearingAccount   = ledger.Account{Kind: ledger.KindProviderClearing}
	settlementAccount = ledger.Account{Kind: ledger.KindSettlement}
	feeAccount        = ledger.Account{Kind: ledger.KindFees}
)

// Payment links a user's transaction to its request at the provider. ID is the transaction's
// SubjectID and the provider's idempotency key.
type Payment struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	TransactionID uuid.UUID
	Type          walletapi.TransactionType
	Status        provider.Status
	Country       string
	Request       provider.PaymentRequest `gorm:"serializer:json"`
	FeeMinor      int64
	// LimitUsageMinor is what counts against the daily limit, in LimitCurrency.
	LimitUsageMinor int64
	LimitCurrency   money.Currency
	BillerID        *uuid.UUID
	Instructions    *provider.Instructions `gorm:"serializer:json"`
	// SettlementPostingID is the posting that moved a payout from clearing to settlement.
	SettlementPostingID *uuid.UUID
	// DebtMinor is the part of a chargeback that the user still owes.
	DebtMinor int64
	// IsCancellationRequested stays set after the freeze that caused it is removed.
	IsCancellationRequested bool
	NextLookupAt            time.Time
	CreatedAt               time.Time
}

// TableName implements GORM's Tabler.
func (Payment) TableName() string {
	return "external_payments"
}

func (p Payment) isCollection() bool {
	return p.Request.Direction == provider.DirectionCollection
}

// getNetAmount returns what arrives. The provider collects the fee together with a top-up.
func (p Payment) getNetAmount() money.Money {
	if p.isCollection() {
		return money.New(p.Request.Amount.Currency, p.Request.Amount.AmountMinor-p.FeeMinor)
	}
	return p.Request.Amount
}

func (p Payment) getFee() money.Money {
	return money.New(p.Request.Amount.Currency, p.FeeMinor)
}

func (p Payment) getDebt() money.Money {
	return money.New(p.Request.Amount.Currency, p.DebtMinor)
}

func (p Payment) getReceivableAccount() ledger.Account {
	return ledger.Account{Kind: ledger.KindReceivable, OwnerID: p.UserID}
}

// ToAPI returns the response body, which omits the method's token.
func (p Payment) ToAPI() externalpaymentsapi.ExternalPayment {
	return externalpaymentsapi.ExternalPayment{
		ID:              p.ID,
		Channel:         externalpaymentsapi.ExternalPaymentChannel(p.Request.Channel),
		Country:         p.Country,
		Amount:          p.getNetAmount(),
		FeeMinor:        p.FeeMinor,
		BeneficiaryName: p.Request.BeneficiaryName,
		AccountNumber:   p.Request.AccountNumber,
		BillerID:        p.BillerID,
		FieldValues:     p.Request.BillerFields,
		Instructions:    p.Instructions,
	}
}
