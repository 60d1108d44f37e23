package moneyrequests

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/transfers"
)

// PayRequest pays the share of payerID once, and returns the payer's transaction.
func (s *Service) PayRequest(ctx context.Context, payerID, requestID uuid.UUID, quoteID *uuid.UUID) (ledger.Transaction, error) {
	return s.payments.Execute(ctx, payerID, func(ctx context.Context) (transaction ledger.Transaction, err error) {
		err = s.updateRequest(ctx, requestID, func(ctx context.Context, request *moneyRequest) (err error) {
			share := request.findShare(payerID)
			if err := closeShare(share, statusPaid); err != nil {
				return err
			}
			transaction, err = s.transfers.PostTransfer(ctx, transfers.Transfer{
				SenderID:    payerID,
				RecipientID: request.RequesterID,
				Amount:      money.New(request.Currency, share.AmountMinor),
				QuoteID:     quoteID,
				Note:        request.Note,
				SubjectID:   &request.ID,
			})
			return err
		})
		return transaction, err
	})
}

// ReversePayment is the reversals.Reverser of a share's payment. The share becomes cancelled.
func (s *Service) ReversePayment(ctx context.Context, debit ledger.Transaction) error {
	return s.updateRequest(ctx, *debit.SubjectID, func(ctx context.Context, request *moneyRequest) error {
		request.findShare(debit.UserID).Status = statusCancelled
		return s.ledger.Reverse(ctx, *debit.PostingID)
	})
}

// DeclineRequest declines the share of payerID. A repeat succeeds.
func (s *Service) DeclineRequest(ctx context.Context, payerID, requestID uuid.UUID) error {
	return s.updateRequest(ctx, requestID, func(ctx context.Context, request *moneyRequest) error {
		share := request.findShare(payerID)
		if share != nil && share.Status == statusDeclined {
			return nil
		}
		if err := closeShare(share, statusDeclined); err != nil {
			return err
		}
		s.notifications.Notify(ctx, notifications.Notification{
			UserIDs:  []uuid.UUID{request.RequesterID},
			Kind:     notifications.KindRequests,
			Route:    buildChatRoute(request.ChatID),
			SenderID: &payerID,
		})
		return nil
	})
}

// CancelRequest cancels the open shares of a request of requesterID. A repeat succeeds.
func (s *Service) CancelRequest(ctx context.Context, requesterID, requestID uuid.UUID) error {
	return s.updateRequest(ctx, requestID, func(_ context.Context, request *moneyRequest) error {
		if request.RequesterID != requesterID {
			return errNotFound
		}
		request.closeOpenShares(statusCancelled)
		if request.countShares(statusCancelled) > 0 {
			return nil
		}
		return requireOpenStatus(request.getStatus())
	})
}

// CloseOpenRequests cancels the requests that userID made, and declines those made to userID.
func (s *Service) CloseOpenRequests(ctx context.Context, userID uuid.UUID) error {
	requestIDs, err := s.store.listUserRequestIDs(ctx, userID, true)
	if err != nil {
		return err
	}
	return s.updateRequests(ctx, requestIDs, func(request *moneyRequest) {
		if share := request.findShare(userID); share == nil {
			request.closeOpenShares(statusCancelled)
		} else if share.Status == statusOpen {
			share.Status = statusDeclined
		}
	})
}

// RefreshCards rewrites the cards that name userID, so that they show the current profile.
func (s *Service) RefreshCards(ctx context.Context, userID uuid.UUID) error {
	requestIDs, err := s.store.listUserRequestIDs(ctx, userID, false)
	if err != nil {
		return err
	}
	return s.updateRequests(ctx, requestIDs, func(*moneyRequest) {})
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "expire_money_requests", Schedule: "@every 1m", Run: s.expireRequests}}
}

func (s *Service) expireRequests(ctx context.Context) error {
	requestIDs, err := s.store.listExpiredRequestIDs(ctx, s.clock.Now())
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, requestIDs, func(ctx context.Context, requestID uuid.UUID) error {
		return s.updateRequest(ctx, requestID, func(_ context.Context, request *moneyRequest) error {
			request.closeOpenShares(statusExpired)
			return nil
		})
	})
}

func (s *Service) updateRequests(ctx context.Context, requestIDs []uuid.UUID, modify func(request *moneyRequest)) error {
	for _, requestID := range requestIDs {
		err := s.updateRequest(ctx, requestID, func(_ context.Context, request *moneyRequest) error {
			modify(request)
			return nil
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func closeShare(share *moneyRequestShare, finalStatus status) error {
	if share == nil {
		return errNotFound
	}
	if err := requireOpenStatus(share.Status); err != nil {
		return err
	}
	share.Status = finalStatus
	return nil
}
