package moneyrequests_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func TestCreateRequest_PostsOpenCardInDirectChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.createRequest()

	require.Equal(t, time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC), request.ExpiresAt)
	require.Equal(t, []moneyRequest{request}, f.listCards(request.ChatID))
	f.requireCardStatus(request, "open")
}

func TestCreateRequest_NotifiesPayerOfOwnShare(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := newDraft(f.payer)
	draft.RequesterShareMinor = 20_00
	socket := f.payer.ConnectSocket()

	request := apptest.DecodeBody[moneyRequest](f.postDraft(draft))

	actual := apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
	require.Equal(t, "/chats/"+request.ChatID.String(), actual.Route)
	require.Equal(t, money.New(money.EUR, 15_00), *actual.Amount)
}

func TestCreateRequest_StoresRepeatedDraftOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := newDraft(f.payer)

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return f.postDraft(draft) })

	require.Equal(t, map[string]int{"ok": 4}, apptest.CountOutcomes(responses))
	f.requireCardStatus(apptest.DecodeBody[moneyRequest](responses[0]), "open")
}

func TestCreateRequest_DoesNotRevealAnotherUsersRequestByID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := newDraft(f.payer)
	draft.ID = f.createRequest().ID

	f.CreateUser("Omar").Post("/money-requests", draft).RequireProblem("not_found")
}

func TestCreateRequest_TotalsSharesOfSplit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.Equal(t, money.New(money.EUR, 45_01), f.createSplit(f.payer, f.CreateUser("Omar")).Total)
}

func TestCreateRequest_RejectsInvalidShares(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	duplicatePayer, zeroAmount := newDraft(f.payer, f.payer), newDraft(f.payer)
	duplicatePayer.ChatID = f.createGroup(f.payer)
	zeroAmount.Shares[0].AmountMinor = 0

	for _, draft := range []moneyrequestsapi.MoneyRequestDraft{
		newDraft(), newDraft(f.requester), newDraft(f.payer, f.CreateUser("Omar")), duplicatePayer, zeroAmount,
	} {
		f.postDraft(draft).RequireProblem("invalid_request")
	}
}

func TestCreateRequest_RejectsTotalAboveMaximum(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := newDraft(f.payer)
	draft.RequesterShareMinor = money.MaxAmountMinor

	f.postDraft(draft).RequireProblem("amount_too_large")
}

func TestCreateRequest_RejectsPayerOutsideChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := newDraft(f.CreateUser("Omar"))
	draft.ChatID = f.createGroup(f.payer)

	f.postDraft(draft).RequireProblem("recipient_unavailable")
}

func TestCreateRequest_RejectsRequesterOutsideChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := newDraft(f.payer)
	draft.ChatID = f.createGroup(f.payer)

	f.CreateUser("Omar").Post("/money-requests", draft).RequireProblem("not_found")
}

func TestCreateRequest_RejectsBlockedRequesterInDirectChatAndGroup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	groupDraft := newDraft(f.payer)
	groupDraft.ChatID = f.createGroup(f.payer)
	blockUser(f.payer, f.requester)

	f.postDraft(newDraft(f.payer)).RequireProblem("recipient_unavailable")
	f.postDraft(groupDraft).RequireProblem("recipient_unavailable")
}

func TestCreateRequest_IsLimitedTo60AnHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 60 {
		f.createRequest()
	}

	f.postDraft(newDraft(f.payer)).RequireProblem("rate_limited")
}

func TestListOpenRequests_PagesBothRolesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	oldest := f.createRequest()
	f.Clock.Advance(time.Minute)
	incoming := apptest.DecodeBody[moneyRequest](f.payer.Post("/money-requests", newDraft(f.requester)))
	f.Clock.Advance(time.Minute)
	newest := f.createRequest()
	payRequest(f.payer, f.createRequest()).RequireStatus(http.StatusCreated)

	firstPage := listOpenRequests(f.requester, "?limit=2")
	secondPage := listOpenRequests(f.requester, "?limit=2&cursor="+*firstPage.NextCursor)

	var actualIDs []uuid.UUID
	for _, item := range append(firstPage.Items, secondPage.Items...) {
		actualIDs = append(actualIDs, item.ID)
	}
	require.Equal(t, []uuid.UUID{newest.ID, incoming.ID, oldest.ID}, actualIDs)
	require.Nil(t, secondPage.NextCursor)
}

func TestListOpenRequests_OmitsSplitThatCallerHasPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	omar := f.CreateUser("Omar")

	payRequest(f.payer, f.createSplit(f.payer, omar)).RequireStatus(http.StatusCreated)

	require.Empty(t, listOpenRequests(f.payer, "").Items)
	require.Len(t, listOpenRequests(omar, "").Items, 1)
}
