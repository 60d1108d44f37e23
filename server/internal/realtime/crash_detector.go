package realtime

import (
	"maps"
	"sync"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/eventbus"
)

// Each message holds the sender's instance ID.
const (
	subjectInstanceHeartbeat = "realtime.instance_heartbeat"
	subjectInstanceShutdown  = "realtime.instance_shutdown"
)

// crashDetector finds the instances whose heartbeats end without a shutdown message. Such an
// instance may have committed changes whose events it never published.
type crashDetector struct {
	bus        *eventbus.Bus
	instanceID string

	// Messages are published under mutex, so that no heartbeat follows the shutdown message.
	mutex sync.Mutex
	// expiryTicks is keyed by instance ID.
	expiryTicks map[string]int
	currentTick int
	isShutDown  bool
}

func newCrashDetector(bus *eventbus.Bus) *crashDetector {
	d := &crashDetector{bus: bus, instanceID: uuid.NewString(), expiryTicks: map[string]int{}}
	bus.Subscribe(subjectInstanceHeartbeat, d.handleHeartbeat)
	bus.Subscribe(subjectInstanceShutdown, d.handleShutdown)
	d.publishHeartbeat()
	return d
}

func (d *crashDetector) publishHeartbeat() {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if !d.isShutDown {
		d.bus.PublishToOtherInstances(subjectInstanceHeartbeat, []byte(d.instanceID))
	}
}

func (d *crashDetector) publishShutdown() {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.isShutDown = true
	d.bus.PublishToOtherInstances(subjectInstanceShutdown, []byte(d.instanceID))
}

// expireInstances advances by one heartbeat and returns the number of instances that have crashed.
func (d *crashDetector) expireInstances() int {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.currentTick++
	instanceCount := len(d.expiryTicks)
	maps.DeleteFunc(d.expiryTicks, func(_ string, expiryTick int) bool { return expiryTick < d.currentTick })
	return instanceCount - len(d.expiryTicks)
}

// handleHeartbeat answers a new instance at once, which then monitors this one from its start.
func (d *crashDetector) handleHeartbeat(instanceID []byte) {
	d.mutex.Lock()
	_, isKnown := d.expiryTicks[string(instanceID)]
	d.expiryTicks[string(instanceID)] = d.currentTick + leaseTickCount
	d.mutex.Unlock()
	if !isKnown {
		d.publishHeartbeat()
	}
}

func (d *crashDetector) handleShutdown(instanceID []byte) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	delete(d.expiryTicks, string(instanceID))
}
