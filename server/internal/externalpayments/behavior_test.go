package externalpayments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

// paymentType lists where the money of one type of payment is, while pending and once completed.
type paymentType struct {
	create          func(fixture) walletapi.Transaction
	pendingTotals   apptest.AccountTotals
	completedTotals apptest.AccountTotals
}

var paymentTypes = map[string]paymentType{
	"topup": {
		create:          fixture.createTopUp,
		pendingTotals:   initialTotals,
		completedTotals: apptest.AccountTotals{wallet: 600_00, fees: 50, settlement: -600_50},
	},
	"cashout": {
		create:          fixture.createCashOut,
		pendingTotals:   apptest.AccountTotals{wallet: 399_50, fees: 50, clearing: 100_00, settlement: -500_00},
		completedTotals: apptest.AccountTotals{wallet: 399_50, fees: 50, settlement: -400_00},
	},
	"bill": {
		create:          fixture.payBill,
		pendingTotals:   apptest.AccountTotals{wallet: 400_00, clearing: 100_00, settlement: -500_00},
		completedTotals: apptest.AccountTotals{wallet: 400_00, settlement: -400_00},
	},
}

func runForEachType(t *testing.T, run func(t *testing.T, payment paymentType)) {
	t.Parallel()
	for name, payment := range paymentTypes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			run(t, payment)
		})
	}
}

func (f fixture) requireOutcome(t *testing.T, expectedStatus walletapi.TransactionStatus, expectedTotals apptest.AccountTotals) {
	t.Helper()
	require.Equal(t, expectedStatus, f.maya.ListTransactions()[0].Status)
	require.Equal(t, expectedTotals, f.SumAccounts(money.EUR))
	require.Len(t, f.Provider.ListPayments(), 1)
}

func TestApproval_CompletesFromResponseAlone(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{DropsWebhooks: true, ResponseDelayMs: 50})

		transaction := payment.create(f)

		require.Equal(t, ledger.StatusCompleted, transaction.Status)
		f.requireOutcome(t, ledger.StatusCompleted, payment.completedTotals)
	})
}

func TestDecline_ShowsReasonAndRestoresBalance(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusDeclined, Reason: "Account closed.", WebhookRepeatCount: 2})

		transaction := payment.create(f)

		require.Equal(t, new("Account closed."), transaction.FailureReason)
		f.requireOutcome(t, ledger.StatusFailed, initialTotals)
	})
}

func TestPendingPayment_IsNeitherCreditedNorRefundedWithAge(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusPending})
		payment.create(f)

		f.Clock.Advance(30 * 24 * time.Hour)
		f.runStatusLookup()

		f.requireOutcome(t, ledger.StatusPending, payment.pendingTotals)
	})
}

func TestSuccessWebhook_DeliveredThreeTimesPostsOnce(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusPending, WebhookRepeatCount: 2})
		transaction := payment.create(f)

		f.Provider.SetPaymentStatus(*transaction.SubjectID, provider.StatusSucceeded, "")

		f.requireOutcome(t, ledger.StatusCompleted, payment.completedTotals)
	})
}

func TestTimeout_StaysPendingUntilStatusLookup(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t, func(config *provider.Config) { config.Timeout = 2 * time.Second })
		f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultTimeout, DropsWebhooks: true})
		payment.create(f)
		f.requireOutcome(t, ledger.StatusPending, payment.pendingTotals)

		f.Provider.SetBehavior(fakeprovider.Behavior{})
		f.runStatusLookup()

		f.requireOutcome(t, ledger.StatusCompleted, payment.completedTotals)
	})
}

func TestRestartBeforeSubmission_ResubmitsUnderSameID(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultUnavailable})
		transaction := payment.create(f)
		require.Empty(t, f.Provider.ListPayments())

		f.RestartApp()
		f.Provider.SetBehavior(fakeprovider.Behavior{})
		f.runStatusLookup()

		f.requireOutcome(t, ledger.StatusCompleted, payment.completedTotals)
		require.Equal(t, *transaction.SubjectID, f.Provider.ListPayments()[0].ID)
	})
}

func TestRestartAfterLostApproval_Completes(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultLostResponse, DropsWebhooks: true})
		require.Equal(t, ledger.StatusPending, payment.create(f).Status)

		f.RestartApp()
		f.Provider.SetBehavior(fakeprovider.Behavior{})
		f.runStatusLookup()

		f.requireOutcome(t, ledger.StatusCompleted, payment.completedTotals)
	})
}

func TestRestartAfterLostDecline_Refunds(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusDeclined, Fault: fakeprovider.FaultLostResponse, DropsWebhooks: true})
		require.Equal(t, ledger.StatusPending, payment.create(f).Status)

		f.RestartApp()
		f.Provider.SetBehavior(fakeprovider.Behavior{})
		f.runStatusLookup()

		f.requireOutcome(t, ledger.StatusFailed, initialTotals)
	})
}

func TestStatusLookup_RetriesAfterProviderOutage(t *testing.T) {
	runForEachType(t, func(t *testing.T, payment paymentType) {
		f := newFixture(t)
		f.Provider.SetBehavior(fakeprovider.Behavior{Fault: fakeprovider.FaultUnavailable})
		payment.create(f)
		f.runStatusLookup()
		require.Equal(t, payment.pendingTotals, f.SumAccounts(money.EUR))

		f.Provider.SetBehavior(fakeprovider.Behavior{})
		f.runStatusLookup()

		f.requireOutcome(t, ledger.StatusCompleted, payment.completedTotals)
	})
}
