package moneyrequests_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

type moneyRequest = moneyrequestsapi.MoneyRequest

// fixture has a requester without money, and a payer with 100.00 EUR.
type fixture struct {
	*apptest.Server
	t         *testing.T
	requester *apptest.User
	payer     *apptest.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.NewServer(t)
	return fixture{server, t, server.CreateUser("Maya"), server.CreateUser("Leo", money.New(money.EUR, 100_00))}
}

// newDraft asks each of payers for 15.00 EUR.
func newDraft(payers ...*apptest.User) moneyrequestsapi.MoneyRequestDraft {
	draft := moneyrequestsapi.MoneyRequestDraft{ID: uuid.New(), Currency: money.EUR, Note: new("Dinner")}
	for _, payer := range payers {
		draft.Shares = append(draft.Shares, moneyrequestsapi.MoneyRequestShareDraft{PayerID: payer.ID, AmountMinor: 15_00})
	}
	return draft
}

func (f fixture) postDraft(draft moneyrequestsapi.MoneyRequestDraft) *apptest.Response {
	return f.requester.Post("/money-requests", draft)
}

func (f fixture) createRequest() moneyRequest {
	return apptest.DecodeBody[moneyRequest](f.postDraft(newDraft(f.payer)))
}

func (f fixture) declineRequest(request moneyRequest) {
	f.payer.Post(buildPath(request, "/decline"), nil).RequireStatus(http.StatusNoContent)
}

func (f fixture) cancelRequest(request moneyRequest) {
	f.requester.Post(buildPath(request, "/cancel"), nil).RequireStatus(http.StatusNoContent)
}

func (f fixture) createGroup(members ...*apptest.User) *uuid.UUID {
	var memberIDs []uuid.UUID
	for _, member := range members {
		memberIDs = append(memberIDs, member.ID)
	}
	return new(apptest.DecodeBody[chatapi.Chat](f.requester.Post("/group-chats",
		map[string]any{"id": uuid.New(), "title": "Flat", "userIds": memberIDs})).ID)
}

// createSplit asks each of payers for 15.00 EUR in a new group. The requester's share is 15.01 EUR.
func (f fixture) createSplit(payers ...*apptest.User) moneyRequest {
	draft := newDraft(payers...)
	draft.ChatID, draft.RequesterShareMinor = f.createGroup(payers...), 15_01
	return apptest.DecodeBody[moneyRequest](f.postDraft(draft))
}

func (f fixture) decodeCard(message chatapi.ChatMessage) (card moneyRequest) {
	encoded, err := json.Marshal(message.Payload)
	require.NoError(f.t, err)
	require.NoError(f.t, json.Unmarshal(encoded, &card))
	return card
}

func (f fixture) listCards(chatID uuid.UUID) (cards []moneyRequest) {
	page := apptest.DecodeBody[struct{ Items []chatapi.ChatMessage }](f.requester.Get(fmt.Sprintf("/chats/%s/sync", chatID)))
	for _, message := range page.Items {
		if message.Kind != chatapi.MessageKindSystem {
			cards = append(cards, f.decodeCard(message))
		}
	}
	return cards
}

// requireCardStatus checks that the chat's only card has expectedStatus.
func (f fixture) requireCardStatus(request moneyRequest, expectedStatus string) {
	f.t.Helper()
	cards := f.listCards(request.ChatID)
	require.Len(f.t, cards, 1)
	require.EqualValues(f.t, expectedStatus, cards[0].Status)
}

func buildPath(request moneyRequest, suffix string) string {
	return fmt.Sprintf("/money-requests/%s%s", request.ID, suffix)
}

func payRequest(payer *apptest.User, request moneyRequest) *apptest.Response {
	return payer.Pay(buildPath(request, "/pay"), struct{}{})
}

func blockUser(blocker, blocked *apptest.User) {
	blocker.Put("/blocked-users/"+blocked.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func listOpenRequests(user *apptest.User, query string) moneyrequestsapi.MoneyRequestPage {
	return apptest.DecodeBody[moneyrequestsapi.MoneyRequestPage](user.Get("/money-requests" + query))
}
