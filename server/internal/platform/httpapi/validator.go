package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"

	"tidewire/server/internal/platform/problem"
)

// validatedBodyKey is where generated handlers look for the validated body. Without it they decode
// the body again, ignoring case, so that "AMOUNTMINOR" would bypass the rules of "amountMinor".
const validatedBodyKey = "x-oapi-codegen-validated-body"

// validator checks requests against one operation.
type validator struct {
	route      *routers.Route
	parameters openapi3.Parameters
	options    *openapi3filter.Options
	// isBodyStreamed is true for a body that is not JSON. The handler reads and validates it.
	isBodyStreamed bool
}

func newValidator(route *routers.Route) validator {
	body := route.Operation.RequestBody
	return validator{
		route:          route,
		parameters:     slices.Concat(route.PathItem.Parameters, route.Operation.Parameters),
		options:        &openapi3filter.Options{KeepValidatedValue: true, SkipSettingDefaults: true},
		isBodyStreamed: body != nil && body.Value.Content[fiber.MIMEApplicationJSON] == nil,
	}
}

// validateRequest returns the raw body, or nil if it is streamed.
func (v validator) validateRequest(c fiber.Ctx) ([]byte, error) {
	input, err := v.buildInput(c)
	if err != nil {
		return nil, err
	}
	for _, parameter := range v.parameters {
		if err := openapi3filter.ValidateParameter(c.Context(), input, parameter.Value); err != nil {
			return nil, convertValidationError(parameter.Value.Name, err)
		}
	}
	if v.isBodyStreamed {
		return nil, nil
	}

	body, err := readBody(c)
	if err != nil || v.route.Operation.RequestBody == nil {
		return body, err
	}
	input.Request.Body = io.NopCloser(bytes.NewReader(body))
	if err := openapi3filter.ValidateRequestBody(c.Context(), input, v.route.Operation.RequestBody.Value); err != nil {
		return nil, convertValidationError("body", err)
	}
	if validated, ok := input.Request.Body.(interface{ ValidatedValue() any }); ok {
		c.Locals(validatedBodyKey, validated.ValidatedValue())
	}
	return body, nil
}

// convertValidationError names the field and the violated rule. A schema error's own message repeats
// the rejected value, which can be a PIN.
func convertValidationError(inputName string, err error) error {
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		fieldPath := append([]string{inputName}, schemaErr.JSONPointer()...)
		return problem.ErrInvalidRequest.WithDetail("%s: %s", strings.Join(fieldPath, "."), schemaErr.Reason)
	}
	return problem.ErrInvalidRequest.WithDetail("%v", err)
}

func (v validator) buildInput(c fiber.Ctx) (*openapi3filter.RequestValidationInput, error) {
	rawQuery := string(c.Request().URI().QueryString())
	query, err := url.ParseQuery(rawQuery)
	if err != nil {
		return nil, problem.ErrInvalidRequest.WithDetail("query string is malformed")
	}
	pathParameters := map[string]string{}
	for _, name := range c.Route().Params {
		pathParameters[name] = c.Params(name)
	}
	return &openapi3filter.RequestValidationInput{
		Request:     &http.Request{Method: c.Method(), URL: &url.URL{RawQuery: rawQuery}, Header: c.GetReqHeaders()},
		PathParams:  pathParameters,
		QueryParams: query,
		Route:       v.route,
		Options:     v.options,
	}, nil
}

// readBody buffers at most maxBodyBytes, also of a chunked body, which has no Content-Length.
func readBody(c fiber.Ctx) ([]byte, error) {
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return nil, problem.ErrInvalidRequest.WithDetail("Content-Encoding is not supported")
	}
	if !c.Request().IsBodyStream() {
		return c.Request().Body(), nil
	}
	body, err := io.ReadAll(io.LimitReader(c.Request().BodyStream(), maxBodyBytes+1))
	if err != nil {
		return nil, ConvertBodyError(err)
	}
	if len(body) > maxBodyBytes {
		return nil, rejectOversizedBody(c)
	}
	c.Request().SetBodyRaw(body)
	return body, nil
}

// rejectOversizedBody closes the connection after the response, so that the rest is not read.
func rejectOversizedBody(c fiber.Ctx) error {
	c.Response().SetConnectionClose()
	return problem.ErrRequestTooLarge.WithDetail("body exceeds %d bytes", maxBodyBytes)
}
