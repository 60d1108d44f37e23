package notifications

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/users"
)

const (
	maxBatchSize     = 512
	operationTimeout = 10 * time.Second
	// batchInterval keeps a steady load from running the queries of a batch for every few notifications.
	batchInterval = 25 * time.Millisecond
)

// audience holds what one batch needs to know about its users, by user ID.
type audience struct {
	disabledKinds map[uuid.UUID][]Kind
	devices       map[uuid.UUID][]pushDevice
	senders       map[uuid.UUID]users.Summary
}

// runDispatcher takes everything that is queued as one batch, so its queries do not grow with load.
func (s *Service) runDispatcher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-s.notificationQueue:
			batch := []*Notification{first}
			for len(batch) < maxBatchSize && len(s.notificationQueue) > 0 {
				batch = append(batch, <-s.notificationQueue)
			}
			if err := s.dispatchBatch(context.WithoutCancel(ctx), batch); err != nil {
				s.logger.ErrorContext(ctx, "notifications dropped", "notification_count", len(batch), "error", err)
			}
			if len(batch) < maxBatchSize {
				time.Sleep(batchInterval)
			}
		}
	}
}

func (s *Service) dispatchBatch(ctx context.Context, batch []*Notification) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	loaded, err := s.loadAudience(ctx, batch)
	if err != nil {
		return err
	}
	for _, notification := range batch {
		s.dispatchNotification(ctx, notification, loaded)
	}
	return nil
}

func (s *Service) loadAudience(ctx context.Context, batch []*Notification) (loaded audience, err error) {
	var userIDs, senderIDs []uuid.UUID
	for _, notification := range batch {
		userIDs = append(userIDs, notification.UserIDs...)
		if notification.SenderID != nil {
			senderIDs = append(senderIDs, *notification.SenderID)
		}
	}
	if s.push != nil {
		if loaded.devices, err = s.store.listPushDevices(ctx, userIDs); err != nil {
			return audience{}, err
		}
	}
	if loaded.disabledKinds, err = s.store.listDisabledKinds(ctx, userIDs); err != nil {
		return audience{}, err
	}
	loaded.senders, err = s.users.GetSummaries(ctx, senderIDs)
	return loaded, err
}

// dispatchNotification also pushes to a device that has a socket, because a suspended app's socket
// looks open until its heartbeat times out. An app with a connected socket ignores the push.
func (s *Service) dispatchNotification(ctx context.Context, notification *Notification, loaded audience) {
	data := PushData{ID: database.NewID(), Kind: notification.Kind, Route: notification.Route}
	userIDs := slices.DeleteFunc(notification.UserIDs, func(userID uuid.UUID) bool {
		return slices.Contains(loaded.disabledKinds[userID], notification.Kind)
	})
	for _, userID := range userIDs {
		for _, device := range loaded.devices[userID] {
			if device.SessionID == notification.ExcludedSessionID {
				continue
			}
			s.enqueuePush(ctx, &PushMessage{
				Token: device.Token, Platform: device.Platform, Alert: pushAlerts[device.Language][data.Kind], Data: data,
			})
		}
	}
	if notification.IsPushOnly {
		return
	}
	event := notificationsapi.UserNotification{
		ID: data.ID, Kind: data.Kind, Route: data.Route,
		Title: notification.Title, Text: notification.Text, Amount: notification.Amount,
	}
	if notification.SenderID != nil {
		event.Sender = new(loaded.senders[*notification.SenderID])
	}
	s.hub.PublishToOtherSessions(ctx, userIDs, notification.ExcludedSessionID, "notification:new", event)
}

func (s *Service) enqueuePush(ctx context.Context, message *PushMessage) {
	select {
	case s.pushQueue <- message:
	default:
		s.logger.WarnContext(ctx, "push dropped: queue is full", "kind", message.Data.Kind)
	}
}

func (s *Service) runPushWorker(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-s.pushQueue:
			if err := s.sendPush(ctx, *message); err != nil && ctx.Err() == nil {
				s.logger.WarnContext(ctx, "push failed", "kind", message.Data.Kind, "error", err)
			}
		}
	}
}

func (s *Service) sendPush(ctx context.Context, message PushMessage) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	err := s.push.SendPush(ctx, message)
	if errors.Is(err, ErrPushTokenExpired) {
		return s.store.deletePushToken(ctx, message.Token)
	}
	return err
}
