package app

import (
	"context"

	"tidewire/server/internal/ledger"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/eventbus"
	"tidewire/server/internal/realtime"
)

func (a *App) wireRealtime() (err error) {
	if a.EventBus, err = eventbus.Open(a.Config.EventBus, a.logger); err != nil {
		return err
	}
	if a.Realtime, err = realtime.NewHub(a.Config.Realtime, a.EventBus, a.verifySocketSession, a.logger); err != nil {
		a.EventBus.Close()
		return err
	}
	a.Notifications = notifications.NewService(a.DB, a.Users, a.Realtime, a.gateways.Push, a.logger)
	a.features.Push = a.gateways.Push != nil
	a.AddShutdownHook(func(context.Context) error {
		a.Realtime.Close()
		a.Notifications.Close()
		a.EventBus.Close()
		return nil
	})

	a.Auth.AddRevocationSubscriber(a.Realtime.DisconnectSession)
	a.Realtime.StartSessionChecks(a.Auth.FilterRevokedSessions)
	a.Ledger.AddSubscriber(a.invalidateWalletQueries)
	realtime.RegisterRoutes(a.router, a.Realtime)
	notifications.RegisterRoutes(a.router, a.Notifications)
	return nil
}

func (a *App) verifySocketSession(ctx context.Context, token string) (realtime.Client, error) {
	session, err := a.Auth.VerifyToken(ctx, token)
	if err != nil {
		return realtime.Client{}, err
	}
	return realtime.Client{UserID: *session.UserID, SessionID: session.ID}, nil
}

func (a *App) invalidateWalletQueries(ctx context.Context, transactions []ledger.Transaction) {
	for index, transaction := range transactions {
		if index == 0 || transaction.UserID != transactions[index-1].UserID {
			a.Realtime.InvalidateQueries(ctx, transaction.UserID, "wallet", "transactions")
		}
	}
}
