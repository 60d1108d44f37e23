package bills

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/externalpayments"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/usertext"
)

const maxSavedBillerCount = 50

// SavedBiller is a user's account at a biller. The Last fields describe the latest completed payment.
type SavedBiller struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	BillerID        uuid.UUID
	Biller          Biller
	Nickname        string
	FieldValues     map[string]string `gorm:"serializer:json"`
	LastAmountMinor *int64
	LastPaidAt      *time.Time
}

// ToAPI returns the response body.
func (b SavedBiller) ToAPI() billsapi.SavedBiller {
	return billsapi.SavedBiller{
		ID:              b.ID,
		Nickname:        b.Nickname,
		Biller:          b.Biller.ToAPI(),
		FieldValues:     b.FieldValues,
		LastAmountMinor: b.LastAmountMinor,
		LastPaidAt:      b.LastPaidAt,
	}
}

// ListSavedBillers returns the saved billers of userID by nickname.
func (s *Service) ListSavedBillers(ctx context.Context, userID uuid.UUID) ([]SavedBiller, error) {
	return s.store.listSavedBillers(ctx, userID)
}

// GetSavedBiller returns a saved biller of userID. Another user's is problem.ErrNotFound.
func (s *Service) GetSavedBiller(ctx context.Context, userID, savedBillerID uuid.UUID) (SavedBiller, error) {
	return s.store.getSavedBiller(ctx, userID, savedBillerID)
}

// RenameSavedBiller changes the nickname.
func (s *Service) RenameSavedBiller(ctx context.Context, userID, savedBillerID uuid.UUID, nickname string) error {
	nickname, err := usertext.CleanName("nickname", nickname)
	if err != nil {
		return err
	}
	return s.store.renameSavedBiller(ctx, userID, savedBillerID, nickname)
}

// DeleteSavedBiller deletes a saved biller of userID.
func (s *Service) DeleteSavedBiller(ctx context.Context, userID, savedBillerID uuid.UUID) error {
	return s.store.deleteSavedBiller(ctx, userID, savedBillerID)
}

// saveBiller saves the account of request under its nickname, or renames it if it is saved already.
func (s *Service) saveBiller(ctx context.Context, userID uuid.UUID, request billsapi.BillPaymentRequest) error {
	nickname, err := usertext.CleanName("nickname", *request.Nickname)
	if err != nil {
		return err
	}
	if err := s.ledger.LockOwner(ctx, userID); err != nil {
		return err
	}
	saved := SavedBiller{ID: database.NewID(), UserID: userID, BillerID: request.BillerID, Nickname: nickname, FieldValues: request.FieldValues}
	if err := s.store.upsertSavedBiller(ctx, saved); err != nil {
		return err
	}
	savedCount, err := s.store.countSavedBillers(ctx, userID)
	if err == nil && savedCount > maxSavedBillerCount {
		return ErrSavedBillerLimitReached
	}
	return err
}

// correctSavedBiller replaces a mistyped account, which was saved with a payment that was then declined.
func (s *Service) correctSavedBiller(ctx context.Context, userID uuid.UUID, request billsapi.BillPaymentRequest) error {
	if err := s.ledger.LockOwner(ctx, userID); err != nil {
		return err
	}
	return s.store.updateUnpaidFieldValues(ctx, SavedBiller{ID: *request.SavedBillerID, UserID: userID, BillerID: request.BillerID, FieldValues: request.FieldValues})
}

// RecordCompletedPayment updates the saved biller that payment went to, if there is one.
func (s *Service) RecordCompletedPayment(ctx context.Context, payment externalpayments.Payment) error {
	if payment.BillerID == nil {
		return nil
	}
	return s.store.updateLastPayment(ctx, payment, &payment.Request.Amount.AmountMinor, &payment.CreatedAt)
}

// ReversePayment is the reversals.Reverser of a bill. Its saved biller no longer counts as paid.
func (s *Service) ReversePayment(ctx context.Context, debit ledger.Transaction) error {
	payment, err := s.externalPayments.GetPayment(ctx, debit.UserID, *debit.SubjectID)
	if err != nil {
		return err
	}
	if err := s.store.updateLastPayment(ctx, payment, nil, nil); err != nil {
		return err
	}
	return s.externalPayments.ReversePayout(ctx, debit)
}
