package app

import (
	"context"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/moneyrequests"
	"tidewire/server/internal/transfers"
)

func (a *App) wireMoneyRequests() error {
	notifier := transfers.Notifier{Chat: a.Chat, Notifications: a.Notifications}
	a.Transfers.AddHook(notifier.PostCard)
	a.Ledger.AddSubscriber(notifier.NotifyRecipients)

	a.MoneyRequests = moneyrequests.NewService(moneyrequests.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Limiter:       a.Limiter,
		Users:         a.Users,
		Ledger:        a.Ledger,
		Payments:      a.Payments,
		Transfers:     a.Transfers,
		Chat:          a.Chat,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
	})
	a.Reversals.AllowType(walletapi.TransactionTypeTransferOut, func(ctx context.Context, debit ledger.Transaction) error {
		if debit.SubjectID != nil {
			return a.MoneyRequests.ReversePayment(ctx, debit)
		}
		if err := a.Ledger.Reverse(ctx, *debit.PostingID); err != nil {
			return err
		}
		return notifier.MarkCardReversed(ctx, debit)
	})

	moneyrequests.RegisterRoutes(a.router, a.MoneyRequests)
	a.Jobs.AddJobs(a.MoneyRequests.ListJobs()...)
	return nil
}
