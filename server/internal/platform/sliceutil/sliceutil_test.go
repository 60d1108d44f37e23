package sliceutil_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/sliceutil"
)

func TestMap_KeepsOrder(t *testing.T) {
	t.Parallel()
	require.Equal(t, []string{"2", "1"}, sliceutil.Map([]int{2, 1}, strconv.Itoa))
}

func TestMap_ReturnsEmptySliceForNil(t *testing.T) {
	t.Parallel()
	require.Equal(t, []string{}, sliceutil.Map(nil, strconv.Itoa))
}
