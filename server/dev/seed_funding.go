package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
)

type sampleBill struct {
	age            time.Duration
	billerName     string
	nickname       string
	fieldValues    map[string]string
	amountPHPMinor int64
}

// sampleBills cost Maya 46.73 EUR.
var sampleBills = []sampleBill{
	{28 * day, "Luzon Light", "Mum’s electricity", map[string]string{"account_number": "3002184471"}, 2450_00},
	{10 * day, "Isla Mobile", "Rosa’s phone", map[string]string{"phone_number": "09175550142"}, 500_00},
}

func (s *devServer) seedFunding(ctx context.Context) error {
	if _, err := s.importCatalogue(ctx, struct{}{}); err != nil {
		return err
	}
	maya, err := s.app.Users.GetUserByHandle(ctx, "maya")
	if err != nil {
		return err
	}
	if err := s.runInPast(ctx, 29*day, func(ctx context.Context) error { return s.createSampleTopUp(ctx, maya.ID) }); err != nil {
		return err
	}
	for _, bill := range sampleBills {
		if err := s.runInPast(ctx, bill.age, func(ctx context.Context) error { return s.paySampleBill(ctx, maya.ID, bill) }); err != nil {
			return fmt.Errorf("pay sample bill biller=%q: %w", bill.billerName, err)
		}
	}
	// This card expires at the end of the current month.
	_, err = fixtures.LinkCard(ctx, s.app, s.provider, maya.ID, fakeprovider.CardMastercard, s.clock.Now())
	return err
}

func (s *devServer) createSampleTopUp(ctx context.Context, userID uuid.UUID) error {
	card, err := fixtures.LinkCard(ctx, s.app, s.provider, userID, fakeprovider.CardVisa, s.clock.Now().AddDate(3, 0, 0))
	if err != nil {
		return err
	}
	_, err = s.app.Funding.CreatePayment(payments.WithNewKey(ctx), userID, fundingapi.FundingDirectionTopup, fundingapi.FundingRequest{
		Country:     "DE",
		Channel:     fundingapi.FundingChannelCard,
		MethodID:    &card.ID,
		Currency:    money.EUR,
		AmountMinor: 50_00,
		FeeMinor:    25,
	})
	return err
}

func (s *devServer) paySampleBill(ctx context.Context, userID uuid.UUID, bill sampleBill) error {
	catalogue, err := s.app.Bills.SearchCatalogue(ctx, billsapi.ListBillersParams{Search: &bill.billerName})
	if err != nil {
		return err
	}
	quote, err := s.app.FX.CreateQuote(ctx, userID, fxapi.QuoteRequest{
		SourceCurrency: money.EUR,
		TargetCurrency: money.PHP,
		FixedSide:      fxapi.FixedSideTarget,
		AmountMinor:    bill.amountPHPMinor,
	})
	if err != nil {
		return err
	}
	_, err = s.app.Bills.PayBill(payments.WithNewKey(ctx), userID, billsapi.BillPaymentRequest{
		BillerID:    catalogue.Items[0].ID,
		FieldValues: bill.fieldValues,
		Currency:    money.PHP,
		AmountMinor: bill.amountPHPMinor,
		QuoteID:     &quote.ID,
		Nickname:    &bill.nickname,
	})
	return err
}
