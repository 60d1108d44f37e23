package main

import (
	"context"
	"fmt"
	"time"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/transfers"
)

// samplePayment is a top-up if senderHandle is empty, an exchange if both handles are equal, and a
// transfer otherwise.
type samplePayment struct {
	ageDays         int
	senderHandle    string
	recipientHandle string
	amount          money.Money
	targetCurrency  money.Currency
	note            string
}

// samplePayments and seedFunding leave Maya with 2,840.15 EUR, 1,204.00 USD and 54,300 JPY.
var samplePayments = []samplePayment{
	{92, "", "leo", money.New(money.EUR, 1650_00), money.EUR, ""},
	{91, "", "aiko", money.New(money.JPY, 240_000), money.JPY, ""},
	{90, "", "omar", money.New(money.AED, 9500_00), money.AED, ""},
	{89, "", "rosa", money.New(money.PHP, 6000_00), money.PHP, ""},
	{88, "", "maya", money.New(money.EUR, 1400_00), money.EUR, ""},
	{83, "maya", "leo", money.New(money.EUR, 45_77), money.EUR, "Groceries"},
	{78, "omar", "omar", money.New(money.AED, 3000_00), money.USD, ""},
	{74, "omar", "maya", money.New(money.USD, 450_00), money.USD, "Logo design"},
	{69, "leo", "aiko", money.New(money.EUR, 55_00), money.JPY, "Tea set"},
	{63, "maya", "rosa", money.New(money.EUR, 250_00), money.PHP, "For the house"},
	{57, "", "maya", money.New(money.EUR, 1400_00), money.EUR, ""},
	{52, "maya", "leo", money.New(money.EUR, 68_00), money.EUR, "Concert tickets"},
	{47, "maya", "maya", money.New(money.EUR, 400_00), money.JPY, ""},
	{43, "maya", "aiko", money.New(money.JPY, 12_500), money.JPY, "Ryokan in Hakone"},
	{41, "aiko", "maya", money.New(money.JPY, 2_800), money.JPY, "Ramen 🍜"},
	{36, "aiko", "omar", money.New(money.JPY, 9_000), money.AED, "Desert tour deposit"},
	{32, "maya", "rosa", money.New(money.EUR, 250_00), money.PHP, "School fees"},
	{27, "", "maya", money.New(money.EUR, 1400_00), money.EUR, ""},
	{23, "leo", "maya", money.New(money.EUR, 34_00), money.EUR, "Taxi to the airport"},
	{19, "", "maya", money.New(money.USD, 900_00), money.USD, ""},
	{15, "maya", "leo", money.New(money.EUR, 120_00), money.EUR, "Weekend cabin"},
	{12, "rosa", "aiko", money.New(money.PHP, 1500_00), money.JPY, "Happy birthday!"},
	{8, "maya", "omar", money.New(money.USD, 146_00), money.USD, "Camera lens"},
	{4, "maya", "leo", money.New(money.EUR, 23_75), money.EUR, "Café Müller"},
	{1, "maya", "rosa", money.New(money.EUR, 250_00), money.PHP, "Love you, Mum"},
}

func (s *devServer) seedMoney(ctx context.Context) error {
	for index, sample := range samplePayments {
		// The minutes vary the time of day.
		age := time.Duration(sample.ageDays)*day + time.Duration(20+sample.ageDays*97%360)*time.Minute
		err := s.runInPast(ctx, age, func(ctx context.Context) error { return s.createSamplePayment(ctx, sample) })
		if err != nil {
			return fmt.Errorf("create sample payment index=%d: %w", index, err)
		}
	}
	return nil
}

func (s *devServer) createSamplePayment(ctx context.Context, sample samplePayment) error {
	recipient, err := s.app.Users.GetUserByHandle(ctx, sample.recipientHandle)
	if err != nil {
		return err
	}
	if sample.senderHandle == "" {
		return fixtures.DepositMoney(ctx, s.app, recipient.ID, sample.amount)
	}
	sender, err := s.app.Users.GetUserByHandle(ctx, sample.senderHandle)
	if err != nil {
		return err
	}

	transfer := transfers.Transfer{SenderID: sender.ID, RecipientID: recipient.ID, Amount: sample.amount, Note: sample.note}
	if sample.targetCurrency != sample.amount.Currency {
		quote, err := s.app.FX.CreateQuote(ctx, sender.ID, fxapi.QuoteRequest{
			SourceCurrency: sample.amount.Currency,
			TargetCurrency: sample.targetCurrency,
			FixedSide:      fxapi.FixedSideSource,
			AmountMinor:    sample.amount.AmountMinor,
		})
		if err != nil {
			return err
		}
		transfer.Amount, transfer.QuoteID = quote.Target, &quote.ID
	}
	if sender.ID == recipient.ID {
		_, err = s.app.Transfers.CreateExchange(payments.WithNewKey(ctx), sender.ID, *transfer.QuoteID)
	} else {
		_, err = s.app.Transfers.CreateTransfer(payments.WithNewKey(ctx), transfer)
	}
	return err
}
