package merchants

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/problem"
)

// LookUpMerchant resolves a scanned or typed code. The name always comes from the database.
func (s *Service) LookUpMerchant(ctx context.Context, lookup merchantsapi.MerchantLookup) (merchantsapi.Checkout, error) {
	if (lookup.Payload == nil) == (lookup.Code == nil) {
		return merchantsapi.Checkout{}, problem.ErrInvalidRequest.WithDetail("exactly one of payload and code is required")
	}
	if lookup.Payload != nil {
		return s.resolveQRPayload(ctx, *lookup.Payload)
	}
	merchant, err := s.getActiveMerchant(ctx, *lookup.Code)
	return merchantsapi.Checkout{Merchant: merchant.ToAPI()}, err
}

func (s *Service) resolveQRPayload(ctx context.Context, text string) (checkout merchantsapi.Checkout, err error) {
	payload, err := decodeQRPayload(text)
	if err != nil {
		return checkout, err
	}
	merchant, err := s.getActiveMerchant(ctx, payload.merchantCode)
	if err != nil {
		return checkout, err
	}
	checkout = merchantsapi.Checkout{Merchant: merchant.ToAPI(), ChargeID: payload.chargeID}
	if checkout.AmountMinor, err = payload.getAmountMinor(merchant.Currency); err != nil || payload.chargeID == nil {
		return checkout, err
	}
	charge, err := s.getPayableCharge(ctx, merchant.ID, *payload.chargeID, checkout.AmountMinor)
	if charge.Note != "" {
		checkout.Note = &charge.Note
	}
	return checkout, err
}

// CreatePurchase pays a merchant once per idempotency key and returns the payer's transaction.
func (s *Service) CreatePurchase(ctx context.Context, payerID uuid.UUID, purchase merchantsapi.PurchaseRequest) (ledger.Transaction, error) {
	return s.payments.Execute(ctx, payerID, func(ctx context.Context) (ledger.Transaction, error) {
		merchant, err := s.getActiveMerchant(ctx, purchase.MerchantCode)
		if err != nil {
			return ledger.Transaction{}, err
		}
		var charge merchantCharge
		if purchase.ChargeID != nil {
			if charge, err = s.getPayableCharge(ctx, merchant.ID, *purchase.ChargeID, &purchase.AmountMinor); err != nil {
				return ledger.Transaction{}, err
			}
			if err := s.store.markChargePaid(ctx, charge.ID); err != nil {
				return ledger.Transaction{}, err
			}
		}
		return s.payments.PayOrder(ctx, payments.Order{
			PayerID:   payerID,
			Type:      walletapi.TransactionTypePurchase,
			Payee:     merchant.GetAccount(),
			Amount:    money.New(merchant.Currency, purchase.AmountMinor),
			QuoteID:   purchase.QuoteID,
			Title:     merchant.Name,
			Note:      charge.Note,
			SubjectID: &merchant.ID,
		})
	})
}

func (s *Service) getPayableCharge(ctx context.Context, merchantID, chargeID uuid.UUID, amountMinor *int64) (merchantCharge, error) {
	charge, err := s.store.getCharge(ctx, merchantID, chargeID)
	switch {
	case err != nil:
		return merchantCharge{}, err
	case amountMinor == nil || *amountMinor != charge.AmountMinor:
		return merchantCharge{}, ErrQRCodeMalformed.WithDetail("amount differs from that of charge id=%s", chargeID)
	case charge.IsPaid:
		return merchantCharge{}, ErrQRCodeAlreadyPaid
	case !s.clock.Now().Before(charge.ExpiresAt):
		return merchantCharge{}, ErrQRCodeExpired
	default:
		return charge, nil
	}
}
