package app

import (
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/parcels"
)

func (a *App) wireParcels() error {
	a.Parcels = parcels.NewService(parcels.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Users:         a.Users,
		Ledger:        a.Ledger,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
	})
	parcels.RegisterRoutes(a.router, a.Parcels)
	imports.Register(a.Imports, parcels.NewTariffImport(a.Parcels))
	a.Reversals.AllowType(walletapi.TransactionTypeForwardingFee, a.Parcels.ReverseFee)
	a.Jobs.AddJobs(a.Parcels.ListJobs()...)
	return nil
}
