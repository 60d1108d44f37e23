// Package metrics serves Prometheus metrics on a listener apart from the API.
package metrics

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"tidewire/server/internal/platform/httpapi"
)

const scrapeTimeout = 10 * time.Second

// Config holds this package's settings. Without Address, metrics are not served.
type Config struct {
	Address string `env:"METRICS_ADDRESS"`
}

// Registry holds the metrics of one instance.
type Registry struct {
	*prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// NewRegistry returns a Registry with the runtime, process and request metrics.
func NewRegistry() *Registry {
	registry := &Registry{
		Registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "tidewire_http_request_duration_seconds",
			Help:    "Duration of HTTP handlers.",
			Buckets: []float64{0.001, 0.005, 0.025, 0.1, 0.5, 2, 10},
		}, []string{"method", "route", "status"}),
	}
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}), registry.requestDuration)
	return registry
}

// AddGauge registers a gauge whose value is read at each scrape.
func (r *Registry) AddGauge(name, help string, labels prometheus.Labels, getValue func() float64) {
	r.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help, ConstLabels: labels}, getValue))
}

// AddCounter is AddGauge for a value that only increases.
func (r *Registry) AddCounter(name, help string, labels prometheus.Labels, getValue func() float64) {
	r.MustRegister(prometheus.NewCounterFunc(prometheus.CounterOpts{Name: name, Help: help, ConstLabels: labels}, getValue))
}

// ObserveRequest is a middleware. Its label is the route's pattern, which holds no personal data
// and has a bounded number of values.
func (r *Registry) ObserveRequest(c fiber.Ctx) error {
	// The status keeps this value if the handler panics.
	status := http.StatusInternalServerError
	defer func() {
		r.requestDuration.WithLabelValues(c.Method(), c.Route().Path, strconv.Itoa(status)).
			Observe(httpapi.GetRequestDuration(c).Seconds())
	}()
	if err := c.Next(); err != nil {
		status = httpapi.ConvertToProblem(err).Status
		return err
	}
	status = c.Response().StatusCode()
	return nil
}

// NewHandler returns the handler of GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(r, promhttp.HandlerOpts{}))
	return routes
}

// StartServer serves the metrics at config.Address, if it is set, until stop is called.
func (r *Registry) StartServer(config Config, logger *slog.Logger) (stop func() error, err error) {
	if config.Address == "" {
		return func() error { return nil }, nil
	}
	listener, err := net.Listen("tcp", config.Address)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	server := &http.Server{Handler: r.NewHandler(), ReadTimeout: scrapeTimeout, WriteTimeout: scrapeTimeout}
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			logger.Error("metrics server failed", "error", err)
		}
	}()
	return server.Close, nil
}
