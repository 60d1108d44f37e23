package main

import (
	"context"
	"fmt"
	"time"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
)

// The sample codes are fixed, so that dev/README.md can name them.
const (
	bakeryCode      = "12345674"
	groceryCode     = "23456783"
	bicycleShopCode = "34567891"
	noodleBarCode   = "45678901"
)

var sampleMerchants = map[string]merchantsapi.MerchantRegistration{
	bakeryCode:      {Name: "Corner Bakery", City: "Berlin", Country: "DE", Currency: money.EUR, CategoryCode: "5462"},
	groceryCode:     {Name: "Kiez Market", City: "Berlin", Country: "DE", Currency: money.EUR, CategoryCode: "5411"},
	bicycleShopCode: {Name: "Spree Cycles", City: "Berlin", Country: "DE", Currency: money.EUR, CategoryCode: "5940"},
	noodleBarCode:   {Name: "Sakura Noodle Bar", City: "Tokyo", Country: "JP", Currency: money.JPY, CategoryCode: "5812"},
}

// samplePurchases total 785.88 EUR, which is what Maya's sample loan adds to her balance.
var samplePurchases = []struct {
	age          time.Duration
	merchantCode string
	amountMinor  int64
}{
	{86 * day, bicycleShopCode, 689_00},
	{21*day + 2*time.Hour, groceryCode, 48_17},
	{10*day + 5*time.Hour, bakeryCode, 8_90},
	{3*day + time.Hour, groceryCode, 33_41},
	{90 * time.Minute, bakeryCode, 6_40},
}

func (s *devServer) seedMerchants(ctx context.Context) error {
	for code, registration := range sampleMerchants {
		merchant, err := s.app.Merchants.CreateMerchant(ctx, registration)
		if err != nil {
			return err
		}
		if err := s.app.DB.Conn(ctx).Exec("UPDATE merchants SET code = ? WHERE id = ?", code, merchant.ID).Error; err != nil {
			return fmt.Errorf("set sample merchant code=%s: %w", code, err)
		}
	}
	maya, err := s.app.Users.GetUserByHandle(ctx, "maya")
	if err != nil {
		return err
	}
	for index, sample := range samplePurchases {
		err := s.runInPast(ctx, sample.age, func(ctx context.Context) error {
			purchase := merchantsapi.PurchaseRequest{MerchantCode: sample.merchantCode, AmountMinor: sample.amountMinor}
			_, err := s.app.Merchants.CreatePurchase(payments.WithNewKey(ctx), maya.ID, purchase)
			return err
		})
		if err != nil {
			return fmt.Errorf("create sample purchase index=%d: %w", index, err)
		}
	}
	return nil
}
