package parcels

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/database"
)

const maxExpectedParcelCount = 100

func normalizeDetails(details *parcelsapi.ParcelDetails) (err error) {
	if details.TrackingNumber, err = ParseTrackingNumber(details.TrackingNumber); err != nil {
		return err
	}
	return normalizeFields(
		textField{name: "store", value: &details.Store},
		textField{name: "description", value: &details.Description, isOptional: true},
	)
}

// AddParcel adds an expected parcel, or accepts the one that arrived under its tracking number.
// A repeat with the same details returns the same parcel.
func (s *Service) AddParcel(ctx context.Context, userID uuid.UUID, details parcelsapi.ParcelDetails) (parcelsapi.Parcel, error) {
	if err := normalizeDetails(&details); err != nil {
		return parcelsapi.Parcel{}, err
	}
	return s.modifyParcel(ctx, userID, func(ctx context.Context) (*Parcel, error) {
		existing, err := s.store.findUndeliveredParcel(ctx, userID, details.TrackingNumber)
		switch {
		case err != nil:
			return nil, err
		case existing == nil:
			return s.buildExpectedParcel(ctx, userID, details)
		case !existing.isAccepted():
			return existing, s.applyAcceptance(ctx, existing, details)
		case existing.getDetails() == details:
			return existing, nil
		default:
			return nil, ErrAlreadyAdded
		}
	})
}

func (s *Service) buildExpectedParcel(ctx context.Context, userID uuid.UUID, details parcelsapi.ParcelDetails) (*Parcel, error) {
	expectedCount, err := s.store.countVisibleParcels(ctx, userID, StatusExpected)
	if err != nil {
		return nil, err
	}
	if expectedCount >= maxExpectedParcelCount {
		return nil, ErrLimitReached.WithParameter("maxParcelCount", maxExpectedParcelCount)
	}
	address, err := s.getOrCreateAddress(ctx, userID)
	if err != nil {
		return nil, err
	}
	parcel := &Parcel{ID: database.NewID(), UserID: userID, SuiteCode: address.SuiteCode}
	parcel.setDetails(details)
	parcel.advanceStatus(StatusExpected, "", s.clock.Now())
	return parcel, nil
}

func (s *Service) applyAcceptance(ctx context.Context, parcel *Parcel, details parcelsapi.ParcelDetails) error {
	parcel.setDetails(details)
	parcel.HoldReason = holdNone
	return s.attemptDispatch(ctx, parcel)
}

// UpdateParcel edits an expected parcel. If the corrected number is that of a parcel that awaits
// acceptance, both are one shipment: the arrived parcel replaces the expected one.
func (s *Service) UpdateParcel(ctx context.Context, userID, parcelID uuid.UUID, details parcelsapi.ParcelDetails) (parcelsapi.Parcel, error) {
	if err := normalizeDetails(&details); err != nil {
		return parcelsapi.Parcel{}, err
	}
	return s.modifyParcel(ctx, userID, func(ctx context.Context) (*Parcel, error) {
		parcel, err := s.getExpectedParcel(ctx, userID, parcelID)
		if err != nil {
			return nil, err
		}
		other, err := s.store.findUndeliveredParcel(ctx, userID, details.TrackingNumber)
		switch {
		case err != nil:
			return nil, err
		case other == nil || other.ID == parcel.ID:
			parcel.setDetails(details)
			return parcel, nil
		case other.isAccepted():
			return nil, ErrAlreadyAdded
		}
		if err := s.deleteParcel(ctx, parcel); err != nil {
			return nil, err
		}
		return other, s.applyAcceptance(ctx, other, details)
	})
}

// RemoveParcel deletes an expected parcel.
func (s *Service) RemoveParcel(ctx context.Context, userID, parcelID uuid.UUID) error {
	return s.runLocked(ctx, userID, func(ctx context.Context) error {
		parcel, err := s.getExpectedParcel(ctx, userID, parcelID)
		if err != nil {
			return err
		}
		return s.deleteParcel(ctx, parcel)
	})
}

// AcceptParcel ends the hold of a parcel that userID never added.
func (s *Service) AcceptParcel(ctx context.Context, userID, parcelID uuid.UUID) (parcelsapi.Parcel, error) {
	return s.modifyParcel(ctx, userID, func(ctx context.Context) (*Parcel, error) {
		parcel, err := s.store.getVisibleParcel(ctx, userID, parcelID)
		if err != nil || parcel.isAccepted() {
			return parcel, err
		}
		return parcel, s.applyAcceptance(ctx, parcel, parcel.getDetails())
	})
}

// DeclineParcel hides a parcel that awaits acceptance from its owner, and marks it for return.
func (s *Service) DeclineParcel(ctx context.Context, userID, parcelID uuid.UUID) error {
	return s.runLocked(ctx, userID, func(ctx context.Context) error {
		parcel, err := s.store.getVisibleParcel(ctx, userID, parcelID)
		if err != nil {
			return err
		}
		if parcel.isAccepted() {
			return ErrAlreadyAccepted
		}
		parcel.HoldReason = holdDeclined
		// Staff may have started the return, so a later acceptance needs a new dispatch request.
		parcel.IsDispatchRequested = false
		return s.saveParcel(ctx, parcel)
	})
}

func (s *Service) getExpectedParcel(ctx context.Context, userID, parcelID uuid.UUID) (*Parcel, error) {
	parcel, err := s.store.getVisibleParcel(ctx, userID, parcelID)
	if err == nil && parcel.Status != StatusExpected {
		return nil, ErrAlreadyArrived
	}
	return parcel, err
}
