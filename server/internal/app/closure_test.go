package app_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/accountclosureapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

var oneCent = money.New(money.EUR, 1)

func (a populatedAccount) closeAccount() *apptest.Response {
	return authorizeRequest(a.owner).Post("/me/closure", nil)
}

func (a populatedAccount) listBlockers() []accountclosureapi.ClosureBlocker {
	return apptest.DecodeBody[accountclosureapi.ClosureBlockerList](a.owner.Get("/me/closure")).Items
}

func (a populatedAccount) sendWholeBalance() {
	a.requireSuccess(a.owner.SendMoney(a.peer, money.New(money.EUR, a.owner.GetBalanceMinor(money.EUR))))
}

func (a populatedAccount) addCallCredit() {
	require.NoError(a.t, fixtures.DepositCallCredit(a.t.Context(), a.App, a.owner.ID, oneCent))
}

func (a populatedAccount) chargeBackTopUp() {
	require.True(a.t, a.Provider.SetPaymentStatus(uuid.MustParse(a.objectIDs["paymentId"]), provider.StatusChargedBack, ""))
}

func (a populatedAccount) writeOffDebt() {
	a.requireSuccess(a.staff.Post("/staff/chargebacks/"+a.objectIDs["paymentId"]+"/write-off", jsonObject{"reason": "Stolen card"}))
}

func (a populatedAccount) startSignIn() apptest.Client {
	verification := a.readCode(a.Post("/auth/code", jsonObject{"channel": "phone", "destination": *a.owner.Phone, "language": "en"}))
	verification["deviceName"] = privateText
	return a.WithToken(getField(a.Post("/auth/verify", verification), "token"))
}

func TestClosure_NamesWhatRemains(t *testing.T) {
	t.Parallel()
	for expectedKind, addBlocker := range map[string]func(a populatedAccount){
		"balance":     func(a populatedAccount) { a.owner.DepositMoney(oneCent) },
		"freeze":      func(a populatedAccount) { a.requireSuccess(a.owner.Put("/me/freeze", nil)) },
		"call":        func(a populatedAccount) { a.startCall() },
		"call_credit": populatedAccount.addCallCredit,
		"loan": func(a populatedAccount) {
			a.addLoan()
			a.sendWholeBalance()
		},
		"pending_payment": func(a populatedAccount) {
			a.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusPending})
			a.addCardTopUp()
		},
		"parcel": func(a populatedAccount) {
			a.addParcel()
			suiteCode := getField(a.owner.Get("/shipping-address"), "suiteCode")
			a.requireSuccess(a.staff.Post("/staff/parcels", jsonObject{"suiteCode": suiteCode, "trackingNumber": privateNumber, "weightGrams": 500}))
		},
		"debt": func(a populatedAccount) {
			a.addCardTopUp()
			a.sendWholeBalance()
			a.chargeBackTopUp()
			a.requireSuccess(a.staff.Delete("/staff/accounts/" + a.owner.Handle + "/freeze"))
		},
	} {
		t.Run(expectedKind, func(t *testing.T) {
			t.Parallel()
			account := newEmptyAccount(t)
			addBlocker(account)

			account.closeAccount().RequireProblem("closure_blocked")

			blockers := account.listBlockers()
			require.Len(t, blockers, 1)
			require.EqualValues(t, expectedKind, blockers[0].Kind)
		})
	}
}

func TestRefundCallCredit_MovesCreditToWallet(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.addCallCredit()

	account.owner.Post("/me/closure/call-credit-refund", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, []accountclosureapi.ClosureBlocker{{Kind: "balance", Amount: &oneCent}}, account.listBlockers())
}

func TestClosure_RequiresPIN(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)

	account.owner.WithHeader("X-Payment-Pin", apptest.IncorrectPIN).Post("/me/closure", nil).RequireProblem("pin_incorrect")
}

