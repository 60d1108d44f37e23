package parcels

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/platform/pagination"
)

// StaffFilter selects parcels of all users. A nil field matches all.
type StaffFilter struct {
	Status         *parcelsapi.ParcelStatus
	HoldReason     *parcelsapi.ParcelHoldReason
	SuiteCode      *string
	TrackingNumber *string
}

// GetParcel returns a parcel of userID. Another user's is problem.ErrNotFound.
func (s *Service) GetParcel(ctx context.Context, userID, parcelID uuid.UUID) (parcelsapi.Parcel, error) {
	parcel, err := s.store.getVisibleParcel(ctx, userID, parcelID)
	if err != nil {
		return parcelsapi.Parcel{}, err
	}
	return s.buildView(ctx, parcel)
}

// ListParcels returns held parcels first and delivered parcels last, each group newest first.
func (s *Service) ListParcels(
	ctx context.Context, userID uuid.UUID, status *parcelsapi.ParcelStatus, request pagination.Request[SortKey],
) (parcelsapi.ParcelPage, error) {
	parcels, err := s.store.listVisibleParcels(ctx, userID, status, request)
	if err != nil {
		return parcelsapi.ParcelPage{}, err
	}
	page, err := pagination.BuildPage(request, parcels, func(parcel *Parcel) SortKey {
		return SortKey{Rank: parcel.SortRank, ID: parcel.ID}
	})
	if err != nil {
		return parcelsapi.ParcelPage{}, err
	}
	return s.buildPageView(ctx, page)
}

// ListAllParcels returns the parcels of all users, newest first.
func (s *Service) ListAllParcels(ctx context.Context, filter StaffFilter, request pagination.Request[uuid.UUID]) (parcelsapi.ParcelPage, error) {
	if filter.SuiteCode != nil {
		filter.SuiteCode = new(normalizeSuiteCode(*filter.SuiteCode))
	}
	if filter.TrackingNumber != nil {
		trackingNumber, err := ParseTrackingNumber(*filter.TrackingNumber)
		if err != nil {
			return parcelsapi.ParcelPage{}, err
		}
		filter.TrackingNumber = &trackingNumber
	}
	parcels, err := s.store.listAllParcels(ctx, filter, request)
	if err != nil {
		return parcelsapi.ParcelPage{}, err
	}
	page, err := pagination.BuildPage(request, parcels, func(parcel *Parcel) uuid.UUID { return parcel.ID })
	if err != nil {
		return parcelsapi.ParcelPage{}, err
	}
	return s.buildPageView(ctx, page)
}

// ListHeldParcels returns the parcels that wait for an action of userID, oldest first.
func (s *Service) ListHeldParcels(ctx context.Context, userID uuid.UUID) ([]parcelsapi.Parcel, error) {
	parcels, err := s.store.listHeldParcels(ctx, userID)
	if err != nil {
		return nil, err
	}
	return s.buildViews(ctx, parcels)
}

// HasActiveShipment reports whether userID has a parcel that is received but not delivered.
func (s *Service) HasActiveShipment(ctx context.Context, userID uuid.UUID) (bool, error) {
	parcelCount, err := s.store.countVisibleParcels(ctx, userID, StatusReceived, StatusInTransit, StatusCustoms)
	return parcelCount > 0, err
}

func (s *Service) buildPageView(ctx context.Context, page pagination.Page[*Parcel]) (parcelsapi.ParcelPage, error) {
	items, err := s.buildViews(ctx, page.Items)
	return parcelsapi.ParcelPage{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Service) buildView(ctx context.Context, parcel *Parcel) (parcelsapi.Parcel, error) {
	results, err := s.buildViews(ctx, []*Parcel{parcel})
	if err != nil {
		return parcelsapi.Parcel{}, err
	}
	return results[0], nil
}

// buildViews adds what is not stored: the fee at the current tariff, and the balance's shortfall.
func (s *Service) buildViews(ctx context.Context, parcels []*Parcel) ([]parcelsapi.Parcel, error) {
	var ownerIDs []uuid.UUID
	for _, parcel := range parcels {
		if parcel.Status == StatusReceived {
			ownerIDs = append(ownerIDs, parcel.UserID)
		}
	}
	tariffsByUserID, err := s.store.getHomeTariffs(ctx, ownerIDs)
	if err != nil {
		return nil, err
	}
	results := make([]parcelsapi.Parcel, len(parcels))
	for index, parcel := range parcels {
		result := parcel.toAPI()
		if tariff, hasTariff := tariffsByUserID[parcel.UserID]; hasTariff && parcel.Status == StatusReceived {
			result.FeeMinor = new(calculateFeeMinor(tariff, *parcel.WeightGrams))
		}
		if parcel.HoldReason == holdInsufficientFunds && result.FeeMinor != nil {
			balanceMinor, err := s.ledger.GetBalanceMinor(ctx, ledger.NewWalletAccount(parcel.UserID), feeCurrency)
			if err != nil {
				return nil, err
			}
			result.Hold.MissingMinor = new(max(*result.FeeMinor-balanceMinor, 0))
		}
		results[index] = result
	}
	return results, nil
}
