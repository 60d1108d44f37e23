// Package fakes replaces external systems for the dev server and for tests.
package fakes

import (
	"sync/atomic"
	"time"

	"tidewire/server/internal/platform/clock"
)

// Clock is a base time plus an adjustable offset. It is safe for concurrent use.
type Clock struct {
	getBaseTime       func() time.Time
	offsetNanoseconds atomic.Int64
}

// NewFixedClock returns a clock that stays at start until it is adjusted.
func NewFixedClock(start time.Time) *Clock {
	return &Clock{getBaseTime: start.UTC}
}

// NewOffsetClock returns a clock that follows the system's.
func NewOffsetClock() *Clock {
	return &Clock{getBaseTime: clock.System{}.Now}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offsetNanoseconds.Load())).Truncate(time.Microsecond)
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offsetNanoseconds.Add(int64(duration))
}

// SetOffset sets the distance from the base time.
func (c *Clock) SetOffset(offset time.Duration) {
	c.offsetNanoseconds.Store(int64(offset))
}

// SetTime moves the clock to now.
func (c *Clock) SetTime(now time.Time) {
	c.SetOffset(now.Sub(c.getBaseTime()))
}
