// Package envconfig parses settings from environment variables.
package envconfig

import (
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strconv"
	"time"

	"github.com/caarlos0/env/v11"
)

// parsers reject zero and negative values, with which a limit or timeout would refuse every request.
var parsers = map[reflect.Type]env.ParserFunc{
	reflect.TypeFor[int]():           newPositiveParser(strconv.Atoi),
	reflect.TypeFor[int64]():         newPositiveParser(func(text string) (int64, error) { return strconv.ParseInt(text, 10, 64) }),
	reflect.TypeFor[time.Duration](): newPositiveParser(time.ParseDuration),
}

// Parse fills the fields of Config by their `env` tags. Its error names every missing or malformed variable.
func Parse[Config any](environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment, FuncMap: parsers})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return config, err
	}
	missingErrs := slices.DeleteFunc(aggregate.Errors, func(err error) bool { return errors.As(err, &env.ParseError{}) })
	return config, errors.Join(append(missingErrs, listParseErrors[Config](environment)...)...)
}

// listParseErrors parses each variable alone, because env.ParseError names only the Go field.
func listParseErrors[Config any](environment map[string]string) (errs []error) {
	for _, name := range slices.Sorted(maps.Keys(environment)) {
		_, err := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{name: environment[name]}, FuncMap: parsers})
		if parseErr, ok := errors.AsType[env.ParseError](err); ok {
			errs = append(errs, fmt.Errorf("environment variable %q is invalid: %w", name, parseErr.Err))
		}
	}
	return errs
}

func newPositiveParser[Value ~int | ~int64](parse func(text string) (Value, error)) env.ParserFunc {
	return func(text string) (any, error) {
		value, err := parse(text)
		if err == nil && value <= 0 {
			return nil, fmt.Errorf("value=%s must be positive", text)
		}
		return value, err
	}
}
