package chat_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/realtime"
)

func TestSendMessage_GivesConcurrentSendersTheirOwnOutcomes(t *testing.T) {
	f := newDirectChat(t)
	repeated := f.newTextEvent("first")
	var events []chatapi.MessageSendEvent
	for range 12 {
		peer := f.CreateUser("Peer")
		event := f.newTextEvent("to " + peer.Handle)
		event.ChatID = f.maya.openDirectChat(peer.ID).ID
		events = append(events, event, repeated)
	}

	var group sync.WaitGroup
	for _, event := range events {
		group.Go(func() {
			actual, err := f.App.Chat.SendMessage(t.Context(), realtime.Client{UserID: f.maya.ID}, event)
			assert.NoError(t, err)
			assert.Equal(t, []any{event.ChatID, event.Body, int64(1)}, []any{actual.ChatID, actual.Body, actual.Sequence})
		})
		group.Go(func() {
			_, err := f.App.Chat.SendMessage(t.Context(), realtime.Client{UserID: f.rosa.ID}, f.newTextEvent("not a member"))
			assert.ErrorIs(t, err, problem.ErrNotFound)
		})
	}
	group.Wait()

	require.Equal(t, []string{"first"}, listBodies(f.getSnapshot(f.leo).Items))
}

func TestSendMessage_IsNotDelayedByAnotherChatsLock(t *testing.T) {
	f := newDirectChat(t)
	unlockedEvent := f.newTextEvent("unlocked")
	unlockedEvent.ChatID = f.maya.openDirectChat(f.rosa.ID).ID
	var group sync.WaitGroup

	err := f.App.DB.RunTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, f.App.DB.Conn(ctx).Exec("SELECT FROM chats WHERE id = ? FOR UPDATE", f.chatID).Error)
		for range 4 {
			group.Go(func() {
				_, err := f.App.Chat.SendMessage(t.Context(), realtime.Client{UserID: f.leo.ID}, f.newTextEvent("locked"))
				assert.NoError(t, err)
			})
		}
		f.waitForLockWaiters(4)
		_, err := f.App.Chat.SendMessage(t.Context(), realtime.Client{UserID: f.maya.ID}, unlockedEvent)
		return err
	})
	group.Wait()

	require.NoError(t, err)
	require.Len(t, f.getSnapshot(f.leo).Items, 4)
}

// waitForLockWaiters does not count a waiting batch, which would occupy a worker.
func (f *fixture) waitForLockWaiters(expectedCount int) {
	require.Eventually(f.t, func() bool {
		var waiterCount int
		err := f.App.DB.Conn(f.t.Context()).Raw(`SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock' AND query NOT LIKE '%unnest%'`).Scan(&waiterCount).Error
		return err == nil && waiterCount == expectedCount
	}, 4*time.Second, 10*time.Millisecond)
}
