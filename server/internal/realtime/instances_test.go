package realtime_test

import (
	"net/http"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
	"tidewire/server/internal/apptest/natstest"
)

func TestTwoInstances_DeliverEachEventOnceAndInOrder(t *testing.T) {
	t.Parallel()
	first, second := apptest.NewServerPair(t, natstest.StartServer(t).ClientURL())
	maya := first.CreateUser("Maya")
	sockets := []*apptest.Socket{maya.ConnectSocket(), second.ConnectSocket(maya.Token)}

	for index := range 200 {
		first.App.Realtime.InvalidateQueries(t.Context(), maya.ID, strconv.Itoa(index))
	}

	for _, socket := range sockets {
		for index := range 200 {
			require.Equal(t, []string{strconv.Itoa(index)}, waitForRoots(socket))
		}
		socket.RequireNoEvent(invalidationEvent)
	}
}

func TestTwoInstances_SharePresence(t *testing.T) {
	t.Parallel()
	first, second := apptest.NewServerPair(t, natstest.StartServer(t).ClientURL())
	maya := first.CreateUser("Maya")

	socket := maya.ConnectSocket()
	waitUntil(t, func() bool { return second.App.Realtime.IsOnline(maya.ID) })

	socket.Close()
	waitUntil(t, func() bool { return !second.App.Realtime.IsOnline(maya.ID) })
}

func TestTwoInstances_CloseSocketOfSessionRevokedElsewhere(t *testing.T) {
	t.Parallel()
	first, second := apptest.NewServerPair(t, natstest.StartServer(t).ClientURL())
	maya := first.CreateUser("Maya")
	socket := second.ConnectSocket(maya.Token)

	maya.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	require.Contains(t, socket.WaitForClose(), "41")
}

func TestTwoInstances_CloseTransportsAfterBusOutage(t *testing.T) {
	t.Parallel()
	natsServer := natstest.StartServer(t)
	first, second := apptest.NewServerPair(t, natsServer.ClientURL())
	maya := first.CreateUser("Maya")
	sockets := []*apptest.Socket{maya.ConnectSocket(), second.ConnectSocket(maya.Token)}

	natstest.RestartServer(t, natsServer)

	for _, socket := range sockets {
		require.NotContains(t, socket.WaitForClose(), "41")
	}
}

func TestTwoInstances_CloseTransportsAfterOtherInstanceCrashes(t *testing.T) {
	t.Parallel()
	first, second := apptest.NewServerPair(t, natstest.StartServer(t).ClientURL(),
		apptest.WithEnvironment("REALTIME_PRESENCE_INTERVAL", "500ms"))
	socket := second.ConnectSocket(first.CreateUser("Maya").Token)

	// To other instances, a crash is a bus connection that ends without a shutdown message.
	first.App.EventBus.Close()

	require.NotContains(t, socket.WaitForClose(), "41")
}

func TestTwoInstances_AnnounceShutdown(t *testing.T) {
	t.Parallel()
	first, second := apptest.NewServerPair(t, natstest.StartServer(t).ClientURL())
	var isAnnounced atomic.Bool
	first.App.EventBus.Subscribe("realtime.instance_shutdown", func([]byte) { isAnnounced.Store(true) })

	require.NoError(t, second.App.Shutdown(t.Context()))

	waitUntil(t, isAnnounced.Load)
}

func TestTwoInstances_ExchangeBusMessagesAfterOutage(t *testing.T) {
	t.Parallel()
	natsServer := natstest.StartServer(t)
	first, second := apptest.NewServerPair(t, natsServer.ClientURL())
	received := make(chan string, 1)
	second.App.EventBus.Subscribe("test.subject", func(data []byte) {
		select {
		case received <- string(data):
		default:
		}
	})

	natstest.RestartServer(t, natsServer)

	waitUntil(t, func() bool {
		first.App.EventBus.Publish("test.subject", []byte("payload"))
		return len(received) > 0
	})
	require.Equal(t, "payload", <-received)
}
