package calls

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"

	"github.com/google/uuid"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/platform/database"
)

const (
	subjectCommand     = "calls.command"
	commandQueueLength = 64
)

// command reaches the supervisor of a phone call over the event bus, from any instance. One of the
// fields after CallID is set.
type command struct {
	CallID  uuid.UUID            `json:"callId"`
	Offer   *callsapi.CallSignal `json:"offer,omitempty"`
	Digit   string               `json:"digit,omitempty"`
	IsEnded bool                 `json:"isEnded,omitempty"`
}

func (s *Service) publishCommand(ctx context.Context, published command) error {
	encoded, err := json.Marshal(published)
	if err != nil {
		return fmt.Errorf("encode command call_id=%s: %w", published.CallID, err)
	}
	database.AfterCommit(ctx, func(context.Context) { s.bus.Publish(subjectCommand, encoded) })
	return nil
}

// supervisorRegistry tracks the phone calls that this instance bridges.
type supervisorRegistry struct {
	// ctx is cancelled on shutdown.
	ctx    context.Context
	cancel context.CancelFunc
	group  sync.WaitGroup

	mutex         sync.Mutex
	commandQueues map[uuid.UUID]chan command
}

func newSupervisorRegistry() *supervisorRegistry {
	ctx, cancel := context.WithCancel(context.Background())
	return &supervisorRegistry{ctx: ctx, cancel: cancel, commandQueues: map[uuid.UUID]chan command{}}
}

// startGoroutine calls run with the commands of callID. It reports false after stopAll.
func (r *supervisorRegistry) startGoroutine(callID uuid.UUID, run func(ctx context.Context, commands <-chan command)) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.ctx.Err() != nil {
		return false
	}
	commands := make(chan command, commandQueueLength)
	r.commandQueues[callID] = commands
	r.group.Go(func() {
		run(r.ctx, commands)
		r.mutex.Lock()
		defer r.mutex.Unlock()
		delete(r.commandQueues, callID)
	})
	return true
}

func (r *supervisorRegistry) getCommandQueue(callID uuid.UUID) chan command {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.commandQueues[callID]
}

func (r *supervisorRegistry) hasCall(callID uuid.UUID) bool {
	return r.getCommandQueue(callID) != nil
}

// deliverCommand drops a command for another instance or a full queue. The app repeats an offer,
// and the supervisor's next heartbeat reads an end from the database.
func (r *supervisorRegistry) deliverCommand(encoded []byte) {
	var delivered command
	if json.Unmarshal(encoded, &delivered) != nil {
		return
	}
	select {
	case r.getCommandQueue(delivered.CallID) <- delivered:
	default:
	}
}

func (r *supervisorRegistry) stopAll(ctx context.Context) error {
	r.mutex.Lock()
	r.cancel()
	r.mutex.Unlock()

	stopped := make(chan struct{})
	go func() {
		r.group.Wait()
		close(stopped)
	}()
	select {
	case <-stopped:
		return nil
	case <-ctx.Done():
		return fmt.Errorf("wait for phone calls to end: %w", ctx.Err())
	}
}
