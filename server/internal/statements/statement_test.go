package statements_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/statementsapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const (
	januaryQuery  = "?currency=EUR&firstDate=2027-01-01&lastDate=2027-01-31"
	februaryQuery = "?currency=EUR&firstDate=2027-02-01&lastDate=2027-02-28"
)

// februaryStart is midnight in Berlin, the time zone of every test user.
var februaryStart = time.Date(2027, time.January, 31, 23, 0, 0, 0, time.UTC)

// createUsers gives Maya a top-up of 100.00 EUR on 2027-01-08.
func createUsers(t *testing.T) (server *apptest.Server, maya, leo *apptest.User) {
	t.Helper()
	server = apptest.NewServer(t)
	return server, server.CreateUser("Maya", money.New(money.EUR, 10000)), server.CreateUser("Leo")
}

func sendEuros(sender, recipient *apptest.User, amountMinor int64) walletapi.Transaction {
	return apptest.DecodeBody[walletapi.Transaction](sender.SendMoney(recipient, money.New(money.EUR, amountMinor)))
}

// exchangeToYen debits 10.00 EUR and a fee of 0.04 EUR.
func exchangeToYen(user *apptest.User) {
	quote := user.CreateQuote(money.EUR, money.New(money.JPY, 1600))
	user.Pay("/exchanges", transfersapi.ExchangeRequest{QuoteID: quote.ID}).RequireStatus(http.StatusCreated)
}

func reverseTransaction(t *testing.T, server *apptest.Server, user *apptest.User, transaction walletapi.Transaction) {
	t.Helper()
	stored, err := server.App.Ledger.GetTransaction(t.Context(), user.ID, transaction.ID)
	require.NoError(t, err)
	require.NoError(t, server.App.Ledger.Reverse(t.Context(), *stored.PostingID))
}

func exportRecords(t *testing.T, user *apptest.User, query string) [][]string {
	t.Helper()
	response := user.Get("/statement/csv" + query)
	response.RequireStatus(http.StatusOK)
	records, err := csv.NewReader(strings.NewReader(string(response.Body))).ReadAll()
	require.NoError(t, err)
	return records[1:]
}

// exportAmounts returns the type, amount and balance of each record.
func exportAmounts(t *testing.T, user *apptest.User, query string) (lines []string) {
	t.Helper()
	for _, record := range exportRecords(t, user, query) {
		lines = append(lines, record[2]+"|"+record[7]+"|"+record[9])
	}
	return lines
}

func TestExport_IncludesFeeInAmount(t *testing.T) {
	t.Parallel()
	_, maya, _ := createUsers(t)
	exchangeToYen(maya)

	require.Contains(t, exportAmounts(t, maya, januaryQuery), "Exchange|-10.04|89.96")
}

func TestExport_OmitsFailedPayment(t *testing.T) {
	t.Parallel()
	_, maya, leo := createUsers(t)
	maya.SendMoney(leo, money.New(money.EUR, 99999)).RequireProblem("insufficient_funds")

	require.Equal(t, []string{"Opening balance||0.00", "Top-up|100.00|100.00", "Closing balance||100.00"}, exportAmounts(t, maya, januaryQuery))
}

func TestExport_ListsReversalOnItsOwnDate(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	januaryTransfer := sendEuros(maya, leo, 3000)
	server.Clock.SetTime(februaryStart)
	reverseTransaction(t, server, maya, januaryTransfer)

	require.Equal(t, []string{"Opening balance||0.00", "Top-up|100.00|100.00", "Sent|-30.00|70.00", "Closing balance||70.00"},
		exportAmounts(t, maya, januaryQuery))
	require.Equal(t, []string{"Opening balance||70.00", "Reversal: Sent|30.00|100.00", "Closing balance||100.00"},
		exportAmounts(t, maya, februaryQuery))
}

