package ledger_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/transfers"
)

// ledgerFixture is the state after the sender transferred 30.00 of 100.00 EUR.
type ledgerFixture struct {
	db        *database.DB
	ledger    *ledger.Service
	sender    *apptest.User
	recipient *apptest.User
	postingID uuid.UUID
}

func newLedgerFixture(t *testing.T) ledgerFixture {
	t.Helper()
	server := apptest.NewServer(t)
	sender, recipient := server.CreateUser("Maya", money.New(money.EUR, 100_00)), server.CreateUser("Leo")
	transaction, err := server.App.Transfers.CreateTransfer(payments.WithNewKey(t.Context()),
		transfers.Transfer{SenderID: sender.ID, RecipientID: recipient.ID, Amount: money.New(money.EUR, 30_00)})
	require.NoError(t, err)
	return ledgerFixture{db: server.App.DB, ledger: server.App.Ledger, sender: sender, recipient: recipient, postingID: *transaction.PostingID}
}

func newFeePosting(payer *apptest.User, amountMinor int64) ledger.Posting {
	return ledger.Posting{Movements: []ledger.Movement{{
		From:   ledger.NewWalletAccount(payer.ID),
		To:     ledger.Account{Kind: ledger.KindFees},
		Amount: money.New(money.EUR, amountMinor),
	}}}
}

func (f ledgerFixture) createPendingTopUp(t *testing.T) ledger.Transaction {
	t.Helper()
	transaction, err := f.ledger.CreateTransaction(t.Context(), ledger.Transaction{
		UserID: f.sender.ID, Type: "topup", Status: "pending", Direction: "credit", Currency: money.KWD, AmountMinor: 12_340,
	})
	require.NoError(t, err)
	return transaction
}

func TestPost_RejectsNegativeMovement(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	_, err := fixture.ledger.Post(t.Context(), newFeePosting(fixture.sender, -1))

	require.ErrorContains(t, err, "invalid amount=-0.01 EUR")
}

func TestPost_AllowsContinuingAfterShortfallInSavepoint(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	err := fixture.db.RunTransaction(t.Context(), func(ctx context.Context) error {
		err := fixture.db.RunSavepoint(ctx, func(ctx context.Context) error {
			_, err := fixture.ledger.Post(ctx, newFeePosting(fixture.sender, 80_00))
			return err
		})
		require.ErrorIs(t, err, ledger.ErrInsufficientFunds)
		availableMinor, err := fixture.ledger.LockBalance(ctx, ledger.NewWalletAccount(fixture.sender.ID), money.EUR)
		require.NoError(t, err)
		_, err = fixture.ledger.Post(ctx, newFeePosting(fixture.sender, availableMinor))
		return err
	})

	require.NoError(t, err)
	require.Zero(t, fixture.sender.GetBalanceMinor(money.EUR))
}

func TestFreezeUser_RejectsDebit(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	require.NoError(t, fixture.ledger.FreezeUser(t.Context(), fixture.sender.ID, ledger.FreezeSourceUser))

	fixture.sender.SendMoney(fixture.recipient, money.New(money.EUR, 5_00)).RequireProblem("account_frozen")
}

func TestFreezeUser_AllowsCredit(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	require.NoError(t, fixture.ledger.FreezeUser(t.Context(), fixture.sender.ID, ledger.FreezeSourceUser))

	fixture.recipient.SendMoney(fixture.sender, money.New(money.EUR, 1_00)).RequireStatus(http.StatusCreated)
	require.EqualValues(t, 71_00, fixture.sender.GetBalanceMinor(money.EUR))
}

func TestUnfreezeUser_KeepsFreezeOfOtherSource(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)
	require.NoError(t, fixture.ledger.FreezeUser(t.Context(), fixture.sender.ID, ledger.FreezeSourceUser))
	require.NoError(t, fixture.ledger.FreezeUser(t.Context(), fixture.sender.ID, ledger.FreezeSourceStaff))

	require.NoError(t, fixture.ledger.UnfreezeUser(t.Context(), fixture.sender.ID, ledger.FreezeSourceUser))

	sources, err := fixture.ledger.ListFreezeSources(t.Context(), fixture.sender.ID)
	require.NoError(t, err)
	require.Equal(t, []ledger.FreezeSource{"staff"}, sources)
}

func TestReverse_AppliesOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	errs := apptest.RunConcurrently(3, func(int) error { return fixture.ledger.Reverse(t.Context(), fixture.postingID) })

	require.ElementsMatch(t, []error{nil, ledger.ErrAlreadyReversed, ledger.ErrAlreadyReversed}, errs)
	require.EqualValues(t, 100_00, fixture.sender.GetBalanceMinor(money.EUR))
	require.Equal(t, ledger.StatusReversed, fixture.recipient.ListTransactions()[0].Status)
}

func TestReverse_DebitsFrozenUser(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)
	require.NoError(t, fixture.ledger.FreezeUser(t.Context(), fixture.recipient.ID, ledger.FreezeSourceStaff))

	require.NoError(t, fixture.ledger.Reverse(t.Context(), fixture.postingID))

	require.Zero(t, fixture.recipient.GetBalanceMinor(money.EUR))
}

func TestReverse_RejectsSpentCredit(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)
	_, err := fixture.ledger.Post(t.Context(), newFeePosting(fixture.recipient, 1))
	require.NoError(t, err)

	require.ErrorIs(t, fixture.ledger.Reverse(t.Context(), fixture.postingID), ledger.ErrInsufficientFunds)

	require.Equal(t, ledger.StatusCompleted, fixture.sender.ListTransactions()[0].Status)
}

func TestUpdateTransactionStatus_EndsPendingTransactionOnce(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)
	transaction := fixture.createPendingTopUp(t)
	update := ledger.StatusUpdate{Status: ledger.StatusFailed, FailureReason: "Card expired"}

	for _, expected := range []bool{true, false} {
		isUpdated, err := fixture.ledger.UpdateTransactionStatus(t.Context(), transaction.ID, update)
		require.NoError(t, err)
		require.Equal(t, expected, isUpdated)
	}

	require.Equal(t, new("Card expired"), fixture.sender.ListTransactions()[0].FailureReason)
}

func TestUpdateTransactionStatus_RejectsCompletionWithoutPosting(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	_, err := fixture.ledger.UpdateTransactionStatus(t.Context(), fixture.createPendingTopUp(t).ID, ledger.StatusUpdate{Status: ledger.StatusCompleted})

	require.ErrorContains(t, err, "transactions_posting_required")
}

func TestEntries_RejectModification(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	for _, statement := range []string{"UPDATE entries SET amount_minor = 1", "DELETE FROM entries", "TRUNCATE postings"} {
		require.ErrorContains(t, fixture.db.Conn(t.Context()).Exec(statement).Error, "append-only")
	}
}

func TestVerify_ReportsViolations(t *testing.T) {
	t.Parallel()
	fixture := newLedgerFixture(t)

	for statement, expectedMessage := range map[string]string{
		"UPDATE balances SET amount_minor = 1": "is 1 but its entries sum to 7000",
		"DELETE FROM balances":                 "is 0 but its entries sum to 3000",
		"INSERT INTO entries SELECT id, 9, 'fees', id, 'EUR', 5, created_at FROM postings": "sums to 5 in currency=EUR",
	} {
		err := fixture.db.RunTransaction(t.Context(), func(ctx context.Context) error {
			require.NoError(t, fixture.db.Conn(ctx).Exec(statement).Error)
			return fixture.ledger.Verify(ctx)
		})

		require.ErrorContains(t, err, expectedMessage)
	}
}
