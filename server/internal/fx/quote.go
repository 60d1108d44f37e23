package fx

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/money"
)

// Quote is the price of one conversion. FeeMinor is charged on top of Source, in its currency.
type Quote struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Source    money.Money `gorm:"embedded;embeddedPrefix:source_"`
	Target    money.Money `gorm:"embedded;embeddedPrefix:target_"`
	Rate      decimal.Decimal
	FeeMinor  int64
	IsUsed    bool
	ExpiresAt time.Time
}

// ToAPI returns the response body.
func (q Quote) ToAPI() fxapi.Quote {
	return fxapi.Quote{
		ID:         q.ID,
		Source:     q.Source,
		Target:     q.Target,
		Rate:       q.Rate.String(),
		FeeMinor:   q.FeeMinor,
		TotalMinor: q.Source.AmountMinor + q.FeeMinor,
		ExpiresAt:  q.ExpiresAt,
	}
}

// calculateQuote sets the amounts, the rate and the fee, which is rounded up.
func calculateQuote(rate CrossRate, fixedSide fxapi.FixedSide, amountMinor int64, feePercent decimal.Decimal) (Quote, error) {
	sourceMinor, targetMinor := decimal.NewFromInt(amountMinor), decimal.NewFromInt(amountMinor)
	if fixedSide == fxapi.FixedSideTarget {
		sourceMinor = rate.calculateSourceMinor(targetMinor)
	} else {
		targetMinor = rate.calculateTargetMinor(sourceMinor)
	}
	feeMinor := sourceMinor.Mul(feePercent).Shift(-2).Ceil()

	if !targetMinor.IsPositive() {
		return Quote{}, ErrAmountTooSmall
	}
	if decimal.Max(sourceMinor.Add(feeMinor), targetMinor).GreaterThan(decimal.NewFromInt(money.MaxAmountMinor)) {
		return Quote{}, ErrAmountTooLarge
	}
	return Quote{
		Source:   money.New(rate.Source, sourceMinor.IntPart()),
		Target:   money.New(rate.Target, targetMinor.IntPart()),
		Rate:     rate.Value,
		FeeMinor: feeMinor.IntPart(),
	}, nil
}
