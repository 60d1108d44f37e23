package app

import (
	"context"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/reversals"
)

func (a *App) wireReversals() error {
	a.Reversals = reversals.NewService(a.DB, a.Ledger, a.Users)
	a.Reversals.AllowType(walletapi.TransactionTypeExchange, nil)
	a.Reversals.AllowType(walletapi.TransactionTypeTransferOut, rejectMoneyRequestReversal)
	reversals.RegisterRoutes(a.router, a.Reversals)
	return nil
}

func rejectMoneyRequestReversal(_ context.Context, transfer ledger.Transaction) error {
	if transfer.SubjectID != nil {
		return reversals.ErrNotReversible.WithDetail("transfer paid money request id=%s, which would still show as paid", *transfer.SubjectID)
	}
	return nil
}
