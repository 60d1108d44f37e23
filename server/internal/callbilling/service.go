// Package callbilling owns what a call to a phone number needs: a caller ID, a rate and credit.
package callbilling

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/auth"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/users"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB       *database.DB
	Clock    clock.Clock
	Users    *users.Service
	Auth     *auth.Service
	Ledger   *ledger.Service
	Payments *payments.Service
}

// Service reads and writes phone links, call rates and call credit.
type Service struct {
	db       *database.DB
	store    store
	clock    clock.Clock
	users    *users.Service
	auth     *auth.Service
	ledger   *ledger.Service
	payments *payments.Service
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:       dependencies.DB,
		store:    store{dependencies.DB},
		clock:    dependencies.Clock,
		users:    dependencies.Users,
		auth:     dependencies.Auth,
		ledger:   dependencies.Ledger,
		payments: dependencies.Payments,
	}
}

// Authorization holds the terms on which a number may be dialled.
type Authorization struct {
	CallerNumber string
	Rate         Rate
}

// AuthorizeCall checks that userID has a verified link and can pay for one minute to the E.164
// phoneNumber. It reserves nothing.
func (s *Service) AuthorizeCall(ctx context.Context, userID uuid.UUID, phoneNumber string) (Authorization, error) {
	link, err := s.store.getPhoneLink(ctx, userID)
	if err != nil {
		return Authorization{}, err
	}
	rate, err := s.FindRate(ctx, phoneNumber)
	if err != nil {
		return Authorization{}, err
	}
	freezeSources, err := s.ledger.ListFreezeSources(ctx, userID)
	if err != nil {
		return Authorization{}, err
	}
	if len(freezeSources) > 0 {
		return Authorization{}, ledger.ErrAccountFrozen
	}
	hasCredit, err := s.HasCredit(ctx, userID, rate.GetMinutePrice())
	if err != nil {
		return Authorization{}, err
	}
	if !hasCredit {
		return Authorization{}, ErrCreditInsufficient
	}
	return Authorization{CallerNumber: link.PhoneNumber, Rate: rate}, nil
}

// GetAccount returns the credit of userID, with the phone link and the last dialled rate if they exist.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (account callbillingapi.CallAccount, err error) {
	if account.Credit, err = s.GetCredit(ctx, userID); err != nil {
		return account, err
	}
	if link, err := s.store.getPhoneLink(ctx, userID); err == nil {
		account.PhoneLink = new(link.ToAPI())
	} else if !errors.Is(err, ErrPhoneLinkRequired) {
		return account, err
	}
	phoneNumber, err := s.store.getLastDialledNumber(ctx, userID)
	if err != nil || phoneNumber == "" {
		return account, err
	}
	if rate, err := s.FindRate(ctx, phoneNumber); err == nil {
		account.RecentRate = new(rate.ToAPI())
	} else if !errors.Is(err, ErrRateNotFound) {
		return account, err
	}
	return account, nil
}
