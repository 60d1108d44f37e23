package loans

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/problem"
)

const isOpenSQL = "status IN ('applied', 'active')"

type store struct {
	db *database.DB
}

func (s store) listOffers(ctx context.Context) ([]Offer, error) {
	var offers []Offer
	err := s.db.Conn(ctx).Order("currency").Find(&offers).Error
	return offers, database.WrapError(err, "select loan offers")
}

func (s store) replaceOffers(ctx context.Context, offers []Offer) error {
	err := s.db.Conn(ctx).Exec("DELETE FROM loan_offers").Error
	if err == nil && len(offers) > 0 {
		err = s.db.Conn(ctx).Create(&offers).Error
	}
	return database.WrapError(err, "replace loan offers offer_count=%d", len(offers))
}

func (s store) upsertLoan(ctx context.Context, loan Loan) error {
	err := s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&loan).Error
	if err != nil || len(loan.Schedule) == 0 {
		return database.WrapError(err, "upsert loan id=%s", loan.ID)
	}
	if err := s.db.Conn(ctx).Exec("DELETE FROM instalments WHERE loan_id = ?", loan.ID).Error; err != nil {
		return database.WrapError(err, "delete instalments loan_id=%s", loan.ID)
	}
	return database.WrapError(s.db.Conn(ctx).Create(&loan.Schedule).Error, "insert instalments loan_id=%s", loan.ID)
}

func newNotFoundError(loanID uuid.UUID) error {
	return problem.ErrNotFound.WithDetail("loan id=%s does not exist", loanID)
}

func (s store) getBorrowerID(ctx context.Context, loanID uuid.UUID) (userID uuid.UUID, err error) {
	err = s.db.SQL(ctx).QueryRowContext(ctx, "SELECT user_id FROM loans WHERE id = $1", loanID).Scan(&userID)
	if database.IsNotFound(err) {
		return uuid.Nil, newNotFoundError(loanID)
	}
	return userID, database.WrapError(err, "select borrower loan_id=%s", loanID)
}

func (s store) getLoan(ctx context.Context, userID, loanID uuid.UUID) (Loan, error) {
	loans, err := s.loadLoans(ctx, s.selectUserLoans(ctx, userID).Where("id = ?", loanID))
	if err != nil {
		return Loan{}, err
	}
	if len(loans) == 0 {
		return Loan{}, newNotFoundError(loanID)
	}
	return loans[0], nil
}

func (s store) listLoansByKey(ctx context.Context, userID, idempotencyKey uuid.UUID) ([]Loan, error) {
	return s.loadLoans(ctx, s.selectUserLoans(ctx, userID).Where("idempotency_key = ?", idempotencyKey))
}

func (s store) listOpenLoans(ctx context.Context, userID uuid.UUID) ([]Loan, error) {
	return s.loadLoans(ctx, s.selectUserLoans(ctx, userID).Where(isOpenSQL))
}

func (s store) listClosedLoans(ctx context.Context, userID uuid.UUID, limit int) ([]Loan, error) {
	return s.loadLoans(ctx, s.selectUserLoans(ctx, userID).Where("NOT "+isOpenSQL).Limit(limit))
}

func (s store) listLoans(ctx context.Context, filter LoanFilter, page pagination.Request[pagination.TimeKey], now time.Time) ([]Loan, error) {
	query := s.db.Conn(ctx).Order("created_at, id").Limit(page.GetFetchLimit())
	switch {
	case filter.Status == nil:
	case *filter.Status == loansapi.LoanStatusOverdue:
		query = query.Where("status = 'active' AND overdue_at <= ?", now)
	case *filter.Status == loansapi.LoanStatusActive:
		query = query.Where("status = 'active' AND overdue_at > ?", now)
	default:
		query = query.Where("status = ?", *filter.Status)
	}
	if filter.Handle != nil {
		query = query.Where("user_id = (SELECT id FROM users WHERE handle = ?)", *filter.Handle)
	}
	if page.After != nil {
		query = query.Where("(created_at, id) > (?, ?)", page.After.Time, page.After.ID)
	}
	return s.loadLoans(ctx, query)
}

// markOverdueLoansNotified returns, without schedules, the loans that became overdue since their last mark.
func (s store) markOverdueLoansNotified(ctx context.Context, now time.Time) ([]Loan, error) {
	var loans []Loan
	err := s.db.Conn(ctx).Raw(`
		UPDATE loans SET overdue_notified_at = ?
		WHERE overdue_at <= ? AND overdue_at > coalesce(overdue_notified_at, '-infinity') RETURNING id, user_id`, now, now).Find(&loans).Error
	return loans, database.WrapError(err, "mark overdue loans")
}

func (s store) selectUserLoans(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.Conn(ctx).Where("user_id = ?", userID).Order("created_at DESC, id DESC")
}

// loadLoans runs query and adds each loan's schedule and time zone.
func (s store) loadLoans(ctx context.Context, query *gorm.DB) (loans []Loan, err error) {
	if err := query.Find(&loans).Error; err != nil || len(loans) == 0 {
		return nil, database.WrapError(err, "select loans")
	}
	loanIDs := make([]uuid.UUID, len(loans))
	loansByID := map[uuid.UUID]*Loan{}
	for index := range loans {
		loan := &loans[index]
		loanIDs[index], loansByID[loan.ID] = loan.ID, loan
		if loan.location, err = civil.LoadLocation(cmp.Or(loan.TimeZone, "UTC")); err != nil {
			return nil, fmt.Errorf("load time zone of loan id=%s: %w", loan.ID, err)
		}
	}
	var instalments []Instalment
	err = s.db.Conn(ctx).Where("loan_id IN ?", loanIDs).Order("due_date").Find(&instalments).Error
	for _, instalment := range instalments {
		loan := loansByID[instalment.LoanID]
		loan.Schedule = append(loan.Schedule, instalment)
	}
	return loans, database.WrapError(err, "select instalments")
}
