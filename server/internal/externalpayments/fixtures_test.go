package externalpayments_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

const (
	wallet     = ledger.KindWallet
	clearing   = ledger.KindProviderClearing
	settlement = ledger.KindSettlement
	fees       = ledger.KindFees
)

var initialTotals = apptest.AccountTotals{wallet: 500_00, settlement: -500_00}

// fixture has one user with 500.00 EUR and a card. Each of its payments is 100.00 EUR.
type fixture struct {
	*apptest.ProviderServer
	maya   *apptest.User
	cardID uuid.UUID
}

func newFixture(t *testing.T, clientOptions ...func(*provider.Config)) fixture {
	t.Helper()
	server := apptest.NewProviderServer(t, clientOptions...)
	maya := server.CreateUser("Maya", money.New(money.EUR, 500_00))
	return fixture{server, maya, server.LinkCard(maya, fakeprovider.CardVisa)}
}

func (f fixture) buildCardRequest() fundingapi.FundingRequest {
	return fundingapi.FundingRequest{Country: "DE", Channel: "card", MethodID: &f.cardID, Currency: money.EUR, AmountMinor: 100_00, FeeMinor: 50}
}

func (f fixture) createTopUp() walletapi.Transaction {
	return apptest.DecodeBody[walletapi.Transaction](f.maya.Pay("/top-ups", f.buildCardRequest()))
}

func (f fixture) createCashOut() walletapi.Transaction {
	return apptest.DecodeBody[walletapi.Transaction](f.maya.Pay("/cash-outs", f.buildCardRequest()))
}

func (f fixture) createPickup() walletapi.Transaction {
	request := f.buildCardRequest()
	request.Channel, request.Beneficiary = "cash", &fundingapi.Beneficiary{Name: "Rosa Santos"}
	return apptest.DecodeBody[walletapi.Transaction](f.maya.Pay("/cash-outs", request))
}

func (f fixture) payBill() walletapi.Transaction {
	f.CreateStaff().Import("billers", "code,name,category,country,currency,min_amount,max_amount,fields\n"+
		"B1,Nordwind,gas,DE,EUR,1,1000,account:digits:4:4:Account:Konto").RequireStatus(http.StatusOK)
	biller := apptest.DecodeBody[billsapi.BillerCatalogue](f.maya.Get("/billers")).Items[0]
	return apptest.DecodeBody[walletapi.Transaction](f.maya.Pay("/bill-payments", billsapi.BillPaymentRequest{
		BillerID: biller.ID, FieldValues: map[string]string{"account": "4471"}, Currency: money.EUR, AmountMinor: 100_00,
	}))
}

func (f fixture) reloadTransaction(transaction walletapi.Transaction) walletapi.Transaction {
	return apptest.DecodeBody[walletapi.Transaction](f.maya.Get("/transactions/" + transaction.ID.String()))
}

func (f fixture) runStatusLookup() {
	f.Clock.Advance(time.Minute)
	f.RunJob("resolve_pending_payments")
}

func formatPaymentPath(transaction walletapi.Transaction) string {
	return "/external-payments/" + transaction.SubjectID.String()
}
