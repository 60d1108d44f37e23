// Package merchants owns shops, their QR codes, purchases and settlement.
package merchants

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/merchantsapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

const maxCodeAttemptCount = 20

// Service manages merchants and pays them.
type Service struct {
	db       *database.DB
	store    store
	clock    clock.Clock
	ledger   *ledger.Service
	payments *payments.Service
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, ledger *ledger.Service, payments *payments.Service) *Service {
	return &Service{db: db, store: store{db}, clock: clock, ledger: ledger, payments: payments}
}

// CreateMerchant stores a merchant under a new random code.
func (s *Service) CreateMerchant(ctx context.Context, registration merchantsapi.MerchantRegistration) (Merchant, error) {
	name, err := usertext.CleanName("name", registration.Name)
	if err != nil {
		return Merchant{}, err
	}
	city, err := usertext.CleanName("city", registration.City)
	if err != nil {
		return Merchant{}, err
	}
	if !usertext.IsCountryCode(registration.Country) {
		return Merchant{}, problem.ErrInvalidRequest.WithDetail("country=%q is not an ISO 3166-1 country", registration.Country)
	}
	merchant := Merchant{
		ID:           database.NewID(),
		Name:         name,
		City:         city,
		Country:      registration.Country,
		Currency:     registration.Currency,
		CategoryCode: registration.CategoryCode,
		SearchText:   usertext.FoldText(name + " " + city),
		CreatedAt:    s.clock.Now(),
	}
	for range maxCodeAttemptCount {
		merchant.Code = generateCode()
		if isInserted, err := s.store.insertMerchant(ctx, merchant); err != nil || isInserted {
			return merchant, err
		}
	}
	return Merchant{}, fmt.Errorf("no unused merchant code after attempt_count=%d", maxCodeAttemptCount)
}

// SetSuspended stops or resumes payments to a merchant. Settlement stays possible.
func (s *Service) SetSuspended(ctx context.Context, code string, isSuspended bool) (Merchant, error) {
	if err := s.store.updateSuspension(ctx, code, isSuspended); err != nil {
		return Merchant{}, err
	}
	return s.store.getMerchant(ctx, code)
}

// CreateQRPayload returns the text of a static code, or of a dynamic code whose state it stores.
func (s *Service) CreateQRPayload(ctx context.Context, code string, request merchantsapi.MerchantQRCodeRequest) (string, error) {
	merchant, err := s.getActiveMerchant(ctx, code)
	if err != nil {
		return "", err
	}
	if request.SingleUse == nil {
		return encodeQRPayload(merchant, request.AmountMinor, nil)
	}
	if request.AmountMinor == nil {
		return "", problem.ErrInvalidRequest.WithDetail("a single-use code requires an amount")
	}
	charge := merchantCharge{
		ID:          uuid.New(),
		MerchantID:  merchant.ID,
		AmountMinor: *request.AmountMinor,
		ExpiresAt:   s.clock.Now().Add(time.Duration(request.SingleUse.TTLSeconds) * time.Second),
	}
	if charge.Note, err = usertext.CleanText("note", request.SingleUse.Note); err != nil {
		return "", err
	}
	payload, err := encodeQRPayload(merchant, request.AmountMinor, &charge.ID)
	if err != nil {
		return "", err
	}
	return payload, s.store.insertCharge(ctx, charge)
}

// ListMerchantAccounts returns one page of the merchants whose code equals search, or whose name or
// city contains it.
func (s *Service) ListMerchantAccounts(
	ctx context.Context, search *string, page pagination.Request[uuid.UUID],
) (pagination.Page[MerchantAccount], error) {
	accounts, err := s.store.listMerchants(ctx, search, page)
	if err != nil {
		return pagination.Page[MerchantAccount]{}, err
	}
	for index, account := range accounts {
		if accounts[index].UnsettledMinor, err = s.ledger.GetBalanceMinor(ctx, account.GetAccount(), account.Currency); err != nil {
			return pagination.Page[MerchantAccount]{}, err
		}
	}
	return pagination.BuildPage(page, accounts, func(account MerchantAccount) uuid.UUID { return account.ID })
}

// SettleMerchant moves the whole unsettled balance out of the ledger, once per reference.
func (s *Service) SettleMerchant(ctx context.Context, code, reference string) (result merchantsapi.MerchantSettlement, err error) {
	if reference, err = usertext.CleanName("reference", reference); err != nil {
		return result, err
	}
	merchant, err := s.store.getMerchant(ctx, code)
	if err != nil {
		return result, err
	}
	result = merchantsapi.MerchantSettlement{Merchant: merchant.ToAPI(), Reference: reference}
	err = s.db.RunTransaction(ctx, func(ctx context.Context) (err error) {
		if err := s.ledger.LockOwner(ctx, merchant.ID); err != nil {
			return err
		}
		if err := s.store.requireUnusedReference(ctx, merchant, reference); err != nil {
			return err
		}
		result.Amount, err = s.postSettlement(ctx, merchant, reference)
		return err
	})
	return result, err
}

func (s *Service) postSettlement(ctx context.Context, merchant Merchant, reference string) (money.Money, error) {
	unsettledMinor, err := s.ledger.GetBalanceMinor(ctx, merchant.GetAccount(), merchant.Currency)
	if err != nil {
		return money.Money{}, err
	}
	amount := money.New(merchant.Currency, min(unsettledMinor, money.MaxAmountMinor))
	if unsettledMinor <= 0 {
		return money.Money{}, ErrNothingToSettle.WithDetail("unsettled balance is %s", amount)
	}
	posted, err := s.ledger.Post(ctx, ledger.Posting{
		Movements: []ledger.Movement{{From: merchant.GetAccount(), To: ledger.Account{Kind: ledger.KindSettlement}, Amount: amount}},
	})
	if err != nil {
		return money.Money{}, err
	}
	return amount, s.store.insertSettlement(ctx, merchantSettlement{
		MerchantID:  merchant.ID,
		Reference:   reference,
		AmountMinor: amount.AmountMinor,
		PostingID:   posted.PostingID,
		CreatedAt:   s.clock.Now(),
	})
}

func (s *Service) getActiveMerchant(ctx context.Context, code string) (Merchant, error) {
	merchant, err := s.store.getMerchant(ctx, code)
	if err == nil && merchant.IsSuspended {
		return Merchant{}, ErrMerchantSuspended
	}
	return merchant, err
}
