package ledger

import (
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/money"
)

// AccountKind is the purpose of an account.
type AccountKind string

// User accounts have one balance row per currency, which is locked and never negative.
const (
	KindWallet     AccountKind = "wallet"
	KindCallCredit AccountKind = "call_credit"
)

// System accounts have entries only, so payments never wait for each other on them.
const (
	KindFees             AccountKind = "fees"
	KindFX               AccountKind = "fx"
	KindProviderClearing AccountKind = "provider_clearing"
	KindLoanBook         AccountKind = "loan_book"
	KindReceivable       AccountKind = "receivable"
	KindMerchant         AccountKind = "merchant"
	// KindSettlement is the counter account of money that has entered or left the system.
	KindSettlement AccountKind = "settlement"
)

var userAccountKinds = []AccountKind{KindWallet, KindCallCredit}

// Account identifies an account in all currencies. It needs no creation. OwnerID is a user, a
// merchant or another domain object, and is zero for an account of the operator.
type Account struct {
	Kind    AccountKind
	OwnerID uuid.UUID
}

// NewWalletAccount returns the account that holds the spendable money of userID.
func NewWalletAccount(userID uuid.UUID) Account {
	return Account{Kind: KindWallet, OwnerID: userID}
}

func (a Account) isUserAccount() bool {
	return slices.Contains(userAccountKinds, a.Kind)
}

// Movement debits From and credits To by a positive Amount. It is stored as two entries that sum
// to zero, so a posting cannot be unbalanced.
type Movement struct {
	From   Account
	To     Account
	Amount money.Money
}
