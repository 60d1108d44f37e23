package app

import (
	"github.com/prometheus/client_golang/prometheus"

	"tidewire/server/internal/platform/loadshed"
	"tidewire/server/internal/platform/metrics"
)

// wireMiddleware must run before any area adds a route.
func (a *App) wireMiddleware() error {
	a.Metrics = metrics.NewRegistry()
	a.HTTP.Use(a.Metrics.ObserveRequest)
	limiters := loadshed.LimitServer(a.HTTP, a.Config.LoadShed)
	a.addLimiterMetrics("requests", limiters.Requests)
	a.addLimiterMetrics("uploads", limiters.Uploads)
	return nil
}

func (a *App) wireMetrics() error {
	a.Metrics.MustRegister(a.Jobs.RunCounter)
	a.addLimiterMetrics("socket_events", a.Realtime.ConcurrencyLimiter)
	a.Metrics.AddGauge("tidewire_sockets", "Open sockets.", nil,
		func() float64 { return float64(a.Realtime.CountSockets()) })
	a.Metrics.AddGauge("tidewire_database_connections_in_use", "Pool connections in use.", nil,
		func() float64 { return float64(a.DB.GetPoolStats().InUse) })
	a.Metrics.AddCounter("tidewire_database_wait_seconds_total", "Time spent waiting for a pool connection.", nil,
		func() float64 { return a.DB.GetPoolStats().WaitDuration.Seconds() })
	a.Metrics.AddGauge("tidewire_event_bus_connected", "0 while NATS_URL is unreachable, and otherwise 1.", nil, func() float64 {
		if a.EventBus.IsConnected() {
			return 1
		}
		return 0
	})
	return nil
}

func (a *App) addLimiterMetrics(name string, limiter *loadshed.Limiter) {
	labels := prometheus.Labels{"limiter": name}
	a.Metrics.AddGauge("tidewire_concurrent_operations", "Operations that count towards a concurrency limit.", labels,
		func() float64 { return float64(limiter.CountActive()) })
	a.Metrics.AddCounter("tidewire_overload_rejections_total", "Operations rejected at a concurrency limit.", labels,
		func() float64 { return float64(limiter.CountRejections()) })
}
