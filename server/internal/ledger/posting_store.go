package ledger

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/users"
)

type store struct {
	db *database.DB
}

// entry is a row of the entries table. The JSON names are read by insertPostingSQL.
type entry struct {
	EntryIndex    int            `json:"entry_index"`
	AccountKind   AccountKind    `json:"account_kind"`
	OwnerID       uuid.UUID      `json:"owner_id"`
	Currency      money.Currency `json:"currency"`
	AmountMinor   int64          `json:"amount_minor"`
	IsUserAccount bool           `json:"is_user_account" gorm:"-"`
}

func newEntry(index int, account Account, amount money.Money) entry {
	return entry{
		EntryIndex:    index,
		AccountKind:   account.Kind,
		OwnerID:       account.OwnerID,
		Currency:      amount.Currency,
		AmountMinor:   amount.AmountMinor,
		IsUserAccount: account.isUserAccount(),
	}
}

type postingRecord struct {
	id                uuid.UUID
	reversedPostingID *uuid.UUID
	createdAt         time.Time
	entries           []entry
	transactions      []Transaction
	ignoresFreeze     bool
}

// insertPostingSQL writes a posting in one round trip. Every write selects from `posting`, which is
// empty if a debited user is frozen.
//
// The upsert locks balances in key order, which prevents deadlocks. PostgreSQL checks constraints on
// the proposed row before it detects the conflict, so the proposed amount is 0 for an existing
// balance. For a missing balance it is the delta, and a debit violates balances_minimum.
const insertPostingSQL = `
WITH entry AS (
    SELECT * FROM json_to_recordset($4) AS entry (
        entry_index integer, account_kind text, owner_id uuid, currency text, amount_minor bigint,
        is_user_account boolean)
), delta AS (
    SELECT owner_id AS user_id, account_kind, currency, sum(amount_minor)::bigint AS amount_minor
    FROM entry WHERE is_user_account GROUP BY 1, 2, 3
), posting AS (
    INSERT INTO postings (id, reversed_posting_id, created_at)
    SELECT $1::uuid, $2::uuid, $3::timestamptz
    WHERE $6 OR NOT EXISTS (
        SELECT FROM account_freezes WHERE user_id = ANY (ARRAY(SELECT user_id FROM delta WHERE amount_minor < 0)))
    RETURNING id, created_at
), written_balances AS (
    INSERT INTO balances (user_id, account_kind, currency, amount_minor, created_at, updated_at)
    SELECT user_id, account_kind, currency,
        coalesce((
            SELECT 0 FROM balances
            WHERE (user_id, account_kind, currency) = (delta.user_id, delta.account_kind, delta.currency)
        ), amount_minor),
        created_at, created_at
    FROM delta, posting
    ORDER BY user_id, account_kind, currency
    ON CONFLICT (user_id, account_kind, currency) DO UPDATE SET
        updated_at = excluded.updated_at,
        amount_minor = balances.amount_minor + (
            SELECT amount_minor FROM delta
            WHERE (user_id, account_kind, currency) = (excluded.user_id, excluded.account_kind, excluded.currency))
), written_entries AS (
    INSERT INTO entries (posting_id, entry_index, account_kind, owner_id, currency, amount_minor, created_at)
    SELECT id, entry_index, account_kind, owner_id, currency, amount_minor, created_at FROM entry, posting
), written_transactions AS (
    INSERT INTO transactions
    SELECT record.* FROM json_populate_recordset(NULL::transactions, $5) AS record, posting
)
SELECT EXISTS (SELECT FROM posting)`

func (s store) insertPosting(ctx context.Context, record postingRecord) error {
	entriesJSON, err := json.Marshal(record.entries)
	if err != nil {
		return fmt.Errorf("encode entries posting_id=%s: %w", record.id, err)
	}
	var transactionsJSON []byte
	if len(record.transactions) > 0 {
		if transactionsJSON, err = json.Marshal(record.transactions); err != nil {
			return fmt.Errorf("encode transactions posting_id=%s: %w", record.id, err)
		}
	}

	var isWritten bool
	err = s.db.SQL(ctx).QueryRowContext(ctx, insertPostingSQL,
		record.id, record.reversedPostingID, record.createdAt, entriesJSON, transactionsJSON, record.ignoresFreeze,
	).Scan(&isWritten)
	switch {
	case database.IsCheckViolation(err, "balances_minimum"):
		return ErrInsufficientFunds
	case database.IsCheckViolation(err, "balances_maximum"):
		return ErrAmountTooLarge
	case database.IsCheckViolation(err, "balances_closed"):
		return users.ErrAccountClosed
	case err == nil && !isWritten:
		return ErrAccountFrozen
	default:
		return database.WrapError(err, "insert posting id=%s", record.id)
	}
}

func (s store) checkReversible(ctx context.Context, postingID uuid.UUID) error {
	var isReversal, isReversed bool
	err := s.db.SQL(ctx).QueryRowContext(ctx, `
		SELECT reversed_posting_id IS NOT NULL, EXISTS (SELECT FROM postings WHERE reversed_posting_id = $1)
		FROM postings WHERE id = $1`, postingID).Scan(&isReversal, &isReversed)
	switch {
	case database.IsNotFound(err):
		return problem.ErrNotFound.WithDetail("posting id=%s does not exist", postingID)
	case isReversal:
		return ErrPostingIsReversal
	case isReversed:
		return ErrAlreadyReversed
	default:
		return database.WrapError(err, "select posting id=%s", postingID)
	}
}

func (s store) listEntries(ctx context.Context, postingID uuid.UUID) ([]entry, error) {
	var entries []entry
	err := s.db.Conn(ctx).Where("posting_id = ?", postingID).Order("entry_index").Find(&entries).Error
	return entries, database.WrapError(err, "select entries posting_id=%s", postingID)
}
