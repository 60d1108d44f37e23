package parcels_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/parcels"
)

func TestReceiveParcel_MatchesNumberBehindRoutingCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	added := f.addParcel("9400 1000 0000 0000 0000 06")

	received := f.receiveParcel("420198019400100000000000000006")

	require.Equal(t, added.ID, received.ID)
	require.Equal(t, parcels.StatusReceived, received.Status)
	require.Len(t, decodeParcels(f.maya.Get("/parcels")), 1)
}

func TestReceiveParcel_TakesOwnerFromSuiteCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	leo := f.server.CreateUser("Leo")
	leoParcel := decodeParcel(leo.Post("/parcels", newDetails(upsNumber)))

	received := f.receiveParcel(upsNumber)

	f.requireHold(f.reloadParcel(received), "acceptance_required")
	require.Equal(t, []parcelsapi.Parcel{leoParcel}, decodeParcels(leo.Get("/parcels")))
}

func TestReceiveParcel_RejectsInvalidIntake(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	suiteCode := f.addParcel(upsNumber).SuiteCode

	f.postIntake("TW-000000", upsNumber, 1400).RequireProblem("suite_not_found")
	f.postIntake("", upsNumber, 1400).RequireProblem("suite_not_found")
	f.postIntake(suiteCode, "123", 1400).RequireProblem("tracking_number_invalid")
	f.postIntake(suiteCode, upsNumber, 0).RequireProblem("invalid_request")
	f.postIntake(suiteCode, upsNumber, 70_001).RequireProblem("invalid_request")
}

func TestReceiveParcel_CorrectsWeightOnRepeat(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	f.addParcel(upsNumber)
	parcel := f.receiveParcel(upsNumber)

	corrected := decodeParcel(f.postIntake(parcel.SuiteCode, upsNumber, 600))

	require.Equal(t, new(int64(16_50)), corrected.FeeMinor)
	require.Len(t, corrected.Events, 2)
}

func TestReceiveParcel_RejectsRepeatAfterDispatch(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := f.dispatchParcel(upsNumber)

	f.postIntake(parcel.SuiteCode, upsNumber, 900).RequireProblem("parcel_status_conflict")
}

func TestUpdateStatus_RecordsTimeline(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := f.dispatchParcel(upsNumber)
	f.server.Clock.Advance(time.Hour)

	f.staff.Patch("/staff"+getParcelPath(parcel), parcelsapi.ParcelStatusUpdate{Status: parcels.StatusCustoms, Note: "Frankfurt"})

	require.Equal(t, []parcelsapi.ParcelEvent{
		{Status: "expected", OccurredAt: apptest.StartTime},
		{Status: "received_us", OccurredAt: apptest.StartTime},
		{Status: "in_transit", OccurredAt: apptest.StartTime},
		{Status: "customs", OccurredAt: apptest.StartTime.Add(time.Hour), Note: "Frankfurt"},
	}, f.reloadParcel(parcel).Events)
}

func TestUpdateStatus_NeverMovesBackwards(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := decodeParcel(f.updateStatus(f.dispatchParcel(upsNumber), parcels.StatusDelivered))

	for _, status := range []parcelsapi.ParcelStatus{"expected", "received_us", "in_transit", "customs"} {
		f.updateStatus(parcel, status).RequireProblem("parcel_status_conflict")
	}
}

func TestUpdateStatus_CannotSkipIntake(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := f.addParcel(upsNumber)

	f.updateStatus(parcel, parcels.StatusReceived).RequireProblem("parcel_status_conflict")
	f.updateStatus(parcel, parcels.StatusInTransit).RequireProblem("parcel_status_conflict")
}

func TestUpdateStatus_CannotSkipFee(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	f.addParcel(upsNumber)
	parcel := f.receiveParcel(upsNumber)

	f.updateStatus(parcel, parcels.StatusCustoms).RequireProblem("parcel_status_conflict")
	f.updateStatus(parcel, parcels.StatusDelivered).RequireProblem("parcel_status_conflict")
}

func TestUpdateStatus_NotifiesOwnerOfEachStep(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel, socket := f.addParcel(upsNumber), f.maya.ConnectSocket()
	requireNotification := func(expectedText string) {
		t.Helper()
		var actual notificationsapi.UserNotification
		for actual.Kind != notificationsapi.NotificationKindParcels {
			actual = apptest.WaitForEvent[notificationsapi.UserNotification](socket, "notification:new")
		}
		require.Equal(t, []string{"Running shoes", expectedText, getParcelPath(parcel)}, []string{actual.Title, actual.Text, actual.Route})
	}

	f.receiveParcel(upsNumber)
	requireNotification("Arrived at the US warehouse.")
	f.updateStatus(parcel, parcels.StatusInTransit)
	requireNotification("On its way to you. The forwarding fee is paid.")
	f.updateStatus(parcel, parcels.StatusCustoms)
	requireNotification("Now in customs.")
	f.updateStatus(parcel, parcels.StatusDelivered)
	requireNotification("Delivered to your address.")
}

func TestDeclineParcel_KeepsParcelVisibleToStaffOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.declineParcel(f.receiveParcel(upsNumber))

	require.Empty(t, decodeParcels(f.maya.Get("/parcels")))
	require.Len(t, decodeParcels(f.staff.Get("/staff/parcels?hold=declined")), 1)
}

func TestDeclineParcel_PreventsDispatch(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := f.receiveParcel(upsNumber)

	f.declineParcel(parcel)

	f.requireHold(decodeParcel(f.updateStatus(parcel, parcels.StatusInTransit)), "declined")
	f.requireBalance(100_00)
}

func TestDeclineParcel_CancelsDispatchRequest(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)
	parcel := decodeParcel(f.updateStatus(f.receiveParcel(upsNumber), parcels.StatusInTransit))

	f.declineParcel(parcel)

	require.Equal(t, parcels.StatusReceived, f.addParcel(upsNumber).Status)
}

func TestReturnParcel_DeletesHeldParcel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.staff.Delete("/staff" + getParcelPath(f.receiveParcel(upsNumber))).RequireStatus(http.StatusNoContent)

	require.Empty(t, decodeParcels(f.staff.Get("/staff/parcels")))
}

func TestReturnParcel_RejectsParcelWithoutHold(t *testing.T) {
	t.Parallel()
	f := newAuthorizedFixture(t, 100_00)

	f.staff.Delete("/staff" + getParcelPath(f.dispatchParcel(upsNumber))).RequireProblem("parcel_status_conflict")
}

func TestListStaffParcels_FindsScannedBarcodeInSuite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.addParcel(fedExNumber)
	f.addParcel(upsNumber)
	f.server.CreateUser("Leo").Post("/parcels", newDetails(fedExNumber))

	actual := decodeParcels(f.staff.Get("/staff/parcels?tracking=1001901781990001980100770000000010&suite=" + expected.SuiteCode))

	require.Equal(t, []parcelsapi.Parcel{expected}, actual)
}
