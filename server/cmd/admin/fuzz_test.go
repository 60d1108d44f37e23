package main

import (
	"math/big"
	"testing"

	"github.com/stretchr/testify/require"
)

func requireExactValue(t *testing.T, text string, actual *big.Rat) {
	t.Helper()
	expected, isNumber := new(big.Rat).SetString(text)
	require.True(t, isNumber)
	require.Equal(t, expected.String(), actual.String())
}

func FuzzParseMoney_ReturnsExactValueOrError(f *testing.F) {
	for _, text := range []string{"1250.50", "0.001", "010", "99999999999999.999", "1e3"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for currency, minorUnitCount := range map[string]int64{"JPY": 1, "EUR": 100, "KWD": 1000} {
			if amount, err := parseMoney(text, currency); err == nil {
				requireExactValue(t, text, big.NewRat(amount.AmountMinor, minorUnitCount))
			}
		}
	})
}
