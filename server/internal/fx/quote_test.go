package fx

import (
	"errors"
	"math/rand/v2"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/money"
)

func TestCalculateQuote_NeverGainsValue(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 2))
	currencies := money.ListCurrencies()
	quoteCount := 0
	for range 5000 {
		indexes := random.Perm(len(currencies))
		source, target := currencies[indexes[0]], currencies[indexes[1]]
		sourceUnits := decimal.New(1+random.Int64N(1e9), -random.Int32N(10))
		targetUnits := decimal.New(1+random.Int64N(1e9), -random.Int32N(10))
		rate, err := RateTable{source: {UnitsPerEUR: sourceUnits}, target: {UnitsPerEUR: targetUnits}}.GetCrossRate(source, target)
		require.NoError(t, err)
		fixedSide := []fxapi.FixedSide{"source", "target"}[random.IntN(2)]

		quote, err := calculateQuote(rate, fixedSide, 1+random.Int64N(1<<random.IntN(40)), decimal.Zero)

		if errors.Is(err, ErrAmountTooSmall) || errors.Is(err, ErrAmountTooLarge) {
			continue
		}
		require.NoError(t, err)
		// Cross-multiplication compares the exact values in EUR. If no step gains, no cycle gains.
		require.True(t, quote.Target.ToDecimal().Mul(sourceUnits).LessThanOrEqual(quote.Source.ToDecimal().Mul(targetUnits)),
			"source=%s target=%s source_units=%s target_units=%s", quote.Source, quote.Target, sourceUnits, targetUnits)
		quoteCount++
	}
	require.Greater(t, quoteCount, 3000)
}
