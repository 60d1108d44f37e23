package parcels_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/parcels"
)

func TestAddParcel_ReturnsSameParcelForRepeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	apptest.RunConcurrently(5, func(int) parcelsapi.Parcel { return f.addParcel(upsNumber) })

	require.Len(t, decodeParcels(f.maya.Get("/parcels")), 1)
}

func TestAddParcel_RejectsDuplicateNumberWithOtherDetails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addParcel(upsNumber)

	f.maya.Post("/parcels", parcelsapi.ParcelDetails{TrackingNumber: "1z 999 aa1 01 2345 6784", Store: "Page & Co"}).
		RequireProblem("parcel_already_added")
}

func TestAddParcel_AcceptsNumberOfDeliveredParcel(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	delivered := decodeParcel(f.updateStatus(f.dispatchParcel(upsNumber), parcels.StatusDelivered))

	require.NotEqual(t, delivered.ID, f.addParcel(upsNumber).ID)
}

func TestAddParcel_LimitsExpectedParcels(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 100 {
		f.addParcel(fmt.Sprintf("TBA%012d", index))
	}

	f.maya.Post("/parcels", newDetails(upsNumber)).RequireProblem("parcel_limit_reached")
}

func TestAddParcel_AcceptsParcelThatArrivedFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	arrived := f.receiveParcel(upsNumber)

	actual := f.addParcel(upsNumber)

	require.Equal(t, arrived.ID, actual.ID)
	require.Equal(t, "Running shoes", actual.Description)
	require.Nil(t, actual.Hold)
}

func TestUpdateParcel_ChangesExpectedParcel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	parcel := f.addParcel(upsNumber)

	f.maya.Put(getParcelPath(parcel), parcelsapi.ParcelDetails{TrackingNumber: fedExNumber, Store: " Page & Co "}).RequireStatus(http.StatusOK)

	actual := f.reloadParcel(parcel)
	require.Equal(t, []string{fedExNumber, "Page & Co", ""}, []string{actual.TrackingNumber, actual.Store, actual.Description})
}

func TestUpdateParcel_MergesCorrectedNumberWithArrivedParcel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mistyped, arrived := f.addParcel("1Z999AA10123456785"), f.receiveParcel(upsNumber)

	merged := decodeParcel(f.maya.Put(getParcelPath(mistyped), newDetails(upsNumber)))

	require.Equal(t, arrived.ID, merged.ID)
	require.Nil(t, merged.Hold)
	require.Len(t, decodeParcels(f.maya.Get("/parcels")), 1)
}

func TestRemoveParcel_DeletesExpectedParcel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.maya.Delete(getParcelPath(f.addParcel(upsNumber))).RequireStatus(http.StatusNoContent)

	require.Empty(t, decodeParcels(f.maya.Get("/parcels")))
}

func TestUpdateParcel_RejectsReceivedParcel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.maya.Put(getParcelPath(f.receiveParcel(upsNumber)), newDetails(fedExNumber)).RequireProblem("parcel_already_arrived")
}

func TestRemoveParcel_RejectsReceivedParcel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.maya.Delete(getParcelPath(f.receiveParcel(upsNumber))).RequireProblem("parcel_already_arrived")
}

func TestDeclineParcel_RejectsParcelThatOwnerAdded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addParcel(upsNumber)

	f.maya.Post(getParcelPath(f.receiveParcel(upsNumber))+"/decline", nil).RequireProblem("parcel_already_accepted")
}

func TestParcel_IsNotFoundForAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	leo, path := f.server.CreateUser("Leo"), getParcelPath(f.addParcel(upsNumber))

	leo.Get(path).RequireProblem("not_found")
	leo.Put(path, newDetails(upsNumber)).RequireProblem("not_found")
	leo.Delete(path).RequireProblem("not_found")
	leo.Post(path+"/accept", nil).RequireProblem("not_found")
	leo.Post(path+"/decline", nil).RequireProblem("not_found")
}

func TestListParcels_PagesHeldFirstAndDeliveredLast(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	held, older, newer := f.receiveParcel("TBA000000000001"), f.addParcel("TBA000000000002"), f.addParcel("TBA000000000003")
	delivered := decodeParcel(f.updateStatus(f.dispatchParcel(upsNumber), parcels.StatusDelivered))

	var actualIDs []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := apptest.DecodeBody[parcelsapi.ParcelPage](f.maya.Get("/parcels?limit=1&cursor=" + *cursor))
		actualIDs, cursor = append(actualIDs, page.Items[0].ID), page.NextCursor
	}

	require.Equal(t, []uuid.UUID{held.ID, newer.ID, older.ID, delivered.ID}, actualIDs)
}

func TestListParcels_FiltersByStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.addParcel(upsNumber)
	f.receiveParcel(fedExNumber)

	require.Equal(t, []parcelsapi.Parcel{expected}, decodeParcels(f.maya.Get("/parcels?status=expected")))
}

func TestHasActiveShipment_IsTrueFromArrivalUntilDelivery(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	hasActiveShipment := func() bool {
		result, err := f.server.App.Parcels.HasActiveShipment(t.Context(), f.maya.ID)
		require.NoError(t, err)
		return result
	}

	parcel := f.addParcel(upsNumber)
	require.False(t, hasActiveShipment())
	f.receiveParcel(upsNumber)
	require.True(t, hasActiveShipment())
	f.updateStatus(parcel, parcels.StatusInTransit)
	require.True(t, hasActiveShipment())
	f.updateStatus(parcel, parcels.StatusDelivered)
	require.False(t, hasActiveShipment())
}

func TestEraseUserData_DeletesParcelsAndSuite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	parcel := f.addParcel(upsNumber)

	require.NoError(t, f.server.App.Parcels.EraseUserData(t.Context(), f.maya.ID))

	require.Empty(t, decodeParcels(f.staff.Get("/staff/parcels")))
	f.postIntake(parcel.SuiteCode, upsNumber, 1400).RequireProblem("suite_not_found")
}
