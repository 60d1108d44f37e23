package parcels

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/database"
)

// nextStatuses lets a parcel skip customs only: StatusReceived sets the weight, StatusInTransit the fee.
var nextStatuses = map[parcelsapi.ParcelStatus][]parcelsapi.ParcelStatus{
	StatusReceived:  {StatusInTransit},
	StatusInTransit: {StatusCustoms, StatusDelivered},
	StatusCustoms:   {StatusDelivered},
}

// ReceiveParcel records an arrival. The suite code alone decides the owner; the tracking number
// only selects among that user's parcels. A repeat before dispatch corrects the weight.
func (s *Service) ReceiveParcel(ctx context.Context, intake parcelsapi.ParcelIntake) (result parcelsapi.Parcel, err error) {
	if intake.TrackingNumber, err = ParseTrackingNumber(intake.TrackingNumber); err != nil {
		return result, err
	}
	if err := normalizeFields(textField{name: "store", value: &intake.Store, isOptional: true}); err != nil {
		return result, err
	}
	address, err := s.store.getAddressBySuite(ctx, normalizeSuiteCode(intake.SuiteCode))
	if err != nil {
		return result, err
	}
	return s.modifyParcel(ctx, address.UserID, func(ctx context.Context) (*Parcel, error) {
		// An account closure can have erased the suite before the lock was acquired.
		if _, err := s.store.getAddressBySuite(ctx, address.SuiteCode); err != nil {
			return nil, err
		}
		return s.recordArrival(ctx, address, intake)
	})
}

func (s *Service) recordArrival(ctx context.Context, address *shippingAddress, intake parcelsapi.ParcelIntake) (*Parcel, error) {
	parcel, err := s.store.findUndeliveredParcel(ctx, address.UserID, intake.TrackingNumber)
	switch {
	case err != nil:
		return nil, err
	case parcel == nil:
		parcel = &Parcel{
			ID:             database.NewID(),
			UserID:         address.UserID,
			SuiteCode:      address.SuiteCode,
			TrackingNumber: intake.TrackingNumber,
			Store:          intake.Store,
			HoldReason:     holdAcceptanceRequired,
		}
	case parcel.FeeTransactionID != nil:
		return nil, ErrStatusConflict.WithDetail("parcel id=%s has left the warehouse: status=%s", parcel.ID, parcel.Status)
	}
	parcel.WeightGrams = &intake.WeightGrams
	if parcel.Status != StatusReceived {
		parcel.advanceStatus(StatusReceived, "", s.clock.Now())
		return parcel, s.notifyProgress(ctx, parcel)
	}
	return parcel, nil
}

// UpdateStatus moves a parcel forwards. Repeating the current status changes nothing. If a hold
// prevents StatusInTransit, the parcel stays received and is dispatched once the hold ends.
func (s *Service) UpdateStatus(ctx context.Context, parcelID uuid.UUID, update parcelsapi.ParcelStatusUpdate) (parcelsapi.Parcel, error) {
	if err := normalizeFields(textField{name: "note", value: &update.Note, isOptional: true}); err != nil {
		return parcelsapi.Parcel{}, err
	}
	unlocked, err := s.store.getParcel(ctx, parcelID)
	if err != nil {
		return parcelsapi.Parcel{}, err
	}
	return s.modifyParcel(ctx, unlocked.UserID, func(ctx context.Context) (*Parcel, error) {
		parcel, err := s.store.getParcel(ctx, parcelID)
		if err != nil {
			return nil, err
		}
		return parcel, s.applyStatusUpdate(ctx, parcel, update)
	})
}

func (s *Service) applyStatusUpdate(ctx context.Context, parcel *Parcel, update parcelsapi.ParcelStatusUpdate) error {
	switch {
	case update.Status == parcel.Status:
		return nil
	case parcel.Status == StatusExpected:
		return ErrStatusConflict.WithDetail("status=expected changes only by receiving the parcel with its suite code and weight")
	case !slices.Contains(nextStatuses[parcel.Status], update.Status):
		return ErrStatusConflict.WithDetail("status=%s cannot follow status=%s", update.Status, parcel.Status)
	case update.Status == StatusInTransit:
		parcel.IsDispatchRequested, parcel.DispatchNote = true, update.Note
		return s.attemptDispatch(ctx, parcel)
	default:
		parcel.advanceStatus(update.Status, update.Note, s.clock.Now())
		return s.notifyProgress(ctx, parcel)
	}
}

// ReturnParcel deletes a held parcel that staff sent back.
func (s *Service) ReturnParcel(ctx context.Context, parcelID uuid.UUID) error {
	unlocked, err := s.store.getParcel(ctx, parcelID)
	if err != nil {
		return err
	}
	return s.runLocked(ctx, unlocked.UserID, func(ctx context.Context) error {
		parcel, err := s.store.getParcel(ctx, parcelID)
		if err != nil {
			return err
		}
		if parcel.HoldReason == holdNone {
			return ErrStatusConflict.WithDetail("parcel id=%s is not held", parcelID)
		}
		if err := s.deleteParcel(ctx, parcel); err != nil || parcel.HoldReason == holdDeclined {
			return err
		}
		return s.notifyOwner(ctx, parcel, returnedText, listRoute)
	})
}
