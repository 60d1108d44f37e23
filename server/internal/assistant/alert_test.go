package assistant_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const day = 24 * time.Hour

// listAlerts formats each alert as its kind, title and amount.
func listAlerts(user *apptest.User) (lines []string) {
	for _, alert := range apptest.DecodeBody[assistantapi.AlertList](user.Get("/assistant/alerts")).Items {
		line := fmt.Sprintf("%s: %s", alert.Kind, alert.Title)
		if alert.Amount != nil {
			line += ", " + alert.Amount.String()
		}
		lines = append(lines, line)
	}
	return lines
}

func createBill(user *apptest.User, title, date string, amountMinor int64) {
	input := apptest.NewFactInput("bill_due", title, date)
	input.Amount = new(money.New(money.EUR, amountMinor))
	user.CreateFact(input)
}

func TestListAlerts_AddsUpPaymentsOfTheComingWeek(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya", money.New(money.EUR, 100_00), money.New(money.USD, 500_00))
	createBill(maya, "Water", "2027-01-10", 60_00)
	createBill(maya, "Rent", "2027-01-15", 70_00)
	createBill(maya, "Tax", "2027-01-16", 900_00)

	require.Equal(t, []string{"low_balance: Rent, 30.00 EUR"}, listAlerts(maya))
}

func TestListAlerts_OmitsBillThatTopUpCovers(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya", money.New(money.EUR, 40_00))
	createBill(maya, "Rent", "2027-01-15", 70_00)

	maya.DepositMoney(money.New(money.EUR, 30_00))

	require.Empty(t, listAlerts(maya))
}

func TestListAlerts_IgnoresForeignBillThatAnotherBalanceCovers(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya", money.New(money.USD, 100_00))
	createBill(maya, "Water", "2027-01-10", 60_00)
	createBill(maya, "Rent", "2027-01-15", 70_00)

	require.Equal(t, []string{"low_balance: Rent, 70.00 EUR"}, listAlerts(maya))
}

func TestListAlerts_ReportsUncoveredInstalment(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	maya.TakeInterestFreeLoan(300_00)
	maya.SendMoney(server.CreateUser("Leo"), money.New(money.EUR, 275_00))

	server.Clock.Advance(25 * day)

	require.Equal(t, []string{"low_balance: , 75.00 EUR"}, listAlerts(maya))
}

func TestListAlerts_AssumesLastAmountOfSavedBiller(t *testing.T) {
	t.Parallel()
	server := apptest.NewProviderServer(t)
	maya := createUserWithPaidBill(t, server, "monthly", "2027-01-10")

	server.Clock.Advance(30 * day)

	require.Equal(t, []string{"low_balance: Power, 40.00 EUR"}, listAlerts(maya))
}

func TestListAlerts_IgnoresBillThatWasJustPaid(t *testing.T) {
	t.Parallel()

	require.Empty(t, listAlerts(createUserWithPaidBill(t, apptest.NewProviderServer(t), "none", "2027-01-10")))
}

func TestListAlerts_ReportsCardInItsLastMonth(t *testing.T) {
	t.Parallel()
	server := apptest.NewProviderServer(t)
	maya := server.CreateUser("Maya")
	server.LinkCard(maya, fakeprovider.CardVisa)
	require.Empty(t, listAlerts(maya))

	server.Clock.SetTime(time.Date(2029, time.January, 2, 0, 0, 0, 0, time.UTC))

	require.Equal(t, []string{"card_expiring: Visa ••4242"}, listAlerts(maya))
}

func TestListAlerts_ReportsRequestOnItsLastDayToBothSides(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	leo.Post("/money-requests", moneyrequestsapi.MoneyRequestDraft{
		ID: uuid.New(), Currency: money.EUR, Shares: []moneyrequestsapi.MoneyRequestShareDraft{{PayerID: maya.ID, AmountMinor: 15_00}},
	})
	require.Empty(t, listAlerts(maya))

	server.Clock.Advance(6 * day)

	require.Equal(t, []string{"request_expiring: Leo, 15.00 EUR"}, listAlerts(maya))
	require.Equal(t, []string{"own_request_expiring: Maya, 15.00 EUR"}, listAlerts(leo))
}

func TestListAlerts_ReportsHeldParcel(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	suiteCode := apptest.DecodeBody[parcelsapi.ShippingAddress](maya.Get("/shipping-address")).SuiteCode

	server.CreateStaff().Post("/staff/parcels", parcelsapi.ParcelIntake{SuiteCode: suiteCode, TrackingNumber: "1Z999AA10123456784", WeightGrams: 1400})

	require.Equal(t, []string{"parcel_held: 1Z999AA10123456784"}, listAlerts(maya))
}
