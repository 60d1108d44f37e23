// Package widgets stores the layout of Home and supplies its balance chart.
package widgets

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/widgetsapi"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

const historyDayCount = 30

// Service reads and writes widget layouts.
type Service struct {
	store  store
	users  *users.Service
	ledger *ledger.Service
	fx     *fx.Service
	hub    *realtime.Hub
}

// NewService returns a Service.
func NewService(db *database.DB, users *users.Service, ledger *ledger.Service, fx *fx.Service, hub *realtime.Hub) *Service {
	return &Service{store: store{db}, users: users, ledger: ledger, fx: fx, hub: hub}
}

// ListWidgets returns the widgets of userID in display order. A new account has none.
func (s *Service) ListWidgets(ctx context.Context, userID uuid.UUID) ([]widgetsapi.Widget, error) {
	return s.store.listWidgets(ctx, userID)
}

// SaveWidgets replaces the layout of userID.
func (s *Service) SaveWidgets(ctx context.Context, userID uuid.UUID, widgets []widgetsapi.Widget) error {
	isListed := map[widgetsapi.WidgetType]bool{}
	for _, widget := range widgets {
		if isListed[widget.Type] {
			return problem.ErrInvalidRequest.WithDetail("widget type=%s occurs more than once", widget.Type)
		}
		isListed[widget.Type] = true
	}
	if err := s.store.upsertLayout(ctx, widgetLayout{UserID: userID, Widgets: widgets}); err != nil {
		return err
	}
	s.hub.InvalidateQueries(ctx, userID, "widgets")
	return nil
}

// GetBalanceHistory returns the closing total of each of the last 30 days in the user's time zone.
// Every day is valued at the current rates, so the last total equals the wallet's.
func (s *Service) GetBalanceHistory(ctx context.Context, userID uuid.UUID) (widgetsapi.BalanceHistory, error) {
	user, now, err := s.users.GetUserWithLocalTime(ctx, userID)
	if err != nil {
		return widgetsapi.BalanceHistory{}, err
	}
	midnights := make([]time.Time, historyDayCount-1)
	for index := range midnights {
		midnights[index] = civil.GetStartOfDay(civil.GetDate(now).AddDate(0, 0, index+1-len(midnights)), now.Location())
	}
	balancesByCurrency, err := s.ledger.GetWalletHistory(ctx, userID, midnights)
	if err != nil {
		return widgetsapi.BalanceHistory{}, err
	}
	rates, err := s.fx.GetRateTable(ctx)
	if err != nil {
		return widgetsapi.BalanceHistory{}, err
	}

	history := widgetsapi.BalanceHistory{Currency: user.DisplayCurrency, TotalsMinor: make([]int64, historyDayCount)}
	for currency, balancesMinor := range balancesByCurrency {
		for index, balanceMinor := range balancesMinor {
			valueMinor, hasRate := rates.EstimateValueMinor(money.New(currency, balanceMinor), history.Currency)
			if !hasRate {
				return widgetsapi.BalanceHistory{Currency: history.Currency, TotalsMinor: []int64{}}, nil
			}
			history.TotalsMinor[index] += valueMinor
		}
	}
	return history, nil
}
