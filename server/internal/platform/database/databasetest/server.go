package databasetest

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/database/maintenance"
)

// A test holds one slot and uses that slot's database. Slots are advisory locks, so all test processes
// together use at most slotCount * connectionsPerSlot connections, plus one per process.
const (
	slotCount          = 8
	connectionsPerSlot = 6
	slotSeparator      = "_slot_"
	slotPollInterval   = 20 * time.Millisecond
)

// server is this process's administrative connection.
type server struct {
	url          string
	templateName string

	mutex      sync.Mutex
	connection *pgx.Conn
	isSlotHeld [slotCount]bool
}

var connectOnce = sync.OnceValues(func() (*server, error) {
	ctx := context.Background()
	url := maintenance.GetServerURL()
	connection, err := maintenance.Connect(ctx, url)
	if err != nil {
		return nil, err
	}
	connected := &server{url: url, connection: connection}
	return connected, connected.prepareTemplate(ctx)
})

func (s *server) buildConfig(databaseName string) (database.Config, error) {
	url, err := maintenance.ReplaceDatabaseName(s.url, databaseName)
	return database.Config{URL: url, MaxConnectionCount: connectionsPerSlot}, err
}

func (s *server) execute(ctx context.Context, statement string, arguments ...any) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	_, err := s.connection.Exec(ctx, statement, arguments...)
	return database.WrapError(err, "execute %q", statement)
}

func (s *server) replaceDatabase(ctx context.Context, name, templateName string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := maintenance.DropDatabase(ctx, s.connection, name); err != nil {
		return err
	}
	return maintenance.CreateDatabase(ctx, s.connection, name, templateName)
}

func (s *server) acquireSlot(ctx context.Context) (int, error) {
	for {
		slotIndex, isAcquired, err := s.tryAcquireSlot(ctx)
		if err != nil || isAcquired {
			return slotIndex, err
		}
		time.Sleep(slotPollInterval)
	}
}

func (s *server) tryAcquireSlot(ctx context.Context) (slotIndex int, isAcquired bool, err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for index, isHeld := range s.isSlotHeld {
		if isHeld {
			continue
		}
		err := s.connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext('tidewire_test_slot'), $1)", index).
			Scan(&s.isSlotHeld[index])
		if err != nil || s.isSlotHeld[index] {
			return index, s.isSlotHeld[index], database.WrapError(err, "acquire slot index=%d", index)
		}
	}
	return 0, false, nil
}

func (s *server) releaseSlot(ctx context.Context, slotIndex int) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isSlotHeld[slotIndex] = false
	_, err := s.connection.Exec(ctx, "SELECT pg_advisory_unlock(hashtext('tidewire_test_slot'), $1)", slotIndex)
	return database.WrapError(err, "release slot index=%d", slotIndex)
}
