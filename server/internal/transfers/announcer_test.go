package transfers_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func createSenderAndRecipient(t *testing.T) (sender, recipient *apptest.User) {
	t.Helper()
	server := apptest.NewServer(t)
	return server.CreateUser("Maya", money.New(money.EUR, 100_00)), server.CreateUser("Rosa")
}

func TestCreateTransfer_PostsOneCardPerIdempotencyKey(t *testing.T) {
	t.Parallel()
	maya, rosa := createSenderAndRecipient(t)
	socket := rosa.ConnectSocket()
	key, body := uuid.New(), apptest.NewTransferRequest(rosa, money.New(money.EUR, 30_00))
	body.Note = new("Rent")

	debit := apptest.DecodeBody[walletapi.Transaction](maya.PayWithKey(key, "/transfers", body))
	maya.PayWithKey(key, "/transfers", body).RequireStatus(http.StatusCreated)

	message := apptest.WaitForEvent[struct{ Payload json.RawMessage }](socket, "message:new")
	expected := fmt.Sprintf(`{"amount":{"currency":"EUR","amountMinor":3000},"note":"Rent","reference":%q}`, debit.Reference)
	require.JSONEq(t, expected, string(message.Payload))
	socket.RequireNoEvent("message:new")
}

func TestCreateTransfer_PaysWithoutCardWhenBlocked(t *testing.T) {
	t.Parallel()
	maya, rosa := createSenderAndRecipient(t)
	rosa.Put("/blocked-users/"+maya.ID.String(), nil).RequireStatus(http.StatusNoContent)
	socket := rosa.ConnectSocket()

	maya.SendMoney(rosa, money.New(money.EUR, 30_00))

	require.Equal(t, int64(30_00), rosa.GetBalanceMinor(money.EUR))
	socket.RequireNoEvent("message:new")
}

func TestCreateTransfer_NotifiesRecipientWithOwnReceipt(t *testing.T) {
	t.Parallel()
	maya, rosa := createSenderAndRecipient(t)
	socket := rosa.ConnectSocket()

	maya.SendMoney(rosa, money.New(money.EUR, 30_00))

	actual := apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
	require.Equal(t, "/transactions/"+rosa.ListTransactions()[0].ID.String(), actual.Route)
}

func TestReverseTransaction_MarksTransferCard(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, rosa := server.CreateUser("Maya", money.New(money.EUR, 100_00)), server.CreateUser("Rosa")
	body := apptest.NewTransferRequest(rosa, money.New(money.JPY, 1600))
	body.Note, body.QuoteID = new("Rent"), new(maya.CreateQuote(money.EUR, money.New(money.JPY, 1600)).ID)
	debit := apptest.DecodeBody[walletapi.Transaction](maya.Pay("/transfers", body))

	server.CreateStaff().ReverseTransaction(debit.ID).RequireStatus(http.StatusOK)

	card := apptest.DecodeBody[chatapi.ChatPage](rosa.Get("/chats")).Items[0].LastMessage
	expected := fmt.Sprintf(`{"amount":{"currency":"JPY","amountMinor":1600},"note":"Rent","reference":%q,"isReversed":true}`, debit.Reference)
	require.JSONEq(t, expected, string(card.Payload))
}
