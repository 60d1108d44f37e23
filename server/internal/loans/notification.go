package loans

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/jobs"
)

var (
	titlesByStatus = map[loansapi.LoanStatus]notifications.LocalizedText{
		loansapi.LoanStatusActive:   {"en": "Loan approved", "de": "Kredit bewilligt"},
		loansapi.LoanStatusRejected: {"en": "Loan not approved", "de": "Kredit nicht bewilligt"},
		loansapi.LoanStatusOverdue:  {"en": "An instalment is late", "de": "Eine Rate ist überfällig"},
	}
	textsByStatus = map[loansapi.LoanStatus]notifications.LocalizedText{
		loansapi.LoanStatusActive:   {"en": "The money is in your wallet.", "de": "Das Geld ist in deinem Wallet."},
		loansapi.LoanStatusRejected: {"en": "Tap to see why.", "de": "Tippe, um den Grund zu sehen."},
		loansapi.LoanStatusOverdue:  {"en": "Tap to pay it now.", "de": "Tippe, um sie jetzt zu zahlen."},
	}
)

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "notify_overdue_loans", Schedule: "*/15 * * * *", Run: s.notifyOverdueLoans}}
}

func (s *Service) notifyOverdueLoans(ctx context.Context) error {
	overdueLoans, err := s.store.markOverdueLoansNotified(ctx, s.clock.Now())
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, overdueLoans, func(ctx context.Context, loan Loan) error {
		s.hub.InvalidateQueries(ctx, loan.UserID, "loans")
		return s.notifyBorrower(ctx, loan, loansapi.LoanStatusOverdue)
	})
}

func (s *Service) notifyBorrower(ctx context.Context, loan Loan, status loansapi.LoanStatus) error {
	user, err := s.users.GetUser(ctx, loan.UserID)
	if err != nil {
		return err
	}
	s.notifications.Notify(ctx, notifications.Notification{
		UserIDs: []uuid.UUID{user.ID},
		Kind:    notifications.KindPayments,
		Route:   "/loans/" + loan.ID.String(),
		Title:   titlesByStatus[status][user.Language],
		Text:    textsByStatus[status][user.Language],
	})
	return nil
}
