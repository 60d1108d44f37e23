package ledger

import (
	"context"
	"fmt"
	"strings"
)

// ListViolations checks the invariants of the whole ledger and describes up to 100 violations.
func (s *Service) ListViolations(ctx context.Context) ([]string, error) {
	return s.store.listViolations(ctx)
}

// Verify returns the violations as an error.
func (s *Service) Verify(ctx context.Context) error {
	violations, err := s.ListViolations(ctx)
	if err != nil {
		return err
	}
	if len(violations) > 0 {
		return fmt.Errorf("ledger is inconsistent:\n%s", strings.Join(violations, "\n"))
	}
	return nil
}
