package app

import "tidewire/server/internal/files"

func (a *App) wireFiles() (err error) {
	if a.Files, err = files.NewService(a.Config.Files, a.DB, a.clock); err != nil {
		return err
	}
	files.RegisterRoutes(a.router, a.Files)
	a.Jobs.AddJobs(a.Files.ListJobs()...)
	return nil
}
