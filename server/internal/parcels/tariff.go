package parcels

import (
	"context"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/money"
)

const (
	feeCurrency     = money.USD
	weightStepGrams = 100
	stepsPerKg      = 1000 / weightStepGrams
	// maxTariffFeeMinor keeps the fee of the heaviest parcel far below money.MaxAmountMinor.
	maxTariffFeeMinor = 10_000_00
)

// Tariff is the price of forwarding to one country.
type Tariff = parcelsapi.ParcelTariff

// calculateFeeMinor rounds the weight up to a step, and the fee up to a cent.
func calculateFeeMinor(tariff Tariff, weightGrams int) int64 {
	stepCount := int64((weightGrams + weightStepGrams - 1) / weightStepGrams)
	return tariff.BaseFeeMinor + (tariff.FeePerKgMinor*stepCount+stepsPerKg-1)/stepsPerKg
}

// ListTariffs returns the tariffs in country order.
func (s *Service) ListTariffs(ctx context.Context) ([]Tariff, error) {
	return s.store.listTariffs(ctx)
}

// ReplaceTariffs replaces the whole tariff table.
func (s *Service) ReplaceTariffs(ctx context.Context, tariffs []Tariff) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error { return s.store.replaceTariffs(ctx, tariffs) })
}

// NewTariffImport returns the import of the tariff table.
func NewTariffImport(service *Service) imports.Definition[Tariff] {
	return imports.Definition[Tariff]{
		Name: "parcel-tariffs",
		Description: "Replaces all forwarding tariffs. Parcels to an omitted country are held, " +
			"and so are parcels whose fee rises, until their owner confirms.",
		Columns: []imports.Column{
			{Name: "country", Description: "ISO 3166-1 code of the destination, such as DE"},
			{Name: "base_fee", Description: "US dollars per parcel"},
			{Name: "fee_per_kg", Description: "US dollars per kilogram, charged in steps of 100 g"},
		},
		ParseRow: parseTariffRow,
		Apply:    service.ReplaceTariffs,
	}
}

func parseTariffRow(row *imports.Row) Tariff {
	tariff := Tariff{
		Country:       row.GetCountry("country"),
		BaseFeeMinor:  parseFeeMinor(row, "base_fee"),
		FeePerKgMinor: parseFeeMinor(row, "fee_per_kg"),
	}
	row.RequireUnique("country", tariff.Country)
	if tariff.BaseFeeMinor+tariff.FeePerKgMinor == 0 {
		row.Reject("fee_per_kg", "base_fee and fee_per_kg must not both be 0")
	}
	return tariff
}

func parseFeeMinor(row *imports.Row, column string) int64 {
	feeMinor := row.GetAmountMinor(column, feeCurrency)
	if feeMinor > maxTariffFeeMinor {
		row.Reject(column, "%s exceeds %s", money.New(feeCurrency, feeMinor), money.New(feeCurrency, maxTariffFeeMinor))
	}
	return feeMinor
}
