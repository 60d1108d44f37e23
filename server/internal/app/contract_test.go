package app_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/api"
	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/platform/httpapi"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type contractRoute struct {
	method      string
	examplePath string
	operation   *openapi3.Operation
	schemeNames []string
}

func listRoutes(t *testing.T) []contractRoute {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var routes []contractRoute
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			route := contractRoute{method: method, operation: operation}
			route.examplePath = pathParameterPattern.ReplaceAllString(path, uuid.NewString())
			requirements := contract.Security
			if operation.Security != nil {
				requirements = *operation.Security
			}
			for _, requirement := range requirements {
				route.schemeNames = slices.AppendSeq(route.schemeNames, maps.Keys(requirement))
			}
			routes = append(routes, route)
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func (r contractRoute) isPayment() bool {
	return slices.Contains(r.schemeNames, "paymentPin") || slices.Contains(r.schemeNames, "paymentSignature")
}

func (r contractRoute) requireProblem(t *testing.T, client apptest.Client, expectedCode string) {
	t.Helper()
	response := client.SendRequest(r.method, r.examplePath, nil)
	require.Contains(t, string(response.Body), `"code":"`+expectedCode+`"`, "operation %s", r.operation.OperationID)
}

func TestPrivateRoutes_RejectMissingToken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	for _, route := range listRoutes(t) {
		if len(route.schemeNames) > 0 {
			route.requireProblem(t, server.Client, "unauthenticated")
		}
	}
}

func TestPrivateRoutes_RejectSessionWithoutPIN(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	contact := auth.Contact{Channel: authapi.ContactChannelPhone, Destination: *server.CreateUser("Maya").Phone}
	_, token, err := server.App.Auth.CreatePendingSession(t.Context(), contact, "New phone")
	require.NoError(t, err)

	for _, route := range listRoutes(t) {
		if len(route.schemeNames) > 0 && !slices.Contains(route.schemeNames, "pendingSession") {
			route.requireProblem(t, server.WithToken(token), "unauthenticated")
		}
	}
}

func TestPaymentRoutes_RejectMissingPINAndSignature(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	var checkedOperationIDs []string

	for _, route := range listRoutes(t) {
		if route.isPayment() {
			route.requireProblem(t, maya.WithHeader("Idempotency-Key", uuid.NewString()), "payment_authorization_required")
			checkedOperationIDs = append(checkedOperationIDs, route.operation.OperationID)
		}
	}

	require.Subset(t, checkedOperationIDs, []string{"createTransfer", "createExchange"})
}

func TestRoutes_MatchContract(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var expected, actual []string
	for _, route := range listRoutes(t) {
		expected = append(expected, route.operation.OperationID)
	}

	for _, registered := range apptest.NewServer(t).App.HTTP.GetRoutes(true) {
		if registered.Method != http.MethodHead {
			route := httpapi.FindRoute(contract, registered.Method, registered.Path)
			require.NotNil(t, route, "%s %s is not in the contract", registered.Method, registered.Path)
			actual = append(actual, route.Operation.OperationID)
		}
	}

	require.ElementsMatch(t, expected, actual)
}
