package httpapi

import (
	"context"
	"fmt"
	"regexp"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
)

var pathParameterPattern = regexp.MustCompile(`:(\w+)`)

// Authenticator checks the credentials of one security scheme, and returns c.Context() extended
// with the caller's identity.
type Authenticator func(c fiber.Ctx) (context.Context, error)

// PaymentAuthorizer checks the PIN or signature of an authenticated and validated request.
type PaymentAuthorizer func(ctx context.Context, proof PaymentProof) error

// Router registers routes behind the guard that their OpenAPI operation specifies. Registration
// panics if the operation is not in the contract or a security scheme has no implementation.
type Router struct {
	// The embedded interface is nil: Group, All and other methods that would bypass the guard panic.
	fiber.Router

	server           *fiber.App
	contract         *openapi3.T
	authenticators   map[string]Authenticator
	authorizePayment PaymentAuthorizer
}

// NewRouter returns a Router that adds routes to server.
func NewRouter(server *fiber.App, contract *openapi3.T) *Router {
	return &Router{server: server, contract: contract, authenticators: map[string]Authenticator{}}
}

// SetAuthenticator implements a security scheme for the routes that are registered afterwards.
func (r *Router) SetAuthenticator(schemeName string, authenticate Authenticator) {
	r.authenticators[schemeName] = authenticate
}

// SetPaymentAuthorizer implements the paymentPin and paymentSignature schemes.
func (r *Router) SetPaymentAuthorizer(authorize PaymentAuthorizer) {
	r.authorizePayment = authorize
}

// FindRoute returns the operation of a Fiber path such as /transactions/:transactionId, or nil.
func FindRoute(contract *openapi3.T, method, fiberPath string) *routers.Route {
	path := pathParameterPattern.ReplaceAllString(fiberPath, "{$1}")
	item := contract.Paths.Value(path)
	if item == nil || item.GetOperation(method) == nil {
		return nil
	}
	return &routers.Route{Spec: contract, Path: path, PathItem: item, Method: method, Operation: item.GetOperation(method)}
}

// Add registers a guarded route for each of methods.
func (r *Router) Add(methods []string, path string, handler any, handlers ...any) fiber.Router {
	for _, method := range methods {
		route := FindRoute(r.contract, method, path)
		if route == nil {
			panic(fmt.Sprintf("route %s %s is not in the OpenAPI contract", method, path))
		}
		routeGuard, err := r.newGuard(route)
		if err != nil {
			panic(fmt.Sprintf("route %s %s: %v", method, path, err))
		}
		r.server.Add([]string{method}, path, routeGuard.handleRequest, append([]any{handler}, handlers...)...)
	}
	return r
}

// Get registers a guarded GET route.
func (r *Router) Get(path string, handler any, handlers ...any) fiber.Router {
	return r.Add([]string{fiber.MethodGet}, path, handler, handlers...)
}

// Post registers a guarded POST route.
func (r *Router) Post(path string, handler any, handlers ...any) fiber.Router {
	return r.Add([]string{fiber.MethodPost}, path, handler, handlers...)
}

// Put registers a guarded PUT route.
func (r *Router) Put(path string, handler any, handlers ...any) fiber.Router {
	return r.Add([]string{fiber.MethodPut}, path, handler, handlers...)
}

// Patch registers a guarded PATCH route.
func (r *Router) Patch(path string, handler any, handlers ...any) fiber.Router {
	return r.Add([]string{fiber.MethodPatch}, path, handler, handlers...)
}

// Delete registers a guarded DELETE route.
func (r *Router) Delete(path string, handler any, handlers ...any) fiber.Router {
	return r.Add([]string{fiber.MethodDelete}, path, handler, handlers...)
}
