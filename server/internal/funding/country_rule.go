package funding

import (
	"fmt"
	"time"

	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
)

// CountryRule holds the channels, the fee and the daily limit of one country.
type CountryRule struct {
	Country         string `gorm:"primaryKey"`
	Currency        money.Currency
	TimeZone        string
	TopUpChannels   []fundingapi.FundingChannel `gorm:"serializer:json"`
	CashOutChannels []fundingapi.FundingChannel `gorm:"serializer:json"`
	DailyLimitMinor int64
	FeePercent      decimal.Decimal
}

// ToAPI returns the response body.
func (r CountryRule) ToAPI() fundingapi.CountryRule {
	return fundingapi.CountryRule{
		Country:           r.Country,
		TimeZone:          r.TimeZone,
		TopUpChannels:     r.TopUpChannels,
		CashOutChannels:   r.CashOutChannels,
		DailyLimit:        money.New(r.Currency, r.DailyLimitMinor),
		FeePercent:        r.FeePercent.String(),
		BankAccountFormat: getBankAccountFormat(r.Country),
	}
}

func (r CountryRule) listChannels(direction fundingapi.FundingDirection) []fundingapi.FundingChannel {
	if direction == fundingapi.FundingDirectionTopup {
		return r.TopUpChannels
	}
	return r.CashOutChannels
}

// calculateFeeMinor rounds up.
func (r CountryRule) calculateFeeMinor(amountMinor int64) int64 {
	return decimal.NewFromInt(amountMinor).Mul(r.FeePercent).Shift(-2).Ceil().IntPart()
}

func (r CountryRule) getStartOfDay(now time.Time) (time.Time, error) {
	location, err := civil.LoadLocation(r.TimeZone)
	if err != nil {
		return time.Time{}, fmt.Errorf("load time zone of country=%s: %w", r.Country, err)
	}
	return civil.GetStartOfDay(civil.GetDate(now.In(location)), location), nil
}
