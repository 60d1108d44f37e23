package app

import (
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/merchants"
)

func (a *App) wireMerchants() error {
	a.Merchants = merchants.NewService(a.DB, a.clock, a.Ledger, a.Payments)
	// A purchase that was already settled is deducted from the merchant's next settlement.
	a.Reversals.AllowType(walletapi.TransactionTypePurchase, a.Reversals.ReversePosting)
	merchants.RegisterRoutes(a.router, a.Merchants)
	return nil
}
