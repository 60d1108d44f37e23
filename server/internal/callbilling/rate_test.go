package callbilling_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/money"
)

var dollarRates = []callbilling.Rate{{Prefix: "63", Destination: "Philippines", PerMinuteMinor: 13, Currency: money.USD}}

func newRate(prefix, destination string, perMinuteMinor int64) callbilling.Rate {
	return callbilling.Rate{Prefix: prefix, Destination: destination, PerMinuteMinor: perMinuteMinor, Currency: money.EUR}
}

func newServerWithRates(t *testing.T) *apptest.Server {
	t.Helper()
	server := apptest.NewServer(t)
	require.NoError(t, server.App.CallBilling.ReplaceRates(t.Context(), []callbilling.Rate{
		newRate("1", "United States", 1),
		newRate("1876", "Jamaica", 25),
		newRate("63", "Philippines", 12),
		newRate("63917", "Philippines mobile", 15),
		newRate("63918", "Philippines mobile", 15),
		newRate("8816", "Iridium", 6_00),
		newRate("90", "Türkiye", 5),
	}))
	return server
}

func lookUpRate(user *apptest.User, phoneNumber string) *apptest.Response {
	return user.Post("/call-rates/lookup", callbillingapi.CallRateLookup{PhoneNumber: phoneNumber})
}

func listPrefixes(page callbillingapi.CallRatePage) []string {
	prefixes := []string{}
	for _, rate := range page.Items {
		prefixes = append(prefixes, rate.Prefix)
	}
	return prefixes
}

func TestLookUpCallRate_SelectsLongestPrefix(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya")

	for phoneNumber, expectedPrefix := range map[string]string{
		"+639175550142": "63917", "+63255500142": "63", "+6391": "63", "+18765550100": "1876", "+12025550100": "1",
	} {
		require.Equal(t, expectedPrefix, apptest.DecodeBody[callbillingapi.CallRate](lookUpRate(maya, phoneNumber)).Prefix)
	}
}

func TestLookUpCallRate_NamesCountryOfPrefix(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya")

	for phoneNumber, expectedCountry := range map[string]*string{"+63": new("PH"), "+1876": new("JM"), "+1": new("US"), "+8816": nil} {
		require.Equal(t, expectedCountry, apptest.DecodeBody[callbillingapi.CallRate](lookUpRate(maya, phoneNumber)).Country, phoneNumber)
	}
}

func TestLookUpCallRate_RejectsNumberWithoutRate(t *testing.T) {
	t.Parallel()

	lookUpRate(newServerWithRates(t).CreateUser("Maya"), "+442079460123").RequireProblem("call_rate_not_found")
}

func TestSearchCallRates_MatchesNameOrNumber(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya")

	for query, expectedPrefixes := range map[string][]string{
		"PHILIP": {"63", "63917"}, "turk": {"90"}, "+63": {"63", "63917"}, "0063 918 555": {"63918"}, "%": {},
	} {
		page := apptest.DecodeBody[callbillingapi.CallRatePage](maya.Get("/call-rates?query=" + url.QueryEscape(query)))
		require.Equal(t, expectedPrefixes, listPrefixes(page), query)
	}
}

func TestSearchCallRates_PagesByDestination(t *testing.T) {
	t.Parallel()
	maya := newServerWithRates(t).CreateUser("Maya")

	firstPage := apptest.DecodeBody[callbillingapi.CallRatePage](maya.Get("/call-rates?limit=4"))
	lastPage := apptest.DecodeBody[callbillingapi.CallRatePage](maya.Get("/call-rates?limit=4&cursor=" + *firstPage.NextCursor))

	require.Equal(t, []string{"8816", "1876", "63", "63917"}, listPrefixes(firstPage))
	require.Equal(t, []string{"90", "1"}, listPrefixes(lastPage))
	require.Nil(t, lastPage.NextCursor)
}

func TestReplaceRates_UpdatesAndRemovesRates(t *testing.T) {
	t.Parallel()
	server := newServerWithRates(t)

	require.NoError(t, server.App.CallBilling.ReplaceRates(t.Context(), dollarRates))

	page := apptest.DecodeBody[callbillingapi.CallRatePage](server.CreateUser("Maya").Get("/call-rates"))
	expected := callbillingapi.CallRate{Prefix: "63", Destination: "Philippines", Country: new("PH"), PerMinuteMinor: 13, Currency: money.USD}
	require.Equal(t, []callbillingapi.CallRate{expected}, page.Items)
}

func TestReplaceRates_RejectsCurrencyChangeWhileCreditIsHeld(t *testing.T) {
	t.Parallel()
	server := newServerWithRates(t)
	buyCredit(server.CreateUser("Maya", money.New(money.EUR, 1)), money.New(money.EUR, 1)).RequireStatus(http.StatusCreated)

	err := server.App.CallBilling.ReplaceRates(t.Context(), dollarRates)

	require.ErrorIs(t, err, callbilling.ErrCurrencyMismatch)
}
