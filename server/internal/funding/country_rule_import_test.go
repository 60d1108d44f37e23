package funding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const ruleHeader = "Country;Currency;Time zone;Topup methods;Cashout methods;Daily limit;Fee percent\n"

func listRules(client apptest.Client, path string) map[string]fundingapi.CountryRule {
	rules := map[string]fundingapi.CountryRule{}
	for _, rule := range apptest.DecodeBody[fundingapi.CountryRuleList](client.Get(path)).Items {
		rules[rule.Country] = rule
	}
	return rules
}

func TestImportCountryRules_UpdatesOnlyListedCountry(t *testing.T) {
	t.Parallel()
	staff := apptest.NewProviderServer(t).CreateStaff()

	staff.Import("country-rules", ruleHeader+"de;EUR;Europe/Berlin;Card, Bank;none;1.500,50;0").RequireStatus(http.StatusOK)

	rules := listRules(staff.Client, "/staff/country-rules")
	require.Len(t, rules, 14)
	require.Equal(t, money.New(money.EUR, 1500_50), rules["DE"].DailyLimit)
	require.Equal(t, "0", rules["DE"].FeePercent)
	require.Equal(t, []fundingapi.FundingChannel{"card", "bank"}, rules["DE"].TopUpChannels)
	require.Empty(t, rules["DE"].CashOutChannels)
}

func TestImportCountryRules_ClosesCountryWithoutMethods(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.CreateStaff().Import("country-rules", ruleHeader+"DE;EUR;Europe/Berlin;none;none;2000;0,5").RequireStatus(http.StatusOK)

	require.NotContains(t, listRules(f.maya.Client, "/country-rules"), "DE")
	f.maya.Pay("/top-ups", f.buildCardRequest(100_00, 50)).RequireProblem("country_not_supported")
}

func TestImportCountryRules_NamesEachInvalidColumn(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).CreateStaff().Import("country-rules", ruleHeader+"DE;EUR;Berlin;cheque;;0;0,00001")

	response.RequireProblem("invalid_import_file")
	for _, column := range []string{"time_zone", "topup_methods", "cashout_methods", "daily_limit", "fee_percent"} {
		require.Contains(t, string(response.Body), `"column":"`+column+`"`)
	}
}
