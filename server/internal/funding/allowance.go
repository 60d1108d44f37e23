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
func calculateUsageMinor(amount money.Money, minorUnitRate decimal.Decimal) int64 {
	return decimal.NewFromInt(amount.AmountMinor).Mul(minorUnitRate).Ceil().IntPart()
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
	usageMinor, err := s.sumUsageMinor(ctx, userID, direction, rule)
	if err != nil {
		return allowance{}, err
	}
	minorUnitRate, err := s.getMinorUnitRate(ctx, currency, rule.Currency)
	if err != nil {
		return allowance{}, err
	}
	remainingMinor, _ := decimal.NewFromInt(max(rule.DailyLimitMinor-usageMinor, 0)).QuoRem(minorUnitRate, 0)
	remainingMinor = decimal.Min(remainingMinor, decimal.NewFromInt(money.MaxAmountMinor))
	return allowance{remaining: money.New(currency, remainingMinor.IntPart()), minorUnitRate: minorUnitRate}, nil
}

// sumUsageMinor returns today's usage in rule.Currency. It counts the payments of every country,
// because the user is free to choose one.
func (s *Service) sumUsageMinor(ctx context.Context, userID uuid.UUID, direction fundingapi.FundingDirection, rule CountryRule) (int64, error) {
	startOfDay, err := rule.getStartOfDay(s.clock.Now())
	if err != nil {
		return 0, err
	}
	usages, err := s.externalPayments.SumLimitUsage(ctx, userID, walletapi.TransactionType(direction), startOfDay)
	if err != nil {
		return 0, err
	}
	var totalMinor int64
	for _, usage := range usages {
		minorUnitRate, err := s.getMinorUnitRate(ctx, usage.Currency, rule.Currency)
		if err != nil {
			return 0, err
		}
		totalMinor += calculateUsageMinor(usage, minorUnitRate)
	}
	return totalMinor, nil
}

func (s *Service) getMinorUnitRate(ctx context.Context, source, target money.Currency) (decimal.Decimal, error) {
	if source == target {
		return decimal.NewFromInt(1), nil
	}
	rate, err := s.fx.GetCurrentRate(ctx, source, target)
	if err != nil {
		return decimal.Decimal{}, err
	}
	return rate.Value.Shift(target.GetExponent() - source.GetExponent()), nil
}
