package externalpayments

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"tidewire/server/internal/api/externalpaymentsapi"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/requestctx"
)

// MethodSetupHandler applies the webhook of a card or wallet setup.
type MethodSetupHandler func(ctx context.Context, setup provider.MethodSetup) error

// handler is not a strict handler, because a webhook's signature covers the raw body.
type handler struct {
	service           *Service
	handleMethodSetup MethodSetupHandler
}

// RegisterRoutes adds the operations of externalpayments.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service, handleMethodSetup MethodSetupHandler) {
	externalpaymentsapi.RegisterHandlers(router, handler{service, handleMethodSetup})
}

func (h handler) GetExternalPayment(c fiber.Ctx, paymentID uuid.UUID) error {
	payment, err := h.service.GetPayment(c.Context(), requestctx.GetUserID(c.Context()), paymentID)
	if err != nil {
		return err
	}
	return c.JSON(payment.ToAPI())
}

func (h handler) CancelExternalPayment(c fiber.Ctx, paymentID uuid.UUID) error {
	if err := h.service.CancelPayment(c.Context(), requestctx.GetUserID(c.Context()), paymentID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handler) ReceiveProviderWebhook(c fiber.Ctx, _ externalpaymentsapi.ReceiveProviderWebhookParams) error {
	client := h.service.provider
	if client == nil {
		return problem.ErrFeatureUnavailable
	}
	event, err := client.ParseWebhook(c.Get(provider.HeaderSignature), c.BodyRaw())
	switch {
	case err != nil:
		return err
	case event.Payment != nil:
		err = h.service.applyDeferredState(c.Context(), *event.Payment)
	case event.MethodSetup != nil:
		err = h.handleMethodSetup(c.Context(), *event.MethodSetup)
	}
	// Every ID commits before the provider learns it, so a retry cannot make an unknown one known.
	if err != nil && !errors.Is(err, problem.ErrNotFound) {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handler) ListStalePayments(c fiber.Ctx, query externalpaymentsapi.ListStalePaymentsParams) error {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](query.Cursor, query.Limit)
	if err != nil {
		return err
	}
	minAge := defaultStaleAge
	if query.Minutes != nil {
		minAge = time.Duration(*query.Minutes) * time.Minute
	}
	page, err := h.service.ListStalePayments(c.Context(), minAge, pageRequest)
	if err != nil {
		return err
	}
	return c.JSON(externalpaymentsapi.StalePaymentPage{Items: page.Items, NextCursor: page.NextCursor})
}

func (h handler) ListChargebacks(c fiber.Ctx, query externalpaymentsapi.ListChargebacksParams) error {
	pageRequest, err := pagination.ParseRequest[pagination.TimeKey](query.Cursor, query.Limit)
	if err != nil {
		return err
	}
	page, err := h.service.ListChargebacks(c.Context(), pageRequest)
	if err != nil {
		return err
	}
	return c.JSON(externalpaymentsapi.ChargebackPage{Items: page.Items, NextCursor: page.NextCursor})
}

func (h handler) CollectDebt(c fiber.Ctx, paymentID uuid.UUID) error {
	reduction, err := h.service.CollectDebt(c.Context(), paymentID)
	if err != nil {
		return err
	}
	return c.JSON(reduction)
}

func (h handler) WriteOffDebt(c fiber.Ctx, paymentID uuid.UUID) error {
	reduction, err := h.service.WriteOffDebt(c.Context(), paymentID)
	if err != nil {
		return err
	}
	return c.JSON(reduction)
}
