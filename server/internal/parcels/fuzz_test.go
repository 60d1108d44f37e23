package parcels_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/parcels"
)

func FuzzParseTrackingNumber_IsIdempotent(f *testing.F) {
	for _, text := range []string{"9400 1000 0000 0000 0000 06", "420972309400100000000000000006", "Tracking no: 1z999aa10123456784"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := parcels.ParseTrackingNumber(text)
		if err != nil {
			return
		}

		actual, err := parcels.ParseTrackingNumber(expected)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
