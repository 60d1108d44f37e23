// Package notifications alerts users on their open sockets and by push, as their preferences allow.
package notifications

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/users"
)

const (
	queueCapacity   = 8192
	pushWorkerCount = 16
)

// Service stores preferences and push tokens, and delivers notifications in the background.
type Service struct {
	store  store
	users  *users.Service
	hub    *realtime.Hub
	push   PushSender
	logger *slog.Logger

	notificationQueue chan *Notification
	pushQueue         chan *PushMessage
	stopWorkers       context.CancelFunc
	workerGroup       sync.WaitGroup
}

// NewService returns a Service, which must be closed. A nil push turns push notifications off.
func NewService(db *database.DB, users *users.Service, hub *realtime.Hub, push PushSender, logger *slog.Logger) *Service {
	ctx, cancel := context.WithCancel(context.Background())
	s := &Service{
		store:             store{db},
		users:             users,
		hub:               hub,
		push:              push,
		logger:            logger,
		notificationQueue: make(chan *Notification, queueCapacity),
		pushQueue:         make(chan *PushMessage, queueCapacity),
		stopWorkers:       cancel,
	}
	s.workerGroup.Go(func() { s.runDispatcher(ctx) })
	for range pushWorkerCount {
		s.workerGroup.Go(func() { s.runPushWorker(ctx) })
	}
	return s
}

// Notify queues notification once the transaction in ctx has committed. It adds no query to the
// caller and never blocks: delivery is at most once, and a full queue drops the notification.
func (s *Service) Notify(ctx context.Context, notification Notification) {
	if len(notification.UserIDs) == 0 {
		return
	}
	notification.UserIDs = slices.Clone(notification.UserIDs)
	database.AfterCommit(ctx, func(ctx context.Context) {
		select {
		case s.notificationQueue <- &notification:
		default:
			s.logger.WarnContext(ctx, "notification dropped: queue is full", "kind", notification.Kind)
		}
	})
}

// Close stops the workers and discards what is queued.
func (s *Service) Close() {
	s.stopWorkers()
	s.workerGroup.Wait()
}

// GetPreferences returns the kinds that userID receives. Each is on until it is turned off.
func (s *Service) GetPreferences(ctx context.Context, userID uuid.UUID) (notificationsapi.NotificationPreferences, error) {
	disabledKinds, err := s.store.listDisabledKinds(ctx, []uuid.UUID{userID})
	isEnabled := func(kind Kind) bool { return !slices.Contains(disabledKinds[userID], kind) }
	return notificationsapi.NotificationPreferences{
		Messages:  isEnabled(KindMessages),
		Payments:  isEnabled(KindPayments),
		Requests:  isEnabled(KindRequests),
		Calls:     isEnabled(KindCalls),
		Reminders: isEnabled(KindReminders),
		Parcels:   isEnabled(KindParcels),
	}, err
}

// SetPreference turns one kind on or off, on all devices of userID.
func (s *Service) SetPreference(ctx context.Context, userID uuid.UUID, kind notificationsapi.OptionalNotificationKind, isEnabled bool) error {
	updateKind := s.store.insertDisabledKind
	if isEnabled {
		updateKind = s.store.deleteDisabledKind
	}
	if err := updateKind(ctx, userID, Kind(kind)); err != nil {
		return err
	}
	s.hub.InvalidateQueries(ctx, userID, "notifications")
	return nil
}

// RegisterPushToken replaces the session's token. It takes the token from any other session, so a
// device that signed out while offline stops receiving the earlier user's notifications.
func (s *Service) RegisterPushToken(ctx context.Context, userID, sessionID uuid.UUID, token notificationsapi.PushToken) error {
	return s.store.upsertPushToken(ctx, userID, sessionID, token)
}
