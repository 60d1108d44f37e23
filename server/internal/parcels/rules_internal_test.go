package parcels

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestCalculateFeeMinor_RoundsWeightAndFeeUp(t *testing.T) {
	t.Parallel()
	tariff := Tariff{BaseFeeMinor: 10_50, FeePerKgMinor: 9_99}

	for weightGrams, expectedMinor := range map[int]int64{1: 11_50, 100: 11_50, 101: 12_50, 1000: 20_49, 1400: 24_49, 70_000: 709_80} {
		require.Equal(t, expectedMinor, calculateFeeMinor(tariff, weightGrams), "weight_grams=%d", weightGrams)
	}
}

func TestGenerateSuiteCode_NeverDiffersFromAnotherInOneDigit(t *testing.T) {
	t.Parallel()
	codesByMask := map[string]string{}

	for range 5000 {
		code := generateSuiteCode(6)

		require.Regexp(t, `^TW-[1-9]\d{5}$`, code)
		for index := range code {
			mask := code[:index] + "?" + code[index+1:]
			require.Contains(t, []string{"", code}, codesByMask[mask])
			codesByMask[mask] = code
		}
	}
}

func TestNormalizeSuiteCode_AcceptsLabelSpellings(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"TW-482133", "tw482133", "482133", "Suite TW-482133", "STE # TW 482133"} {
		require.Equal(t, "TW-482133", normalizeSuiteCode(text))
	}
}
