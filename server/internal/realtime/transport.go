package realtime

import (
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
)

const writeTimeout = 10 * time.Second

// transport adds a bounded send queue and the Engine.IO heartbeat to a WebSocket. Its writer
// goroutine exists only while frames are queued, which keeps an idle socket small.
type transport struct {
	connection *websocket.Conn
	config     *Config

	mutex           sync.Mutex
	queue           [][]byte
	queuedByteCount int
	isWriting       bool
	isClosing       bool
	isAwaitingPong  bool
	heartbeatTimer  *time.Timer
}

func newTransport(connection *websocket.Conn, config *Config) *transport {
	connection.SetReadLimit(maxFrameBytes)
	t := &transport{connection: connection, config: config}
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.heartbeatTimer = time.AfterFunc(config.PingInterval, t.handleHeartbeatTimer)
	return t
}

// sendFrame never blocks. A client whose queue is full is disconnected, and syncs when it returns.
func (t *transport) sendFrame(frame []byte) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.enqueueLocked(frame)
}

func (t *transport) enqueueLocked(frame []byte) {
	if t.isClosing {
		return
	}
	if t.queuedByteCount+len(frame) > t.config.MaxQueuedBytes {
		t.abortLocked()
		return
	}
	t.queue = append(t.queue, frame)
	t.queuedByteCount += len(frame)
	if !t.isWriting {
		t.isWriting = true
		go t.writeQueue()
	}
}

func (t *transport) writeQueue() {
	for frames := t.takeQueue(); len(frames) > 0; frames = t.takeQueue() {
		if err := t.writeFrames(frames); err != nil {
			t.abort()
		}
	}
}

func (t *transport) writeFrames(frames [][]byte) error {
	if err := t.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, frame := range frames {
		if err := t.connection.WriteMessage(websocket.TextMessage, frame); err != nil {
			return err
		}
	}
	return nil
}

// takeQueue removes the queued frames. If there are none, the writer goroutine must return.
func (t *transport) takeQueue() [][]byte {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	frames := t.queue
	t.queue, t.queuedByteCount = nil, 0
	t.isWriting = len(frames) > 0
	if t.isClosing && !t.isWriting {
		t.abortLocked()
	}
	return frames
}

func (t *transport) handleHeartbeatTimer() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.isAwaitingPong || t.isClosing {
		t.abortLocked()
		return
	}
	t.isAwaitingPong = true
	t.heartbeatTimer.Reset(t.config.PingTimeout)
	t.enqueueLocked([]byte(prefixPing))
}

func (t *transport) handlePong() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.isAwaitingPong && !t.isClosing {
		t.isAwaitingPong = false
		t.heartbeatTimer.Reset(t.config.PingInterval)
	}
}

func (t *transport) isOpen() bool {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return !t.isClosing
}

// closeAfterFlush accepts no further frame, and closes the connection once the queue is written.
func (t *transport) closeAfterFlush() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.isClosing = true
	if !t.isWriting {
		t.abortLocked()
	}
}

// abort discards the queue and closes the connection.
func (t *transport) abort() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.abortLocked()
}

func (t *transport) abortLocked() {
	t.isClosing = true
	t.queue, t.queuedByteCount = nil, 0
	t.heartbeatTimer.Stop()
	// Close can wait for a stalled write, which must not delay a publisher.
	go t.connection.Close()
}
