package app

import "tidewire/server/internal/chat"

func (a *App) wireChat() error {
	a.Chat = chat.NewService(a.Config.Chat, chat.Dependencies{
		DB:            a.DB,
		Clock:         a.clock,
		Limiter:       a.Limiter,
		Users:         a.Users,
		Files:         a.Files,
		Hub:           a.Realtime,
		Notifications: a.Notifications,
	})
	chat.RegisterRoutes(a.router, a.Chat)
	chat.RegisterEvents(a.Realtime, a.Chat)
	chat.RegisterFileAuthorizers(a.Files, a.Chat)
	return nil
}
