package externalpayments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

func (f fixture) addStaffFreeze() {
	f.CreateStaff().Put("/staff/accounts/"+f.maya.Handle+"/freeze", nil).RequireStatus(http.StatusNoContent)
}

func TestFreeze_CancelsPendingPayout(t *testing.T) {
	t.Parallel()
	for name, createPayout := range map[string]func(fixture) walletapi.Transaction{"pickup": fixture.createPickup, "bill": fixture.payBill} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusPending})
			createPayout(f)

			f.addStaffFreeze()
			f.RunJob("resolve_pending_payments")

			f.requireOutcome(t, ledger.StatusFailed, initialTotals)
		})
	}
}

func TestFreeze_CancelsPayoutThatProviderNeverReceived(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultUnavailable})
	f.createCashOut()
	f.Provider.SetBehavior(fakeprovider.Behavior{})

	f.addStaffFreeze()
	f.runStatusLookup()

	f.requireOutcome(t, ledger.StatusFailed, initialTotals)
	require.Equal(t, provider.StatusCancelled, f.Provider.ListPayments()[0].Status)
}

func TestFreeze_DoesNotRefundWithoutProviderConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPickup()
	f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultUnavailable})

	f.addStaffFreeze()
	f.runStatusLookup()

	f.requireOutcome(t, ledger.StatusPending, paymentTypes["cashout"].pendingTotals)
}

func TestFreeze_DoesNotRefundCollectedCash(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Provider.SetBehavior(fakeprovider.Behavior{DropsWebhooks: true})
	f.Provider.SetPaymentStatus(*f.createPickup().SubjectID, provider.StatusSucceeded, "")

	f.addStaffFreeze()
	f.runStatusLookup()

	f.requireOutcome(t, ledger.StatusCompleted, paymentTypes["cashout"].completedTotals)
}

func TestFreeze_CancellationIsRetriedAfterUnfreeze(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultUnavailable})
	f.createCashOut()
	f.addStaffFreeze()
	f.runStatusLookup()
	f.removeStaffFreeze()

	f.Provider.SetBehavior(fakeprovider.Behavior{})
	f.runStatusLookup()

	f.requireOutcome(t, ledger.StatusFailed, initialTotals)
}

func TestFreeze_CancelsPayoutIfRemovedBeforeJobRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPickup()

	f.addStaffFreeze()
	f.removeStaffFreeze()
	f.RunJob("resolve_pending_payments")

	f.requireOutcome(t, ledger.StatusFailed, initialTotals)
}

func TestFreeze_KeepsPayoutCreatedAfterUnfreeze(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addStaffFreeze()
	f.removeStaffFreeze()

	f.createPickup()
	f.runStatusLookup()

	f.requireOutcome(t, ledger.StatusPending, paymentTypes["cashout"].pendingTotals)
}

func TestFreeze_KeepsPendingTopUp(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPendingTopUp()

	f.addStaffFreeze()
	f.runStatusLookup()

	f.requireOutcome(t, ledger.StatusPending, initialTotals)
}

func TestFreeze_KeepsPayoutOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPickup()

	require.NoError(t, f.App.Ledger.FreezeUser(t.Context(), f.CreateUser("Leo").ID, ledger.FreezeSourceUser))
	f.runStatusLookup()

	require.Equal(t, paymentTypes["cashout"].pendingTotals, f.SumAccounts(money.EUR))
}
