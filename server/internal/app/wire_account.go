package app

import (
	"tidewire/server/internal/avatars"
	"tidewire/server/internal/security"
	"tidewire/server/internal/statements"
)

func (a *App) wireAccount() error {
	securityService, err := security.NewService(a.Config.Security, security.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Logger:        a.logger,
		Limiter:       a.Limiter,
		Users:         a.Users,
		Auth:          a.Auth,
		Ledger:        a.Ledger,
		Realtime:      a.Realtime,
		Notifications: a.Notifications,
	})
	if err != nil {
		return err
	}
	a.Auth.AddSignInSubscriber(securityService.SendSignInAlert)

	security.RegisterRoutes(a.router, securityService)
	avatars.RegisterRoutes(a.router, avatars.NewService(a.DB, a.Users, a.Files))
	statements.RegisterRoutes(a.router, statements.NewService(a.DB, a.Limiter, a.Users))
	a.Jobs.AddJobs(securityService.ListJobs()...)
	return nil
}
