package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"tidewire/server/internal/api/realtimeapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/loadshed"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/requestctx"
)

// The name suffixes of the contract's schemas that map event names to payloads.
const (
	ClientEvents = "ClientEvents"
	ServerEvents = "ServerEvents"
	EventResults = "EventResults"
)

type eventHandler func(ctx context.Context, client Client, payload json.RawMessage) (any, error)

// HandleEvent registers the handler of a client event. Its result or error becomes the
// acknowledgement. Call it during wiring only: it panics unless the contract declares eventName.
func HandleEvent[Payload, Result any](
	hub *Hub, eventName string, handle func(ctx context.Context, client Client, payload Payload) (Result, error),
) {
	schema := FindEventSchema(hub.contract, ClientEvents, eventName)
	if schema == nil || hub.eventHandlers[eventName] != nil {
		panic(fmt.Sprintf("event name=%s must be in a <Domain>ClientEvents schema and have one handler", eventName))
	}
	hub.eventHandlers[eventName] = func(ctx context.Context, client Client, encoded json.RawMessage) (any, error) {
		payload, err := decodePayload[Payload](schema, encoded)
		if err != nil {
			return nil, err
		}
		return handle(ctx, client, payload)
	}
}

// FindEventSchema returns the schema of eventName in the schemas named <Domain><suffix>, or nil.
func FindEventSchema(contract *openapi3.T, suffix, eventName string) *openapi3.Schema {
	for name, schema := range contract.Components.Schemas {
		if property := schema.Value.Properties[eventName]; property != nil && strings.HasSuffix(name, suffix) {
			return property.Value
		}
	}
	return nil
}

func (s *socket) handleEvent(event packet) {
	result, err := s.callEventHandler(event)
	if event.ackID == "" {
		return
	}
	acknowledgement := realtimeapi.EventAcknowledgement{Data: result}
	if err != nil {
		acknowledgement = realtimeapi.EventAcknowledgement{Problem: new(httpapi.ConvertToProblem(err).ToAPI())}
	}
	s.sendPacket(prefixAck+event.ackID, []any{acknowledgement})
}

func (s *socket) callEventHandler(event packet) (result any, err error) {
	if !s.eventLimiter.Allow() {
		return nil, problem.ErrRateLimited.WithRetryAfter(time.Second).
			WithDetail("socket exceeds %d events per second", s.config.EventsPerSecond)
	}
	handle := s.hub.eventHandlers[event.eventName]
	if handle == nil {
		return nil, problem.ErrNotFound.WithDetail("no handler matches the event name")
	}
	if !s.hub.ConcurrencyLimiter.TryAcquire() {
		return nil, loadshed.ErrOverloaded
	}
	defer s.hub.ConcurrencyLimiter.Release()
	err = s.hub.runOperation(event.eventName, func(ctx context.Context) (err error) {
		result, err = handle(requestctx.WithUserID(ctx, s.client.UserID), s.client, event.payload)
		return err
	})
	return result, err
}

func decodePayload[Payload any](schema *openapi3.Schema, encoded []byte) (payload Payload, err error) {
	if err := validateJSON(schema, encoded); err != nil {
		return payload, err
	}
	if json.Unmarshal(encoded, &payload) != nil {
		return payload, problem.ErrInvalidRequest.WithDetail("payload has a value of the wrong format")
	}
	// Unmarshal ignores case, so a key "BODY" would bypass the rules of "body" without this check.
	decoded, err := json.Marshal(payload)
	if err != nil {
		return payload, fmt.Errorf("encode decoded payload: %w", err)
	}
	return payload, validateJSON(schema, decoded)
}

func validateJSON(schema *openapi3.Schema, encoded []byte) error {
	var value any
	if json.Unmarshal(encoded, &value) != nil {
		return problem.ErrInvalidRequest.WithDetail("payload is missing or malformed")
	}
	err := schema.VisitJSON(value)
	if err == nil {
		return nil
	}
	// The default message repeats the rejected value.
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return problem.ErrInvalidRequest.WithDetail("/%s: %s", strings.Join(schemaErr.JSONPointer(), "/"), schemaErr.Reason)
	}
	return problem.ErrInvalidRequest.WithDetail("payload does not match its schema")
}
