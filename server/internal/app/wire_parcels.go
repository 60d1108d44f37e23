package app

import (
	"tidewire/server/internal/imports"
	"tidewire/server/internal/parcels"
)

func (a *App) wireParcels() error {
	a.Parcels = parcels.NewService(parcels.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Users:         a.Users,
		Ledger:        a.Ledger,
		Realtime:      a.Realtime,
		Notifications: a.Notifications,
	})
	parcels.RegisterRoutes(a.router, a.Parcels)
	imports.Register(a.Imports, parcels.NewTariffImport(a.Parcels))
	a.Jobs.AddJobs(a.Parcels.ListJobs()...)
	return nil
}
