// Package loadshed rejects work above a concurrency limit, so that overload does not build a queue.
package loadshed

import (
	"sync/atomic"
	"time"

	"tidewire/server/internal/platform/problem"
)

// ErrOverloaded answers work that was rejected before it had any effect.
var ErrOverloaded = problem.ErrServiceUnavailable.WithDetail("instance is at its concurrency limit").WithRetryAfter(time.Second)

// Limiter is a semaphore that never waits.
type Limiter struct {
	permits        chan struct{}
	rejectionCount atomic.Int64
}

// NewLimiter returns a Limiter with maxActiveCount permits.
func NewLimiter(maxActiveCount int) *Limiter {
	return &Limiter{permits: make(chan struct{}, maxActiveCount)}
}

// TryAcquire reports whether it took a permit, which the caller must then release.
func (l *Limiter) TryAcquire() bool {
	select {
	case l.permits <- struct{}{}:
		return true
	default:
		l.rejectionCount.Add(1)
		return false
	}
}

// Release returns one permit.
func (l *Limiter) Release() {
	<-l.permits
}

// CountActive returns the number of permits in use.
func (l *Limiter) CountActive() int {
	return len(l.permits)
}

// CountRejections returns the number of failed calls of TryAcquire.
func (l *Limiter) CountRejections() int64 {
	return l.rejectionCount.Load()
}
