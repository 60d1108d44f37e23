package parcels

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/problem"
)

// shippingAddress is a user's suite. The other fields are nil until the user authorizes forwarding.
type shippingAddress struct {
	UserID           uuid.UUID `gorm:"primaryKey"`
	SuiteCode        string
	HomeAddress      *parcelsapi.HomeAddress `gorm:"serializer:json"`
	AuthorizedTariff *Tariff                 `gorm:"serializer:json"`
	AuthorizedAt     *time.Time
}

// GetWarehouse returns problem.ErrNotFound until staff have set the warehouse.
func (s *Service) GetWarehouse(ctx context.Context) (parcelsapi.Warehouse, error) {
	warehouse, err := s.store.findWarehouse(ctx)
	if err != nil {
		return parcelsapi.Warehouse{}, err
	}
	if warehouse == nil {
		return parcelsapi.Warehouse{}, problem.ErrNotFound.WithDetail("warehouse is not set")
	}
	return *warehouse, nil
}

// SetWarehouse sets the address that all users share.
func (s *Service) SetWarehouse(ctx context.Context, warehouse parcelsapi.Warehouse) error {
	err := normalizeFields(textField{name: "street", value: &warehouse.Street}, textField{name: "city", value: &warehouse.City})
	if err != nil {
		return err
	}
	return s.store.upsertWarehouse(ctx, warehouse)
}

// GetShippingAddress returns the addresses of userID, and assigns a suite code on first use.
func (s *Service) GetShippingAddress(ctx context.Context, userID uuid.UUID) (parcelsapi.ShippingAddress, error) {
	address, err := s.getOrCreateAddress(ctx, userID)
	if err != nil {
		return parcelsapi.ShippingAddress{}, err
	}
	warehouse, err := s.store.findWarehouse(ctx)
	return parcelsapi.ShippingAddress{
		SuiteCode:        address.SuiteCode,
		Warehouse:        warehouse,
		HomeAddress:      address.HomeAddress,
		AuthorizedTariff: address.AuthorizedTariff,
	}, err
}

// getOrCreateAddress retries a suite code collision with one more digit, so codes grow with the user count.
func (s *Service) getOrCreateAddress(ctx context.Context, userID uuid.UUID) (*shippingAddress, error) {
	for digitCount := minSuiteCodeDigitCount; digitCount <= maxSuiteCodeDigitCount; digitCount++ {
		if address, err := s.store.findAddress(ctx, userID); address != nil || err != nil {
			return address, err
		}
		err := s.store.insertAddressIfAbsent(ctx, shippingAddress{UserID: userID, SuiteCode: generateSuiteCode(digitCount)})
		if err != nil {
			return nil, err
		}
	}
	return nil, fmt.Errorf("generate unique suite code user_id=%s: every attempt collided", userID)
}

// AuthorizeForwarding stores the home address with the tariff that the user saw, which must be the
// current one, and dispatches the parcels that waited for either.
func (s *Service) AuthorizeForwarding(ctx context.Context, userID uuid.UUID, authorization parcelsapi.ForwardingAuthorization) error {
	home := &authorization.HomeAddress
	err := normalizeFields(
		textField{name: "recipientName", value: &home.RecipientName},
		textField{name: "street", value: &home.Street},
		textField{name: "apartment", value: &home.Apartment, isOptional: true},
		textField{name: "postalCode", value: &home.PostalCode, isOptional: true},
		textField{name: "city", value: &home.City},
		textField{name: "region", value: &home.Region, isOptional: true},
	)
	if err != nil {
		return err
	}
	tariff, err := s.store.findTariff(ctx, home.Country)
	switch {
	case err != nil:
		return err
	case tariff == nil:
		return ErrDestinationUnsupported
	case *tariff != authorization.Tariff:
		return ErrTariffChanged
	}
	return s.runLocked(ctx, userID, func(ctx context.Context) error {
		address, err := s.getOrCreateAddress(ctx, userID)
		if err != nil {
			return err
		}
		address.HomeAddress, address.AuthorizedTariff, address.AuthorizedAt = home, tariff, new(s.clock.Now())
		if err := s.store.updateAddress(ctx, address); err != nil {
			return err
		}
		s.hub.InvalidateQueries(ctx, userID, queryRoot)
		return s.retryDispatches(ctx, userID)
	})
}
