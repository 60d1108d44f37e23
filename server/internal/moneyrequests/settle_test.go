package moneyrequests_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const week = 7 * 24 * time.Hour

func TestPayRequest_MovesMoneyAndUpdatesOnlyCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()

	payRequest(f.payer, request).RequireStatus(http.StatusCreated)

	require.Equal(t, int64(85_00), f.payer.GetBalanceMinor(money.EUR))
	require.Equal(t, int64(15_00), f.requester.GetBalanceMinor(money.EUR))
	f.requireCardStatus(request, "paid")
}

func TestPayRequest_PublishesUpdateToRequester(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	socket := f.requester.ConnectSocket()

	payRequest(f.payer, request)

	require.EqualValues(t, "paid", apptest.WaitForEvent[moneyRequest](socket, "request:update").Status)
}

func TestPayRequest_ConvertsFromAnotherCurrency(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.payer.DepositMoney(money.New(money.JPY, 10_000))
	quote := f.payer.CreateQuote(money.JPY, money.New(money.EUR, 15_00))

	f.payer.Pay(buildPath(f.createRequest(), "/pay"), moneyrequestsapi.MoneyRequestPayment{QuoteID: &quote.ID})

	require.Equal(t, int64(7_590), f.payer.GetBalanceMinor(money.JPY))
	require.Equal(t, int64(15_00), f.requester.GetBalanceMinor(money.EUR))
}

func TestPayRequest_DebitsOnceFromSeveralDevices(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	devices := []*apptest.User{f.payer, f.payer.CreateSession(), f.payer.CreateSession()}

	responses := apptest.RunConcurrently(3, func(index int) *apptest.Response { return payRequest(devices[index], request) })

	require.Equal(t, map[string]int{"ok": 1, "money_request_paid": 2}, apptest.CountOutcomes(responses))
	require.Equal(t, int64(85_00), f.payer.GetBalanceMinor(money.EUR))
}

func TestPayRequest_ReturnsFirstReceiptForRepeatedKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	key, path := uuid.New(), buildPath(f.createRequest(), "/pay")

	first, repeated := f.payer.PayWithKey(key, path, struct{}{}), f.payer.PayWithKey(key, path, struct{}{})

	repeated.RequireStatus(http.StatusCreated)
	require.JSONEq(t, string(first.Body), string(repeated.Body))
}

func TestPayRequest_StaysOpenAfterInsufficientFunds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	omar := f.CreateUser("Omar", money.New(money.EUR, 14_99))
	request := apptest.DecodeBody[moneyRequest](f.postDraft(newDraft(omar)))

	payRequest(omar, request).RequireProblem("insufficient_funds")

	f.requireCardStatus(request, "open")
}

func TestPayRequest_ExcludesConcurrentCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var expectedBalanceMinor int64

	for range 6 {
		request := f.createRequest()
		responses := apptest.RunConcurrently(2, func(index int) *apptest.Response {
			if index == 0 {
				return payRequest(f.payer, request)
			}
			return f.requester.Post(buildPath(request, "/cancel"), nil)
		})
		require.Equal(t, 1, apptest.CountOutcomes(responses)["ok"])
		if responses[0].Status == http.StatusCreated {
			expectedBalanceMinor += 15_00
		}
	}

	require.Equal(t, expectedBalanceMinor, f.requester.GetBalanceMinor(money.EUR))
}

func TestDeclineRequest_IsRepeatable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	f.declineRequest(request)

	f.declineRequest(request)

	f.requireCardStatus(request, "declined")
}

func TestDeclineRequest_PreventsPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()

	f.declineRequest(request)

	payRequest(f.payer, request).RequireProblem("money_request_closed")
}

func TestCancelRequest_IsRepeatable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	f.cancelRequest(request)

	f.cancelRequest(request)

	f.requireCardStatus(request, "cancelled")
}

func TestCancelRequest_PreventsPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()

	f.cancelRequest(request)

	payRequest(f.payer, request).RequireProblem("money_request_closed")
}

func TestDeclineRequest_SucceedsAfterBlockingRequester(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	blockUser(f.payer, f.requester)

	f.payer.Post(buildPath(request, "/decline"), nil).RequireStatus(http.StatusNoContent)
}

func TestRequestRoutes_RejectUserWithoutRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request, omar := f.createRequest(), f.CreateUser("Omar", money.New(money.EUR, 100_00))

	require.Equal(t, map[string]int{"not_found": 6}, apptest.CountOutcomes([]*apptest.Response{
		omar.Get(buildPath(request, "")),
		payRequest(omar, request),
		omar.Post(buildPath(request, "/decline"), nil),
		payRequest(f.requester, request),
		f.requester.Post(buildPath(request, "/decline"), nil),
		f.payer.Post(buildPath(request, "/cancel"), nil),
	}))
}

