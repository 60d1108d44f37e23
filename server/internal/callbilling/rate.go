package callbilling

import (
	"context"
	"regexp"
	"strconv"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

const maxCallingCodeLength = 3

var (
	numberQueryPattern     = regexp.MustCompile(`^(?:\+|00)?(\d{1,15})$`)
	numberSeparatorPattern = regexp.MustCompile(`[\s().-]`)
)

// Rate is the price of a started minute to the numbers that begin with Prefix.
type Rate struct {
	// Prefix starts with the country calling code and has no plus sign.
	Prefix         string
	Destination    string
	PerMinuteMinor int64
	Currency       money.Currency
}

// RateKey is the sort key of SearchRates.
type RateKey struct {
	SearchText     string `json:"searchText"`
	PerMinuteMinor int64  `json:"perMinuteMinor"`
}

// GetMinutePrice returns the price of one minute.
func (r Rate) GetMinutePrice() money.Money {
	return money.New(r.Currency, r.PerMinuteMinor)
}

// ToAPI returns the response body.
func (r Rate) ToAPI() callbillingapi.CallRate {
	return callbillingapi.CallRate{
		Prefix:         r.Prefix,
		Destination:    r.Destination,
		Country:        findCountry(r.Prefix),
		PerMinuteMinor: r.PerMinuteMinor,
		Currency:       r.Currency,
	}
}

// FindRate returns the rate with the longest prefix of the international phoneNumber, or ErrRateNotFound.
func (s *Service) FindRate(ctx context.Context, phoneNumber string) (Rate, error) {
	return s.store.getLongestRate(ctx, listPrefixes(strings.TrimPrefix(phoneNumber, "+")))
}

// SearchRates lists one rate per destination and price. query is part of a destination's name, or
// the start of an international number, which finds every rate that such a number can have.
func (s *Service) SearchRates(ctx context.Context, query string, request pagination.Request[RateKey]) (pagination.Page[Rate], error) {
	filter := rateFilter{namePattern: usertext.BuildSearchPattern(query)}
	if match := numberQueryPattern.FindStringSubmatch(numberSeparatorPattern.ReplaceAllString(query, "")); match != nil {
		filter = rateFilter{digits: match[1]}
	}
	rates, err := s.store.listRates(ctx, filter, request)
	if err != nil {
		return pagination.Page[Rate]{}, err
	}
	return pagination.BuildPage(request, rates, func(rate Rate) RateKey {
		return RateKey{SearchText: usertext.FoldText(rate.Destination), PerMinuteMinor: rate.PerMinuteMinor}
	})
}

// ReplaceRates replaces the whole table with rates, which have distinct prefixes. Running calls keep
// their rate. The table's currency can change only while no user holds credit.
func (s *Service) ReplaceRates(ctx context.Context, rates []Rate) error {
	if len(rates) == 0 {
		return problem.ErrInvalidRequest.WithDetail("rate table must have at least one rate")
	}
	currency := rates[0].Currency
	for _, rate := range rates {
		if rate.Currency != currency {
			return ErrCurrencyMismatch.WithDetail("prefix=%s has currency=%s, expected %s", rate.Prefix, rate.Currency, currency)
		}
	}
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "call_rates"); err != nil {
			return err
		}
		if err := s.checkCurrencyChange(ctx, currency); err != nil {
			return err
		}
		return s.store.replaceRates(ctx, rates)
	})
}

func (s *Service) checkCurrencyChange(ctx context.Context, currency money.Currency) error {
	currentCurrency, err := s.store.getRateCurrency(ctx)
	if err != nil || currentCurrency == "" || currentCurrency == currency {
		return err
	}
	// A purchase reads the table in its transaction, so the table lock waits for it to commit.
	if err := s.store.lockRateTable(ctx); err != nil {
		return err
	}
	isCreditHeld, err := s.store.isCreditHeld(ctx, currentCurrency)
	if err == nil && isCreditHeld {
		return ErrCurrencyMismatch.WithDetail("cannot change to currency=%s while users hold call credit in %s", currency, currentCurrency)
	}
	return err
}

func listPrefixes(digits string) []string {
	prefixes := make([]string, len(digits))
	for index := range prefixes {
		prefixes[index] = digits[:index+1]
	}
	return prefixes
}

// findCountry returns nil for a prefix outside any country, such as a satellite network's.
func findCountry(prefix string) *string {
	for _, digits := range listPrefixes(prefix[:min(len(prefix), maxCallingCodeLength)]) {
		callingCode, _ := strconv.Atoi(digits)
		regions := phonenumbers.GetRegionCodesForCountryCode(callingCode)
		if len(regions) > 0 && regions[0] != phonenumbers.REGION_CODE_FOR_NON_GEO_ENTITY {
			return new(selectRegion(regions, prefix))
		}
	}
	return nil
}

// selectRegion chooses among regions that share a calling code, of which the first is the main one.
// It completes prefix with the digits of each region's example number and tests the result.
func selectRegion(regions []string, prefix string) string {
	if len(regions) == 1 {
		return regions[0]
	}
	for _, region := range regions {
		example := phonenumbers.Format(phonenumbers.GetExampleNumber(region), phonenumbers.E164)
		candidate, err := phonenumbers.Parse("+"+prefix+example[min(len(prefix)+1, len(example)):], region)
		if err == nil && phonenumbers.IsValidNumberForRegion(candidate, region) {
			return region
		}
	}
	return regions[0]
}
