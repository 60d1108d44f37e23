package app

import "tidewire/server/internal/callbilling"

func (a *App) wireCalls() error {
	a.CallBilling = callbilling.NewService(callbilling.Dependencies{
		DB:       a.DB,
		Clock:    a.clock,
		Users:    a.Users,
		Auth:     a.Auth,
		Ledger:   a.Ledger,
		Payments: a.Payments,
	})
	callbilling.RegisterRoutes(a.router, a.CallBilling)
	return nil
}
