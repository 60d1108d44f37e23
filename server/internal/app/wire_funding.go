package app

import (
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/bills"
	"tidewire/server/internal/externalpayments"
	"tidewire/server/internal/funding"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/linkedmethods"
)

func (a *App) wireFunding() error {
	a.ExternalPayments = externalpayments.NewService(externalpayments.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Logger:        a.logger,
		Provider:      a.gateways.Provider,
		Users:         a.Users,
		Ledger:        a.Ledger,
		Payments:      a.Payments,
		Notifications: a.Notifications,
		Hub:           a.Realtime,
	})
	a.Methods = linkedmethods.NewService(linkedmethods.Dependencies{
		DB:       a.DB,
		Clock:    a.clock,
		Limiter:  a.Limiter,
		Provider: a.gateways.Provider,
		Users:    a.Users,
		Hub:      a.Realtime,
	})
	a.Funding = funding.NewService(funding.Dependencies{
		DB:               a.DB,
		Clock:            a.clock,
		Ledger:           a.Ledger,
		FX:               a.FX,
		Methods:          a.Methods,
		ExternalPayments: a.ExternalPayments,
	})
	a.Bills = bills.NewService(a.DB, a.Ledger, a.ExternalPayments)
	a.ExternalPayments.AddCompletionHook(a.Bills.RecordCompletedPayment)
	a.Ledger.AddUnfreezeHook(a.ExternalPayments.RequestPayoutCancellation)
	// A top-up is not reversible: the provider would keep the money that it collected from the user.
	a.Reversals.AllowType(walletapi.TransactionTypeBill, a.Bills.ReversePayment)
	a.Reversals.AllowType(walletapi.TransactionTypeCashout, a.ExternalPayments.ReversePayout)

	externalpayments.RegisterRoutes(a.router, a.ExternalPayments, a.Methods.ApplySetup)
	linkedmethods.RegisterRoutes(a.router, a.Methods)
	funding.RegisterRoutes(a.router, a.Funding)
	bills.RegisterRoutes(a.router, a.Bills)
	imports.Register(a.Imports, funding.NewCountryRuleImport(a.Funding))
	imports.Register(a.Imports, bills.NewBillerImport(a.Bills))

	if a.features.PaymentProvider = a.gateways.Provider != nil; a.features.PaymentProvider {
		a.Jobs.AddJobs(a.ExternalPayments.ListJobs()...)
		a.Jobs.AddJobs(a.Methods.ListJobs()...)
	}
	return nil
}
