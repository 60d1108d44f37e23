package main

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"github.com/google/uuid"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/problem"
)

const cardFormPath = "/dev/provider/card-form"

func (s *devServer) startProvider() (client *provider.Client, err error) {
	if s.provider, err = fakeprovider.Start(s.clock); err != nil {
		return nil, err
	}
	return provider.NewClient(s.provider.GetClientConfig())
}

// connectProvider serves the card form on the dev server's own port, which a phone can reach.
func (s *devServer) connectProvider() {
	s.app.HTTP.All(cardFormPath, adaptor.HTTPHandlerFunc(s.provider.ServeCardForm))
	s.app.HTTP.Post("/dev/provider/behavior", newControlHandler(s.setProviderBehavior))
	s.app.HTTP.Post("/dev/provider/payment-status", newControlHandler(s.setPaymentStatus))
	s.app.HTTP.Post("/dev/provider/catalogue", newControlHandler(s.importCatalogue))
	s.app.HTTP.Post("/dev/provider/cards", newControlHandler(s.linkCard))

	s.app.HTTP.Hooks().OnListen(func(listener fiber.ListenData) error {
		localHost, publicHost := listener.Host, listener.Host
		if address := net.ParseIP(strings.Trim(listener.Host, "[]")); address == nil || address.IsUnspecified() {
			localHost, publicHost = "127.0.0.1", findPrivateAddress()
		}
		s.provider.Connect("http://"+publicHost+":"+listener.Port+cardFormPath,
			newWebhookSender("http://"+localHost+":"+listener.Port+"/provider/webhooks"))
		return nil
	})
	s.app.Jobs.AddJobs(jobs.Job{Name: "process_fake_provider_events", Schedule: "@every 3s", Run: func(context.Context) error {
		s.provider.ProcessDueEvents()
		return nil
	}})
	s.app.AddShutdownHook(func(context.Context) error {
		s.provider.Close()
		return nil
	})
}

// findPrivateAddress returns this machine's address on the local network, or else loopback.
func findPrivateAddress() string {
	addresses, _ := net.InterfaceAddrs()
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "127.0.0.1"
}

func newWebhookSender(url string) fakeprovider.WebhookSender {
	return func(signature string, body []byte) {
		if err := postWebhook(url, signature, body); err != nil {
			slog.Warn("webhook delivery failed", "error", err)
		}
	}
}

func postWebhook(url, signature string, body []byte) error {
	request, err := http.NewRequest(http.MethodPost, url, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Close = true
	request.Header.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	request.Header.Set(provider.HeaderSignature, signature)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	return response.Body.Close()
}

func (s *devServer) setProviderBehavior(_ context.Context, behavior fakeprovider.Behavior) (emptyResponse, error) {
	s.provider.SetBehavior(behavior)
	return emptyResponse{}, nil
}

type paymentStatusRequest struct {
	// ID is zero to select the latest payment.
	ID     uuid.UUID       `json:"id"`
	Status provider.Status `json:"status"`
	Reason string          `json:"reason"`
}

func (s *devServer) setPaymentStatus(_ context.Context, request paymentStatusRequest) (emptyResponse, error) {
	if records := s.provider.ListPayments(); request.ID == uuid.Nil && len(records) > 0 {
		request.ID = records[len(records)-1].ID
	}
	if !s.provider.SetPaymentStatus(request.ID, request.Status, request.Reason) {
		return emptyResponse{}, problem.ErrInvalidRequest.WithDetail("payment id=%s cannot change to status=%q", request.ID, request.Status)
	}
	return emptyResponse{}, nil
}

func (s *devServer) importCatalogue(ctx context.Context, _ struct{}) (emptyResponse, error) {
	if err := fixtures.ImportCountryRules(ctx, s.app); err != nil {
		return emptyResponse{}, err
	}
	return emptyResponse{}, s.createSampleBillers(ctx)
}

type cardRequest struct {
	Handle     string `json:"handle"`
	CardNumber string `json:"cardNumber"`
}

func (s *devServer) linkCard(ctx context.Context, request cardRequest) (emptyResponse, error) {
	user, err := s.app.Users.GetUserByHandle(ctx, request.Handle)
	if err == nil {
		_, err = fixtures.LinkCard(ctx, s.app, s.provider, user.ID, request.CardNumber, s.clock.Now().AddDate(2, 0, 0))
	}
	return emptyResponse{}, err
}
