package apptest

import (
	"encoding/json"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/api"
	"tidewire/server/internal/platform/httpapi"
)

// newResponseValidator fails the test if a successful response differs from the contract.
func newResponseValidator(t testing.TB) fiber.Handler {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	return func(c fiber.Ctx) error {
		if err := c.Next(); err != nil {
			return err
		}
		route := httpapi.FindRoute(contract, c.Method(), c.Route().Path)
		if route == nil {
			return nil
		}
		status := c.Response().StatusCode()
		declared := route.Operation.Responses.Status(status)
		if !assert.NotNil(t, declared, "operation %s does not declare status=%d", route.Operation.OperationID, status) {
			return nil
		}
		if content := declared.Value.Content[fiber.MIMEApplicationJSON]; content != nil {
			var body any
			assert.NoError(t, json.Unmarshal(c.Response().Body(), &body))
			assert.NoError(t, content.Schema.Value.VisitJSON(body), "response of operation %s", route.Operation.OperationID)
		}
		return nil
	}
}
