package app

import (
	"context"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/ledger"
)

func (a *App) wireCalls() (err error) {
	a.CallBilling = callbilling.NewService(callbilling.Dependencies{
		DB:       a.DB,
		Clock:    a.clock,
		Users:    a.Users,
		Auth:     a.Auth,
		Ledger:   a.Ledger,
		Payments: a.Payments,
	})
	a.Calls, err = calls.NewService(a.Config.Calls, calls.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Logger:        a.logger,
		Limiter:       a.Limiter,
		Bus:           a.EventBus,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
		Users:         a.Users,
		Ledger:        a.Ledger,
		Chat:          a.Chat,
		Billing:       a.CallBilling,
		Gateway:       a.gateways.Phone,
	})
	if err != nil {
		return err
	}
	a.features.AppCalls = a.Config.Calls.TURN.IsEnabled()
	// A caller ID is verified by SMS.
	a.features.PhoneCalls = a.gateways.Phone != nil && a.gateways.SMS != nil

	a.AddShutdownHook(a.Calls.Close)
	a.Auth.AddRevocationSubscriber(a.Calls.EndSessionCalls)
	a.Ledger.AddSubscriber(a.publishCallCreditChanges)

	callbilling.RegisterRoutes(a.router, a.CallBilling)
	calls.RegisterRoutes(a.router, a.Calls)
	calls.RegisterEvents(a.Realtime, a.Calls)
	imports.Register(a.Imports, callbilling.NewRateImport(a.CallBilling))
	a.Jobs.AddJobs(a.Calls.ListJobs()...)
	return nil
}

func (a *App) publishCallCreditChanges(ctx context.Context, transactions []ledger.Transaction) {
	for _, transaction := range transactions {
		if transaction.Type == walletapi.TransactionTypeCallCredit {
			a.Realtime.InvalidateQueries(ctx, transaction.UserID, "callAccount")
		}
	}
}
