package main

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/parcels"
)

const sampleHomeAddressAge = 40 * day

var sampleWarehouse = parcelsapi.Warehouse{Street: "100 Sample Way", City: "Wilmington", State: "DE", PostalCode: "19801", Phone: "+13025550100"}

var sampleParcelTariffs = []parcels.Tariff{
	{Country: "AE", BaseFeeMinor: 12_00, FeePerKgMinor: 12_50},
	{Country: "CH", BaseFeeMinor: 12_00, FeePerKgMinor: 11_00},
	{Country: "DE", BaseFeeMinor: 10_50, FeePerKgMinor: 10_00},
	{Country: "ES", BaseFeeMinor: 10_50, FeePerKgMinor: 10_50},
	{Country: "FR", BaseFeeMinor: 10_50, FeePerKgMinor: 10_00},
	{Country: "GB", BaseFeeMinor: 9_50, FeePerKgMinor: 9_00},
	{Country: "IN", BaseFeeMinor: 11_00, FeePerKgMinor: 13_00},
	{Country: "JP", BaseFeeMinor: 11_00, FeePerKgMinor: 12_00},
	{Country: "KW", BaseFeeMinor: 12_00, FeePerKgMinor: 13_50},
	{Country: "MX", BaseFeeMinor: 7_50, FeePerKgMinor: 6_50},
	{Country: "PH", BaseFeeMinor: 9_00, FeePerKgMinor: 11_50},
	{Country: "PL", BaseFeeMinor: 10_50, FeePerKgMinor: 10_50},
	{Country: "TR", BaseFeeMinor: 11_50, FeePerKgMinor: 12_00},
}

type sampleParcel struct {
	description, store, trackingNumber string
	weightGrams                        int
	// ageDays holds the age of each reached status, starting with expected.
	ageDays []int
}

type sampleParcelOwner struct {
	handle       string
	home         parcelsapi.HomeAddress
	depositMinor int64
	parcels      []sampleParcel
}

// Maya's deposit equals her fees, which keeps her balance. Leo's leaves a parcel held for 7.20 USD.
var sampleParcelOwners = []sampleParcelOwner{
	{
		handle:       "maya",
		home:         parcelsapi.HomeAddress{RecipientName: "Maya Santos", Street: "Musterstraße 12", Apartment: "3B", PostalCode: "10115", City: "Berlin", Country: "DE"},
		depositMinor: 44_00,
		parcels: []sampleParcel{
			{"Cookbook", "Page & Co", "9400 1000 0000 0000 0000 13", 900, []int{38, 34, 33, 28, 25}},
			{"Running shoes", "Trail Outlet", "1Z 999 AA1 01 2345 6784", 1400, []int{10, 4, 2}},
			{"Headphones", "Audio Depot", "TBA300000000017", 600, []int{6, 1}},
		},
	},
	{
		handle:       "leo",
		home:         parcelsapi.HomeAddress{RecipientName: "Leo Novak", Street: "Beispielweg 4", PostalCode: "20095", City: "Hamburg", Country: "DE"},
		depositMinor: 9_30,
		parcels: []sampleParcel{
			{"Guitar pedal", "Tone Works", "7700 0000 0010", 600, []int{9, 3, 1}},
			{"Rain jacket", "Trail Outlet", "9400 1000 0000 0000 0000 20", 0, []int{2}},
		},
	},
}

func (s *devServer) seedParcels(ctx context.Context) error {
	if err := s.app.Parcels.SetWarehouse(ctx, sampleWarehouse); err != nil {
		return err
	}
	if err := s.app.Parcels.ReplaceTariffs(ctx, sampleParcelTariffs); err != nil {
		return err
	}
	for _, owner := range sampleParcelOwners {
		if err := s.seedParcelOwner(ctx, owner); err != nil {
			return fmt.Errorf("create sample parcels handle=%s: %w", owner.handle, err)
		}
	}
	return nil
}

func (s *devServer) seedParcelOwner(ctx context.Context, owner sampleParcelOwner) error {
	user, err := s.app.Users.GetUserByHandle(ctx, owner.handle)
	if err != nil {
		return err
	}
	s.clock.SetOffset(-sampleHomeAddressAge)
	if err := fixtures.DepositMoney(ctx, s.app, user.ID, money.New(money.USD, owner.depositMinor)); err != nil {
		return err
	}
	tariffIndex := slices.IndexFunc(sampleParcelTariffs, func(tariff parcels.Tariff) bool { return tariff.Country == owner.home.Country })
	authorization := parcelsapi.ForwardingAuthorization{HomeAddress: owner.home, Tariff: sampleParcelTariffs[tariffIndex]}
	if err := s.app.Parcels.AuthorizeForwarding(ctx, user.ID, authorization); err != nil {
		return err
	}
	for _, sample := range owner.parcels {
		if err := s.createSampleParcel(ctx, user.ID, sample); err != nil {
			return err
		}
	}
	return nil
}

func (s *devServer) createSampleParcel(ctx context.Context, userID uuid.UUID, sample sampleParcel) (err error) {
	statuses := []parcelsapi.ParcelStatus{
		parcels.StatusExpected, parcels.StatusReceived, parcels.StatusInTransit, parcels.StatusCustoms, parcels.StatusDelivered,
	}
	var parcel parcelsapi.Parcel
	for index, ageDays := range sample.ageDays {
		// The minutes vary the time of day.
		s.clock.SetOffset(-time.Duration(ageDays)*day - time.Duration(ageDays*83%300)*time.Minute)
		switch status := statuses[index]; status {
		case parcels.StatusExpected:
			details := parcelsapi.ParcelDetails{TrackingNumber: sample.trackingNumber, Store: sample.store, Description: sample.description}
			parcel, err = s.app.Parcels.AddParcel(ctx, userID, details)
		case parcels.StatusReceived:
			intake := parcelsapi.ParcelIntake{SuiteCode: parcel.SuiteCode, TrackingNumber: sample.trackingNumber, WeightGrams: sample.weightGrams}
			_, err = s.app.Parcels.ReceiveParcel(ctx, intake)
		default:
			_, err = s.app.Parcels.UpdateStatus(ctx, parcel.ID, parcelsapi.ParcelStatusUpdate{Status: status})
		}
		if err != nil {
			return err
		}
	}
	return nil
}
