package realtime

import (
	"encoding/json"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/eventbus"
)

func newPresenceWithRemoteClient(t *testing.T) (*presence, Client) {
	t.Helper()
	bus, err := eventbus.Open(eventbus.Config{}, slog.Default())
	require.NoError(t, err)
	tracker := newPresence(bus)
	client := Client{UserID: uuid.New(), SessionID: uuid.New(), SocketID: uuid.New()}
	receiveUpdate(t, tracker, presenceUpdate{Clients: []Client{client}, IsConnected: true})
	return tracker, client
}

func receiveUpdate(t *testing.T, tracker *presence, update presenceUpdate) {
	t.Helper()
	data, err := json.Marshal(update)
	require.NoError(t, err)
	tracker.handleUpdate(data)
}

func TestPresence_ExpiresClientsOfSilentInstance(t *testing.T) {
	t.Parallel()
	tracker, client := newPresenceWithRemoteClient(t)
	for range 3 {
		require.Empty(t, tracker.expireLeases())
	}

	require.Equal(t, []uuid.UUID{client.UserID}, tracker.expireLeases())
	require.False(t, tracker.isOnline(client.UserID))
}

func TestPresence_KeepsRenewedClients(t *testing.T) {
	t.Parallel()
	tracker, client := newPresenceWithRemoteClient(t)

	for range 10 {
		receiveUpdate(t, tracker, presenceUpdate{Clients: []Client{client}, IsConnected: true})
		require.Empty(t, tracker.expireLeases())
	}

	require.True(t, tracker.isOnline(client.SessionID))
}

func TestPresence_ReportsUserWhoLeftTwoInstancesAtOnce(t *testing.T) {
	t.Parallel()
	tracker, remoteClient := newPresenceWithRemoteClient(t)
	localClient := Client{UserID: remoteClient.UserID, SessionID: uuid.New(), SocketID: uuid.New()}
	tracker.addClient(localClient)

	require.False(t, tracker.removeClient(localClient))
	receiveUpdate(t, tracker, presenceUpdate{Clients: []Client{remoteClient}})

	require.Equal(t, []uuid.UUID{remoteClient.UserID}, tracker.expireLeases())
}
