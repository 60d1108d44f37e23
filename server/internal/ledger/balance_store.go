package ledger

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
)

const selectBalanceSQL = "SELECT amount_minor FROM balances WHERE user_id = $1 AND account_kind = $2 AND currency = $3"

func (s store) insertBalance(ctx context.Context, account Account, currency money.Currency, now time.Time) error {
	err := s.db.Conn(ctx).Exec(`
		INSERT INTO balances (user_id, account_kind, currency, amount_minor, created_at, updated_at)
		VALUES (?, ?, ?, 0, ?, ?) ON CONFLICT DO NOTHING`, account.OwnerID, account.Kind, currency, now, now).Error
	return database.WrapError(err, "insert balance user_id=%s currency=%s", account.OwnerID, currency)
}

func (s store) listBalances(ctx context.Context, account Account) ([]money.Money, error) {
	var balances []money.Money
	err := s.db.Conn(ctx).Table("balances").Select("currency, amount_minor").
		Where("user_id = ? AND account_kind = ?", account.OwnerID, account.Kind).
		Order("created_at, currency").Find(&balances).Error
	return balances, database.WrapError(err, "select balances user_id=%s", account.OwnerID)
}

func (s store) getBalanceMinor(ctx context.Context, account Account, currency money.Currency) (int64, error) {
	return s.queryAmountMinor(ctx, selectBalanceSQL, account, currency)
}

func (s store) lockBalance(ctx context.Context, account Account, currency money.Currency) (int64, error) {
	return s.queryAmountMinor(ctx, selectBalanceSQL+" FOR NO KEY UPDATE", account, currency)
}

func (s store) sumEntries(ctx context.Context, account Account, currency money.Currency) (int64, error) {
	return s.queryAmountMinor(ctx, `
		SELECT coalesce(sum(amount_minor), 0)::bigint FROM entries
		WHERE owner_id = $1 AND account_kind = $2 AND currency = $3`, account, currency)
}

func (s store) queryAmountMinor(ctx context.Context, query string, account Account, currency money.Currency) (int64, error) {
	var amountMinor int64
	err := s.db.SQL(ctx).QueryRowContext(ctx, query, account.OwnerID, account.Kind, currency).Scan(&amountMinor)
	if database.IsNotFound(err) {
		return 0, nil
	}
	return amountMinor, database.WrapError(err, "select balance owner_id=%s currency=%s", account.OwnerID, currency)
}

func (s store) insertFreeze(ctx context.Context, userID uuid.UUID, source FreezeSource, now time.Time) error {
	err := s.db.Conn(ctx).Exec(
		"INSERT INTO account_freezes (user_id, source, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		userID, source, now).Error
	return database.WrapError(err, "insert freeze user_id=%s", userID)
}

func (s store) deleteFreeze(ctx context.Context, userID uuid.UUID, source FreezeSource) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM account_freezes WHERE user_id = ? AND source = ?", userID, source).Error
	return database.WrapError(err, "delete freeze user_id=%s", userID)
}

func (s store) listFreezeSources(ctx context.Context, userID uuid.UUID) ([]FreezeSource, error) {
	var sources []FreezeSource
	err := s.db.Conn(ctx).Table("account_freezes").Where("user_id = ?", userID).Order("source").Pluck("source", &sources).Error
	return sources, database.WrapError(err, "select freezes user_id=%s", userID)
}

// closeBalancesSQL writes a row for every currency, in the lock order of insertPostingSQL. A
// concurrent credit therefore either commits first and fails the closure, or fails itself.
const closeBalancesSQL = `
INSERT INTO balances (user_id, account_kind, currency, amount_minor, created_at, updated_at, is_closed)
SELECT $1::uuid, account_kind, currency, 0, $4::timestamptz, $4::timestamptz, true
FROM unnest($2::text[]) AS account_kind, unnest($3::text[]) AS currency
ORDER BY account_kind, currency
ON CONFLICT (user_id, account_kind, currency) DO UPDATE SET is_closed = true`

func (s store) closeBalances(ctx context.Context, userID uuid.UUID, now time.Time) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, closeBalancesSQL, userID, userAccountKinds, money.ListCurrencies(), now)
	if database.IsCheckViolation(err, "balances_closed") {
		return ErrBalanceNotZero
	}
	return database.WrapError(err, "close balances user_id=%s", userID)
}
