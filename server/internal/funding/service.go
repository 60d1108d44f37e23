// Package funding tops wallets up and cashes them out under each country's rule.
package funding

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/externalpayments"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/linkedmethods"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/platform/usertext"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB               *database.DB
	Clock            clock.Clock
	Ledger           *ledger.Service
	FX               *fx.Service
	Methods          *linkedmethods.Service
	ExternalPayments *externalpayments.Service
}

// Service applies country rules.
type Service struct {
	db               *database.DB
	clock            clock.Clock
	ledger           *ledger.Service
	fx               *fx.Service
	methods          *linkedmethods.Service
	externalPayments *externalpayments.Service
	store            store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:               dependencies.DB,
		clock:            dependencies.Clock,
		ledger:           dependencies.Ledger,
		fx:               dependencies.FX,
		methods:          dependencies.Methods,
		externalPayments: dependencies.ExternalPayments,
		store:            store{dependencies.DB},
	}
}

// SetCountryRules stores rules, whose channel lists must not be nil. Other countries keep theirs.
func (s *Service) SetCountryRules(ctx context.Context, rules []CountryRule) error {
	return s.store.upsertCountryRules(ctx, rules)
}

// ListCountryRules returns the rules that offer at least one channel, in country order.
func (s *Service) ListCountryRules(ctx context.Context) ([]CountryRule, error) {
	return s.store.listCountryRules(ctx)
}

// ListRecentBeneficiaries returns the latest beneficiary of userID for each country and channel.
func (s *Service) ListRecentBeneficiaries(ctx context.Context, userID uuid.UUID) ([]fundingapi.RecentBeneficiary, error) {
	cashOuts, err := s.externalPayments.ListLatestBeneficiaryPayments(ctx, userID)
	return sliceutil.Map(cashOuts, func(cashOut externalpayments.Payment) fundingapi.RecentBeneficiary {
		request := cashOut.Request
		return fundingapi.RecentBeneficiary{
			Country:     request.Country,
			Channel:     fundingapi.FundingChannel(request.Channel),
			Beneficiary: fundingapi.Beneficiary{Name: request.BeneficiaryName, AccountNumber: request.AccountNumber, BankCode: request.BankCode},
		}
	}), err
}

// CreatePayment executes a top-up or cash-out once per idempotency key.
func (s *Service) CreatePayment(
	ctx context.Context, userID uuid.UUID, direction fundingapi.FundingDirection, request fundingapi.FundingRequest,
) (ledger.Transaction, error) {
	return s.externalPayments.ExecutePayment(ctx, userID, func(ctx context.Context) (externalpayments.Order, error) {
		order := externalpayments.Order{
			Order: payments.Order{
				PayerID:  userID,
				Type:     walletapi.TransactionType(direction),
				Amount:   money.New(request.Currency, request.AmountMinor),
				FeeMinor: request.FeeMinor,
				QuoteID:  request.QuoteID,
			},
			Request: provider.PaymentRequest{Channel: provider.Channel(request.Channel), Country: request.Country},
		}
		rule, err := s.store.getCountryRule(ctx, request.Country)
		if err != nil {
			return order, err
		}
		if err := validateRequest(rule, direction, request); err != nil {
			return order, err
		}
		if err := s.setExternalParty(ctx, &order, request); err != nil {
			return order, err
		}
		order.LimitUsage, err = s.reserveAllowance(ctx, direction, rule, order.Order)
		return order, err
	})
}

func validateRequest(rule CountryRule, direction fundingapi.FundingDirection, request fundingapi.FundingRequest) error {
	switch feeMinor := rule.calculateFeeMinor(request.AmountMinor); {
	case !slices.Contains(rule.listChannels(direction), request.Channel):
		return ErrChannelNotOffered
	case !usesLinkedMethod(request.Channel) && request.Currency != rule.Currency:
		return ErrChannelNotOffered.WithDetail("channel=%s requires currency=%s", request.Channel, rule.Currency)
	case direction == fundingapi.FundingDirectionTopup && request.QuoteID != nil:
		return problem.ErrInvalidRequest.WithDetail("a top-up takes no quoteId")
	case request.FeeMinor != feeMinor:
		return ErrFeeChanged.WithDetail("feeMinor=%d, expected %d", request.FeeMinor, feeMinor)
	}
	return nil
}

func usesLinkedMethod(channel fundingapi.FundingChannel) bool {
	return channel == fundingapi.FundingChannelCard || channel == fundingapi.FundingChannelEwallet
}

// setExternalParty names the card, wallet, bank account or person on the other side of order.
func (s *Service) setExternalParty(ctx context.Context, order *externalpayments.Order, request fundingapi.FundingRequest) (err error) {
	switch {
	case usesLinkedMethod(request.Channel):
		return s.setLinkedMethod(ctx, order, request.MethodID)
	case order.Type == walletapi.TransactionTypeTopup:
		return nil
	case request.Beneficiary == nil:
		return problem.ErrInvalidRequest.WithDetail("channel=%s requires beneficiary", request.Channel)
	}
	if order.Title, err = usertext.CleanName("beneficiary.name", request.Beneficiary.Name); err != nil {
		return err
	}
	order.Request.BeneficiaryName = order.Title
	if request.Channel == fundingapi.FundingChannelBank {
		order.Request.AccountNumber, order.Request.BankCode, err = parseBankAccount(request.Country, *request.Beneficiary)
	}
	return err
}

func (s *Service) setLinkedMethod(ctx context.Context, order *externalpayments.Order, methodID *uuid.UUID) error {
	if methodID == nil {
		return problem.ErrInvalidRequest.WithDetail("channel=%s requires methodId", order.Request.Channel)
	}
	method, err := s.methods.GetActiveMethod(ctx, order.PayerID, *methodID)
	if err != nil {
		return err
	}
	if provider.Channel(method.Kind) != order.Request.Channel {
		return problem.ErrInvalidRequest.WithDetail("method kind=%s differs from channel=%s", method.Kind, order.Request.Channel)
	}
	order.Title, order.Request.MethodToken = method.FormatName(), method.ProviderToken
	return nil
}

// reserveAllowance returns the limit usage of order. The owner lock holds until order is stored.
func (s *Service) reserveAllowance(ctx context.Context, direction fundingapi.FundingDirection, rule CountryRule, order payments.Order) (money.Money, error) {
	if err := s.ledger.LockOwner(ctx, order.PayerID); err != nil {
		return money.Money{}, err
	}
	available, err := s.calculateAllowance(ctx, order.PayerID, direction, rule, order.Amount.Currency)
	if err != nil {
		return money.Money{}, err
	}
	if order.Amount.AmountMinor > available.remaining.AmountMinor {
		return money.Money{}, ErrDailyLimitExceeded.WithParameter("remaining", available.remaining)
	}
	return money.New(rule.Currency, calculateUsageMinor(order.Amount, available.minorUnitRate)), nil
}
