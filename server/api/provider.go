package api

import (
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

// LoadProviderContract returns the contract that a payment provider must serve.
func LoadProviderContract() (*openapi3.T, error) {
	content, err := files.ReadFile("provider.yaml")
	if err != nil {
		return nil, fmt.Errorf("read provider.yaml: %w", err)
	}
	return openapi3.NewLoader().LoadFromData(content)
}
