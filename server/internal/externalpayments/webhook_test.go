package externalpayments_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

// createPendingTopUp returns the state that the provider reports when the top-up succeeds.
func (f fixture) createPendingTopUp() provider.Payment {
	f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusPending})
	return provider.Payment{ID: *f.createTopUp().SubjectID, Status: provider.StatusSucceeded, Amount: money.New(money.EUR, 100_50)}
}

func (f fixture) sendWebhook(state provider.Payment) *apptest.Response {
	return f.sendWebhookWithSecret(f.Provider.GetClientConfig().WebhookSecret, state)
}

func (f fixture) sendWebhookWithSecret(secret string, state provider.Payment) *apptest.Response {
	body, _ := json.Marshal(provider.Event{Payment: &state})
	return f.WithHeader(provider.HeaderSignature, provider.SignWebhook(secret, body)).Post("/provider/webhooks", body)
}

func TestWebhook_ConcurrentDeliveriesAreAcknowledgedAndCreditOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	success := f.createPendingTopUp()

	responses := apptest.RunConcurrently(3, func(int) *apptest.Response { return f.sendWebhook(success) })

	require.Equal(t, map[string]int{"ok": 3}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 600_00, f.maya.GetBalanceMinor(money.EUR))
}

func TestWebhook_RejectsWrongSignature(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendWebhookWithSecret("another-secret", f.createPendingTopUp()).RequireProblem("unauthenticated")

	f.requireOutcome(t, ledger.StatusPending, initialTotals)
}

func TestWebhook_RejectsDifferentAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	success := f.createPendingTopUp()
	success.Amount.AmountMinor = 1_00

	f.sendWebhook(success).RequireProblem("invalid_request")

	f.requireOutcome(t, ledger.StatusPending, initialTotals)
}

func TestWebhook_AcknowledgesUnknownPayment(t *testing.T) {
	t.Parallel()

	newFixture(t).sendWebhook(provider.Payment{ID: uuid.New(), Status: provider.StatusSucceeded}).RequireStatus(http.StatusNoContent)
}

func TestWebhook_OutdatedStatusChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state := f.createPendingTopUp()

	for _, state.Status = range []provider.Status{provider.StatusSucceeded, provider.StatusPending, provider.StatusDeclined} {
		f.sendWebhook(state).RequireStatus(http.StatusNoContent)
	}

	f.requireOutcome(t, ledger.StatusCompleted, paymentTypes["topup"].completedTotals)
}

func TestWebhook_NotifiesUserOfLaterOutcome(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pickup := f.createPickup()
	socket := f.maya.ConnectSocket()
	f.Clock.Advance(time.Hour)

	f.Provider.SetPaymentStatus(*pickup.SubjectID, provider.StatusSucceeded, "")

	notification := apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
	require.Equal(t, "/transactions/"+pickup.ID.String(), notification.Route)
}

func TestChargeback_RepeatedDebitsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Provider.SetBehavior(fakeprovider.Behavior{WebhookRepeatCount: 2})

	f.Provider.SetPaymentStatus(*f.createTopUp().SubjectID, provider.StatusChargedBack, "")

	require.Equal(t, initialTotals, f.SumAccounts(money.EUR))
	require.Equal(t, walletapi.TransactionTypeChargeback, f.maya.ListTransactions()[0].Type)
}

func TestChargeback_FreezesUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Provider.SetPaymentStatus(*f.createTopUp().SubjectID, provider.StatusChargedBack, "")

	f.maya.Pay("/cash-outs", f.buildCardRequest()).RequireProblem("account_frozen")
}

func TestChargeback_PostsShortfallAsReceivable(t *testing.T) {
	t.Parallel()
	for spentMinor, expectedReceivableMinor := range map[int64]int64{570_00: -70_00, 600_00: -100_00} {
		t.Run(fmt.Sprint(spentMinor), func(t *testing.T) {
			f := newFixture(t)
			topUp := f.createTopUp()
			f.maya.SendMoney(f.CreateUser("Leo"), money.New(money.EUR, spentMinor)).RequireStatus(http.StatusCreated)

			f.Provider.SetPaymentStatus(*topUp.SubjectID, provider.StatusChargedBack, "")

			require.Zero(t, f.maya.GetBalanceMinor(money.EUR))
			expected := apptest.AccountTotals{wallet: spentMinor, ledger.KindReceivable: expectedReceivableMinor, settlement: -500_00}
			require.Equal(t, expected, f.SumAccounts(money.EUR))
		})
	}
}

func TestChargeback_BeforeSuccessWebhookLeavesNoCredit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	state := f.createPendingTopUp()

	for _, state.Status = range []provider.Status{provider.StatusChargedBack, provider.StatusSucceeded} {
		f.sendWebhook(state).RequireStatus(http.StatusNoContent)
	}

	require.Equal(t, initialTotals, f.SumAccounts(money.EUR))
}
