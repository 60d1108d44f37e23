package realtime

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/eventbus"
)

const otherInstanceID = "other-instance"

func newDetectorWithOtherInstance(t *testing.T) *crashDetector {
	t.Helper()
	bus, err := eventbus.Open(eventbus.Config{}, slog.Default())
	require.NoError(t, err)
	detector := newCrashDetector(bus)
	detector.handleHeartbeat([]byte(otherInstanceID))
	return detector
}

func TestCrashDetector_ReportsInstanceOnceAfterThreeMissedHeartbeats(t *testing.T) {
	t.Parallel()
	detector := newDetectorWithOtherInstance(t)

	var actualCounts []int
	for range 5 {
		actualCounts = append(actualCounts, detector.expireInstances())
	}

	require.Equal(t, []int{0, 0, 0, 1, 0}, actualCounts)
}

func TestCrashDetector_IgnoresRunningInstance(t *testing.T) {
	t.Parallel()
	detector := newDetectorWithOtherInstance(t)

	for range 10 {
		detector.handleHeartbeat([]byte(otherInstanceID))
		require.Zero(t, detector.expireInstances())
	}
}

func TestCrashDetector_IgnoresInstanceAfterShutdown(t *testing.T) {
	t.Parallel()
	detector := newDetectorWithOtherInstance(t)

	detector.handleShutdown([]byte(otherInstanceID))

	for range 10 {
		require.Zero(t, detector.expireInstances())
	}
}
