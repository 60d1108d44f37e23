package app

import (
	"tidewire/server/internal/imports"
	"tidewire/server/internal/staff"
)

func (a *App) wireStaff() error {
	a.Staff = staff.NewService(a.DB, a.clock)
	a.Imports = imports.NewService(a.DB)

	a.router.SetAuthenticator("staff", a.Staff.Authenticate)
	a.HTTP.Use(staff.RoutePrefix, a.Staff.NewAuditMiddleware(a.logger))

	staff.RegisterRoutes(a.router, a.Staff)
	imports.RegisterRoutes(a.router, a.Imports)
	return nil
}