func TestRequest_ExpiresAfterExactlySevenDaysWithoutJob(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.createRequest(), f.createRequest()

	f.Clock.Advance(week - time.Second)
	payRequest(f.payer, first).RequireStatus(http.StatusCreated)
	f.Clock.Advance(time.Second)

	payRequest(f.payer, second).RequireProblem("money_request_expired")
	require.EqualValues(t, "expired", apptest.DecodeBody[moneyRequest](f.payer.Get(buildPath(second, ""))).Status)
	require.Empty(t, listOpenRequests(f.payer, "").Items)
}

func TestExpiryJob_UpdatesCardAfterDowntime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	f.Clock.Advance(3 * week)

	f.RunJob("expire_money_requests")

	f.requireCardStatus(request, "expired")
}

func TestExpiryJob_ContinuesAfterFailingRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failing := f.createSplit(f.payer)
	f.ExecuteSQL(fmt.Sprintf("ALTER TABLE money_requests ADD CHECK (is_open OR id <> '%s')", failing.ID))
	f.Clock.Advance(time.Second)
	request := f.createRequest()
	f.Clock.Advance(week)

	err := f.App.Jobs.RunJob(t.Context(), "expire_money_requests")

	require.ErrorContains(t, err, failing.ID.String())
	f.requireCardStatus(request, "expired")
}

func TestSplit_ShowsOtherMembersWhoHasPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	omar := f.CreateUser("Omar")
	request := f.createSplit(f.payer, omar)
	socket := omar.ConnectSocket()

	payRequest(f.payer, request)

	actual := map[string]moneyrequestsapi.MoneyRequestStatus{}
	for _, share := range f.decodeCard(apptest.WaitForEvent[chatapi.ChatMessage](socket, "message:update")).Shares {
		actual[share.Payer.DisplayName] = share.Status
	}
	require.Equal(t, map[string]moneyrequestsapi.MoneyRequestStatus{"Leo": "paid", "Omar": "open"}, actual)
}

func TestSplit_IsPaidAfterConcurrentPaymentsOfAllShares(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	payers := apptest.RunConcurrently(5, func(int) *apptest.User { return f.CreateUser("Payer", money.New(money.EUR, 15_00)) })
	request := f.createSplit(payers...)

	apptest.RunConcurrently(5, func(index int) *apptest.Response { return payRequest(payers[index], request) })

	require.Equal(t, int64(75_00), f.requester.GetBalanceMinor(money.EUR))
	f.requireCardStatus(request, "paid")
}

func TestSplit_KeepsPaidSharesWhenCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createSplit(f.payer, f.CreateUser("Omar"))
	payRequest(f.payer, request)

	f.cancelRequest(request)

	f.requireCardStatus(request, "partly_paid")
}

func TestCloseOpenRequests_ClosesBothRoles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	f.payer.Post("/money-requests", newDraft(f.requester))

	require.NoError(t, f.App.MoneyRequests.CloseOpenRequests(t.Context(), f.requester.ID))

	cards := f.listCards(request.ChatID)
	require.EqualValues(t, "cancelled", cards[0].Status)
	require.EqualValues(t, "declined", cards[1].Status)
}

func TestRefreshCards_ReplacesNameOnClosedRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()
	payRequest(f.payer, request)
	f.payer.Patch("/me", map[string]string{"displayName": "Leon"})

	require.NoError(t, f.App.MoneyRequests.RefreshCards(t.Context(), f.payer.ID))

	require.Equal(t, "Leon", f.listCards(request.ChatID)[0].Shares[0].Payer.DisplayName)
}

func TestCancelRequest_KeepsTransferCardWithSameSubjectID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requester.DepositMoney(money.New(money.EUR, 1))
	transfer := apptest.DecodeBody[walletapi.Transaction](f.requester.SendMoney(f.payer, money.New(money.EUR, 1)))
	draft := newDraft(f.CreateUser("Omar"))
	draft.ID = transfer.ID
	request := apptest.DecodeBody[moneyRequest](f.postDraft(draft))

	f.cancelRequest(request)

	transferCard := apptest.DecodeBody[chatapi.ChatPage](f.payer.Get("/chats")).Items[0].LastMessage
	require.Contains(t, string(transferCard.Payload), transfer.Reference)
}
