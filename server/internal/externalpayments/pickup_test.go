package externalpayments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
)

func TestPickup_HasCodeAndCollector(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apptest.DecodeBody[externalpaymentsapi.ExternalPayment](f.maya.Get(formatPaymentPath(f.createPickup())))

	require.Equal(t, "Rosa Santos", actual.BeneficiaryName)
	require.Equal(t, f.Provider.ListPayments()[0].Instructions, actual.Instructions)
}

func TestPickup_IsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path, leo := formatPaymentPath(f.createPickup()), f.CreateUser("Leo")

	leo.Get(path).RequireProblem("not_found")
	leo.Post(path+"/cancel", nil).RequireProblem("not_found")
}

func TestPickup_IsRefundedWithFeeWhenItExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pickup := f.createPickup()

	f.Clock.Advance(7 * 24 * time.Hour)
	f.Provider.ProcessDueEvents()

	f.requireOutcome(t, ledger.StatusFailed, initialTotals)
	require.Equal(t, new("provider_expired"), f.reloadTransaction(pickup).FailureCode)
}

func TestCancelPayment_RepeatedRefundsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := formatPaymentPath(f.createPickup()) + "/cancel"

	responses := apptest.RunConcurrently(3, func(int) *apptest.Response { return f.maya.Post(path, nil) })

	require.Equal(t, map[string]int{"ok": 3}, apptest.CountOutcomes(responses))
	f.requireOutcome(t, ledger.StatusFailed, initialTotals)
}

func TestCancelPayment_DoesNotRefundCollectedCash(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pickup := f.createPickup()
	f.Provider.SetBehavior(fakeprovider.Behavior{DropsWebhooks: true})
	f.Provider.SetPaymentStatus(*pickup.SubjectID, provider.StatusSucceeded, "")

	f.maya.Post(formatPaymentPath(pickup)+"/cancel", nil).RequireProblem("payment_not_cancellable")

	f.requireOutcome(t, ledger.StatusCompleted, paymentTypes["cashout"].completedTotals)
}

func TestCancelPayment_DoesNotRefundWithoutProviderConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pickup := f.createPickup()
	f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultUnavailable})

	f.maya.Post(formatPaymentPath(pickup)+"/cancel", nil).RequireStatus(http.StatusServiceUnavailable)

	f.requireOutcome(t, ledger.StatusPending, paymentTypes["cashout"].pendingTotals)
}
