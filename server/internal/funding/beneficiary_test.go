package funding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/provider"
)

func (f fixture) createCashOut(channel fundingapi.FundingChannel, beneficiary fundingapi.Beneficiary) {
	request := f.buildCardRequest(100_00, 50)
	request.Channel, request.Beneficiary = channel, &beneficiary
	f.maya.Pay("/cash-outs", request).RequireStatus(http.StatusCreated)
}

func listRecentBeneficiaries(user *apptest.User) []fundingapi.RecentBeneficiary {
	return apptest.DecodeBody[fundingapi.RecentBeneficiaryList](user.Get("/recent-beneficiaries")).Items
}

func TestListRecentBeneficiaries_ReturnsLatestOfEachChannel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	accountHolder := fundingapi.Beneficiary{Name: "Maya", AccountNumber: "DE89370400440532013000"}
	f.createCashOut("bank", accountHolder)
	f.createCashOut("cash", fundingapi.Beneficiary{Name: "Leo"})
	f.createCashOut("cash", fundingapi.Beneficiary{Name: "Rosa"})

	require.Equal(t, []fundingapi.RecentBeneficiary{
		{Country: "DE", Channel: "bank", Beneficiary: accountHolder},
		{Country: "DE", Channel: "cash", Beneficiary: fundingapi.Beneficiary{Name: "Rosa"}},
	}, listRecentBeneficiaries(f.maya))
}

func TestListRecentBeneficiaries_OmitsDeclinedCashOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Provider.SetBehavior(fakeprovider.Behavior{Status: provider.StatusDeclined})
	f.createCashOut("cash", fundingapi.Beneficiary{Name: "Rosa"})

	require.Empty(t, listRecentBeneficiaries(f.maya))
}

func TestListRecentBeneficiaries_OmitsOtherUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createCashOut("cash", fundingapi.Beneficiary{Name: "Rosa"})

	require.Empty(t, listRecentBeneficiaries(f.CreateUser("Leo")))
}
