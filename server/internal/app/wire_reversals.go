package app

import (
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/reversals"
)

func (a *App) wireReversals() error {
	a.Reversals = reversals.NewService(a.DB, a.Ledger, a.Users, a.Notifications)
	a.Reversals.AllowType(walletapi.TransactionTypeExchange, a.Reversals.ReversePosting)
	reversals.RegisterRoutes(a.router, a.Reversals)
	return nil
}
