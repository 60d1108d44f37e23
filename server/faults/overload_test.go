//go:build faults

package faults_test

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const (
	overloadClientCount = 3000
	// overloadInterval is the Retry-After of a rejection.
	overloadInterval      = time.Second
	overloadPhaseDuration = 5 * time.Second
	maxMemoryGrowthMiB    = 256
)

func TestOverload_RejectsRequestsWithBoundedMemoryWhileDatabaseStalls(t *testing.T) {
	d := startDeployment(t, startPostgresCluster(t), t.TempDir(), 1)
	request := apiRequest{method: http.MethodGet, path: "/transactions", token: d.createUsers(1)[0].token}
	// Unlike the resident size, this metric exists on every system and never decreases.
	readMemoryMiB := func() float64 { return d.readMetric(d.instances[0], "go_memstats_sys_bytes") / (1 << 20) }
	memorySamplesMiB := []float64{readMemoryMiB()}
	var clientGroup errgroup.Group
	var mutex sync.Mutex
	var rejectionLatencies []time.Duration

	require.NoError(t, d.fixtureApp.DB.RunTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, d.fixtureApp.DB.Conn(ctx).Exec("LOCK TABLE transactions").Error)
		endTime := time.Now().Add(2 * overloadPhaseDuration)
		for index := range overloadClientCount {
			clientGroup.Go(func() error {
				time.Sleep(overloadInterval * time.Duration(index) / overloadClientCount)
				latencies, err := measureRejections(t.Context(), d.client, request, endTime)
				mutex.Lock()
				defer mutex.Unlock()
				rejectionLatencies = append(rejectionLatencies, latencies...)
				return err
			})
		}
		for range 2 {
			time.Sleep(overloadPhaseDuration)
			memorySamplesMiB = append(memorySamplesMiB, readMemoryMiB())
			require.EqualValues(t, 512, d.readMetric(d.instances[0], `tidewire_concurrent_operations{limiter="requests"}`))
		}
		return nil
	}))
	require.NoError(t, clientGroup.Wait())

	rejectionCount := len(rejectionLatencies)
	require.Greater(t, rejectionCount, 2*overloadClientCount)
	slices.Sort(rejectionLatencies)
	t.Logf("rejection_count=%d p50=%s p99=%s memory_mib=%.0f",
		rejectionCount, rejectionLatencies[rejectionCount/2], rejectionLatencies[rejectionCount*99/100], memorySamplesMiB)
	require.Less(t, memorySamplesMiB[2]-memorySamplesMiB[0], float64(maxMemoryGrowthMiB))
	_, err := d.client.sendRequest(t.Context(), request)
	require.NoError(t, err)
}

// measureRejections repeats request until endTime, and returns the latency of each 503.
func measureRejections(ctx context.Context, client *apiClient, request apiRequest, endTime time.Time) (latencies []time.Duration, err error) {
	for ; time.Now().Before(endTime); time.Sleep(overloadInterval) {
		startTime := time.Now()
		if _, err := client.sendRequest(ctx, request); errors.Is(err, errServiceUnavailable) {
			latencies = append(latencies, time.Since(startTime))
		} else if err != nil {
			return nil, err
		}
	}
	return latencies, nil
}
