package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/money"
)

// newChargebackFixture has a user who owes 70.00 EUR of a top-up, and holds 20.00 EUR.
func newChargebackFixture(t *testing.T) (fixture commandFixture, paymentID string) {
	server := apptest.NewProviderServer(t)
	maya := server.CreateUser("Maya")
	topUp := apptest.DecodeBody[walletapi.Transaction](maya.Pay("/top-ups", fundingapi.FundingRequest{
		Country: "DE", Channel: "card", MethodID: new(server.LinkCard(maya, fakeprovider.CardVisa)),
		Currency: money.EUR, AmountMinor: 100_00, FeeMinor: 50,
	}))
	maya.SendMoney(server.CreateUser("Leo"), money.New(money.EUR, 70_00))
	require.True(t, server.Provider.SetPaymentStatus(*topUp.SubjectID, provider.StatusChargedBack, ""))
	maya.DepositMoney(money.New(money.EUR, 20_00))
	return connectCommand(t, server.Server), topUp.SubjectID.String()
}

func TestListChargebacksCommand_PrintsAmountAndDebt(t *testing.T) {
	t.Parallel()
	fixture, paymentID := newChargebackFixture(t)

	require.Regexp(t, paymentID+`.* 100\.50 EUR +70\.00 EUR`, fixture.requireOutput("chargebacks", "list"))
}

func TestCollectDebtCommand_PrintsRemainingDebt(t *testing.T) {
	t.Parallel()
	fixture, paymentID := newChargebackFixture(t)

	require.Equal(t, "Collected 20.00 EUR. Remaining debt: 50.00 EUR.", fixture.requireOutput("chargebacks", "collect", paymentID))
}

func TestWriteOffDebtCommand_PrintsLoss(t *testing.T) {
	t.Parallel()
	fixture, paymentID := newChargebackFixture(t)

	require.Equal(t, "Wrote off 70.00 EUR.", fixture.requireOutput("chargebacks", "write-off", paymentID, "--reason", "Stolen card"))
}
