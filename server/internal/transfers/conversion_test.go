package transfers_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

func sendByQuote(sender, recipient *apptest.User, quote fxapi.Quote) *apptest.Response {
	request := apptest.NewTransferRequest(recipient, quote.Target)
	request.QuoteID = &quote.ID
	return sender.Pay("/transfers", request)
}

func TestCreateTransfer_ConvertsByQuote(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)

	sent := apptest.DecodeBody[walletapi.Transaction](sendByQuote(maya, leo, maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))))

	require.Equal(t, &walletapi.Conversion{Source: money.New(money.EUR, 10_00), Target: money.New(money.JPY, 1600), Rate: "160"}, sent.Conversion)
	require.EqualValues(t, 10_04, sent.TotalMinor)
	require.EqualValues(t, 89_96, maya.GetBalanceMinor(money.EUR))
	require.EqualValues(t, 1600, leo.GetBalanceMinor(money.JPY))
	require.EqualValues(t, 4, server.GetBalanceMinor(ledger.Account{Kind: ledger.KindFees}, money.EUR))
}

func TestCreateTransfer_PaysQuotedRateWithinHalfPercent(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	quote := maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))
	server.SetRate(money.JPY, "159.2")

	sendByQuote(maya, leo, quote).RequireStatus(http.StatusCreated)

	require.EqualValues(t, 89_96, maya.GetBalanceMinor(money.EUR))
}

func TestCreateTransfer_RejectsMovedRateWithoutFailedTransaction(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	quote := maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))

	for _, rate := range []string{"159.199", "160.801"} {
		server.SetRate(money.JPY, rate)
		sendByQuote(maya, leo, quote).RequireProblem("rate_changed")
	}

	require.Equal(t, walletapi.TransactionTypeTopup, maya.ListTransactions()[0].Type)
}

func TestCreateTransfer_RejectsQuoteAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	quote := maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))
	server.Clock.Advance(5 * time.Minute)

	sendByQuote(maya, leo, quote).RequireProblem("quote_expired")
}

func TestCreateTransfer_UsesQuoteOnce(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)
	quote := maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return sendByQuote(maya, leo, quote) })

	require.Equal(t, map[string]int{"ok": 1, "quote_used": 3}, apptest.CountOutcomes(responses))
}

func TestCreateTransfer_RejectsQuoteForAnotherAmount(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)
	quote := maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))
	quote.Target.AmountMinor = 16_000

	sendByQuote(maya, leo, quote).RequireProblem("quote_mismatch")
}

func TestCreateTransfer_RejectsQuoteOfAnotherUser(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)

	sendByQuote(maya, leo, leo.CreateQuote(money.EUR, money.New(money.JPY, 1600))).RequireProblem("not_found")
}

func TestCreateExchange_RecordsOneTransactionPerCurrency(t *testing.T) {
	t.Parallel()
	_, maya, _ := createUsers(t)
	quote := maya.CreateQuote(money.EUR, money.New(money.JPY, 1600))

	maya.Pay("/exchanges", transfersapi.ExchangeRequest{QuoteID: quote.ID}).RequireStatus(http.StatusCreated)

	var actual []string
	for _, transaction := range maya.ListTransactions()[:2] {
		actual = append(actual, fmt.Sprintf("%s %s %s", transaction.Type, transaction.Direction, money.New(transaction.Currency, transaction.TotalMinor)))
	}
	require.Equal(t, []string{"exchange credit 1600 JPY", "exchange debit 10.04 EUR"}, actual)
	require.EqualValues(t, 1600, maya.GetBalanceMinor(money.JPY))
}

func TestCreateExchange_GainsNothingFromSmallestRoundTrips(t *testing.T) {
	t.Parallel()
	_, maya, _ := createUsers(t, apptest.WithEnvironment("FX_FEE_PERCENT", "0"))
	exchangeMoney := func(source money.Money, target money.Currency) money.Money {
		quote := apptest.DecodeBody[fxapi.Quote](maya.Post("/quotes", fxapi.QuoteRequest{
			SourceCurrency: source.Currency, TargetCurrency: target, FixedSide: "source", AmountMinor: source.AmountMinor,
		}))
		maya.Pay("/exchanges", transfersapi.ExchangeRequest{QuoteID: quote.ID}).RequireStatus(http.StatusCreated)
		return quote.Target
	}

	for amountMinor, expectedMinor := range map[int64]int64{2: 1, 3: 2, 4: 3, 5: 5} {
		returned := exchangeMoney(exchangeMoney(money.New(money.EUR, amountMinor), money.JPY), money.EUR)

		require.Equal(t, expectedMinor, returned.AmountMinor)
	}
	require.EqualValues(t, 99_97, maya.GetBalanceMinor(money.EUR))
}
