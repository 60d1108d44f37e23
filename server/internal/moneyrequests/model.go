package moneyrequests

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/moneyrequestsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/sliceutil"
	"tidewire/server/internal/users"
)

const requestTTL = 7 * 24 * time.Hour

type status = moneyrequestsapi.MoneyRequestStatus

const (
	statusOpen       = moneyrequestsapi.MoneyRequestStatusOpen
	statusPaid       = moneyrequestsapi.MoneyRequestStatusPaid
	statusPartlyPaid = moneyrequestsapi.MoneyRequestStatusPartlyPaid
	statusDeclined   = moneyrequestsapi.MoneyRequestStatusDeclined
	statusCancelled  = moneyrequestsapi.MoneyRequestStatusCancelled
	statusExpired    = moneyrequestsapi.MoneyRequestStatusExpired
)

type moneyRequest struct {
	ID          uuid.UUID
	RequesterID uuid.UUID
	ChatID      uuid.UUID
	Currency    money.Currency
	TotalMinor  int64
	Note        string
	IsOpen      bool
	CreatedAt   time.Time
	ExpiresAt   time.Time
	Shares      []moneyRequestShare `gorm:"foreignKey:RequestID"`
}

type moneyRequestShare struct {
	RequestID   uuid.UUID
	PayerID     uuid.UUID
	AmountMinor int64
	Status      status
	ExpiresAt   time.Time
}

func (r *moneyRequest) findShare(payerID uuid.UUID) *moneyRequestShare {
	index := slices.IndexFunc(r.Shares, func(share moneyRequestShare) bool { return share.PayerID == payerID })
	if index < 0 {
		return nil
	}
	return &r.Shares[index]
}

func (r *moneyRequest) listPayerIDs() []uuid.UUID {
	return sliceutil.Map(r.Shares, func(share moneyRequestShare) uuid.UUID { return share.PayerID })
}

func (r *moneyRequest) listParticipantIDs() []uuid.UUID {
	return append(r.listPayerIDs(), r.RequesterID)
}

func (r *moneyRequest) countShares(shareStatus status) (shareCount int) {
	for _, share := range r.Shares {
		if share.Status == shareStatus {
			shareCount++
		}
	}
	return shareCount
}

func (r *moneyRequest) closeOpenShares(finalStatus status) {
	for index := range r.Shares {
		if r.Shares[index].Status == statusOpen {
			r.Shares[index].Status = finalStatus
		}
	}
}

// applyExpiry makes the deadline exact, although the job stores it up to a minute later.
func (r *moneyRequest) applyExpiry(now time.Time) {
	if !now.Before(r.ExpiresAt) {
		r.closeOpenShares(statusExpired)
	}
}

func (r *moneyRequest) getStatus() status {
	switch paidCount := r.countShares(statusPaid); {
	case r.countShares(statusOpen) > 0:
		return statusOpen
	case paidCount == len(r.Shares):
		return statusPaid
	case paidCount > 0:
		return statusPartlyPaid
	case r.countShares(statusCancelled) > 0:
		return statusCancelled
	case r.countShares(statusExpired) > 0:
		return statusExpired
	default:
		return statusDeclined
	}
}

func (r *moneyRequest) toAPI(summaries map[uuid.UUID]users.Summary) moneyrequestsapi.MoneyRequest {
	shares := sliceutil.Map(r.Shares, func(share moneyRequestShare) moneyrequestsapi.MoneyRequestShare {
		return moneyrequestsapi.MoneyRequestShare{Payer: summaries[share.PayerID], AmountMinor: share.AmountMinor, Status: share.Status}
	})
	return moneyrequestsapi.MoneyRequest{
		ID:        r.ID,
		ChatID:    r.ChatID,
		Requester: summaries[r.RequesterID],
		Total:     money.New(r.Currency, r.TotalMinor),
		Shares:    shares,
		Note:      r.Note,
		Status:    r.getStatus(),
		CreatedAt: r.CreatedAt,
		ExpiresAt: r.ExpiresAt,
	}
}
