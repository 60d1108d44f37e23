package funding_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/api/systemapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

// fixture has one user with 5,000.00 EUR and a card.
type fixture struct {
	*apptest.ProviderServer
	maya   *apptest.User
	cardID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.NewProviderServer(t)
	maya := server.CreateUser("Maya", money.New(money.EUR, 5000_00))
	return fixture{server, maya, server.LinkCard(maya, fakeprovider.CardVisa)}
}

func (f fixture) buildCardRequest(amountMinor, feeMinor int64) fundingapi.FundingRequest {
	return fundingapi.FundingRequest{Country: "DE", Channel: "card", MethodID: &f.cardID, Currency: money.EUR, AmountMinor: amountMinor, FeeMinor: feeMinor}
}

func TestTopUp_KeepsThreeDecimalsOfKWD(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.buildCardRequest(12_340, 0)
	request.Country, request.Currency = "KW", money.KWD

	f.maya.Pay("/top-ups", request).RequireStatus(http.StatusCreated)

	require.Equal(t, money.New(money.KWD, 12_340), f.Provider.ListPayments()[0].Amount)
	require.EqualValues(t, 12_340, f.maya.GetBalanceMinor(money.KWD))
}

func TestTopUp_ChargesRoundedUpFeeOnTop(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.maya.Pay("/top-ups", f.buildCardRequest(10_01, 6)).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 10_07, f.Provider.ListPayments()[0].Amount.AmountMinor)
	require.EqualValues(t, 5010_01, f.maya.GetBalanceMinor(money.EUR))
}

func TestTopUp_RepeatedKeyChargesCardOnce(t *testing.T) {
	t.Parallel()
	f, key := newFixture(t), uuid.New()

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response {
		return f.maya.PayWithKey(key, "/top-ups", f.buildCardRequest(1500_00, 7_50))
	})

	require.Equal(t, map[string]int{"ok": 4}, apptest.CountOutcomes(responses))
	require.Len(t, f.Provider.ListPayments(), 1)
	require.EqualValues(t, 6500_00, f.maya.GetBalanceMinor(money.EUR))
}

func TestTopUp_RejectsFrozenUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.App.Ledger.FreezeUser(t.Context(), f.maya.ID, ledger.FreezeSourceUser))

	f.maya.Pay("/top-ups", f.buildCardRequest(100_00, 50)).RequireProblem("account_frozen")
}

func TestTopUp_RejectsExpiredCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.SetTime(time.Date(2029, time.February, 1, 0, 0, 0, 0, time.UTC))

	f.maya.Pay("/top-ups", f.buildCardRequest(100_00, 50)).RequireProblem("method_not_active")
}

func TestTopUp_RejectsCardOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateUser("Leo").Pay("/top-ups", f.buildCardRequest(100_00, 50)).RequireProblem("not_found")
}

func TestTopUp_IsUnavailableWithoutProvider(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	maya.Pay("/top-ups", fixture{}.buildCardRequest(100_00, 50)).RequireProblem("feature_unavailable")
}

func TestGetConfig_ReportsMissingProvider(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	require.False(t, apptest.DecodeBody[systemapi.PublicConfig](maya.Get("/config")).Features.PaymentProvider)
}

func TestCashOut_RejectsInvalidRequestBeforeCallingProvider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	type request = fundingapi.FundingRequest
	for _, testCase := range []struct {
		expectedCode string
		modify       func(*request)
	}{
		{"country_not_supported", func(r *request) { r.Country = "BR" }},
		{"channel_not_offered", func(r *request) { r.Country, r.Channel = "FR", "cash" }},
		{"channel_not_offered", func(r *request) { r.Country, r.Channel = "US", "cash" }},
		{"funding_fee_changed", func(r *request) { r.FeeMinor = 49 }},
		{"insufficient_funds", func(r *request) { r.Currency = money.USD }},
		{"invalid_request", func(r *request) { r.MethodID = nil }},
		{"invalid_request", func(r *request) { r.Channel = "ewallet" }},
		{"invalid_request", func(r *request) { r.Channel = "cash" }},
		{"invalid_request", func(r *request) { r.Channel, r.Beneficiary = "cash", &fundingapi.Beneficiary{Name: " "} }},
		{"bank_account_invalid", func(r *request) { r.Channel, r.Beneficiary = "bank", &fundingapi.Beneficiary{Name: "Maya"} }},
	} {
		body := f.buildCardRequest(100_00, 50)
		testCase.modify(&body)

		f.maya.Pay("/cash-outs", body).RequireProblem(testCase.expectedCode)
	}
	require.Empty(t, f.Provider.ListPayments())
}

func TestCashOut_RefundsConversionAtOriginalRate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	quote := f.maya.CreateQuote(money.EUR, money.New(money.PHP, 5050_00))
	pickup := apptest.DecodeBody[walletapi.Transaction](f.maya.Pay("/cash-outs", fundingapi.FundingRequest{
		Country: "PH", Channel: "cash", Currency: money.PHP, AmountMinor: 5000_00, FeeMinor: 50_00,
		Beneficiary: &fundingapi.Beneficiary{Name: "Rosa"}, QuoteID: &quote.ID,
	}))
	require.EqualValues(t, 4920_05, f.maya.GetBalanceMinor(money.EUR))
	f.SetRate(money.PHP, "70")

	f.Provider.SetPaymentStatus(*pickup.SubjectID, provider.StatusExpired, "")

	require.EqualValues(t, 5000_00, f.maya.GetBalanceMinor(money.EUR))
	require.Empty(t, f.SumAccounts(money.PHP))
}
