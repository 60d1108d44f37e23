package realtime_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
)

const waitTimeout = 20 * time.Second

func waitUntil(t *testing.T, isSatisfied func() bool) {
	t.Helper()
	require.Eventually(t, isSatisfied, waitTimeout, time.Millisecond)
}

func requireOpenSocket(socket *apptest.Socket) {
	socket.EmitWithAck("unknown:event", struct{}{}).RequireProblem("not_found")
}

// exchangeFrames sends frames, and returns what follows the OPEN packet until the server closes.
func exchangeFrames(t *testing.T, server *apptest.Server, frames ...string) []string {
	t.Helper()
	connection := server.DialSocket()
	for _, frame := range frames {
		require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(frame)))
	}
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var received []string
	for {
		_, frame, err := connection.ReadMessage()
		if err != nil {
			require.False(t, os.IsTimeout(err), "server did not close the connection")
			return received[1:]
		}
		received = append(received, string(frame))
	}
}

func formatConnectFrame(token string) string {
	return fmt.Sprintf(`40{"token":%q}`, token)
}

func TestOpenSocket_RejectsPollingTransport(t *testing.T) {
	t.Parallel()
	apptest.NewServer(t).Get("/socket.io/?EIO=4&transport=polling").RequireProblem("invalid_request")
}

func TestOpenSocket_RejectsSocketAboveInstanceLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("REALTIME_MAX_SOCKETS", "1"))
	server.CreateUser("Maya").ConnectSocket()

	server.Get("/socket.io/?EIO=4&transport=websocket").RequireStatus(http.StatusServiceUnavailable)
}

func TestConnect_RejectsInvalidToken(t *testing.T) {
	t.Parallel()
	actual := exchangeFrames(t, apptest.NewServer(t), formatConnectFrame("invalid"))

	require.Equal(t, []string{`44{"message":"unauthenticated"}`}, actual)
}

func TestConnect_ClosesOnlyTransportOnDatabaseError(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	require.NoError(t, server.App.DB.Conn(t.Context()).Exec("ALTER TABLE sessions RENAME TO unavailable").Error)

	require.Empty(t, exchangeFrames(t, server, formatConnectFrame(maya.Token)))
}

func TestSocket_ClosesOnEventBeforeConnect(t *testing.T) {
	t.Parallel()
	require.Empty(t, exchangeFrames(t, apptest.NewServer(t), `421["message:send",{}]`))
}

func TestSocket_ClosesAfterConnectTimeout(t *testing.T) {
	t.Parallel()
	require.Empty(t, exchangeFrames(t, apptest.NewServer(t, apptest.WithEnvironment("REALTIME_CONNECT_TIMEOUT", "500ms"))))
}

func TestSocket_ClosesWithoutPong(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t,
		apptest.WithEnvironment("REALTIME_PING_INTERVAL", "50ms"), apptest.WithEnvironment("REALTIME_PING_TIMEOUT", "500ms"))

	require.Contains(t, exchangeFrames(t, server, formatConnectFrame(server.CreateUser("Maya").Token)), "2")
}

func TestSocket_ClosesWithCode1009OnOversizedFrame(t *testing.T) {
	t.Parallel()
	connection := apptest.NewServer(t).DialSocket()
	_, _, err := connection.ReadMessage()
	require.NoError(t, err)

	require.NoError(t, connection.WriteMessage(websocket.TextMessage, make([]byte, 65_537)))

	_, _, err = connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), "error: %v", err)
}

func TestEvent_IsRejectedAboveRateLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t,
		apptest.WithEnvironment("REALTIME_EVENTS_PER_SECOND", "1"), apptest.WithEnvironment("REALTIME_EVENT_BURST", "5"))
	socket := server.CreateUser("Maya").ConnectSocket()

	outcomes := apptest.CountOutcomes(apptest.RunConcurrently(40, func(int) *apptest.Response {
		return socket.EmitWithAck("unknown:event", struct{}{})
	}))

	require.GreaterOrEqual(t, outcomes["not_found"], 4)
	require.GreaterOrEqual(t, outcomes["rate_limited"], 20)
}

func TestSlowSocket_IsDisconnectedWithoutDelayingOthers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	stalledSessionID := getSessionID(t, server, maya)
	require.NoError(t, server.DialSocket().WriteMessage(websocket.TextMessage, []byte(formatConnectFrame(maya.Token))))
	waitUntil(t, func() bool { return server.App.Realtime.IsOnline(stalledSessionID) })
	readingSocket := maya.CreateSession().ConnectSocket()
	largeRoot := strings.Repeat("a", 256<<10)

	for eventCount := 0; server.App.Realtime.IsOnline(stalledSessionID); eventCount++ {
		require.Less(t, eventCount, 400, "stalled socket is still connected")
		server.App.Realtime.InvalidateQueries(t.Context(), maya.ID, largeRoot)
		require.Len(t, waitForRoots(readingSocket), 1)
	}

	requireOpenSocket(readingSocket)
}

func TestConnect_ClosesOldestOfNineSocketsOfOneSession(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	oldest, second := maya.ConnectSocket(), maya.ConnectSocket()

	for range 7 {
		maya.ConnectSocket()
	}

	oldest.WaitForClose()
	requireOpenSocket(second)
}

func TestShutdown_ClosesTransportWithoutDisconnectPacket(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket := server.CreateUser("Maya").ConnectSocket()

	require.NoError(t, server.App.Shutdown(t.Context()))

	require.NotContains(t, socket.WaitForClose(), "41")
}

func TestPresenceHook_RunsForFirstAndLastSocketOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	hub, calls := server.App.Realtime, make(chan string, 10)
	hub.AddPresenceHook(func(_ context.Context, userID uuid.UUID) error {
		calls <- fmt.Sprint("online=", hub.IsOnline(userID))
		return nil
	})
	maya := server.CreateUser("Maya")

	for index, socket := range []*apptest.Socket{maya.ConnectSocket(), maya.ConnectSocket()} {
		socket.Close()
		waitUntil(t, func() bool { return hub.CountSockets() == 1-index })
	}

	var actual []string
	for len(calls) > 0 {
		actual = append(actual, <-calls)
	}
	require.Equal(t, []string{"online=true", "online=false"}, actual)
}

func TestSocket_StaysOpenAfterPanicInPresenceHook(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.App.Realtime.AddPresenceHook(func(context.Context, uuid.UUID) error { panic(io.EOF) })

	requireOpenSocket(server.CreateUser("Maya").ConnectSocket())
}