func TestExport_UsesExponentOfCurrency(t *testing.T) {
	t.Parallel()
	user := apptest.NewServer(t).CreateUser("Maya", money.New(money.JPY, 1600), money.New(money.KWD, 12340))

	require.Contains(t, exportAmounts(t, user, strings.Replace(januaryQuery, "EUR", "JPY", 1)), "Top-up|1600|1600")
	require.Contains(t, exportAmounts(t, user, strings.Replace(januaryQuery, "EUR", "KWD", 1)), "Top-up|12.340|12.340")
}

func TestExport_KeepsNameAndNoteAsText(t *testing.T) {
	t.Parallel()
	server, _, leo := createUsers(t)
	sender := server.CreateUser("=Rosa", money.New(money.EUR, 100))
	transfer := apptest.NewTransferRequest(leo, money.New(money.EUR, 100))
	transfer.Note = new(`=SUM(1, "2")`)
	sender.Pay("/transfers", transfer).RequireStatus(http.StatusCreated)

	record := exportRecords(t, leo, januaryQuery)[1]

	require.Equal(t, []string{"2027-01-08", "13:00:00", "Received", "'=Rosa", `'=SUM(1, "2")`}, record[:5])
}

func TestExport_UsesGermanSeparators(t *testing.T) {
	t.Parallel()
	_, maya, _ := createUsers(t)
	maya.Patch("/me", map[string]string{"language": "de"}).RequireStatus(http.StatusOK)

	content := string(maya.Get("/statement/csv" + februaryQuery).Body)

	require.Equal(t, "\uFEFFDatum;Uhrzeit;Art;Beschreibung;Notiz;Referenz;Währung;Betrag;Enthaltene Gebühr;Saldo\r\n"+
		"2027-02-01;;Anfangssaldo;;;;EUR;;;100,00\r\n2027-02-28;;Endsaldo;;;;EUR;;;100,00\r\n", content)
}

func TestGetSummary_EndsAtLocalMidnight(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	server.Clock.SetTime(februaryStart.Add(-time.Microsecond))
	sendEuros(maya, leo, 3000)
	server.Clock.SetTime(februaryStart)
	sendEuros(maya, leo, 500)

	actual := apptest.DecodeBody[statementsapi.StatementSummary](maya.Get("/statement" + januaryQuery))

	require.Equal(t, statementsapi.StatementSummary{CreditTotalMinor: 10000, DebitTotalMinor: 3000, ClosingBalanceMinor: 7000, RowCount: 2}, actual)
}

func TestGetSummary_RejectsReversedPeriod(t *testing.T) {
	t.Parallel()
	_, maya, _ := createUsers(t)

	maya.Get("/statement?currency=EUR&firstDate=2027-01-02&lastDate=2027-01-01").RequireProblem("statement_period_invalid")
}

func TestGetSpending_GroupsByLocalMonthAndType(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	sendEuros(maya, leo, 3000)
	sendEuros(maya, leo, 250)
	server.Clock.SetTime(februaryStart)
	sendEuros(maya, leo, 500)

	months := apptest.DecodeBody[statementsapi.SpendingHistory](maya.Get("/spending?currency=EUR&lastMonth=2027-02")).Months

	require.Equal(t, "2026-09", months[0].Month)
	require.Equal(t, []statementsapi.MonthlySpending{
		{Month: "2027-01", TotalMinor: 3250, Types: []statementsapi.TypeSpending{{Type: "transfer_out", TotalMinor: 3250, PaymentCount: 2}}},
		{Month: "2027-02", TotalMinor: 500, Types: []statementsapi.TypeSpending{{Type: "transfer_out", TotalMinor: 500, PaymentCount: 1}}},
	}, months[4:])
}

func TestGetSpending_OmitsExchangesFailuresAndReversals(t *testing.T) {
	t.Parallel()
	server, maya, leo := createUsers(t)
	exchangeToYen(maya)
	maya.SendMoney(leo, money.New(money.EUR, 99999)).RequireProblem("insufficient_funds")
	reverseTransaction(t, server, maya, sendEuros(maya, leo, 3000))

	months := apptest.DecodeBody[statementsapi.SpendingHistory](maya.Get("/spending?currency=EUR&lastMonth=2027-01")).Months

	require.Empty(t, months[5].Types)
}
