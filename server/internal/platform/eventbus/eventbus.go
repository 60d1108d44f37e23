// Package eventbus carries messages between the instances of the server, at most once.
package eventbus

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"sync"
	"time"

	"github.com/nats-io/nats.go"
)

// SubjectMessagesLost is published after an outage or overflow that may have dropped messages.
const SubjectMessagesLost = "bus.messages_lost"

const (
	subjectPrefix  = "tidewire."
	reconnectDelay = 250 * time.Millisecond
	pingInterval   = 5 * time.Second
	writeTimeout   = 2 * time.Second
)

// Config holds this package's settings. Without NATSURL, messages stay in the process.
type Config struct {
	NATSURL string `env:"NATS_URL"`
}

// Subscriber receives one message. It must neither block nor modify data, and may run concurrently.
type Subscriber func(data []byte)

// Bus delivers messages by subject. One publisher's messages arrive in order.
type Bus struct {
	logger *slog.Logger
	// connection is nil for a single instance.
	connection *nats.Conn

	mutex       sync.RWMutex
	subscribers map[string][]Subscriber
}

// Open connects to NATS if config names a server.
func Open(config Config, logger *slog.Logger) (*Bus, error) {
	bus := &Bus{logger: logger, subscribers: map[string][]Subscriber{}}
	if config.NATSURL == "" {
		return bus, nil
	}
	// The reconnect buffer is off: after an outage, clients read the current state instead.
	connection, err := nats.Connect(config.NATSURL, nats.NoEcho(), nats.ReconnectBufSize(-1), nats.MaxReconnects(-1),
		nats.ReconnectWait(reconnectDelay), nats.PingInterval(pingInterval), nats.FlusherTimeout(writeTimeout),
		nats.NoCallbacksAfterClientClose())
	if _, isMalformed := errors.AsType[*url.Error](err); isMalformed {
		// The parser's error repeats the URL with its password.
		return nil, errors.New("NATS_URL must have the form nats://user:password@host:port, with special characters percent-encoded")
	}
	if err != nil {
		return nil, fmt.Errorf("connect to NATS_URL: %w", err)
	}
	bus.connection = connection
	connection.SetDisconnectErrHandler(func(_ *nats.Conn, err error) { logger.Warn("event bus disconnected", "error", err) })
	connection.SetReconnectHandler(func(*nats.Conn) { bus.Publish(SubjectMessagesLost, nil) })
	connection.SetErrorHandler(bus.handleError)

	_, err = connection.Subscribe(subjectPrefix+">", func(message *nats.Msg) {
		bus.callSubscribers(message.Subject[len(subjectPrefix):], message.Data)
	})
	if err = errors.Join(err, connection.Flush()); err != nil {
		connection.Close()
		return nil, fmt.Errorf("subscribe at NATS_URL: %w", err)
	}
	return bus, nil
}

// Subscribe registers subscriber for the lifetime of the bus.
func (b *Bus) Subscribe(subject string, subscriber Subscriber) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[subject] = append(b.subscribers[subject], subscriber)
}

// Publish sends data to every instance. This instance's subscribers run before it returns.
func (b *Bus) Publish(subject string, data []byte) {
	b.PublishToOtherInstances(subject, data)
	b.callSubscribers(subject, data)
}

// PublishToOtherInstances is Publish without this instance's subscribers.
func (b *Bus) PublishToOtherInstances(subject string, data []byte) {
	if b.connection == nil {
		return
	}
	if err := b.connection.Publish(subjectPrefix+subject, data); err != nil && b.connection.IsConnected() {
		b.logger.Error("event bus publish failed", "subject", subject, "error", err)
	}
}

// IsConnected reports false while the NATS server is unreachable.
func (b *Bus) IsConnected() bool {
	return b.connection == nil || b.connection.IsConnected()
}

// Close sends buffered messages and disconnects.
func (b *Bus) Close() {
	if b.connection != nil {
		b.connection.Close()
	}
}

func (b *Bus) callSubscribers(subject string, data []byte) {
	b.mutex.RLock()
	subscribers := b.subscribers[subject]
	b.mutex.RUnlock()
	for _, subscriber := range subscribers {
		subscriber(data)
	}
}

func (b *Bus) handleError(_ *nats.Conn, _ *nats.Subscription, err error) {
	b.logger.Error("event bus failed", "error", err)
	if errors.Is(err, nats.ErrSlowConsumer) {
		b.callSubscribers(SubjectMessagesLost, nil)
	}
}
