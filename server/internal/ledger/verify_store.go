package ledger

import (
	"context"

	"tidewire/server/internal/platform/database"
)

// violationsSQL is one statement, so it reads one snapshot and is valid while payments run.
const violationsSQL = `
SELECT format('posting id=%s sums to %s in currency=%s', posting_id, sum(amount_minor), currency)
FROM entries GROUP BY posting_id, currency HAVING sum(amount_minor) <> 0
UNION ALL
SELECT format('balance user_id=%s account_kind=%s currency=%s is %s but its entries sum to %s',
    user_id, account_kind, currency, coalesce(amount_minor, 0), coalesce(sum_minor, 0))
FROM balances FULL JOIN (
    SELECT owner_id AS user_id, account_kind, currency, sum(amount_minor) AS sum_minor
    FROM entries WHERE account_kind IN ? GROUP BY 1, 2, 3
) AS sums USING (user_id, account_kind, currency)
WHERE coalesce(amount_minor, 0) <> coalesce(sum_minor, 0)
UNION ALL
SELECT format('balance user_id=%s currency=%s is negative', user_id, currency) FROM balances WHERE amount_minor < 0
UNION ALL
SELECT format('entry references missing posting id=%s', posting_id)
FROM entries WHERE NOT EXISTS (SELECT FROM postings WHERE id = posting_id)
UNION ALL
SELECT format('transaction id=%s status=%s has no posting', id, status)
FROM transactions
WHERE posting_id IS NOT NULL AND NOT EXISTS (SELECT FROM postings WHERE id = posting_id)
UNION ALL
SELECT format('transaction id=%s status=reversed has no reversal', id)
FROM transactions
WHERE status = 'reversed' AND NOT EXISTS (SELECT FROM postings WHERE reversed_posting_id = posting_id)
UNION ALL
SELECT format('daily totals of user_id=%s differ from the history', user_id) FROM daily_total_ranges
WHERE EXISTS (
    SELECT currency, sum(credit_minor), sum(debit_minor), sum(posting_count) FROM list_wallet_changes(user_id, '') GROUP BY 1
    EXCEPT SELECT currency, sum(credit_minor), sum(debit_minor), sum(posting_count) FROM list_wallet_changes(user_id, time_zone) GROUP BY 1
) OR EXISTS (
    SELECT currency, type, sum(amount_minor), sum(payment_count) FROM list_debits(user_id, '') GROUP BY 1, 2
    EXCEPT SELECT currency, type, sum(amount_minor), sum(payment_count) FROM list_debits(user_id, time_zone) GROUP BY 1, 2
)
LIMIT 100`

func (s store) listViolations(ctx context.Context) ([]string, error) {
	var violations []string
	err := s.db.Conn(ctx).Raw(violationsSQL, userAccountKinds).Scan(&violations).Error
	return violations, database.WrapError(err, "select ledger violations")
}
