package app

import (
	"tidewire/server/internal/auth"
	"tidewire/server/internal/users"
)

func (a *App) wireIdentity() (err error) {
	a.Users = users.NewService(a.Config.Users, a.DB, a.clock, a.Limiter)
	a.Auth, err = auth.NewService(a.Config.Auth, auth.Dependencies{
		DB:      a.DB,
		Clock:   a.clock,
		Limiter: a.Limiter,
		Users:   a.Users,
		Email:   a.gateways.Email,
		SMS:     a.gateways.SMS,
	})
	if err != nil {
		return err
	}
	a.features.Email = a.gateways.Email != nil
	a.features.Sms = a.gateways.SMS != nil

	a.router.SetAuthenticator("session", a.Auth.AuthenticateSession)
	a.router.SetAuthenticator("pendingSession", a.Auth.AuthenticatePendingSession)
	a.router.SetPaymentAuthorizer(a.Auth.AuthorizePayment)

	auth.RegisterRoutes(a.router, a.Auth)
	users.RegisterRoutes(a.router, a.Users)
	a.Jobs.AddJobs(a.Auth.ListJobs()...)
	return nil
}
