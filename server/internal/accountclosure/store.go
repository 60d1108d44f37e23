package accountclosure

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/accountclosureapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/sliceutil"
)

type store struct {
	db *database.DB
}

type amountBlocker struct {
	Kind          accountclosureapi.ClosureBlockerKind
	Amount        money.Money `gorm:"embedded"`
	TransactionID *uuid.UUID
}

func (b amountBlocker) toAPI() Blocker {
	return Blocker{Kind: b.Kind, Amount: &b.Amount, TransactionID: b.TransactionID}
}

const amountBlockersSQL = `
(SELECT 'pending_payment' AS kind, currency, amount_minor, id AS transaction_id FROM transactions
 WHERE user_id = @user_id AND status = 'pending' ORDER BY created_at LIMIT 20)
UNION ALL
SELECT 'debt', currency, -sum(amount_minor)::bigint, NULL FROM entries
WHERE owner_id = @user_id AND account_kind = 'receivable' GROUP BY currency HAVING sum(amount_minor) < 0
UNION ALL
SELECT CASE account_kind WHEN 'call_credit' THEN 'call_credit' ELSE 'balance' END, currency, amount_minor, NULL
FROM balances WHERE user_id = @user_id AND amount_minor > 0
ORDER BY kind DESC, currency`

// listAmountBlockers returns pending payments, debts, call credit and balances, in that order.
func (s store) listAmountBlockers(ctx context.Context, userID uuid.UUID) ([]Blocker, error) {
	var rows []amountBlocker
	err := s.db.Conn(ctx).Raw(amountBlockersSQL, map[string]any{"user_id": userID}).Find(&rows).Error
	return sliceutil.Map(rows, amountBlocker.toAPI), database.WrapError(err, "select closure blockers user_id=%s", userID)
}

func (s store) hasActiveCall(ctx context.Context, userID uuid.UUID) (bool, error) {
	var exists bool
	err := s.db.SQL(ctx).QueryRowContext(ctx,
		"SELECT EXISTS (SELECT FROM calls WHERE (caller_id = $1 OR callee_id = $1) AND ended_at IS NULL)", userID).Scan(&exists)
	return exists, database.WrapError(err, "select active call user_id=%s", userID)
}

func (s store) lockOpenMoneyRequests(ctx context.Context, userID uuid.UUID) error {
	_, err := s.db.SQL(ctx).ExecContext(ctx, `
		SELECT FROM money_requests WHERE id IN (
			SELECT id FROM money_requests WHERE requester_id = $1 AND is_open
			UNION SELECT request_id FROM money_request_shares WHERE payer_id = $1 AND status = 'open')
		ORDER BY id FOR NO KEY UPDATE`, userID)
	return database.WrapError(err, "lock money requests user_id=%s", userID)
}

// erasureStatements cover the tables whose erasure needs no domain rule. $1 is the user's ID.
var erasureStatements = []string{
	"DELETE FROM one_time_codes USING users WHERE users.id = $1 AND (user_id = $1 OR destination IN (phone, email))",
	"DELETE FROM rate_limits USING users WHERE users.id = $1 AND subject IN (users.id::text, phone, email)",
	"DELETE FROM pin_credentials WHERE user_id = $1",
	"DELETE FROM recovery_codes WHERE user_id = $1",
	"DELETE FROM pin_resets WHERE user_id = $1",
	"DELETE FROM contact_alerts WHERE user_id = $1",
	"DELETE FROM disabled_notification_kinds WHERE user_id = $1",
	"DELETE FROM quotes WHERE user_id = $1",
	"DELETE FROM payment_attempts WHERE user_id = $1",
	`UPDATE transactions SET title = '', note = '', failure_reason = '', search_text = ''
	 WHERE user_id = $1 AND title || note || failure_reason <> ''`,
	"UPDATE money_requests SET note = '' WHERE requester_id = $1 AND note <> ''",
	`UPDATE messages SET search_text = '' FROM money_requests
	 WHERE requester_id = $1 AND subject_id = money_requests.id AND search_text <> ''`,
	"DELETE FROM rate_limits USING phone_links WHERE user_id = $1 AND subject = phone_number",
	"DELETE FROM phone_links WHERE user_id = $1",
	"DELETE FROM calls WHERE caller_id = $1 AND kind = 'pstn'",
	"DELETE FROM assistant_messages WHERE user_id = $1",
	"DELETE FROM widget_layouts WHERE user_id = $1",
	"DELETE FROM daily_total_ranges WHERE user_id = $1",
	"DELETE FROM saved_billers WHERE user_id = $1",
	"UPDATE chats SET photo_file_id = NULL FROM files WHERE uploader_id = $1 AND chats.id = subject_id AND photo_file_id = files.id",
	// An expired file is unreadable at once. A job then deletes its content and its row.
	"UPDATE files SET name = '', subject_kind = NULL, subject_id = NULL, expires_at = created_at WHERE uploader_id = $1",
}

func (s store) eraseRows(ctx context.Context, userID uuid.UUID) error {
	for index, statement := range erasureStatements {
		if _, err := s.db.SQL(ctx).ExecContext(ctx, statement, userID); err != nil {
			return database.WrapError(err, "run erasure statement index=%d user_id=%s", index, userID)
		}
	}
	return nil
}
