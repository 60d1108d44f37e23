package app

import (
	"tidewire/server/internal/accountclosure"
	"tidewire/server/internal/avatars"
	"tidewire/server/internal/security"
	"tidewire/server/internal/statements"
)

// wireAccount runs after every other area, because account closure uses them all.
func (a *App) wireAccount() error {
	securityService, err := security.NewService(a.Config.Security, security.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Logger:        a.logger,
		Limiter:       a.Limiter,
		Users:         a.Users,
		Auth:          a.Auth,
		Ledger:        a.Ledger,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
	})
	if err != nil {
		return err
	}
	a.Auth.AddSignInSubscriber(securityService.SendSignInAlert)

	security.RegisterRoutes(a.router, securityService)
	avatars.RegisterRoutes(a.router, avatars.NewService(a.DB, a.Users, a.Files))
	statements.RegisterRoutes(a.router, statements.NewService(a.DB, a.Limiter, a.Users))
	accountclosure.RegisterRoutes(a.router, accountclosure.NewService(accountclosure.Dependencies{
		DB:               a.DB,
		Users:            a.Users,
		Auth:             a.Auth,
		Ledger:           a.Ledger,
		Chat:             a.Chat,
		MoneyRequests:    a.MoneyRequests,
		Methods:          a.Methods,
		ExternalPayments: a.ExternalPayments,
		Loans:            a.Loans,
		Parcels:          a.Parcels,
		CallBilling:      a.CallBilling,
		Reminders:        a.Reminders,
	}))
	a.Jobs.AddJobs(securityService.ListJobs()...)
	return nil
}
