package reversals_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/api/reversalsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

// reversalFixture holds a transfer of 30.00 of Maya's 100.00 EUR to Leo.
type reversalFixture struct {
	server    *apptest.Server
	staff     apptest.Staff
	maya, leo *apptest.User
	transfer  walletapi.Transaction
}

func newReversalFixture(t *testing.T) reversalFixture {
	t.Helper()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya", money.New(money.EUR, 100_00)), server.CreateUser("Leo")
	transfer := apptest.DecodeBody[walletapi.Transaction](maya.SendMoney(leo, money.New(money.EUR, 30_00)))
	return reversalFixture{server, server.CreateStaff(), maya, leo, transfer}
}

func (f reversalFixture) postDebit(t *testing.T, transaction ledger.Transaction) uuid.UUID {
	transaction.UserID, transaction.Direction = f.maya.ID, ledger.DirectionDebit
	transaction.Currency, transaction.AmountMinor = money.EUR, 1_00
	result, err := f.server.App.Ledger.Post(t.Context(), ledger.Posting{
		Movements:    []ledger.Movement{{From: ledger.NewWalletAccount(f.maya.ID), To: ledger.Account{Kind: ledger.KindFees}, Amount: money.New(money.EUR, 1_00)}},
		Transactions: []ledger.Transaction{transaction},
	})
	require.NoError(t, err)
	return result.Transactions[0].ID
}

func TestReverseTransaction_AppliesOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	fixture := newReversalFixture(t)
	fixture.leo.DepositMoney(money.New(money.EUR, 500_00))

	responses := apptest.RunConcurrently(3, func(int) *apptest.Response { return fixture.staff.ReverseTransaction(fixture.transfer.ID) })

	require.Equal(t, map[string]int{"ok": 1, "already_reversed": 2}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 100_00, fixture.maya.GetBalanceMinor(money.EUR))
	require.EqualValues(t, 500_00, fixture.leo.GetBalanceMinor(money.EUR))
}

func TestReverseTransaction_ReturnsFeeAtOriginalRate(t *testing.T) {
	t.Parallel()
	fixture := newReversalFixture(t)
	quote := fixture.maya.CreateQuote(money.EUR, money.New(money.JPY, 8000))
	exchange := apptest.DecodeBody[walletapi.Transaction](fixture.maya.Pay("/exchanges", map[string]any{"quoteId": quote.ID}))
	fixture.server.SetRate(money.JPY, "200")

	fixture.staff.ReverseTransaction(exchange.ID).RequireStatus(http.StatusOK)

	require.EqualValues(t, 70_00, fixture.maya.GetBalanceMinor(money.EUR))
	require.Zero(t, fixture.maya.GetBalanceMinor(money.JPY))
}

func TestReverseTransaction_RejectsSpentTransfer(t *testing.T) {
	t.Parallel()
	fixture := newReversalFixture(t)
	fixture.leo.SendMoney(fixture.server.CreateUser("Rosa"), money.New(money.EUR, 1))

	fixture.staff.ReverseTransaction(fixture.transfer.ID).RequireProblem("not_reversible")

	require.EqualValues(t, "completed", fixture.maya.ListTransactions()[0].Status)
}

func TestReverseTransaction_RejectsTransactionsWithOtherState(t *testing.T) {
	t.Parallel()
	fixture := newReversalFixture(t)

	for expectedDetail, transaction := range map[string]ledger.Transaction{
		"status=pending":      {Type: walletapi.TransactionTypeBill, Status: ledger.StatusPending},
		"type=loan_repayment": {Type: walletapi.TransactionTypeLoanRepayment, Status: ledger.StatusCompleted},
		"the transfer_out":    {Type: walletapi.TransactionTypeTransferIn, Status: ledger.StatusCompleted},
	} {
		actual := fixture.staff.ReverseTransaction(fixture.postDebit(t, transaction)).RequireProblem("not_reversible")
		require.Contains(t, actual.Detail, expectedDetail)
	}
}

func TestFindTransactions_ReturnsBothSidesOfReference(t *testing.T) {
	t.Parallel()
	fixture := newReversalFixture(t)

	page := apptest.DecodeBody[reversalsapi.StaffTransactionPage](fixture.staff.Get("/staff/transactions?reference=" + strings.ToLower(fixture.transfer.Reference)))

	require.Len(t, page.Items, 2)
	require.Equal(t, []string{"Maya", "Leo"}, []string{page.Items[0].User.DisplayName, page.Items[1].User.DisplayName})
}

func TestListLedgerViolations_ReportsAlteredBalance(t *testing.T) {
	t.Parallel()
	fixture := newReversalFixture(t)
	alterBalance := func(deltaMinor int64) {
		statement := "UPDATE balances SET amount_minor = amount_minor + ? WHERE user_id = ?"
		fixture.server.ExecuteSQL(statement, deltaMinor, fixture.leo.ID)
	}
	alterBalance(1)
	defer alterBalance(-1)

	actual := apptest.DecodeBody[reversalsapi.LedgerViolationList](fixture.staff.Get("/staff/ledger/violations"))

	require.Len(t, actual.Items, 1)
	require.Contains(t, actual.Items[0], "is 3001 but its entries sum to 3000")
}

func TestReverseTransaction_NotifiesDebitedRecipient(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya", money.New(money.EUR, 100_00)), server.CreateUser("Leo")
	socket := leo.ConnectSocket()
	transfer := apptest.DecodeBody[walletapi.Transaction](maya.SendMoney(leo, money.New(money.EUR, 30_00)))
	arrival := apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")

	server.CreateStaff().ReverseTransaction(transfer.ID).RequireStatus(http.StatusOK)

	actual := apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
	require.Equal(t, "Payment reversed", actual.Title)
	require.Equal(t, arrival.Route, actual.Route)
}
