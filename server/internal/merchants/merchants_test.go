package merchants_test

import (
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/merchants/emvqr"
	"tidewire/server/internal/money"
)

type merchantFixture struct {
	t      *testing.T
	server *apptest.Server
	staff  apptest.Staff
	maya   *apptest.User
	code   string
}

func newMerchantFixture(t *testing.T) merchantFixture {
	t.Helper()
	server := apptest.NewServer(t)
	fixture := merchantFixture{t: t, server: server, staff: server.CreateStaff(), maya: server.CreateUser("Maya", money.New(money.EUR, 100_00))}
	fixture.code = fixture.createMerchant("Café Müller")
	return fixture
}

func (f merchantFixture) createMerchant(name string) string {
	registration := merchantsapi.MerchantRegistration{Name: name, City: "Berlin", Country: "DE", Currency: money.EUR, CategoryCode: "5812"}
	return apptest.DecodeBody[merchantsapi.Merchant](f.staff.Post("/staff/merchants", registration)).Code
}

func (f merchantFixture) createPayload(request merchantsapi.MerchantQRCodeRequest) string {
	return apptest.DecodeBody[merchantsapi.MerchantQRCode](f.staff.Post("/staff/merchants/"+f.code+"/qr-codes", request)).Payload
}

func (f merchantFixture) createStaticPayload() string {
	return f.createPayload(merchantsapi.MerchantQRCodeRequest{})
}

func (f merchantFixture) createDynamicPayload() string {
	return f.createPayload(merchantsapi.MerchantQRCodeRequest{
		AmountMinor: new(int64(12_50)), SingleUse: &merchantsapi.SingleUseOptions{TTLSeconds: 60, Note: "Table 4"},
	})
}

func (f merchantFixture) replaceObjects(payload string, replacements emvqr.Objects) string {
	objects, err := emvqr.DecodePayload(payload)
	require.NoError(f.t, err)
	maps.Copy(objects, replacements)
	payload, err = emvqr.EncodePayload(objects)
	require.NoError(f.t, err)
	return payload
}

func (f merchantFixture) scanPayload(payload string) *apptest.Response {
	return f.maya.Post("/merchants/lookup", merchantsapi.MerchantLookup{Payload: &payload})
}

func (f merchantFixture) buildPurchase(payload string) merchantsapi.PurchaseRequest {
	checkout := apptest.DecodeBody[merchantsapi.Checkout](f.scanPayload(payload))
	return merchantsapi.PurchaseRequest{MerchantCode: checkout.Merchant.Code, AmountMinor: *checkout.AmountMinor, ChargeID: checkout.ChargeID}
}

func (f merchantFixture) payMerchant(user *apptest.User, amountMinor int64) *apptest.Response {
	return user.Pay("/purchases", merchantsapi.PurchaseRequest{MerchantCode: f.code, AmountMinor: amountMinor})
}

func (f merchantFixture) settleMerchant(reference string) *apptest.Response {
	return f.staff.Post("/staff/merchants/"+f.code+"/settlements", merchantsapi.MerchantSettlementRequest{Reference: reference})
}

func (f merchantFixture) getUnsettledMinor() int64 {
	return apptest.DecodeBody[merchantsapi.MerchantAccountPage](f.staff.Get("/staff/merchants?search=cafe+MULLER")).Items[0].UnsettledMinor
}

func TestLookUpMerchant_IgnoresNameInPayload(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	payload := fixture.replaceObjects(fixture.createStaticPayload(), emvqr.Objects{emvqr.IDMerchantName: "CITY HOSPITAL"})

	actual := apptest.DecodeBody[merchantsapi.Checkout](fixture.scanPayload(payload))

	require.Equal(t, "Café Müller", actual.Merchant.Name)
	require.Nil(t, actual.AmountMinor)
}

func TestLookUpMerchant_FindsAccountAmongOtherNetworks(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	accounts := emvqr.Objects{"26": "0011com.example010242", "41": "0012APP.TIDEWIRE0108" + fixture.code}

	fixture.scanPayload(fixture.replaceObjects(fixture.createStaticPayload(), accounts) + "\n").RequireStatus(http.StatusOK)
}

func TestLookUpMerchant_NamesCauseOfRejection(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	static, dynamic := fixture.createStaticPayload(), fixture.createDynamicPayload()

	for payload, expectedCode := range map[string]string{
		static[:len(static)-1]: "qr_code_malformed",
		fixture.replaceObjects(static, emvqr.Objects{emvqr.IDCurrency: "840"}):              "qr_code_malformed",
		fixture.replaceObjects(static, emvqr.Objects{emvqr.IDInitiationMethod: "12"}):       "qr_code_malformed",
		fixture.replaceObjects(dynamic, emvqr.Objects{emvqr.IDAmount: "1.25"}):              "qr_code_malformed",
		fixture.replaceObjects(static, emvqr.Objects{"26": "0011com.example010242"}):        "qr_code_other_network",
		fixture.replaceObjects(static, emvqr.Objects{"26": "0012app.tidewire010800000000"}): "merchant_not_found",
	} {
		fixture.scanPayload(payload).RequireProblem(expectedCode)
	}
}

