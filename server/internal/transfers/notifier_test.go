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

func TestCreateTransfer_PostsOneCardPerIdempotencyKey(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)
	socket := leo.ConnectSocket()
	key, body := uuid.New(), apptest.NewTransferRequest(leo, money.New(money.EUR, 30_00))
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
	_, maya, leo := createUsers(t)
	leo.Put("/blocked-users/"+maya.ID.String(), nil).RequireStatus(http.StatusNoContent)
	socket := leo.ConnectSocket()

	maya.SendMoney(leo, money.New(money.EUR, 30_00))

	require.EqualValues(t, 30_00, leo.GetBalanceMinor(money.EUR))
	socket.RequireNoEvent("message:new")
}

func TestCreateTransfer_NotifiesRecipientWithOwnReceipt(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)
	socket := leo.ConnectSocket()

	maya.SendMoney(leo, money.New(money.EUR, 30_00))

	actual := apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
	require.Equal(t, "/transactions/"+leo.ListTransactions()[0].ID.String(), actual.Route)
}

func TestReverseTransaction_MarksTransferCard(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	body := apptest.NewTransferRequest(leo, money.New(money.JPY, 1600))
	body.Note, body.QuoteID = new("Rent"), new(maya.CreateQuote(money.EUR, money.New(money.JPY, 1600)).ID)
	debit := apptest.DecodeBody[walletapi.Transaction](maya.Pay("/transfers", body))

	server.CreateStaff().ReverseTransaction(debit.ID).RequireStatus(http.StatusOK)

	card := apptest.DecodeBody[chatapi.ChatPage](leo.Get("/chats")).Items[0].LastMessage
	expected := fmt.Sprintf(`{"amount":{"currency":"JPY","amountMinor":1600},"note":"Rent","reference":%q,"isReversed":true}`, debit.Reference)
	require.JSONEq(t, expected, string(card.Payload))
}
