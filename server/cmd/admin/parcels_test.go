package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func TestWarehouseCommands_StoreAddress(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)

	fixture.requireOutput("warehouse", "set", "100 Sample Way", "Wilmington", "de", "19801")

	require.Equal(t, "100 Sample Way, Wilmington, DE 19801", fixture.requireOutput("warehouse", "show"))
}

func TestParcelCommands_DispatchParcelAtImportedTariff(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	fixture.requireOutput("parcel-tariffs", "import", fixture.writeFile("Country;Base fee;Fee per kg\nde;10,50;10"))
	maya := fixture.server.CreateUser("Maya", money.New(money.USD, 100_00))
	require.NoError(t, fixture.server.App.Parcels.AuthorizeForwarding(t.Context(), maya.ID, parcelsapi.ForwardingAuthorization{
		HomeAddress: parcelsapi.HomeAddress{RecipientName: "Maya", Street: "Musterstraße 12", City: "Berlin", Country: "DE"},
		Tariff:      parcelsapi.ParcelTariff{Country: "DE", BaseFeeMinor: 10_50, FeePerKgMinor: 10_00},
	}))
	parcel := apptest.DecodeBody[parcelsapi.Parcel](maya.Post("/parcels", parcelsapi.ParcelDetails{TrackingNumber: "770000000010", Store: "Shop"}))

	fixture.requireOutput("parcels", "receive", parcel.SuiteCode, "7700 0000 0010", "1,4")
	fixture.requireOutput("parcels", "update", parcel.ID.String(), "in_transit")

	require.Contains(t, fixture.requireOutput("parcels", "list", "--status", "in_transit"), "Maya, Musterstraße 12, Berlin, DE")
	require.EqualValues(t, 75_50, maya.GetBalanceMinor(money.USD))
}

func TestReceiveParcelCommand_ReportsHold(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	address := apptest.DecodeBody[parcelsapi.ShippingAddress](fixture.server.CreateUser("Maya").Get("/shipping-address"))

	actual := fixture.requireOutput("parcels", "receive", address.SuiteCode, "770000000010", "2")

	require.Contains(t, actual, "is HELD (acceptance_required)")
}

func TestParseWeightGrams_RejectsGramsAndMalformedText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"1400", "1.4kg", "-1", "1.2345", ""} {
		_, err := parseWeightGrams(text)

		require.ErrorContains(t, err, "must be kilograms", "text=%q", text)
	}
}
