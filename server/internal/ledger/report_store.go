package ledger

import (
	"context"
	"slices"
	"time"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/usertext"
)

// matchingDebitsSQL has the columns of list_debits, which cannot search because totals hold no text.
const matchingDebitsSQL = `(
SELECT currency, type, transactions.created_at, amount_minor + fee_minor AS amount_minor
FROM transactions LEFT JOIN users ON users.id = counterparty_id
WHERE user_id = ? AND direction = 'debit' AND status IN ('pending', 'completed')
    AND (transactions.search_text LIKE ? OR users.search_text LIKE ?)
) AS debit`

func (s store) sumDebits(ctx context.Context, filter TransactionFilter, start, end time.Time) ([]DebitSum, error) {
	query := s.db.Conn(ctx).Table("list_debits(?, ?) AS debit", filter.UserID.String(), GetDayTimeZone(start, end))
	if filter.Search != "" {
		pattern := usertext.BuildSearchPattern(filter.Search)
		query = s.db.Conn(ctx).Table(matchingDebitsSQL, filter.UserID, pattern, pattern)
	}
	query = query.Select("type, currency, sum(amount_minor)::bigint AS amount_minor").Where("created_at >= ? AND created_at < ?", start, end)
	if filter.Currency != nil {
		query = query.Where("currency = ?", *filter.Currency)
	}
	if filter.Type != nil {
		query = query.Where("type = ?", *filter.Type)
	}
	var sums []DebitSum
	err := query.Group("type, currency").Having("sum(amount_minor) > 0").Order("type, currency").Find(&sums).Error
	return sums, database.WrapError(err, "sum debits user_id=%s", filter.UserID)
}

// walletHistorySQL reads balances and entries in one statement, so that both come from one snapshot.
// An entry's bucket is the number of instants at or before it.
const walletHistorySQL = `
SELECT balances.currency, balances.amount_minor, coalesce(change.bucket, 0), coalesce(change.amount_minor, 0)
FROM balances LEFT JOIN LATERAL (
    SELECT width_bucket(created_at, $3::timestamptz[]) AS bucket, sum(credit_minor - debit_minor)::bigint AS amount_minor
    FROM list_wallet_changes($1, $5) WHERE currency = balances.currency AND created_at >= $4
    GROUP BY bucket
) AS change ON true
WHERE user_id = $1 AND account_kind = $2`

func (s store) getWalletHistory(ctx context.Context, account Account, instants []time.Time) (map[money.Currency][]int64, error) {
	rows, err := s.db.SQL(ctx).QueryContext(ctx, walletHistorySQL, account.OwnerID, account.Kind, instants, instants[0], GetDayTimeZone(instants...))
	if err != nil {
		return nil, database.WrapError(err, "select wallet history user_id=%s", account.OwnerID)
	}
	defer rows.Close()

	history := map[money.Currency][]int64{}
	for rows.Next() {
		var (
			currency                  money.Currency
			balanceMinor, changeMinor int64
			bucket                    int
		)
		if err := rows.Scan(&currency, &balanceMinor, &bucket, &changeMinor); err != nil {
			return nil, database.WrapError(err, "scan wallet history user_id=%s", account.OwnerID)
		}
		if history[currency] == nil {
			history[currency] = slices.Repeat([]int64{balanceMinor}, len(instants)+1)
		}
		for index := range bucket {
			history[currency][index] -= changeMinor
		}
	}
	return history, database.WrapError(rows.Err(), "read wallet history user_id=%s", account.OwnerID)
}