func TestLookUpMerchant_RejectsPaidDynamicCode(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	payload := fixture.createDynamicPayload()
	fixture.maya.Pay("/purchases", fixture.buildPurchase(payload)).RequireStatus(http.StatusCreated)

	fixture.scanPayload(payload).RequireProblem("qr_code_already_paid")
}

func TestCreatePurchase_CompletesForTwentyConcurrentUsers(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	payers := make([]*apptest.User, 20)
	for index := range payers {
		payers[index] = fixture.server.CreateUser("Payer", money.New(money.EUR, 10_00))
	}

	responses := apptest.RunConcurrently(len(payers), func(index int) *apptest.Response { return fixture.payMerchant(payers[index], 6_40) })

	require.Equal(t, map[string]int{"ok": 20}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 128_00, fixture.getUnsettledMinor())
}

func TestCreatePurchase_PaysStaticCodeWithAmountRepeatedly(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := fixture.buildPurchase(fixture.createPayload(merchantsapi.MerchantQRCodeRequest{AmountMinor: new(int64(3_20))}))

	fixture.maya.Pay("/purchases", purchase)
	fixture.maya.Pay("/purchases", purchase)

	require.EqualValues(t, 93_60, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestCreatePurchase_PaysDynamicCodeOnce(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := fixture.buildPurchase(fixture.createDynamicPayload())

	responses := apptest.RunConcurrently(5, func(int) *apptest.Response { return fixture.maya.Pay("/purchases", purchase) })

	require.Equal(t, map[string]int{"ok": 1, "qr_code_already_paid": 4}, apptest.CountOutcomes(responses))
	require.EqualValues(t, 87_50, fixture.maya.GetBalanceMinor(money.EUR))
}

func TestCreatePurchase_FailureLeavesDynamicCodePayable(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := fixture.buildPurchase(fixture.createDynamicPayload())
	fixture.server.CreateUser("Leo").Pay("/purchases", purchase).RequireProblem("insufficient_funds")

	fixture.maya.Pay("/purchases", purchase).RequireStatus(http.StatusCreated)
}

func TestCreatePurchase_RecordsMerchantNameAndChargeNote(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := fixture.buildPurchase(fixture.createDynamicPayload())

	actual := apptest.DecodeBody[walletapi.Transaction](fixture.maya.Pay("/purchases", purchase))

	require.Equal(t, []string{"Café Müller", "Table 4"}, []string{*actual.Title, *actual.Note})
}

func TestCreatePurchase_RejectsDynamicCodeWithAnotherAmount(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := fixture.buildPurchase(fixture.createDynamicPayload())
	purchase.AmountMinor = 1

	fixture.maya.Pay("/purchases", purchase).RequireProblem("qr_code_malformed")
}

func TestCreatePurchase_RejectsDynamicCodeOfAnotherMerchant(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := fixture.buildPurchase(fixture.createDynamicPayload())
	purchase.MerchantCode = fixture.createMerchant("Kiosk")

	fixture.maya.Pay("/purchases", purchase).RequireProblem("qr_code_malformed")
}

func TestCreatePurchase_RejectsExpiredDynamicCode(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := fixture.buildPurchase(fixture.createDynamicPayload())

	fixture.server.Clock.Advance(time.Minute)

	fixture.maya.Pay("/purchases", purchase).RequireProblem("qr_code_expired")
}

func TestCreatePurchase_RejectsSuspendedMerchant(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)

	fixture.staff.Patch("/staff/merchants/"+fixture.code, merchantsapi.MerchantUpdate{IsSuspended: true}).RequireStatus(http.StatusOK)

	fixture.payMerchant(fixture.maya, 1_00).RequireProblem("merchant_suspended")
}

func TestSettleMerchant_PaysBalanceOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	fixture.payMerchant(fixture.maya, 6_40)

	responses := apptest.RunConcurrently(4, func(index int) *apptest.Response { return fixture.settleMerchant(fmt.Sprint("W", index)) })

	require.Equal(t, map[string]int{"ok": 1, "nothing_to_settle": 3}, apptest.CountOutcomes(responses))
	require.Zero(t, fixture.getUnsettledMinor())
}

func TestSettleMerchant_RepeatedReferenceNamesFirstAmount(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	fixture.payMerchant(fixture.maya, 6_40)
	fixture.settleMerchant("W1")
	fixture.payMerchant(fixture.maya, 2_00)

	actual := fixture.settleMerchant("W1").RequireProblem("already_settled")

	require.Contains(t, actual.Detail, "6.40 EUR")
	require.EqualValues(t, 2_00, fixture.getUnsettledMinor())
}

func TestSettleMerchant_DeductsPurchaseReversedAfterSettlement(t *testing.T) {
	t.Parallel()
	fixture := newMerchantFixture(t)
	purchase := apptest.DecodeBody[walletapi.Transaction](fixture.payMerchant(fixture.maya, 6_40))
	fixture.settleMerchant("W1")
	fixture.staff.ReverseTransaction(purchase.ID)
	fixture.payMerchant(fixture.maya, 10_00)

	actual := apptest.DecodeBody[merchantsapi.MerchantSettlement](fixture.settleMerchant("W2"))

	require.Equal(t, money.New(money.EUR, 3_60), actual.Amount)
}
