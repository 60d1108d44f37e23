package imports_test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/api/importsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/money"
)

const rateHeader = "currency;units_per_eur\n"

func getStoredRates(staff apptest.Staff) map[money.Currency]string {
	rates := map[money.Currency]string{}
	for _, rate := range apptest.DecodeBody[fxapi.StoredRateList](staff.Get("/staff/rates")).Items {
		rates[rate.Currency] = rate.UnitsPerEur
	}
	return rates
}

func TestImportFile_InfersSeparatorFromLaterRow(t *testing.T) {
	t.Parallel()
	staff := apptest.NewServer(t).CreateStaff()

	staff.Import("rates", rateHeader+"EUR;1\nUSD;1,095\nJPY;1.200\nGBP;0,86").RequireStatus(http.StatusOK)

	require.Subset(t, getStoredRates(staff), map[money.Currency]string{"USD": "1.095", "JPY": "1200", "PHP": "63.42"})
}

func TestImportFile_RejectsAmbiguousNumberWhenOtherRowsDisagree(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t).CreateStaff().Import("rates", rateHeader+"USD;1,095\nGBP;0,86\nCHF;0.95")

	require.Contains(t, fmt.Sprint(response.RequireProblem("invalid_import_file").Parameters), `"1,095" is ambiguous`)
}

func TestImportFile_UsesExplicitSeparator(t *testing.T) {
	t.Parallel()
	staff := apptest.NewServer(t).CreateStaff()

	staff.Import("rates?decimalSeparator=point", rateHeader+"USD;1.095").RequireStatus(http.StatusOK)

	require.Equal(t, "1.095", getStoredRates(staff)[money.USD])
}

func TestImportFile_ReportsEveryErrorAndStoresNothing(t *testing.T) {
	t.Parallel()
	staff := apptest.NewServer(t).CreateStaff()

	actual := staff.Import("rates", "Rates\n"+rateHeader+"USD;2\n\nGBP;0\nusd;abc").RequireProblem("invalid_import_file")

	require.Equal(t, []any{
		map[string]any{"row": 5.0, "column": "units_per_eur", "message": "0 must be from 0.0001 to 1000000"},
		map[string]any{"row": 6.0, "column": "units_per_eur", "message": `"abc" is not a number`},
		map[string]any{"row": 6.0, "column": "currency", "message": `"USD" duplicates row 3`},
	}, actual.Parameters["errors"])
	require.Equal(t, "1.082", getStoredRates(staff)[money.USD])
}

func TestImportFile_DryRunReturnsRowsAndStoresNothing(t *testing.T) {
	t.Parallel()
	staff := apptest.NewServer(t).CreateStaff()

	actual := apptest.DecodeBody[importsapi.ImportResult](staff.Import("rates?dryRun=true", "Source;"+rateHeader+"ECB;usd;1,10"))

	require.Equal(t, []importsapi.ParsedImportRow{{Row: 2, Values: []string{"USD", "1.1"}}}, actual.Rows)
	require.Equal(t, []string{"Source"}, actual.IgnoredColumns)
	require.Equal(t, "1.082", getStoredRates(staff)[money.USD])
}

func TestImportFile_AcceptsFileAboveJSONBodyLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	var actual []string
	imports.Register(server.App.Imports, imports.Definition[string]{
		Name:     "numbers",
		Columns:  []imports.Column{{Name: "number"}},
		ParseRow: func(row *imports.Row) string { return row.GetDigits("number", 15) },
		Apply:    func(_ context.Context, numbers []string) error { actual = numbers; return nil },
	})

	server.CreateStaff().Import("numbers", "number\n"+strings.Repeat("+44 20 7946 0123\n", 100_000)).RequireStatus(http.StatusOK)

	require.Len(t, actual, 100_000)
	require.Equal(t, "442079460123", actual[99_999])
}

func TestImportFile_RejectsFileAboveRowLimit(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t).CreateStaff().Import("rates", rateHeader+strings.Repeat("USD\n", 500_001))

	require.Equal(t, "file exceeds 500000 rows", response.RequireProblem("invalid_import_file").Detail)
}
