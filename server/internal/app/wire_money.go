package app

import (
	"tidewire/server/internal/fx"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/transfers"
	"tidewire/server/internal/wallet"
)

func (a *App) wireMoney() (err error) {
	a.Ledger = ledger.NewService(a.DB, a.clock, a.Users)
	if a.FX, err = fx.NewService(a.Config.FX, a.DB, a.clock, a.Limiter); err != nil {
		return err
	}
	a.Payments = payments.NewService(a.DB, a.clock, a.Limiter, a.Ledger, a.FX)
	a.Wallet = wallet.NewService(a.Users, a.Ledger, a.FX)
	a.Transfers = transfers.NewService(a.Users, a.Ledger, a.FX, a.Payments)

	fx.RegisterRoutes(a.router, a.FX)
	payments.RegisterRoutes(a.router, a.Payments)
	wallet.RegisterRoutes(a.router, a.Wallet)
	transfers.RegisterRoutes(a.router, a.Transfers)
	imports.Register(a.Imports, fx.NewRateImport(a.FX))
	a.Jobs.AddJobs(a.Ledger.ListJobs()...)
	a.Jobs.AddJobs(a.FX.ListJobs()...)
	return nil
}
