package transfers_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

// createUsers returns a sender with 100.00 EUR and a recipient without balances.
func createUsers(t *testing.T, options ...apptest.Option) (server *apptest.Server, sender, recipient *apptest.User) {
	t.Helper()
	server = apptest.NewServer(t, options...)
	return server, server.CreateUser("Maya", money.New(money.EUR, 100_00)), server.CreateUser("Leo")
}

func TestCreateTransfer_MovesSameCurrencyWithoutFee(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	maya.SendMoney(leo, money.New(money.EUR, 30_00)).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 70_00, maya.GetBalanceMinor(money.EUR))
	require.EqualValues(t, 30_00, leo.GetBalanceMinor(money.EUR))
}

func TestCreateTransfer_GivesBothUsersMatchingTransactions(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)
	request := apptest.NewTransferRequest(leo, money.New(money.EUR, 30_00))
	request.Note = new(`Dinner "für 2" \ 🍜`)

	sent := apptest.DecodeBody[walletapi.Transaction](maya.Pay("/transfers", request))

	require.Equal(t, sent, maya.ListTransactions()[0])
	require.Equal(t, "Leo", sent.Counterparty.DisplayName)
	received := leo.ListTransactions()[0]
	require.Equal(t, walletapi.Transaction{
		ID: received.ID, Type: "transfer_in", Status: "completed", Direction: "credit",
		Currency: money.EUR, AmountMinor: 30_00, TotalMinor: 30_00,
		Counterparty: &commonapi.UserSummary{ID: maya.ID, DisplayName: "Maya", Handle: maya.Handle, HomeCountry: "DE"},
		Note:         request.Note, Reference: sent.Reference, CreatedAt: apptest.StartTime,
	}, received)
}

func TestCreateTransfer_AllowsWholeBalance(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	maya.SendMoney(leo, money.New(money.EUR, 100_00)).RequireStatus(http.StatusCreated)

	require.Zero(t, maya.GetBalanceMinor(money.EUR))
}

func TestCreateTransfer_RecordsInsufficientFundsAsFailed(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	maya.SendMoney(leo, money.New(money.EUR, 100_01)).RequireProblem("insufficient_funds")

	failed := maya.ListTransactions()[0]
	require.Equal(t, ledger.StatusFailed, failed.Status)
	require.Equal(t, new("insufficient_funds"), failed.FailureCode)
}

func TestCreateTransfer_ChangesNeitherWalletOnInsufficientFunds(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	maya.SendMoney(leo, money.New(money.EUR, 100_01)).RequireProblem("insufficient_funds")

	require.EqualValues(t, 100_00, maya.GetBalanceMinor(money.EUR))
	require.Empty(t, leo.ListTransactions())
	require.Empty(t, apptest.DecodeBody[walletapi.Wallet](leo.Get("/wallet")).Balances)
}

func TestCreateTransfer_RejectsCurrencyThatIsNotOpen(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	maya.SendMoney(leo, money.New(money.USD, 1)).RequireProblem("insufficient_funds")
}

func TestCreateTransfer_RejectsAmountOutOfRange(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	for _, amountMinor := range []int64{0, -1, money.MaxAmountMinor + 1} {
		maya.SendMoney(leo, money.New(money.EUR, amountMinor)).RequireProblem("invalid_request")
	}
}

func TestCreateTransfer_RejectsSenderAsRecipient(t *testing.T) {
	t.Parallel()
	_, maya, _ := createUsers(t)

	maya.SendMoney(maya, money.New(money.EUR, 1)).RequireProblem("self_transfer")
}

func TestCreateTransfer_RejectsUnknownRecipient(t *testing.T) {
	t.Parallel()
	_, maya, _ := createUsers(t)
	request := transfersapi.TransferRequest{RecipientID: uuid.New(), Currency: money.EUR, AmountMinor: 1}

	maya.Pay("/transfers", request).RequireProblem("user_not_found")
}

func TestCreateTransfer_RejectsNULInNote(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)
	request := apptest.NewTransferRequest(leo, money.New(money.EUR, 1))
	request.Note = new("a\x00b")

	maya.Pay("/transfers", request).RequireProblem("invalid_request")
}

func TestCreateTransfer_NeverOverdrawsConcurrently(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	responses := apptest.RunConcurrently(10, func(int) *apptest.Response { return maya.SendMoney(leo, money.New(money.EUR, 30_00)) })

	require.Equal(t, map[string]int{"ok": 3, "insufficient_funds": 7}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 10_00, maya.GetBalanceMinor(money.EUR))
}

func TestListRecentRecipients_ListsLatestCompletedTransferPerUser(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	maya.SendMoney(leo, money.New(money.EUR, 1_00))
	maya.SendMoney(server.CreateUser("Rosa"), money.New(money.EUR, 1_00))
	sendByQuote(maya, leo, maya.CreateQuote(money.EUR, money.New(money.JPY, 1600)))
	maya.SendMoney(server.CreateUser("Omar"), money.New(money.EUR, 500_00)).RequireProblem("insufficient_funds")

	var actual []string
	for _, item := range apptest.DecodeBody[transfersapi.RecentRecipientList](maya.Get("/transfers/recipients")).Items {
		actual = append(actual, item.User.DisplayName+" "+string(item.Currency))
	}

	require.Equal(t, []string{"Leo JPY", "Rosa EUR"}, actual)
}
