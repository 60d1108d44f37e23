package main

import (
	"bytes"
	"image/png"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database/maintenance"
)

// commandFixture runs the CLI against a server on a loopback port.
type commandFixture struct {
	t           *testing.T
	server      *apptest.Server
	environment map[string]string
}

func newCommandFixture(t *testing.T) commandFixture {
	return connectCommand(t, apptest.NewServer(t))
}

func connectCommand(t *testing.T, server *apptest.Server) commandFixture {
	server.CreateStaff()
	return commandFixture{t, server, map[string]string{serverURLVariable: "http://" + server.Listen(), tokenVariable: fixtures.StaffTokenSecret}}
}

func (f commandFixture) executeCommand(arguments ...string) (string, error) {
	var output bytes.Buffer
	command := newRootCommand(func(name string) string { return f.environment[name] }, &output)
	command.SetArgs(arguments)
	command.SetOut(io.Discard)
	command.SetErr(io.Discard)
	err := command.ExecuteContext(f.t.Context())
	return strings.TrimSpace(output.String()), err
}

func (f commandFixture) requireOutput(arguments ...string) string {
	f.t.Helper()
	output, err := f.executeCommand(arguments...)
	require.NoError(f.t, err)
	return output
}

func (f commandFixture) writeFile(content string) string {
	path := filepath.Join(f.t.TempDir(), "import.csv")
	require.NoError(f.t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func (f commandFixture) createMerchant() string {
	return f.requireOutput("merchants", "create", "Kiosk", "--city", "Berlin", "--country", "de", "--currency", "eur")
}

func TestImportCommand_DryRunPrintsParsedRows(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)

	actual := fixture.requireOutput("rates", "import", "--dry-run", fixture.writeFile("Currency;Units per EUR\nusd;1,10"))

	require.Equal(t, "ROW  CURRENCY  UNITS_PER_EUR\n2    USD       1.1", actual)
}

func TestImportCommand_NamesRowAndColumnOfError(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)

	_, err := fixture.executeCommand("rates", "import", fixture.writeFile("currency,units_per_eur\nUSD,abc"))

	require.ErrorContains(t, err, `row 2, column units_per_eur: "abc" is not a number`)
}

func TestCommand_NamesMissingTokenVariable(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	delete(fixture.environment, tokenVariable)

	_, err := fixture.executeCommand("rates", "list")

	require.ErrorContains(t, err, "TIDEWIRE_STAFF_TOKEN is not set")
}

func TestCommand_RejectsRedirect(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	proxy := httptest.NewServer(http.RedirectHandler(fixture.environment[serverURLVariable]+"/staff/imports/rates", http.StatusMovedPermanently))
	defer proxy.Close()

	_, err := fixture.executeCommand("--server", proxy.URL, "rates", "import", fixture.writeFile("currency,units_per_eur\nUSD,1.1"))

	require.ErrorContains(t, err, "server redirects to")
}

func TestBootstrapCommand_PrintsSecretThatGrantsAccess(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	var databaseName string
	require.NoError(t, fixture.server.App.DB.Conn(t.Context()).Raw("SELECT current_database()").Scan(&databaseName).Error)
	databaseURL, err := maintenance.ReplaceDatabaseName(maintenance.GetServerURL(), databaseName)
	require.NoError(t, err)
	fixture.environment["DATABASE_URL"] = databaseURL

	fixture.environment[tokenVariable] = fixture.requireOutput("tokens", "bootstrap", "nina.berg")

	require.Contains(t, fixture.requireOutput("tokens", "list"), "nina.berg")
}

func TestListCommand_AcceptsHandleWithAtSignAndCapitals(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	maya := fixture.server.CreateUser("Maya", money.New(money.EUR, 10_00))

	require.Contains(t, fixture.requireOutput("transactions", "list", "--handle", "@"+strings.ToUpper(maya.Handle)), "10.00 EUR")
}

func TestTokenCommands_GrantAndRevokeAccess(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	fixture.environment[tokenVariable] = fixture.requireOutput("tokens", "create", "nina.berg")

	fixture.requireOutput("tokens", "revoke", "nina.berg")

	_, err := fixture.executeCommand("ledger", "verify")
	require.ErrorContains(t, err, "unauthenticated")
}

func TestListCommand_FollowsCursorUpToLimit(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	for range 103 {
		_, err := fixture.server.App.Merchants.CreateMerchant(t.Context(),
			merchantsapi.MerchantRegistration{Name: "Kiosk", City: "Berlin", Country: "DE", Currency: money.EUR})
		require.NoError(t, err)
	}

	actual := fixture.requireOutput("merchants", "list", "--json", "--limit", "102")

	require.Len(t, strings.Split(actual, "\n"), 102)
}

func TestQRCodeCommand_WritesPNGOfPayablePayload(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	outputPath := filepath.Join(t.TempDir(), "code.png")

	payload := fixture.requireOutput("merchants", "qr", fixture.createMerchant(), "--output", outputPath, "--amount", "84.5", "--single-use")

	response := fixture.server.CreateUser("Maya").Post("/merchants/lookup", merchantsapi.MerchantLookup{Payload: &payload})
	require.EqualValues(t, 84_50, *apptest.DecodeBody[merchantsapi.Checkout](response).AmountMinor)
	content, err := os.ReadFile(outputPath)
	require.NoError(t, err)
	_, err = png.Decode(bytes.NewReader(content))
	require.NoError(t, err)
}

func TestSettleCommand_PrintsAmountToTransfer(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	code := fixture.createMerchant()
	fixture.server.CreateUser("Maya", money.New(money.EUR, 10_00)).Pay("/purchases", merchantsapi.PurchaseRequest{MerchantCode: code, AmountMinor: 6_40})

	actual := fixture.requireOutput("merchants", "settle", code, "--reference", "W2")

	require.Equal(t, "Settled. Transfer 6.40 EUR to Kiosk with reference W2.", actual)
}

func TestLoanCommands_ListAndApproveApplication(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	fixture.requireOutput("loan-offers", "import", "../../dev/samples/loan-offers.csv")
	terms := loansapi.LoanTerms{Currency: money.EUR, PrincipalMinor: 2000_00, TermMonths: 6, AprPercent: "12"}
	loanID := apptest.DecodeBody[loansapi.Loan](fixture.server.CreateUser("Maya").Pay("/loans", terms)).ID.String()

	require.Contains(t, fixture.requireOutput("loans", "list", "--status", "applied"), loanID)
	require.Equal(t, "Approved and paid out 2000.00 EUR.", fixture.requireOutput("loans", "approve", loanID))
}

func TestTransactionCommands_FindAndReverseTransfer(t *testing.T) {
	t.Parallel()
	fixture := newCommandFixture(t)
	maya := fixture.server.CreateUser("Maya", money.New(money.EUR, 10_00))
	transfer := apptest.DecodeBody[walletapi.Transaction](maya.SendMoney(fixture.server.CreateUser("Leo"), money.New(money.EUR, 4_00)))

	require.Contains(t, fixture.requireOutput("transactions", "list", "--handle", maya.Handle), transfer.ID.String())
	fixture.requireOutput("transactions", "reverse", transfer.ID.String(), "--reason", "Sent twice")

	require.EqualValues(t, 10_00, maya.GetBalanceMinor(money.EUR))
}

func TestParseMoney_RejectsDigitGroupsAndExcessDecimals(t *testing.T) {
	t.Parallel()
	for _, amountText := range []string{"1.000", "1,000", "12,50", "-1", "1e3", ""} {
		_, err := parseMoney(amountText, "EUR")

		require.ErrorContains(t, err, "at most 2 decimals", amountText)
	}
}
