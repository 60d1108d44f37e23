package parcels_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/parcels"
)

const releaseJobName = "release_held_parcels"

func TestDispatch_ChargesFeeFromUSDBalance(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 24_50)

	parcel := f.dispatchParcel(upsNumber)

	f.requireBalance(0)
	transaction := f.maya.ListTransactions()[0]
	require.Equal(t, walletapi.TransactionTypeForwardingFee, transaction.Type)
	require.Equal(t, &parcel.ID, transaction.SubjectID)
	require.Equal(t, &transaction.ID, parcel.FeeTransactionID)
}

func TestDispatch_ChargesOnceForConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	f.addParcel(upsNumber)
	parcel := f.receiveParcel(upsNumber)

	responses := apptest.RunConcurrently(10, func(int) *apptest.Response { return f.updateStatus(parcel, parcels.StatusInTransit) })

	require.Equal(t, map[string]int{"ok": 10}, apptest.CountOutcomes(responses))
	require.Len(t, f.reloadParcel(parcel).Events, 3)
	f.requireBalance(75_50)
}

func TestDispatch_HoldsParcelAndReportsShortfall(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 17_30)
	f.maya.DepositMoney(money.New(money.EUR, 500_00))

	f.dispatchParcel(upsNumber)
	f.server.RunJob(releaseJobName)

	held, err := f.server.App.Parcels.ListHeldParcels(t.Context(), f.maya.ID)
	require.NoError(t, err)
	require.Len(t, held, 1)
	f.requireHold(held[0], "insufficient_funds")
	require.Equal(t, new(int64(7_20)), held[0].Hold.MissingMinor)
	f.requireBalance(17_30)
}

func TestReleaseJob_ChargesOnceWhileStaffRepeatRequest(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 1_00)
	parcel := f.dispatchParcel(upsNumber)
	f.maya.DepositMoney(money.New(money.USD, 99_00))

	apptest.RunConcurrently(4, func(index int) bool {
		if index%2 == 0 {
			f.server.RunJob(releaseJobName)
		} else {
			f.updateStatus(parcel, parcels.StatusInTransit)
		}
		return true
	})

	f.requireInTransit(parcel)
	f.requireBalance(75_50)
}

func TestReleaseJob_ReleasesOldestParcelThatBalanceCovers(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 1_00)
	older, newer := f.dispatchParcel(upsNumber), f.dispatchParcel(fedExNumber)
	f.maya.DepositMoney(money.New(money.USD, 29_00))

	f.server.RunJob(releaseJobName)

	f.requireInTransit(older)
	require.Equal(t, new(int64(19_00)), f.reloadParcel(newer).Hold.MissingMinor)
}

func TestDispatch_WaitsForHomeAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.maya.DepositMoney(money.New(money.USD, 100_00))
	parcel := f.dispatchParcel(upsNumber)
	f.requireHold(parcel, "address_missing")

	f.authorizeForwarding(berlinAddress, germanTariff)

	f.requireInTransit(parcel)
}

func TestDispatch_WaitsForConfirmationOfHigherTariff(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	f.importTariffs("DE,10.51,10.00")
	parcel := f.dispatchParcel(upsNumber)
	f.server.RunJob(releaseJobName)
	f.requireHold(f.reloadParcel(parcel), "tariff_increased")

	f.authorizeForwarding(berlinAddress, parcels.Tariff{Country: "DE", BaseFeeMinor: 10_51, FeePerKgMinor: 10_00})

	f.requireInTransit(parcel)
	f.requireBalance(75_49)
}

func TestDispatch_ChargesLowerTariffWithoutConfirmation(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	f.importTariffs("DE,6.00,10.00")

	f.requireInTransit(f.dispatchParcel(upsNumber))

	f.requireBalance(80_00)
}

func TestDispatch_WaitsWhileCountryHasNoTariff(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	f.importTariffs("PH,9.00,11.50")
	parcel := f.dispatchParcel(upsNumber)
	f.requireHold(parcel, "destination_unsupported")

	f.importTariffs("DE,10.50,10.00")
	f.server.RunJob(releaseJobName)

	f.requireInTransit(parcel)
}

func TestDispatch_WaitsWhileAccountIsFrozen(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	require.NoError(t, f.server.App.Ledger.FreezeUser(t.Context(), f.maya.ID, ledger.FreezeSourceUser))
	parcel := f.dispatchParcel(upsNumber)
	f.requireHold(parcel, "account_frozen")

	require.NoError(t, f.server.App.Ledger.UnfreezeUser(t.Context(), f.maya.ID, ledger.FreezeSourceUser))
	f.server.RunJob(releaseJobName)

	f.requireInTransit(parcel)
}

func TestDispatch_WaitsForAcceptanceOfUnexpectedParcel(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := decodeParcel(f.updateStatus(f.receiveParcel(upsNumber), parcels.StatusInTransit))
	f.server.RunJob(releaseJobName)
	f.authorizeForwarding(berlinAddress, germanTariff)
	f.requireHold(f.reloadParcel(parcel), "acceptance_required")

	f.maya.Post(getParcelPath(parcel)+"/accept", nil)

	f.requireInTransit(parcel)
	f.requireBalance(75_50)
}

func TestAcceptParcel_ChargesNothingBeforeStaffDispatch(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)

	accepted := decodeParcel(f.maya.Post(getParcelPath(f.receiveParcel(upsNumber))+"/accept", nil))
	f.server.RunJob(releaseJobName)

	require.Nil(t, accepted.Hold)
	f.requireBalance(100_00)
}

func TestDispatch_KeepsDestinationAfterAddressChange(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel, hamburgAddress := f.dispatchParcel(upsNumber), berlinAddress
	hamburgAddress.City = "Hamburg"

	f.authorizeForwarding(hamburgAddress, germanTariff).RequireStatus(http.StatusOK)

	require.Equal(t, &berlinAddress, f.reloadParcel(parcel).Destination)
}

func TestReverseTransaction_RefundsFeeAndKeepsParcelInTransit(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := f.dispatchParcel(upsNumber)

	f.staff.ReverseTransaction(*parcel.FeeTransactionID)

	require.True(t, f.reloadParcel(parcel).IsFeeRefunded)
	f.requireInTransit(parcel)
	f.requireBalance(100_00)
}
