package app

import (
	"tidewire/server/internal/moneyrequests"
	"tidewire/server/internal/transfers"
)

func (a *App) wireMoneyRequests() error {
	announcer := transfers.Announcer{Chat: a.Chat, Notifications: a.Notifications}
	a.Transfers.AddHook(announcer.PostCard)
	a.Ledger.AddSubscriber(announcer.NotifyRecipients)

	a.MoneyRequests = moneyrequests.NewService(moneyrequests.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Limiter:       a.Limiter,
		Users:         a.Users,
		Payments:      a.Payments,
		Transfers:     a.Transfers,
		Chat:          a.Chat,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
	})
	moneyrequests.RegisterRoutes(a.router, a.MoneyRequests)
	a.Jobs.AddJobs(a.MoneyRequests.ListJobs()...)
	return nil
}
