package realtime

import (
	"encoding/json"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/eventbus"
)

const (
	subjectPresenceUpdate  = "realtime.presence_update"
	subjectPresenceRequest = "realtime.presence_request"
	// maxUpdateClientCount keeps an update far below the NATS limit of 1 MiB a message.
	maxUpdateClientCount = 1000
	// leaseTickCount is the number of heartbeats after which a silent instance's sockets are offline.
	leaseTickCount = 3
)

type presenceUpdate struct {
	Clients     []Client
	IsConnected bool
	// IsUserOffline is true if the sender has already run the presence hooks for the disconnect.
	IsUserOffline bool
}

type presenceLease struct {
	client     Client
	expiryTick int
}

// presence replicates the connected clients of all instances in memory. Each instance announces
// its changes at once, and renews the leases of all its clients on each heartbeat.
type presence struct {
	bus *eventbus.Bus

	// Updates are published under mutex, so that other instances receive them in order.
	mutex        sync.RWMutex
	localClients map[uuid.UUID]Client
	remoteLeases map[uuid.UUID]presenceLease
	// socketCounts is keyed by user ID and by session ID.
	socketCounts map[uuid.UUID]int
	currentTick  int
	// unreportedUserIDs went offline without any instance running the presence hooks.
	unreportedUserIDs []uuid.UUID
}

func newPresence(bus *eventbus.Bus) *presence {
	p := &presence{
		bus:          bus,
		localClients: map[uuid.UUID]Client{},
		remoteLeases: map[uuid.UUID]presenceLease{},
		socketCounts: map[uuid.UUID]int{},
	}
	bus.Subscribe(subjectPresenceUpdate, p.handleUpdate)
	bus.Subscribe(subjectPresenceRequest, func([]byte) { p.renewLeases() })
	bus.PublishToOtherInstances(subjectPresenceRequest, nil)
	return p
}

func (p *presence) isOnline(userOrSessionID uuid.UUID) bool {
	p.mutex.RLock()
	defer p.mutex.RUnlock()
	return p.socketCounts[userOrSessionID] > 0
}

// addClient reports whether the user was offline.
func (p *presence) addClient(client Client) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.localClients[client.SocketID] = client
	p.publishUpdate(presenceUpdate{Clients: []Client{client}, IsConnected: true})
	return p.adjustCounts(client, 1) == 1
}

// removeClient reports whether the user is now offline.
func (p *presence) removeClient(client Client) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	delete(p.localClients, client.SocketID)
	isUserOffline := p.adjustCounts(client, -1) == 0
	p.publishUpdate(presenceUpdate{Clients: []Client{client}, IsUserOffline: isUserOffline})
	return isUserOffline
}

func (p *presence) renewLeases() {
	p.mutex.RLock()
	defer p.mutex.RUnlock()
	for clients := range slices.Chunk(slices.Collect(maps.Values(p.localClients)), maxUpdateClientCount) {
		p.publishUpdate(presenceUpdate{Clients: clients, IsConnected: true})
	}
}

// expireLeases advances by one heartbeat and returns the users whose presence hooks are due.
func (p *presence) expireLeases() []uuid.UUID {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.currentTick++
	for _, lease := range p.remoteLeases {
		if lease.expiryTick < p.currentTick {
			p.removeLease(lease.client, false)
		}
	}
	userIDs := p.unreportedUserIDs
	p.unreportedUserIDs = nil
	return userIDs
}

func (p *presence) handleUpdate(data []byte) {
	var update presenceUpdate
	if json.Unmarshal(data, &update) != nil {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, client := range update.Clients {
		_, hasLease := p.remoteLeases[client.SocketID]
		if update.IsConnected {
			p.remoteLeases[client.SocketID] = presenceLease{client: client, expiryTick: p.currentTick + leaseTickCount}
			if !hasLease {
				p.adjustCounts(client, 1)
			}
		} else if hasLease {
			p.removeLease(client, update.IsUserOffline)
		}
	}
}

func (p *presence) removeLease(client Client, isReported bool) {
	delete(p.remoteLeases, client.SocketID)
	if p.adjustCounts(client, -1) == 0 && !isReported {
		p.unreportedUserIDs = append(p.unreportedUserIDs, client.UserID)
	}
}

// adjustCounts returns the user's new socket count.
func (p *presence) adjustCounts(client Client, delta int) int {
	for _, id := range []uuid.UUID{client.UserID, client.SessionID} {
		if p.socketCounts[id] += delta; p.socketCounts[id] == 0 {
			delete(p.socketCounts, id)
		}
	}
	return p.socketCounts[client.UserID]
}

func (p *presence) publishUpdate(update presenceUpdate) {
	if data, err := json.Marshal(update); err == nil {
		p.bus.PublishToOtherInstances(subjectPresenceUpdate, data)
	}
}
