package parcels_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
	"tidewire/server/internal/parcels"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/httpapi"
)

const (
	upsNumber   = "1Z999AA10123456784"
	fedExNumber = "770000000010"
)

var (
	// germanTariff prices the default parcel of 1.4 kg at 24.50 USD.
	germanTariff  = parcels.Tariff{Country: "DE", BaseFeeMinor: 10_50, FeePerKgMinor: 10_00}
	berlinAddress = parcelsapi.HomeAddress{RecipientName: "Maya Santos", Street: "Musterstraße 12", PostalCode: "10115", City: "Berlin", Country: "DE"}
)

type fixture struct {
	t      *testing.T
	server *apptest.Server
	staff  apptest.Staff
	maya   *apptest.User
}

// newFixture imports germanTariff. Maya has no home address and no money.
func newFixture(t *testing.T) fixture {
	server := apptest.NewServer(t)
	f := fixture{t: t, server: server, staff: server.CreateStaff(), maya: server.CreateUser("Maya")}
	f.importTariffs("DE,10.50,10.00").RequireStatus(http.StatusOK)
	return f
}

// newAuthorizedFixture also gives Maya berlinAddress and a USD balance.
func newAuthorizedFixture(t *testing.T, balanceMinor int64) fixture {
	f := newFixture(t)
	f.authorizeForwarding(berlinAddress, germanTariff).RequireStatus(http.StatusOK)
	f.maya.DepositMoney(money.New(money.USD, balanceMinor))
	return f
}

func getShippingAddress(user *apptest.User) parcelsapi.ShippingAddress {
	return apptest.DecodeBody[parcelsapi.ShippingAddress](user.Get("/shipping-address"))
}

func decodeParcel(response *apptest.Response) parcelsapi.Parcel {
	return apptest.DecodeBody[parcelsapi.Parcel](response)
}

func decodeParcels(response *apptest.Response) []parcelsapi.Parcel {
	return apptest.DecodeBody[parcelsapi.ParcelPage](response).Items
}

func getParcelPath(parcel parcelsapi.Parcel) string {
	return "/parcels/" + parcel.ID.String()
}

func newDetails(trackingNumber string) parcelsapi.ParcelDetails {
	return parcelsapi.ParcelDetails{TrackingNumber: trackingNumber, Store: "Trail Outlet", Description: "Running shoes"}
}

func (f fixture) importTariffs(rows string) *apptest.Response {
	return f.staff.Import("parcel-tariffs", "country,base_fee,fee_per_kg\n"+rows)
}

func (f fixture) authorizeForwarding(home parcelsapi.HomeAddress, tariff parcels.Tariff) *apptest.Response {
	return f.maya.WithHeader(httpapi.HeaderIdempotencyKey, database.NewID().String()).
		WithHeader(httpapi.HeaderPaymentPIN, apptest.PIN).
		Put("/shipping-address", parcelsapi.ForwardingAuthorization{HomeAddress: home, Tariff: tariff})
}

func (f fixture) addParcel(trackingNumber string) parcelsapi.Parcel {
	return decodeParcel(f.maya.Post("/parcels", newDetails(trackingNumber)))
}

func (f fixture) declineParcel(parcel parcelsapi.Parcel) {
	f.maya.Post(getParcelPath(parcel)+"/decline", nil).RequireStatus(http.StatusNoContent)
}

func (f fixture) postIntake(suiteCode, trackingNumber string, weightGrams int) *apptest.Response {
	return f.staff.Post("/staff/parcels", parcelsapi.ParcelIntake{SuiteCode: suiteCode, TrackingNumber: trackingNumber, WeightGrams: weightGrams})
}

// receiveParcel receives 1.4 kg for Maya's suite.
func (f fixture) receiveParcel(trackingNumber string) parcelsapi.Parcel {
	return decodeParcel(f.postIntake(getShippingAddress(f.maya).SuiteCode, trackingNumber, 1400))
}

func (f fixture) updateStatus(parcel parcelsapi.Parcel, status parcelsapi.ParcelStatus) *apptest.Response {
	return f.staff.Patch("/staff"+getParcelPath(parcel), parcelsapi.ParcelStatusUpdate{Status: status})
}

// dispatchParcel adds and receives a parcel, and requests in_transit.
func (f fixture) dispatchParcel(trackingNumber string) parcelsapi.Parcel {
	f.addParcel(trackingNumber)
	return decodeParcel(f.updateStatus(f.receiveParcel(trackingNumber), parcels.StatusInTransit))
}

func (f fixture) reloadParcel(parcel parcelsapi.Parcel) parcelsapi.Parcel {
	return decodeParcel(f.maya.Get(getParcelPath(parcel)))
}

func (f fixture) requireHold(parcel parcelsapi.Parcel, expectedReason parcelsapi.ParcelHoldReason) {
	f.t.Helper()
	require.Equal(f.t, parcels.StatusReceived, parcel.Status)
	require.NotNil(f.t, parcel.Hold)
	require.Equal(f.t, expectedReason, parcel.Hold.Reason)
}

func (f fixture) requireInTransit(parcel parcelsapi.Parcel) {
	f.t.Helper()
	actual := f.reloadParcel(parcel)
	require.Equal(f.t, parcels.StatusInTransit, actual.Status)
	require.Nil(f.t, actual.Hold)
}

func (f fixture) requireBalance(expectedMinor int64) {
	f.t.Helper()
	require.Equal(f.t, expectedMinor, f.maya.GetBalanceMinor(money.USD))
}
