package staff_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"tidewire/server/api"
	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/staff"
)

func createToken(client apptest.Staff, name string) *apptest.Response {
	return client.Post("/staff/tokens", staffapi.StaffTokenRequest{Name: name})
}

func listAuditEntries(client apptest.Staff, query string) staffapi.AuditEntryPage {
	return apptest.DecodeBody[staffapi.AuditEntryPage](client.Get("/staff/audit-entries" + query))
}

func TestCreateToken_RecordsCreator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	token := apptest.DecodeBody[staffapi.IssuedStaffToken](createToken(server.CreateStaff(), "nina"))

	actual := apptest.DecodeBody[staffapi.StaffTokenList](server.WithToken(token.Secret).Get("/staff/tokens"))
	require.Equal(t, staffapi.StaffToken{Name: "nina", CreatedAt: apptest.StartTime, CreatedBy: new("dev")}, actual.Items[1])
}

func TestRevokeToken_EndsAccess(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	token := apptest.DecodeBody[staffapi.IssuedStaffToken](createToken(server.CreateStaff(), "nina"))

	server.CreateStaff().Delete("/staff/tokens/nina").RequireStatus(http.StatusOK)

	server.WithToken(token.Secret).Get("/staff/tokens").RequireProblem("unauthenticated")
}

func TestCreateToken_RejectsNameOfRevokedToken(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateStaff()
	createToken(client, "nina").RequireStatus(http.StatusCreated)
	client.Delete("/staff/tokens/nina").RequireStatus(http.StatusOK)

	createToken(client, "nina").RequireProblem("token_name_taken")
}

func TestStaffAndSessionTokens_AreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	server.CreateUser("Maya").Get("/staff/tokens").RequireProblem("unauthenticated")
	server.CreateStaff().Get("/wallet").RequireProblem("unauthenticated")
}

func TestAuditLog_RecordsTokenAndRequestOfWrite(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateStaff()

	createToken(client, "nina")

	entry := listAuditEntries(client, "").Items[0]
	require.Equal(t, []any{"dev", "POST", "/staff/tokens", `{"name":"nina"}`, 201},
		[]any{entry.TokenName, entry.Method, entry.URL, entry.Details, *entry.Status})
}

func TestAuditLog_RecordsRejectedWrite(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateStaff()

	createToken(client, "dev").RequireProblem("token_name_taken")

	require.Equal(t, http.StatusConflict, *listAuditEntries(client, "").Items[0].Status)
}

func TestAuditLog_OmitsReads(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateStaff()

	client.Get("/staff/tokens").RequireStatus(http.StatusOK)

	require.Empty(t, listAuditEntries(client, "").Items)
}

func TestAuditLog_RecordsStatusOfConvertedDatabaseError(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.CreateStaff()
	server.ExecuteSQL(`CREATE FUNCTION raise_shutdown() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE admin_shutdown; END'`)
	server.ExecuteSQL("CREATE TRIGGER shutdown BEFORE INSERT ON staff_tokens EXECUTE FUNCTION raise_shutdown()")

	createToken(client, "nina").RequireStatus(http.StatusServiceUnavailable)

	require.Equal(t, http.StatusServiceUnavailable, *listAuditEntries(client, "").Items[0].Status)
}

func TestAuditLog_SummarizesImportedFile(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateStaff()

	client.Import("rates", "currency,units_per_eur\nUSD,1.1\n").RequireStatus(http.StatusOK)

	require.Regexp(t, `^row_count=1 size_bytes=31 sha256=[0-9a-f]{64}$`, listAuditEntries(client, "").Items[0].Details)
}

func TestAuditLog_FailureBlocksWrite(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.CreateStaff()
	server.ExecuteSQL("ALTER TABLE audit_entries ADD CHECK (false)")

	createToken(client, "nina").RequireProblem("internal_error")

	require.Len(t, apptest.DecodeBody[staffapi.StaffTokenList](client.Get("/staff/tokens")).Items, 1)
}

func TestListAuditEntries_FiltersByToken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.CreateStaff()
	server.WithToken(apptest.DecodeBody[staffapi.IssuedStaffToken](createToken(client, "nina")).Secret).Delete("/staff/tokens/first")

	entries := listAuditEntries(client, "?token=nina").Items

	require.Len(t, entries, 1)
	require.Equal(t, "nina", entries[0].TokenName)
}

func TestListAuditEntries_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateStaff()
	client.Delete("/staff/tokens/first")
	client.Delete("/staff/tokens/second")

	firstPage := listAuditEntries(client, "?limit=1")
	secondPage := listAuditEntries(client, "?limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, "/staff/tokens/second", firstPage.Items[0].URL)
	require.Equal(t, "/staff/tokens/first", secondPage.Items[0].URL)
	require.Nil(t, secondPage.NextCursor)
}

func TestContract_UsesStaffSchemeExactlyUnderStaffPrefix(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	namesStaffScheme := func(requirement openapi3.SecurityRequirement) bool { _, ok := requirement["staff"]; return ok }

	for path, item := range contract.Paths.Map() {
		for _, operation := range item.Operations() {
			requiresStaff := operation.Security != nil && slices.ContainsFunc(*operation.Security, namesStaffScheme)
			require.Equal(t, strings.HasPrefix(path, staff.RoutePrefix+"/"), requiresStaff, "operation %s", operation.OperationID)
		}
	}
}
