package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/usertext"
	"tidewire/server/internal/users"
)

// Short names for the contract's transaction statuses and directions.
const (
	StatusPending   = walletapi.TransactionStatusPending
	StatusCompleted = walletapi.TransactionStatusCompleted
	StatusFailed    = walletapi.TransactionStatusFailed
	StatusReversed  = walletapi.TransactionStatusReversed
	DirectionDebit  = walletapi.TransactionDirectionDebit
	DirectionCredit = walletapi.TransactionDirectionCredit
)

// Transaction is one user's view of a posting, in one currency. The JSON names are the table's
// columns, for insertPostingSQL; responses use ToAPI.
type Transaction struct {
	UserID    uuid.UUID                      `json:"user_id"`
	Type      walletapi.TransactionType      `json:"type"`
	Status    walletapi.TransactionStatus    `json:"status"`
	Direction walletapi.TransactionDirection `json:"direction"`
	Currency  money.Currency                 `json:"currency"`
	// AmountMinor is positive. FeeMinor is added to a debit and deducted from a credit.
	AmountMinor    int64                 `json:"amount_minor"`
	FeeMinor       int64                 `json:"fee_minor"`
	Conversion     *walletapi.Conversion `json:"conversion,omitempty" gorm:"serializer:json"`
	CounterpartyID *uuid.UUID            `json:"counterparty_id,omitempty"`
	// Title names the other party when it is not a user.
	Title string `json:"title"`
	Note  string `json:"note"`
	// SubjectID is the domain object that was paid for.
	SubjectID     *uuid.UUID `json:"subject_id,omitempty"`
	FailureCode   string     `json:"failure_code"`
	FailureReason string     `json:"failure_reason"`

	// The ledger sets the remaining fields.
	ID           uuid.UUID      `json:"id"`
	PostingID    *uuid.UUID     `json:"posting_id"`
	Reference    string         `json:"reference"`
	SearchText   string         `json:"search_text"`
	CreatedAt    time.Time      `json:"created_at"`
	Counterparty *users.Summary `json:"-" gorm:"-"`
}

// GetTotalMinor returns the positive amount by which the transaction changes the balance.
func (t *Transaction) GetTotalMinor() int64 {
	if t.Direction == DirectionCredit {
		return t.AmountMinor - t.FeeMinor
	}
	return t.AmountMinor + t.FeeMinor
}

// ToAPI returns the response body.
func (t *Transaction) ToAPI() walletapi.Transaction {
	return walletapi.Transaction{
		ID:            t.ID,
		Type:          t.Type,
		Status:        t.Status,
		Direction:     t.Direction,
		Currency:      t.Currency,
		AmountMinor:   t.AmountMinor,
		FeeMinor:      t.FeeMinor,
		TotalMinor:    t.GetTotalMinor(),
		Conversion:    t.Conversion,
		Counterparty:  t.Counterparty,
		Title:         omitEmpty(t.Title),
		Note:          omitEmpty(t.Note),
		SubjectID:     t.SubjectID,
		Reference:     t.Reference,
		FailureCode:   omitEmpty(t.FailureCode),
		FailureReason: omitEmpty(t.FailureReason),
		CreatedAt:     t.CreatedAt,
	}
}

// prepareInsert validates the caller's fields and sets the ledger's.
func (t *Transaction) prepareInsert(reference string, now time.Time) error {
	if t.UserID == uuid.Nil || !t.Type.Valid() || !t.Status.Valid() || !t.Direction.Valid() {
		return fmt.Errorf("invalid transaction user_id=%s type=%q status=%q direction=%q", t.UserID, t.Type, t.Status, t.Direction)
	}
	if !t.Currency.IsSupported() || t.AmountMinor <= 0 || t.FeeMinor < 0 {
		return fmt.Errorf("invalid transaction currency=%q amount_minor=%d fee_minor=%d", t.Currency, t.AmountMinor, t.FeeMinor)
	}
	t.ID = database.NewID()
	t.Reference = reference
	t.SearchText = usertext.FoldText(t.Title + " " + t.Note)
	t.CreatedAt = now
	return nil
}

func omitEmpty(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}
