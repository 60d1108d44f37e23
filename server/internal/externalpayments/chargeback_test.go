package externalpayments_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

const receivable = ledger.KindReceivable

// chargeBackSpentTopUp leaves Maya with an empty wallet and a debt of 70.00 EUR, and returns the
// chargeback's path.
func (f fixture) chargeBackSpentTopUp(t *testing.T) string {
	t.Helper()
	topUp := f.createTopUp()
	f.maya.SendMoney(f.CreateUser("Leo"), money.New(money.EUR, 570_00)).RequireStatus(http.StatusCreated)
	require.True(t, f.Provider.SetPaymentStatus(*topUp.SubjectID, provider.StatusChargedBack, ""))
	return "/staff/chargebacks/" + topUp.SubjectID.String()
}

func (f fixture) listChargebacks() []externalpaymentsapi.Chargeback {
	return apptest.DecodeBody[externalpaymentsapi.ChargebackPage](f.CreateStaff().Get("/staff/chargebacks")).Items
}

func (f fixture) removeStaffFreeze() {
	f.CreateStaff().Delete("/staff/accounts/" + f.maya.Handle + "/freeze").RequireStatus(http.StatusNoContent)
}

func TestListChargebacks_KeepsDebtAfterFreezeIsRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.chargeBackSpentTopUp(t)
	topUp := f.maya.ListTransactions()[2]

	f.removeStaffFreeze()

	require.Equal(t, []externalpaymentsapi.Chargeback{{
		ID: *topUp.SubjectID, Reference: topUp.Reference, Handle: f.maya.Handle,
		Currency: money.EUR, AmountMinor: 100_50, DebtMinor: 70_00, CreatedAt: apptest.StartTime,
	}}, f.listChargebacks())
}

func TestListChargebacks_KeepsCoveredChargebackUntilFreezeIsRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.True(t, f.Provider.SetPaymentStatus(*f.createTopUp().SubjectID, provider.StatusChargedBack, ""))
	require.Len(t, f.listChargebacks(), 1)

	f.removeStaffFreeze()

	require.Empty(t, f.listChargebacks())
}

func TestCollectDebt_DebitsAtMostTheBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.chargeBackSpentTopUp(t)
	f.maya.DepositMoney(money.New(money.EUR, 20_00))

	actual := apptest.DecodeBody[externalpaymentsapi.DebtReduction](f.CreateStaff().Post(path+"/collection", nil))

	require.Equal(t, externalpaymentsapi.DebtReduction{Amount: money.New(money.EUR, 20_00), RemainingDebt: money.New(money.EUR, 50_00)}, actual)
	require.EqualValues(t, -50_00, f.SumAccounts(money.EUR)[receivable])
}

func TestCollectDebt_DebitsDebtOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path, staff := f.chargeBackSpentTopUp(t), f.CreateStaff()
	f.maya.DepositMoney(money.New(money.EUR, 300_00))

	responses := apptest.RunConcurrently(3, func(int) *apptest.Response { return staff.Post(path+"/collection", nil) })

	require.Equal(t, map[string]int{"ok": 1, "no_debt": 2}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 230_00, f.maya.GetBalanceMinor(money.EUR))
	require.Zero(t, f.SumAccounts(money.EUR)[receivable])
}

func TestCollectDebt_RejectsEmptyWallet(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateStaff().Post(f.chargeBackSpentTopUp(t)+"/collection", nil).RequireProblem("insufficient_funds")
}

func TestWriteOffDebt_MovesLossToFeeAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.chargeBackSpentTopUp(t)

	f.CreateStaff().Post(path+"/write-off", externalpaymentsapi.DebtWriteOff{Reason: "Stolen card"}).RequireStatus(http.StatusOK)

	require.Equal(t, apptest.AccountTotals{wallet: 570_00, settlement: -500_00, fees: -70_00}, f.SumAccounts(money.EUR))
}
