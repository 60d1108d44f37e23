package ledger

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
)

// ErrBalanceNotZero is the error of CloseBalances for a user who still holds money.
var ErrBalanceNotZero = errors.New("balance is not zero")

// closeBalancesSQL writes a row for every currency, in the lock order of insertPostingSQL. A
// concurrent credit therefore either commits first and fails the closure, or fails itself.
const closeBalancesSQL = `
INSERT INTO balances (user_id, account_kind, currency, amount_minor, created_at, updated_at, is_closed)
SELECT $1::uuid, account_kind, currency, 0, $4::timestamptz, $4::timestamptz, true
FROM unnest($2::text[]) AS account_kind, unnest($3::text[]) AS currency
ORDER BY account_kind, currency
ON CONFLICT (user_id, account_kind, currency) DO UPDATE SET is_closed = true`

// CloseBalances makes Post and Reverse reject every credit to userID with users.ErrAccountClosed.
func (s *Service) CloseBalances(ctx context.Context, userID uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, closeBalancesSQL, userID, userAccountKinds, money.ListCurrencies(), s.clock.Now())
	if database.IsCheckViolation(err, "balances_closed") {
		return ErrBalanceNotZero
	}
	return database.WrapError(err, "close balances user_id=%s", userID)
}
