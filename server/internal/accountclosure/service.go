// Package accountclosure closes an account across all domains.
package accountclosure

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/auth"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/externalpayments"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/linkedmethods"
	"tidewire/server/internal/loans"
	"tidewire/server/internal/moneyrequests"
	"tidewire/server/internal/parcels"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/reminders"
	"tidewire/server/internal/users"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB               *database.DB
	Users            *users.Service
	Auth             *auth.Service
	Ledger           *ledger.Service
	Chat             *chat.Service
	MoneyRequests    *moneyrequests.Service
	Methods          *linkedmethods.Service
	ExternalPayments *externalpayments.Service
	Loans            *loans.Service
	Parcels          *parcels.Service
	CallBilling      *callbilling.Service
	Reminders        *reminders.Service
}

// Service closes accounts.
type Service struct {
	db               *database.DB
	users            *users.Service
	auth             *auth.Service
	ledger           *ledger.Service
	chat             *chat.Service
	moneyRequests    *moneyrequests.Service
	methods          *linkedmethods.Service
	externalPayments *externalpayments.Service
	loans            *loans.Service
	parcels          *parcels.Service
	callBilling      *callbilling.Service
	reminders        *reminders.Service
	store            store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:               dependencies.DB,
		users:            dependencies.Users,
		auth:             dependencies.Auth,
		ledger:           dependencies.Ledger,
		chat:             dependencies.Chat,
		moneyRequests:    dependencies.MoneyRequests,
		methods:          dependencies.Methods,
		externalPayments: dependencies.ExternalPayments,
		loans:            dependencies.Loans,
		parcels:          dependencies.Parcels,
		callBilling:      dependencies.CallBilling,
		reminders:        dependencies.Reminders,
		store:            store{dependencies.DB},
	}
}

// CloseAccount erases the personal data of userID in one transaction, or returns ErrClosureBlocked.
func (s *Service) CloseAccount(ctx context.Context, userID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		for _, runStep := range []func(context.Context, uuid.UUID) error{
			// These follow the lock order of payments, and no money moves after them.
			s.ledger.LockOwner,
			s.store.lockOpenMoneyRequests,
			s.closeBalances,
			s.requireNoBlockers,

			s.moneyRequests.CloseOpenRequests,
			s.methods.EraseUserData,
			s.externalPayments.EraseUserData,
			s.parcels.EraseUserData,
			s.reminders.EraseUserData,
			s.auth.ClearPINLockouts,
			s.auth.RevokeAllSessions,
			s.store.eraseRows,

			// Request cards copy the user's name, so the profile is anonymized before them.
			s.anonymizeUser,
			s.moneyRequests.RefreshCards,
			s.chat.EraseUserData,
		} {
			if err := runStep(ctx, userID); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) closeBalances(ctx context.Context, userID uuid.UUID) error {
	err := s.ledger.CloseBalances(ctx, userID)
	if errors.Is(err, ledger.ErrBalanceNotZero) {
		return ErrClosureBlocked
	}
	return err
}

func (s *Service) requireNoBlockers(ctx context.Context, userID uuid.UUID) error {
	blockers, err := s.ListBlockers(ctx, userID)
	if len(blockers) > 0 {
		return ErrClosureBlocked
	}
	return err
}

func (s *Service) anonymizeUser(ctx context.Context, userID uuid.UUID) error {
	user, err := s.users.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	return s.users.AnonymizeUser(ctx, user)
}
