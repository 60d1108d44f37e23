package bills_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const (
	billerHeader = "code,name,category,country,currency,min_amount,max_amount,active,fields\n"
	accountField = "account:digits:8:10:Account number:Kundennummer"
	billerRows   = "PH1,Luzon Light,electricity,PH,PHP,50,5000,," + accountField + "|meter:code:0:6:Meter:Zähler\n" +
		"PH2,Niño Water,water,PH,PHP,50,5000,," + accountField + "\n" +
		"PL1,Łąka Light,electricity,PL,PLN,5,500,," + accountField + "\n" +
		"DE1,Weißdorn Gas,gas,DE,EUR,1,500,no," + accountField
)

// fixture has the billers of billerRows and one user with 10,000.00 PHP.
type fixture struct {
	*apptest.ProviderServer
	staff   apptest.Staff
	maya    *apptest.User
	luzonID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.NewProviderServer(t)
	staff, maya := server.CreateStaff(), server.CreateUser("Maya", money.New(money.PHP, 10_000_00))
	staff.Import("billers", billerHeader+billerRows).RequireStatus(http.StatusOK)
	return fixture{server, staff, maya, apptest.DecodeBody[billsapi.BillerCatalogue](maya.Get("/billers")).Items[0].ID}
}

func (f fixture) buildRequest(amountMinor int64) billsapi.BillPaymentRequest {
	return billsapi.BillPaymentRequest{BillerID: f.luzonID, FieldValues: map[string]string{"account": "00184471"}, Currency: money.PHP, AmountMinor: amountMinor}
}

func (f fixture) payBill(request billsapi.BillPaymentRequest) *apptest.Response {
	return f.maya.Pay("/bill-payments", request)
}

func TestPayBill_SendsNormalizedFieldsToProvider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildRequest(50_00)
	request.FieldValues = map[string]string{"account": " 0018-4471 ", "meter": "ab 12"}

	f.payBill(request).RequireStatus(http.StatusCreated)

	actual := f.Provider.ListPayments()[0].Request
	require.Equal(t, "PH1", actual.BillerCode)
	require.Equal(t, map[string]string{"account": "00184471", "meter": "AB12"}, actual.BillerFields)
}

func TestPayBill_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildRequest(100_00)

	for _, request.FieldValues = range []map[string]string{
		{},
		{"account": "1234567"},
		{"account": "12345678901"},
		{"account": "1234x5678"},
		{"account": "12345678", "meter": "A/1"},
		{"account": "12345678", "extra": "1"},
	} {
		f.payBill(request).RequireProblem("bill_field_invalid")
	}
}

func TestPayBill_RejectsAmountOutsideRangeAndNamesRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedRange := map[string]any{
		"min": map[string]any{"currency": "PHP", "amountMinor": 50_00.0},
		"max": map[string]any{"currency": "PHP", "amountMinor": 5000_00.0},
	}

	for _, amountMinor := range []int64{49_99, 5000_01} {
		require.Equal(t, expectedRange, f.payBill(f.buildRequest(amountMinor)).RequireProblem("bill_amount_out_of_range").Parameters)
	}
}

func TestPayBill_PaysFromAnotherCurrencyByQuote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.maya.DepositMoney(money.New(money.EUR, 100_00))
	request := f.buildRequest(2450_00)
	request.QuoteID = new(f.maya.CreateQuote(money.EUR, money.New(money.PHP, 2450_00)).ID)

	f.payBill(request).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 61_20, f.maya.GetBalanceMinor(money.EUR))
	require.Equal(t, money.New(money.PHP, 2450_00), f.Provider.ListPayments()[0].Amount)
}

func TestPayBill_RejectsDeactivatedBiller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.Import("billers", billerHeader+"PH1,Luzon Light,electricity,PH,PHP,50,5000,no,"+accountField).RequireStatus(http.StatusOK)

	f.payBill(f.buildRequest(100_00)).RequireProblem("biller_inactive")
}
