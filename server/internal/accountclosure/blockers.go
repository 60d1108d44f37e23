package accountclosure

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/accountclosureapi"
)

// Blocker is one reason why an account cannot be closed yet.
type Blocker = accountclosureapi.ClosureBlocker

// ListBlockers returns what userID must settle before the account can be closed.
func (s *Service) ListBlockers(ctx context.Context, userID uuid.UUID) ([]Blocker, error) {
	blockers := []Blocker{}
	for _, condition := range []struct {
		kind      accountclosureapi.ClosureBlockerKind
		isPresent func(context.Context, uuid.UUID) (bool, error)
	}{
		{accountclosureapi.ClosureBlockerKindFreeze, s.isFrozen},
		{accountclosureapi.ClosureBlockerKindLoan, s.loans.HasOpenLoan},
		{accountclosureapi.ClosureBlockerKindParcel, s.parcels.HasActiveShipment},
		{accountclosureapi.ClosureBlockerKindCall, s.store.hasActiveCall},
	} {
		isPresent, err := condition.isPresent(ctx, userID)
		if err != nil {
			return nil, err
		}
		if isPresent {
			blockers = append(blockers, Blocker{Kind: condition.kind})
		}
	}
	amountBlockers, err := s.store.listAmountBlockers(ctx, userID)
	if err != nil {
		return nil, err
	}
	return append(blockers, amountBlockers...), nil
}

func (s *Service) isFrozen(ctx context.Context, userID uuid.UUID) (bool, error) {
	sources, err := s.ledger.ListFreezeSources(ctx, userID)
	return len(sources) > 0, err
}
