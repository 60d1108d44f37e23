package app_test

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/api"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const (
	cardFundingBody = `{"country":"DE","channel":"card","currency":"EUR","amountMinor":10000,"feeMinor":50,"methodId":"{methodId}"}`
	factFields      = `"kind":"bill_due","title":"Gas","date":"2027-03-01","recurrence":"none"`
	quotedAmount    = `"currency":"EUR","amountMinor":1000,"quoteId":"{quoteId}"`
)

// objectRequest is a valid request in which each {name} stands for an object ID of another user.
type objectRequest struct {
	// url replaces the operation's path if it is not empty.
	url  string
	body string
}

// objectRequests lists every operation that takes the ID of an object with an owner.
var objectRequests = map[string][]objectRequest{
	"revokeDeviceSession": {{}},
	"getTransaction":      {{}},
	"createTransfer":      {{body: `{"recipientId":"{userId}",` + quotedAmount + `}`}},
	"buyCallCredit":       {{body: `{` + quotedAmount + `}`}},
	"createExchange":      {{body: `{"quoteId":"{quoteId}"}`}},
	"createPurchase":      {{body: `{"merchantCode":"{merchantCode}","amountMinor":1000,"quoteId":"{quoteId}"}`}},

	"getFile":      {{}},
	"downloadFile": {{url: "/files/{fileId}/original"}, {url: "/files/{fileId}/thumbnail"}},
	"setAvatar":    {{body: `{"fileId":"{fileId}"}`}},

	"removeLinkedMethod":     {{}},
	"refreshLinkedMethod":    {{}},
	"setDefaultLinkedMethod": {{}},
	"createTopUp":            {{body: cardFundingBody}},
	"createCashOut":          {{body: cardFundingBody}},
	"getExternalPayment":     {{}},
	"cancelExternalPayment":  {{}},
	"payBill":                {{body: `{"billerId":"{billerId}","fieldValues":{"account":"12345678"},` + quotedAmount + `}`}},
	"renameSavedBiller":      {{body: `{"nickname":"Gas"}`}},
	"deleteSavedBiller":      {{}},

	"getLoan":      {{}},
	"withdrawLoan": {{}},
	"repayLoan":    {{body: `{"amountMinor":100}`}},

	"createGroupChat": {
		{body: `{"id":"{chatId}","title":"Trip","userIds":["{userId}"]}`},
		{body: `{"id":"{unusedId}","title":"Trip","userIds":["{userId}"],"photoFileId":"{fileId}"}`},
	},
	"getChat":              {{}},
	"updateGroupChat":      {{body: `{"title":"Trip"}`}},
	"updateChatMembership": {{body: `{"isMuted":true}`}},
	"leaveGroupChat":       {{}},
	"markChatRead":         {{body: `{"sequence":1}`}},
	"listChatMembers":      {{}},
	"addChatMembers":       {{body: `{"userIds":["{userId}"]}`}},
	"removeChatMember":     {{}},
	"syncChat":             {{}},
	"listChatMessages":     {{url: "/chats/{chatId}/messages?beforeSequence=9"}},
	"editChatMessage":      {{body: `{"body":"Edited"}`}},
	"deleteChatMessage":    {{}},

	"createMoneyRequest": {
		{body: `{"id":"{requestId}","currency":"EUR","shares":[{"payerId":"{userId}","amountMinor":100}]}`},
		{body: `{"id":"{unusedId}","chatId":"{chatId}","currency":"EUR","shares":[{"payerId":"{userId}","amountMinor":100}]}`},
	},
	"getMoneyRequest":     {{}},
	"payMoneyRequest":     {{body: `{}`}},
	"declineMoneyRequest": {{}},
	"cancelMoneyRequest":  {{}},

	"getParcel":     {{}},
	"updateParcel":  {{body: `{"trackingNumber":"1Z999AA10123456784","store":"Shop","description":"Shoes"}`}},
	"removeParcel":  {{}},
	"acceptParcel":  {{}},
	"declineParcel": {{}},

	"saveFact": {
		{body: `{` + factFields + `}`},
		{url: "/facts/{unusedId}", body: `{` + factFields + `,"savedBillerId":"{savedBillerId}"}`},
	},
	"deleteFact":      {{}},
	"snoozeReminder":  {{body: `{"duration":"hour"}`}},
	"dismissReminder": {{}},
}

