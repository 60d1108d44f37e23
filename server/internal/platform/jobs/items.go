package jobs

import (
	"cmp"
	"context"
	"errors"
	"fmt"
)

// ProcessItems calls process for each of items, and continues after an error, so that one failing
// row cannot stall the others. It returns the first error with the failure count, and stops when ctx ends.
func ProcessItems[Item any](ctx context.Context, items []Item, process func(ctx context.Context, item Item) error) error {
	var firstErr error
	failureCount := 0
	for _, item := range items {
		if ctx.Err() != nil {
			return errors.Join(firstErr, ctx.Err())
		}
		if err := process(ctx, item); err != nil {
			firstErr = cmp.Or(firstErr, err)
			failureCount++
		}
	}
	if firstErr != nil {
		return fmt.Errorf("%d of %d items failed, first: %w", failureCount, len(items), firstErr)
	}
	return nil
}
