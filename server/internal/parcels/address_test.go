package parcels_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/parcels"
	"tidewire/server/internal/platform/httpapi"
)

func TestGetShippingAddress_AssignsOneSuiteCodeForConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	suiteCodes := apptest.RunConcurrently(8, func(int) string { return getShippingAddress(f.maya).SuiteCode })

	require.Subset(t, suiteCodes[:1], suiteCodes)
}

func TestGetShippingAddress_AssignsDistinctSuiteCodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.NotEqual(t, getShippingAddress(f.maya).SuiteCode, getShippingAddress(f.server.CreateUser("Leo")).SuiteCode)
}

func TestGetShippingAddress_OmitsUnsetWarehouse(t *testing.T) {
	t.Parallel()

	require.Nil(t, getShippingAddress(newFixture(t).maya).Warehouse)
}

func TestGetShippingAddress_ShowsLatestWarehouse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlier := parcelsapi.Warehouse{Street: "1 Dock Road", City: "Salem", State: "OR", PostalCode: "97301", Phone: "+15035550100"}
	expected := parcelsapi.Warehouse{Street: "100 Sample Way", City: "Wilmington", State: "DE", PostalCode: "19801"}

	f.staff.Put("/staff/warehouse", earlier).RequireStatus(http.StatusNoContent)
	f.staff.Put("/staff/warehouse", expected).RequireStatus(http.StatusNoContent)

	require.Equal(t, &expected, getShippingAddress(f.maya).Warehouse)
}

func TestAuthorizeForwarding_StoresAddressAndTariff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.authorizeForwarding(berlinAddress, germanTariff).RequireStatus(http.StatusOK)

	actual := getShippingAddress(f.maya)
	require.Equal(t, &berlinAddress, actual.HomeAddress)
	require.Equal(t, &germanTariff, actual.AuthorizedTariff)
}

func TestAuthorizeForwarding_RequiresCorrectPIN(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.maya.WithHeader(httpapi.HeaderIdempotencyKey, uuid.NewString())
	body := parcelsapi.ForwardingAuthorization{HomeAddress: berlinAddress, Tariff: germanTariff}

	client.Put("/shipping-address", body).RequireProblem("payment_authorization_required")
	client.WithHeader(httpapi.HeaderPaymentPIN, apptest.IncorrectPIN).Put("/shipping-address", body).RequireProblem("pin_incorrect")

	require.Nil(t, getShippingAddress(f.maya).HomeAddress)
}

func TestAuthorizeForwarding_RejectsOutdatedTariff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.importTariffs("DE,12.00,10.00").RequireStatus(http.StatusOK)

	f.authorizeForwarding(berlinAddress, germanTariff).RequireProblem("parcel_tariff_changed")
}

func TestAuthorizeForwarding_RejectsBlankStreet(t *testing.T) {
	t.Parallel()
	address := berlinAddress
	address.Street = "  "

	newFixture(t).authorizeForwarding(address, germanTariff).RequireProblem("invalid_request")
}

func TestAuthorizeForwarding_RejectsCountryWithoutTariff(t *testing.T) {
	t.Parallel()
	address := berlinAddress
	address.Country = "BR"

	newFixture(t).authorizeForwarding(address, germanTariff).RequireProblem("parcel_destination_unsupported")
}

func TestImportTariffs_KeepsTableIfRowIsInvalid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, rows := range []string{"PH,1,1\nPH,2,2", "PH,0,0", "PH,-1,5", "PH,10000.01,5", "XX,1,1"} {
		f.importTariffs(rows).RequireStatus(http.StatusUnprocessableEntity)
	}

	require.Equal(t, []parcels.Tariff{germanTariff}, apptest.DecodeBody[parcelsapi.ParcelTariffList](f.maya.Get("/parcel-tariffs")).Items)
}