func TestClosure_KeepsHistoryOfOtherUsers(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.peer.DepositMoney(oneCent)
	account.requireSuccess(account.peer.SendMoney(account.owner, oneCent))
	account.sendWholeBalance()

	account.closeAccount().RequireStatus(http.StatusNoContent)

	require.EqualValues(t, 1, account.peer.GetBalanceMinor(money.EUR))
	require.Equal(t, "Closed account", account.peer.ListTransactions()[0].Counterparty.DisplayName)
	require.Empty(t, apptest.DecodeBody[transfersapi.RecentRecipientList](account.peer.Get("/transfers/recipients")).Items)
}

func TestClosure_NeverKeepsConcurrentTransfer(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.peer.DepositMoney(money.New(money.EUR, 100))

	for range 20 {
		account.owner = account.CreateUser(ownerName)
		requests := []func() *apptest.Response{
			account.closeAccount,
			func() *apptest.Response { return account.peer.SendMoney(account.owner, oneCent) },
		}
		outcomes := apptest.CountOutcomes(apptest.RunConcurrently(2, func(index int) *apptest.Response { return requests[index]() }))

		require.Contains(t, []map[string]int{{"ok": 1, "closure_blocked": 1}, {"ok": 1, "account_closed": 1}}, outcomes)
	}
}

func TestClosure_RejectsLaterTransfer(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.peer.DepositMoney(oneCent)
	account.closeAccount().RequireStatus(http.StatusNoContent)

	account.peer.SendMoney(account.owner, oneCent).RequireProblem("account_closed")
}

func TestClosure_StillRecordsLaterChargeback(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.addCardTopUp()
	account.sendWholeBalance()
	account.closeAccount().RequireStatus(http.StatusNoContent)

	account.chargeBackTopUp()

	require.EqualValues(t, -100_00, account.GetBalanceMinor(ledger.Account{Kind: ledger.KindReceivable, OwnerID: account.owner.ID}, money.EUR))
}

func TestClosure_ReleasesPhoneButNotHandle(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.closeAccount().RequireStatus(http.StatusNoContent)
	newDevice := account.startSignIn()
	registerHandle := func(handle string) *apptest.Response {
		return newDevice.Post("/auth/register", jsonObject{
			"displayName": "Nina", "handle": handle, "homeCountry": "DE", "timeZone": "UTC", "language": "en", "pin": apptest.PIN,
		})
	}

	registerHandle(account.owner.Handle).RequireProblem("handle_taken")
	registerHandle("nina").RequireStatus(http.StatusCreated)
}

func TestClosure_SucceedsAfterDebtIsWrittenOff(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.addCardTopUp()
	account.sendWholeBalance()
	account.chargeBackTopUp()
	account.requireSuccess(account.staff.Delete("/staff/accounts/" + account.owner.Handle + "/freeze"))

	account.writeOffDebt()

	account.closeAccount().RequireStatus(http.StatusNoContent)
}

func TestListChargebacks_OmitsWrittenOffDebtOfClosedAccount(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.addCardTopUp()
	account.sendWholeBalance()
	account.closeAccount().RequireStatus(http.StatusNoContent)
	account.chargeBackTopUp()

	account.writeOffDebt()

	require.JSONEq(t, `{"items":[]}`, string(account.staff.Get("/staff/chargebacks").Body))
}

func TestClosure_PreventsLaterContact(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.closeAccount().RequireStatus(http.StatusNoContent)
	closedID := account.owner.ID

	account.peer.Post("/direct-chats", jsonObject{"userId": closedID}).RequireProblem("user_not_found")
	account.peer.Post("/group-chats", jsonObject{"id": uuid.New(), "title": "Trip", "userIds": []uuid.UUID{closedID}}).
		RequireProblem("recipient_unavailable")
	account.peer.Post("/money-requests", jsonObject{"id": uuid.New(), "currency": "EUR", "shares": []jsonObject{{"payerId": closedID, "amountMinor": 100}}}).
		RequireProblem("recipient_unavailable")
}
