package loans

import (
	"context"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/money"
)

const (
	maxTermMonths      = 60
	maxAPRDecimalCount = 4
)

// Offer is what every user may borrow in one currency.
type Offer struct {
	Currency   money.Currency `gorm:"primaryKey"`
	MinMinor   int64
	LimitMinor int64
	// A loan needs no staff decision if it leaves the user's total debt below AutoApprovalMinor.
	AutoApprovalMinor int64
	APRPercent        decimal.Decimal
	MinTermMonths     int
	MaxTermMonths     int
}

// TableName names the table for GORM.
func (Offer) TableName() string {
	return "loan_offers"
}

func (o Offer) toAPI(availableMinor int64) loansapi.LoanOffer {
	return loansapi.LoanOffer{
		Currency:       o.Currency,
		MinMinor:       o.MinMinor,
		LimitMinor:     o.LimitMinor,
		AvailableMinor: availableMinor,
		AprPercent:     o.APRPercent.String(),
		MinTermMonths:  o.MinTermMonths,
		MaxTermMonths:  o.MaxTermMonths,
	}
}

func (o Offer) toStaffAPI() loansapi.ConfiguredLoanOffer {
	return loansapi.ConfiguredLoanOffer{Offer: o.toAPI(o.LimitMinor), AutoApprovalMinor: o.AutoApprovalMinor}
}

func (o Offer) matchesTerms(terms loansapi.LoanTerms) bool {
	return hasRate(terms, o.APRPercent) && terms.Currency == o.Currency &&
		terms.TermMonths >= o.MinTermMonths && terms.TermMonths <= o.MaxTermMonths
}

// getAvailableMinor subtracts the applications and unpaid principal of openLoans from the limit. It
// returns 0 if a loan in another currency has no exchange rate.
func (o Offer) getAvailableMinor(openLoans []Loan, rates fx.RateTable, now time.Time) int64 {
	availableMinor := o.LimitMinor
	for _, loan := range openLoans {
		debt := money.New(loan.Currency, loan.PrincipalMinor)
		if loan.Status == loansapi.LoanStatusActive {
			debt.AmountMinor = loan.getOutstandingMinor(now)
		}
		debtMinor, ok := rates.EstimateValueMinor(debt, o.Currency)
		if !ok || debtMinor > availableMinor {
			return 0
		}
		availableMinor -= debtMinor
	}
	return availableMinor
}

// ListOffers returns the offers in currency order.
func (s *Service) ListOffers(ctx context.Context) ([]Offer, error) {
	return s.store.listOffers(ctx)
}

// NewOfferImport returns the import of loan offers.
func NewOfferImport(service *Service) imports.Definition[Offer] {
	return imports.Definition[Offer]{
		Name:        "loan-offers",
		Description: "Replaces all loan offers, one per currency. Existing loans and applications keep their terms.",
		Columns: []imports.Column{
			{Name: "currency", Description: "ISO 4217 code, such as EUR"},
			{Name: "min_amount", Description: "smallest loan"},
			{Name: "limit", Description: "most that one user may owe across all loans; 0 removes the offer"},
			{Name: "apr_percent", Description: "nominal yearly interest, such as 12 or 12%"},
			{Name: "min_term_months", Description: "shortest term, 1 to 60"},
			{Name: "max_term_months", Description: "longest term, 1 to 60"},
			{Name: "auto_approval_amount", Description: "no staff decision while the user's total debt stays below it; 0 if empty", IsOptional: true},
		},
		ParseRow: parseOfferRow,
		Apply: func(ctx context.Context, offers []Offer) error {
			return service.store.replaceOffers(ctx, slices.DeleteFunc(offers, func(offer Offer) bool { return offer.LimitMinor == 0 }))
		},
	}
}

func parseOfferRow(row *imports.Row) Offer {
	currency := row.GetCurrency("currency")
	row.RequireUnique("currency", currency)
	offer := Offer{
		Currency:          currency,
		MinMinor:          row.GetAmountMinor("min_amount", currency),
		LimitMinor:        row.GetAmountMinor("limit", currency),
		APRPercent:        row.GetPercent("apr_percent"),
		MinTermMonths:     row.GetInteger("min_term_months", 1, maxTermMonths),
		AutoApprovalMinor: row.GetAmountMinor("auto_approval_amount", currency),
	}
	offer.MaxTermMonths = row.GetInteger("max_term_months", max(offer.MinTermMonths, 1), maxTermMonths)
	if offer.LimitMinor > 0 && (offer.MinMinor == 0 || offer.MinMinor > offer.LimitMinor) {
		row.Reject("min_amount", "must be above 0 and at most the limit of %s", money.New(currency, offer.LimitMinor))
	}
	if !offer.APRPercent.Shift(maxAPRDecimalCount).IsInteger() {
		row.Reject("apr_percent", "%s has more than %d decimals", offer.APRPercent, maxAPRDecimalCount)
	}
	return offer
}
