package bills_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/money"
)

func listSavedBillers(user *apptest.User) []billsapi.SavedBiller {
	return apptest.DecodeBody[billsapi.SavedBillerList](user.Get("/saved-billers")).Items
}

// saveBiller pays 100.00 PHP under nickname and returns the saved biller's path.
func (f fixture) saveBiller(nickname string) string {
	request := f.buildRequest(100_00)
	request.Nickname = &nickname
	f.payBill(request).RequireStatus(http.StatusCreated)
	return "/saved-billers/" + listSavedBillers(f.maya)[0].ID.String()
}

func TestPayBill_SavesOneAccountOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.saveBiller("Mum")
	f.saveBiller("Mum’s electricity")

	actual := listSavedBillers(f.maya)
	require.Len(t, actual, 1)
	require.Equal(t, "Mum’s electricity", actual[0].Nickname)
	require.Equal(t, "Luzon Light", actual[0].Biller.Name)
}

// payFirstSavedBiller pays 100.00 PHP to account from the form of Maya's first saved biller.
func (f fixture) payFirstSavedBiller(payer *apptest.User, account string) {
	request := f.buildRequest(100_00)
	request.FieldValues["account"], request.SavedBillerID = account, &listSavedBillers(f.maya)[0].ID
	payer.Pay("/bill-payments", request).RequireStatus(http.StatusCreated)
}

func (f fixture) saveDeclinedBiller() {
	f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusDeclined})
	f.saveBiller("Mum")
	f.Provider.SetBehavior(fakeprovider.Behavior{})
}

func TestPayBill_CorrectsAccountOfDeclinedSavedBiller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.saveDeclinedBiller()

	f.payFirstSavedBiller(f.maya, "00184472")

	require.Equal(t, "00184472", listSavedBillers(f.maya)[0].FieldValues["account"])
}

func TestPayBill_KeepsAccountOfPaidSavedBiller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.saveBiller("Mum")

	f.payFirstSavedBiller(f.maya, "00184472")

	require.Equal(t, "00184471", listSavedBillers(f.maya)[0].FieldValues["account"])
}

func TestPayBill_KeepsSavedBillerOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.saveDeclinedBiller()

	f.payFirstSavedBiller(f.CreateUser("Leo", money.New(money.PHP, 100_00)), "00184472")

	require.Equal(t, "00184471", listSavedBillers(f.maya)[0].FieldValues["account"])
}

func TestSavedBiller_RecordsLatestCompletedAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.saveBiller("Mum")

	f.payBill(f.buildRequest(200_00)).RequireStatus(http.StatusCreated)
	f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusDeclined})
	f.payBill(f.buildRequest(300_00)).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 200_00, *listSavedBillers(f.maya)[0].LastAmountMinor)
}

func TestSavedBiller_OmitsReversedPayment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.saveBiller("Mum")

	f.staff.ReverseTransaction(f.maya.ListTransactions()[0].ID).RequireStatus(http.StatusOK)

	require.Nil(t, listSavedBillers(f.maya)[0].LastPaidAt)
}

func TestPayBill_RejectsFiftyFirstSavedBiller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := apptest.RunConcurrently(51, func(index int) *apptest.Response {
		request := f.buildRequest(50_00)
		request.FieldValues["account"], request.Nickname = fmt.Sprintf("%08d", index), new("Bill")
		return f.payBill(request)
	})

	require.Equal(t, map[string]int{"ok": 50, "saved_biller_limit_reached": 1}, apptest.CountOutcomes(responses))
}

func TestRenameSavedBiller_TrimsNickname(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.maya.Patch(f.saveBiller("Mum"), billsapi.SavedBillerUpdate{Nickname: " Home "}).RequireStatus(http.StatusNoContent)

	require.Equal(t, "Home", listSavedBillers(f.maya)[0].Nickname)
}

func TestSavedBiller_IsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path, leo := f.saveBiller("Mum"), f.CreateUser("Leo")

	require.Empty(t, listSavedBillers(leo))
	leo.Patch(path, billsapi.SavedBillerUpdate{Nickname: "Mine"}).RequireProblem("not_found")
	leo.Delete(path).RequireProblem("not_found")
}
