package fx_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func newQuoteRequest(source, target money.Currency, fixedSide fxapi.FixedSide, amountMinor int64) fxapi.QuoteRequest {
	return fxapi.QuoteRequest{SourceCurrency: source, TargetCurrency: target, FixedSide: fixedSide, AmountMinor: amountMinor}
}

func TestCreateQuote_RoundsCreditDownAndDebitUp(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for request, expected := range map[fxapi.QuoteRequest]string{
		newQuoteRequest(money.EUR, money.JPY, "source", 10_00):  "10.00 EUR at 160 = 1600 JPY, fee 4, total 1004",
		newQuoteRequest(money.EUR, money.PHP, "source", 250_00): "250.00 EUR at 63.42 = 15855.00 PHP, fee 100, total 25100",
		newQuoteRequest(money.EUR, money.JPY, "source", 1):      "0.01 EUR at 160 = 1 JPY, fee 1, total 2",
		newQuoteRequest(money.EUR, money.JPY, "target", 1601):   "10.01 EUR at 160 = 1601 JPY, fee 5, total 1006",
		newQuoteRequest(money.USD, money.JPY, "source", 100_00): "100.00 USD at 147.874 = 14787 JPY, fee 40, total 10040",
		newQuoteRequest(money.JPY, money.KWD, "source", 10_000): "10000 JPY at 0.00207812 = 20.781 KWD, fee 40, total 10040",
	} {
		quote := apptest.DecodeBody[fxapi.Quote](maya.Post("/quotes", request))

		actual := fmt.Sprintf("%s at %s = %s, fee %d, total %d", quote.Source, quote.Rate, quote.Target, quote.FeeMinor, quote.TotalMinor)
		require.Equal(t, expected, actual)
	}
}

func TestCreateQuote_UsesConfiguredFee(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t, apptest.WithEnvironment("FX_FEE_PERCENT", "1.5")).CreateUser("Maya")

	require.EqualValues(t, 15, maya.CreateQuote(money.EUR, money.New(money.JPY, 1600)).FeeMinor)
}

func TestCreateQuote_RejectsUnconvertibleRequests(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for request, expectedCode := range map[fxapi.QuoteRequest]string{
		newQuoteRequest(money.JPY, money.EUR, "source", 1):                    "amount_too_small",
		newQuoteRequest(money.EUR, money.PHP, "source", money.MaxAmountMinor): "amount_too_large",
		newQuoteRequest(money.EUR, money.EUR, "source", 10_00):                "invalid_request",
	} {
		maya.Post("/quotes", request).RequireProblem(expectedCode)
	}
}

func TestCreateQuote_IsLimitedTo300PerUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	request := newQuoteRequest(money.EUR, money.JPY, "source", 10_00)
	for range 300 {
		maya.Post("/quotes", request).RequireStatus(http.StatusCreated)
	}

	maya.Post("/quotes", request).RequireProblem("rate_limited")
	leo.Post("/quotes", request).RequireStatus(http.StatusCreated)
}

func TestGetExchangeRate_RejectsOutdatedRate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("FX_MAX_RATE_AGE", "1h"))
	maya := server.CreateUser("Maya")
	server.Clock.Advance(time.Hour + time.Second)
	server.SetRate(money.USD, "1.1")

	maya.Get("/rates/EUR/USD").RequireStatus(http.StatusOK)
	maya.Get("/rates/USD/JPY").RequireProblem("rate_unavailable")
}
