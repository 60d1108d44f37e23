package linkedmethods_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/linkedmethodsapi"
	"tidewire/server/internal/apptest"
)

type method = linkedmethodsapi.LinkedMethod

func createUser(t *testing.T) (*apptest.ProviderServer, *apptest.User) {
	t.Helper()
	server := apptest.NewProviderServer(t)
	return server, server.CreateUser("Maya")
}

func listMethods(user *apptest.User) []method {
	return apptest.DecodeBody[linkedmethodsapi.LinkedMethodList](user.Get("/linked-methods")).Items
}

func linkWallet(user *apptest.User, walletID string) *apptest.Response {
	return user.Post("/linked-methods/wallets", linkedmethodsapi.ExternalWalletRequest{WalletID: walletID})
}

func TestCard_IsListedAsDefaultOnceFormIsSubmitted(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	setup := apptest.DecodeBody[linkedmethodsapi.CardSetup](maya.Post("/linked-methods/cards", nil))
	require.Empty(t, listMethods(maya))

	server.Provider.SubmitCard(setup.MethodID, fakeprovider.CardVisa, time.Date(2029, time.December, 1, 0, 0, 0, 0, time.UTC))

	expected := method{ID: setup.MethodID, Kind: "card", Status: "active", Label: "Visa ••4242", Expiry: new("12/29"), IsDefault: true}
	require.Equal(t, []method{expected}, listMethods(maya))
}

func TestRefreshMethod_ReturnsDeclineReasonWithoutWebhook(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	server.Provider.SetBehavior(fakeprovider.Behavior{DropsWebhooks: true})
	setup := apptest.DecodeBody[linkedmethodsapi.CardSetup](maya.Post("/linked-methods/cards", nil))
	server.Provider.DeclineSetup(setup.MethodID, "Card reported lost.")

	card := apptest.DecodeBody[method](maya.Post("/linked-methods/"+setup.MethodID.String()+"/refresh", nil))

	require.Equal(t, "Card reported lost.", card.FailureReason)
	require.Empty(t, listMethods(maya))
}

func TestCard_ExpiresAfterLastSecondOfItsMonth(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	server.LinkCard(maya, fakeprovider.CardVisa)

	server.Clock.SetTime(time.Date(2029, time.January, 31, 23, 59, 59, 0, time.UTC))
	require.EqualValues(t, "active", listMethods(maya)[0].Status)
	server.Clock.Advance(time.Second)
	require.EqualValues(t, "expired", listMethods(maya)[0].Status)
	require.False(t, listMethods(maya)[0].IsDefault)
}

func TestCard_LinkedAgainReplacesEarlierLinkAndStaysDefault(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	server.LinkCard(maya, fakeprovider.CardVisa)
	server.Clock.Advance(time.Minute)
	server.LinkCard(maya, fakeprovider.CardMastercard)

	renewedID := server.LinkCard(maya, fakeprovider.CardVisa)

	methods := listMethods(maya)
	require.Len(t, methods, 2)
	require.Equal(t, renewedID, methods[0].ID)
	require.True(t, methods[0].IsDefault)
}

func TestSetDefaultMethod_MovesDefault(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	server.LinkCard(maya, fakeprovider.CardVisa)
	secondID := server.LinkCard(maya, fakeprovider.CardMastercard)

	maya.Put("/linked-methods/"+secondID.String()+"/default", nil).RequireStatus(http.StatusNoContent)

	methods := listMethods(maya)
	require.Equal(t, []bool{false, true}, []bool{methods[0].IsDefault, methods[1].IsDefault})
}

func TestRemoveMethod_PromotesNextDefault(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	firstID := server.LinkCard(maya, fakeprovider.CardVisa)
	server.LinkCard(maya, fakeprovider.CardMastercard)

	maya.Delete("/linked-methods/" + firstID.String()).RequireStatus(http.StatusNoContent)

	require.Len(t, listMethods(maya), 1)
	require.True(t, listMethods(maya)[0].IsDefault)
}

func TestReconciliation_RevokesOnlyRemovedTokens(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	removedID, keptID := server.LinkCard(maya, fakeprovider.CardVisa), server.LinkCard(maya, fakeprovider.CardMastercard)
	maya.Delete("/linked-methods/" + removedID.String()).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(48 * time.Hour)

	server.RunJob("reconcile_linked_methods")

	require.False(t, server.Provider.HasSetup(removedID))
	require.True(t, server.Provider.HasSetup(keptID))
}

func TestMethod_IsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	path, leo := "/linked-methods/"+server.LinkCard(maya, fakeprovider.CardVisa).String(), server.CreateUser("Leo")

	leo.Post(path+"/refresh", nil).RequireProblem("not_found")
	leo.Put(path+"/default", nil).RequireProblem("not_found")
	leo.Delete(path).RequireProblem("not_found")
}

func TestWallet_IsUnusableUntilOwnershipIsConfirmed(t *testing.T) {
	t.Parallel()
	_, maya := createUser(t)

	wallet := apptest.DecodeBody[method](linkWallet(maya, "maya@wallet.example"))

	maya.Put("/linked-methods/"+wallet.ID.String()+"/default", nil).RequireProblem("method_not_active")
}

func TestWallet_IsActivatedByLookupWhenWebhookIsLost(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	server.Provider.SetBehavior(fakeprovider.Behavior{DropsWebhooks: true})
	linkWallet(maya, "maya@wallet.example").RequireStatus(http.StatusCreated)
	server.Clock.Advance(time.Minute)
	server.Provider.ProcessDueEvents()

	server.RunJob("reconcile_linked_methods")

	require.EqualValues(t, "active", listMethods(maya)[0].Status)
}

func TestLinkWallet_RejectsUnknownIDWithReason(t *testing.T) {
	t.Parallel()
	_, maya := createUser(t)

	rejection := linkWallet(maya, fakeprovider.UnknownWalletPrefix+"@wallet.example").RequireProblem("method_declined")

	require.Equal(t, "There is no wallet with this ID.", rejection.Parameters["reason"])
	require.Empty(t, listMethods(maya))
}

func TestLinkWallet_LeavesNoMethodWhenProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	server, maya := createUser(t)
	server.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultUnavailable})

	linkWallet(maya, "maya@wallet.example").RequireProblem("service_unavailable")

	require.Empty(t, listMethods(maya))
}

func TestLinkWallet_RejectsEleventhMethod(t *testing.T) {
	t.Parallel()
	_, maya := createUser(t)
	for index := range 10 {
		linkWallet(maya, fmt.Sprintf("wallet-%d", index)).RequireStatus(http.StatusCreated)
	}

	linkWallet(maya, "wallet-10").RequireProblem("method_limit_reached")
}
