package linkedmethods

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/linkedmethodsapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/ratelimit"
)

const (
	cardFormReturnURL = "tidewire://card-form-return"
	setupTTL          = 24 * time.Hour
)

// setupRule limits the testing of stolen card numbers.
var setupRule = ratelimit.Rule{Name: "method_setup", Limit: 20, Window: time.Hour}

// CreateCardSetup starts the provider's hosted form for a new card.
func (s *Service) CreateCardSetup(ctx context.Context, userID uuid.UUID) (linkedmethodsapi.CardSetup, error) {
	setup, err := s.startSetup(ctx, userID, provider.MethodSetupRequest{Kind: provider.ChannelCard, ReturnURL: cardFormReturnURL})
	return linkedmethodsapi.CardSetup{MethodID: setup.ID, FormURL: setup.FormURL, ReturnURL: cardFormReturnURL}, err
}

// LinkWallet adds an external wallet, which is pending until the provider confirms its ownership.
func (s *Service) LinkWallet(ctx context.Context, userID uuid.UUID, walletID string) (Method, error) {
	setup, err := s.startSetup(ctx, userID, provider.MethodSetupRequest{Kind: provider.ChannelEwallet, WalletID: walletID})
	if err != nil {
		return Method{}, err
	}
	return s.getMethod(ctx, userID, setup.ID)
}

// RefreshMethod returns a method of userID, after a status lookup if it is pending.
func (s *Service) RefreshMethod(ctx context.Context, userID, methodID uuid.UUID) (Method, error) {
	method, err := s.getMethod(ctx, userID, methodID)
	if err != nil || method.Status != statusPending || s.provider == nil {
		return method, err
	}
	if err := s.lookUpSetup(ctx, methodID); err != nil {
		return Method{}, err
	}
	return s.getMethod(ctx, userID, methodID)
}

// ApplySetup ends a pending method with the provider's result. Any other state has no effect.
func (s *Service) ApplySetup(ctx context.Context, setup provider.MethodSetup) error {
	if setup.Status == provider.StatusPending {
		return nil
	}
	unlocked, err := s.store.getMethod(ctx, setup.ID)
	if err != nil {
		return err
	}
	return s.modifyMethods(ctx, unlocked.UserID, func(ctx context.Context) error {
		method, err := s.store.getMethod(ctx, setup.ID)
		if err != nil || method.Status != statusPending {
			return err
		}
		if setup.Status == provider.StatusSucceeded && setup.Method != nil {
			return s.activateMethod(ctx, method, *setup.Method)
		}
		method.Status, method.FailureReason = statusDeclined, setup.Reason
		return s.store.updateMethod(ctx, method)
	})
}

// activateMethod replaces an earlier link of the same card or wallet, which renews its expiry.
func (s *Service) activateMethod(ctx context.Context, method Method, confirmed provider.Method) error {
	others, err := s.store.listVisibleMethods(ctx, method.UserID)
	if err != nil {
		return err
	}
	others = slices.DeleteFunc(others, func(other Method) bool { return other.ID == method.ID })
	method.applyConfirmation(confirmed)
	duplicateIndex := slices.IndexFunc(others, func(other Method) bool {
		return other.Status == statusActive && other.Fingerprint == method.Fingerprint
	})
	if duplicateIndex >= 0 {
		method.IsPreferred, method.CreatedAt = others[duplicateIndex].IsPreferred, others[duplicateIndex].CreatedAt
		if err := s.store.markMethodRemoved(ctx, method.UserID, others[duplicateIndex].ID); err != nil {
			return err
		}
	} else if len(others) >= maxMethodCount {
		// Several forms were open at once, and others have reached the limit since this one started.
		method.Status = statusRemoved
	}
	return s.store.updateMethod(ctx, method)
}

// startSetup stores the method before the provider learns its ID, so that no webhook precedes it.
func (s *Service) startSetup(ctx context.Context, userID uuid.UUID, request provider.MethodSetupRequest) (setup provider.MethodSetup, err error) {
	if err := s.checkSetupAllowed(ctx, userID); err != nil {
		return setup, err
	}
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return setup, err
	}
	request.Language = string(user.Language)
	method := Method{
		ID:        database.NewID(),
		UserID:    userID,
		Kind:      linkedmethodsapi.LinkedMethodKind(request.Kind),
		Status:    statusPending,
		Label:     request.WalletID,
		CreatedAt: s.clock.Now(),
	}
	if err := s.store.insertMethod(ctx, method); err != nil {
		return setup, err
	}

	setup, err = s.provider.PutMethodSetup(ctx, method.ID, request)
	switch {
	case err != nil:
		err = fmt.Errorf("%w: create setup id=%s: %w", problem.ErrServiceUnavailable, method.ID, err)
	case setup.Status == provider.StatusDeclined:
		err = ErrMethodDeclined.WithParameter("reason", setup.Reason)
	default:
		return setup, s.ApplySetup(ctx, setup)
	}
	return setup, errors.Join(err, s.RemoveMethod(ctx, userID, method.ID))
}

func (s *Service) checkSetupAllowed(ctx context.Context, userID uuid.UUID) error {
	if s.provider == nil {
		return problem.ErrFeatureUnavailable
	}
	methods, err := s.store.listVisibleMethods(ctx, userID)
	if err != nil {
		return err
	}
	if len(methods) >= maxMethodCount {
		return ErrMethodLimitReached
	}
	return s.limiter.CountRequest(ctx, setupRule, userID.String())
}

func (s *Service) lookUpSetup(ctx context.Context, methodID uuid.UUID) error {
	setup, err := s.provider.GetMethodSetup(ctx, methodID)
	if errors.Is(err, provider.ErrNotFound) {
		// The request that creates it may still be in flight. Otherwise setupTTL ends it.
		return nil
	}
	if err != nil {
		return fmt.Errorf("%w: look up setup id=%s: %w", problem.ErrServiceUnavailable, methodID, err)
	}
	return s.ApplySetup(ctx, setup)
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "reconcile_linked_methods", Schedule: "@every 5m", Run: s.reconcileMethods}}
}

func (s *Service) reconcileMethods(ctx context.Context) error {
	methods, err := s.store.listInactiveMethods(ctx)
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, methods, s.reconcileMethod)
}

// reconcileMethod looks a pending setup up, and revokes and deletes a removed or abandoned method.
func (s *Service) reconcileMethod(ctx context.Context, method Method) error {
	switch {
	case method.Status == statusRemoved || s.clock.Now().Sub(method.CreatedAt) > setupTTL:
		if err := s.provider.DeleteMethodSetup(ctx, method.ID); err != nil {
			return fmt.Errorf("revoke method id=%s: %w", method.ID, err)
		}
		return s.store.deleteMethod(ctx, method.ID)
	case method.Status == statusPending:
		return s.lookUpSetup(ctx, method.ID)
	}
	return nil
}
