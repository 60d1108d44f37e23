// Package natstest embeds a NATS server. It is apart from apptest, because it is slow to link.
package natstest

import (
	"net"
	"testing"
	"time"

	"github.com/nats-io/nats-server/v2/server"
	"github.com/stretchr/testify/require"
)

const startTimeout = 10 * time.Second

// StartServer serves NATS on a loopback port until the test ends.
func StartServer(t testing.TB) *server.Server {
	t.Helper()
	return startServerOnPort(t, server.RANDOM_PORT)
}

// RestartServer stops running and starts a new server on the same port.
func RestartServer(t testing.TB, running *server.Server) *server.Server {
	t.Helper()
	port := running.Addr().(*net.TCPAddr).Port
	running.Shutdown()
	running.WaitForShutdown()
	return startServerOnPort(t, port)
}

func startServerOnPort(t testing.TB, port int) *server.Server {
	t.Helper()
	natsServer, err := server.NewServer(&server.Options{Host: "127.0.0.1", Port: port, NoSigs: true, NoLog: true})
	require.NoError(t, err)
	natsServer.Start()
	t.Cleanup(natsServer.Shutdown)
	require.True(t, natsServer.ReadyForConnections(startTimeout), "NATS server did not start")
	return natsServer
}
