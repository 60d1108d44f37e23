//go:build faults

package faults_test

import (
	"math/rand/v2"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
)

const (
	faultRepeatCount = 7
	maxOutage        = 600 * time.Millisecond
)

var providerBehaviors = []fakeprovider.Behavior{
	{},
	{WebhookRepeatCount: 2},
	{DropsWebhooks: true, ResponseDelayMs: 30},
	{DropsWebhooks: true, Fault: fakeprovider.FaultLostResponse},
	{Fault: fakeprovider.FaultUnavailable},
}

type restartable interface {
	kill()
	start()
}

// fault kills its targets, and starts them again in the same order.
type fault struct {
	name    string
	targets []restartable
}

func TestCrashes_LeaveEachAcknowledgedOperationExactlyOnce(t *testing.T) {
	d := startDeployment(t, startPostgresCluster(t), t.TempDir(), 2)
	random := rand.New(rand.NewPCG(*seed, workloadUserCount))
	faults := slices.Repeat([]fault{
		{"server 0", []restartable{d.instances[0]}},
		{"server 1", []restartable{d.instances[1]}},
		{"postgres", []restartable{d.postgres}},
		{"nats", []restartable{d.nats}},
		{"all processes", []restartable{d.postgres, d.nats, d.instances[0], d.instances[1]}},
	}, faultRepeatCount)
	w := startWorkload(d)

	for index, faultIndex := range random.Perm(len(faults)) {
		d.provider.SetBehavior(providerBehaviors[index%len(providerBehaviors)])
		w.waitForProgress()
		t.Logf("fault %d of %d: kill %s", index+1, len(faults), faults[faultIndex].name)
		for _, target := range faults[faultIndex].targets {
			target.kill()
		}
		time.Sleep(time.Duration(random.Int64N(int64(maxOutage))))
		for _, target := range faults[faultIndex].targets {
			target.start()
		}
	}
	d.provider.SetBehavior(fakeprovider.Behavior{})
	w.waitForProgress()
	w.stopClients()

	w.verifyInvariants(d)
	w.requireLiveDelivery(d.instances[0], d.instances[1])
	w.requireLiveDelivery(d.instances[1], d.instances[0])
	for _, instance := range d.instances {
		require.NotRegexp(t, "panic|deadlock detected", instance.readOutput())
	}
}

func TestRollingRestart_ExitsCleanlyUnderLoad(t *testing.T) {
	d := startDeployment(t, startPostgresCluster(t), t.TempDir(), 2)
	w := startWorkload(d)

	for _, instance := range d.instances {
		w.waitForProgress()
		instance.stopWithSignal(syscall.SIGTERM)
		require.Zero(t, instance.command.ProcessState.ExitCode())
		instance.start()
	}
	w.stopClients()

	w.verifyInvariants(d)
}

func TestNATSOutage_StopsNeitherPaymentsNorMessages(t *testing.T) {
	d := startDeployment(t, startPostgresCluster(t), t.TempDir(), 2)
	w := startWorkload(d)
	w.waitForProgress()
	require.EqualValues(t, 1, d.readMetric(d.instances[0], "tidewire_event_bus_connected"))

	d.nats.kill()
	w.waitForProgress()
	w.stopClients()

	require.Zero(t, d.readMetric(d.instances[0], "tidewire_event_bus_connected"))
	w.verifyInvariants(d)
}

// requireLiveDelivery reconnects and sends again if an instance that has just returned to NATS
// closes its sockets.
func (w *workload) requireLiveDelivery(source, target serverInstance) {
	w.t.Helper()
	ctx := w.t.Context()
	waitUntil(w.t, startTimeout, "a message reaches a socket of "+target.name, func() bool {
		sender := newChatClient(&apiClient{addresses: []string{source.address}}, w.users[0])
		recipient := newChatClient(w.client, w.users[1])
		defer sender.closeConnection()
		defer recipient.closeConnection()
		if recipient.connectTo(ctx, target.address) != nil {
			return false
		}
		messageID, err := sender.sendMessage(ctx, w.groupChatID)
		for err == nil && recipient.deliveryCounts[messageID] == 0 {
			_, err = recipient.readFrame()
		}
		return err == nil
	})
}
