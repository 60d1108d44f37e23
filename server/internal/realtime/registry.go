package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// maxSessionSocketCount allows for connections that a device has lost without closing them.
const maxSessionSocketCount = 8

// registry holds this instance's sockets. A room, as in Socket.IO, is a set of sockets: each
// authenticated socket is in the room of its user ID and in that of its session ID.
type registry struct {
	mutex       sync.RWMutex
	sockets     map[*socket]struct{}
	rooms       map[uuid.UUID][]*socket
	isClosed    bool
	socketGroup sync.WaitGroup
}

func newRegistry() *registry {
	return &registry{sockets: map[*socket]struct{}{}, rooms: map[uuid.UUID][]*socket{}}
}

// addSocket reports false after close.
func (r *registry) addSocket(s *socket) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isClosed {
		return false
	}
	r.sockets[s] = struct{}{}
	r.socketGroup.Add(1)
	return true
}

func (r *registry) removeSocket(s *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.sockets, s)
	r.socketGroup.Done()
}

func (r *registry) countSockets() int {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.sockets)
}

func (r *registry) listSessionIDs() []uuid.UUID {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	sessionIDs := make([]uuid.UUID, 0, len(r.sockets))
	for roomID, members := range r.rooms {
		if members[0].client.SessionID == roomID {
			sessionIDs = append(sessionIDs, roomID)
		}
	}
	return sessionIDs
}

// joinRooms confirms the connection under the lock, so the client receives exactly the events that
// are published after the confirmation.
func (r *registry) joinRooms(s *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if sessionSockets := r.rooms[s.client.SessionID]; len(sessionSockets) >= maxSessionSocketCount {
		sessionSockets[len(sessionSockets)-maxSessionSocketCount].abort()
	}
	for _, roomID := range []uuid.UUID{s.client.UserID, s.client.SessionID} {
		r.rooms[roomID] = append(r.rooms[roomID], s)
	}
	s.sendPacket(prefixConnect, map[string]any{"sid": s.client.SocketID})
}

func (r *registry) leaveRooms(s *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, roomID := range []uuid.UUID{s.client.UserID, s.client.SessionID} {
		r.rooms[roomID] = slices.DeleteFunc(r.rooms[roomID], func(member *socket) bool { return member == s })
		if len(r.rooms[roomID]) == 0 {
			delete(r.rooms, roomID)
		}
	}
}

// visitRoom calls visit, which must not block, for each socket in the room.
func (r *registry) visitRoom(roomID uuid.UUID, visit func(s *socket)) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, s := range r.rooms[roomID] {
		visit(s)
	}
}

func (r *registry) abortSockets() {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for s := range r.sockets {
		s.abort()
	}
}

// close aborts every socket and waits until each has been removed.
func (r *registry) close() {
	r.mutex.Lock()
	r.isClosed = true
	r.mutex.Unlock()
	r.abortSockets()
	r.socketGroup.Wait()
}
