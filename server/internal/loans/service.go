// Package loans owns loan offers, applications, schedules and repayments.
package loans

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

const maxListedClosedLoanCount = 20

// ChangeHook runs in the database transaction that changed a loan of userID, under the owner lock.
type ChangeHook func(ctx context.Context, userID uuid.UUID) error

// UnpaidInstalment is what remains of one instalment.
type UnpaidInstalment struct {
	ID     uuid.UUID
	LoanID uuid.UUID
	// DueDate is midnight UTC.
	DueDate   time.Time
	Remaining money.Money
	IsLate    bool
}

// Dependencies are the services that Service uses.
type Dependencies struct {
	DB            *database.DB
	Clock         clock.Clock
	Users         *users.Service
	Ledger        *ledger.Service
	FX            *fx.Service
	Payments      *payments.Service
	Hub           *realtime.Hub
	Notifications *notifications.Service
}

// Service manages loans. Every change of a loan holds the borrower's owner lock.
type Service struct {
	db            *database.DB
	clock         clock.Clock
	users         *users.Service
	ledger        *ledger.Service
	fx            *fx.Service
	payments      *payments.Service
	hub           *realtime.Hub
	notifications *notifications.Service
	store         store
	changeHooks   []ChangeHook
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		db:            dependencies.DB,
		clock:         dependencies.Clock,
		users:         dependencies.Users,
		ledger:        dependencies.Ledger,
		fx:            dependencies.FX,
		payments:      dependencies.Payments,
		hub:           dependencies.Hub,
		notifications: dependencies.Notifications,
		store:         store{dependencies.DB},
	}
}

// AddChangeHook registers hook. Call it during wiring only.
func (s *Service) AddChangeHook(hook ChangeHook) {
	s.changeHooks = append(s.changeHooks, hook)
}

// GetLoan returns a loan of userID. Another user's is problem.ErrNotFound.
func (s *Service) GetLoan(ctx context.Context, userID, loanID uuid.UUID) (Loan, error) {
	return s.store.getLoan(ctx, userID, loanID)
}

// GetOverview returns the offers, the open loans and the latest closed loans of userID.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID) (overview loansapi.LoanOverview, err error) {
	offers, err := s.store.listOffers(ctx)
	if err != nil {
		return overview, err
	}
	rates, err := s.fx.GetRateTable(ctx)
	if err != nil {
		return overview, err
	}
	openLoans, err := s.store.listOpenLoans(ctx, userID)
	if err != nil {
		return overview, err
	}
	closedLoans, err := s.store.listClosedLoans(ctx, userID, maxListedClosedLoanCount)
	if err != nil {
		return overview, err
	}
	now := s.clock.Now()
	overview = loansapi.LoanOverview{Offers: []loansapi.LoanOffer{}, Loans: []loansapi.Loan{}}
	for _, offer := range offers {
		overview.Offers = append(overview.Offers, offer.toAPI(offer.getAvailableMinor(openLoans, rates, now)))
	}
	for _, loan := range slices.Concat(openLoans, closedLoans) {
		overview.Loans = append(overview.Loans, loan.ToAPI(now))
	}
	return overview, nil
}

// HasOpenLoan reports whether userID has an undecided application or an unpaid loan.
func (s *Service) HasOpenLoan(ctx context.Context, userID uuid.UUID) (bool, error) {
	openLoans, err := s.store.listOpenLoans(ctx, userID)
	return len(openLoans) > 0, err
}

// ListUnpaidInstalments returns the unpaid instalments of every loan of userID, by due date.
func (s *Service) ListUnpaidInstalments(ctx context.Context, userID uuid.UUID) ([]UnpaidInstalment, error) {
	openLoans, err := s.store.listOpenLoans(ctx, userID)
	if err != nil {
		return nil, err
	}
	var result []UnpaidInstalment
	for _, loan := range openLoans {
		today := loan.getLocalDate(s.clock.Now())
		for _, instalment := range loan.Schedule.listUnpaid() {
			result = append(result, UnpaidInstalment{
				ID:        instalment.ID,
				LoanID:    loan.ID,
				DueDate:   instalment.DueDate,
				Remaining: money.New(loan.Currency, instalment.getRemainingMinor()),
				IsLate:    instalment.getStatus(today) == loansapi.InstalmentStatusLate,
			})
		}
	}
	slices.SortStableFunc(result, func(first, second UnpaidInstalment) int { return first.DueDate.Compare(second.DueDate) })
	return result, nil
}

// lockLoan returns a loan that cannot change until the transaction in ctx ends.
func (s *Service) lockLoan(ctx context.Context, userID, loanID uuid.UUID) (Loan, error) {
	if err := s.ledger.LockOwner(ctx, userID); err != nil {
		return Loan{}, err
	}
	return s.store.getLoan(ctx, userID, loanID)
}

func (s *Service) saveLoan(ctx context.Context, loan Loan) error {
	if err := s.store.upsertLoan(ctx, loan); err != nil {
		return err
	}
	for _, hook := range s.changeHooks {
		if err := hook(ctx, loan.UserID); err != nil {
			return err
		}
	}
	s.hub.InvalidateQueries(ctx, loan.UserID, "loans")
	return nil
}
