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
	"tidewire/server/internal/money"
)

func (f fixture) listStalePayments() []externalpaymentsapi.StalePayment {
	return apptest.DecodeBody[externalpaymentsapi.StalePaymentPage](f.CreateStaff().Get("/staff/stale-payments")).Items
}

func TestReversal_OfOneBillThreeTimesRefundsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bill, staff := f.payBill(), f.CreateStaff()

	responses := apptest.RunConcurrently(3, func(int) *apptest.Response { return staff.ReverseTransaction(bill.ID) })

	require.Equal(t, map[string]int{"ok": 1, "already_reversed": 2}, apptest.CountOutcomes(responses))
	f.requireOutcome(t, ledger.StatusReversed, initialTotals)
}

func TestReversal_OfCashOutRefundsFee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateStaff().ReverseTransaction(f.createCashOut().ID).RequireStatus(http.StatusOK)

	f.requireOutcome(t, ledger.StatusReversed, initialTotals)
}

func TestReversal_RejectsPendingPayout(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateStaff().ReverseTransaction(f.createPickup().ID).RequireProblem("not_reversible")
}

func TestReversal_RejectsTopUp(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateStaff().ReverseTransaction(f.createTopUp().ID).RequireProblem("not_reversible")
}

func TestListStalePayments_OmitsCompletedAndRecentPayments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTopUp()
	f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusPending})
	stale := f.createCashOut()
	f.Clock.Advance(15 * time.Minute)
	f.createCashOut()

	actual := f.listStalePayments()

	require.Equal(t, []externalpaymentsapi.StalePayment{{
		ID: *stale.SubjectID, Reference: stale.Reference, Handle: f.maya.Handle, Type: "cashout", Channel: "card",
		Currency: money.EUR, AmountMinor: 100_00, CreatedAt: apptest.StartTime,
	}}, actual)
}

func TestListStalePayments_IncludesPickupOnlyAfterItsCodeExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPickup()

	f.Clock.Advance(7 * 24 * time.Hour)
	require.Empty(t, f.listStalePayments())
	f.Clock.Advance(15 * time.Minute)
	require.Len(t, f.listStalePayments(), 1)
}
