package main

import (
	"context"
	"time"

	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/database"
)

// seedPaidRequest precedes the sample messages in Maya's chat with Leo.
func (s *devServer) seedPaidRequest(ctx context.Context) error {
	return s.runInPast(ctx, 20*time.Minute, func(ctx context.Context) error {
		request, err := s.createSampleRequest(ctx, "maya", "leo", 15_00, "Dinner on Friday")
		if err != nil {
			return err
		}
		_, err = s.app.MoneyRequests.PayRequest(payments.WithNewKey(ctx), request.Shares[0].Payer.ID, request.ID, nil)
		return err
	})
}

// seedOpenRequest follows those messages.
func (s *devServer) seedOpenRequest(ctx context.Context) error {
	return s.runInPast(ctx, 5*time.Minute, func(ctx context.Context) error {
		_, err := s.createSampleRequest(ctx, "leo", "maya", 42_50, "Train tickets")
		return err
	})
}

func (s *devServer) createSampleRequest(
	ctx context.Context, requesterHandle, payerHandle string, amountMinor int64, note string,
) (request moneyrequestsapi.MoneyRequest, err error) {
	requester, err := s.app.Users.GetUserByHandle(ctx, requesterHandle)
	if err != nil {
		return request, err
	}
	payer, err := s.app.Users.GetUserByHandle(ctx, payerHandle)
	if err != nil {
		return request, err
	}
	return s.app.MoneyRequests.CreateRequest(ctx, requester.ID, moneyrequestsapi.MoneyRequestDraft{
		ID:       database.NewID(),
		Currency: money.EUR,
		Shares:   []moneyrequestsapi.MoneyRequestShareDraft{{PayerID: payer.ID, AmountMinor: amountMinor}},
		Note:     &note,
	})
}
