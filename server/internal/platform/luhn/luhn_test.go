package luhn_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/luhn"
)

func TestAppendCheckDigit_MatchesKnownNumber(t *testing.T) {
	t.Parallel()
	require.Equal(t, "79927398713", luhn.AppendCheckDigit("7992739871"))
}
