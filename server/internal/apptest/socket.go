package apptest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/api"
	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/realtime"
)

const socketTimeout = 20 * time.Second

// Socket is a connected Socket.IO client. It checks the events and acknowledgements that a test
// takes against the contract, and is safe for concurrent use.
type Socket struct {
	server     *Server
	connection *websocket.Conn
	writeMutex sync.Mutex
	closed     chan struct{}

	mutex sync.Mutex
	// frames holds what has arrived and has not been taken.
	frames []string
	// frameAdded is closed and replaced whenever a frame arrives.
	frameAdded chan struct{}
	lastAckID  int
}

// DialSocket opens the WebSocket without reading or sending a packet.
func (s *Server) DialSocket() *websocket.Conn {
	s.t.Helper()
	dialer := websocket.Dialer{HandshakeTimeout: socketTimeout}
	connection, response, err := dialer.Dial("ws://"+s.Listen()+"/socket.io/?EIO=4&transport=websocket", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	return connection
}

// ConnectSocket connects this user's session.
func (u *User) ConnectSocket() *Socket {
	u.server.t.Helper()
	return u.server.ConnectSocket(u.Token)
}

// ConnectSocket connects the session of token, and returns once the server's hooks have run.
func (s *Server) ConnectSocket(token string) *Socket {
	s.t.Helper()
	socket := &Socket{server: s, connection: s.DialSocket(), closed: make(chan struct{}), frameAdded: make(chan struct{})}
	go socket.readFrames()
	require.NoError(s.t, socket.writeFrame(fmt.Sprintf(`40{"token":%q}`, token)))
	socket.waitForFrame("0")
	socket.waitForFrame("40")
	socket.waitForRoundTrip()
	return socket
}

// Emit sends an event without asking for an acknowledgement.
func (s *Socket) Emit(eventName string, payload any) {
	s.server.t.Helper()
	require.NoError(s.server.t, s.writeFrame(fmt.Sprintf("42[%q,%s]", eventName, s.server.encodeBody(payload))))
}

// EmitWithAck sends an event and returns its acknowledgement as a Response: the data with status
// 200, or the problem.
func (s *Socket) EmitWithAck(eventName string, payload any) *Response {
	t := s.server.t
	t.Helper()
	s.mutex.Lock()
	s.lastAckID++
	ackID := s.lastAckID
	s.mutex.Unlock()
	require.NoError(t, s.writeFrame(fmt.Sprintf("42%d[%q,%s]", ackID, eventName, s.server.encodeBody(payload))))

	var acknowledgement struct {
		Data    json.RawMessage
		Problem *commonapi.Problem
	}
	require.NoError(t, json.Unmarshal(s.waitForArgument(fmt.Sprintf("43%d[", ackID)), &acknowledgement))
	if acknowledgement.Problem != nil {
		return &Response{Status: acknowledgement.Problem.Status, Body: s.server.encodeBody(acknowledgement.Problem), t: t}
	}
	if string(acknowledgement.Data) != "{}" {
		s.checkContract(realtime.EventResults, eventName, acknowledgement.Data)
	}
	return &Response{Status: http.StatusOK, Body: acknowledgement.Data, t: t}
}

// WaitForEvent takes the oldest event with eventName. Events with other names stay available.
func WaitForEvent[Payload any](socket *Socket, eventName string) Payload {
	socket.server.t.Helper()
	encoded := socket.waitForArgument(formatEventPrefix(eventName))
	socket.checkContract(realtime.ServerEvents, eventName, encoded)
	var payload Payload
	require.NoError(socket.server.t, json.Unmarshal(encoded, &payload))
	return payload
}

// RequireNoEvent fails the test if this instance has sent an event with eventName that is not taken.
func (s *Socket) RequireNoEvent(eventName string) {
	s.server.t.Helper()
	s.waitForRoundTrip()
	frame, _ := s.takeFrame(formatEventPrefix(eventName))
	require.Empty(s.server.t, frame, "unexpected event")
}

// WaitForClose waits until the server closes the connection, and returns the frames not yet taken.
func (s *Socket) WaitForClose() []string {
	s.server.t.Helper()
	select {
	case <-s.closed:
	case <-time.After(socketTimeout):
		require.FailNow(s.server.t, "socket is still open")
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.frames)
}

// Close drops the connection without a DISCONNECT packet.
func (s *Socket) Close() {
	_ = s.connection.Close() // The server may have closed it first.
	<-s.closed
}

// waitForRoundTrip relies on the server's order: the rejection follows every earlier frame.
func (s *Socket) waitForRoundTrip() {
	s.server.t.Helper()
	s.EmitWithAck("unknown:event", struct{}{})
}

func (s *Socket) readFrames() {
	defer close(s.closed)
	for {
		_, frame, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		if string(frame) == "2" {
			_ = s.writeFrame("3") // A failed write also fails the next read.
			continue
		}
		s.mutex.Lock()
		s.frames = append(s.frames, string(frame))
		close(s.frameAdded)
		s.frameAdded = make(chan struct{})
		s.mutex.Unlock()
	}
}

func (s *Socket) writeFrame(frame string) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, []byte(frame))
}

// takeFrame removes the oldest frame with prefix. If there is none, it returns "".
func (s *Socket) takeFrame(prefix string) (frame string, frameAdded <-chan struct{}) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if index := slices.IndexFunc(s.frames, func(frame string) bool { return strings.HasPrefix(frame, prefix) }); index >= 0 {
		frame = s.frames[index]
		s.frames = slices.Delete(s.frames, index, index+1)
	}
	return frame, s.frameAdded
}

func (s *Socket) waitForFrame(prefix string) string {
	s.server.t.Helper()
	timeout := time.After(socketTimeout)
	for isClosed := false; ; {
		frame, frameAdded := s.takeFrame(prefix)
		if frame != "" {
			return frame
		}
		require.False(s.server.t, isClosed, "socket closed before a frame with prefix %s", prefix)
		select {
		case <-frameAdded:
		case <-s.closed:
			isClosed = true
		case <-timeout:
			require.FailNow(s.server.t, "timeout", "no frame with prefix %s", prefix)
		}
	}
}

func (s *Socket) waitForArgument(prefix string) []byte {
	s.server.t.Helper()
	return []byte(strings.TrimSuffix(s.waitForFrame(prefix)[len(prefix):], "]"))
}

func (s *Socket) checkContract(schemaSuffix, eventName string, encoded []byte) {
	t := s.server.t
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	schema := realtime.FindEventSchema(contract, schemaSuffix, eventName)
	require.NotNil(t, schema, "event %s is not in a <Domain>%s schema", eventName, schemaSuffix)
	var value any
	require.NoError(t, json.Unmarshal(encoded, &value))
	assert.NoError(t, schema.VisitJSON(value), "event %s", eventName)
}

func formatEventPrefix(eventName string) string {
	return fmt.Sprintf("42[%q,", eventName)
}
