package bills_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/bills"
)

func (f fixture) listBillerNames(query string) []string {
	var names []string
	for _, biller := range apptest.DecodeBody[billsapi.BillerCatalogue](f.maya.Get("/billers?" + query)).Items {
		names = append(names, biller.Name)
	}
	return names
}

func generateBillerFile(rowCount int) string {
	var file strings.Builder
	file.WriteString(billerHeader)
	for index := range rowCount {
		fmt.Fprintf(&file, "US%d,Biller %d,gas,US,USD,1,100,,%s\n", index, index, accountField)
	}
	return file.String()
}

func TestListBillers_FiltersIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for query, expectedNames := range map[string][]string{
		"":                                   {"Luzon Light", "Niño Water", "Łąka Light"},
		"search=NINO":                        {"Niño Water"},
		"search=light+laka":                  {"Łąka Light"},
		"search=" + url.QueryEscape("lúzon"): {"Luzon Light"},
		"search=%25":                         nil,
		"country=PH&category=electricity":    {"Luzon Light"},
	} {
		require.Equal(t, expectedNames, f.listBillerNames(query), query)
	}
}

func TestListBillersForStaff_PagesThroughInactiveBillersToo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	first := apptest.DecodeBody[billsapi.BillerPage](f.staff.Get("/staff/billers?limit=3"))
	second := apptest.DecodeBody[billsapi.BillerPage](f.staff.Get("/staff/billers?cursor=" + *first.NextCursor))

	require.Equal(t, "DE1", first.Items[0].Code)
	require.Len(t, second.Items, 1)
}

func TestImportBillers_AllowsAtMost700Active(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.staff.Import("billers", generateBillerFile(698)).RequireProblem("invalid_import_file")
	require.Len(t, f.listBillerNames(""), 3)
	f.staff.Import("billers", generateBillerFile(697)).RequireStatus(http.StatusOK)
	require.Len(t, f.listBillerNames(""), 700)
}

func TestImportBillers_RejectsCurrencyChange(t *testing.T) {
	t.Parallel()

	response := newFixture(t).staff.Import("billers", billerHeader+"PH1,Luzon Light,electricity,PH,USD,50,5000,,"+accountField)

	require.Contains(t, response.RequireProblem("invalid_import_file").Detail, "code=PH1")
}

func TestParseFields_RejectsInvalidDefinition(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "account", "a:number:1:4:A:A", "a:digits:5:4:A:A", "a:digits:0:4:A:A", accountField + "|" + accountField} {
		_, err := bills.ParseFields(text)

		require.Error(t, err, text)
	}
}
