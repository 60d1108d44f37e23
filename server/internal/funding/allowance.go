package funding

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
)

// allowance is the unused part of a daily limit, for payments in one currency.
type allowance struct {
	remaining money.Money
	// minorUnitRate converts minor units of that currency to minor units of the country's.
	minorUnitRate decimal.Decimal
}

// calculateUsageMinor rounds up, so that splitting a payment cannot exceed the limit.
func (a allowance) calculateUsageMinor(amountMinor int64) int64 {
	return decimal.NewFromInt(amountMinor).Mul(a.minorUnitRate).Ceil().IntPart()
}

// GetRemainingAllowance returns the largest amount of currency that userID can still move today.
func (s *Service) GetRemainingAllowance(
	ctx context.Context, userID uuid.UUID, direction fundingapi.FundingDirection, country string, currency money.Currency,
) (money.Money, error) {
	rule, err := s.store.getCountryRule(ctx, country)
	if err != nil {
		return money.Money{}, err
	}
	result, err := s.calculateAllowance(ctx, userID, direction, rule, currency)
	return result.remaining, err
}

func (s *Service) calculateAllowance(
	ctx context.Context, userID uuid.UUID, direction fundingapi.FundingDirection, rule CountryRule, currency money.Currency,
) (allowance, error) {
	startOfDay, err := rule.getStartOfDay(s.clock.Now())
	if err != nil {
		return allowance{}, err
	}
	usageMinor, err := s.externalPayments.SumLimitUsage(ctx, userID, walletapi.TransactionType(direction), rule.Country, startOfDay)
	if err != nil {
		return allowance{}, err
	}
	minorUnitRate := decimal.NewFromInt(1)
	if currency != rule.Currency {
		rate, err := s.fx.GetCurrentRate(ctx, currency, rule.Currency)
		if err != nil {
			return allowance{}, err
		}
		minorUnitRate = rate.Value.Shift(rule.Currency.GetExponent() - currency.GetExponent())
	}
	remainingMinor, _ := decimal.NewFromInt(max(rule.DailyLimitMinor-usageMinor, 0)).QuoRem(minorUnitRate, 0)
	remainingMinor = decimal.Min(remainingMinor, decimal.NewFromInt(money.MaxAmountMinor))
	return allowance{remaining: money.New(currency, remainingMinor.IntPart()), minorUnitRate: minorUnitRate}, nil
}
