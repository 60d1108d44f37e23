package statements

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/statementsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
)

type store struct {
	db *database.DB
}

// row is the net effect of one posting on the balance.
type row struct {
	createdAt       time.Time
	amountMinor     int64
	isReversal      bool
	transactionType walletapi.TransactionType
	feeMinor        int64
	description     string
	note            string
	reference       string
}

// summarySQL derives the opening balance from the current one, so it reads nothing before the period.
const summarySQL = `
SELECT
    coalesce((SELECT amount_minor FROM balances WHERE user_id = $1 AND account_kind = 'wallet' AND currency = $2), 0)
        - coalesce(sum(credit_minor - debit_minor), 0)::bigint,
    coalesce(sum(credit_minor) FILTER (WHERE created_at < $4), 0)::bigint,
    coalesce(sum(debit_minor) FILTER (WHERE created_at < $4), 0)::bigint,
    coalesce(sum(posting_count) FILTER (WHERE created_at < $4), 0)::bigint
FROM list_wallet_changes($1, $5) WHERE currency = $2 AND created_at >= $3`

func (s store) getSummary(ctx context.Context, period period) (statementsapi.StatementSummary, error) {
	var summary statementsapi.StatementSummary
	dayTimeZone := ledger.GetDayTimeZone(period.start, period.end)
	err := s.db.SQL(ctx).QueryRowContext(ctx, summarySQL, period.user.ID, period.currency, period.start, period.end, dayTimeZone).
		Scan(&summary.OpeningBalanceMinor, &summary.CreditTotalMinor, &summary.DebitTotalMinor, &summary.RowCount)
	summary.ClosingBalanceMinor = summary.OpeningBalanceMinor + summary.CreditTotalMinor - summary.DebitTotalMinor
	return summary, database.WrapError(err, "select statement summary user_id=%s", period.user.ID)
}

// rowsSQL nets the entries of each posting, such as an amount and its fee. It describes a reversal
// with the transaction of the posting that it reverses.
const rowsSQL = `
WITH movement AS (
    SELECT created_at, posting_id, sum(amount_minor)::bigint AS amount_minor FROM entries
    WHERE owner_id = $1 AND account_kind = 'wallet' AND currency = $2 AND created_at >= $3 AND created_at < $4
    GROUP BY created_at, posting_id
)
SELECT movement.created_at, movement.amount_minor, postings.reversed_posting_id IS NOT NULL,
    coalesce(source.type, ''), coalesce(source.fee_minor, 0), coalesce(users.display_name, source.title, ''),
    coalesce(source.note, ''), coalesce(source.reference, '')
FROM movement
JOIN postings ON postings.id = movement.posting_id
LEFT JOIN LATERAL (
    SELECT * FROM transactions
    WHERE posting_id = coalesce(postings.reversed_posting_id, postings.id) AND user_id = $1 AND currency = $2 LIMIT 1
) AS source ON true
LEFT JOIN users ON users.id = source.counterparty_id
ORDER BY movement.created_at, movement.posting_id`

// scanRows calls visit for each row, oldest first.
func (s store) scanRows(ctx context.Context, period period, visit func(row)) error {
	rows, err := s.db.SQL(ctx).QueryContext(ctx, rowsSQL, period.user.ID, period.currency, period.start, period.end)
	if err != nil {
		return database.WrapError(err, "select statement rows user_id=%s", period.user.ID)
	}
	defer rows.Close()
	for rows.Next() {
		var current row
		err := rows.Scan(&current.createdAt, &current.amountMinor, &current.isReversal, &current.transactionType,
			&current.feeMinor, &current.description, &current.note, &current.reference)
		if err != nil {
			return database.WrapError(err, "scan statement row user_id=%s", period.user.ID)
		}
		visit(current)
	}
	return database.WrapError(rows.Err(), "read statement rows user_id=%s", period.user.ID)
}

type spendingTotal struct {
	MonthIndex int
	statementsapi.TypeSpending
}

const spendingSQL = `
SELECT width_bucket(created_at, $3::timestamptz[]) - 1, type, sum(amount_minor)::bigint, sum(payment_count)::bigint
FROM list_debits($1, $7)
WHERE currency = $2 AND created_at >= $4 AND created_at < $5 AND type <> ALL ($6::text[])
GROUP BY 1, 2 HAVING sum(payment_count) > 0 ORDER BY 3 DESC, 2`

// listSpendingTotals groups by the intervals between monthStarts, and returns the largest total first.
func (s store) listSpendingTotals(ctx context.Context, userID uuid.UUID, currency money.Currency, monthStarts []time.Time) ([]spendingTotal, error) {
	rows, err := s.db.SQL(ctx).QueryContext(ctx, spendingSQL,
		userID, currency, monthStarts, monthStarts[0], monthStarts[len(monthStarts)-1], ListNonSpendingTypes(), ledger.GetDayTimeZone(monthStarts...))
	if err != nil {
		return nil, database.WrapError(err, "select spending user_id=%s", userID)
	}
	defer rows.Close()
	var totals []spendingTotal
	for rows.Next() {
		var total spendingTotal
		if err := rows.Scan(&total.MonthIndex, &total.Type, &total.TotalMinor, &total.PaymentCount); err != nil {
			return nil, database.WrapError(err, "scan spending user_id=%s", userID)
		}
		totals = append(totals, total)
	}
	return totals, database.WrapError(rows.Err(), "read spending user_id=%s", userID)
}
