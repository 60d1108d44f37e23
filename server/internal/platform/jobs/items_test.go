package jobs_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/jobs"
)

func TestProcessItems_ReportsFirstErrorWithFailureCount(t *testing.T) {
	t.Parallel()

	err := jobs.ProcessItems(t.Context(), []error{nil, errors.New("first"), errors.New("second")},
		func(_ context.Context, result error) error { return result })

	require.EqualError(t, err, "2 of 3 items failed, first: first")
}

func TestProcessItems_StopsWhenContextEnds(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	var processed []int

	err := jobs.ProcessItems(ctx, []int{1, 2}, func(_ context.Context, item int) error {
		processed = append(processed, item)
		cancel()
		return nil
	})

	require.ErrorIs(t, err, context.Canceled)
	require.Equal(t, []int{1}, processed)
}
