// Package bills owns the biller catalogue, bill payments and saved billers.
package bills

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/externalpayments"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/usertext"
)

// Service lists billers and pays them.
type Service struct {
	db               *database.DB
	store            store
	ledger           *ledger.Service
	externalPayments *externalpayments.Service
}

// NewService returns a Service.
func NewService(db *database.DB, ledger *ledger.Service, externalPayments *externalpayments.Service) *Service {
	return &Service{db: db, store: store{db}, ledger: ledger, externalPayments: externalPayments}
}

// SearchCatalogue returns the active billers that match filter, and all countries that have one.
func (s *Service) SearchCatalogue(ctx context.Context, filter billsapi.ListBillersParams) (catalogue billsapi.BillerCatalogue, err error) {
	if filter.Search != nil {
		if *filter.Search, err = usertext.CleanText("search", *filter.Search); err != nil {
			return catalogue, err
		}
	}
	if catalogue.Items, err = s.store.searchBillers(ctx, filter); err != nil {
		return catalogue, err
	}
	catalogue.Countries, err = s.store.listCountries(ctx)
	return catalogue, err
}

// ListAllBillers returns one page of the active and inactive billers, in code order.
func (s *Service) ListAllBillers(ctx context.Context, country *string, page pagination.Request[string]) (pagination.Page[Biller], error) {
	billers, err := s.store.listBillerPage(ctx, country, page)
	if err != nil {
		return pagination.Page[Biller]{}, err
	}
	return pagination.BuildPage(page, billers, func(biller Biller) string { return biller.Code })
}

// GetBiller returns an active or inactive biller.
func (s *Service) GetBiller(ctx context.Context, billerID uuid.UUID) (Biller, error) {
	return s.store.getBiller(ctx, billerID)
}

// PayBill executes request once per idempotency key.
func (s *Service) PayBill(ctx context.Context, userID uuid.UUID, request billsapi.BillPaymentRequest) (ledger.Transaction, error) {
	return s.externalPayments.ExecutePayment(ctx, userID, func(ctx context.Context) (order externalpayments.Order, err error) {
		amount := money.New(request.Currency, request.AmountMinor)
		biller, err := s.store.getBiller(ctx, request.BillerID)
		if err != nil {
			return order, err
		}
		if err := biller.checkPayable(amount); err != nil {
			return order, err
		}
		if request.FieldValues, err = biller.parseFieldValues(request.FieldValues); err != nil {
			return order, err
		}
		if request.SavedBillerID != nil {
			if err := s.correctSavedBiller(ctx, userID, request); err != nil {
				return order, err
			}
		}
		if request.Nickname != nil {
			if err := s.saveBiller(ctx, userID, request); err != nil {
				return order, err
			}
		}
		return externalpayments.Order{
			Order: payments.Order{
				PayerID: userID,
				Type:    walletapi.TransactionTypeBill,
				Amount:  amount,
				QuoteID: request.QuoteID,
				Title:   biller.Name,
			},
			Request: provider.PaymentRequest{
				Channel:      provider.ChannelBiller,
				Country:      biller.Country,
				BillerCode:   biller.Code,
				BillerFields: request.FieldValues,
			},
			BillerID: &biller.ID,
		}, nil
	})
}
