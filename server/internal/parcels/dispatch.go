package parcels

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/jobs"
)

// polledHoldReasons can end without a call of this package by the owner, so the job checks them.
var polledHoldReasons = []parcelsapi.ParcelHoldReason{
	holdInsufficientFunds, holdAccountFrozen, holdTariffIncreased, holdDestinationUnsupported,
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "release_held_parcels", Schedule: "@every 30s", Run: s.releaseHeldParcels}}
}

func (s *Service) releaseHeldParcels(ctx context.Context) error {
	userIDs, err := s.store.listHeldOwnerIDs(ctx, polledHoldReasons)
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, userIDs, func(ctx context.Context, userID uuid.UUID) error {
		return s.runLocked(ctx, userID, func(ctx context.Context) error { return s.retryDispatches(ctx, userID) })
	})
}

// retryDispatches attempts the held parcels of userID, oldest first, and stores those that changed.
func (s *Service) retryDispatches(ctx context.Context, userID uuid.UUID) error {
	parcels, err := s.store.listHeldParcels(ctx, userID)
	if err != nil {
		return err
	}
	for _, parcel := range parcels {
		previousReason := parcel.HoldReason
		if err := s.attemptDispatch(ctx, parcel); err != nil {
			return err
		}
		if parcel.HoldReason == previousReason {
			continue
		}
		if err := s.saveParcel(ctx, parcel); err != nil {
			return err
		}
	}
	return nil
}

// attemptDispatch moves a received parcel to StatusInTransit or holds it, if staff requested the
// dispatch and the owner accepted the parcel. The caller holds the owner lock and stores the parcel.
func (s *Service) attemptDispatch(ctx context.Context, parcel *Parcel) error {
	if !parcel.IsDispatchRequested || !parcel.isAccepted() {
		return nil
	}
	holdReason, err := s.chargeFee(ctx, parcel)
	switch {
	case err != nil:
		return fmt.Errorf("charge fee parcel_id=%s: %w", parcel.ID, err)
	case holdReason == holdNone:
		parcel.advanceStatus(StatusInTransit, parcel.DispatchNote, s.clock.Now())
	case holdReason == parcel.HoldReason:
		return nil
	}
	parcel.HoldReason = holdReason
	return s.notifyProgress(ctx, parcel)
}

// chargeFee debits the fee at the current tariff, or returns the reason that it cannot.
func (s *Service) chargeFee(ctx context.Context, parcel *Parcel) (parcelsapi.ParcelHoldReason, error) {
	address, err := s.store.findAddress(ctx, parcel.UserID)
	if address == nil || address.HomeAddress == nil {
		return holdAddressMissing, err
	}
	tariff, err := s.store.findTariff(ctx, address.HomeAddress.Country)
	if tariff == nil {
		return holdDestinationUnsupported, err
	}
	feeMinor := calculateFeeMinor(*tariff, *parcel.WeightGrams)
	if feeMinor > calculateFeeMinor(*address.AuthorizedTariff, *parcel.WeightGrams) {
		return holdTariffIncreased, nil
	}
	// Post checks the balance too, but the job would log a constraint violation at each attempt.
	balanceMinor, err := s.ledger.GetBalanceMinor(ctx, ledger.NewWalletAccount(parcel.UserID), feeCurrency)
	if err != nil || balanceMinor < feeMinor {
		return holdInsufficientFunds, err
	}

	var result ledger.PostResult
	err = s.db.RunSavepoint(ctx, func(ctx context.Context) (err error) {
		result, err = s.ledger.Post(ctx, buildFeePosting(parcel, feeMinor))
		return err
	})
	switch {
	case errors.Is(err, ledger.ErrInsufficientFunds):
		return holdInsufficientFunds, nil
	case errors.Is(err, ledger.ErrAccountFrozen):
		return holdAccountFrozen, nil
	case err != nil:
		return holdNone, err
	}
	parcel.FeeMinor, parcel.FeeTransactionID, parcel.Destination = &feeMinor, &result.Transactions[0].ID, address.HomeAddress
	return holdNone, nil
}

func buildFeePosting(parcel *Parcel, feeMinor int64) ledger.Posting {
	return ledger.Posting{
		Movements: []ledger.Movement{{
			From:   ledger.NewWalletAccount(parcel.UserID),
			To:     ledger.Account{Kind: ledger.KindFees},
			Amount: money.New(feeCurrency, feeMinor),
		}},
		Transactions: []ledger.Transaction{{
			UserID:      parcel.UserID,
			Type:        walletapi.TransactionTypeForwardingFee,
			Status:      ledger.StatusCompleted,
			Direction:   ledger.DirectionDebit,
			Currency:    feeCurrency,
			AmountMinor: feeMinor,
			Title:       cmp.Or(parcel.Description, parcel.Store),
			SubjectID:   &parcel.ID,
		}},
	}
}

// ReverseFee is the reversals.Reverser of a forwarding fee.
func (s *Service) ReverseFee(ctx context.Context, debit ledger.Transaction) error {
	if err := s.ledger.Reverse(ctx, *debit.PostingID); err != nil {
		return err
	}
	parcel, err := s.store.getParcel(ctx, *debit.SubjectID)
	if err != nil {
		return err
	}
	parcel.IsFeeRefunded = true
	return s.saveParcel(ctx, parcel)
}
