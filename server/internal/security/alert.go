package security

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/auth"
	"tidewire/server/internal/notifications"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/users"
)

const (
	// firstDeliveryTimeout keeps a slow gateway from delaying the response to a committed change.
	firstDeliveryTimeout = 3 * time.Second
	alertRetryDelay      = time.Minute
	alertRetryTTL        = 24 * time.Hour
	alertRetryBatchSize  = 500
)

type alert struct {
	kind alertKind
	// origin is the session that caused the alert and is not notified. It is zero for staff and jobs.
	origin      auth.Session
	effectiveAt time.Time
}

// SendSignInAlert implements auth.SignInSubscriber.
func (s *Service) SendSignInAlert(ctx context.Context, user users.User, session auth.Session) error {
	return s.sendAlert(ctx, user, alert{kind: alertNewSignIn, origin: session})
}

// sendAlert notifies the devices of user, and for some kinds the contacts, after the commit.
func (s *Service) sendAlert(ctx context.Context, user users.User, alert alert) error {
	message := alert.buildMessage(user)
	s.hub.InvalidateQueries(ctx, user.ID, "security", "profile")
	s.notifications.Notify(ctx, notifications.Notification{
		UserIDs:           []uuid.UUID{user.ID},
		ExcludedSessionID: alert.origin.ID,
		Kind:              notifications.KindSecurity,
		Route:             alert.kind.route,
		Title:             message.Subject,
		Text:              message.Text,
	})
	if !alert.kind.notifiesContacts {
		return nil
	}
	for _, contact := range auth.ListContacts(user) {
		queued := contactAlert{ID: database.NewID(), UserID: user.ID, Contact: contact, Message: message, CreatedAt: s.clock.Now()}
		if err := s.store.insertContactAlert(ctx, queued); err != nil {
			return err
		}
		database.AfterCommit(ctx, func(ctx context.Context) {
			ctx, cancel := context.WithTimeout(ctx, firstDeliveryTimeout)
			defer cancel()
			if err := s.deliverContactAlert(ctx, queued); err != nil {
				s.logger.WarnContext(ctx, "contact alert is queued for retry", "alert_id", queued.ID, "error", err)
			}
		})
	}
	return nil
}

func (s *Service) deliverContactAlert(ctx context.Context, queued contactAlert) error {
	err := s.auth.SendMessage(ctx, queued.Contact, queued.Message)
	if err != nil && !errors.Is(err, problem.ErrFeatureUnavailable) {
		return err
	}
	return s.store.deleteContactAlert(ctx, queued.ID)
}

func (s *Service) retryContactAlerts(ctx context.Context) error {
	now := s.clock.Now()
	if err := s.store.deleteContactAlertsBefore(ctx, now.Add(-alertRetryTTL)); err != nil {
		return err
	}
	alerts, err := s.store.listContactAlertsBefore(ctx, now.Add(-alertRetryDelay))
	if err != nil {
		return err
	}
	return jobs.ProcessItems(ctx, alerts, s.deliverContactAlert)
}
