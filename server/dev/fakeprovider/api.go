package fakeprovider

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"

	"tidewire/server/api"
)

// newAPIHandler validates every request and response against the contract.
func (p *Provider) newAPIHandler() (http.Handler, error) {
	contract, err := api.LoadProviderContract()
	if err != nil {
		return nil, err
	}
	router, err := legacy.NewRouter(contract)
	if err != nil {
		return nil, err
	}
	routes := http.NewServeMux()
	routes.Handle("PUT /v1/method-setups/{id}", newBodyHandler(p.putSetup))
	routes.Handle("GET /v1/method-setups/{id}", newLookupHandler(p.getSetup))
	routes.HandleFunc("DELETE /v1/method-setups/{id}", func(response http.ResponseWriter, request *http.Request) {
		p.deleteSetup(parseID(request))
		response.WriteHeader(http.StatusNoContent)
	})
	routes.Handle("PUT /v1/payments/{id}", newBodyHandler(p.putPayment))
	routes.Handle("GET /v1/payments/{id}", newLookupHandler(p.getPayment))
	routes.Handle("POST /v1/payments/{id}/cancel", newBodyHandler(p.cancelPayment))
	validator := openapi3filter.NewValidator(router, openapi3filter.Strict(true),
		openapi3filter.ValidationOptions(openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc}))
	return p.injectFaults(validator.Middleware(routes)), nil
}

func (p *Provider) injectFaults(next http.Handler) http.HandlerFunc {
	return func(response http.ResponseWriter, request *http.Request) {
		behavior := p.getBehavior()
		switch {
		case request.Header.Get("Authorization") != "Bearer "+apiKey:
			response.WriteHeader(http.StatusUnauthorized)
		case behavior.Fault == FaultUnavailable:
			response.WriteHeader(http.StatusServiceUnavailable)
		case behavior.Fault == FaultLostResponse:
			next.ServeHTTP(httptest.NewRecorder(), request)
			response.WriteHeader(http.StatusBadGateway)
		case behavior.Fault == FaultTimeout:
			next.ServeHTTP(httptest.NewRecorder(), request)
			<-request.Context().Done()
		default:
			time.Sleep(time.Duration(behavior.ResponseDelayMs) * time.Millisecond)
			next.ServeHTTP(response, request)
		}
	}
}

// parseID returns the nil UUID for a malformed ID.
func parseID(request *http.Request) uuid.UUID {
	id, _ := uuid.Parse(request.PathValue("id"))
	return id
}

func newBodyHandler[Request, State any](handleBody func(uuid.UUID, Request) State) http.HandlerFunc {
	return func(response http.ResponseWriter, request *http.Request) {
		var body Request
		if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
			http.Error(response, err.Error(), http.StatusBadRequest)
			return
		}
		writeJSON(response, handleBody(parseID(request), body))
	}
}

func newLookupHandler[State any](lookUp func(uuid.UUID) (State, bool)) http.HandlerFunc {
	return func(response http.ResponseWriter, request *http.Request) {
		if state, exists := lookUp(parseID(request)); exists {
			writeJSON(response, state)
		} else {
			response.WriteHeader(http.StatusNotFound)
		}
	}
}

func writeJSON(response http.ResponseWriter, body any) {
	response.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(response).Encode(body) // The only possible error is a closed connection.
}
