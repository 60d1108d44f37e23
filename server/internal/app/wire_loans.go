package app

import (
	"tidewire/server/internal/imports"
	"tidewire/server/internal/loans"
)

func (a *App) wireLoans() error {
	a.Loans = loans.NewService(loans.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Users:         a.Users,
		Ledger:        a.Ledger,
		FX:            a.FX,
		Payments:      a.Payments,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
	})
	loans.RegisterRoutes(a.router, a.Loans)
	imports.Register(a.Imports, loans.NewOfferImport(a.Loans))
	a.Jobs.AddJobs(a.Loans.ListJobs()...)
	return nil
}
