package loans

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/jobs"
)

type bannerText struct {
	title string
	text  string
}

var bannerTexts = map[commonapi.Language]map[loansapi.LoanStatus]bannerText{
	commonapi.LanguageEn: {
		loansapi.LoanStatusActive:   {"Loan approved", "The money is in your wallet."},
		loansapi.LoanStatusRejected: {"Loan not approved", "Tap to see why."},
		loansapi.LoanStatusOverdue:  {"An instalment is late", "Tap to pay it now."},
	},
	commonapi.LanguageDe: {
		loansapi.LoanStatusActive:   {"Kredit bewilligt", "Das Geld ist in deinem Wallet."},
		loansapi.LoanStatusRejected: {"Kredit nicht bewilligt", "Tippe, um den Grund zu sehen."},
		loansapi.LoanStatusOverdue:  {"Eine Rate ist überfällig", "Tippe, um sie jetzt zu zahlen."},
	},
}

// ListJobs returns this package's scheduled jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "notify_overdue_loans", Schedule: "*/15 * * * *", Run: s.notifyOverdueLoans}}
}

func (s *Service) notifyOverdueLoans(ctx context.Context) error {
	overdueLoans, err := s.store.markOverdueLoansNotified(ctx, s.Clock.Now())
	for _, loan := range overdueLoans {
		s.Realtime.InvalidateQueries(ctx, loan.UserID, "loans")
		err = errors.Join(err, s.notifyBorrower(ctx, loan, loansapi.LoanStatusOverdue))
	}
	return err
}

func (s *Service) notifyBorrower(ctx context.Context, loan Loan, status loansapi.LoanStatus) error {
	user, err := s.Users.GetUser(ctx, loan.UserID)
	if err != nil {
		return err
	}
	banner := bannerTexts[user.Language][status]
	s.Notifications.Notify(ctx, notifications.Notification{
		UserIDs: []uuid.UUID{user.ID},
		Kind:    notifications.KindPayments,
		Route:   "/loans/" + loan.ID.String(),
		Title:   banner.title,
		Text:    banner.text,
	})
	return nil
}
