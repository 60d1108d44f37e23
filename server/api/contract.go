// Package api embeds the OpenAPI contract.
package api

import (
	"embed"
	"fmt"
	"net/url"
	"path"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed *.yaml domains/*.yaml
var files embed.FS

var loadContractOnce = sync.OnceValues(func() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	loader.ReadFromURIFunc = func(_ *openapi3.Loader, location *url.URL) ([]byte, error) {
		return files.ReadFile(path.Clean(location.Path))
	}
	contract, err := loader.LoadFromFile("openapi.yaml")
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return contract, nil
})

// LoadContract returns the contract with its references resolved. Callers must not modify it.
func LoadContract() (*openapi3.T, error) {
	return loadContractOnce()
}
