//go:build faults

package faults_test

import (
	"context"
	"flag"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/paymentsapi"
)

const (
	workloadUserCount = 12
	workloadTimeout   = 8 * time.Minute
	// operationInterval keeps a socket below REALTIME_EVENTS_PER_SECOND.
	operationInterval      = 25 * time.Millisecond
	progressOperationCount = 3
)

// disableRateLimitsSQL keeps each counter at its first request. A client pays 40 times a second, which
// exceeds the per-user limits of quotes and cancellations.
const disableRateLimitsSQL = `
CREATE FUNCTION keep_old_row() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN OLD; END';
CREATE TRIGGER keep_first_count BEFORE UPDATE ON rate_limits FOR EACH ROW EXECUTE FUNCTION keep_old_row()`

var seed = flag.Uint64("seed", rand.Uint64(), "seed of the payments and of the order of faults")

// workload runs a payment client and a chat client for each user.
type workload struct {
	*deployment
	users          []testUser
	groupChatID    uuid.UUID
	paymentClients []*paymentClient
	chatClients    []*chatClient

	clientGroup     *errgroup.Group
	ctx             context.Context
	isStopping      atomic.Bool
	operationCounts []*atomic.Int64
}

func startWorkload(d *deployment) *workload {
	d.t.Helper()
	d.t.Logf("seed=%d", *seed)
	require.NoError(d.t, d.fixtureApp.DB.Conn(d.t.Context()).Exec(disableRateLimitsSQL).Error)
	ctx, cancel := context.WithTimeout(d.t.Context(), workloadTimeout)
	w := &workload{deployment: d, users: d.createUsers(workloadUserCount)}
	w.clientGroup, w.ctx = errgroup.WithContext(ctx)
	d.t.Cleanup(func() {
		cancel()
		_ = w.clientGroup.Wait() // stopClients reports the error of a test that has not failed before.
	})

	group := chatapi.GroupChatRequest{ID: uuid.New(), Title: "All users"}
	for _, user := range w.users[1:] {
		group.UserIds = append(group.UserIds, user.id)
	}
	w.groupChatID = w.createChat(w.users[0], "/group-chats", group)
	billerID := uuid.MustParse(queryRows[string](d, "SELECT id::text FROM billers")[0])
	for index, user := range w.users {
		payer := &paymentClient{
			client:           d.client,
			user:             user,
			peers:            slices.Concat(w.users[index+1:], w.users[:index]),
			billerID:         billerID,
			random:           rand.New(rand.NewPCG(*seed, uint64(index))),
			resolutionCounts: map[paymentsapi.PaymentResolutionOutcome]int{},
		}
		sender := newChatClient(d.client, user)
		chatIDs := []uuid.UUID{w.groupChatID, w.createChat(user, "/direct-chats", chatapi.DirectChatRequest{UserID: payer.peers[0].id})}
		w.paymentClients, w.chatClients = append(w.paymentClients, payer), append(w.chatClients, sender)
		w.repeatOperation(payer.sendRandomPayment)
		w.repeatOperation(func(ctx context.Context) error {
			_, err := sender.sendMessage(ctx, chatIDs[len(sender.acknowledged)%len(chatIDs)])
			return err
		})
	}
	return w
}

func (w *workload) createChat(user testUser, path string, body any) uuid.UUID {
	w.t.Helper()
	chat, err := callOnce[chatapi.Chat](w.t.Context(), w.client, apiRequest{method: http.MethodPost, path: path, token: user.token, body: body})
	require.NoError(w.t, err)
	return chat.ID
}

func (w *workload) repeatOperation(runOperation func(ctx context.Context) error) {
	operationCount := &atomic.Int64{}
	w.operationCounts = append(w.operationCounts, operationCount)
	w.clientGroup.Go(func() error {
		for ticks := time.Tick(operationInterval); !w.isStopping.Load() && w.ctx.Err() == nil; <-ticks {
			if err := runOperation(w.ctx); err != nil {
				return err
			}
			operationCount.Add(1)
		}
		return w.ctx.Err()
	})
}

// waitForProgress returns once every client has completed further operations.
func (w *workload) waitForProgress() {
	w.t.Helper()
	expectedCounts := make([]int64, len(w.operationCounts))
	for index, operationCount := range w.operationCounts {
		expectedCounts[index] = operationCount.Load() + progressOperationCount
	}
	for index, operationCount := range w.operationCounts {
		waitUntil(w.t, startTimeout, "every client makes progress", func() bool {
			require.NoError(w.t, context.Cause(w.ctx))
			return operationCount.Load() >= expectedCounts[index]
		})
	}
}

// stopClients waits until each client knows the outcome of its last operation.
func (w *workload) stopClients() {
	w.t.Helper()
	w.isStopping.Store(true)
	require.NoError(w.t, w.clientGroup.Wait())
	resolutionCounts := map[paymentsapi.PaymentResolutionOutcome]int{}
	for index, payer := range w.paymentClients {
		w.chatClients[index].closeConnection()
		for outcome, count := range payer.resolutionCounts {
			resolutionCounts[outcome] += count
		}
	}
	w.t.Logf("payment_count=%d message_count=%d retry_count=%d resolution_counts=%v",
		len(w.listPayments()), len(w.listMessages()), w.client.retryCount.Load(), resolutionCounts)
}

func (w *workload) listPayments() (payments []payment) {
	for _, payer := range w.paymentClients {
		payments = append(payments, payer.acknowledged...)
	}
	return payments
}

func (w *workload) listMessages() (messages []chatapi.ChatMessage) {
	for _, sender := range w.chatClients {
		messages = append(messages, sender.acknowledged...)
	}
	return messages
}
