package app

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/assistant"
	"tidewire/server/internal/reminders"
	"tidewire/server/internal/widgets"
)

func (a *App) wireAssistant() error {
	a.Widgets = widgets.NewService(a.DB, a.Users, a.Ledger, a.FX, a.Realtime)
	a.Reminders = reminders.NewService(reminders.Dependencies{
		DB:    a.DB,
		Clock: a.clock,
		Users: a.Users,
		Bills: a.Bills,
		Loans: a.Loans,
		Hub:   a.Realtime,
	})
	a.Assistant = assistant.NewService(assistant.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Limiter:       a.Limiter,
		Users:         a.Users,
		Ledger:        a.Ledger,
		FX:            a.FX,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
		Reminders:     a.Reminders,
		Bills:         a.Bills,
		Methods:       a.Methods,
		Parcels:       a.Parcels,
		MoneyRequests: a.MoneyRequests,
	})
	a.Reminders.SetDueHandler(a.Assistant.PostDueReminders)
	a.Loans.AddChangeHook(func(ctx context.Context, userID uuid.UUID) error {
		_, err := a.Reminders.RecomputeReminders(ctx, userID)
		return err
	})

	widgets.RegisterRoutes(a.router, a.Widgets)
	reminders.RegisterRoutes(a.router, a.Reminders)
	assistant.RegisterRoutes(a.router, a.Assistant)
	a.Jobs.AddJobs(a.Reminders.ListJobs()...)
	return nil
}
