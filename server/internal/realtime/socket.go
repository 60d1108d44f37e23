package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"tidewire/server/internal/platform/problem"
)

var errConnectRejected = errors.New("CONNECT packet was rejected")

// socket speaks Socket.IO with one client. The user and session of client are set by the handshake.
type socket struct {
	*transport
	hub          *Hub
	client       Client
	eventLimiter *rate.Limiter
}

func (h *Hub) serveConnection(connection *websocket.Conn) {
	s := &socket{
		transport:    newTransport(connection, &h.config),
		hub:          h,
		client:       Client{SocketID: uuid.New()},
		eventLimiter: rate.NewLimiter(rate.Limit(h.config.EventsPerSecond), h.config.EventBurst),
	}
	if !h.registry.addSocket(s) {
		s.abort()
		return
	}
	token, err := s.authenticateClient()
	if err != nil {
		s.closeAfterFlush()
		h.registry.removeSocket(s)
		return
	}
	h.connectSocket(s)
	// A revocation between the first check and connectSocket has not reached this socket.
	if _, err := s.verifyToken(token); err != nil {
		s.abort()
	}
	// Returning releases the HTTP request's buffers and the stack that the queries have grown.
	go func() {
		lastPacket := s.readEvents()
		h.disconnectSocket(s)
		if lastPacket.prefix == prefixDisconnect {
			// The protocol leaves it to the client to close the transport.
			_, _ = s.readPacketWithTimeout()
		}
		s.closeAfterFlush()
		h.registry.removeSocket(s)
	}()
}

// authenticateClient sends the OPEN packet and verifies the token of the client's CONNECT packet.
func (s *socket) authenticateClient() (token string, err error) {
	s.sendPacket(prefixOpen, map[string]any{
		"sid":          uuid.New(),
		"upgrades":     []string{},
		"pingInterval": s.config.PingInterval.Milliseconds(),
		"pingTimeout":  s.config.PingTimeout.Milliseconds(),
		"maxPayload":   maxFrameBytes,
	})
	received, err := s.readPacketWithTimeout()
	if err != nil || received.prefix != prefixConnect {
		return "", errConnectRejected
	}
	var credentials struct {
		Token string `json:"token"`
	}
	if len(received.payload) > 0 && json.Unmarshal(received.payload, &credentials) != nil {
		return "", errConnectRejected
	}

	identity, err := s.verifyToken(credentials.Token)
	// CONNECT_ERROR stops the client from reconnecting, so a server error only closes the transport.
	if errors.Is(err, problem.ErrUnauthenticated) {
		s.sendPacket(prefixConnectError, map[string]string{"message": problem.ErrUnauthenticated.Code})
	}
	s.client.UserID, s.client.SessionID = identity.UserID, identity.SessionID
	return credentials.Token, err
}

func (s *socket) verifyToken(token string) (identity Client, err error) {
	err = s.hub.runOperation("verify token", func(ctx context.Context) (err error) {
		identity, err = s.hub.verifySession(ctx, token)
		return err
	})
	return identity, err
}

// readEvents handles events one at a time, which preserves their order and bounds a client's load.
// It returns the first packet that is not an event.
func (s *socket) readEvents() packet {
	for {
		received, err := s.readPacket()
		if err != nil || received.prefix != prefixEvent || !s.isOpen() {
			return received
		}
		s.handleEvent(received)
	}
}

func (s *socket) readPacketWithTimeout() (packet, error) {
	timer := time.AfterFunc(s.config.ConnectTimeout, s.abort)
	defer timer.Stop()
	return s.readPacket()
}

// readPacket returns the next packet of the main namespace that is not a heartbeat.
func (s *socket) readPacket() (packet, error) {
	for {
		frameType, frame, err := s.connection.ReadMessage()
		if err != nil {
			return packet{}, err
		}
		if frameType != websocket.TextMessage {
			return packet{}, errors.New("binary frames are not supported")
		}
		received, err := parsePacket(frame)
		switch {
		case err != nil:
			return packet{}, err
		case received.prefix == prefixPong:
			s.handlePong()
		case received.namespace == mainNamespace:
			return received, nil
		case received.prefix == prefixConnect:
			s.sendPacket(prefixConnectError+received.namespace+",", map[string]string{"message": "Invalid namespace"})
		default:
			return packet{}, errors.New("namespace is not connected")
		}
	}
}

func (s *socket) sendPacket(prefix string, body any) {
	frame, err := encodeFrame(prefix, body)
	if err != nil {
		s.hub.logger.Error("socket packet dropped", "error", err)
		return
	}
	s.sendFrame(frame)
}
