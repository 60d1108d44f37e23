package main

import (
	"context"
	"encoding/json"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/shopspring/decimal"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/problem"
)

func (s *devServer) registerControlRoutes() {
	routes := s.app.HTTP.Group("/dev")
	// The GET routes are open to every client, because the dev app on a phone reads them.
	routes.Get("/inbox", func(c fiber.Ctx) error { return c.JSON(s.inbox.ListMessages()) })
	routes.Get("/push/:token", func(c fiber.Ctx) error { return c.JSON(s.push.ListMessages(c.Params("token"))) })
	routes.Post("/users", newControlHandler(s.createUser))
	routes.Post("/sessions", newControlHandler(s.createSession))
	routes.Post("/deposits", newControlHandler(s.createDeposit))
	routes.Post("/rates", newControlHandler(s.setRate))
	routes.Post("/call-accounts", newControlHandler(s.prepareCallAccount))
	routes.Post("/clock/advance", newControlHandler(s.advanceClock))
	routes.Post("/jobs/run", newControlHandler(s.runJobs))
}

// newControlHandler adapts handle to a JSON route that answers loopback clients only.
func newControlHandler[Request, Response any](handle func(context.Context, Request) (Response, error)) fiber.Handler {
	return func(c fiber.Ctx) error {
		if !c.RequestCtx().RemoteIP().IsLoopback() {
			return problem.ErrForbidden.WithDetail("control routes answer loopback clients only")
		}
		var request Request
		if body := c.Body(); len(body) > 0 {
			if err := json.Unmarshal(body, &request); err != nil {
				return problem.ErrInvalidRequest.WithDetail("decode body: %v", err)
			}
		}
		response, err := handle(c.Context(), request)
		if err != nil {
			return err
		}
		return c.JSON(response)
	}
}

type emptyResponse struct{}

type userRequest struct {
	DisplayName string        `json:"displayName"`
	HomeCountry string        `json:"homeCountry"`
	PIN         string        `json:"pin"`
	Balances    []money.Money `json:"balances"`
}

func (s *devServer) createUser(ctx context.Context, request userRequest) (fixtures.SignedInUser, error) {
	user, err := fixtures.RegisterUniqueUser(ctx, s.app,
		authapi.Registration{DisplayName: request.DisplayName, HomeCountry: request.HomeCountry, Pin: request.PIN})
	if err != nil {
		return user, err
	}
	for _, balance := range request.Balances {
		if balance.AmountMinor == 0 {
			_, err = s.app.Wallet.OpenBalance(ctx, user.Profile.ID, balance.Currency)
		} else {
			err = fixtures.DepositMoney(ctx, s.app, user.Profile.ID, balance)
		}
		if err != nil {
			return user, err
		}
	}
	return user, nil
}

type sessionRequest struct {
	Handle string `json:"handle"`
}

func (s *devServer) createSession(ctx context.Context, request sessionRequest) (fixtures.SignedInUser, error) {
	return fixtures.CreateSession(ctx, s.app, request.Handle)
}

type depositRequest struct {
	money.Money
	Handle string `json:"handle"`
}

func (s *devServer) createDeposit(ctx context.Context, request depositRequest) (emptyResponse, error) {
	user, err := s.app.Users.GetUserByHandle(ctx, request.Handle)
	if err != nil {
		return emptyResponse{}, err
	}
	return emptyResponse{}, fixtures.DepositMoney(ctx, s.app, user.ID, request.Money)
}

type rateRequest struct {
	Currency    money.Currency  `json:"currency"`
	UnitsPerEUR decimal.Decimal `json:"unitsPerEur"`
}

func (s *devServer) setRate(ctx context.Context, request rateRequest) (emptyResponse, error) {
	return emptyResponse{}, s.app.FX.SetRates(ctx, map[money.Currency]decimal.Decimal{request.Currency: request.UnitsPerEUR})
}

type clockRequest struct {
	Seconds int64 `json:"seconds"`
}

type clockResponse struct {
	Now time.Time `json:"now"`
}

func (s *devServer) advanceClock(ctx context.Context, request clockRequest) (clockResponse, error) {
	s.clock.Advance(time.Duration(request.Seconds) * time.Second)
	return clockResponse{Now: s.clock.Now()}, s.refreshRates(ctx)
}

type jobRequest struct {
	// Name is empty to run every job.
	Name string `json:"name"`
}

func (s *devServer) runJobs(ctx context.Context, request jobRequest) (emptyResponse, error) {
	if request.Name == "" {
		return emptyResponse{}, s.app.Jobs.RunAllJobs(ctx)
	}
	return emptyResponse{}, s.app.Jobs.RunJob(ctx, request.Name)
}