// exemptionReasons lists the remaining operations that have a path parameter or take a UUID.
var exemptionReasons = map[string]string{
	"getHandleAvailability":     "a handle is public",
	"getOrCreateDirectChat":     "any user may be addressed by ID",
	"blockUser":                 "any user may be addressed by ID",
	"unblockUser":               "any user may be addressed by ID",
	"getBiller":                 "the catalogue is public",
	"getExchangeRate":           "the parameters are enums",
	"openBalance":               "the parameter is an enum",
	"setNotificationPreference": "the parameter is an enum",
	"resolvePayment":            "each user has a separate key space",
	"saveAssistantMessage":      "each user has a separate ID space, and the answer's IDs are stored but not resolved",
	"confirmDeviceSchedule":     "the batch skips each ID that is not the caller's",
	"verifySignInCode":          "the caller has no session, and the code authorizes the challenge",
	"verifyPhoneLink":           "another user's challenge is code_expired, like an unknown one",
	"verifyPinResetCode":        "another user's challenge is code_expired, like an unknown one",
	"confirmContactChange":      "another user's challenge is code_expired, like an unknown one",
}

type objectRoute struct{ method, path string }

// listObjectRoutes returns each user operation with a path parameter or a UUID input, by its ID.
func listObjectRoutes(t *testing.T) map[string]objectRoute {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	routes := map[string]objectRoute{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			if !strings.HasPrefix(path, "/staff/") && (strings.Contains(path, "{") || takesUUID(item, operation)) {
				routes[operation.OperationID] = objectRoute{method, path}
			}
		}
	}
	return routes
}

func takesUUID(item *openapi3.PathItem, operation *openapi3.Operation) bool {
	var schemas []*openapi3.SchemaRef
	for _, parameter := range slices.Concat(item.Parameters, operation.Parameters) {
		if parameter.Value.In == openapi3.ParameterInQuery {
			schemas = append(schemas, parameter.Value.Schema)
		}
	}
	if operation.RequestBody != nil {
		for _, content := range operation.RequestBody.Value.Content {
			schemas = append(schemas, content.Schema)
		}
	}
	return slices.ContainsFunc(schemas, containsUUID)
}

func containsUUID(reference *openapi3.SchemaRef) bool {
	if reference == nil {
		return false
	}
	schema := reference.Value
	children := slices.AppendSeq(slices.Concat(schema.AllOf, schema.AnyOf, schema.OneOf), maps.Values(schema.Properties))
	return schema.Format == "uuid" || containsUUID(schema.Items) || slices.ContainsFunc(children, containsUUID)
}

func TestObjectRoutes_AreAllListed(t *testing.T) {
	t.Parallel()
	listed := slices.AppendSeq(slices.Collect(maps.Keys(objectRequests)), maps.Keys(exemptionReasons))

	require.ElementsMatch(t, slices.Collect(maps.Keys(listObjectRoutes(t))), listed,
		"add each new operation to objectRequests, or with a reason to exemptionReasons")
}

func TestObjectRoutes_AnswerNotFoundForAnotherUsersID(t *testing.T) {
	t.Parallel()
	account := newPopulatedAccount(t)
	account.objectIDs["unusedId"] = uuid.NewString()
	otherUser := account.CreateUser("Omar", money.New(money.EUR, 500_00), money.New(money.USD, 500_00))
	insertIDs := func(template string) string {
		return pathParameterPattern.ReplaceAllStringFunc(template, func(placeholder string) string {
			objectID := account.objectIDs[strings.Trim(placeholder, "{}")]
			require.NotEmpty(t, objectID, "populatedAccount has no %s", placeholder)
			return objectID
		})
	}

	for operationID, route := range listObjectRoutes(t) {
		for _, request := range objectRequests[operationID] {
			var body any
			if request.body != "" {
				body = []byte(insertIDs(request.body))
			}
			response := authorizeRequest(otherUser).SendRequest(route.method, insertIDs(cmp.Or(request.url, route.path)), body)
			assert.Equal(t, http.StatusNotFound, response.Status, "operation=%s body: %s", operationID, response.Body)
		}
	}
}

func TestStaffRoutes_RejectUserToken(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	var checkedOperationIDs []string

	for _, route := range listRoutes(t) {
		if strings.HasPrefix(route.examplePath, "/staff/") || slices.Contains(route.schemeNames, "staff") {
			route.requireProblem(t, authorizeRequest(maya), "unauthenticated")
			checkedOperationIDs = append(checkedOperationIDs, route.operation.OperationID)
		}
	}

	require.Subset(t, checkedOperationIDs, []string{"approvePinReset", "unfreezeAccount"})
}
